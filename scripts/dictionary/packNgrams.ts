import {
  FIRST_PAIR_KEY,
  type Ngrams,
  packEntry,
} from "@jackdaw/keyboard/src/engine/language/dictionary/ngrams";
import type { Ngram, SphinxModel } from "./sphinxModel";

/** Each takes 4 bytes of the keyboard's memory. */
const PAIR_COUNT = 550_000;
const TRIPLE_COUNT = 250_000;
/** The least probability that a history leaves for words that were never seen after it. */
const MIN_REST = 0.02;

interface Follower {
  history: number;
  word: number;
  share: number;
}

/** What the model would lose without this n-gram, in nats for each word of running text. */
const worthOf = ({ historyProbability, probability, excess }: Ngram) =>
  historyProbability *
  (probability * Math.log(probability / (probability - excess)) - excess);

const worthiest = (ngrams: Ngram[], count: number) =>
  ngrams
    .filter(({ excess }) => excess > 0)
    .map((ngram) => ({ ngram, worth: worthOf(ngram) }))
    .sort((a, b) => b.worth - a.worth)
    .slice(0, count)
    .map(({ ngram }) => ngram);

const inFileOrder = (a: Follower, b: Follower) =>
  a.history - b.history || a.word - b.word;

const pack = (followers: Follower[]): Ngrams => {
  const histories = new Map<number, { start: number; rest: number }>();
  followers.forEach(({ history, share }, index) => {
    const { start, rest } = histories.get(history) ?? { start: index, rest: 1 };
    histories.set(history, { start, rest: Math.max(MIN_REST, rest - share) });
  });
  const starts = Array.from(histories.values(), ({ start }) => start);
  return {
    histories: Int32Array.from(histories, ([key, { rest }]) =>
      packEntry(key, rest),
    ),
    followerStarts: Int32Array.from([...starts, followers.length]),
    followers: Int32Array.from(followers, ({ word, share }) =>
      packEntry(word, share),
    ),
  };
};

/** `numbers` gives the dictionary's number for each of the model's words that it offers. */
export const packNgrams = (
  model: SphinxModel,
  numbers: readonly (number | undefined)[],
) => {
  const select = (ngrams: Ngram[], count: number) =>
    worthiest(
      ngrams.filter(({ words }) =>
        words.every((word) => numbers[word] !== undefined),
      ),
      count,
    ).map(({ words, excess }) => ({
      words: words.map((word) => numbers[word]),
      share: excess,
    }));

  const pairs = select(model.pairs, PAIR_COUNT)
    .map(({ words: [history = 0, word = 0], share }) => ({
      history,
      word,
      share,
    }))
    .sort(inFileOrder);
  const pairKeys = new Map(
    pairs.map(({ history, word }, index) => [
      `${history} ${word}`,
      FIRST_PAIR_KEY + index,
    ]),
  );
  const triples = select(model.triples, TRIPLE_COUNT)
    .flatMap(({ words: [first = 0, second = 0, word = 0], share }) => {
      const history = pairKeys.get(`${first} ${second}`);
      return history ? { history, word, share } : [];
    })
    .sort(inFileOrder);
  return pack([...pairs, ...triples]);
};
