import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { millisecondsInHour } from "date-fns/constants";
import { startOfDay } from "date-fns/startOfDay";
import { t } from "../translations/translate";

/** A number is the start of a month. Days are those of the calendar, and today is one of the last 7. */
export type When =
  | "lastHour"
  | "today"
  | "last7Days"
  | "last30Days"
  | "olderThan30Days"
  | number;

export const describeWhen = (when: When) =>
  typeof when === "number"
    ? new Date(when).toLocaleDateString(undefined, {
        month: "long",
        year: "numeric",
      })
    : t(`clip.when.${when}`);

/** The end is exclusive. */
export const periodOf = (when: When, now: number) => {
  if (typeof when === "number")
    return { from: when, to: addMonths(when, 1).getTime() };

  const dayStart = (days: number) => startOfDay(addDays(now, days)).getTime();
  const since = (from: number) => ({ from, to: dayStart(1) });
  return {
    lastHour: since(now - millisecondsInHour),
    today: since(dayStart(0)),
    last7Days: since(dayStart(-6)),
    last30Days: since(dayStart(-29)),
    olderThan30Days: { from: 0, to: dayStart(-30) },
  }[when];
};
