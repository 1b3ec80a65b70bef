// Where the terms of a query stand in a text: as a phrase, near each other, or anywhere.
import {
  BEGINNING,
  nextFitting,
  nextOccurrence,
  readsAs,
  sourceOf,
  WHOLE,
  type Span,
  type Term,
} from "./term";
import { isWordEdge, LETTERS, wordsIn } from "./words";

/** A line break, its indent and some markup still leave a phrase whole. */
const BETWEEN_TERMS = `[^${LETTERS}]{0,24}`;
/** In characters. Terms further apart are never near, however few words lie between. */
export const FARTHEST_NEAR = 200;

/** How many words may lie between the first and the last of terms that are near each other. */
export const nearnessOf = (terms: readonly Term[]) =>
  terms.flatMap(({ words }) => words).length + 2;

export const findAnywhere = (
  text: string,
  terms: readonly Term[],
  fit: number,
) => {
  const spans: (Span & { term: Term })[] = [];
  for (const term of terms) {
    const found = nextOccurrence(text, term, fit);
    if (!found) return null;
    spans.push({ start: found.start, end: found.end, term });
  }
  return spans;
};

/** Moves the hindmost term on to its next occurrence, until all are near or one has no more. */
export const findNear = (text: string, terms: readonly Term[], fit: number) => {
  const spans = findAnywhere(text, terms, fit);
  const nearness = nearnessOf(terms);
  while (spans) {
    const first = spans.reduce((a, b) => (b.end < a.end ? b : a));
    const last = spans.reduce((a, b) => (b.start > a.start ? b : a));
    if (
      last.start - first.end <= FARTHEST_NEAR &&
      wordsIn(text.slice(first.end, last.start)).length <= nearness
    )
      return spans;

    const from = Math.max(first.start + 1, last.start - 2 * FARTHEST_NEAR);
    const next = nextOccurrence(text, first.term, fit, from);
    if (!next) break;
    first.start = next.start;
    first.end = next.end;
  }
  return null;
};

/** Finds the terms in this order, with no word between them. */
export const phraseFinder = (terms: readonly Term[]) => {
  const words = terms.flatMap((term) => term.words);
  // Terms of punctuation alone could each stand anywhere in a run of it, in countless ways.
  const between = terms.every((term) => term.words.length > 0)
    ? BETWEEN_TERMS
    : "\\s*";
  const pattern = new RegExp(
    terms.map(({ text }) => sourceOf(text)).join(between),
    "g",
  );

  const fitIn = (text: string, { start, end }: Span) => {
    if (!isWordEdge(text, start)) return null;
    const found = text.slice(start, end);
    const isWhole = isWordEdge(text, end);
    const isPhrase =
      readsAs(found, words, isWhole) ||
      findAnywhere(text.slice(start, end + 1), terms, BEGINNING);
    if (!isPhrase) return null;
    return isWhole ? WHOLE : BEGINNING;
  };

  return (text: string, fit: number, isWanted?: (found: string) => boolean) => {
    const fitAt = (span: Span) =>
      isWanted?.(text.slice(span.start, span.end)) === false
        ? null
        : fitIn(text, span);
    const found = nextFitting(text, pattern, fitAt, fit);
    return found && [found];
  };
};
