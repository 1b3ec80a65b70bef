import { createQueue } from "@jackdaw/common/system/tasks";
import type { Vocabulary } from "./context";
import { openDictionary, type Dictionary } from "./dictionary/format";
import { foreignnessOf } from "./foreign";
import { depthInSpaceBar } from "./keys";
import {
  NO_SUGGESTIONS,
  type Language,
  type LanguageHost,
  type LanguageSession,
  type TypedWord,
} from "./language";
import { createProfile, type Profile } from "./learning/profile";
import { aimOf } from "./learning/touchModel";
import { createReplacements } from "./replacements";
import { isWord } from "./spelling";
import { decodeSwipe } from "./swipe/decodeSwipe";
import { spellingBefore } from "./taps/contractions";
import { isAimedAtSpace } from "./taps/space";
import { suggest } from "./taps/suggest";

const anyonesAim = aimOf([]);

export const createLanguage = (host: LanguageHost): Language => {
  const inTurn = createQueue();
  const replacements = createReplacements(host);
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

  const suggestionsFor = (word: TypedWord) => {
    if (!loaded || (word.text && !isWord(word.text))) return NO_SUGGESTIONS;
    const mayCorrect = !profile()?.vouchesFor(word.text);
    return suggest(vocabularyOf(loaded.dictionary), aim(), word, mayCorrect);
  };

  // What would have been corrected is a slip that was left, not a word of the user's.
  const isOwnWord = (user: Profile, word: TypedWord) =>
    user.isWorthLearning(word.text) && !suggestionsFor(word).correction;

  return {
    open: (next) => {
      session = next;
      if (!next.isDeviceLocked) void replacements.refresh();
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
    foreignness: (word, cost = Infinity) =>
      loaded ? foreignnessOf(vocabularyOf(loaded.dictionary), word, cost) : 0,
    spellingBefore: (word, following) =>
      loaded && !profile()?.vouchesFor(word.text)
        ? spellingBefore(loaded.dictionary, word, following)
        : null,
    learn: (word, { kept, isInsisted }) => {
      const user = profile();
      if (!user || !isWord(kept)) return false;
      const isUse = isInsisted || (kept === word.text && isOwnWord(user, word));
      if (isUse) user.countUse(kept);
      adaptiveProfile()?.noteTouches(word, kept);
      return isUse;
    },
    unlearn: (word, uses) => profile()?.discount(word, uses),
    hasLearned: (word) => profile()?.hasLearned(word) ?? false,
    phraseFor: (shortcut) =>
      profile() ? replacements.phraseFor(shortcut) : null,
  };
};
