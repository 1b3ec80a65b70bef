import editDistance from "damerau-levenshtein";
import { stemmer } from "stemmer";

/** How far each kind of slip takes a word from the one that was typed. */
export const COSTS = {
  beginning: 1,
  plural: 2,
  ending: 3,
  typo: 3,
  /** A word that some clip holds was probably meant as it stands. */
  typoInKnownWord: 5,
  typoInBeginning: 7,
};

/** More would slow the lookup, and the further ones are seldom meant. */
const MOST_SPELLINGS = 24;

/** The fewest letters that allow one typo, two and three. Other words vouch for a wilder guess. */
const TYPOS_FROM = { alone: [4, 8], amongOthers: [3, 4, 7] };

/** The fewest letters that may be the mistyped beginning of a word. */
const SHORTEST_BEGINNING = 5;

export interface Spelling {
  word: string;
  cost: number;
}

const singular = (word: string) => word.replace(/(?:ie|e|y)?s?$/, "");

const letterBits = (word: string) => {
  let bits = 0;
  for (let at = 0; at < word.length; at += 1) bits |= 1 << word.charCodeAt(at);
  return bits;
};

const countBits = (bits: number): number =>
  bits === 0 ? 0 : 1 + countBits(bits & (bits - 1));

/** Of the spellings that start with another letter than the word does, all that follows that letter. */
export const pastFirstLetter = (word: string) => [
  word,
  word.slice(1),
  word.slice(2),
  word.charAt(0) + word.slice(2),
];

/**
 * The words of a vocabulary that may have been meant, likeliest first. Each starts with the typed
 * word's letter, or else goes on as in `pastFirstLetter`.
 */
export const spellingsOf = (
  typed: string,
  vocabulary: ReadonlySet<string>,
  isAlone: boolean,
): Spelling[] => {
  const isKnown = vocabulary.has(typed);
  const allowed = TYPOS_FROM[isAlone ? "alone" : "amongOthers"]
    .filter((letters) => typed.length >= letters)
    .slice(0, isKnown ? 1 : undefined).length;
  const bits = letterBits(typed);
  const stem = stemmer(typed);
  const root = stem.slice(0, Math.max(2, stem.length - 1));

  const mayBeUnfinished = !isKnown && typed.length >= SHORTEST_BEGINNING;

  const typosIn = (word: string, most: number) => {
    // Lengths and sets of letters rule out nearly every word, far faster than its distance would.
    if (Math.abs(word.length - typed.length) > most) return null;
    const other = letterBits(word);
    if (countBits(bits & ~other) > most || countBits(other & ~bits) > most)
      return null;

    const typos = editDistance(typed, word).steps;
    return typos > most ? null : typos;
  };

  const costOf = (word: string) => {
    if (word.startsWith(root) && stemmer(word) === stem)
      return singular(word) === singular(typed) ? COSTS.plural : COSTS.ending;

    const startsAlike = word[0] === typed[0];
    const typos = typosIn(word, startsAlike ? allowed : Math.min(allowed, 1));
    if (typos) return typos * (isKnown ? COSTS.typoInKnownWord : COSTS.typo);

    const isUnfinished =
      mayBeUnfinished &&
      word.startsWith(typed.slice(0, 2)) &&
      !word.startsWith(typed) &&
      [0, 1].some((more) => typosIn(word.slice(0, typed.length + more), 1));
    return isUnfinished ? COSTS.typoInBeginning : null;
  };

  const spellings: Spelling[] = [];
  vocabulary.forEach((word) => {
    const cost = word === typed ? null : costOf(word);
    if (cost !== null) spellings.push({ word, cost });
  });

  const strangeness = ({ word }: Spelling) =>
    countBits(bits ^ letterBits(word)) + Math.abs(word.length - typed.length);
  return spellings
    .sort(
      (a, b) =>
        a.cost - b.cost ||
        strangeness(a) - strangeness(b) ||
        (a.word < b.word ? -1 : 1),
    )
    .slice(0, MOST_SPELLINGS);
};
