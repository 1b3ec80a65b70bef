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

/** Adds to `stops` as it goes, so that a start that fails halfway can be undone. */
const assemble = async (ports: AppPorts, stops: (() => unknown)[]) => {
  const { preferences } = ports;
  const [settings, flags, entitlement] = await Promise.all([
    loadStoredValue(preferences, "settings", settingsSchema),
    loadStoredValue(preferences, "flags", flagsSchema),
    loadEntitlement(ports),
  ]);
  const isPro = () => entitlement.getState().pro;
  const onTierChange: Subscribe = (listener) =>
    entitlement.subscribe((now, before) => {
      if (now.pro !== before.pro) listener();
    });

  const database = await openDatabase(ports.databaseFile);
  const library = createClipLibrary({ ...ports, database, isPro });
  stops.push(database.close, library.stop);
  if (database.wasSetAside) await flags.update({ wasSetAside: true });

  const context = { ...ports, database, library, isPro, onTierChange };
  const sync = await createSync({ ...context, notes: entitlement.notes });
  const purchases = createPurchases(ports.billing, entitlement);
  const finds = createFinds({ ...context, detect: ports.detectFinds });
  const insights = createInsights(context);
  const thumbnail = createThumbnailer(ports);
  const handoff = createHandoff({
    ...context,
    folder: ports.handoff,
    settings,
    thumbnail,
    saveTypingCounts: insights.saveTypingCounts,
  });
  stops.push(sync.stop, purchases.stop, finds.stop, handoff.stop);

  const capture = createCapture({
    clipboard: ports.clipboard,
    lastCapture: handoff.lastCapture,
    saveText: library.saveText,
    saveFile: library.saveFile,
  });

  const haptic = () => {
    if (settings.getState().haptics) ports.haptic();
  };

  /** The background task's round: from the keyboard to the cloud, and back. */
  const catchUp = async () => {
    await handoff.refresh();
    await sync.runOnce();
    await library.tidy();
    await handoff.refresh();
  };

  return {
    ports,
    startedAt: ports.clock.now(),
    settings,
    flags,
    entitlement,
    onTierChange,
    library,
    sync,
    purchases,
    finds,
    insights,
    thumbnail,
    handoff,
    capture,
    haptic,
    catchUp,
  };
};

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Starts all that works without a screen. */
export const createServices = async (ports: AppPorts) => {
  const stops: (() => unknown)[] = [];
  const stop = async () => {
    for (const stopOne of stops.splice(0).reverse()) await stopOne();
  };

  try {
    return { ...(await assemble(ports, stops)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
