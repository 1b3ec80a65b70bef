import { findWord } from "../context";
import {
  costAt,
  isOffered,
  type Lexicon,
  NO_NODE,
} from "../dictionary/lexicon";
import { keysOf } from "../keys";
import type { LanguageHost, LanguageSession, TypedWord } from "../language";
import { isOffensive } from "../offensive";
import { pressesOf } from "../taps/taps";
import { createContacts } from "./contacts";
import {
  isLearned,
  type LearnedWord,
  withoutUses,
  withUse,
} from "./learnedWords";
import { NEW_WORD_COST, packOwnWords } from "./ownLexicon";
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
  const pack = (words: readonly LearnedWord[]) =>
    packOwnWords(dictionary, words);
  /** Packing is slow, so a higher count shows only once another word is learned. */
  let typed = pack([]);
  const packContacts = rememberLast(pack);
  const contactLexicon = () => packContacts(contacts.words()).lexicon;
  const aim = rememberLast(aimOf);

  return {
    load: async ({
      learningResetAt,
      learnContacts,
    }: LanguageSession["settings"]) => {
      if (!learnContacts) contacts.forget();
      const { words } = store.current();
      await store.load(learningResetAt);
      if (store.current().words !== words) typed = pack(store.current().words);
      if (learnContacts) await contacts.refresh();
    },
    save: store.save,

    lexicons: () => [typed.lexicon, contactLexicon()],
    aim: () => aim(store.current().touches),

    /** Whether the user has shown that they mean this very spelling. */
    vouchesFor: (text: string) =>
      typed.spellings.has(text) || typed.spellings.has(text.toLowerCase()),

    countUse: (word: string) => {
      store.update(({ words }) => ({
        words: withUse(words, word, host.clock.now()),
      }));
      const { words } = store.current();
      const used = words.at(-1);
      if (used && isLearned(used) && !typed.spellings.has(used.word))
        typed = pack(words);
    },

    hasLearned: (word: string) => findWord(typed.lexicon, word) !== NO_NODE,

    discount: (word: string, uses: number) => {
      store.update(({ words }) => ({ words: withoutUses(words, word, uses) }));
      const learned = store.current().words.filter(isLearned);
      if (learned.length < typed.spellings.size) typed = pack(learned);
    },

    /** Common words need no help, and a contact's name must go when contacts are switched off. */
    isWorthLearning: (word: string) => {
      const listed = findWord(dictionary, word);
      const isCommon =
        isOffered(dictionary, listed) &&
        costAt(dictionary, listed) < NEW_WORD_COST;
      const isContact = findWord(contactLexicon(), word) !== NO_NODE;
      return (
        word.length > 1 &&
        !isCommon &&
        !isContact &&
        !isOffensive(dictionary, word)
      );
    },

    noteTouches: (word: TypedWord, kept: string) => {
      const keys = keysOf(kept);
      const presses = pressesOf(word);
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

export type Profile = ReturnType<typeof createProfile>;
