import { excerpt } from "@jackdaw/common/search/excerpt";
import { fold } from "@jackdaw/common/search/match";
import { windowsOf, type Slices } from "@jackdaw/common/system/slices";

export type LongSearch = ReturnType<typeof createLongSearch>;

/**
 * Searches one long text, a window at a time, and keeps none of it. A search gives the line of the
 * first match, or null unless every word occurs.
 */
export const createLongSearch = (read: () => Slices) => {
  /** The first window that each word of the last query can be in. */
  let earlier: { word: string; from: number }[] = [];

  // Each key makes a word longer, and a word cannot come before its own start does.
  const withStart = (word: string) => ({
    word,
    from: earlier.find((known) => word.startsWith(known.word))?.from ?? 0,
  });

  return async (words: readonly string[], isWanted: () => boolean) => {
    let sought = (earlier = words.map(withStart));
    if (sought.some(({ from }) => from === Infinity)) return null;

    let line: string | null = null;
    let passed = 0;
    for await (const window of windowsOf(read())) {
      if (!isWanted()) return null;
      passed += 1;
      if (sought.every(({ from }) => from >= passed)) continue;

      const folded = fold(window);
      const missing = sought.filter(({ word }) => !folded.includes(word));
      if (missing.length < sought.length) line ??= excerpt(window, words);
      if (missing.length === 0) return line;
      for (const each of missing) each.from = Math.max(each.from, passed);
      sought = missing;
    }
    for (const absent of sought) absent.from = Infinity;
    return null;
  };
};
