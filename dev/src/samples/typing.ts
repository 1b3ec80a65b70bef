import { daysOfWeek } from "@jackdaw/common/insights/report";
import { dayOf, type TypingStat } from "@jackdaw/common/insights/typingStat";
import { createDice } from "./dice";

/** For each word, how many of its gaps between keys fall in each bucket. */
const RHYTHM = [0.1, 0.4, 1, 1.3, 0.9, 0.5, 0.4, 0.2, 0.2, 0.1, 0.1, 0.05];

/** Typing counts for this week so far. */
export const sampleTyping = (now: number): TypingStat[] => {
  const { between } = createDice(7);
  return daysOfWeek(now)
    .filter((day) => day <= dayOf(now))
    .map((day) => {
      const words = between(300, 1400);
      return {
        day,
        words,
        activeSeconds: Math.round((words / between(32, 44)) * 60),
        swipeWords: between(80, 280),
        intervalBuckets: RHYTHM.map((gaps) => Math.round(words * gaps)),
        corrections: between(10, 60),
      };
    });
};
