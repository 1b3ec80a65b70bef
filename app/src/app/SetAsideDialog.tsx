import { t } from "@jackdaw/common/translations/translate";
import { useState } from "react";
import { useStore } from "zustand";
import { AppDialog } from "../common/components/AppDialog";
import { useServices } from "../common/services/context";
import { useToasts } from "../common/services/toasts";

export const SetAsideDialog = () => {
  const { flags } = useServices();
  const { attempt } = useToasts();
  const [isRead, setIsRead] = useState(false);
  if (!useStore(flags).wasSetAside || isRead) return null;

  return (
    <AppDialog
      title={t("app.setAside.title")}
      message={t("app.setAside.message")}
      dismissLabel={t("app.ok")}
      onDismiss={() => {
        // It closes even if a full disk keeps the flag from being cleared.
        setIsRead(true);
        attempt(() => flags.update({ wasSetAside: false }));
      }}
    />
  );
};
