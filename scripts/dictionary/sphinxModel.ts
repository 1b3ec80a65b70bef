// Reads CMU Sphinx's binary trigram model, on which Sphinx's own converter aborts.

/** Words by their index in the model, oldest first. */
export interface Ngram {
  words: number[];
  /** Of the last word, after the others. */
  probability: number;
  /** The part of that probability which backing off to a shorter history does not give. */
  excess: number;
  /** Of the history: all but the last word. */
  historyProbability: number;
}

export interface SphinxModel {
  unigrams: { word: string; probability: number }[];
  pairs: Ngram[];
  triples: Ngram[];
}

const COUNTS_AT = 20;
const TABLES_AT = 36;
/** Three tables of floats, which the packed entries index: see `lookUp`. */
const TABLE_BYTES = 65_536 * 4;
const UNIGRAM_BYTES = 12;
const WORD_BITS = 17;
const INDEX_BITS = 16;
const LINK_BITS = 21;
const PAIR_BITS = WORD_BITS + 2 * INDEX_BITS + LINK_BITS;
const TRIPLE_BITS = WORD_BITS + INDEX_BITS;
const LOG_BASE = 1.0001;

/** Packed entries end with a sentinel entry and 8 bytes of padding. */
const packedBytes = (count: number, bits: number) =>
  Math.ceil(((count + 1) * bits) / 8) + 8;

/** The entries form a reversed trie: each links to the first of the words that can come before it. */
const openEntries = (file: Buffer) => {
  const count = (order: number) => file.readUInt32LE(COUNTS_AT + 4 * order);
  const unigramsAt = TABLES_AT + 3 * TABLE_BYTES;
  const pairsAt = unigramsAt + (count(0) + 1) * UNIGRAM_BYTES;
  const triplesAt = pairsAt + packedBytes(count(1), PAIR_BITS);
  const wordsAt = triplesAt + packedBytes(count(2), TRIPLE_BITS) + 4;

  const float = (at: number) => LOG_BASE ** file.readFloatLE(at);
  const lookUp = (table: number, index: number) =>
    float(TABLES_AT + table * TABLE_BYTES + 4 * index);
  const bitReader = (start: number, firstBit: number) => {
    let bit = firstBit;
    return (width: number) => {
      const bits = file.readUInt32LE(start + (bit >>> 3)) >>> (bit & 7);
      bit += width;
      return bits & ((1 << width) - 1);
    };
  };

  return {
    words: file.toString("utf8", wordsAt).split("\0", count(0)),
    unigram: (index: number) => {
      const at = unigramsAt + index * UNIGRAM_BYTES;
      const link = file.readUInt32LE(at + 8);
      return { probability: float(at), backOff: float(at + 4), link };
    },
    pair: (index: number) => {
      const read = bitReader(pairsAt, index * PAIR_BITS);
      return {
        word: read(WORD_BITS),
        backOff: lookUp(1, read(INDEX_BITS)),
        probability: lookUp(0, read(INDEX_BITS)),
        link: read(LINK_BITS),
      };
    },
    triple: (index: number) => {
      const read = bitReader(triplesAt, index * TRIPLE_BITS);
      return {
        word: read(WORD_BITS),
        probability: lookUp(2, read(INDEX_BITS)),
      };
    },
  };
};

export const readSphinxModel = (file: Buffer): SphinxModel => {
  const { words, unigram, pair, triple } = openEntries(file);
  const pairIndexes = new Map<number, number>();
  const pairKey = (first: number, second: number) =>
    first * words.length + second;

  const pairs: Ngram[] = [];
  for (const last of words.keys()) {
    const alone = unigram(last);
    const end = unigram(last + 1).link;
    for (let index = alone.link; index < end; index++) {
      const { word, probability } = pair(index);
      const history = unigram(word);
      pairIndexes.set(pairKey(word, last), index);
      pairs.push({
        words: [word, last],
        probability,
        excess: probability - history.backOff * alone.probability,
        historyProbability: history.probability,
      });
    }
  }

  const triples: Ngram[] = [];
  pairs.forEach((shorter, pairIndex) => {
    const [middle = 0, last = 0] = shorter.words;
    const end = pair(pairIndex + 1).link;
    for (let index = pair(pairIndex).link; index < end; index++) {
      const { word, probability } = triple(index);
      const historyIndex = pairIndexes.get(pairKey(word, middle));
      if (historyIndex === undefined) continue;
      const history = pair(historyIndex);
      triples.push({
        words: [word, middle, last],
        probability,
        excess: probability - history.backOff * shorter.probability,
        historyProbability: unigram(word).probability * history.probability,
      });
    }
  });

  const unigrams = words.map((word, index) => ({
    word,
    probability: unigram(index).probability,
  }));
  return { unigrams, pairs, triples };
};
