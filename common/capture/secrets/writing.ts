import { costAfter, EDGE, type Chain } from "./chain";
import { isJargon, isWord, outlineOf, readingsOf, type Piece } from "./pieces";

/** How people write tokens: the order of pieces and symbols, and of the letters in a word. */
export interface WritingModel {
  outlines: Chain;
  words: Chain;
}

const JARGON_BITS = 4;

export const wordBits = (model: WritingModel, word: string) =>
  costAfter(model.words, EDGE, word.toLowerCase() + EDGE);

const spellingBits = (model: WritingModel, piece: Piece, lastRun: string) => {
  const { text, bitsEach = Math.log2(/\d/.test(text) ? 10 : 26) } = piece;
  if (isJargon(piece)) return JARGON_BITS;
  if (isWord(piece)) return wordBits(model, text);

  // Keys and addresses come in groups of one length.
  const lengthBits =
    text.length === lastRun.length ? 0 : Math.log2(text.length);
  return lengthBits + text.length * bitsEach;
};

/** Reads a token as ordinary writing, each run in its cheapest way. `getUser(42)` has the outline `aC(N)`. */
export const readAsWriting = (model: WritingModel, token: string) => {
  const whole = { outline: EDGE, pieces: [] as Piece[], bits: 0 };
  let lastRun = "";
  for (const [, run = "", symbol = ""] of (token + EDGE).matchAll(
    /([a-z\d]*)(.)/gi,
  )) {
    const cheapest = readingsOf(run)
      .map((pieces) => {
        const outline = outlineOf(pieces) + symbol;
        const bits = pieces.reduce(
          (sum, piece) => sum + spellingBits(model, piece, lastRun),
          costAfter(model.outlines, whole.outline, outline),
        );
        return { outline, pieces, bits };
      })
      .reduce((best, next) => (next.bits < best.bits ? next : best));
    whole.outline += cheapest.outline;
    whole.pieces.push(...cheapest.pieces);
    whole.bits += cheapest.bits;
    lastRun = run;
  }
  return whole;
};
