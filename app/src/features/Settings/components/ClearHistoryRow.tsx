import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Card } from "@jackdaw/app/src/common/components/Card";
import { RadioRow } from "@jackdaw/app/src/common/components/RadioRow";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { Section } from "@jackdaw/app/src/common/components/Section";
import { SwitchRow } from "@jackdaw/app/src/common/components/SwitchRow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { describeWhen, type When } from "@jackdaw/common/clips/period";
import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";

const PERIODS = ["lastHour", "today", "olderThan30Days", undefined] as const;

const ClearHistoryDialog = ({ onClose }: { onClose: () => void }) => {
  const { library, handoff } = useServices();
  const { show, attempt } = useToasts();
  const [keepPins, setKeepPins] = useState(true);
  const [when, setWhen] = useState<When>();

  const clear = async () => {
    onClose();
    // Clips that the keyboard saved a moment ago must go too.
    await handoff.refresh();
    await library.clear({ keepPins, when });
    show(t("settings.clear.done"));
  };

  return (
    <AppDialog
      title={t("settings.clear.question")}
      message={t("settings.clear.message")}
      confirm={{
        label: t("settings.clear.confirm"),
        onPress: () => attempt(clear),
      }}
      onDismiss={onClose}
    >
      <Section>
        {PERIODS.map((period, index) => (
          <RadioRow
            key={index}
            title={
              period ? describeWhen(period) : t("settings.clear.everything")
            }
            isChosen={period === when}
            onPress={() => setWhen(period)}
          />
        ))}
      </Section>
      <Card>
        <SwitchRow
          title={t("settings.clear.keepPins")}
          isOn={keepPins}
          onChange={setKeepPins}
        />
      </Card>
    </AppDialog>
  );
};

export const ClearHistoryRow = () => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Row
        isDestructive
        title={t("settings.clear.title")}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <ClearHistoryDialog onClose={() => setIsAsking(false)} />}
    </>
  );
};
