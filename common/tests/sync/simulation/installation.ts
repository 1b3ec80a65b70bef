import { openHistory } from "@jackdaw/common/history";
import { eraseLapsed, purgeTombstones } from "@jackdaw/common/history/erasure";
import { purgeRecord } from "@jackdaw/common/sync/cycle/purged";
import { createSync } from "@jackdaw/common/sync/sync";
import { reportingTo } from "@jackdaw/common/system/faultLog";
import { memoryDatabaseFolder } from "@jackdaw/dev/src/fakes/memoryDatabase";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";

// The real history and sync, made cheap: no timer fires, nothing is indexed, and databases are reused.

const TABLES = [
  "clips",
  "sync_files",
  "sync_copies",
  "sync_purged",
  "sync_strays",
  "sync_unfinished",
];
const spareDrivers = [];
const nothing = () => undefined;

const copyOf = (folder) => {
  const copy = createMemoryFolder();
  folder?.files.forEach((content, name) => copy.files.set(name, content));
  return copy;
};

const openDriver = async (original) => {
  const driver = spareDrivers.pop() ?? (await memoryDatabaseFolder.open());
  const reset = async () => {
    for (const table of [...TABLES, "search_queue"])
      await driver.query(`DELETE FROM ${table}`, []);
    await driver.query("UPDATE counters SET value = 0", []);
    for (const table of original ? TABLES : [])
      for (const row of await original.ask(`SELECT * FROM ${table}`))
        await driver.query(
          `INSERT INTO ${table} VALUES (${row.map(() => "?")})`,
          row,
        );
  };
  return { driver, reset };
};

/** A fresh installation, or a copy of the original's whole data folder. */
export const install = async ({
  now,
  crypto,
  folder,
  deviceName,
  original,
}) => {
  const { driver, reset } = await openDriver(original);
  const preferences = copyOf(original?.preferences);
  const faults = [];
  const ports = {
    databaseFolder: { ...memoryDatabaseFolder, open: async () => driver },
    assets: copyOf(original?.assets),
    preferences: { getItem: preferences.read, setItem: preferences.write },
    clock: { now: () => now() + device.skew, after: () => nothing },
    crypto,
    faults: reportingTo({
      record: (code) => faults.push(code),
      resolve: nothing,
    }),
    deviceName,
    isPro: () => true,
    network: { isOnline: () => true, onChange: () => nothing },
    cloudPlaces: [{ kind: "folder", open: async () => folder }],
    deviceNotes: { own: () => null, receive: async () => undefined },
  };
  const ask = (statement, ...values) => driver.query(statement, values);
  const device = { skew: 0, assets: ports.assets, preferences, faults, ask };

  const { library, database } = await openHistory(ports, purgeRecord);
  await reset();
  const launch = () => createSync({ ...ports, library, database });
  let sync = await launch();

  const tidy = async () => {
    const time = ports.clock.now();
    const due = await ask(
      "SELECT 1 FROM clips WHERE expires_at <= ? OR (deleted_at AND hash NOTNULL)",
      time,
    );
    if (due.length > 0)
      await database.write(async (db) => {
        await eraseLapsed(db, time);
        await purgeTombstones(db, time, purgeRecord);
      });
    const inUse = (await ask("SELECT asset_ref FROM clips")).flat();
    for (const name of ports.assets.files.keys())
      if (!inUse.includes(name)) ports.assets.files.delete(name);
  };

  return Object.assign(device, {
    library,
    tidy,
    sync: () => tidy().then(sync.runOnce),
    status: () => sync.status.getState(),
    stamp: async () =>
      (
        await ask("SELECT value FROM counters WHERE name = 'latestStamp'")
      )[0][0],
    /** As the user sees them. A file goes by its name. */
    clips: async () =>
      (
        await ask(`SELECT id, ifnull(text ->> '$', file_name), name, pinned_at, created_at, asset_ref
          FROM clips WHERE deleted_at IS NULL ORDER BY id`)
      ).map(([id, text, name, pinnedAt, createdAt, assetRef]) => ({
        id,
        text,
        name,
        pinnedAt,
        createdAt,
        assetRef,
      })),
    hasSentAll: async () =>
      (
        await ask(
          "SELECT 1 FROM clips WHERE sync_state <> 'synced' OR (deleted_at AND hash NOTNULL)",
        )
      ).length === 0,
    hasStrays: async () =>
      (
        await ask(
          "SELECT 1 FROM sync_strays WHERE days < 30 AND name NOT IN (SELECT name FROM sync_files)",
        )
      ).length > 0,
    relaunch: async () => {
      await sync.stop();
      sync = await launch();
    },
    uninstall: async () => {
      await sync.stop();
      spareDrivers.push(driver);
    },
  });
};
