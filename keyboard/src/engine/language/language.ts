/** A touch on the letter rows: x runs 0 to 1 across the ten top keys, and y 0 to 1 down the three rows. */
export interface Point {
  x: number;
  y: number;
  /** Milliseconds, from any origin. */
  time: number;
}

/** A word in the making. */
export interface TypedWord {
  /** As it stands in the field. Empty between words. */
  text: string;
  /** Where each character was touched. Null for one that was not tapped just now. */
  touches: readonly (Point | null)[];
  /** The text before it. */
  context: string;
}

export interface Suggestions {
  /** Up to 3, best first, in the case of what was typed: corrections, completions or next words. */
  words: string[];
  /** What auto-correction would put in its place, or null to leave it. */
  correction: string | null;
}

/** What the typing engine knows of English, and of this user. */
export interface Language {
  suggest: (word: TypedWord) => Suggestions;
  /** Up to 4 words for a swipe, best first. */
  decodeSwipe: (path: readonly Point[], context: string) => string[];
  /**
   * Learns from a finished word. The user insists on a word by choosing it as typed, or by undoing
   * its correction.
   */
  learn: (
    word: TypedWord,
    outcome: { kept: string; isInsisted: boolean },
  ) => void;
}
