import { type Lexicon, WordKind, wordsWithKeys } from "./dictionary/lexicon";
import { keysOf } from "./keys";

/** Offensive wherever in a word they stand, so that coinages which no list holds are caught too. */
export const OFFENSIVE_ROOTS =
  /fuck|shit|bitch|nigg[ae]|whore|masturbat|^cunt|^slut|^porn/i;

export const isOffensive = (dictionary: Lexicon, word: string) =>
  OFFENSIVE_ROOTS.test(word) ||
  wordsWithKeys(dictionary, keysOf(word)).some(
    (leaf) => dictionary.symbols[leaf] === WordKind.offensive,
  );
