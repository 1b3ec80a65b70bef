import type { TypingReport } from "@jackdaw/common/insights/report";
import { t } from "@jackdaw/common/translations/translate";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { formatCount } from "../services/format";
import { BarChart } from "./BarChart";

export const DaysChart = ({ days, today }: TypingReport) => (
  <BarChart
    title={t("insights.days.title")}
    bars={days.map(({ day, words }) => ({
      value: words,
      description: t("insights.days.bar", {
        day: format(parseISO(day), "EEEE"),
        count: words,
      }),
      above: words > 0 ? formatCount(words) : undefined,
      below: format(parseISO(day), "EEE"),
      isMarked: day === today.day,
    }))}
  />
);
