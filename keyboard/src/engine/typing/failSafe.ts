import type { Language } from "../language/language";

const orElse =
  <Args extends unknown[], Result>(
    call: (...args: Args) => Result,
    fallback: (...args: Args) => Result,
  ) =>
  (...args: Args) => {
    try {
      return call(...args);
    } catch {
      return fallback(...args);
    }
  };

/** These calls stand between a key and its text, so a damaged dictionary must cost only its help. */
export const failSafe = (language: Language): Language => ({
  ...language,
  suggest: orElse(language.suggest, () => ({ words: [], correction: null })),
  isAimedAtSpace: orElse(language.isAimedAtSpace, (_, touch) => touch.y >= 1),
  decodeSwipe: orElse(language.decodeSwipe, () => []),
  learn: orElse(language.learn, () => undefined),
});
