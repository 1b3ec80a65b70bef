import { Notice } from "@jackdaw/app/src/common/components/Notice";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { isQuestion } from "@jackdaw/common/sync/status";
import { t } from "@jackdaw/common/translations/translate";
import { useSyncStatus } from "../services/useSyncStatus";

/** Shown only when sync cannot go on without the user. */
export const SyncBanner = () => {
  const navigation = useAppNavigation();
  const phase = useSyncStatus((status) => status.phase);
  if (phase !== "localOnly" && !isQuestion(phase)) return null;

  return (
    <Notice
      icon={isQuestion(phase) ? "cloud-alert-outline" : "cloud-off-outline"}
      message={t(`sync.banner.${phase}`)}
      onPress={() => navigation.navigate("Tabs", { screen: "Settings" })}
    />
  );
};
