// How much a run of letters looks like a word or a name, from each letter's two forerunners.
import { COST_STEP } from "../cost";
import { LETTER_COUNT, lettersOf } from "../keys";

const WORD_EDGE = LETTER_COUNT;
const SYMBOL_COUNT = LETTER_COUNT + 1;
export const LETTER_TRIPLE_COUNT = SYMBOL_COUNT ** 3;

/** The index of the first two symbols of a triple. */
export const forerunnersOf = (triple: number) =>
  Math.floor(triple / SYMBOL_COUNT);

/** The index of each triple of symbols in a word, its edges included. */
export const letterTriples = (keys: string) => {
  let triple = LETTER_TRIPLE_COUNT - 1;
  return [...lettersOf(keys), WORD_EDGE].map((symbol) => {
    triple = (triple * SYMBOL_COUNT + symbol) % LETTER_TRIPLE_COUNT;
    return triple;
  });
};

export const costOfLetters = (letterCosts: Uint8Array, keys: string) =>
  letterTriples(keys).reduce(
    (cost, triple) => cost + (letterCosts[triple] ?? 0) * COST_STEP,
    0,
  );
