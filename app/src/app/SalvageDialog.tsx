import { counted } from "@jackdaw/common/clips/query";
import { t } from "@jackdaw/common/translations/translate";
import { useStore } from "zustand";
import { AppDialog } from "../common/components/AppDialog";
import { useServices } from "../common/services/context";

export const SalvageDialog = () => {
  const { salvageNotice } = useServices().library;
  const count = useStore(salvageNotice);
  if (count === null) return null;

  return (
    <AppDialog
      title={t("history.salvaged.title")}
      message={t("history.salvaged.message", counted(count, false))}
      dismissLabel={t("app.ok")}
      onDismiss={salvageNotice.dismiss}
    />
  );
};
