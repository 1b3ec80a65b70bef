// Folded text has three kinds of character. Letters, digits among them, make words. Gaps are what
// people leave out or swap as they type. The rest are signs: symbols, emoji and the scripts that
// write no spaces. The ranges are spelled out, since an index outlives an engine's Unicode tables.
export const FOLDED_LETTERS =
  "a-z0-9\u00e0-\u00f6\u00f8-\u02af\u0370-\u0588\u05d0-\u05f2\u0620-\u064a\u066e-\u06d3\u06d5-\u0963\u0971-\u0dff\u10a0-\u135f\u13a0-\u166c\u1e00-\u1fff";
export const GAPS =
  "\\s\\-_.,'\"/\\\\():;!?\u00b7\u060c\u066b\u066c\u3001\u3002\u30fb";

const LETTER = new RegExp(`[${FOLDED_LETTERS}]`);
const WORD = new RegExp(`[${FOLDED_LETTERS}]+`, "g");
const BETWEEN_WORDS = new RegExp(`([^${FOLDED_LETTERS}]+)`);
const GAP_RUN = new RegExp(`[${GAPS}]+`, "g");
const SPELLED_WORD = new RegExp(
  `[${FOLDED_LETTERS}]+(?:'[${FOLDED_LETTERS}]+)?`,
  "g",
);

/** No word that anyone misspells is longer. */
const LONGEST_WORD = 30;

/** Whether this offset does not cut a word in two. */
export const isWordEdge = (text: string, at: number) =>
  !LETTER.test(text.charAt(at - 1)) || !LETTER.test(text.charAt(at));

export const wordsIn = (text: string): string[] => text.match(WORD) ?? [];

export const withoutGaps = (text: string) => text.replace(GAP_RUN, "");

export const hasDigit = (text: string) => /\d/.test(text);

/** The distinct punctuation and signs of a text. */
export const marksIn = (text: string) =>
  [...new Set(text.replace(WORD, ""))].filter((mark) => mark.trim());

const isJoint = (before: string, gap: string, after: string) =>
  /^[-'._/]$/.test(gap) ||
  (hasDigit(before) && hasDigit(after) && /^[\s\-.,:()]{1,3}$/.test(gap));

/** Each two or three words that also read as one: `wifi`, `dont`, `1250000`. */
export const compoundsIn = (text: string) => {
  const parts = text.split(BETWEEN_WORDS);
  const compounds: string[] = [];
  let pair = "";
  for (let at = 2; at < parts.length; at += 2) {
    const before = parts[at - 2];
    const word = parts[at];
    if (before && word && isJoint(before, parts[at - 1] ?? "", word)) {
      if (pair) compounds.push(pair + word);
      compounds.push((pair = before + word));
    } else pair = "";
  }
  return compounds;
};

/** The distinct words of a text that a mistyped word may stand for. None holds a digit. */
export const vocabularyOf = (text: string) =>
  [...new Set(text.match(SPELLED_WORD))].filter(
    (word) => word.length <= LONGEST_WORD && !hasDigit(word),
  );
