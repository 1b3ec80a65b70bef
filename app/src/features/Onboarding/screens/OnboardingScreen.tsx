import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { Mark } from "@jackdaw/app/src/common/components/Mark";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { SafeFrame } from "@jackdaw/app/src/common/components/SafeFrame";
import { ScrollColumn } from "@jackdaw/app/src/common/components/Screen";
import {
  HeaderBar,
  ScreenHeader,
} from "@jackdaw/app/src/common/components/ScreenHeader";
import { ToastArea } from "@jackdaw/app/src/common/components/ToastArea";
import type { ScreenProps } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import { useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { Steps } from "../components/Steps";
import { useProgress } from "../services/useProgress";
import { useStylesOnboarding } from "../styles/useStylesOnboarding";

/** In points. On a lower screen the welcome would push a step's button out of view, or under a toast. */
const ROOM_FOR_WELCOME = 660;

const Welcome = () => {
  const styles = useStylesOnboarding();
  return (
    <View style={styles.hero}>
      <Mark size={space(21)} />
      <Text role="heading" variant="headlineMedium" style={styles.title}>
        {t("onboarding.title")}
      </Text>
      <Text variant="bodyLarge" style={styles.tagline}>
        {t("onboarding.tagline")}
      </Text>
    </View>
  );
};

export const OnboardingScreen = ({ navigation }: ScreenProps<"Onboarding">) => {
  const styles = useStylesOnboarding();
  const { mutedText } = usePalette();
  const { flags } = useServices();
  const { attempt } = useToasts();
  const progress = useProgress();
  const { height } = useWindowDimensions();
  // The second step has much to say, and its buttons should be in view.
  const hasRoom = height >= ROOM_FOR_WELCOME && progress.access !== "current";
  const finish = () => navigation.replace("Tabs");

  // A save from a widget leaves this screen too, so it is the leaving that is remembered.
  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        attempt(() => flags.update({ isOnboarded: true })),
      ),
    [navigation, attempt, flags],
  );

  const skip = (
    <PillButton mode="text" onPress={finish} style={styles.skip}>
      {t("onboarding.skip")}
    </PillButton>
  );
  return (
    <SafeFrame>
      {hasRoom ? (
        <HeaderBar>{skip}</HeaderBar>
      ) : (
        <ScreenHeader
          title={t("onboarding.title")}
          leading={<Mark size={space(8)} />}
          trailing={skip}
        />
      )}
      <ToastArea>
        <ScrollColumn>
          <View style={styles.column}>
            {hasRoom && <Welcome />}
            <Steps progress={progress} onFinish={finish} />
          </View>
          <View style={styles.promise}>
            <Glyph name="shield-lock-outline" color={mutedText} size={16} />
            <Text variant="bodyMedium" style={styles.muted}>
              {t("app.promise")}
            </Text>
          </View>
        </ScrollColumn>
      </ToastArea>
    </SafeFrame>
  );
};
