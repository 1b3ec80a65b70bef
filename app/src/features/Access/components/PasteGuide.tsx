import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStylesAccess } from "../styles/useStylesAccess";

const STEPS = [
  ["first", "numeric-1-circle"],
  ["second", "numeric-2-circle"],
  ["third", "numeric-3-circle"],
] as const;

/** The way to the iOS setting that ends the paste prompts. No app can read or set it. */
export const PasteGuide = ({ onClose }: { onClose: () => void }) => {
  const styles = useStylesAccess();
  const { onTint } = usePalette();
  const { allowPasting } = useKeyboardSetup();
  const openSettings = () => {
    onClose();
    allowPasting();
  };

  return (
    <AppDialog
      title={t("access.pasting.title")}
      message={t("access.pasting.message")}
      dismissLabel={t("access.pasting.later")}
      onDismiss={onClose}
    >
      <View role="list" style={styles.panel}>
        {STEPS.map(([step, icon]) => (
          <View key={step} role="listitem" style={styles.line}>
            <Glyph name={icon} color={onTint} size={20} />
            <Text variant="titleSmall" style={[styles.words, styles.onPanel]}>
              {t(`access.pasting.${step}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="bodySmall" style={styles.muted}>
        {t("access.pasting.note")}
      </Text>
      <PillButton onPress={openSettings}>{t("access.ios.grant")}</PillButton>
    </AppDialog>
  );
};
