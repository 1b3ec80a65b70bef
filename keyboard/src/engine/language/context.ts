import type { Dictionary } from "./dictionary/format";
import {
  costAt,
  type Lexicon,
  NO_NODE,
  spell,
  wordsWithKeys,
} from "./dictionary/lexicon";
import {
  historiesOf,
  type History,
  SENTENCE_START,
  shareOf,
} from "./dictionary/ngrams";
import { keysOf } from "./keys";
import { plainForm } from "./spelling";

/** Every word that can be offered. */
export interface Vocabulary {
  dictionary: Dictionary;
  /** The dictionary, then the user's own words. */
  lexicons: readonly Lexicon[];
}

/** A node of a lexicon, and how badly it fits what the finger did. */
export interface Match {
  lexicon: Lexicon;
  node: number;
  misfit: number;
}

/** What the words before the cursor say about the next one. */
export interface Context {
  /** The last two, by their numbers in the dictionary. */
  words: readonly number[];
  startsSentence: boolean;
  histories: readonly History[];
  costOf: (lexicon: Lexicon, word: number) => number;
}

/** The chance that a word has nothing to do with those before it, as in a list or a search. */
const UNRELATED_SHARE = 0.1;
/** UTF-16 units: enough for two words. */
const LOOK_BACK = 80;
const WORD_OR_SENTENCE_END = /[\p{L}\d]+(?:['’]\p{L}+)*|[.!?\n]/gu;
const SENTENCE_END = /[.!?\n]/;

/** The word with this spelling in any case, or `NO_NODE`. */
export const findWord = (lexicon: Lexicon, text: string) =>
  wordsWithKeys(lexicon, keysOf(text)).find(
    (word) => plainForm(spell(lexicon, word)) === plainForm(text),
  ) ?? NO_NODE;

export const contextAfter = (
  dictionary: Dictionary,
  words: readonly number[],
): Context => {
  const histories = historiesOf(dictionary, words);
  const costOf = (lexicon: Lexicon, word: number) => {
    const alone = Math.exp(-costAt(lexicon, word));
    let related = alone;
    for (const history of histories) {
      related *= history.rest;
      if (lexicon === dictionary) related += shareOf(dictionary, history, word);
    }
    return -Math.log(UNRELATED_SHARE * alone + (1 - UNRELATED_SHARE) * related);
  };
  const startsSentence = words.at(-1) === SENTENCE_START;
  return { words: words.slice(-2), startsSentence, histories, costOf };
};

export const readContext = (dictionary: Dictionary, textBefore: string) => {
  const tail = `\n${textBefore.slice(-LOOK_BACK)}`;
  const words = (tail.match(WORD_OR_SENTENCE_END) ?? [])
    .slice(-2)
    .map((token) =>
      SENTENCE_END.test(token) ? SENTENCE_START : findWord(dictionary, token),
    );
  return contextAfter(dictionary, words);
};
