import { costToByte } from "@jackdaw/keyboard/src/engine/language/cost";
import {
  forerunnersOf,
  LETTER_TRIPLE_COUNT,
  letterTriples,
} from "@jackdaw/keyboard/src/engine/language/dictionary/letterModel";
import { keysOf } from "@jackdaw/keyboard/src/engine/language/keys";

/** Added to every triple's count, so that none is impossible. */
const SMOOTHING = 0.1;

/** Trains the letter model. Each word counts once, as unknown words resemble rare ones. */
export const letterCostsOf = (words: Iterable<string>) => {
  const counts = new Float64Array(LETTER_TRIPLE_COUNT).fill(SMOOTHING);
  for (const word of words)
    for (const triple of letterTriples(keysOf(word)))
      counts[triple] = (counts[triple] ?? 0) + 1;

  const totals: number[] = [];
  counts.forEach((count, triple) => {
    totals[forerunnersOf(triple)] =
      (totals[forerunnersOf(triple)] ?? 0) + count;
  });
  return Uint8Array.from(counts, (count, triple) =>
    costToByte(Math.log((totals[forerunnersOf(triple)] ?? 0) / count)),
  );
};
