import type { Find } from "../clips/find";
import { isCalledOff, isMoved } from "./calledOff";
import { findMoments, readingOf, type Moment } from "./moments";
import {
  anyOf,
  BLANKED,
  CLAUSE_BREAK,
  SENTENCE_END,
  type Span,
} from "./patterns";

/** How far from its date, in characters, a plan's activity can stand. Links and addresses do not count. */
const REACH = 80;

const ACTIVITY_WORD = anyOf(`
  breakfast brunch lunch dinner supper coffee drinks party picnic barbecue bbq wedding birthday
  meet(?:ing|up)? (?:phone_|video_)?call interview appointment appt stand-?up catch[_-]up review
  demo presentation conference workshop webinar class lecture lesson exam rehearsal practice
  dentist doctor vet check-?up haircut gym yoga training tennis football swim(?:ming)? hike
  movie film cinema concert gig theat(?:re|er) festival flight train trip visit
  table_for reservation booking hotel vacation graduation anniversary funeral
  pick[_-]?up drop[_-]?off check[_-]in check-out deadline see_you
`);
const NO_PART = anyOf(
  "is was has will moved changed rescheduled postponed pushed delayed booked instead not",
);
/** The activity with the few words that complete it: "Dinner at Café Lumière". */
const ACTIVITY = new RegExp(
  String.raw`\b${ACTIVITY_WORD}\b(?: (?!${NO_PART}\b)[^\s,:()${BLANKED}]{1,20}(?![^\s,:()])){0,3}`,
  "i",
);
const LOOSE_END = new RegExp(
  `(?: ${anyOf("on at in for to by with from the a an my be and or this next [–—-]")})+$`,
  "i",
);

/** Between two moments: `Friday or Saturday` are for one activity, `Friday but not by 6` are apart. */
const ALTERNATIVE = /^[\s,&/]*(?:and|or)?\s*$/i;
const NEW_MATTER = /\b(?:and|or|but|then|so|not|by|until|before|after)\b/i;

interface Activity extends Span {
  name: string;
}

interface Mention extends Moment {
  activity?: Activity;
  /** What it is a time for, which an earlier mention may have said. */
  name?: string;
  isOff: boolean;
  isMoved: boolean;
}

const isNear = (between: string) =>
  !SENTENCE_END.test(between) &&
  between.replaceAll(BLANKED, "").length <= REACH;

const activityIn = (part: string, offset: number): Activity | undefined => {
  const match = ACTIVITY.exec(part);
  if (!match) return undefined;
  const words = match[0].replace(LOOSE_END, "");
  const start = offset + match.index;
  const name = words.charAt(0).toUpperCase() + words.slice(1);
  return { name, start, end: start + words.length };
};

/** Looks in the moment's own clause first, and never past the bounds, which other plans have taken. */
const activityFor = (text: string, moment: Span, bounds: Span) => {
  const before =
    text.slice(bounds.start, moment.start).split(SENTENCE_END).at(-1) ?? "";
  const [after = ""] = text.slice(moment.end, bounds.end).split(SENTENCE_END);
  const [clauseAfter = ""] = after.split(CLAUSE_BREAK);
  const isLast = moment.end + after.length < bounds.end;

  const earlier = (part: string) =>
    activityIn(part, moment.start - part.length);
  return [
    earlier(before.split(CLAUSE_BREAK).at(-1) ?? ""),
    earlier(before),
    activityIn(isLast ? after : clauseAfter, moment.end),
  ].find(
    (activity) =>
      activity &&
      isNear(text.slice(activity.start, moment.start)) &&
      isNear(text.slice(moment.end, activity.start)),
  );
};

/** A day and a time that stand apart, as in `Friday at 14 Alder Row at 7pm`, as one moment. */
const completed = (first: Mention, second: Moment): Mention | null =>
  (first.day && second.day) || (first.time && second.time) || first.until
    ? null
    : {
        ...first,
        day: first.day ?? second.day,
        time: first.time ?? second.time,
        until: second.until,
        zone: first.zone ?? second.zone,
        end: second.end,
        isDate: true,
      };

/** What a mention with no activity of its own takes from the one before it. */
const following = (last: Mention, mention: Mention, between: string) => {
  const isOneMatter = last.isOff === mention.isOff && !NEW_MATTER.test(between);
  const whole = isOneMatter && completed(last, mention);
  if (whole) return [whole];
  const day = mention.day ?? (last.isMoved ? last.day : null);
  const name = last.isOff || ALTERNATIVE.test(between) ? last.name : undefined;
  return [last, { ...mention, day, name }];
};

const mentionsIn = (text: string, moments: readonly Moment[]) => {
  const mentions: Mention[] = [];
  moments.forEach((moment, index) => {
    const last = mentions.at(-1);
    const activity = activityFor(text, moment, {
      start: Math.max(last?.end ?? 0, last?.activity?.end ?? 0),
      end: moments[index + 1]?.start ?? Infinity,
    });
    const mention = {
      ...moment,
      activity,
      name: activity?.name,
      isOff: isCalledOff(text, moment),
      isMoved: isMoved(text, moment),
    };
    const between = text.slice(last?.end, moment.start);
    if (activity || !last || !isNear(between)) mentions.push(mention);
    else mentions.splice(-1, 1, ...following(last, mention, between));
  });
  return mentions;
};

/** Dates, and plans: a date or a time in one sentence with an activity. */
export const findDates = (text: string, copiedAt: number): Find[] =>
  mentionsIn(text, findMoments(text, copiedAt))
    .filter(({ name, isDate, isOff }) => !isOff && (name ?? isDate))
    .map(({ name, activity, ...moment }) => {
      const start = Math.min(moment.start, activity?.start ?? Infinity);
      const end = Math.max(moment.end, activity?.end ?? 0);
      return {
        type: name ? "plan" : "date",
        value: text.slice(start, end),
        reading: name ? `${name}, ${readingOf(moment)}` : readingOf(moment),
        start,
        end,
      };
    });
