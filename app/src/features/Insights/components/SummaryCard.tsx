import { Section } from "@jackdaw/app/src/common/components/Section";
import type { WeeklySummary } from "@jackdaw/common/insights/weeklySummary";
import { t } from "@jackdaw/common/translations/translate";
import { endOfISOWeek } from "date-fns/endOfISOWeek";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useWeeklySummary } from "../services/queries";
import { useStylesInsights } from "../styles/useStylesInsights";

const wordsOf = (summary: WeeklySummary | "noClips") => {
  if (summary === "noClips")
    return {
      text: t("insights.summary.noClips"),
      footnote: t("insights.summary.schedule"),
    };

  const monday = parseISO(summary.weekStart);
  return {
    text: summary.text,
    footnote: t("insights.summary.period", {
      from: format(monday, "MMM d"),
      to: format(endOfISOWeek(monday), "MMM d"),
    }),
  };
};

export const SummaryCard = () => {
  const styles = useStylesInsights();
  const { data: summary } = useWeeklySummary();
  if (!summary) return null;

  const { text, footnote } = wordsOf(summary);
  return (
    <Section title={t("insights.summary.title")}>
      <View style={styles.summary}>
        <Text variant="bodyLarge">{text}</Text>
        <Text variant="bodySmall" style={styles.muted}>
          {footnote}
        </Text>
      </View>
    </Section>
  );
};
