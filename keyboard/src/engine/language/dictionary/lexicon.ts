import { COST_STEP } from "../cost";
import { ALPHABET, LETTER_COUNT, MAX_WORD_LENGTH } from "../keys";
import { capitalize } from "../spelling";
import { lowerBound } from "./sorted";

/**
 * Words in a trie of their letter keys, laid out breadth first, the cheapest child first. Each word
 * is a leaf below its last letter, so `were` and `we're` are siblings, and that node is its number.
 */
export interface Lexicon {
  /** A letter, or for a leaf its `WordKind`. */
  symbols: Uint8Array;
  /** Of the likeliest word at or below each node. */
  costs: Uint8Array;
  /** A node's children end where those of the next node begin. */
  firstChildren: Int32Array;
  /** The words of kind `irregular`, rising, and where the spelling of each starts in the text. */
  irregularWords: Int32Array;
  irregularStarts: Int32Array;
  irregularText: Uint16Array;
}

export const WordKind = {
  lowerCase: LETTER_COUNT,
  capitalized: LETTER_COUNT + 1,
  /** With an apostrophe, an accent or a later capital. */
  irregular: LETTER_COUNT + 2,
  /** In use, but in no spelling list: mostly surnames and slang. Never offered. */
  unlisted: LETTER_COUNT + 3,
  /** Never offered and never corrected. */
  offensive: LETTER_COUNT + 4,
};

export const ROOT = 0;
export const NO_NODE = -1;
/** More than any node has. It keeps a damaged file from causing a long loop. */
const MAX_CHILDREN = 40;

export const firstChild = (lexicon: Lexicon, node: number) =>
  lexicon.firstChildren[node] ?? 0;

export const endOfChildren = ({ firstChildren }: Lexicon, node: number) => {
  const limit = (firstChildren[node] ?? -MAX_CHILDREN) + MAX_CHILDREN;
  const end = firstChildren[node + 1] ?? 0;
  return end < limit ? end : limit;
};

export const costAt = (lexicon: Lexicon, node: number) =>
  (lexicon.costs[node] ?? Infinity) * COST_STEP;

export const isLeaf = (lexicon: Lexicon, node: number) =>
  (lexicon.symbols[node] ?? 0) >= LETTER_COUNT;

export const isOffered = (lexicon: Lexicon, node: number) => {
  const symbol = lexicon.symbols[node] ?? 0;
  return symbol >= WordKind.lowerCase && symbol <= WordKind.irregular;
};

export const childWith = (lexicon: Lexicon, node: number, letter: number) => {
  const end = endOfChildren(lexicon, node);
  for (let child = firstChild(lexicon, node); child < end; child++)
    if (lexicon.symbols[child] === letter) return child;
  return NO_NODE;
};

/** The words that these keys spell, likeliest first. */
export const wordsWithKeys = (lexicon: Lexicon, keys: string) => {
  let node = ROOT;
  for (const key of keys) {
    node = childWith(lexicon, node, ALPHABET.indexOf(key));
    if (node === NO_NODE) return [];
  }
  const words: number[] = [];
  const end = endOfChildren(lexicon, node);
  for (let child = firstChild(lexicon, node); child < end; child++)
    if (isLeaf(lexicon, child)) words.push(child);
  return words;
};

const keysAbove = ({ firstChildren, symbols }: Lexicon, word: number) => {
  let keys = "";
  let node = word;
  for (let depth = 0; depth < MAX_WORD_LENGTH; depth++) {
    node = lowerBound(firstChildren, node + 1, ROOT, node) - 1;
    if (node <= ROOT) break;
    keys = ALPHABET.charAt(symbols[node] ?? 0) + keys;
  }
  return keys;
};

const irregularSpelling = (lexicon: Lexicon, word: number) => {
  const index = lowerBound(lexicon.irregularWords, word);
  const [start, end] = lexicon.irregularStarts.subarray(index, index + 2);
  const units = lexicon.irregularText.subarray(start, end);
  return String.fromCharCode(...units.subarray(0, MAX_WORD_LENGTH));
};

export const spell = (lexicon: Lexicon, word: number) => {
  const kind = lexicon.symbols[word];
  if (kind === WordKind.irregular) return irregularSpelling(lexicon, word);
  const keys = keysAbove(lexicon, word);
  return kind === WordKind.capitalized ? capitalize(keys) : keys;
};
