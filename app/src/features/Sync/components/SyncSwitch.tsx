import { SwitchRow } from "@jackdaw/app/src/common/components/SwitchRow";
import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { describeAge } from "@jackdaw/common/clips/age";
import type { SyncStatus } from "@jackdaw/common/sync/status";
import { t } from "@jackdaw/common/translations/translate";
import { useSyncStatus } from "../services/useSyncStatus";

const describe = ({ phase, place, lastSyncedAt }: SyncStatus, now: number) => {
  if (phase === "off" || place === null) return t("sync.off");
  if (phase === "localOnly") return t(`sync.localOnly.${place}`);
  if (phase === "starting") return t("sync.starting");
  return lastSyncedAt === null
    ? t("sync.neverSynced")
    : t("sync.lastSynced", { age: describeAge(lastSyncedAt, now) });
};

export const SyncSwitch = () => {
  const { sync } = useServices();
  const { attempt } = useToasts();
  const now = useNow();

  return (
    <SwitchRow
      title={t("sync.switch")}
      description={useSyncStatus((status) => describe(status, now))}
      isOn={useSyncStatus(({ phase }) => phase !== "off")}
      onChange={(isOn) => attempt(() => sync.setOn(isOn))}
    />
  );
};
