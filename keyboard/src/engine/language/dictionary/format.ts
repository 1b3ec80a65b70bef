import type { Lexicon } from "./lexicon";
import type { Ngrams } from "./ngrams";

export interface Dictionary extends Lexicon, Ngrams {
  /** The cost of each triple in the letter model. */
  letterCosts: Uint8Array;
}

/** In file order: the widest elements come first, so that every array is aligned without padding. */
const SECTIONS = [
  ["firstChildren", Int32Array],
  ["irregularWords", Int32Array],
  ["irregularStarts", Int32Array],
  ["histories", Int32Array],
  ["followerStarts", Int32Array],
  ["followers", Int32Array],
  ["irregularText", Uint16Array],
  ["symbols", Uint8Array],
  ["costs", Uint8Array],
  ["letterCosts", Uint8Array],
] as const;

/** "JDAW" */
const MAGIC = 0x5741444a;
const VERSION = 1;
/** The magic number, the version and each section's element count, all 32 bits and little-endian. */
const HEADER_LENGTH = 2 + SECTIONS.length;
const HEADER_BYTES = HEADER_LENGTH * Uint32Array.BYTES_PER_ELEMENT;

/** The arrays that make the file when written one after another. */
export const dictionaryParts = (dictionary: Dictionary) => {
  const sections = SECTIONS.map(([name]) => dictionary[name]);
  const lengths = sections.map(({ length }) => length);
  return [Uint32Array.of(MAGIC, VERSION, ...lengths), ...sections];
};

/**
 * Lays typed arrays over the file without reading them. Gives null for a file of another kind,
 * version or size. Other damage goes unnoticed here, so every walk over the arrays is bounded.
 */
export const openDictionary = (file: ArrayBuffer): Dictionary | null => {
  if (file.byteLength < HEADER_BYTES) return null;
  const [magic, version, ...lengths] = new Uint32Array(file, 0, HEADER_LENGTH);
  if (magic !== MAGIC || version !== VERSION) return null;

  const arrays: Partial<Record<keyof Dictionary, ArrayBufferView>> = {};
  let offset = HEADER_BYTES;
  for (const [index, [name, ArrayType]] of SECTIONS.entries()) {
    const length = lengths[index] ?? 0;
    const end = offset + length * ArrayType.BYTES_PER_ELEMENT;
    if (end > file.byteLength) return null;
    arrays[name] = new ArrayType(file, offset, length);
    offset = end;
  }
  return offset === file.byteLength ? (arrays as Dictionary) : null;
};
