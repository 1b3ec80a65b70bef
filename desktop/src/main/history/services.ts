import { openDatabase, type Database } from "@jackdaw/common/database/database";
import { createFinds } from "@jackdaw/common/finds/finds";
import { createClipLibrary } from "@jackdaw/common/history/library";
import type {
  Ownership,
  PurchaseTrust,
} from "@jackdaw/common/purchases/billing";
import { loadEntitlement } from "@jackdaw/common/purchases/entitlement";
import { createSync } from "@jackdaw/common/sync/sync";
import { systemClock as clock } from "@jackdaw/common/system/clock";
import { createSignal } from "@jackdaw/common/system/signal";
import { t } from "@jackdaw/common/translations/translate";
import type { Paths } from "../paths";
import { betterSqliteFile } from "../storage/betterSqlite";
import { filePreferences } from "../storage/filePreferences";
import { nodeCrypto as crypto } from "../storage/nodeCrypto";
import { nodeTextFolder } from "../storage/nodeFolder";
import { assetFolder } from "./pastedFiles";
import { loadSyncFolder, type SyncFolders } from "./syncFolder";
import { createTimedClear } from "./timedClear";

export interface HistorySetup {
  paths: Paths;
  syncFolders: SyncFolders;
  purchases: { trust: PurchaseTrust; ownership: Ownership };
}

/** The sync folder is on a local disk. Reaching the cloud is the cloud drive's business. */
const network = { isOnline: () => true, onChange: createSignal().subscribe };

/** The same library, finds, entitlement and sync as on a phone. */
export const openServices = async (
  { paths, syncFolders, purchases }: HistorySetup,
  onCommit: () => void,
) => {
  const preferences = filePreferences(paths.preferences);
  const entitlement = await loadEntitlement({
    preferences,
    clock,
    purchaseTrust: purchases.trust,
  });
  await entitlement.record(purchases.ownership);

  const opened = await openDatabase(betterSqliteFile(paths.database));
  // The library tells of changed clips, but the reader must also hear when they reach the index.
  const database: Database = {
    ...opened,
    write: (work) => opened.write(work).finally(onCommit),
  };
  const context = {
    database,
    assets: assetFolder(paths),
    clock,
    crypto,
    deviceName: t("desktop.deviceName"),
    isPro: () => entitlement.getState().pro,
  };
  const library = createClipLibrary(context);
  const finds = createFinds({
    ...context,
    library,
    onTierChange: (listener) => entitlement.subscribe(() => listener()),
  });
  const syncFolder = await loadSyncFolder(preferences, syncFolders);
  const sync = await createSync({
    ...context,
    library,
    network,
    preferences,
    deviceOnly: nodeTextFolder(paths.device),
    cloudPlaces: [syncFolder.place],
    notes: entitlement.notes,
  });
  sync.setInUse(true);

  const close = async () => {
    await sync.stop();
    finds.stop();
    await library.tidy().finally(library.stop);
    await database.close();
  };

  const timedClear = createTimedClear(library, context);
  return {
    database,
    entitlement,
    library,
    timedClear,
    syncFolder,
    sync,
    close,
  };
};
