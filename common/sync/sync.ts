import { millisecondsInMinute } from "date-fns/constants";
import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";
import { loadStoredValue, type ReadonlyStore } from "../system/storedValue";
import { createQueue } from "../system/tasks";
import type { CloudPlace } from "./cloudPlace";
import { createConnection, type Connection } from "./connection";
import type { SyncContext } from "./context";
import type { Consent } from "./cycle/membership";
import { isPaused, type SyncStatus } from "./status";

interface Sync {
  status: ReadonlyStore<SyncStatus>;
  /** Where this device can sync. */
  places: CloudPlace["kind"][];
  setOn: (isOn: boolean) => Promise<void>;
  /** Asks for the account's consent or for a folder, and syncs there. False when that is declined. */
  choosePlace: (kind: CloudPlace["kind"]) => Promise<boolean>;
  /** Answers a wiped or foreign store with yes: this device's clips join whatever it holds. */
  acceptStore: () => Promise<void>;
  /** For when the user looks: a sync that is paused tries again at once. */
  retry: () => Promise<void>;
  /** While in use, sync looks for news every few seconds. It always follows a change or a reconnect. */
  setInUse: (isInUse: boolean) => void;
  /** One whole cycle, files included. It never rejects: the status tells how it went. */
  runOnce: () => Promise<void>;
  /** Resolves once sync has let go of the database. */
  stop: () => Promise<void>;
}

const savedSchema = z.object({
  isOn: z._default(z.boolean(), true),
  place: z._default(z.nullable(z.string()), null),
  lastSyncedAt: z._default(z.nullable(z.number()), null),
  /** By the kind of place. */
  markers: z._default(z.record(z.string(), z.string()), {}),
});

const NO_WARNINGS = { skippedFiles: 0, lateFiles: 0, isClockWrong: false };

export const createSync = async (context: SyncContext): Promise<Sync> => {
  const { cloudPlaces, faults, library, network, preferences } = context;
  const saved = await loadStoredValue(preferences, "sync", savedSchema);
  const placeOf = (kind: string | null) =>
    cloudPlaces.find((place) => place.kind === kind);
  const status = createStore<SyncStatus>(() => ({
    phase: "starting",
    place: null,
    label: null,
    lastSyncedAt: saved.getState().lastSyncedAt,
    ...NO_WARNINGS,
  }));
  const inTurn = createQueue();
  let connection: Connection | null = null;
  let isInUse = false;
  let wasOnline = network.isOnline();

  const disconnect = async () => {
    await connection?.stop();
    connection = null;
  };

  const connect = (consent: Consent) => {
    const { isOn, place: kind } = saved.getState();
    const place = placeOf(kind) ?? cloudPlaces[0];
    status.setState({ place: place?.kind ?? null, ...NO_WARNINGS });
    if (!isOn || !place) {
      status.setState({ phase: isOn ? "localOnly" : "off" });
      return;
    }

    connection = createConnection(context, {
      place,
      consent,
      lastMarker: {
        get: () => saved.getState().markers[place.kind],
        set: (name) =>
          saved.update({
            markers: { ...saved.getState().markers, [place.kind]: name },
          }),
      },
      isInUse: () => isInUse,
      onStatus: status.setState,
    });
  };

  /** Drops any call that hangs and any backoff, and tries at once. */
  const restart = (consent: Consent = "none") =>
    inTurn(async () => {
      await disconnect();
      if (consent !== "none" || status.getState().phase === "off")
        status.setState({ phase: "starting" });
      connect(consent);
      void connection?.runNow();
    });

  const choosePlace = async (kind: CloudPlace["kind"]) => {
    if (!(await placeOf(kind)?.connect())) return false;

    const consent = kind === status.getState().place ? "none" : "place";
    await saved.update({ place: kind, isOn: true });
    // The user sees which folder they pick, but not whose account is signed in.
    await restart(kind === "folder" ? "store" : consent);
    return true;
  };

  const retry = async () => {
    if (isPaused(status.getState().phase)) await connection?.runNow();
  };

  const subscriptions = [
    library.onChange(() => connection?.runSoon()),
    network.onChange(() => {
      if (network.isOnline() !== wasOnline) void restart();
      wasOnline = network.isOnline();
    }),
    status.subscribe(({ lastSyncedAt }) => {
      const gap = (lastSyncedAt ?? 0) - (saved.getState().lastSyncedAt ?? 0);
      // It is only shown, and only to the minute.
      if (Math.abs(gap) >= millisecondsInMinute)
        void faults.watch("preferences.write", saved.update({ lastSyncedAt }));
    }),
  ];
  connect("none");

  return {
    status,
    places: cloudPlaces.map(({ kind }) => kind),
    setOn: async (isOn) => {
      await saved.update({ isOn });
      await restart();
    },
    choosePlace,
    acceptStore: () => restart("store"),
    retry,
    setInUse: (isNowInUse) => {
      isInUse = isNowInUse;
      void connection?.runNow();
    },
    runOnce: async () => {
      const afterAnyRestart = await inTurn(() => Promise.resolve(connection));
      await afterAnyRestart?.runToEnd();
    },
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return inTurn(disconnect);
    },
  };
};
