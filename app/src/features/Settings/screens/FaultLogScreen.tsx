import manifest from "@jackdaw/app/package.json";
import { useCopy } from "@jackdaw/app/src/common/clips/useCopy";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { EmptyState } from "@jackdaw/app/src/common/components/States";
import { SubScreen } from "@jackdaw/app/src/common/components/SubScreen";
import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import {
  describeFault,
  faultReport,
  joinLogs,
} from "@jackdaw/common/settings/faultReport";
import { t } from "@jackdaw/common/translations/translate";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { FaultAdvice } from "../components/FaultWarning";
import { useStylesSettings } from "../styles/useStylesSettings";

export const FaultLogScreen = () => {
  const styles = useStylesSettings();
  const { ports, handoff } = useServices();
  const log = joinLogs(
    useStore(ports.faults),
    useStore(handoff.keyboard).faults,
  );
  const now = useNow();
  const copy = useCopy();

  if (log.length === 0)
    return (
      <SubScreen title={t("faults.title")}>
        <EmptyState
          icon="check-circle-outline"
          title={t("faults.empty")}
          message={t("faults.privacy")}
        />
      </SubScreen>
    );

  const release = { version: manifest.version, system: ports.platform };
  const write = () => ports.clipboard.writeText(faultReport(log, release));

  return (
    <SubScreen
      title={t("faults.title")}
      footer={
        <PillButton onPress={() => copy(write)}>{t("faults.copy")}</PillButton>
      }
    >
      <FaultAdvice />
      <Section>
        {log.map((entry) => {
          const { id, title, detail } = describeFault(entry, now);
          return <Row key={id} title={title} description={detail} />;
        })}
      </Section>
      <Text variant="bodySmall" style={styles.footnote}>
        {t("faults.privacy")}
      </Text>
    </SubScreen>
  );
};
