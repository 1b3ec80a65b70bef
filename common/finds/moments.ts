import { casual, type ParsedResult } from "chrono-node/en";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import { withoutChanges } from "./calledOff";
import {
  dayOf,
  nearestDay,
  tenseAt,
  type ParsedComponents,
  type Tense,
} from "./days";
import { anyOf, type Span } from "./patterns";

/** With words such as "tomorrow" worked out: `Fri 8 Jan 2027` and `7 pm`. */
interface When {
  day: string | null;
  time: string | null;
}

/** A day, a time of day or both, as a text mentions it. */
export interface Moment extends Span, When {
  until?: When;
  /** As it is written. Times are never converted. */
  zone?: string;
  /** Worth showing even with no activity. */
  isDate: boolean;
}

/** Far cheaper than the parser, which most texts therefore never reach. */
const HINTS = [
  /\b(?:today|tonight|tomorrow|yesterday|in \w+ (?:days|weeks?))\b/i,
  /\b(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?\b/i,
  /\b(?:noon|midnight|at \d\d?)\b|\d:\d\d|\d ?[ap]\.?m\b/i,
  /\d[/.-]\d\d?[/.-]\d\d/,
  // A month with a number just after it or just before
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:\w*\W{1,2}\d|(?<=\d.{4,9}))/i,
];

const RELATIVE_DAY = /today|tonight|tomorrow|yesterday|^in \w+ (?:day|week)/i;
/** What the parser takes for a moment, but a reader would not. */
const LOOKALIKES = [
  // Plain words
  /^(?:now|sat|sun|wed|mon|weekday|weekend)\W*$/i,
  // Lengths of time
  /^(?:for|within|after) |\b(?:sec(?:ond)?|min(?:ute)?|h(?:ou)?r|month|year)s?\b|\d ?[smhdwy]\b/i,
  // Fractions, scores and versions: any figures but a whole date of our own era
  /^(?:on )?(?!(?:19|20)\d\d(\D)\d+\1|\d+(\D)\d+\2(?:19|20)\d\d$|\d+\/\d+\/\d\d$)[\d/.-]+$/,
];
/** Up to a moment's first character, where that is part of `main.ts:12:30`, `$15` or `Mon-Fri`. */
const FRAGMENT = /[:$€£#]\d$|\b(?:mon|tue|wed|thu|fri|sat|sun) ?[-–] ?[a-z]$/i;
/** `03/04/2027` is in March or in April, by who wrote it. */
const AMBIGUOUS_DAY = /\b(?:0?[1-9]|1[0-2])([/.-])(?:0?[1-9]|1[0-2])\1\d{2,4}/;

const DAY_IN_FIGURES = /\d\d?([/.-])\d\d?\1\d{2,4}/g;

/** The number in `Room 12 tomorrow` is no hour. */
const TIME_OF_DAY =
  /(?:\bat|\bfrom|@) ?\d|\d[:.]\d\d|\d ?[ap]\.?m?\b|noon|night|clock|morning|evening/i;

const ZONE_NAME = anyOf(String.raw`
  (?:UTC|GMT)(?:_?[+-]\d\d?(?::?\d\d)?)? [ECMP][SD]?T A[ECWK][SD]T NZ[SD]T [CEW]ES?T [BHIJK]ST SGT HKT
  (?:Eastern|Central|Mountain|Pacific)(?:_time|(?!_\w))
`);
/** Straight after a time of day. */
const ZONES = [
  new RegExp(
    String.raw`(?<=\d|[ap]\.?m\.?|noon|midnight) ?\(?(${ZONE_NAME})\b`,
    "i",
  ),
  /(?<=\d|[apAP]\.?[mM]\.?|noon) \(?((?:[A-Z]\w+ ){1,3}[Tt]ime)\b/,
  /T[\d:.]+(Z|[+-]\d\d:?\d\d)\b/,
];
/** In characters. */
const ZONE_REACH = 30;

/** The first day and the last. A day that cannot be worked out stays as it is written. */
const daysOf = (result: ParsedResult, tense: Tense) => {
  const { start, end, text, refDate } = result;
  let from = startOfDay(refDate);

  return [start, end].map((parts) => {
    if (!parts) return null;
    const isWeekday = parts.isCertain("weekday") && !parts.isCertain("day");
    const isStated = parts.isCertain("day") && /\d/.test(text);
    if (!isWeekday && !isStated && !RELATIVE_DAY.test(text)) return null;
    if (AMBIGUOUS_DAY.test(text))
      return text.match(DAY_IN_FIGURES)?.at(parts === start ? 0 : -1) ?? null;

    const isGiven =
      parts.isCertain("year") || (isWeekday && /last|past|next/i.test(text));
    if (!isGiven && tense === "unsure")
      return format(dayOf(parts), isWeekday ? "EEEE" : "d MMM");
    from = isGiven
      ? dayOf(parts)
      : nearestDay(parts, from, parts === start && tense === "past");
    return format(from, "EEE d MMM yyyy");
  });
};

const timeOf = (parts: ParsedComponents, text: string) => {
  if (!parts.isCertain("hour") || !TIME_OF_DAY.test(text)) return null;
  const time = new Date(
    2000,
    0,
    1,
    parts.get("hour") ?? 0,
    parts.get("minute") ?? 0,
  );
  // "Dinner at 7" does not say which seven, so neither do we.
  const isPlain =
    !parts.isCertain("meridiem") && !/noon|midnight|\d ?[ap]\.?m\b/i.test(text);
  return isPlain
    ? format(time, "H:mm")
    : format(time, "h:mm aaa").replace(":00", "");
};

const momentOf = (text: string, result: ParsedResult): Moment => {
  const span = { start: result.index, end: result.index + result.text.length };
  const [day = null, lastDay = null] = daysOf(result, tenseAt(text, span));
  const time = timeOf(result.start, result.text);
  const withZone = text.slice(span.start, span.end + ZONE_REACH);
  // "Today" alone is said in passing far more often than as a date.
  const isPassing = !time && /today|tonight|yesterday/i.test(result.text);
  return {
    ...span,
    day,
    time,
    until: result.end
      ? { day: lastDay, time: timeOf(result.end, result.text) }
      : undefined,
    zone: ZONES.map((zone) => zone.exec(withZone)).find(
      (match) => time && match && match.index <= result.text.length,
    )?.[1],
    isDate: day !== null && !isPassing,
  };
};

const parse = (text: string, copiedAt: number) =>
  HINTS.some((hint) => hint.test(text))
    ? casual.parse(withoutChanges(text), new Date(copiedAt))
    : [];

export const findMoments = (text: string, copiedAt: number): Moment[] =>
  parse(text, copiedAt)
    .filter(
      (result) => !LOOKALIKES.some((pattern) => pattern.test(result.text)),
    )
    .filter(({ index }) => !FRAGMENT.test(text.slice(0, index + 1).slice(-20)))
    .map((result) => momentOf(text, result))
    .filter(({ day, time }) => day ?? time);

const joined = (parts: (string | null | undefined)[], gap: string) =>
  parts.filter(Boolean).join(gap);

/** `Fri 8 Jan 2027, 7 pm – 9 pm EST` */
export const readingOf = ({ day, time, until, zone }: Moment) => {
  const lastDay = until?.day === day ? null : until?.day;
  const ends = [
    joined([day, time], ", "),
    joined([lastDay, until?.time], ", "),
  ];
  return joined(
    [joined(ends, " – "), zone?.replace(/^Z$|^(?=[+-])/, "UTC")],
    " ",
  );
};
