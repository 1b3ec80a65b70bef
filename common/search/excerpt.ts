import { splitGraphemes } from "unicode-segmenter/grapheme";
import { oneLine } from "../clips/preview";
import { fold } from "./match";
import { piecesOf } from "./pieces";

interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

/** A match that starts within this many Latin letters still shows on a small phone's row. */
const VISIBLE_START = 36;
/** Characters kept before a match that lies deeper. */
const LEAD = 20;
/** A long text is folded a piece at a time, and only as far as its first match. */
const PIECE_LENGTH = 4096;

/** From the CJK scripts on, a character is about as wide as two Latin letters. */
const widthOf = (text: string) =>
  text.replace(/[\u2e80-\ud7ff\uf900-\uff60]/g, "xx").length;

const firstMatch = (folded: string, words: readonly string[]) =>
  Math.min(
    ...words.map((word) => folded.indexOf(word)).filter((at) => at >= 0),
  );

/** Where the character at an offset in the folded text stands in the text itself, found by halving. */
const unfoldOffset = (text: string, foldedOffset: number): number => {
  const [half = text] = piecesOf(text, Math.floor(text.length / 2) || 1);
  if (half === text) return 0;

  const foldedHalf = fold(half).length;
  return foldedOffset < foldedHalf
    ? unfoldOffset(half, foldedOffset)
    : half.length +
        unfoldOffset(text.slice(half.length), foldedOffset - foldedHalf);
};

const locate = (text: string, words: readonly string[]) => {
  let start = 0;
  let previous = { piece: "", folded: "" };
  for (const piece of piecesOf(text, PIECE_LENGTH)) {
    const folded = fold(piece);
    const at = firstMatch(previous.folded + folded, words);
    if (at < Infinity) return start + unfoldOffset(previous.piece + piece, at);
    start += previous.piece.length;
    previous = { piece, folded };
  }
  return 0;
};

/** One line of the text that shows its first match. */
export const excerpt = (text: string, words: readonly string[]) => {
  const at = locate(text, words);
  if (at <= VISIBLE_START && widthOf(text.slice(0, at)) <= VISIBLE_START)
    return oneLine(text);

  const wholeWordsBefore = text.slice(at - LEAD, at).replace(/^\S*\s/, "");
  return `…${oneLine(text.slice(at - wholeWordsBefore.length))}`;
};

/** Splits a short line into the runs that match and the runs between. No character is split. */
export const highlight = (
  line: string,
  words: readonly string[],
): ExcerptPart[] => {
  if (words.length === 0) return [{ text: line, isMatch: false }];

  const folded = fold(line);
  const matched = new Uint8Array(folded.length);
  for (const word of words) {
    for (
      let at = folded.indexOf(word);
      at >= 0;
      at = folded.indexOf(word, at + 1)
    ) {
      matched.fill(1, at, at + word.length);
    }
  }

  const parts: ExcerptPart[] = [];
  let start = 0;
  for (const character of splitGraphemes(line)) {
    const end = start + fold(character).length;
    const isMatch = matched.subarray(start, end).includes(1);
    const last = parts.at(-1);
    if (last?.isMatch === isMatch) last.text += character;
    else parts.push({ text: character, isMatch });
    start = end;
  }
  return parts;
};
