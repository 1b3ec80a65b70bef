import { openDatabase } from "@jackdaw/common/database/database";
import { createClipLibrary } from "@jackdaw/common/history/library";
import { settingsSchema } from "@jackdaw/common/settings/settings";
import { loadStoredValue } from "@jackdaw/common/system/storedValue";
import { createStore } from "zustand/vanilla";
import type { AppPorts } from "../common/ports";

export type Services = Awaited<ReturnType<typeof createServices>>;

/** Assembles all that works without a screen. The background task calls it too. */
export const createServices = async (ports: AppPorts) => {
  const { assets, clock, crypto, deviceName, preferences } = ports;
  const settings = await loadStoredValue(
    preferences,
    "settings",
    settingsSchema,
  );
  const entitlement = createStore(() => ({ pro: false }));
  const isPro = () => entitlement.getState().pro;

  const database = await openDatabase(ports.databaseFile);
  const context = { database, assets, clock, crypto, deviceName, isPro };
  const library = createClipLibrary(context);

  const stop = async () => {
    library.stop();
    await database.close();
  };

  return { ports, database, library, settings, entitlement, stop };
};
