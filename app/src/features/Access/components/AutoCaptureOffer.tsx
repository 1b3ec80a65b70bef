import { Card } from "@jackdaw/app/src/common/components/Card";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import { useAutoCapture } from "../services/useAutoCapture";
import { useStylesAccess } from "../styles/useStylesAccess";
import { Heading } from "./Heading";
import { PasteGuide } from "./PasteGuide";

/** Stands under the first clips, where it moves no row, until it is answered. */
export const AutoCaptureOffer = () => {
  const styles = useStylesAccess();
  const { show } = useToasts();
  const { isEnabled, hasAccess } = useKeyboardSetup();
  const { isUndecided, hasPastePrompt, showsGuide, setShowsGuide, choose } =
    useAutoCapture();

  if (showsGuide) return <PasteGuide onClose={() => setShowsGuide(false)} />;
  if (!isUndecided || !isEnabled || hasAccess === false) return null;

  const accept = () =>
    choose(true, () => {
      if (!hasPastePrompt) show(t("access.autoCapture.isOn"));
    });
  return (
    <Card padded style={styles.offer}>
      <Heading
        icon="clipboard-plus-outline"
        title={t("access.autoCapture.offer")}
        body={t(`access.autoCapture.${hasAccess ? "how" : "howIfUnsure"}`)}
      />
      <View style={styles.choices}>
        <PillButton
          mode="contained-tonal"
          style={styles.choice}
          onPress={accept}
        >
          {t("access.autoCapture.accept")}
        </PillButton>
        <PillButton
          mode="text"
          style={styles.choice}
          onPress={() => choose(false)}
        >
          {t("access.autoCapture.decline")}
        </PillButton>
      </View>
    </Card>
  );
};
