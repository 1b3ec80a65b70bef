import type { TypingReport } from "@jackdaw/common/insights/report";
import { t } from "@jackdaw/common/translations/translate";
import { formatCount, formatShare } from "../services/format";
import { BarChart } from "./BarChart";

type Bucket = TypingReport["rhythm"][number];

const rangeOf = ({ fromMs, toMs }: Bucket) =>
  t("insights.rhythm.range", {
    from: formatCount(fromMs),
    to: formatCount(toMs),
  });

const edgeOf = ({ toMs }: Bucket) =>
  toMs < 1000
    ? t("insights.rhythm.milliseconds", { count: toMs })
    : t("insights.rhythm.seconds", { count: toMs / 1000 });

export const RhythmChart = ({ rhythm }: TypingReport) => {
  const total = rhythm.reduce((sum, { count }) => sum + count, 0);
  const most = Math.max(1, ...rhythm.map(({ count }) => count));
  const usual = rhythm.find(({ count }) => count === most);

  return (
    <BarChart
      title={t("insights.rhythm.title")}
      caption={
        usual
          ? t("insights.rhythm.usual", { range: rangeOf(usual) })
          : t("insights.rhythm.unknown")
      }
      bars={rhythm.map((bucket, index) => ({
        value: bucket.count,
        description: t("insights.rhythm.bar", {
          range: rangeOf(bucket),
          share: formatShare(bucket.count / Math.max(1, total)),
        }),
        // A small phone has room for every other label.
        below: index % 2 === 1 ? edgeOf(bucket) : undefined,
        isMarked: bucket === usual,
      }))}
    />
  );
};
