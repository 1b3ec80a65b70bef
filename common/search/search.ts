// What matches a query exactly, and how well. App, keyboard and picker all ask here.
import { fold } from "./fold";
import { drawNear, findAnywhere, nearnessOf, phraseFinder } from "./spread";
import { BEGINNING, INSIDE, termOf, WHOLE, type Span, type Term } from "./term";
import { withoutGaps } from "./words";

/** A whole pasted document would make a slow query, and its start finds the same clip. */
export const LONGEST_QUERY = 500;
/** In characters. A match that lies deeper in a text counts as the inside of a word does. */
export const GRADED_LENGTH = 200_000;

export interface Grade {
  spread: "asTyped" | "phrase" | "near" | "anywhere";
  /** The worst fit that a term may have. */
  fit: number;
  /** Each term must also occur with its punctuation just as it was typed. */
  isLiteral?: boolean;
}

export const isPhrase = (spread: Grade["spread"]) =>
  spread === "asTyped" || spread === "phrase";

/** Best first. */
const GRADES: Grade[] = [
  { spread: "asTyped", fit: WHOLE },
  { spread: "phrase", fit: WHOLE },
  { spread: "phrase", fit: BEGINNING },
  { spread: "near", fit: WHOLE },
  { spread: "near", fit: BEGINNING },
  { spread: "anywhere", fit: WHOLE },
  { spread: "anywhere", fit: BEGINNING },
  { spread: "anywhere", fit: INSIDE },
];

const QUOTED_WORDS = /^\s*"([^"]*\S\s+\S[^"]*)"\s*$/;
const DASH_BETWEEN_DIGITS = /(\d) +[-./](?= +\d)/g;

const sequenceOf = (query: string) => {
  const folded = fold(query.slice(0, LONGEST_QUERY))
    .replace(QUOTED_WORDS, "$1")
    .replace(DASH_BETWEEN_DIGITS, "$1");
  return (folded.match(/\S+/g) ?? []).map(termOf);
};

const isPunctuated = ({ typed, text }: Term) => typed !== withoutGaps(text);

const gradesFor = (sequence: Term[]) => {
  const grades = GRADES.filter(
    ({ spread }) =>
      sequence.length > 1 || spread === "asTyped" || spread === "anywhere",
  );
  return sequence.some(isPunctuated)
    ? [...grades.map((grade) => ({ ...grade, isLiteral: true })), ...grades]
    : grades;
};

const buildSearch = (query: string) => {
  const sequence = sequenceOf(query);
  const terms = [...new Map(sequence.map((it) => [it.typed, it])).values()];
  const punctuated = terms.filter(isPunctuated);
  const grades = gradesFor(sequence);
  const findPhrase = phraseFinder(sequence);
  const nearness = nearnessOf(sequence);

  /**
   * Takes a `searchable` text. Null unless every term occurs in it. Otherwise the place in `grades`
   * of the best that it earns, and the spans that earn it.
   */
  const judge = (text: string): { grade: number; spans: Span[] } | null => {
    const anyhow = terms.length > 0 && findAnywhere(text, terms, INSIDE);
    if (!anyhow) return null;

    const opening = text.slice(0, GRADED_LENGTH);
    const find = ({ spread, fit }: Grade) => {
      if (fit === INSIDE) return anyhow;
      if (isPhrase(spread))
        return findPhrase(
          opening,
          fit,
          anyhow[0]?.start ?? 0,
          spread === "asTyped",
        );

      const found = findAnywhere(opening, terms, fit, anyhow);
      return found && spread === "near"
        ? drawNear(opening, found, fit, nearness)
        : found;
    };

    const isLiteral = punctuated.every(({ typed }) => text.includes(typed));
    // So it is with most long texts, and one pass then spares those for five grades.
    const isScattered =
      !find({ spread: "near", fit: BEGINNING }) &&
      find({ spread: "anywhere", fit: BEGINNING });
    for (const next of grades) {
      const isOpen =
        (isLiteral || !next.isLiteral) &&
        (!isScattered || next.spread === "anywhere");
      const spans = isOpen && find(next);
      if (spans) return { grade: grades.indexOf(next), spans };
    }
    return null;
  };

  return { query, sequence, terms, grades, judge };
};

export type Search = ReturnType<typeof buildSearch>;

/** Every row of a list asks for its search, and close matches have a few of their own. */
const MOST_REMEMBERED = 50;
const remembered = new Map<string, Search>();

/** A blank query has no terms, and matches nothing. */
export const searchFor = (query: string) => {
  if (remembered.size > MOST_REMEMBERED) remembered.clear();
  const search = remembered.get(query) ?? buildSearch(query);
  remembered.set(query, search);
  return search;
};

export const isBlank = (query = "") => searchFor(query).terms.length === 0;

/** What an index is asked for: each term at this grade, or else one of its spellings, whole. */
export interface Lookup extends Grade {
  terms: readonly Term[];
  spellings?: string[][];
}

/** One for each grade. */
export const exactLookups = ({ grades, sequence }: Search): Lookup[] =>
  grades.map((grade) => ({ ...grade, terms: sequence }));
