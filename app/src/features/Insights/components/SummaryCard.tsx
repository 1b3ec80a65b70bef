import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import type { WeeklySummary } from "@jackdaw/common/insights/weeklySummary";
import { t } from "@jackdaw/common/translations/translate";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useWeeklySummary } from "../services/queries";

const wordsOf = (summary: WeeklySummary | "noClips") => {
  if (summary === "noClips")
    return {
      title: t("insights.summary.noClips"),
      description: t("insights.summary.schedule"),
    };

  const monday = parseISO(summary.weekStart);
  return {
    title: summary.text,
    description: t("insights.summary.period", {
      from: format(monday, "MMM d"),
      to: format(endOfISOWeek(monday), "MMM d"),
    }),
  };
};

export const SummaryCard = () => {
  const { data: summary } = useWeeklySummary();
  if (!summary) return null;

  return (
    <Section title={t("insights.summary.title")}>
      <Row icon="creation-outline" {...wordsOf(summary)} />
    </Section>
  );
};
