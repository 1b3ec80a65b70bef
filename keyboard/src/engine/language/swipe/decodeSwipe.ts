import { readContext, type Vocabulary } from "../context";
import { cheapest } from "../cost";
import { spell } from "../dictionary/lexicon";
import type { Point } from "../language";
import { searchSwipe } from "./search";
import { traceOf } from "./trace";

const WORD_COUNT = 4;
const SHORTLIST_SIZE = 24;

export const decodeSwipe = (
  { dictionary, lexicons }: Vocabulary,
  path: readonly Point[],
  textBefore: string,
) => {
  const trace = traceOf(path);
  if (!trace) return [];
  const context = readContext(dictionary, textBefore);
  const found = searchSwipe(lexicons, trace).map((last) => ({
    last,
    cost: last.misfit + context.costOf(last.lexicon, last.node),
  }));
  const words = cheapest(found, SHORTLIST_SIZE).map(({ last }) =>
    spell(last.lexicon, last.node),
  );
  return [...new Set(words)].slice(0, WORD_COUNT);
};
