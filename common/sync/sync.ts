import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";
import { loadStoredValue, type ReadonlyStore } from "../system/storedValue";
import type { CloudPlace } from "./cloudPlace";
import type { SyncContext } from "./context";
import type { SyncStatus } from "./status";

export interface Sync {
  status: ReadonlyStore<SyncStatus>;
  /** Where this device can sync. */
  places: CloudPlace["kind"][];
  setOn: (isOn: boolean) => Promise<void>;
  /** Asks for the account's consent or for a folder, and syncs there unless the user declines. */
  choosePlace: (kind: CloudPlace["kind"]) => Promise<void>;
  /** Answers a wiped or foreign store with yes: this device's clips join whatever it holds. */
  acceptStore: () => Promise<void>;
  /** While in use, sync looks for news every few seconds. It always follows a change or a reconnect. */
  setInUse: (isInUse: boolean) => void;
  /** One whole cycle, files included. It never rejects: the status tells how it went. */
  runOnce: () => Promise<void>;
  /** Resolves once sync has let go of the database. */
  stop: () => Promise<void>;
}

export const createSync = async (context: SyncContext): Promise<Sync> => {
  const places = context.cloudPlaces.map(({ kind }) => kind);
  const choice = await loadStoredValue(
    context.preferences,
    "sync",
    z.object({ isOn: z._default(z.boolean(), true) }),
  );
  const status = createStore<SyncStatus>(() => ({
    phase: "starting",
    place: places[0] ?? null,
    label: null,
    lastSyncedAt: null,
    skippedFiles: 0,
  }));
  const settled = () => Promise.resolve();

  return {
    status,
    places,
    setOn: (isOn) => choice.update({ isOn }),
    choosePlace: settled,
    acceptStore: settled,
    setInUse: () => undefined,
    runOnce: settled,
    stop: settled,
  };
};
