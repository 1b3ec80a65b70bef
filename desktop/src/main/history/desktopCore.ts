import { openCore } from "@jackdaw/common/core/core";
import type {
  Ownership,
  PurchaseTrust,
} from "@jackdaw/common/purchases/billing";
import { systemClock as clock } from "@jackdaw/common/system/clock";
import { createFaultLog } from "@jackdaw/common/system/faultLog";
import { createSignal } from "@jackdaw/common/system/signal";
import { t } from "@jackdaw/common/translations/translate";
import type { Paths } from "../paths";
import { betterSqliteFolder } from "../storage/betterSqlite";
import { nodeCrypto } from "../storage/nodeCrypto";
import { filePreferences, nodeTextFolder } from "../storage/nodeFolder";
import { assetFolder } from "./pastedFiles";
import { loadSyncFolder, type SyncFolders } from "./syncFolder";

export interface HistorySetup {
  paths: Paths;
  syncFolders: SyncFolders;
  purchases: { trust: PurchaseTrust; ownership: Ownership };
}

/** The sync folder is on a local disk. Reaching the cloud is the cloud drive's business. */
const network = { isOnline: () => true, onChange: createSignal().subscribe };

/** The core, on a desktop's files. */
export const openDesktopCore = async ({
  paths,
  syncFolders,
  purchases,
}: HistorySetup) => {
  const preferences = filePreferences(paths.preferences);
  const deviceOnly = nodeTextFolder(paths.device);
  const syncFolder = await loadSyncFolder(preferences, syncFolders);
  const ports = {
    databaseFolder: betterSqliteFolder(paths.root),
    assets: assetFolder(paths),
    preferences,
    clock,
    crypto: nodeCrypto,
    faults: createFaultLog(deviceOnly, clock),
    network,
    cloudPlaces: [syncFolder.place],
    deviceName: t("desktop.deviceName"),
    purchaseTrust: purchases.trust,
  };

  const core = await openCore(ports);
  await ports.faults.watch(
    "preferences.write",
    core.entitlement.record(purchases.ownership),
  );
  core.sync.setInUse(true);
  return { ...ports, ...core, syncFolder };
};
