import { AppDialog } from "@jackdaw/app/src/common/components/AppDialog";
import { Row } from "@jackdaw/app/src/common/components/Row";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";

export const ResetLearningRow = () => {
  const { settings, ports } = useServices();
  const { show, attempt } = useToasts();
  const [isAsking, setIsAsking] = useState(false);

  const reset = async () => {
    setIsAsking(false);
    await settings.update({ learningResetAt: ports.clock.now() });
    show(t("settings.reset.done"));
  };

  return (
    <>
      <Row
        isDestructive
        title={t("settings.reset.title")}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <AppDialog
          title={t("settings.reset.question")}
          message={t("settings.reset.message")}
          confirm={{
            label: t("settings.reset.confirm"),
            onPress: () => attempt(reset),
          }}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
