import { formatISO } from "date-fns/formatISO";
import * as z from "zod/mini";

/** A longer gap between keys is a pause, and not active time. */
export const PAUSE_MS = 5_000;

/** The upper edge of each of the 12 buckets that count the gaps between keys. */
export const INTERVAL_EDGES_MS = [
  50,
  100,
  150,
  200,
  250,
  300,
  400,
  500,
  750,
  1_000,
  2_000,
  PAUSE_MS,
] as const;

const count = z.int().check(z.nonnegative());

/** How the user typed on one day. It holds counts, and never what was typed. */
export const typingStatSchema = z.object({
  day: z.iso.date(),
  words: count,
  activeSeconds: count,
  swipeWords: count,
  intervalBuckets: z.array(count).check(z.length(INTERVAL_EDGES_MS.length)),
  corrections: count,
});

export type TypingStat = z.infer<typeof typingStatSchema>;

/** The local day, as `2027-01-31`. */
export const dayOf = (time: number | Date) =>
  formatISO(time, { representation: "date" });
