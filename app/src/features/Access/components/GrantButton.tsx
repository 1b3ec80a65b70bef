import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStylesAccess } from "../styles/useStylesAccess";

/** Goes under `AccessFacts`, so that nobody meets the system's warning unprepared. */
export const GrantButton = () => {
  const styles = useStylesAccess();
  const { platform } = useServices().ports;
  const { grantAccess } = useKeyboardSetup();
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
    </View>
  );
};
