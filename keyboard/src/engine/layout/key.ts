export type Page = "letters" | "numbers" | "symbols";

export type Command =
  "shift" | "backspace" | "space" | "return" | "globe" | "emoji" | "hide";

export interface CharacterKey {
  action: "character";
  text: string;
  /** What pulling the key down gives. */
  flick?: string;
  /** Drawn like the function keys beside it. */
  isMinor?: boolean;
}

export type Key = (
  CharacterKey | { action: "page"; page: Page } | { action: Command }
) & {
  /** In widths of a letter key. */
  width: number;
};

export interface Row {
  /** The gap before the first key, in widths of a letter key. */
  indent?: number;
  keys: Key[];
}

export const isLetterKey = (key: Key) =>
  key.action === "character" && /^[a-z]$/.test(key.text);

export const widthOf = (keys: readonly Key[]) =>
  keys.reduce((sum, key) => sum + key.width, 0);

/** A key for each character. `flicks` holds their pull-down characters, in the same order. */
export const characters = (
  texts: string,
  { flicks = "", width = 1 } = {},
): Key[] =>
  Array.from(texts, (text, index) => ({
    action: "character",
    text,
    flick: flicks[index],
    width,
  }));

export const minor = (text: string, width = 1): Key => ({
  action: "character",
  text,
  isMinor: true,
  width,
});

export const command = (action: Command, width = 1): Key => ({ action, width });

export const turnTo = (page: Page, width: number): Key => ({
  action: "page",
  page,
  width,
});

/** A bottom row, whose space bar takes what the other keys leave. */
export const spaceRow = (width: number, left: Key[], right: Key[]): Row => ({
  keys: [
    ...left,
    command("space", width - widthOf(left) - widthOf(right)),
    ...right,
  ],
});
