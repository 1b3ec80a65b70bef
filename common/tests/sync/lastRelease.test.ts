// A device on release 1.0 shares the folder. Its files hold only the fields that it knows.
import { join } from "node:path";
import migrations from "@jackdaw/common/database/migrations/statements.json";
import { parseFileName } from "@jackdaw/common/sync/store/fileNames";
import { connectBetterSqlite } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { sql } from "drizzle-orm";
import { scratchFolder } from "../support/scratch";
import {
  DAY_MS,
  openDevice,
  openPair,
  plant,
  syncAll,
  whileApart,
} from "./support/devices";

const open = async () => {
  const pair = await openPair("milk", "tea");
  const [milk, tea] = (await pair.phone.rows()).map(
    ({
      id,
      createdAt,
      updatedAt,
      pinnedAt,
      pinUpdatedAt,
      sourceDevice,
      text,
    }) => ({
      type: "text",
      id,
      createdAt,
      updatedAt,
      pinnedAt,
      pinUpdatedAt,
      sourceDevice,
      text,
    }),
  );
  const oldSends = async (...changes) => {
    await plant(pair.cloud, JSON.stringify({ format: 1, changes }));
    await syncAll(pair.phone, pair.tablet);
    return pair.tablet.previews();
  };
  return {
    ...pair,
    milk,
    tea,
    oldSends,
    later: pair.phone.clock.now() + 5_000,
  };
};

test("a name outlasts its edit, in a file that it never takes for abandoned", async () => {
  const { cloud, phone, tablet, milk, oldSends, later } = await open();
  await phone.library.setName(milk.id, "Shopping");
  await phone.library.editText(milk.id, "milk, eggs");
  await syncAll(phone);

  expect(await oldSends({ ...milk, text: "eggs", updatedAt: later })).toEqual([
    "tea",
    "eggs",
  ]);
  expect(await tablet.library.get(milk.id)).toMatchObject({ name: "Shopping" });
  for (const name of cloud.names("changes"))
    expect(parseFileName(name).writtenAt).toBeGreaterThan(
      later + 36_500 * DAY_MS,
    );
});

test("its copy of the old text does not undo an edit", async () => {
  const { phone, milk, oldSends, later } = await open();
  await phone.library.editText(milk.id, "milk, eggs");
  await syncAll(phone);
  expect(
    await oldSends({ ...milk, createdAt: later, updatedAt: later }),
  ).toEqual(["milk", "tea", "milk, eggs"]);
});

test("its Clear takes neither a pin nor an edit that it never saw", async () => {
  const { phone, milk, tea, oldSends, later } = await open();
  await phone.library.pin(milk.id);
  await phone.library.editText(tea.id, "green tea");
  const tombstones = [milk, tea].map((clip) => ({
    ...clip,
    type: "tombstone",
    updatedAt: later,
  }));
  expect(await oldSends(...tombstones)).toEqual(["milk", "green tea"]);
});

test("its pin does not bring back a deleted edit", async () => {
  const { cloud, phone, milk, oldSends, later } = await open();
  await phone.library.editText(milk.id, "eggs");
  const { updatedAt } = await phone.library.get(milk.id);
  await phone.erase(milk.id);

  const pinned = {
    ...milk,
    text: "eggs",
    updatedAt,
    pinnedAt: later,
    pinUpdatedAt: later,
  };
  expect(await oldSends(pinned)).toEqual(["tea"]);
  expect(cloud.holds("eggs")).toBe(false);
});

test("what it stamped by a clock 30 years ahead arrives, and new clips still go on top", async () => {
  const { phone, milk, oldSends } = await open();
  const at = Date.UTC(2057, 0);
  await oldSends({ ...milk, createdAt: at, updatedAt: at });
  await phone.saveAll("newer");
  expect(await phone.previews()).toEqual(["newer", "milk", "tea"]);
});

/** Leaves of the device's database what release 1.0 would have stored, and opens that. */
const upgraded = async ({ database, sync, clock }, cloud) => {
  await sync.stop();
  const folder = scratchFolder();
  const copy = join(folder, "copy.db");
  await database.read((db) => db.run(sql`VACUUM INTO ${copy}`));

  const { query, close } = await connectBetterSqlite(join(folder, "clips.db"));
  const run = (statement, ...values) => query(statement, values);
  for (const statement of migrations.slice(0, 5).flat()) await run(statement);
  await run("PRAGMA user_version = 5");
  await run("ATTACH ? AS today", copy);
  for (const table of ["clips", "sync_files", "sync_copies"]) {
    const columns = await run("SELECT name FROM pragma_table_info(?)", table);
    await run(`INSERT INTO ${table} SELECT ${columns} FROM today.${table}`);
  }
  await close();
  return openDevice(cloud, { folder, clock, deviceName: "Tablet" });
};

describe("once it is upgraded, after it has read a later release's files", () => {
  const openUpgraded = async () => {
    const { cloud, phone, tablet, milk, tea } = await open();
    await phone.library.editText(milk.id, "milk, eggs");
    await phone.library.setName(tea.id, "Drink");
    await syncAll(phone, tablet);

    // Offline at its first launch.
    const gate = { isOpen: false };
    const placeFor = ({ isOnline }, kind) =>
      cloud.placeFor({ isOnline: () => gate.isOpen && isOnline() }, kind);
    const device = await upgraded(tablet, { placeFor });
    const after = (work) =>
      whileApart([device, phone], async () => {
        await work?.(device.library, milk.id);
        gate.isOpen = true;
      });
    return { phone, tablet: device, tea, after };
  };

  test("it shows the names that they held", async () => {
    const { tablet, tea, after } = await openUpgraded();
    await after();
    expect(await tablet.library.get(tea.id)).toMatchObject({ name: "Drink" });
    expect(await tablet.previews()).toEqual(["tea", "milk, eggs"]);
  });

  test.each([
    ["delete", (library, id) => library.erase(id), ["tea"]],
    ["edit", (library, id) => library.editText(id, "eggs"), ["tea", "eggs"]],
    ["Clear", (library) => library.clear({ keepPins: true }), []],
  ])("its %s removes a text that they edited", async (_, work, left) => {
    const { phone, tablet, after } = await openUpgraded();
    await after(work);
    expect([await phone.previews(), await tablet.previews()]).toEqual([
      left,
      left,
    ]);
  });
});
