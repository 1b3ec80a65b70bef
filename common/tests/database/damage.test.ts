import { cpSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { betterSqliteFolder } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";
import { sql } from "drizzle-orm";
import { fileOf, openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";
import { createCloud, openDevice, syncAll } from "../sync/support/devices";

const PAGE = 4096;
const LONG_TEXT = `long0 ${"and so on, été 東京 ".repeat(600)}`;
const TEXTS = [
  ...Array.from(
    { length: 10 },
    (_, n) => `note${n}x ${"word ".repeat(20 * n)}\0!`,
  ),
  LONG_TEXT,
];

/** A small history that has synced, as bytes, with the clips that stand on each of its pages. */
const makeHistory = async () => {
  const folder = scratchFolder();
  const cloud = createCloud();
  const device = await openDevice(cloud, { folder });
  const { library, database } = device;
  const ids = await device.saveAll(...TEXTS);
  await library.pin(ids[3]);
  await library.setName(ids[4], "Fourth");
  await library.editText(ids[5], "note5x edited");
  await library.saveFile(fileOf("Lease.pdf", "application/pdf"));
  await syncAll(device);
  await library.tidy();
  await device.sync.stop();

  const clips = await device.rows();
  const pages = await database.read((db) =>
    db.values(
      sql`SELECT pageno, pagetype, ncell FROM dbstat WHERE name = 'clips' ORDER BY path`,
    ),
  );
  await database.close();

  const unplaced = [...clips];
  const onPage = (type, cellCount) =>
    ({
      internal: () => [],
      leaf: () => unplaced.splice(0, cellCount),
      overflow: () => clips.filter(({ text }) => text === LONG_TEXT),
    })[type]();
  return {
    cloud,
    clips,
    assets: device.assets,
    bytes: readFileSync(join(folder, "clips.db")),
    clipsOn: new Map(pages.map(([page, ...rest]) => [page, onPage(...rest)])),
  };
};

let history;
beforeAll(async () => (history = await makeHistory()));

const damagedCopy = (damage) => {
  const folder = scratchFolder();
  writeFileSync(join(folder, "clips.db"), damage(Buffer.from(history.bytes)));
  const assets = createMemoryFolder();
  history.assets.files.forEach((bytes, name) => assets.files.set(name, bytes));
  return { folder, assets };
};

const filling = (page, value) => (bytes) =>
  bytes.fill(value, (page - 1) * PAGE, page * PAGE);
const essence = ({ syncState, ...clip }) => clip;

test.each([
  ["zeroed", 0],
  ["overwritten", "\r rubbish \xff"],
])(
  "with any one page %s, only that page's clips are lost and all still works",
  async (_, value) => {
    for (let page = 1; page <= history.bytes.length / PAGE; page += 1) {
      const cloud = createCloud();
      const device = await openDevice(cloud, damagedCopy(filling(page, value)));
      const { library } = device;
      const lost = history.clipsOn.get(page) ?? [];
      const kept = history.clips.filter((clip) => !lost.includes(clip));

      const [id] = await device.saveAll("afterwards");
      expect(await device.previews({ search: "afterwards" })).toHaveLength(1);
      await device.sync.acceptStore();
      await syncAll(device);
      await device.erase(id);
      await syncAll(device);

      expect((await device.live()).map(essence)).toEqual(kept.map(essence));
      for (const { text, fileName } of kept) {
        const [search] = (text ?? fileName).split(" ");
        expect(await device.previews({ search })).toHaveLength(1);
        expect([page, cloud.holds(search)]).toEqual([page, true]);
      }
      expect(await device.assets.list()).toEqual(
        kept.flatMap(({ assetRef }) => assetRef ?? []),
      );
      if (lost.length > 0)
        expect(library.salvageNotice.getState()).toBeGreaterThanOrEqual(
          kept.length,
        );
      await device.sync.stop();
      await device.database.close();
    }
  },
);

test("a file that is cut short gives its clips back, once, and goes at the next erasure", async () => {
  const copy = damagedCopy((bytes) => bytes.subarray(0, -PAGE));
  const first = await openLibrary(copy);
  const lost = history.clipsOn.get(history.bytes.length / PAGE) ?? [];
  const keptCount = history.clips.length - lost.length;
  expect(first.library.salvageNotice.getState()).toBe(keptCount);
  first.library.salvageNotice.dismiss();
  await first.database.close();

  const { library, previews, assets } = await openLibrary(copy);
  expect(library.salvageNotice.getState()).toBe(null);
  await library.erase(history.clips[0].id);
  await library.tidy();
  expect(await previews()).toHaveLength(keptCount - 1);
  expect(await assets.list()).toHaveLength(1);
  expect(readdirSync(copy.folder).join()).not.toContain("unreadable");
});

test("clips that are only in the log come back too, with every column that is not worked out anew", async () => {
  const source = scratchFolder();
  const { library, database, clock, saveAll } = await openLibrary({
    folder: source,
  });
  const [id, hidden] = await saveAll("room 12", "deleted in the keyboard");
  await library.pin(id);
  await library.setName(id, "Hotel");
  await library.editText(id, "room 14");
  await library.saveFile(fileOf("Lease.pdf", "application/pdf"));
  await library.saveText("marzipan", { heldUntil: clock.now() + 60_000 });
  const { hash, createdAt } = await library.get(hidden);
  await database.write((db) =>
    library.editorIn(db).hideForKeyboard(hash, createdAt + 1),
  );
  const folder = scratchFolder();
  for (const part of ["", "-wal"])
    cpSync(
      join(source, `clips.db${part}`),
      join(folder, `clips.db.unreadable-1${part}`),
    );

  const readRows = (db) => db.values(sql`SELECT * FROM clips`);
  const rows = await database.read(readRows);
  const isFilled = (_, column) => rows.some((row) => row[column] !== null);
  expect(rows[0].every(isFilled)).toBe(true);
  const salvaged = await openLibrary({ folder });
  expect(await salvaged.database.read(readRows)).toEqual(rows);
});

test("a repair that is cut short is finished at the next opening", async () => {
  const copy = damagedCopy(filling(1, 0));
  const databaseFolder = {
    ...betterSqliteFolder(copy.folder),
    readPart: () => Promise.reject(new Error("Killed")),
  };
  await expect(openLibrary({ databaseFolder })).rejects.toThrow("Killed");

  const { library } = await openLibrary(copy);
  expect(library.salvageNotice.getState()).toBe(history.clips.length);
});

test("the clips of a lost page return from the cloud", async () => {
  const [page] = [...history.clipsOn].find(([, clips]) => clips.length > 1);
  const device = await openDevice(history.cloud, damagedCopy(filling(page, 0)));
  await device.previews();
  await syncAll(device);

  expect((await device.live()).map(essence)).toEqual(
    history.clips.map(essence),
  );
});
