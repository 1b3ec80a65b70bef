import type { Faults } from "@jackdaw/common/system/faultLog";
import { NO_SUGGESTIONS, type Language } from "../language/language";

/** These calls stand between a key and its text, so a damaged dictionary must cost only its help. */
export const failSafe = (language: Language, faults: Faults): Language => {
  const orElse =
    <Args extends unknown[], Result>(
      call: (...args: Args) => Result,
      fallback: (...args: Args) => Result,
    ) =>
    (...args: Args) => {
      try {
        return call(...args);
      } catch {
        faults.record("keyboard.dictionary");
        return fallback(...args);
      }
    };

  return {
    ...language,
    suggest: orElse(language.suggest, () => NO_SUGGESTIONS),
    isAimedAtSpace: orElse(language.isAimedAtSpace, (_, touch) => touch.y >= 1),
    decodeSwipe: orElse(language.decodeSwipe, () => []),
    foreignness: orElse(language.foreignness, () => 0),
    spellingBefore: orElse(language.spellingBefore, () => null),
    learn: orElse(language.learn, () => false),
    unlearn: orElse(language.unlearn, () => undefined),
  };
};
