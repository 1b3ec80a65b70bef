import { readContext, type Vocabulary } from "../context";
import type { Point } from "../language";
import { readingsOf } from "../readings";
import { closeMisfit } from "./fit";
import { bestSteps, searchSwipe } from "./search";
import { traceOf } from "./trace";

/** How many words are weighed in context, how many of those get a closer look, and how many win. */
const LONGLIST_SIZE = 60;
const SHORTLIST_SIZE = 12;
const WORD_COUNT = 4;

export const decodeSwipe = (
  { dictionary, lexicons }: Vocabulary,
  path: readonly Point[],
  textBefore: string,
) => {
  const trace = traceOf(path);
  if (!trace) return [];
  const context = readContext(dictionary, textBefore);

  const longlist = bestSteps(searchSwipe(lexicons, trace), LONGLIST_SIZE).map(
    (word) => ({
      ...word,
      cost: word.misfit + context.costOf(word.lexicon, word.node),
    }),
  );
  const shortlist = bestSteps(longlist, SHORTLIST_SIZE).map((word) => ({
    ...word,
    misfit: closeMisfit(trace, word),
  }));
  const words = readingsOf(shortlist, context, SHORTLIST_SIZE).map(
    ({ text }) => text,
  );
  return [...new Set(words)].slice(0, WORD_COUNT);
};
