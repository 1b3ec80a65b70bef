import type { Match } from "../context";
import { COST_STEP } from "../cost";
import {
  childWith,
  costAt,
  endOfChildren,
  isOffered,
  type Lexicon,
  NO_NODE,
  ROOT,
} from "../dictionary/lexicon";
import { LETTER_COUNT } from "../keys";
import { MISSING_DOUBLE, OMISSION_COSTS, SWAPPED } from "./mistakes";
import type { Tap } from "./taps";

// All in nats. The search looks for words under a limit, which it raises until it finds some.
const FIRST_LIMIT = 22;
const LIMIT_STEP = 5;
const LAST_LIMIT = 32;
/** How far behind the best word another may be and still be found. Context can make up this much. */
const WORD_MARGIN = 4;
/** The same, behind a word that the taps only begin. */
const PREFIX_MARGIN = 10;
/** Mistakes may not pile up early in a word, where they would open most of the trie. */
const MISFIT_AT_START = 9;
const MISFIT_PER_TAP = 1.3;
/** Nodes visited in one lexicon. It bounds the time for any input. */
const MAX_VISITS = 4000;

const searchLexicon = (
  lexicon: Lexicon,
  taps: readonly Tap[],
  ceiling: number,
) => {
  const { symbols, costs, firstChildren } = lexicon;
  const words = new Map<number, number>();
  const prefixes = new Map<number, number>();
  let limit = 0;
  let lastLimit = ceiling;
  let visitsLeft = MAX_VISITS;

  const record = (found: typeof words, node: number, misfit: number) => {
    if (misfit < (found.get(node) ?? Infinity)) found.set(node, misfit);
    const margin = found === words ? WORD_MARGIN : PREFIX_MARGIN;
    lastLimit = Math.min(lastLimit, misfit + costAt(lexicon, node) + margin);
    limit = Math.min(limit, lastLimit);
  };

  /** Goes on from a node whose letters explain the taps before `index`. */
  const visit = (node: number, index: number, misfit: number) => {
    if (visitsLeft-- <= 0) return;
    const tap = taps[index];
    const nextLetter = taps[index + 1]?.letter;
    const allowance = MISFIT_AT_START + MISFIT_PER_TAP * index - misfit;
    const lastLetter = node === ROOT ? null : symbols[node];
    if (!tap) record(prefixes, node, misfit);

    const end = endOfChildren(lexicon, node);
    for (let child = firstChildren[node] ?? 0; child < end; child++) {
      const slack = limit - misfit - (costs[child] ?? 0) * COST_STEP;
      if (slack < 0) break;
      const letter = symbols[child] ?? 0;
      if (letter >= LETTER_COUNT) {
        if (!tap && isOffered(lexicon, child)) record(words, child, misfit);
        continue;
      }
      const room = slack < allowance ? slack : allowance;
      const tapped = tap?.costs[letter] ?? Infinity;
      if (tapped <= room) visit(child, index + 1, misfit + tapped);
      const omitted =
        letter === lastLetter
          ? MISSING_DOUBLE
          : (OMISSION_COSTS[letter] ?? Infinity);
      if (omitted <= room) visit(child, index, misfit + omitted);
      if (letter === nextLetter && tap && SWAPPED <= room) {
        const second = childWith(lexicon, child, tap.letter);
        if (second !== NO_NODE) visit(second, index + 2, misfit + SWAPPED);
      }
    }

    if (!tap || tap.extraCost > allowance) return;
    const skipped = misfit + tap.extraCost;
    if (skipped + costAt(lexicon, node) <= limit)
      visit(node, index + 1, skipped);
  };

  for (let tried = FIRST_LIMIT; limit < lastLimit; tried += LIMIT_STEP) {
    limit = Math.min(tried, lastLimit);
    visit(ROOT, 0, 0);
    if (visitsLeft <= 0) break;
  }
  return { words, prefixes, limit };
};

/** The words, and the beginnings of words, that the taps could have been meant as. */
export const searchTaps = (
  lexicons: readonly Lexicon[],
  taps: readonly Tap[],
) => {
  const words: Match[] = [];
  const prefixes: Match[] = [];
  let limit = LAST_LIMIT;
  for (const lexicon of lexicons) {
    const found = searchLexicon(lexicon, taps, limit);
    found.words.forEach((misfit, node) =>
      words.push({ lexicon, node, misfit }),
    );
    found.prefixes.forEach((misfit, node) =>
      prefixes.push({ lexicon, node, misfit }),
    );
    // Only the dictionary is searched deeply: the first limit allows an own word two mistakes.
    limit = Math.min(found.limit, FIRST_LIMIT);
  }
  return { words, prefixes };
};
