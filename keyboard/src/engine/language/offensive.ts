import { type Lexicon, WordKind, wordsWithKeys } from "./dictionary/lexicon";
import { keysOf } from "./keys";

/** These catch coinages that no list holds, and spare names such as Ishita and Yamashita. */
export const OFFENSIVE_ROOTS =
  /fuck|(^|bat|bull|chicken|dip|dog|gob|horse|jack)shit(?!a)|bitch|nigg[ae]|whore|masturbat|^cunt|^slut|^porn/i;

export const isOffensive = (dictionary: Lexicon, word: string) =>
  OFFENSIVE_ROOTS.test(word) ||
  wordsWithKeys(dictionary, keysOf(word)).some(
    (leaf) => dictionary.symbols[leaf] === WordKind.offensive,
  );
