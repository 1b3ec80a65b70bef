/** Something that gives a secret away, wherever in a text it stands. */
export interface Clue {
  /** How each match of the pattern begins, in any case. Three characters of each count. */
  openings: string[];
  /** Sticky, since it is tried only where an opening stands. */
  pattern: RegExp;
  showsSecret: (match: RegExpExecArray) => boolean;
}

// A key holds the low bits of three characters. Others share it, which costs only a needless try.
const KEY_LENGTH = 3;
const BITS = 5;
const LOW_BITS = (1 << BITS) - 1;
const LAST_KEY = (1 << (BITS * KEY_LENGTH)) - 1;

const ANY_CHARACTER = Array.from({ length: LOW_BITS + 1 }, (_, bits) => bits);

const bitsOf = (character?: string) =>
  character === undefined
    ? ANY_CHARACTER
    : [character.toLowerCase(), character.toUpperCase()].map(
        (spelling) => spelling.charCodeAt(0) & LOW_BITS,
      );

const keysOf = (opening: string) =>
  Array.from({ length: KEY_LENGTH }, (_, at) => bitsOf(opening[at])).reduce(
    (keys, next) =>
      keys.flatMap((key) => next.map((bits) => (key << BITS) | bits)),
  );

/**
 * Looks for up to eight clues in one pass. A pattern that searches by itself tries all its
 * branches at every character, which takes Hermes seconds on a long text.
 */
export const createScan = (clues: Clue[]) => {
  /** For each key, a bit for each clue that may begin so. */
  const opened = new Uint8Array(LAST_KEY + 1);
  clues.forEach(({ openings }, index) => {
    for (const key of openings.flatMap(keysOf))
      opened[key] = (opened[key] ?? 0) | (1 << index);
  });

  return (text: string) => {
    /** A clue's matches do not overlap. */
    const ends = clues.map(() => 0);
    const showsSecretAt = (start: number, candidates: number) =>
      clues.some(({ pattern, showsSecret }, index) => {
        if (!(candidates & (1 << index)) || start < (ends[index] ?? 0))
          return false;
        pattern.lastIndex = start;
        const match = pattern.exec(text);
        if (!match) return false;
        ends[index] = pattern.lastIndex;
        return showsSecret(match);
      });

    let key = 0;
    for (let at = 0, { length } = text; at < length; at += 1) {
      key = ((key << BITS) | (text.charCodeAt(at) & LOW_BITS)) & LAST_KEY;
      const candidates = opened[key];
      if (candidates && showsSecretAt(at + 1 - KEY_LENGTH, candidates))
        return true;
    }
    return false;
  };
};
