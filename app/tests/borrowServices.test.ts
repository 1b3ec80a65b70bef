import {
  borrowServices,
  runBackgroundSync,
} from "@jackdaw/app/src/app/borrowServices";
import { openPhone, settled } from "@jackdaw/common/tests/support/handoff";
import { memoryDatabaseFolder } from "@jackdaw/dev/src/fakes/memoryDatabase";
import { createSleepingPhone } from "@jackdaw/dev/src/fakes/sleepingPhone";

/** A phone that logs each opening and closing of its database. */
const createPhone = () => {
  const log = [];
  const open = async () => {
    const { query, close } = await memoryDatabaseFolder.open();
    log.push("open");
    return { query, close: () => close().then(() => log.push("close")) };
  };
  const databaseFolder = { ...memoryDatabaseFolder, open };
  return { ports: createSleepingPhone({ databaseFolder }), log };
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

test("a sync that waits for the cloud does not hold up the keyboard's next change", async () => {
  const phone = await openPhone();
  const ports = createSleepingPhone({
    handoff: phone.folder,
    archive: phone.archive,
    cloudPlaces: [{ kind: "folder", open: () => new Promise(() => undefined) }],
  });
  const requestSync = async () => void runBackgroundSync(ports);
  const tray = await phone.startKeyboard({ requestSync }).open();

  await phone.saveWith(tray, "green tea");
  await settled();

  const { library } = await borrowServices(ports).services;
  expect((await library.list()).clips).toMatchObject([
    { preview: "green tea" },
  ]);
});
