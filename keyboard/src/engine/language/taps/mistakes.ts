// What each kind of typing mistake costs in nats, wherever on its key a finger landed.
import { ALPHABET, KEYS, keysApart } from "../keys";

// One letter for another.
const VOWEL_FOR_VOWEL = 5.5;
const SOUND_ALIKE = 6.5;
const NEIGHBOUR_KEY = 6.5;
const ANY_LETTER = 9;
// A letter left out.
export const MISSING_DOUBLE = 3;
const MISSING_QUIET_LETTER = 4.5;
const MISSING_CONSONANT = 5;
// A letter too many.
const EXTRA_DOUBLE = 4.5;
const EXTRA_NEIGHBOUR = 7.3;
const EXTRA_LETTER = 8;

/** Two letters in the wrong order. */
export const SWAPPED = 5;
/** A space that hit one of the keys above the bar, and one that was left out. */
export const LETTER_FOR_SPACE = 7;
export const MISSING_SPACE = 7;

const VOWELS = "aeiouy";
const QUIET_LETTERS = `${VOWELS}h`;
const SOUND_GROUPS = [
  "ckq",
  "csz",
  "cst",
  "sx",
  "gj",
  "mn",
  "dt",
  "bp",
  "fv",
  "uw",
];
/** In key sizes: the keys beside a key, and those that touch it above and below. */
const NEIGHBOUR_DISTANCE = 1.2;

type Key = (typeof KEYS)[number];

const areIn = (group: string, a: Key, b: Key) =>
  group.includes(a.id) && group.includes(b.id);

const areNeighbours = (a: Key, b: Key) => keysApart(a, b) < NEIGHBOUR_DISTANCE;

const replacementCost = (typed: Key, meant: Key) => {
  if (typed === meant) return 0;
  if (areIn(VOWELS, typed, meant)) return VOWEL_FOR_VOWEL;
  if (SOUND_GROUPS.some((group) => areIn(group, typed, meant)))
    return SOUND_ALIKE;
  return areNeighbours(typed, meant) ? NEIGHBOUR_KEY : ANY_LETTER;
};

/** By the letter typed, then the letter meant. */
export const REPLACEMENT_COSTS = KEYS.map((typed) =>
  KEYS.map((meant) => replacementCost(typed, meant)),
);

/** By the missing letter, where it is not the second of a double. */
export const OMISSION_COSTS = Array.from(ALPHABET, (missing) =>
  QUIET_LETTERS.includes(missing) ? MISSING_QUIET_LETTER : MISSING_CONSONANT,
);

/** The cost of taking the letter at this index as one that the word does not have. */
export const extraLetterCost = (letters: readonly number[], index: number) => {
  const [before, key, after] = [index - 1, index, index + 1].map(
    (at) => KEYS[letters[at] ?? -1],
  );
  if (!key) return Infinity;
  if (key === before) return EXTRA_DOUBLE;
  const isGraze = [before, after].some(
    (other) => other && areNeighbours(key, other),
  );
  return isGraze ? EXTRA_NEIGHBOUR : EXTRA_LETTER;
};
