// Where the terms of a query stand in a text: as a phrase, near each other, or anywhere.
import {
  BEGINNING,
  nextFitting,
  nextOccurrence,
  readsAs,
  sourceOf,
  WHOLE,
  type Occurrence,
  type Span,
  type Term,
} from "./term";
import { FOLDED_LETTERS, isWordEdge, wordsIn } from "./words";

/** A line break, its indent and some markup still leave a phrase whole. */
const BETWEEN_TERMS = `[^${FOLDED_LETTERS}]{0,24}`;

/** How much may lie between the first and the last of terms that are near each other. */
export const nearnessOf = (terms: readonly Term[]) => ({
  words: terms.flatMap(({ words }) => words).length + 2,
  characters: terms.reduce((sum, { text }) => sum + 2 * text.length, 200),
});

/** The first occurrence of each term that has this fit, given any that are known to come before. */
export const findAnywhere = (
  text: string,
  terms: readonly Term[],
  fit: number,
  earliest: readonly Occurrence[] = [],
) => {
  const occurrences: Occurrence[] = [];
  for (const term of terms) {
    const known = earliest[occurrences.length];
    const found =
      known && known.fit <= fit && known.end <= text.length
        ? known
        : nextOccurrence(text, term, fit, known?.start);
    if (!found) return null;
    occurrences.push(found);
  }
  return occurrences;
};

/** Moves the hindmost term on to its next occurrence, until all are near or one has no more. */
export const drawNear = (
  text: string,
  occurrences: Occurrence[],
  fit: number,
  nearness: ReturnType<typeof nearnessOf>,
) => {
  for (;;) {
    const first = occurrences.reduce((a, b) => (b.end < a.end ? b : a));
    const last = occurrences.reduce((a, b) => (b.start > a.start ? b : a));
    if (
      last.start - first.end <= nearness.characters &&
      wordsIn(text.slice(first.end, last.start)).length <= nearness.words
    )
      return occurrences;

    const from = Math.max(
      first.start + 1,
      last.start - 2 * nearness.characters,
    );
    const next = nextOccurrence(text, first.term, fit, from);
    if (!next) return null;
    occurrences[occurrences.indexOf(first)] = next;
  }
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

  const typed = words.join(" ");
  return (text: string, fit: number, from: number, mustBeAsTyped: boolean) => {
    const fitAt = (span: Span) =>
      mustBeAsTyped &&
      wordsIn(text.slice(span.start, span.end)).join(" ") !== typed
        ? null
        : fitIn(text, span);
    const found = nextFitting(text, pattern, fitAt, fit, from);
    return found && [found];
  };
};
