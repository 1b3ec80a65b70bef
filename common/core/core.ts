import type { SystemDetector } from "../clips/find";
import { createFinds } from "../finds/finds";
import { openHistory, type LibraryContext } from "../history";
import type { PurchaseTrust } from "../purchases/billing";
import { loadEntitlement } from "../purchases/entitlement";
import type { SyncPorts } from "../sync/context";
import { purgeRecord } from "../sync/cycle/purged";
import { createSync } from "../sync/sync";
import type { Subscribe } from "../system/signal";

/** What every device that keeps a history provides. */
export interface CorePorts extends Omit<LibraryContext, "isPro">, SyncPorts {
  purchaseTrust: PurchaseTrust;
  detectFinds?: SystemDetector;
}

/** Opens what phone and desktop have in common: the history, the tier, Clip Finds and sync. */
export const openCore = async (ports: CorePorts) => {
  const entitlement = await loadEntitlement(ports);
  const isPro = () => entitlement.getState().pro;
  const onTierChange: Subscribe = (listener) =>
    entitlement.subscribe((now, before) => {
      if (now.pro !== before.pro) listener();
    });

  const history = await openHistory({ ...ports, isPro }, purgeRecord);
  const closeHistory = () => {
    history.library.stop();
    return history.database.close();
  };

  const core = { ...history, entitlement, isPro, onTierChange };
  const context = { ...ports, ...core, deviceNotes: entitlement.deviceNotes };
  const sync = await createSync(context).catch(async (error: unknown) => {
    await closeHistory();
    throw error;
  });
  const finds = createFinds(context);

  const close = async () => {
    finds.stop();
    await sync.stop();
    await closeHistory();
  };
  return { ...core, sync, finds, close };
};
