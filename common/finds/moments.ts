import { casual, type ParsedResult } from "chrono-node/en";
import { addWeeks } from "date-fns/addWeeks";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";
import type { Span } from "./patterns";

/** A day, a time of day or both, as a text mentions it. */
export interface Moment extends Span {
  /** With words such as "tomorrow" worked out: `Fri 8 Jan 2027, 7 pm`. */
  reading: string;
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
/** `03/04/2027` is in March or in April, by who wrote it. */
const AMBIGUOUS_DAY = /\b(?:0?[1-9]|1[0-2])([/.-])(?:0?[1-9]|1[0-2])\1\d{2,4}/;

const dayOf = ({ start, text, refDate }: ParsedResult) => {
  const isWeekday = start.isCertain("weekday") && !start.isCertain("day");
  const isStated = start.isCertain("day") && /\d/.test(text);
  if (!isWeekday && !isStated && !RELATIVE_DAY.test(text)) return null;

  const isComing =
    isWeekday && !/last|past/i.test(text) && start.date() < startOfDay(refDate);
  return (
    AMBIGUOUS_DAY.exec(text)?.[0] ??
    format(addWeeks(start.date(), Number(isComing)), "EEE d MMM yyyy")
  );
};

const timeOf = ({ start, text }: ParsedResult) => {
  if (!start.isCertain("hour")) return null;
  // "Dinner at 7" does not say which seven, so neither do we.
  const isPlain = !start.isCertain("meridiem") && !/noon|midnight/i.test(text);
  return isPlain
    ? format(start.date(), "H:mm")
    : format(start.date(), "h:mm aaa").replace(":00", "");
};

const parse = (text: string, copiedAt: number) =>
  HINTS.some((hint) => hint.test(text))
    ? casual.parse(text, new Date(copiedAt))
    : [];

export const findMoments = (text: string, copiedAt: number): Moment[] =>
  parse(text, copiedAt)
    .filter(
      (result) => !LOOKALIKES.some((pattern) => pattern.test(result.text)),
    )
    // As in `main.ts:12:30`
    .filter(({ index }) => text[index - 1] !== ":")
    .map((result) => {
      const [day, time] = [dayOf(result), timeOf(result)];
      // "Today" alone is said in passing far more often than as a date.
      const isPassing = !time && /today|tonight|yesterday/i.test(result.text);
      return {
        start: result.index,
        end: result.index + result.text.length,
        reading: [day, time].filter(Boolean).join(", "),
        isDate: day !== null && !isPassing,
      };
    })
    .filter(({ reading }) => reading !== "");
