import { UNDO_MS } from "@jackdaw/common/clips/limits";
import { selectClips } from "@jackdaw/common/history/rows";
import { openCloudFiles } from "@jackdaw/common/sync/store/cloudFiles";
import { createSkipList } from "@jackdaw/common/sync/store/skipList";
import { createSync } from "@jackdaw/common/sync/sync";
import { createSignal } from "@jackdaw/common/system/signal";
import { openLibrary } from "@jackdaw/common/tests/support/library";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createFakeCloud } from "@jackdaw/dev/src/fakes/fakeCloud";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  createMemoryFolder,
  memoryFaultLog,
} from "@jackdaw/dev/src/fakes/memoryFolder";

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** Lets all work run that waits for no timer. */
const flush = () => new Promise((resolve) => setImmediate(resolve));

const createNetwork = () => {
  const changed = createSignal();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    onChange: changed.subscribe,
    set: (value) => {
      isOnline = value;
      changed.emit();
      return flush();
    },
  };
};

/** The fake cloud, with its files laid open. */
export const createCloud = () => {
  const folder = createMemoryFolder();
  const clock = createManualClock();
  const names = (kind) =>
    [...folder.files.keys()].filter((name) => name.includes(`-${kind}-`));
  const holds = (text) =>
    [...folder.files.values()].some((bytes) =>
      Buffer.from(bytes).includes(text),
    );
  return {
    ...createFakeCloud({ files: folder, clock }),
    folder,
    files: folder.files,
    clock,
    names,
    holds,
  };
};

/** Any folder as a cloud. */
export const cloudAt = (folder) => ({
  placeFor: (_, kind) => ({
    kind,
    open: async () => folder,
    connect: async () => true,
  }),
});

export const withSync = async (cloud, base, otherPlaces = []) => {
  const { library, database, clock } = base;
  const network = createNetwork();
  const preferences = createMemoryFolder();
  const notes = { own: null, heard: [] };
  const context = {
    ...base,
    network,
    preferences: { getItem: preferences.read, setItem: preferences.write },
    cloudPlaces: [cloud.placeFor(network, "icloud"), ...otherPlaces],
    deviceNotes: {
      own: () => notes.own,
      receive: async (others) => void notes.heard.push(others),
    },
  };

  const device = {
    ...base,
    network,
    notes,
    sync: await createSync(context),
    status: () => device.sync.status.getState(),
    rows: () => database.read((db) => selectClips(db, undefined)),
    live: async () =>
      (await device.rows()).filter(({ deletedAt }) => deletedAt === null),
    wait: (ms) => {
      clock.advance(ms);
      return flush();
    },
    /** Deletes a clip and lets its Undo lapse. */
    erase: async (id) => {
      await library.remove([id]);
      await device.wait(2 * UNDO_MS);
      await library.tidy();
    },
    relaunch: async () => {
      await device.sync.stop();
      device.sync = await createSync(context);
    },
  };
  return device;
};

/** A real library that syncs through `cloud`, under a clock of its own. */
export const openDevice = async (cloud, { otherPlaces, ...options } = {}) =>
  withSync(cloud, await openLibrary(options), otherPlaces);

/** Each device in turn, twice, so that each has also heard the others' answers. */
export const syncAll = async (...devices) => {
  for (const device of [...devices, ...devices]) await device.sync.runOnce();
};

export const waitAll = async (ms, ...devices) => {
  for (const device of devices) await device.wait(ms);
};

/** Two devices that already share these texts. */
export const openPair = async (...texts) => {
  const cloud = createCloud();
  const phone = await openDevice(cloud);
  const tablet = await openDevice(cloud, { deviceName: "Tablet" });
  const ids = await phone.saveAll(...texts);
  await syncAll(phone, tablet);
  await waitAll(1_000, phone, tablet);
  return { cloud, phone, tablet, ids };
};

/** Does the work while every device is offline, then reconnects them in this order and syncs. */
export const whileApart = async (devices, work) => {
  for (const { network } of devices) await network.set(false);
  await work();
  for (const { network } of devices) await network.set(true);
  await syncAll(...devices);
};

/** The files in a folder, as some other device would open them. */
export const openFiles = (folder, clock = createManualClock()) =>
  openCloudFiles(folder, {
    writer: "0123456789ab",
    skipped: createSkipList(clock),
    clock,
    crypto: nodeCrypto,
    faults: memoryFaultLog(clock),
    beforeWrite: async () => undefined,
  });

/** Leaves a file with a valid name and checksum, so that it gets as far as the parser. */
export const plant = async ({ folder }, content, kind = "changes") =>
  (await openFiles(folder)).write(kind, Buffer.from(content));
