import type { Settings } from "@jackdaw/common/settings/settings";
import type { Faults } from "@jackdaw/common/system/faultLog";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";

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
  /** Where each UTF-16 unit of the text was touched. Null or missing for one that was not tapped just now. */
  touches: readonly (Point | null)[];
  /** The text before it. */
  context: string;
}

export interface Suggestions {
  /** Up to 3, best first, in the case of what was typed: corrections, completions or next words. */
  words: string[];
  /** What auto-correction would put in its place, or null to leave it. It can be two words. */
  correction: string | null;
  /** Of the likeliest reading of the whole word. */
  cost: number;
}

export const NO_SUGGESTIONS: Suggestions = {
  words: [],
  correction: null,
  cost: Infinity,
};

export interface Outcome {
  /** What stayed in the field. */
  kept: string;
  /** The user chose the word as typed, or undid its correction. */
  isInsisted: boolean;
}

export type LanguageHost = Pick<
  KeyboardHost,
  "clock" | "learning" | "loadDictionary" | "contactNames" | "textReplacements"
> & { faults: Faults };

export interface LanguageSession {
  settings: Pick<Settings, "adaptive" | "learnContacts" | "learningResetAt">;
  /** Nothing learned is then shown, and nothing more is learned. */
  isDeviceLocked: boolean;
}

/** What the typing engine knows of English, and of this user. It suggests nothing until it has opened. */
export interface Language {
  /** Starts a session, loading what is not yet in memory. A file that cannot be read is done without. */
  open: (session: LanguageSession) => Promise<void>;
  /** Ends the session and stores what was learned. A failed write is tried again later. */
  close: () => Promise<void>;
  suggest: (word: TypedWord) => Suggestions;
  /** Whether a tap on a letter or the space bar, straight after this word, was aimed at the bar. */
  isAimedAtSpace: (word: TypedWord, touch: Point) => boolean;
  /** Up to 4 words for a swipe, best first, in the dictionary's case. */
  decodeSwipe: (path: readonly Point[], context: string) => string[];
  /** Nats by which a word is likelier in another language. `cost` is that of its suggestions. */
  foreignness: (word: Omit<TypedWord, "touches">, cost?: number) => number;
  /** Whether `its` or `it's` was meant, given the next words. Null for any other word. */
  spellingBefore: (
    word: TypedWord,
    following: readonly string[],
  ) => string | null;
  /** Learns from a finished word. Returns whether it counted as a use of one of the user's own. */
  learn: (word: TypedWord, outcome: Outcome) => boolean;
  /** Takes this many uses of a word back. */
  unlearn: (word: string, uses: number) => void;
  hasLearned: (word: string) => boolean;
  /** What the user has set this shortcut to stand for. */
  phraseFor: (shortcut: string) => string | null;
}
