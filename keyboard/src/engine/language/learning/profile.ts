import { findWord } from "../context";
import { costAt, isOffered, type Lexicon } from "../dictionary/lexicon";
import { keysOf } from "../keys";
import type { LanguageHost, LanguageSession, TypedWord } from "../language";
import { isOffensive } from "../offensive";
import { styleLike } from "../spelling";
import { pressesOf } from "../taps/taps";
import { createContacts } from "./contacts";
import {
  isLearned,
  type LearnedWord,
  USES_TO_LEARN,
  withUse,
} from "./learnedWords";
import { lexiconOf, NEW_WORD_COST } from "./ownLexicon";
import { createLearningStore } from "./store";
import { aimOf, withTouch } from "./touchModel";

/** Computes again only when given another object. */
const rememberLast = <Input, Output>(compute: (input: Input) => Output) => {
  let last: { input: Input; output: Output } | undefined;
  return (input: Input) => {
    if (!last || last.input !== input) last = { input, output: compute(input) };
    return last.output;
  };
};

/** What the keyboard knows of its user: their words, their contacts' names and their aim. */
export const createProfile = (host: LanguageHost, dictionary: Lexicon) => {
  const store = createLearningStore(host);
  const contacts = createContacts(host);
  const pack = (words: readonly LearnedWord[]) => lexiconOf(dictionary, words);
  const typedLexicon = rememberLast(pack);
  const contactLexicon = rememberLast(pack);
  const aim = rememberLast(aimOf);
  /** Packing is slow, so new counts wait here for a new word or a new session. */
  let packedWords = store.current().words;

  return {
    load: async ({
      learningResetAt,
      learnContacts,
    }: LanguageSession["settings"]) => {
      if (!learnContacts) contacts.forget();
      await store.load(learningResetAt);
      packedWords = store.current().words;
      if (learnContacts) await contacts.refresh();
    },
    save: store.save,

    lexicons: () => [
      typedLexicon(packedWords),
      contactLexicon(contacts.words()),
    ],
    aim: () => aim(store.current().touches),

    /** Whether the user has shown that they mean this very spelling. */
    vouchesFor: (text: string) =>
      store
        .current()
        .words.some(
          (entry) =>
            entry.word.length === text.length &&
            isLearned(entry) &&
            styleLike(text, entry.word) === text,
        ),

    countUse: (word: string) => {
      store.update(({ words }) => ({
        words: withUse(words, word, host.clock.now()),
      }));
      const { words } = store.current();
      if (words.at(-1)?.count === USES_TO_LEARN) packedWords = words;
    },

    /** Common words are not counted: they need no help, and the file should say little. */
    isWorthLearning: (word: string) => {
      const listed = findWord(dictionary, word);
      const isCommon =
        isOffered(dictionary, listed) &&
        costAt(dictionary, listed) < NEW_WORD_COST;
      return word.length > 1 && !isCommon && !isOffensive(dictionary, word);
    },

    noteTouches: (typed: TypedWord, kept: string) => {
      const keys = keysOf(kept);
      const presses = pressesOf(typed);
      if (presses.length !== keys.length) return;
      presses.forEach(({ touch }, index) => {
        if (!touch) return;
        store.update(({ touches }) => ({
          touches: withTouch(touches, keys.charAt(index), touch),
        }));
      });
    },
  };
};
