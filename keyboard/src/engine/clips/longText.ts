import { fold } from "@jackdaw/common/search/match";
import { piecesOf } from "@jackdaw/common/search/pieces";
import { pause } from "@jackdaw/common/system/tasks";

/** A match is traced back to the text by pieces of this many characters. */
const PIECE_LENGTH = 512;
/** As many as a phone folds in a few milliseconds. */
const PIECES_PER_PAUSE = 128;

/** A long text, made ready to be searched many times. */
export interface LongText {
  length: number;
  /** The text around the first match, or null unless every word occurs. */
  passageWith: (words: readonly string[]) => string | null;
}

/** Folds a few pieces at a time, so that the keys stay alive meanwhile. */
export const prepareLongText = async (text: string): Promise<LongText> => {
  const starts: number[] = [];
  const foldedStarts: number[] = [];
  let folded = "";
  let start = 0;
  for (const piece of piecesOf(text, PIECE_LENGTH)) {
    foldedStarts.push(folded.length);
    if (starts.push(start) % PIECES_PER_PAUSE === 0) await pause();
    folded += fold(piece);
    start += piece.length;
  }

  // Each key makes a word longer, and a word cannot begin before its own start does.
  let earlier: { word: string; at: number }[] = [];
  const locate = (word: string) => {
    const from = earlier.find((known) => word.startsWith(known.word))?.at ?? 0;
    return { word, at: from < 0 ? from : folded.indexOf(word, from) };
  };

  const passageWith = (words: readonly string[]) => {
    earlier = words.map(locate);
    const first = Math.min(...earlier.map(({ at }) => at));
    if (first < 0) return null;

    const piece = foldedStarts.findLastIndex((at) => at <= first);
    return text.slice(starts[piece - 1], starts[piece + 2]);
  };

  return { length: text.length, passageWith };
};
