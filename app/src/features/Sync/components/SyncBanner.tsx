import { Notice } from "@jackdaw/app/src/common/components/Notice";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import {
  isPaused,
  isQuestion,
  type SyncStatus,
} from "@jackdaw/common/sync/status";
import { t } from "@jackdaw/common/translations/translate";
import { useSyncStatus } from "../services/useSyncStatus";

const ICONS = {
  localOnly: "cloud-off-outline",
  wiped: "cloud-alert-outline",
  foreign: "cloud-alert-outline",
  notFetched: "cloud-alert-outline",
  fetching: "cloud-download-outline",
} as const;

const subjectOf = ({ phase, lastSyncedAt, lateFiles }: SyncStatus) => {
  if (phase === "localOnly" || isQuestion(phase)) return phase;
  if (lastSyncedAt !== null) return null;
  if (isPaused(phase)) return "notFetched";
  return lateFiles > 0 ? "fetching" : null;
};

/** Shown when sync cannot go on without the user, and while a reinstall would look like an empty history. */
export const SyncBanner = () => {
  const navigation = useAppNavigation();
  const subject = useSyncStatus(subjectOf);
  if (!subject) return null;

  return (
    <Notice
      icon={ICONS[subject]}
      message={t(`sync.banner.${subject}`)}
      onPress={() => navigation.navigate("Tabs", { screen: "Settings" })}
    />
  );
};
