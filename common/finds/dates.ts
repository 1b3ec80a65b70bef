import type { Find } from "../clips/find";
import { findMoments, type Moment } from "./moments";
import { anyOf, sentenceAround } from "./patterns";

/** How far from its date, in characters, a plan's activity can stand. */
const REACH = 80;

const ACTIVITY_WORD = anyOf(`
  breakfast brunch lunch dinner supper coffee drinks party picnic barbecue bbq wedding birthday
  meet(?:ing|up)? (?:phone_|video_)?call interview appointment appt stand-?up catch[_-]up review
  demo presentation conference workshop webinar class lecture lesson exam rehearsal practice
  dentist doctor vet check-?up haircut gym yoga training tennis football swim(?:ming)? hike
  movie film cinema concert gig theat(?:re|er) festival flight train trip visit
  table_for reservation booking pick[_-]?up drop[_-]?off check[_-]in deadline see_you
`);
/** The activity with the few words that complete it: "Dinner at Café Lumière". */
const ACTIVITY = new RegExp(
  String.raw`\b${ACTIVITY_WORD}\b(?: [^\s,:()]{1,20}(?![^\s,:()])){0,3}`,
  "i",
);
const LOOSE_END = new RegExp(
  `(?: ${anyOf("on at in for to by with from the a an my is was has will be and or this next [–—-]")})+$`,
  "i",
);

const planAt = (text: string, moment: Moment) => {
  const { before, after } = sentenceAround(text, moment, REACH);
  const earlier = ACTIVITY.exec(before);
  const match = earlier ?? ACTIVITY.exec(after);
  if (!match) return null;

  const activity = match[0].replace(LOOSE_END, "");
  return {
    type: "plan",
    reading: `${activity.charAt(0).toUpperCase()}${activity.slice(1)}, ${moment.reading}`,
    start: earlier ? moment.start - before.length + match.index : moment.start,
    end: earlier ? moment.end : moment.end + match.index + activity.length,
  } as const;
};

/** Dates, and plans: a date or a time in one sentence with an activity. */
export const findDates = (text: string, copiedAt: number): Find[] =>
  findMoments(text, copiedAt).flatMap((moment) => {
    const { isDate, ...date } = moment;
    const find =
      planAt(text, moment) ?? (isDate && { ...date, type: "date" as const });
    return find ? [{ ...find, value: text.slice(find.start, find.end) }] : [];
  });
