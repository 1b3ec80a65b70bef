import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { useKeyboardSetup } from "@jackdaw/app/src/common/hooks/useKeyboardSetup";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { PasteButton } from "@jackdaw/app/src/features/History";
import { t } from "@jackdaw/common/translations/translate";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Step } from "./Step";

const useHasClips = () => {
  const { library } = useServices();
  const { data } = useQuery({
    queryKey: [CLIPS_KEY, "count"],
    queryFn: () => library.count(),
  });
  return data !== undefined && data.visible + data.hidden > 0;
};

export const Steps = ({ onFinish }: { onFinish: () => void }) => {
  const { platform } = useServices().ports;
  const { isEnabled, hasAccess, enable, grantAccess } = useKeyboardSetup();
  const hasClips = useHasClips();
  // Where iOS will not say whether Full Access is on, the user's word has to do.
  const [isVouchedFor, setIsVouchedFor] = useState(false);
  const isReady = isEnabled && (hasAccess ?? isVouchedFor);

  return (
    <>
      <Section>
        <Step
          number={1}
          name={`${platform}.enable`}
          isDone={isEnabled}
          isReached
        >
          <PillButton onPress={enable}>
            {t("onboarding.openSettings")}
          </PillButton>
        </Step>
        <Step
          number={2}
          name={`${platform}.access`}
          isDone={isReady}
          isReached={isEnabled}
        >
          <PillButton onPress={grantAccess}>
            {t(
              platform === "ios"
                ? "onboarding.openSettings"
                : "onboarding.turnOn",
            )}
          </PillButton>
          {hasAccess === null && (
            <PillButton mode="text" onPress={() => setIsVouchedFor(true)}>
              {t("onboarding.alreadyOn")}
            </PillButton>
          )}
        </Step>
        <Step number={3} name="save" isDone={hasClips} isReached={isReady}>
          <PasteButton onSaved={onFinish} />
        </Step>
      </Section>
      {isReady && hasClips && (
        <PillButton onPress={onFinish}>{t("onboarding.finish")}</PillButton>
      )}
    </>
  );
};
