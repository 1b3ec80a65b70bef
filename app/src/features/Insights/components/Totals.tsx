import { Section } from "@jackdaw/app/src/common/components/Section";
import type { TypingTotals } from "@jackdaw/common/insights/report";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { formatCount, formatShare } from "../services/format";
import { useStylesInsights } from "../styles/useStylesInsights";

const Figure = ({ value, unit }: { value: string; unit: string }) => {
  const styles = useStylesInsights();
  return (
    <View
      accessible
      role="listitem"
      aria-label={t("insights.figure", { value, unit })}
      style={styles.figure}
    >
      <Text variant="headlineMedium" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="bodySmall" style={styles.muted}>
        {unit}
      </Text>
    </View>
  );
};

interface TotalsProps {
  title: string;
  totals: TypingTotals;
}

export const Totals = ({ title, totals }: TotalsProps) => (
  <Section title={title}>
    <View role="list" aria-label={title} style={useStylesInsights().figures}>
      <Figure
        value={formatCount(totals.words)}
        unit={t("insights.words", { count: totals.words })}
      />
      <Figure
        value={formatCount(totals.wordsPerMinute)}
        unit={t("insights.wordsPerMinute")}
      />
      <Figure
        value={formatShare(totals.swipeShare)}
        unit={t("insights.swiped")}
      />
    </View>
  </Section>
);
