import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import { EMOJI, endsWord, LETTERS } from "./marks";

const LETTER = `[${LETTERS}]`;
const PLAIN_WORD = new RegExp(`^${LETTER}[${LETTERS}'’]*$`);
const WORD = new RegExp(`${LETTER}(?:['’]?${LETTER})*`, "g");
const REST_OF_WORD = new RegExp(`^(?:['’]?${LETTER})*`);
const OPENERS = /^[("“‘«[¿¡*']+/;
/** `@name`, `example.com`, `1,000`, `v2-beta`, `.profile`, `--help` */
const CODE = new RegExp(
  [
    "[@#/\\\\_=`]",
    `[0-9${LETTERS}][.:][0-9${LETTERS}]`,
    "\\d,\\d",
    `${LETTER}\\d|\\d${LETTER}`,
    `^(?:\\.|[-:;]+)${LETTER}`,
  ].join("|"),
);

const EARLIER_SENTENCES = /^.*[.!?\n]/s;
const EVERY_EMOJI = new RegExp(EMOJI, `${EMOJI.flags}g`);
const SENTENCE_START = /(^\s*|\n\s*|[.!?][)"”’']*\s+)[("“‘'¿¡]*$/;
/** `U.S.`, `e.g.` and `Ph.D.`, the short forms that no name follows, and an ellipsis. */
const ABBREVIATION =
  /((?<![a-z])(([a-z]|ph)\.[a-z]|etc|vs|approx|appt|dept|esp|incl|inc|ltd|corp|[js]r|ave|blvd)|\.\.)\.[)"”’']* +[("“‘']*$/i;

/** The characters that end the text, back to a space. */
export const lastRun = (text: string) =>
  text
    .slice(text.lastIndexOf(" ") + 1)
    .split(/\s/)
    .pop() ?? "";

export const firstRun = (text: string) => text.split(/\s/, 1)[0] ?? "";

export const lastSentence = (text: string) =>
  text.replace(EARLIER_SENTENCES, "");

/** An address, a number or a name in a program. Its marks part no words. */
export const isCode = (run: string) => CODE.test(run);

/** The word or the piece of code that ends the text, without opening quotes. */
export const lastToken = (text: string) => {
  const run = lastRun(text);
  const characters = Array.from(run);
  const start = isCode(run) ? 0 : characters.findLastIndex(endsWord) + 1;
  return characters.slice(start).join("").replace(OPENERS, "");
};

/** Letters and apostrophes only. `example.com/teh`, `2nd` and `@name` are not words. */
export const isPlainWord = (token: string) => PLAIN_WORD.test(token);

export const wordsIn = (text: string) =>
  Array.from(text.matchAll(WORD), (match) => ({
    text: match[0],
    start: match.index,
  }));

/** The part of a word that follows a cursor inside it. */
export const restOfWord = (after: string) =>
  REST_OF_WORD.exec(after)?.[0] ?? "";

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
    case "sentences": {
      const prose = before.replace(EVERY_EMOJI, "");
      return SENTENCE_START.test(prose) && !ABBREVIATION.test(prose);
    }
  }
};
