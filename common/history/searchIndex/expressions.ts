// A lookup in FTS5's query language. It may find too many clips, but never too few.
import type { Lookup } from "@jackdaw/common/search/close";
import { nearnessOf } from "@jackdaw/common/search/spread";
import { INSIDE, WHOLE, type Term } from "@jackdaw/common/search/term";
import { withoutGaps, wordsIn } from "@jackdaw/common/search/words";
import type { ClipFilter } from "../filter";
import { filterTags, markTags } from "./tags";
import { compoundToken, spaced } from "./tokens";

/** A long query looks up only this many of its terms and marks, and of each term's letters. */
const MOST_TERMS = 8;
const MOST_LETTERS = 16;
/** Of all the ways to spell each term, only this many are looked for near each other. */
const MOST_READINGS = 12;

// Every token is quoted, and so is never syntax.
const quoted = (token: string) => `"${token.replaceAll('"', '""')}"`;
const all = (parts: string[]) => `(${[...new Set(parts)].join(" AND ")})`;
const any = (parts: string[]) => `(${[...new Set(parts)].join(" OR ")})`;

const lettersOf = ({ text }: Term) => {
  const letters = Array.from(withoutGaps(text)).slice(0, MOST_LETTERS);
  return letters.length < 2
    ? letters.map(spaced)
    : letters.join(letters.length === 2 ? " " : "");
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
  const tagged = (tag: string) => quoted(spaced(tag));
  return {
    table: isForWords ? "search_words" : "search_letters",
    expression: all([
      ...(isForWords
        ? [wordsExpression(lookup)]
        : terms.flatMap(lettersOf).slice(0, MOST_TERMS).map(quoted)),
      ...markTags(marks).slice(0, MOST_TERMS).map(tagged),
      ...filterTags(filter).map((tags) => any(tags.map(tagged))),
    ]),
  };
};
