import type { Context, Match } from "../context";
import { cheapest } from "../cost";
import type { Dictionary } from "../dictionary/format";
import {
  costAt,
  endOfChildren,
  firstChild,
  isLeaf,
  isOffered,
  type Lexicon,
} from "../dictionary/lexicon";
import { likeliestFollowers } from "../dictionary/ngrams";
import { MAX_WORD_LENGTH } from "../keys";

/** Words taken from each source: one more than the strip shows, as one may be the typed word. */
const PER_SOURCE = 4;
/** How many readings of the letters so far are completed. */
const PREFIX_COUNT = 3;

/** A node's first children lead to its likeliest word. The next likeliest is down the cheapest fork. */
const likeliestBelow = (lexicon: Lexicon, prefix: number) => {
  const words: number[] = [];
  const forks = [{ node: prefix, end: prefix + 1, cost: 0 }];
  while (words.length < PER_SOURCE) {
    const fork = forks.sort((a, b) => b.cost - a.cost).pop();
    if (!fork) break;
    let { node, end } = fork;
    for (let depth = 0; depth <= MAX_WORD_LENGTH; depth++) {
      const sibling = node + 1;
      if (sibling < end)
        forks.push({ node: sibling, end, cost: costAt(lexicon, sibling) });
      if (isLeaf(lexicon, node)) break;
      end = endOfChildren(lexicon, node);
      node = firstChild(lexicon, node);
    }
    words.push(node);
  }
  return words;
};

/** In breadth-first order, a node's descendants are one run of numbers on each level. */
const levelsBelow = (lexicon: Lexicon, prefix: number) => {
  const levels = [];
  let first = prefix;
  let end = prefix + 1;
  while (first < end && levels.length <= MAX_WORD_LENGTH) {
    first = firstChild(lexicon, first);
    end = firstChild(lexicon, end);
    levels.push({ first, end });
  }
  return levels;
};

/** The words that begin with a prefix and are likeliest, either anywhere or in this context. */
const completionsOf = (
  dictionary: Dictionary,
  context: Context,
  prefix: Match,
): Match[] => {
  const { lexicon, node, misfit } = prefix;
  const levels = lexicon === dictionary ? levelsBelow(lexicon, node) : [];
  const expected = context.histories.flatMap((history) =>
    likeliestFollowers(dictionary, history, levels, PER_SOURCE),
  );
  return [...new Set([...expected, ...likeliestBelow(lexicon, node)])]
    .filter((word) => isOffered(lexicon, word))
    .map((word) => ({ lexicon, node: word, misfit }));
};

export const completionsOfBest = (
  dictionary: Dictionary,
  context: Context,
  prefixes: readonly Match[],
) => {
  const costed = prefixes.map((prefix) => ({
    prefix,
    cost: prefix.misfit + costAt(prefix.lexicon, prefix.node),
  }));
  return cheapest(costed, PREFIX_COUNT).flatMap(({ prefix }) =>
    completionsOf(dictionary, context, prefix),
  );
};
