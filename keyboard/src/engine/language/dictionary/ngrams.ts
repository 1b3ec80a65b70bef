import { COST_STEP, costToByte } from "../cost";
import { lowerBound } from "./sorted";

/**
 * Which words follow a history of one or two words. A history gives each of its followers a share
 * of the probability, and leaves the rest to be split as the next shorter history would split it.
 */
export interface Ngrams {
  /** Entries of a history's key and the cost of the rest that it leaves, rising. */
  histories: Int32Array;
  /** Where each history's followers start. They end where those of the next begin. */
  followerStarts: Int32Array;
  /** Entries of a word and the cost of its share, rising within each history. */
  followers: Int32Array;
}

export interface History {
  start: number;
  end: number;
  /** The probability that its followers leave over. */
  rest: number;
}

/** Stands in a history where a sentence begins. It is the trie's root, and so no word's number. */
export const SENTENCE_START = 0;
/** One word's key is its number. The key of two is this plus their index among the followers. */
export const FIRST_PAIR_KEY = 1 << 20;
const COST_BITS = 8;
const COST_MASK = (1 << COST_BITS) - 1;

export const packEntry = (key: number, probability: number) =>
  (key << COST_BITS) | costToByte(-Math.log(probability));

const probabilityOf = (entry: number | undefined) =>
  entry === undefined ? 0 : Math.exp(-(entry & COST_MASK) * COST_STEP);

const indexOf = (entries: Int32Array, key: number, range?: History) => {
  const end = range?.end ?? entries.length;
  const index = lowerBound(entries, key << COST_BITS, range?.start, end);
  return index < end && (entries[index] ?? 0) >> COST_BITS === key ? index : -1;
};

const findHistory = (ngrams: Ngrams, key: number): History | null => {
  const index = indexOf(ngrams.histories, key);
  if (index < 0) return null;
  const [start = 0, end = 0] = ngrams.followerStarts.subarray(index, index + 2);
  return { start, end, rest: probabilityOf(ngrams.histories[index]) };
};

/** The known histories that these words end with, shortest first. */
export const historiesOf = (ngrams: Ngrams, words: readonly number[]) => {
  const [last, before] = [...words].reverse();
  if (last === undefined) return [];
  const earlier = before === undefined ? null : findHistory(ngrams, before);
  const pair = earlier ? indexOf(ngrams.followers, last, earlier) : -1;
  const keys = pair < 0 ? [last] : [last, FIRST_PAIR_KEY + pair];
  return keys.flatMap((key) => findHistory(ngrams, key) ?? []);
};

export const shareOf = (
  { followers }: Ngrams,
  history: History,
  word: number,
) => probabilityOf(followers[indexOf(followers, word, history)]);

/** The followers with the largest shares, among the words whose numbers lie in these runs. */
export const likeliestFollowers = (
  { followers }: Ngrams,
  history: History,
  runs: readonly { first: number; end: number }[],
  count: number,
) => {
  const seek = (word: number) =>
    lowerBound(followers, word << COST_BITS, history.start, history.end);
  const best: number[] = [];
  let costToBeat = Infinity;
  for (const run of runs) {
    for (let at = seek(run.first), end = seek(run.end); at < end; at++) {
      const entry = followers[at] ?? 0;
      if ((entry & COST_MASK) >= costToBeat) continue;
      best.push(entry);
      best.sort((a, b) => (a & COST_MASK) - (b & COST_MASK));
      if (best.length > count) costToBeat = (best.pop() ?? 0) & COST_MASK;
    }
  }
  return best.map((entry) => entry >> COST_BITS);
};
