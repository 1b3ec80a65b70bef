import { spacedVocabulary } from "@jackdaw/common/handoff/volume";
import { createDigest } from "@jackdaw/common/search/digest";
import { searchable } from "@jackdaw/common/search/fold";
import { piecesOf } from "@jackdaw/common/search/pieces";
import { GRADED_LENGTH, type Search } from "@jackdaw/common/search/search";
import type { Term } from "@jackdaw/common/search/term";
import { withoutGaps } from "@jackdaw/common/search/words";
import { windowsOf, type Slices } from "@jackdaw/common/system/slices";
import type { Pace } from "./pace";

/** In characters: as much as a phone digests in a few milliseconds. */
const PIECE_LENGTH = 4_096;

export type LongSearch = ReturnType<typeof createLongSearch>;

/** Searches one long text, a window at a time, and keeps none of it. */
export const createLongSearch = (read: () => Slices) => {
  /** Each key makes a word longer, and what a text lacks it cannot have with more letters. */
  const absent: string[] = [];
  const lacks = ({ text }: Term) =>
    absent.some((start) => text.startsWith(start));
  let vocabulary: string | undefined;

  /** The passages that match best, as one short text. */
  const digestFor = async (search: Search, pace: Pace) => {
    const digest = createDigest(search);
    const unseen = new Set(search.terms);
    for await (const window of windowsOf(read())) {
      await pace.rest();
      const text = searchable(window);
      const seen = search.terms.filter(
        ({ pattern }) => text.search(pattern) >= 0,
      );
      for (const term of seen) unseen.delete(term);
      if (seen.length === 0) continue;

      for (const piece of piecesOf(`${window}\n`, PIECE_LENGTH)) {
        await pace.rest();
        if (digest.add(piece)) return digest.finish();
      }
    }
    for (const { text } of unseen)
      if (text === withoutGaps(text)) absent.push(text);
    return digest.finish();
  };

  const readVocabulary = async (pace: Pace) => {
    const words = new Set<string>();
    let length = 0;
    for await (const window of windowsOf(read())) {
      await pace.rest();
      for (const word of spacedVocabulary(searchable(window)).split(" "))
        words.add(word);
      if ((length += window.length) > GRADED_LENGTH) break;
    }
    return `${[...words].join(" ")} `;
  };

  return {
    lacks,
    digestFor,
    vocabulary: async (pace: Pace) =>
      (vocabulary ??= await readVocabulary(pace)),
  };
};
