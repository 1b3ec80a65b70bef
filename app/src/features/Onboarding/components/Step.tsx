import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStylesOnboarding } from "../styles/useStylesOnboarding";

interface StepProps {
  number: number;
  name:
    "ios.enable" | "ios.access" | "android.enable" | "android.access" | "save";
  isDone: boolean;
  /** Whether the steps before it are done. */
  isReached: boolean;
  /** The step's buttons. */
  children: ReactNode;
}

export const Step = ({
  number,
  name,
  isDone,
  isReached,
  children,
}: StepProps) => {
  const styles = useStylesOnboarding();
  const palette = usePalette();
  const isCurrent = isReached && !isDone;

  return (
    <View style={styles.step}>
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
          {t(`onboarding.${name}.${isDone ? "done" : "title"}`)}
        </Text>
        {isCurrent && (
          <>
            <Text variant="bodyMedium" style={styles.muted}>
              {t(`onboarding.${name}.why`)}
            </Text>
            <View style={styles.stepButtons}>{children}</View>
          </>
        )}
      </View>
    </View>
  );
};
