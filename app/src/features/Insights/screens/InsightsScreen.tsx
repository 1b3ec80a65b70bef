import { LinkRow, Row } from "@jackdaw/app/src/common/components/Row";
import { Screen } from "@jackdaw/app/src/common/components/Screen";
import { Section } from "@jackdaw/app/src/common/components/Section";
import {
  ErrorState,
  LoadingState,
} from "@jackdaw/app/src/common/components/States";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import type { TypingReport } from "@jackdaw/common/insights/report";
import { t } from "@jackdaw/common/translations/translate";
import { Text } from "react-native-paper";
import { DaysChart } from "../components/DaysChart";
import { RhythmChart } from "../components/RhythmChart";
import { SummaryCard } from "../components/SummaryCard";
import { Totals } from "../components/Totals";
import { useTypingReport } from "../services/queries";
import { useStylesInsights } from "../styles/useStylesInsights";

const Report = (report: TypingReport) => {
  const styles = useStylesInsights();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const hasFigures = report.week.words > 0;
  // Where iOS will not say, figures are the sign that Full Access is on.
  const hasAccess = useKeyboardSetup().hasAccess ?? hasFigures;

  return (
    <>
      {!hasAccess && (
        <Section>
          <LinkRow
            icon="lock-outline"
            title={t("insights.noAccess.title")}
            description={t("insights.noAccess.message")}
            onPress={() => navigation.navigate("FullAccess")}
          />
        </Section>
      )}
      <Totals title={t("insights.today")} totals={report.today} />
      <Totals title={t("insights.week")} totals={report.week} />
      {hasFigures && <DaysChart {...report} />}
      {hasFigures && <RhythmChart {...report} />}
      {!hasFigures && hasAccess && (
        <Section>
          <Row
            icon="keyboard-outline"
            title={t("insights.empty.title")}
            description={t("insights.empty.message")}
          />
        </Section>
      )}
      {isPro && <SummaryCard />}
      <Text variant="bodySmall" style={styles.privacy}>
        {t("insights.privacy")}
      </Text>
    </>
  );
};

export const InsightsScreen = () => {
  const { status, data, refetch } = useTypingReport();

  return (
    <Screen title={t("insights.title")}>
      {status === "pending" && <LoadingState />}
      {status === "error" && (
        <ErrorState title={t("insights.failed")} onRetry={refetch} />
      )}
      {status === "success" && <Report {...data} />}
    </Screen>
  );
};
