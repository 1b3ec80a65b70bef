// A lookup in FTS5's query language. It may find too many clips, but never too few.
import type { Lookup } from "@jackdaw/common/search/search";
import { nearnessOf } from "@jackdaw/common/search/spread";
import { INSIDE, WHOLE, type Term } from "@jackdaw/common/search/term";
import { withoutGaps, wordsIn } from "@jackdaw/common/search/words";
import type { ClipFilter } from "../filter";
import { filterTags, HUGE_TAG, markTags } from "./tags";
import { compoundToken, spaced } from "./tokens";

/** A long query looks up only this many of its terms and marks, and of each term's letters. */
const MOST_TERMS = 8;
const MOST_LETTERS = 16;
/** Of all the ways to spell each term, only this many are looked for near each other. */
const MOST_READINGS = 12;

// Every token is quoted, and so is never syntax.
const quoted = (token: string) => `"${token.replaceAll('"', '""')}"`;
const alone = (character: string) => quoted(spaced(character));
const all = (parts: string[]) => `(${[...new Set(parts)].join(" AND ")})`;
const any = (parts: string[]) => `(${[...new Set(parts)].join(" OR ")})`;

const lettersExpression = ({ text }: Term) => {
  const letters = Array.from(withoutGaps(text)).slice(0, MOST_LETTERS);
  if (letters.length < 2) return letters.map(alone);
  if (letters.length === 2) return quoted(letters.join(" "));

  const whole = letters.join("");
  const trigrams = [
    ...(whole.match(/.../gu) ?? []),
    letters.slice(-3).join(""),
  ];
  return any([quoted(whole), all([alone(HUGE_TAG), ...trigrams.map(quoted)])]);
};

const marksOf = ({ typed, text }: Term, isLiteral?: boolean) => {
  const characters = Array.from(text);
  return isLiteral
    ? typed
    : [characters[0], withoutGaps(text), characters.at(-1)].join("");
};

const wordsExpression = ({ terms, spellings, spread, fit }: Lookup) => {
  const phrase = (words: string[]) =>
    quoted(words.join(" ")) + (fit === WHOLE ? "" : "*");
  const asOneWord = (words: string[]) => [
    quoted(compoundToken(words.join(""))),
    ...(words.length > 1 ? [phrase([words.join("")])] : []),
  ];

  const allWords = terms.flatMap(({ words }) => words);
  if (spread === "asTyped") return phrase(allWords);

  const choices = terms.flatMap(({ words }, at) => {
    const respelled = (spellings?.[at] ?? []).map((word) =>
      quoted(wordsIn(word).join(" ")),
    );
    return words.length > 0
      ? { apart: [phrase(words), ...respelled], joined: asOneWord(words) }
      : [];
  });
  const anywhere = all(
    choices.map(({ apart, joined }) => any([...apart, ...joined])),
  );
  if (choices.length === 1) return anywhere;
  if (spread === "anywhere") return any([anywhere, ...asOneWord(allWords)]);

  const near = choices
    .reduce(
      (readings, { apart }) =>
        readings
          .flatMap((reading) => apart.map((word) => `${reading} ${word}`))
          .slice(0, MOST_READINGS),
      [""],
    )
    .map((reading) => `NEAR(${reading}, ${nearnessOf(terms).words})`);
  return any([
    ...(spread === "near" ? near : [phrase(allWords)]),
    // The index does not know where a compound stands.
    all([any(choices.flatMap(({ joined }) => joined)), anywhere]),
    ...asOneWord(allWords),
  ]);
};

export const expressionOf = (lookup: Lookup, filter: ClipFilter) => {
  const { terms, fit, isLiteral } = lookup;
  const isForWords =
    fit < INSIDE && terms.some(({ words }) => words.length > 0);
  const marks = terms.map((term) => marksOf(term, isLiteral)).join("");
  return {
    table: isForWords ? "search_words" : "search_letters",
    expression: all([
      ...(isForWords
        ? [wordsExpression(lookup)]
        : terms.flatMap(lettersExpression).slice(0, MOST_TERMS)),
      ...markTags(marks).slice(0, MOST_TERMS).map(alone),
      ...filterTags(filter).map((tags) => any(tags.map(alone))),
    ]),
  };
};
