import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  millisecondsInWeek,
  secondsInMonth,
  secondsInYear,
} from "date-fns/constants";
import { t } from "../translations/translate";

const UNITS = [
  ["years", secondsInYear * millisecondsInSecond],
  ["months", secondsInMonth * millisecondsInSecond],
  ["weeks", millisecondsInWeek],
  ["days", millisecondsInDay],
  ["hours", millisecondsInHour],
  ["minutes", millisecondsInMinute],
] as const;

/** "12 min ago". A time from a clock that runs fast reads "just now", never as the future. */
export const describeAge = (time: number, now: number) => {
  const elapsed = now - time;
  const unit = UNITS.find(([, length]) => elapsed >= length);
  return unit
    ? t(`clip.age.${unit[0]}`, { count: Math.floor(elapsed / unit[1]) })
    : t("clip.age.now");
};
