import { splitGraphemes } from "unicode-segmenter/grapheme";
import { decodeEscapes, fold } from "./fold";
import { searchFor } from "./search";
import { INSIDE, nextOccurrence, type Span, type Term } from "./term";

/** Characters beyond plain ASCII, with the letter before them, which an accent may belong to. */
const UNUSUAL = /[ -~]?[^ -~\t\r\n]+/g;
const ESCAPED_WORD = /(?:[a-z\d]|%[\da-f]{2})+/gi;

/** Takes spans of a text's folded form to the text itself. No character is split. */
export const spansInOriginal = (
  text: string,
  spans: readonly Span[],
): Span[] => {
  const last = spans.reduce((most, { end }) => Math.max(most, end), 0);
  /** For each folded unit, the character that it comes from. */
  const starts = new Int32Array(last);
  const ends = new Int32Array(last);
  let [at, foldedAt] = [0, 0];
  const pass = (length: number, foldedLength: number) => {
    for (let unit = 0; unit < foldedLength; unit += 1, foldedAt += 1) {
      starts[foldedAt] = at;
      ends[foldedAt] = at + length;
    }
    at += length;
  };

  for (const run of text.matchAll(UNUSUAL)) {
    while (at < run.index) pass(1, 1);
    if (foldedAt >= last) break;
    for (const character of splitGraphemes(run[0]))
      pass(character.length, fold(character).length);
  }
  while (foldedAt < last) pass(1, 1);

  return spans.map(({ start, end }) => ({
    start: starts[start] ?? 0,
    end: ends[end - 1] ?? 0,
  }));
};

/** In order, with those that touch made one. */
export const merged = (spans: readonly Span[]) => {
  const runs: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = runs.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else runs.push({ start, end });
  }
  return runs;
};

const occurrencesIn = (text: string, terms: readonly Term[]) => {
  const folded = fold(text);
  const spans: Span[] = [];
  for (const term of terms) {
    let found = nextOccurrence(folded, term, INSIDE);
    for (; found; found = nextOccurrence(folded, term, INSIDE, found.end))
      spans.push(found);
  }
  return spans;
};

/** The words that match only once they are decoded, such as `Caf%C3%A9`. */
const escapedMatches = (text: string, terms: readonly Term[]) =>
  Array.from(text.includes("%") ? text.matchAll(ESCAPED_WORD) : [])
    .filter(
      ([word]) =>
        word.includes("%") &&
        occurrencesIn(decodeEscapes(word), terms).length >
          occurrencesIn(word, terms).length,
    )
    .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));

/** Every place in a line or passage where a term of the query occurs. */
export const matchesIn = (text: string, query: string) => {
  const { terms } = searchFor(query);
  const spans = terms.length > 0 ? occurrencesIn(text, terms) : [];
  return merged([
    ...(spans.length > 0 ? spansInOriginal(text, spans) : []),
    ...escapedMatches(text, terms),
  ]);
};

/** Splits a line or passage into the runs that match and the runs between. */
export const highlight = (text: string, query: string) =>
  [0, ...matchesIn(text, query).flatMap(({ start, end }) => [start, end])]
    .map((cut, at, cuts) => ({
      text: text.slice(cut, cuts[at + 1]),
      isMatch: at % 2 === 1,
    }))
    .filter((part) => part.text);
