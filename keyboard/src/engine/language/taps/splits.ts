import { type Context, contextAfter } from "../context";
import type { Dictionary } from "../dictionary/format";
import { isOffered, spell, wordsWithKeys } from "../dictionary/lexicon";
import { shareOf } from "../dictionary/ngrams";
import { ALPHABET } from "../keys";
import type { Reading } from "../readings";
import { MISSING_SPACE } from "./mistakes";
import type { Tap } from "./taps";

/** The ways to read the taps as two words that are known to go together. */
export const splitsOf = (
  dictionary: Dictionary,
  context: Context,
  taps: readonly Tap[],
) => {
  const keys = taps.map(({ letter }) => ALPHABET.charAt(letter)).join("");
  const wordsOf = (part: string) =>
    wordsWithKeys(dictionary, part).filter((word) =>
      isOffered(dictionary, word),
    );

  const join = (first: number, rest: string, misfit: number): Reading[] =>
    wordsOf(rest).flatMap((second) => {
      const between = contextAfter(dictionary, [...context.words, first]);
      const isPair = between.histories.some(
        (history) => shareOf(dictionary, history, second) > 0,
      );
      if (!isPair) return [];
      return {
        text: `${spell(dictionary, first)} ${spell(dictionary, second)}`,
        misfit,
        cost:
          misfit +
          context.costOf(dictionary, first) +
          between.costOf(dictionary, second),
      };
    });

  return taps.flatMap((tap, index) =>
    wordsOf(keys.slice(0, index)).flatMap((first) => [
      ...join(first, keys.slice(index), MISSING_SPACE),
      ...join(first, keys.slice(index + 1), tap.spaceCost),
    ]),
  );
};
