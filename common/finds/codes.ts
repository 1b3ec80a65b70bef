import type { Find } from "../clips/find";
import {
  CANDIDATE,
  EXPLANATION,
  INTRODUCTION,
  MENTION,
  OTHER_LABEL,
  YEAR,
} from "./codePatterns";
import { around, sentenceAround, spanOf } from "./patterns";

/** How far from a number, in characters, a word can still speak of it. */
const REACH = 100;

const isNamed = (text: string, find: Find) => {
  const { before, after } = around(text, find, REACH);
  // A word such as `utf8` is no code, even straight after "code".
  const isWord = /^[a-z]{3,}\d{1,2}$|^\d+[a-z]+$/.test(find.value);
  return !isWord && (INTRODUCTION.test(before) || EXPLANATION.test(after));
};

const gapToMention = ({ before, after }: ReturnType<typeof around>) =>
  Math.min(
    ...[...before.matchAll(MENTION)].map(
      (word) => before.length - spanOf(word).end,
    ),
    ...[...after.matchAll(MENTION)].map(({ index }) => index),
  );

/** How far plain digits are from a word that speaks of a code. Their own sentence is nearest. */
const distanceToMention = (text: string, find: Find) => {
  const near = around(text, find, REACH);
  const isOtherNumber =
    YEAR.test(text.slice(find.start, find.end)) ||
    OTHER_LABEL.test(near.before);
  if (/\D/.test(find.value) || isOtherNumber) return Infinity;

  const hasOwnLine =
    /(?:^|\n)$/.test(near.before) && /^(?:\r?\n|$)/.test(near.after);
  // Sentences are full of short numbers, so for those the word has to be close.
  if (find.value.length < 6 && !hasOwnLine)
    return gapToMention(sentenceAround(text, find, REACH / 2));
  return Math.min(
    gapToMention(sentenceAround(text, find, REACH)),
    REACH + gapToMention(near),
  );
};

/** One-time codes: those that the text names as such, or else the digits nearest to such a word. */
export const findCodes = (text: string): Find[] => {
  if (text.search(MENTION) < 0) return [];

  const candidates = [...text.matchAll(CANDIDATE)].map((match): Find => ({
    type: "code",
    value: match[0].replace(/[\s-]/, ""),
    ...spanOf(match),
  }));
  const named = candidates.filter((find) => isNamed(text, find));
  if (named.length > 0) return named;

  const distances = candidates.map((find) => distanceToMention(text, find));
  const nearest = Math.min(2 * REACH, ...distances);
  return candidates.filter((_, index) => distances[index] === nearest);
};
