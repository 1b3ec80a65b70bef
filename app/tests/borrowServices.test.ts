import { borrowServices } from "@jackdaw/app/src/app/borrowServices";
import { createSignal } from "@jackdaw/common/system/signal";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { memoryDatabaseFolder } from "@jackdaw/dev/src/fakes/memoryDatabase";
import {
  createMemoryFolder,
  memoryFaultLog,
} from "@jackdaw/dev/src/fakes/memoryFolder";

/** A phone that logs each opening and closing of its database. */
const createPhone = () => {
  const log = [];
  const onChange = createSignal().subscribe;
  const stored = createMemoryFolder();
  const open = async () => {
    const { query, close } = await memoryDatabaseFolder.open();
    log.push("open");
    return { query, close: () => close().then(() => log.push("close")) };
  };
  const ports = {
    deviceName: "Phone",
    clock: createManualClock(),
    crypto: nodeCrypto,
    lifecycle: { isActive: () => false, onChange },
    network: { isOnline: () => true, onChange },
    billing: { onChange },
    databaseFolder: { ...memoryDatabaseFolder, open },
    faults: memoryFaultLog(),
    preferences: { getItem: stored.read, setItem: stored.write },
    assets: createMemoryFolder(),
    handoff: createMemoryFolder(),
    archive: createMemoryFolder(),
    cloudPlaces: [],
  };
  return { ports, log };
};

test("the app and its background task share one set of services", async () => {
  const { ports, log } = createPhone();
  const app = borrowServices(ports);
  const task = borrowServices(ports);
  expect(await task.services).toBe(await app.services);

  await (await task.services).catchUp();
  await task.release();
  expect(log).toEqual(["open"]);

  await app.release();
  await borrowServices(ports).services;
  expect(log).toEqual(["open", "close", "open"]);
});

test("a start that fails halfway is undone, and the next one tries afresh", async () => {
  const { ports, log } = createPhone();
  ports.preferences.getItem = async () => {
    if (log.join() === "open") throw new Error("Storage is away");
    return null;
  };

  await expect(borrowServices(ports).services).rejects.toThrow(
    "Storage is away",
  );
  await borrowServices(ports).services;
  expect(log).toEqual(["open", "close", "open"]);
});
