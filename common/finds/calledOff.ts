// Texts often name a day only to say that it no longer holds.
import { anyOf, BLANKED, clauseAround, type Span } from "./patterns";

const { raw } = String;

/** In characters. */
const REACH = 80;

const MOVED = anyOf(raw`
  mov(?:e|ed|es|ing)(?!_(?:in|out|house)\b) (?:reschedul|postpon|chang)(?:e|ed|ing)
  (?:push|switch|bump|delay|rebook)(?:ed|ing)? shifted (?:brought|bring)(?:_it)?_forward
`);
const CANCELLED = anyOf(raw`
  cancell?(?:ed|ing)? called_off scrapped (?:is|are)_(?:off|out|no_good) no_longer
  (?:does|wo|is)(?:n['’]?t|_not)_(?:work|suit|good|possible|happening)
`);
const REFUSAL = anyOf(raw`
  (?:can['’]?t|cannot|couldn['’]?t|won['’]?t|unable_to|not_able_to)(?:_be_able_to)?_(?:do|make|come|meet|attend|go|join)
  cancell?(?:ed|ing)? no_longer not_(?:free|available)
`);

const pattern = (source: string) => new RegExp(source, "i");

/** What may stand between a word and the day that it speaks of. `Cancel by Friday` is a deadline. */
const UP_TO_DAY = raw`(?:(?!\b(?:to|until|till|by|before|after|now|how about)\b)[^:–—])*$`;
const BEFORE_OLD_DAY = [
  pattern(
    raw`\b(?:instead of|rather than|(?<!why )not|originally(?: \w+ for)?|previously|(?<=\(|^ )was)(?: on| at)? $`,
  ),
  pattern(raw`\b${REFUSAL}\b:?${UP_TO_DAY}`),
  pattern(raw`\b${MOVED}\b.*\bfrom $`),
];
const IS_CANCELLED = pattern(raw`^(?:\S* ){1,5}${CANCELLED}\b`);
const IS_MOVED = pattern(
  raw`^(?:\S* ){1,5}(?=\w+(?:ed|es|ing|ght)\b)${MOVED}\b`,
);
const MOVES_IT = pattern(raw`\b${MOVED}\b${UP_TO_DAY}`);
const SAYS_MOVED = pattern(raw`\b${MOVED}\b`);
const ARROW = /^ ?(?:[-=]>|→)/;
const TO = /^(?:\S* ){1,3}(?:to|until|till)\b/i;
/** `…, now` and `… is now`, straight before the new day. */
const IS_NOW = pattern(
  raw`^[^\d]{0,30}\bnow (?:on |at )?(?=\d|\w+day|tomorrow|\w+ \d)`,
);

/** Whether the next day or time in the text takes the place of this one. */
export const isMoved = (text: string, span: Span) => {
  const { before, after, rest } = clauseAround(text, span, REACH);
  return (
    IS_MOVED.test(after) ||
    IS_NOW.test(rest) ||
    (SAYS_MOVED.test(before) && ARROW.test(after)) ||
    (MOVES_IT.test(before) && TO.test(after))
  );
};

export const isCalledOff = (text: string, span: Span) => {
  const { before, after } = clauseAround(text, span, REACH);
  return (
    BEFORE_OLD_DAY.some((words) => words.test(before)) ||
    IS_CANCELLED.test(after) ||
    isMoved(text, span)
  );
};

const MISLEADING = new RegExp(
  raw`\b(?:(?:to|until|till)(?<=\b${MOVED}\b[^!?;\n]{0,${REACH}})|(?<!from )now)\b`,
  "gi",
);

/** The parser would take `moved from Monday to Friday` for five days, and `now Friday` for this hour. */
export const withoutChanges = (text: string) =>
  text.replace(MISLEADING, ({ length }) => BLANKED.repeat(length));
