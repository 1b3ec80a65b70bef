import type { Session } from "@jackdaw/keyboard/src/contracts/session";

// All in points.

/** The bar above the keys, and the header of each panel. */
export const BAR_HEIGHT = 48;
export const BOTTOM_MARGIN = 4;

const ROWS = 4;
const ROW_HEIGHTS = {
  phone: { portrait: 56, landscape: 40 },
  tablet: { portrait: 66, landscape: 80 },
};

type Screen = Pick<Session, "isTablet" | "isLandscape">;

export const keysHeight = ({ isTablet, isLandscape }: Screen) =>
  ROWS *
  ROW_HEIGHTS[isTablet ? "tablet" : "phone"][
    isLandscape ? "landscape" : "portrait"
  ];

/** The same in every panel, so that the app above never moves. */
export const keyboardHeight = (screen: Screen) =>
  BAR_HEIGHT + keysHeight(screen) + BOTTOM_MARGIN;
