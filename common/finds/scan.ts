import type { Find } from "../clips/find";
import { pause } from "../system/tasks";
import { findAddresses } from "./addresses";
import { findCodes } from "./codes";
import { findDates } from "./dates";
import { findLinks } from "./links";
import { BLANKED } from "./patterns";
import { findPhoneNumbers } from "./phoneNumbers";

/** More chips of one type than anyone would look through. */
const MOST_OF_A_TYPE = 20;
/** A long text is read this many characters at a time. */
const WINDOW_LENGTH = 2_048;
/** Read beyond each edge of a window, so that a find across the edge is seen whole. */
const MARGIN = 200;
const LONGEST_LINK = 8_000;
/** Work between pauses. Half a frame. */
const STRETCH_MS = 8;

/** In characters. Parsing dates and phone numbers is slower than all the rest together. */
const SLOW_REACH = 100_000;

/** In order of trust. Each reads only what those before it left, so a link's digits are no code. */
const FINDERS = [
  { type: "link", find: findLinks, reach: Infinity },
  { type: "address", find: findAddresses, reach: Infinity },
  { type: "link", find: findPhoneNumbers, reach: SLOW_REACH },
  { type: "code", find: findCodes, reach: Infinity },
  { type: "date", find: findDates, reach: SLOW_REACH },
] as const;

const hasRoomFor = (finds: readonly Find[], type: Find["type"]) =>
  finds.filter((find) => find.type === type).length < MOST_OF_A_TYPE;

/** A plan runs from its activity to its date, over any place or link between them. */
const liesInPlan = (find: Find, plan: Find) =>
  plan.type === "plan" && find.type !== "plan" && find.type !== "date";

const clash = (a: Find, b: Find) =>
  (a.reading ?? a.value) === (b.reading ?? b.value) ||
  (a.start < b.end &&
    b.start < a.end &&
    !liesInPlan(a, b) &&
    !liesInPlan(b, a));

/** Adds those of the further finds that neither overlap nor repeat one, in the text's order. */
export const mergeFinds = (
  trusted: readonly Find[],
  further: readonly Find[],
) => {
  const finds = [...trusted];
  for (const find of further) {
    if (
      hasRoomFor(finds, find.type) &&
      !finds.some((kept) => clash(kept, find))
    )
      finds.push(find);
  }
  return finds.sort((a, b) => a.start - b.start);
};

/** A run too long to be a link is cut where it is. */
const endOfWord = (text: string, at: number) => {
  const rest = text.slice(at, at + LONGEST_LINK).search(/\s|$/);
  return rest < LONGEST_LINK ? at + rest : at;
};

const withoutFinds = (window: string, offset: number, finds: readonly Find[]) =>
  finds
    .filter(({ start, end }) => end > offset && start < offset + window.length)
    .reduce((rest, { start, end }) => {
      const before = rest.slice(0, Math.max(0, start - offset));
      const after = rest.slice(end - offset);
      return before.padEnd(rest.length - after.length, BLANKED) + after;
    }, window);

const scanWindow = (
  text: string,
  start: number,
  taken: readonly Find[],
  find: (window: string) => Find[],
) => {
  const offset = Math.max(0, start - MARGIN);
  const end = start + WINDOW_LENGTH;
  const window = text.slice(offset, endOfWord(text, end + MARGIN));
  return find(withoutFinds(window, offset, taken))
    .map((found) => ({
      ...found,
      value: found.value.includes(BLANKED)
        ? window.slice(found.start, found.end)
        : found.value,
      start: found.start + offset,
      end: found.end + offset,
    }))
    .filter((found) => found.start >= start && found.start < end);
};

/** The finds in a text of any length, by our own rules. `tomorrow` counts from `copiedAt`. */
export const scanText = async (text: string, copiedAt: number) => {
  let finds: Find[] = [];
  let pausedAt = Date.now();
  for (const { type, find, reach } of FINDERS) {
    const end = Math.min(text.length, reach);
    for (let at = 0; at < end && hasRoomFor(finds, type); at += WINDOW_LENGTH) {
      const found = scanWindow(text, at, finds, (window) =>
        find(window, copiedAt),
      );
      finds = mergeFinds(finds, found);
      if (at === 0 || Date.now() - pausedAt < STRETCH_MS) continue;

      await pause();
      pausedAt = Date.now();
    }
  }
  return finds;
};
