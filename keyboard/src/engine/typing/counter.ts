import {
  dayOf,
  INTERVAL_EDGES_MS,
  PAUSE_MS,
  typingStatSchema,
  type TypingStat,
} from "@jackdaw/common/insights/typingStat";
import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import type { Faults } from "@jackdaw/common/system/faultLog";
import { parseJson } from "@jackdaw/common/system/json";
import type { TextFolder } from "@jackdaw/common/system/ports";
import { createQueue } from "@jackdaw/common/system/tasks";
import * as z from "zod/mini";

const FILE = "typing-counts.json";
const fileSchema = z.object({
  version: z.literal(1),
  // Fractions of a second are kept, or many short sessions would round away.
  days: z.array(z.extend(typingStatSchema, { activeSeconds: z.number() })),
});

const KEPT_DAYS = 35;
/** Counts are stored once typing rests for this long: the system may end us without notice. */
const REST_MS = 1_000;

const emptyDay = (day: string): TypingStat => ({
  day,
  words: 0,
  activeSeconds: 0,
  swipeWords: 0,
  intervalBuckets: INTERVAL_EDGES_MS.map(() => 0),
  corrections: 0,
});

const add = (a: TypingStat, b: TypingStat): TypingStat => ({
  day: a.day,
  words: a.words + b.words,
  activeSeconds: a.activeSeconds + b.activeSeconds,
  swipeWords: a.swipeWords + b.swipeWords,
  intervalBuckets: a.intervalBuckets.map(
    (count, bucket) => count + (b.intervalBuckets[bucket] ?? 0),
  ),
  corrections: a.corrections + b.corrections,
});

const totalByDay = (stats: readonly TypingStat[]) =>
  [...new Set(stats.map(({ day }) => day))]
    .sort()
    .slice(-KEPT_DAYS)
    .map((day) => stats.filter((stat) => stat.day === day).reduce(add));

export type Counter = ReturnType<typeof createCounter>;

/** Counts how the user types. None of its calls takes text, so it cannot record what. */
export const createCounter = (
  {
    clock,
    faults,
    learning,
  }: { clock: Clock; faults: Faults; learning: TextFolder },
  share: (days: TypingStat[]) => Promise<void>,
) => {
  const inTurn = createQueue();
  let unstored: TypingStat[] = [];
  let lastKeyAt = -Infinity;
  const alarm = createAlarm(clock, () => void flush());

  const store = async () => {
    const storing = unstored;
    unstored = [];
    try {
      const stored = parseJson(fileSchema, await learning.read(FILE));
      const days = totalByDay([...(stored?.days ?? []), ...storing]);
      if (storing.length > 0)
        await learning.write(FILE, JSON.stringify({ version: 1, days }));
      faults.resolve("keyboard.counts");
      return days;
    } catch {
      faults.record("keyboard.counts");
      unstored = totalByDay([...storing, ...unstored]);
      return [];
    }
  };

  /** Stores the counts and hands them to the app. What cannot be stored waits for the next try. */
  const flush = () => {
    alarm.cancel();
    return inTurn(async () => {
      const days = await store();
      if (days.length === 0) return;
      await share(
        days.map((stat) => ({
          ...stat,
          activeSeconds: Math.round(stat.activeSeconds),
        })),
      );
    });
  };

  const record = (counts: Partial<TypingStat>) => {
    const today = dayOf(clock.now());
    unstored = totalByDay([...unstored, { ...emptyDay(today), ...counts }]);
    alarm.ringAfter(REST_MS);
  };

  return {
    flush,
    /** A tap or a swipe. */
    key: () => {
      const gapMs = clock.now() - lastKeyAt;
      lastKeyAt = clock.now();
      if (gapMs < 0 || gapMs > PAUSE_MS) return;
      const edge = INTERVAL_EDGES_MS.find((upper) => gapMs <= upper);
      record({
        activeSeconds: gapMs / 1000,
        intervalBuckets: INTERVAL_EDGES_MS.map((upper) =>
          Number(upper === edge),
        ),
      });
    },
    word: (way: "tapped" | "swiped") =>
      record({ words: 1, swipeWords: Number(way === "swiped") }),
    correction: () => record({ corrections: 1 }),
  };
};
