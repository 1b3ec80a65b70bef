import { createCapture } from "@jackdaw/common/capture/capture";
import { openDatabase } from "@jackdaw/common/database/database";
import { createFinds } from "@jackdaw/common/finds/finds";
import { createHandoff } from "@jackdaw/common/handoff/handoff";
import { createClipLibrary } from "@jackdaw/common/history/library";
import { createInsights } from "@jackdaw/common/insights/insights";
import { loadEntitlement } from "@jackdaw/common/purchases/entitlement";
import { createPurchases } from "@jackdaw/common/purchases/purchases";
import { settingsSchema } from "@jackdaw/common/settings/settings";
import { createSync } from "@jackdaw/common/sync/sync";
import type { Subscribe } from "@jackdaw/common/system/signal";
import { loadStoredValue } from "@jackdaw/common/system/storedValue";
import { createThumbnailer } from "../common/clips/assets";
import type { AppPorts } from "../common/ports";
import { flagsSchema } from "../common/services/flags";

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Assembles all that works without a screen. The background task calls it too. */
export const createServices = async (ports: AppPorts) => {
  const { assets, clock, crypto, deviceName, preferences, lifecycle } = ports;
  const settings = await loadStoredValue(
    preferences,
    "settings",
    settingsSchema,
  );
  const flags = await loadStoredValue(preferences, "flags", flagsSchema);
  const entitlement = await loadEntitlement(ports);
  const isPro = () => entitlement.getState().pro;
  const onTierChange: Subscribe = (listener) =>
    entitlement.subscribe((now, before) => {
      if (now.pro !== before.pro) listener();
    });

  const database = await openDatabase(ports.databaseFile);
  if (database.wasSetAside) await flags.update({ wasSetAside: true });

  const context = { database, assets, clock, crypto, deviceName, isPro };
  const library = createClipLibrary(context);
  const insights = createInsights({ ...ports, database, isPro });
  const finds = createFinds({
    ...context,
    library,
    onTierChange,
    detect: ports.detectFinds,
  });
  const thumbnail = createThumbnailer(ports);
  const handoff = createHandoff({
    ...context,
    folder: ports.handoff,
    library,
    settings,
    onTierChange,
    lifecycle,
    thumbnail,
    saveTypingCounts: insights.saveTypingCounts,
  });
  const capture = createCapture({
    clipboard: ports.clipboard,
    lastCapture: handoff.lastCapture,
    saveText: library.saveText,
    saveFile: library.saveFile,
  });

  const sync = await createSync({
    ...ports,
    database,
    library,
    notes: entitlement.notes,
  });
  const purchases = createPurchases(ports.billing, entitlement);

  const stop = async () => {
    purchases.stop();
    await sync.stop();
    handoff.stop();
    finds.stop();
    library.stop();
    await database.close();
  };

  return {
    ports,
    database,
    library,
    capture,
    finds,
    handoff,
    sync,
    thumbnail,
    settings,
    flags,
    entitlement,
    purchases,
    insights,
    onTierChange,
    stop,
  };
};
