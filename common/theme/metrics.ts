// All in points.

export const radius = { card: 16, tile: 12, key: 8, pill: 999 };

/** Spacing comes in steps of 4. */
export const space = (steps: number) => steps * 4;

export const MIN_TARGET = 44;

/** From this width, History and Clip detail stand side by side. */
export const WIDE_LAYOUT = 768;
/** Under this height, as on a phone that lies on its side, bars and buttons make room for the clips. */
export const LOW_LAYOUT = 480;
export const MAX_CONTENT_WIDTH = 1200;
