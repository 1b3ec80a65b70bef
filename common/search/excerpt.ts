import { PREVIEW_LENGTH } from "../clips/preview";
import { piecesOf } from "../system/slices";
import { createDigest } from "./digest";
import { decodeEscapes, fold } from "./fold";
import { merged, spansInOriginal } from "./highlight";
import { searchFor, type Search } from "./search";
import { bestOccurrence, type Span } from "./term";

const ELLIPSIS = "…";
// In Latin letters.
/** What is kept before a match that lies deep. */
const LONGEST_LEAD = 40;
/** What is left after a match, for the rest of its word. */
const SHORTEST_TAIL = 6;

/** A text is digested in pieces of this many characters, and a shorter one not at all. */
const PIECE_LENGTH = 8192;

/** From the CJK scripts on, a character is about as wide as two Latin letters. */
const widthOf = (text: string) =>
  text.replace(/[\u2e80-\ud7ff\uf900-\uff60]/g, "xx").length;

/** About how many characters of such a text fill the room. */
const fitting = (sample: string, room: number) =>
  Math.floor((Math.max(0, room) * sample.length) / (widthOf(sample) || 1));

/** Both cut at a space, unless that would lose most of what fits. */
const startOf = (text: string, room: number) => {
  const length = fitting(text.slice(0, room), room);
  if (text.length <= length + 1) return text;
  return (
    text.slice(0, length).replace(/ \S{0,12}$|[\ud800-\udbff]$/, "") + ELLIPSIS
  );
};

const endOf = (text: string, room: number) => {
  const length = fitting(text.slice(-room), room);
  if (text.length <= length + 1) return text;
  return (
    ELLIPSIS +
    text.slice(text.length - length).replace(/^\S{0,12} |^[\udc00-\udfff]/, "")
  );
};

const bothEndsOf = (text: string, room: number) =>
  text.length <= Math.max(room, SHORTEST_TAIL)
    ? text
    : `${startOf(text, room / 2)} ${endOf(text, room / 2).slice(1)}`;

/** Leaves out the matches that are commonest in the line, or else shortest, until the rest fit. */
const mostTelling = (line: string, spans: Span[], room: number): Span[] => {
  const textOf = ({ start, end }: Span) => line.slice(start, end);
  const needed = widthOf(spans.map(textOf).join(`${ELLIPSIS} `));
  if (spans.length < 2 || needed <= room) return spans;

  const countOf = (span: Span) => fold(line).split(fold(textOf(span))).length;
  const [commonest] = [...spans].sort(
    (a, b) => countOf(b) - countOf(a) || textOf(a).length - textOf(b).length,
  );
  return mostTelling(
    line,
    spans.filter((span) => span !== commonest),
    room,
  );
};

const shorten = (
  line: string,
  spans: Span[],
  room: number,
  fullRoom: number,
) => {
  const end = spans.at(-1)?.end ?? 0;
  const tail = line.slice(end);
  const withTail = (head: string) =>
    head + startOf(tail, fullRoom - widthOf(head));
  const opening = line.slice(0, end + SHORTEST_TAIL);
  if (opening.length <= room && widthOf(opening) <= room)
    return withTail(line.slice(0, end));

  const matches = spans.map((span) => line.slice(span.start, span.end));
  const share = (room - widthOf(matches.join(""))) / spans.length;
  const middle = matches.reduce(
    (shown, match, at) =>
      shown +
      bothEndsOf(line.slice(spans[at - 1]?.end, spans[at]?.start), share) +
      match,
  );
  const spare = room - widthOf(middle);
  const lead = endOf(
    line.slice(0, spans[0]?.start),
    Math.min(LONGEST_LEAD, Math.max(spare / 2, spare - tail.length)),
  );
  return withTail(lead + middle);
};

/** Some terms may be elsewhere, such as in the clip's name. */
const spansIn = (line: string, { judge, terms }: Search) => {
  const folded = fold(line);
  const found = judge(folded);
  const spans =
    found?.spans ?? terms.flatMap((term) => bestOccurrence(folded, term) ?? []);
  return {
    line,
    spans: merged(spansInOriginal(line, spans)),
    count: found ? Infinity : spans.length,
  };
};

const digestOf = (text: string, search: Search, grade?: number) => {
  if (text.length <= PIECE_LENGTH) return text;

  const digest = createDigest(search, grade);
  for (const piece of piecesOf(text, PIECE_LENGTH))
    if (digest.add(piece)) break;
  return digest.finish() || text.slice(0, PIECE_LENGTH);
};

/**
 * One line that shows why a text matches within about `room` Latin letters. What follows the last
 * match may run on by the share `overrun` of that. A long text is read only until it has earned its
 * grade, if that is known.
 */
export const excerpt = (
  text: string,
  { query, grade }: { query: string; grade?: number },
  room = PREVIEW_LENGTH,
  overrun = 0,
) => {
  const search = searchFor(query);
  const line = digestOf(text, search, grade)
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
  const asWritten = spansIn(line, search);
  const decoded =
    asWritten.count < Infinity && spansIn(decodeEscapes(line), search);
  const shown =
    decoded && decoded.count > asWritten.count ? decoded : asWritten;
  const spans = mostTelling(shown.line, shown.spans, room);
  return shorten(shown.line, spans, room, Math.floor(room * (1 + overrun)));
};
