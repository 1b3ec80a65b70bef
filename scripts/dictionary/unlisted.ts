import { keysOf } from "@jackdaw/keyboard/src/engine/language/keys";

interface Words {
  listed: string[];
  spoken: string[];
  wikipedia: string[];
  probabilityOf: (word: string) => number;
}

/** Wikipedia's own words of this rank and length are mostly names. Longer ones are often misspelt. */
const MAX_NAME_RANK = 110_000;
const NAME_SHAPE = /^[a-z]{3,7}$/;
const SPOKEN_SHAPE = /^[a-z]{3,}$/;
/** A word this long that sounds like one this many times commoner is taken for its misspelling. */
const MIN_MISSPELT_LENGTH = 6;
const MISSPELLING_ODDS = 20;

/** Ignores doubling and the choice of vowels: `recieve` is like `receive`, `bizzare` like `bizarre`. */
const soundOf = (word: string) =>
  word.replace(/[aeiou]/g, "a").replace(/(.)\1+/g, "$1");

/** Words in use that no spelling list holds. They are known so that they are not corrected. */
export const chooseUnlisted = ({
  listed,
  spoken,
  wikipedia,
  probabilityOf,
}: Words) => {
  const listedKeys = new Set(listed.map(keysOf));
  const commonestBySound = new Map(
    listed
      .map((word) => [soundOf(word), probabilityOf(word)] as const)
      .sort((a, b) => a[1] - b[1]),
  );
  const isMisspelt = (word: string) =>
    word.length >= MIN_MISSPELT_LENGTH &&
    (commonestBySound.get(soundOf(word)) ?? 0) >
      MISSPELLING_ODDS * probabilityOf(word);

  return [
    ...spoken.filter((word) => SPOKEN_SHAPE.test(word)),
    ...wikipedia
      .slice(0, MAX_NAME_RANK)
      .filter((word) => NAME_SHAPE.test(word)),
  ].filter((word) => !listedKeys.has(word) && !isMisspelt(word));
};
