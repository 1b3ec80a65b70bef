import { fold } from "./fold";
import { kindGram, spaced } from "./grams";
import { piecesOf } from "./pieces";
import type { searchEntries } from "./tables";

export type SearchEntry = typeof searchEntries.$inferSelect;

/** As much text as a phone works through in about one frame. */
const PIECE_LENGTH = 65_536;

/** Lets waiting touches, timers and frames through. */
export const pause = () => new Promise((resolve) => setTimeout(resolve));

const forEachPiece = async (text: string, visit: (piece: string) => void) => {
  for (const piece of piecesOf(text, PIECE_LENGTH)) {
    if (piece.length < text.length) await pause();
    visit(piece);
  }
};

/** The distinct folded words of a text, one on each line. A long text gives a far shorter list. */
export const wordList = async (text: string) => {
  const words = new Set<string>();
  let unfinished = "";
  await forEachPiece(`${text} `, (piece) => {
    fold(piece)
      .split(/\s+/)
      .forEach((part, position) => {
        if (position > 0) words.add(unfinished);
        unfinished = position > 0 ? part : unfinished + part;
      });
  });
  words.delete("");
  return [...words].join("\n");
};

/** The text that FTS5 is given for an entry. It must be given the same text again to forget it. */
export const gramText = async ({ kind, words }: SearchEntry) => {
  let text = `${kindGram(kind)}\n${words}\n `;
  await forEachPiece(words, (piece) => (text += spaced(piece).slice(1)));
  return text;
};
