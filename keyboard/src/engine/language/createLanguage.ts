import { createQueue } from "@jackdaw/common/system/tasks";
import type { Vocabulary } from "./context";
import { openDictionary, type Dictionary } from "./dictionary/format";
import { depthInSpaceBar } from "./keys";
import type {
  Language,
  LanguageHost,
  LanguageSession,
  Suggestions,
  TypedWord,
} from "./language";
import { createProfile, type Profile } from "./learning/profile";
import { aimOf } from "./learning/touchModel";
import { isWord } from "./spelling";
import { decodeSwipe } from "./swipe/decodeSwipe";
import { isAimedAtSpace } from "./taps/space";
import { suggest } from "./taps/suggest";

const anyonesAim = aimOf([]);

export const createLanguage = (host: LanguageHost): Language => {
  const inTurn = createQueue();
  let loaded: { dictionary: Dictionary; profile: Profile } | undefined;
  let session: LanguageSession | null = null;

  const load = async () => {
    const dictionary = openDictionary(await host.loadDictionary());
    if (!dictionary) throw new Error("The dictionary is damaged");
    return { dictionary, profile: createProfile(host, dictionary) };
  };

  /** Out of reach between sessions and on a locked device. */
  const profile = () =>
    session?.isDeviceLocked === false ? loaded?.profile : undefined;
  const adaptiveProfile = () =>
    session?.settings.adaptive ? profile() : undefined;
  const aim = () => adaptiveProfile()?.aim() ?? anyonesAim;
  const vocabularyOf = (dictionary: Dictionary): Vocabulary => ({
    dictionary,
    lexicons: [dictionary, ...(profile()?.lexicons() ?? [])],
  });

  const suggestionsFor = (word: TypedWord): Suggestions => {
    if (!loaded || (word.text && !isWord(word.text)))
      return { words: [], correction: null };
    const mayCorrect = !profile()?.vouchesFor(word.text);
    return suggest(vocabularyOf(loaded.dictionary), aim(), word, mayCorrect);
  };

  // What would have been corrected is a slip that was left, not a word of the user's.
  const isOwnWord = (word: TypedWord) =>
    profile()?.isWorthLearning(word.text) && !suggestionsFor(word).correction;

  return {
    open: (next) => {
      session = next;
      return inTurn(async () => {
        loaded ??= await host.faults.watch("keyboard.dictionary", load());
        if (!next.isDeviceLocked) await loaded?.profile.load(next.settings);
      });
    },
    close: async () => {
      session = null;
      await loaded?.profile.save();
    },
    suggest: suggestionsFor,
    isAimedAtSpace: (word, touch) =>
      loaded
        ? isAimedAtSpace(vocabularyOf(loaded.dictionary), aim(), word, touch)
        : depthInSpaceBar(touch) >= 0,
    decodeSwipe: (path, context) =>
      loaded ? decodeSwipe(vocabularyOf(loaded.dictionary), path, context) : [],
    learn: (word, { kept, isInsisted }) => {
      if (!isWord(kept)) return;
      if (isInsisted || (kept === word.text && isOwnWord(word)))
        profile()?.countUse(kept);
      adaptiveProfile()?.noteTouches(word, kept);
    },
  };
};
