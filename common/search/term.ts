import {
  compoundsIn,
  GAPS,
  hasDigit,
  isWordEdge,
  withoutGaps,
  wordsIn,
} from "./words";

/** How a term sits among the words of a text, best first. */
export const WHOLE = 0;
export const BEGINNING = 1;
export const INSIDE = 2;

export interface Span {
  start: number;
  end: number;
}

export interface Occurrence extends Span {
  fit: number;
  term: Term;
}

/** One word of a query, folded. */
export interface Term {
  typed: string;
  /** Without the quotes, brackets or stop around it. */
  text: string;
  /** `e-mail` has two. */
  words: string[];
  /** Finds its characters, whatever gaps stand between them. */
  pattern: RegExp;
}

const WRAPPING = /^["'([]+|^[+#](?=\d\d)|["')\].,;:!?]+$/g;
/** A character with the gap that leads to the next, or else one character. */
const STEP = new RegExp(`([^${GAPS}])[${GAPS}]*(?=[^${GAPS}])|[^]`, "g");
const WIDE_GAP = new RegExp(`[${GAPS}]{4}`);
/** With fewer letters, a term that is not as typed must be a whole word: `i'm` is not `image`. */
const FEWEST_LOOSE_LETTERS = 4;

export const escaped = (text: string) =>
  text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&");

/** Gaps at the ends stay as they are, so that `-x` is not every x. */
export const sourceOf = (text: string) =>
  text.replace(STEP, (step, character?: string) =>
    character ? `${escaped(character)}[${GAPS}]*` : escaped(step),
  );

export const termOf = (typed: string): Term => {
  const unwrapped = typed.replace(WRAPPING, "");
  const text = withoutGaps(unwrapped).length < 2 ? typed : unwrapped;
  return {
    typed,
    text,
    words: wordsIn(text),
    pattern: new RegExp(sourceOf(text), "g"),
  };
};

/** Whether what was found is these words, apart, in one or as a compound. */
export const readsAs = (found: string, words: string[], isWhole: boolean) => {
  const foundWords = wordsIn(found);
  return (
    foundWords.length === 1 ||
    foundWords.join(" ") === words.join(" ") ||
    (isWhole && compoundsIn(found).includes(words.join("")))
  );
};

/** Null where the letters meet only by chance, as `cat` does in `music at`. */
const fitOf = (text: string, { start, end }: Span, term: Term) => {
  const found = text.slice(start, end);
  const begins = isWordEdge(text, start);
  const isWhole = begins && isWordEdge(text, end);
  const asWord = isWhole ? WHOLE : BEGINNING;
  if (found === term.text) return begins ? asWord : INSIDE;

  if (WIDE_GAP.test(found)) return null;

  const { length } = withoutGaps(found);
  const isNumber = length > 2 ? hasDigit(found) : /\d\D*\d/.test(found);
  if (!begins) return isNumber ? INSIDE : null;

  if (length < FEWEST_LOOSE_LETTERS && !isWhole && !isNumber) return null;
  if (readsAs(found, term.words, isWhole)) return asWord;

  const joinsWords = /\s/.test(found) && !hasDigit(found);
  return !joinsWords || (isWhole && text[start - 1] !== "'") ? INSIDE : null;
};

/** The pattern's first match from an offset on that has this fit or a better one. */
export const nextFitting = (
  text: string,
  pattern: RegExp,
  fitAt: (span: Span) => number | null,
  worstFit: number,
  from: number,
) => {
  pattern.lastIndex = from;
  for (let found = pattern.exec(text); found; found = pattern.exec(text)) {
    const start = found.index;
    const end = start + found[0].length;
    const fit = fitAt({ start, end });
    if (fit !== null && fit <= worstFit) return { start, end, fit };
    pattern.lastIndex = start + 1;
  }
  return null;
};

export const nextOccurrence = (
  text: string,
  term: Term,
  worstFit: number,
  from = 0,
): Occurrence | null => {
  const fitAt = (span: Span) => fitOf(text, span, term);
  const found = nextFitting(text, term.pattern, fitAt, worstFit, from);
  return found && { start: found.start, end: found.end, fit: found.fit, term };
};

/** The first of those that fit best. */
export const bestOccurrence = (text: string, term: Term) => {
  let best = nextOccurrence(text, term, INSIDE);
  while (best && best.fit > WHOLE) {
    const better = nextOccurrence(text, term, best.fit - 1, best.start);
    if (!better) break;
    best = better;
  }
  return best;
};
