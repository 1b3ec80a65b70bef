import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { t } from "@jackdaw/common/translations/translate";
import { DOUBLE_TAP_MS } from "@jackdaw/keyboard/src/engine/touch/gesture";
import { useBriefState } from "@jackdaw/keyboard/src/ui/useBriefState";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useStylesAccess } from "../styles/useStylesAccess";

/** Goes under `AccessFacts`, so that nobody meets the system's warning unprepared. */
export const GrantButton = () => {
  const styles = useStylesAccess();
  const { platform } = useServices().ports;
  const { grantAccess } = useKeyboardSetup();
  // A double tap in the keyboard can open this screen, and its second half is no consent.
  const [isNew] = useBriefState(DOUBLE_TAP_MS, true);
  return (
    <View style={styles.stack}>
      {platform === "ios" && (
        <Text variant="bodySmall" style={styles.path}>
          {t("access.path")}
        </Text>
      )}
      <PillButton onPress={grantAccess}>
        {t(`access.${platform}.grant`)}
      </PillButton>
      {isNew && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
};
