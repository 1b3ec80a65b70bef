import { addDays } from "date-fns/addDays";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { dayOf, INTERVAL_EDGES_MS, type TypingStat } from "./typingStat";

/** Monday to Sunday of the week that a time falls in. */
export const daysOfWeek = (time: number) =>
  Array.from({ length: 7 }, (_, offset) =>
    dayOf(addDays(startOfISOWeek(time), offset)),
  );

const sum = (stats: TypingStat[], count: (stat: TypingStat) => number) =>
  stats.reduce((total, stat) => total + count(stat), 0);

/** Speed and share are null where there is nothing to divide by. */
const totalsOf = (stats: TypingStat[]) => {
  const words = sum(stats, (stat) => stat.words);
  const seconds = sum(stats, (stat) => stat.activeSeconds);
  const swipeWords = sum(stats, (stat) => stat.swipeWords);
  return {
    words,
    wordsPerMinute:
      words > 0 && seconds > 0 ? Math.round(words / (seconds / 60)) : null,
    swipeShare: words > 0 ? swipeWords / words : null,
  };
};

export type TypingTotals = ReturnType<typeof totalsOf>;
export type TypingReport = ReturnType<typeof reportOf>;

/** Today, and the week from Monday. */
export const reportOf = (stats: TypingStat[], now: number) => {
  const days = daysOfWeek(now);
  const week = stats.filter(({ day }) => days.includes(day));
  const totalsOn = (day: string) => ({
    day,
    ...totalsOf(week.filter((stat) => stat.day === day)),
  });

  return {
    today: totalsOn(dayOf(now)),
    week: totalsOf(week),
    days: days.map(totalsOn),
    rhythm: INTERVAL_EDGES_MS.map((toMs, bucket) => ({
      fromMs: INTERVAL_EDGES_MS[bucket - 1] ?? 0,
      toMs,
      count: sum(week, (stat) => stat.intervalBuckets[bucket] ?? 0),
    })),
  };
};
