import { Field } from "@jackdaw/app/src/common/components/Field";
import { Notice } from "@jackdaw/app/src/common/components/Notice";
import { SectionTitle } from "@jackdaw/app/src/common/components/SectionTitle";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { useStylesSettings } from "../styles/useStylesSettings";

const SetupNotice = () => {
  const { platform } = useServices().ports;
  const { isEnabled, hasAccess, enable } = useKeyboardSetup();
  const navigation = useAppNavigation();
  if (!isEnabled)
    return (
      <Notice
        icon="keyboard-off-outline"
        message={t("settings.setup.enable")}
        onPress={enable}
      />
    );
  if (!hasAccess)
    return (
      <Notice
        icon="lock-outline"
        message={t(
          `settings.setup.${hasAccess === null ? "unknown" : platform}`,
        )}
        onPress={() => navigation.navigate("FullAccess")}
      />
    );
  return null;
};

export const TryKeyboard = () => {
  const styles = useStylesSettings();

  return (
    <>
      <SetupNotice />
      <View>
        <SectionTitle>{t("settings.try.label")}</SectionTitle>
        <Field
          multiline
          label={t("settings.try.label")}
          placeholder={t("settings.try.placeholder")}
          style={styles.tryField}
        />
      </View>
    </>
  );
};
