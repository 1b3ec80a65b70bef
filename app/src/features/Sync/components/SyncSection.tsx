import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { isPaused } from "@jackdaw/common/sync/status";
import { t } from "@jackdaw/common/translations/translate";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useSyncStatus } from "../services/useSyncStatus";
import { PausedNote } from "./PausedNote";
import { PlaceRow } from "./PlaceRow";
import { SyncSwitch } from "./SyncSwitch";

export const SyncSection = () => {
  const { places, retry } = useServices().sync;
  const phase = useSyncStatus((status) => status.phase);
  const skippedFiles = useSyncStatus((status) => status.skippedFiles);
  const lateFiles = useSyncStatus((status) => status.lateFiles);
  const isClockWrong = useSyncStatus((status) => status.isClockWrong);
  useFocusEffect(useCallback(() => void retry(), [retry]));

  return (
    <Section title={t("sync.title")}>
      <SyncSwitch />
      {isPaused(phase) && <PausedNote reason={phase} />}
      {isClockWrong && (
        <Row
          icon="clock-alert-outline"
          title={t("sync.wrongClock")}
          description={t("sync.wrongClockWhy")}
        />
      )}
      {lateFiles > 0 && (
        <Row
          icon="cloud-download-outline"
          title={t("sync.late", { count: lateFiles })}
          description={t("sync.lateWhy")}
        />
      )}
      {skippedFiles > 0 && (
        <Row
          icon="file-alert-outline"
          title={t("sync.skipped", { count: skippedFiles })}
          description={t("sync.skippedWhy")}
        />
      )}
      {phase !== "off" &&
        places.map((kind) => <PlaceRow key={kind} kind={kind} />)}
    </Section>
  );
};
