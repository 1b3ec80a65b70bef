import { Card } from "@jackdaw/app/src/common/components/Card";
import { Notice } from "@jackdaw/app/src/common/components/Notice";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { warningsOf } from "@jackdaw/common/settings/faultReport";
import { t } from "@jackdaw/common/translations/translate";
import { useStore } from "zustand";
import { useStylesSettings } from "../styles/useStylesSettings";

const ICON = "alert-circle-outline";

/** Shown while a fault keeps clips from arriving. */
export const FaultBanner = () => {
  const navigation = useAppNavigation();
  const [warning] = warningsOf(useStore(useServices().ports.faults));
  if (!warning) return null;

  return (
    <Notice
      icon={ICON}
      message={warning.title}
      onPress={() => navigation.navigate("FaultLog")}
    />
  );
};

/** A dismissed warning comes back if its step fails again. */
export const FaultAdvice = () => {
  const styles = useStylesSettings();
  const { faults } = useServices().ports;
  const warnings = warningsOf(useStore(faults));
  if (warnings.length === 0) return null;

  const dismiss = () => warnings.forEach(({ code }) => faults.resolve(code));
  return (
    <Card>
      {warnings.map(({ code, title, advice }) => (
        <Row key={code} icon={ICON} title={title} description={advice} />
      ))}
      <PillButton mode="text" style={styles.dismiss} onPress={dismiss}>
        {t("faults.dismiss")}
      </PillButton>
    </Card>
  );
};
