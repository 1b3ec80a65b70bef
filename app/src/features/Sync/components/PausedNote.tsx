import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { isQuestion, type PauseReason } from "@jackdaw/common/sync/status";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { StyleSheet, View } from "react-native";

export const PausedNote = ({ reason }: { reason: PauseReason }) => {
  const { sync } = useServices();
  const { attempt } = useToasts();

  return (
    <View role="status">
      <Row
        icon="cloud-alert-outline"
        title={t("sync.paused")}
        description={t(`sync.reason.${reason}`)}
      />
      {isQuestion(reason) && (
        <PillButton
          style={styles.button}
          onPress={() => attempt(sync.acceptStore)}
        >
          {t(`sync.accept.${reason}`)}
        </PillButton>
      )}
      {!isQuestion(reason) && reason !== "offline" && (
        <PillButton
          mode="outlined"
          style={styles.button}
          onPress={() => attempt(sync.runOnce)}
        >
          {t("sync.retry")}
        </PillButton>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  button: { marginBottom: space(4), marginHorizontal: space(4) },
});
