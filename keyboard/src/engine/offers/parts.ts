import { hasLetterOrDigit } from "../text/marks";

export type PartUnit = "words" | "lines";

/** A word or a line of a clip, which can be pasted without the rest. */
export interface Part {
  index: number;
  text: string;
  /** The whitespace between it and the part before. */
  gap: string;
}

// No part passes 1,000 characters: iOS keeps a picture of each text that it draws.
const PATTERNS = {
  // Chinese and Japanese leave no spaces, so there each character is a part.
  words:
    /[\u3001-\u9fff\uff00-\uffef]\p{M}*|[^\s\u3001-\u9fff\uff00-\uffef]{1,1000}/gu,
  lines: /\S(?:.{0,999}(?<=\S)(?!\S)|.{0,999})/gu,
};

/** In characters. A longer line is easier to read whole than as loose words. */
const SHORT_LINE = 240;

/** How a text is first shown. */
export const unitFor = (text: string): PartUnit =>
  text.length <= SHORT_LINE && !text.trim().includes("\n") ? "words" : "lines";

export const partsOf = (text: string, unit: PartUnit): Part[] => {
  let end = 0;
  return Array.from(text.matchAll(PATTERNS[unit]), (match, index) => {
    const gap = text.slice(end, match.index);
    end = match.index + match[0].length;
    return { index, text: match[0], gap };
  });
};

const inOrder = (parts: Part[]) => parts.sort((a, b) => a.index - b.index);

export const isPicked = (picks: readonly Part[], { index }: Part) =>
  picks.some((pick) => pick.index === index);

export const toggled = (picks: readonly Part[], part: Part) =>
  isPicked(picks, part)
    ? picks.filter(({ index }) => index !== part.index)
    : inOrder([...picks, part]);

/** Adds this part, and all between it and the nearest pick. */
export const extendedTo = (
  picks: readonly Part[],
  { index }: Part,
  parts: readonly Part[],
) => {
  const [nearest = index] = picks
    .map((pick) => pick.index)
    .sort((a, b) => Math.abs(a - index) - Math.abs(b - index));
  const run = parts.slice(
    Math.min(nearest, index),
    Math.max(nearest, index) + 1,
  );
  return inOrder([...picks, ...run.filter((part) => !isPicked(picks, part))]);
};

const SENTENCE_MARK = /(?<=[^\s.,;:])[.,;:]$/;
const PAIRS = ["()", "[]", "<>", "“”", "«»", '""'];

const count = (text: string, mark: string) => text.split(mark).length - 1;

/** `482913.` is wanted without its full stop, and `(see` without its bracket. */
const withoutStrayMarks = (words: string) => {
  let text = words.replace(SENTENCE_MARK, "");
  for (const [opening = "", closing = ""] of PAIRS) {
    const [opened, closed] = [count(text, opening), count(text, closing)];
    if (opening === closing ? opened % 2 === 0 : opened === closed) continue;
    if (opened >= closed && text.startsWith(opening)) text = text.slice(1);
    else if (opened <= closed && text.endsWith(closing))
      text = text.slice(0, -1);
  }
  return hasLetterOrDigit(text) ? text : words;
};

/** Neighbours keep what stood between them. Other picks are a space or a line apart. */
export const textOfPicks = (picks: readonly Part[], unit: PartUnit) => {
  const runs: string[] = [];
  picks.forEach(({ index, text, gap }, at) => {
    const follows = picks[at - 1]?.index === index - 1;
    runs.push(follows ? `${runs.pop() ?? ""}${gap}${text}` : text);
  });
  return unit === "lines"
    ? runs.join("\n")
    : runs.map(withoutStrayMarks).join(" ");
};
