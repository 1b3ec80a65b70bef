import { cpSync } from "node:fs";
import { join } from "node:path";
import { connectBetterSqlite } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { addHistory } from "@jackdaw/dev/src/samples/history";
import { sql } from "drizzle-orm";
import { pause } from "../../system/tasks";
import { numbered, openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";

/** The sample of database 5, under 2,000 newer clips with entries as that release wrote them. */
const releasedHistory = async () => {
  const folder = scratchFolder();
  cpSync(join(__dirname, "../samples/database-5"), folder, { recursive: true });
  const { query, close } = await connectBetterSqlite(join(folder, "clips.db"));
  await query(
    `INSERT INTO clips (rank, id, kind, byte_size, hash, source_device, created_at, updated_at,
      pin_updated_at, sync_state, copied_at, preview, text)
    SELECT at * 1024, text, 'text', 9, text, 'Phone', at, at, 0, 'synced', at, text, json_quote(text)
    FROM (SELECT value AS text, key + 1 + (SELECT max(created_at) FROM clips) AS at FROM json_each(?))`,
    [JSON.stringify(numbered(2_000))],
  );
  await query(
    `INSERT INTO search_entries SELECT rank, kind, replace(preview, ' ', char(10)) FROM clips WHERE id = hash`,
    [],
  );
  await query(
    `DELETE FROM search_queue WHERE rank IN (SELECT rank FROM clips WHERE id = hash)`,
    [],
  );
  await close();
  return folder;
};

test("a released history is searched whole while it is indexed anew, also across a restart", async () => {
  const folder = await releasedHistory();
  const first = await openLibrary({ folder });
  expect(await first.previews({ search: "lodz" })).toEqual([
    "Crème brûlée in Łódź",
  ]);
  first.library.indexing.subscribe((share) => share && first.library.stop());
  await first.library.indexAll();
  expect(first.library.indexing.getState()).toBe(24);
  await first.database.close();

  const { library, database, previews } = await openLibrary({ folder });
  expect(await previews({ search: "lodz" })).toHaveLength(1);
  expect(await library.idsOf({ search: "clip" })).toHaveLength(2_000);
  await library.remove(["clip 7", "clip 2000"]);
  const shares = [];
  library.indexing.subscribe((share) => shares.push(share));
  await library.indexAll();

  expect(shares).toEqual([24, 49, null]);
  expect(await library.idsOf({ search: "clip" })).toHaveLength(1_998);
  expect(await previews({ search: "creme bruule" })).toHaveLength(1);
  const tables = await database.read((db) =>
    db.values(sql`SELECT name FROM sqlite_schema`),
  );
  expect(tables.join()).not.toContain("search_grams");
});

test("after a mass deletion, and its Undo, search is right at every step", async () => {
  const device = await openLibrary();
  const { library } = device;
  await addHistory(device, [...numbered(400), "lemon tart"]);
  const ids = await library.idsOf({ search: "clip 3" });
  const found = async () => [
    (await library.count({ search: "clip" })).visible,
    await device.previews({ search: "lemon" }),
  ];

  await library.remove(ids);
  await library.tidy();
  expect(await found()).toEqual([400 - ids.length, ["lemon tart"]]);
  await library.restore({ ids });
  expect(await found()).toEqual([400, ["lemon tart"]]);
  await library.indexAll();
  expect(await found()).toEqual([400, ["lemon tart"]]);
});

/** Oldest last: a rare word among more clips than a search reads in one step. */
const unindexedHistory = async () => {
  const device = await openLibrary();
  device.library.stop();
  const texts = numbered(4_300);
  await addHistory(device, [...texts, "marble arch", "marmalade", "a marmot"]);
  return device;
};

test("unindexed clips are all found as a query grows, shrinks and is filtered, and after they change", async () => {
  const { library, previews, saveAll } = await unindexedHistory();
  const counted = async (query) => (await library.count(query)).visible;
  for (const search of ["clip", "clip 4", "clip 42"])
    expect((await library.list({ search })).clips).toHaveLength(50);
  expect(await counted({ search: "clip 42" })).toBe(
    numbered(4_300).filter((text) => text.includes("42")).length,
  );
  expect(await previews({ search: "clip 4299" })).toEqual(["clip 4299"]);

  expect(await counted({ search: "mar" })).toBe(3);
  expect(await previews({ search: "marmo" })).toEqual(["a marmot"]);
  expect(await previews({ search: "marm" })).toEqual(["marmalade", "a marmot"]);
  expect(await previews({ search: "arch mar" })).toEqual(["marble arch"]);
  expect(await counted({ search: "marm", pinnedOnly: true })).toBe(0);

  const [id] = await library.idsOf({ search: "marm" });
  await library.editText(id, "jam");
  await saveAll("marmite");
  expect(await previews({ search: "marm" })).toEqual(["marmite", "a marmot"]);
  expect(await counted({ search: "jam" })).toBe(1);

  const finished = [];
  const stopper = new AbortController();
  const calledOff = library.count({ search: "arch" }, stopper.signal);
  stopper.abort();
  await Promise.all([
    expect(calledOff).rejects.toThrow("no longer wanted"),
    counted({ search: "ble" }).then((count) => finished.push(count)),
    library.list({ search: "clip" }).then(() => finished.push("next key")),
  ]);
  expect(finished).toEqual(["next key", 1]);
});

test("a long indexing does not begin while the user types", async () => {
  const { library, clock } = await openLibrary({
    folder: await releasedHistory(),
  });
  library.expectUser();
  const indexing = library.indexAll();
  await library.tidy();
  await pause().then(pause).then(pause);
  expect(library.indexing.getState()).toBe(0);

  library.indexing.subscribe(library.stop);
  clock.advance(1_000);
  await indexing;
  expect(library.indexing.getState()).toBe(24);
});
