import { createQueue } from "@jackdaw/common/system/queue";
import type { Vocabulary } from "./context";
import { type Dictionary, openDictionary } from "./dictionary/format";
import { isBelowLetters } from "./keys";
import type {
  Language,
  LanguageHost,
  LanguageSession,
  Suggestions,
  TypedWord,
} from "./language";
import { createProfile } from "./learning/profile";
import { aimOf } from "./learning/touchModel";
import { isWord } from "./spelling";
import { decodeSwipe } from "./swipe/decodeSwipe";
import { isAimedAtSpace } from "./taps/space";
import { suggest } from "./taps/suggest";

const NO_SUGGESTIONS: Suggestions = { words: [], correction: null };
const anyonesAim = aimOf([]);

const withDictionary = (
  host: LanguageHost,
  dictionary: Dictionary,
): Language => {
  const profile = createProfile(host, dictionary);
  const inTurn = createQueue();
  let session: LanguageSession | null = null;

  const isPersonal = () => session?.isDeviceLocked === false;
  const isAdaptive = () => isPersonal() && session?.settings.adaptive;
  const aim = () => (isAdaptive() ? profile.aim() : anyonesAim);
  const vocabulary = (): Vocabulary => ({
    dictionary,
    lexicons: [dictionary, ...(isPersonal() ? profile.lexicons() : [])],
  });

  const suggestionsFor = (word: TypedWord) => {
    if (word.text && !isWord(word.text)) return NO_SUGGESTIONS;
    const mayCorrect = !(isPersonal() && profile.vouchesFor(word.text));
    return suggest(vocabulary(), aim(), word, mayCorrect);
  };

  // What would have been corrected is a slip that was left, not a word of the user's.
  const isOwnWord = (word: TypedWord) =>
    profile.isWorthLearning(word.text) && !suggestionsFor(word).correction;

  return {
    open: async (next) => {
      session = next;
      if (isPersonal()) await inTurn(() => profile.load(next.settings));
    },
    close: () => {
      session = null;
      return profile.save();
    },
    suggest: suggestionsFor,
    isAimedAtSpace: (word, touch) =>
      isAimedAtSpace(vocabulary(), aim(), word, touch),
    decodeSwipe: (path, context) => decodeSwipe(vocabulary(), path, context),
    learn: (word, { kept, isInsisted }) => {
      if (!isPersonal() || !isWord(kept)) return;
      if (isInsisted || (kept === word.text && isOwnWord(word)))
        profile.countUse(kept);
      if (isAdaptive()) profile.noteTouches(word, kept);
    },
  };
};

export const createLanguage = (host: LanguageHost): Language => {
  let loading: Promise<Dictionary | null> | null = null;
  let language: Language | null = null;

  const load = async () => {
    loading ??= host.loadDictionary().then(openDictionary, () => null);
    const dictionary = await loading;
    loading = null;
    language ??= dictionary && withDictionary(host, dictionary);
  };

  return {
    open: async (session) => {
      if (!language) await load();
      await language?.open(session);
    },
    close: async () => language?.close(),
    suggest: (word) => language?.suggest(word) ?? NO_SUGGESTIONS,
    isAimedAtSpace: (word, touch) =>
      language?.isAimedAtSpace(word, touch) ?? isBelowLetters(touch),
    decodeSwipe: (path, context) => language?.decodeSwipe(path, context) ?? [],
    learn: (word, outcome) => language?.learn(word, outcome),
  };
};
