import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";

const OPENERS = /^[("“‘«[¿¡*']+/;
const PLAIN_WORD = /^\p{L}[\p{L}\p{M}'’]*$/u;
const SENTENCE_START = /(^\s*|\n\s*|[.!?][)"”’']*\s+)[("“‘¿¡]*$/;
const ABBREVIATION = /(\b(e\.g|i\.e|etc|vs|approx|[ap]\.m)|\.\.)\. +$/i;

/** The run of characters that ends the text, back to a space and without opening quotes. */
export const lastToken = (text: string) =>
  (text.split(/\s/).pop() ?? "").replace(OPENERS, "");

/** Letters and apostrophes only. `example.com/teh`, `2nd` and `@name` are not words. */
export const isPlainWord = (token: string) => PLAIN_WORD.test(token);

export const hasLetterOrDigit = (text: string) => /[\p{L}\p{N}]/u.test(text);

export const startsWithCapital = (
  capitalization: FieldTraits["capitalization"],
  before: string,
) => {
  switch (capitalization) {
    case "none":
      return false;
    case "characters":
      return true;
    case "words":
      return lastToken(before) === "";
    case "sentences":
      return SENTENCE_START.test(before) && !ABBREVIATION.test(before);
  }
};
