import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { AccessFacts, GrantButton } from "@jackdaw/app/src/features/Access";
import { PasteButton } from "@jackdaw/app/src/features/History";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import type { Progress } from "../services/useProgress";
import { useStylesOnboarding } from "../styles/useStylesOnboarding";
import { Step } from "./Step";

interface StepsProps {
  progress: Progress;
  onFinish: () => void;
}

export const Steps = ({ progress, onFinish }: StepsProps) => {
  const styles = useStylesOnboarding();
  const { platform } = useServices().ports;
  const { hasAccess, enable } = useKeyboardSetup();
  const { answerAccess } = progress;

  const review = progress.access === "postponed" && (
    <PillButton
      mode="text"
      style={styles.review}
      onPress={() => answerAccess(null)}
    >
      {t("onboarding.review")}
    </PillButton>
  );
  return (
    <>
      <Section>
        <Step number={1} name={`${platform}.enable`} state={progress.enable}>
          <PillButton style={styles.indented} onPress={enable}>
            {t("onboarding.openSettings")}
          </PillButton>
        </Step>
        <Step
          number={2}
          name={`${platform}.access`}
          state={progress.access}
          trailing={review}
        >
          <AccessFacts />
          <View style={styles.grant}>
            <GrantButton />
            <View style={styles.answers}>
              <PillButton mode="text" onPress={() => answerAccess("notNow")}>
                {t("onboarding.notNow")}
              </PillButton>
              {hasAccess === null && (
                <PillButton
                  mode="text"
                  onPress={() => answerAccess("alreadyOn")}
                >
                  {t("onboarding.alreadyOn")}
                </PillButton>
              )}
            </View>
          </View>
        </Step>
        <Step number={3} name="save" state={progress.save}>
          <View style={styles.indented}>
            <PasteButton onSaved={onFinish} />
          </View>
        </Step>
      </Section>
      {progress.isFinished && (
        <PillButton onPress={onFinish}>{t("onboarding.finish")}</PillButton>
      )}
    </>
  );
};
