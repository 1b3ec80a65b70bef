import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import type { StepState } from "../services/useProgress";
import { useStylesOnboarding } from "../styles/useStylesOnboarding";

interface StepProps {
  number: number;
  name:
    "ios.enable" | "ios.access" | "android.enable" | "android.access" | "save";
  state: StepState;
  trailing?: ReactNode;
  /** Shown while the step is the current one. */
  children: ReactNode;
}

export const Step = ({
  number,
  name,
  state,
  trailing,
  children,
}: StepProps) => {
  const styles = useStylesOnboarding();
  const palette = usePalette();
  const isCurrent = state === "current";
  const isDone = state === "done";

  return (
    <View style={styles.step}>
      <View style={styles.stepHeading}>
        <View
          style={[
            styles.badge,
            isCurrent && styles.currentBadge,
            isDone && styles.doneBadge,
          ]}
        >
          {isDone ? (
            <Glyph name="check" color={palette.onSuccessTint} />
          ) : (
            <Text
              variant="titleMedium"
              style={{ color: isCurrent ? palette.onPrimary : palette.onTint }}
            >
              {number}
            </Text>
          )}
        </View>
        <View style={styles.stepWords}>
          <Text variant={isCurrent ? "titleMedium" : "bodyLarge"}>
            {state === "postponed"
              ? t("onboarding.postponed")
              : t(`onboarding.${name}.${isDone ? "done" : "title"}`)}
          </Text>
          {isCurrent && (
            <Text variant="bodyMedium" style={styles.muted}>
              {t(`onboarding.${name}.why`)}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {isCurrent && children}
    </View>
  );
};
