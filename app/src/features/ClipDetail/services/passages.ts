import { piecesOf } from "@jackdaw/common/search/pieces";

// In UTF-16 units.
/** More text than this is slow to lay out at once. */
const LONG_TEXT = 5_000;
const PASSAGE = 1_000;

export const isLong = (text: string) => text.length > LONG_TEXT;

/** Cuts a text into short passages, each after a line or a word where it has one. */
export const passagesOf = (text: string) => {
  const passages: string[] = [];
  let carried = "";
  for (const piece of piecesOf(text, PASSAGE)) {
    const end =
      piece.lastIndexOf("\n") + 1 || piece.lastIndexOf(" ") + 1 || piece.length;
    passages.push(carried + piece.slice(0, end));
    carried = piece.slice(end);
  }
  return [...passages.slice(0, -1), (passages.at(-1) ?? "") + carried];
};
