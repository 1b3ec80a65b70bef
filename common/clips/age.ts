import {
  daysInWeek,
  daysInYear,
  millisecondsInMinute,
  minutesInHour,
  monthsInYear,
} from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { t } from "../translations/translate";

/** From how many days each unit is used, and how many it has. */
const UNITS = [
  ["years", 350, daysInYear],
  ["months", 28, daysInYear / monthsInYear],
  ["weeks", daysInWeek, daysInWeek],
  ["days", 1, 1],
] as const;

/** "12 min ago", and "yesterday" by the calendar. A time from a clock that runs fast reads "just now". */
export const describeAge = (time: number, now: number) => {
  const minutes = Math.floor((now - time) / millisecondsInMinute);
  if (minutes < 1) return t("clip.age.now");
  if (minutes < minutesInHour) return t("clip.age.minutes", { count: minutes });

  const days = differenceInCalendarDays(now, time);
  const unit = UNITS.find(([, from]) => days >= from);
  return unit
    ? t(`clip.age.${unit[0]}`, { count: Math.round(days / unit[2]) })
    : t("clip.age.hours", { count: Math.floor(minutes / minutesInHour) });
};
