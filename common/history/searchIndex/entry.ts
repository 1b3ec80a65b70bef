import { fold } from "@jackdaw/common/search/match";
import { piecesOf } from "@jackdaw/common/search/pieces";
import { pause } from "@jackdaw/common/system/tasks";
import type { searchEntries } from "../tables";
import { kindGram, spaced } from "./grams";

export type SearchEntry = typeof searchEntries.$inferSelect;

/** As much text as a phone works through in about one frame. */
const PIECE_LENGTH = 65_536;

/** Megabytes with no spaces, such as base64, would keep the database busy for seconds. */
const LONGEST_INDEXED_WHOLE = 262_144;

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

const distinctTrigrams = async (text: string) => {
  const trigrams = new Set<string>();
  let [first, second] = ["", ""];
  await forEachPiece(text, (piece) => {
    for (const third of piece) {
      trigrams.add(first + second + third);
      first = second;
      second = third;
    }
  });
  return [...trigrams].join("\n");
};

/** The text that FTS5 is given for an entry. It must be given the same text again to forget it. */
export const gramText = async ({ kind, words }: SearchEntry) => {
  const text =
    words.length > LONGEST_INDEXED_WHOLE
      ? await distinctTrigrams(words)
      : words;
  return `${kindGram(kind)}\n${text}\n${spaced(text)}`;
};
