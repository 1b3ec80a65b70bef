/** A group that matches any of these patterns, which whitespace separates. `_` stands for a space. */
export const anyOf = (patterns: string) =>
  `(?:${patterns.trim().split(/\s+/).join("|").replaceAll("_", " ")})`;

export const spanOf = (match: RegExpExecArray) => ({
  start: match.index,
  end: match.index + match[0].length,
});

export interface Span {
  start: number;
  end: number;
}

/** The text on either side of a span, up to this many characters. */
export const around = (text: string, { start, end }: Span, reach: number) => ({
  before: text.slice(Math.max(0, start - reach), start),
  after: text.slice(end, end + reach),
});

/** Stands in a text for each character that a finder is not to read. */
export const BLANKED = "\ufffc";

export const CLAUSE_BREAK = /[,;]|\b(?:and|but|then|or|so)\b/i;

/** The full stop in `14 Alder St. on Friday` is the address's. */
export const SENTENCE_END = /(?!(?<=\ufffc)\. (?:[a-z]|$))[.!?;](?:\s|$)|\n/;

/** No further than the span's own sentence. */
export const sentenceAround = (text: string, span: Span, reach: number) => {
  const { before, after } = around(text, span, reach);
  return {
    before: before.split(SENTENCE_END).at(-1) ?? "",
    after: after.split(SENTENCE_END)[0] ?? "",
  };
};

/** No further than its own clause. `rest` runs on to the end of the sentence. */
export const clauseAround = (text: string, span: Span, reach: number) => {
  const { before, after } = sentenceAround(text, span, reach);
  return {
    before: before.split(CLAUSE_BREAK).at(-1) ?? "",
    after: after.split(CLAUSE_BREAK)[0] ?? "",
    rest: after,
  };
};
