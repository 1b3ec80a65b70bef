import { OFFENSIVE_ROOTS } from "@jackdaw/keyboard/src/engine/language/offensive";
import type { WordSources } from "./sources";

const ENDINGS = ["s", "es", "'s", "ed", "er", "ers", "ing", "y"];

const withEndings = (word: string) => {
  const stems = [word, word.replace(/e$/, ""), word + word.slice(-1)];
  return ENDINGS.flatMap((ending) =>
    (/^[eiy]/.test(ending) ? stems : [word]).map((stem) => stem + ending),
  );
};

export const offensiveTest = ({ offensive, harmless }: WordSources) => {
  const forms = new Set([...offensive, ...offensive.flatMap(withEndings)]);
  const exceptions = new Set(harmless);
  return (word: string) =>
    !exceptions.has(word) && (forms.has(word) || OFFENSIVE_ROOTS.test(word));
};
