// Which day a text means, where it leaves out the week or the year.
import type { ParsedResult } from "chrono-node/en";
import { addWeeks } from "date-fns/addWeeks";
import { subDays } from "date-fns/subDays";
import { anyOf, clauseAround, type Span } from "./patterns";

export type ParsedComponents = ParsedResult["start"];
export type Tense = "past" | "coming" | "unsure";

/** In characters. */
const REACH = 80;
/** A date that passed this lately is not taken for next year's. */
const GRACE_DAYS = 7;

const PAST = new RegExp(
  String.raw`(?<!\b(?:be|get|is|are) )\b${anyOf(String.raw`
    (?:was|were)(?!_\w+ing) had(?!_to) did went met saw came took paid sent bought born died happened
    (?:ord|deliv)ered shipped received placed posted issued dated signed arrived joined started
    expired ended called visited created updated published charged since
  `)}\b(.*)$`,
  "i",
);
const COMING = new RegExp(
  String.raw`\b${anyOf("will due until (?:re)?scheduled postponed moved planned expected")}\b|\b(?:for|by|to) $`,
  "i",
);
/** `Bought tickets for the show on Friday` dates the buying, or the show. */
const OTHER_EVENT = /\b(?:for|to|about|that)\b|\S:/i;

export const tenseAt = (text: string, span: Span): Tense => {
  const { before, after } = clauseAround(text, span, REACH);
  if (/\b(?:last|past) $/i.test(before)) return "past";
  if (COMING.test(before)) return "coming";
  const between = PAST.exec(before)?.[1];
  if (between !== undefined)
    return OTHER_EVENT.test(between) ? "unsure" : "past";

  return /^(?:['’]s \w+)? (?:was|went)\b/.test(after) && !COMING.test(after)
    ? "past"
    : "coming";
};

/** As the text has it, whatever time zone that names. */
export const dayOf = (parts: ParsedComponents, year = parts.get("year")) =>
  new Date(year ?? 0, (parts.get("month") ?? 1) - 1, parts.get("day") ?? 1);

/** The weekday or date that is nearest to `today` on the side that the tense gives. */
export const nearestDay = (
  parts: ParsedComponents,
  today: Date,
  isPast: boolean,
) => {
  const day = dayOf(parts);
  const isWeekday = !parts.isCertain("day");
  const candidates = [-1, 0, 1]
    .map((step) =>
      isWeekday
        ? addWeeks(day, step)
        : dayOf(parts, today.getFullYear() + step),
    )
    .filter((each) => isWeekday || each.getDate() === parts.get("day"));
  const onItsWeekday = candidates.filter(
    (each) =>
      parts.isCertain("weekday") && each.getDay() === parts.get("weekday"),
  );
  const earliest = isWeekday ? today : subDays(today, GRACE_DAYS);

  const fitting = onItsWeekday.length > 0 ? onItsWeekday : candidates;
  const nearest = isPast
    ? fitting.findLast((each) => each <= today)
    : fitting.find((each) => each >= earliest);
  return nearest ?? onItsWeekday[0] ?? day;
};
