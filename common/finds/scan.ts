import type { Find } from "../clips/find";
import { pause } from "../system/tasks";
import { findAddresses } from "./addresses";
import { findCodes } from "./codes";
import { findDates } from "./dates";
import { findLinks } from "./links";

/** More chips of one type than anyone would look through. */
const MOST_OF_A_TYPE = 20;
/** A long text is read this many characters at a time. */
const WINDOW_LENGTH = 2_048;
/** Read beyond each edge of a window, so that a find across the edge is seen whole. */
const MARGIN = 200;
const LONGEST_LINK = 8_000;
/** Work between pauses. Half a frame. */
const STRETCH_MS = 8;

/** In order of trust: the digits in a link or an address are no code. `reach` is in characters. */
const FINDERS = [
  { type: "link", find: findLinks, reach: Infinity },
  { type: "address", find: findAddresses, reach: Infinity },
  { type: "code", find: findCodes, reach: Infinity },
  // Parsing dates is slower than all the rest together.
  { type: "date", find: findDates, reach: 100_000 },
] as const;

const hasRoomFor = (finds: readonly Find[], type: Find["type"]) =>
  finds.filter((find) => find.type === type).length < MOST_OF_A_TYPE;

const clash = (a: Find, b: Find) =>
  (a.start < b.end && b.start < a.end) || a.value === b.value;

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

const scanWindow = (
  text: string,
  start: number,
  find: (window: string) => Find[],
) => {
  const offset = Math.max(0, start - MARGIN);
  const end = start + WINDOW_LENGTH;
  return find(text.slice(offset, endOfWord(text, end + MARGIN)))
    .map((found) => ({
      ...found,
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
      const found = scanWindow(text, at, (window) => find(window, copiedAt));
      finds = mergeFinds(finds, found);
      if (at === 0 || Date.now() - pausedAt < STRETCH_MS) continue;

      await pause();
      pausedAt = Date.now();
    }
  }
  return finds;
};
