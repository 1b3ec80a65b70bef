import { MEBIBYTE } from "@jackdaw/common/clips/limits";
import { t } from "@jackdaw/common/translations/translate";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { countGraphemes } from "unicode-segmenter/grapheme";
import type { WholeClip } from "./useClip";

const KIBIBYTE = 1024;
/** In UTF-16 units. More than this is slow to lay out at once. */
const LONG_TEXT = 5_000;

export const isLong = (text: string) => text.length > LONG_TEXT;

const describeTime = (time: number, now: number) => {
  const date = new Date(time);
  const daysAgo = differenceInCalendarDays(now, time);
  const nearDays = [t("clipDetail.today"), t("clipDetail.yesterday")];
  return t("clipDetail.dayAndTime", {
    day:
      nearDays[Math.max(daysAgo, 0)] ??
      date.toLocaleDateString(undefined, {
        day: "numeric",
        month: "short",
        year: "numeric",
      }),
    time: date.toLocaleTimeString(undefined, {
      hour: "numeric",
      minute: "2-digit",
    }),
  });
};

const describeSize = ({ text, byteSize }: WholeClip) => {
  if (text !== null && !isLong(text))
    return t("clipDetail.characters", { count: countGraphemes(text) });
  if (byteSize < MEBIBYTE)
    return t("clipDetail.kilobytes", { size: Math.ceil(byteSize / KIBIBYTE) });
  return t("clipDetail.megabytes", {
    size: Math.round((byteSize * 10) / MEBIBYTE) / 10,
  });
};

/** "Desktop · Today, 14:02 · 113 characters" */
export const factsOf = (clip: WholeClip, now: number) =>
  [
    clip.sourceDevice,
    describeTime(clip.copiedAt, now),
    describeSize(clip),
  ].join(" · ");
