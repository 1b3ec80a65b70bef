import { fold } from "@jackdaw/common/search/fold";
import type { Point } from "./language";

export type Position = Pick<Point, "x" | "y">;

/** Inside the language engine, a letter is its index in this text. */
export const ALPHABET = "abcdefghijklmnopqrstuvwxyz";
export const LETTER_COUNT = ALPHABET.length;
/** No word that is known, learned or corrected has more letters. */
export const MAX_WORD_LENGTH = 32;

export const KEY_WIDTH = 1 / 10;
export const KEY_HEIGHT = 1 / 3;

/** Indents are in key widths. */
const ROWS = [
  { keys: "qwertyuiop", indent: 0 },
  { keys: "asdfghjkl", indent: 0.5 },
  { keys: "zxcvbnm", indent: 1.5 },
];

/** In alphabetical order. */
export const KEYS = ROWS.flatMap(({ keys, indent }, row) =>
  Array.from(keys, (id, column) => ({
    id,
    x: (indent + column + 0.5) * KEY_WIDTH,
    y: (row + 0.5) * KEY_HEIGHT,
  })),
).sort((a, b) => (a.id < b.id ? -1 : 1));

export const keyCentre = (id: string): Position | null =>
  KEYS.find((key) => key.id === id) ?? null;

/** In key sizes, so that a neighbour in the same row or column is 1 away. */
export const keysApart = (a: Position, b: Position) =>
  Math.hypot((a.x - b.x) / KEY_WIDTH, (a.y - b.y) / KEY_HEIGHT);

export const nearestKey = (touch: Position) =>
  KEYS.reduce((nearest, key) =>
    keysApart(key, touch) < keysApart(nearest, touch) ? key : nearest,
  ).id;

/** In key heights below the letter rows. Negative for a touch on them. */
export const depthInSpaceBar = ({ y }: Position) => (y - 1) / KEY_HEIGHT;

/** The letter keys that spell a word: `dont` for `Don't`, `cafe` for `café`. */
export const keysOf = (word: string) => fold(word).replace(/[^a-z]/g, "");

export const lettersOf = (keys: string) =>
  Array.from(keys, (key) => ALPHABET.indexOf(key));
