import { findWord } from "../context";
import { buildLexicon, type Entry } from "../dictionary/buildLexicon";
import { isOffered, type Lexicon, spell } from "../dictionary/lexicon";
import { isOffensive } from "../offensive";
import { isLearned, type LearnedWord } from "./learnedWords";

/** Nats. A word's cost falls from the first to the second as it is used. */
export const NEW_WORD_COST = 12;
const FAVOURITE_COST = 8;

const entryOf = (dictionary: Lexicon, { word, count }: LearnedWord): Entry => {
  // The dictionary's case wins, or a contact called Green would put a capital on every `green`.
  const listed = findWord(dictionary, word);
  return {
    spelling: isOffered(dictionary, listed) ? spell(dictionary, listed) : word,
    cost: Math.max(FAVOURITE_COST, NEW_WORD_COST - Math.log(count)),
    restriction: isOffensive(dictionary, word) ? "offensive" : undefined,
  };
};

/** Packs the user's words like the dictionary's, so that the same searches find them. */
export const packOwnWords = (
  dictionary: Lexicon,
  words: readonly LearnedWord[],
) => {
  const learned = words.filter(isLearned);
  const { lexicon } = buildLexicon(
    learned.map((word) => entryOf(dictionary, word)),
  );
  return { lexicon, spellings: new Set(learned.map(({ word }) => word)) };
};
