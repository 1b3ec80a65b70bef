// What a release stored must open whole in every later one. Never change this sample.
import { cpSync } from "node:fs";
import { join } from "node:path";
import { inboxReceipts } from "@jackdaw/common/handoff/tables";
import { selectClips } from "@jackdaw/common/history/rows";
import { typingStats, weeklySummaries } from "@jackdaw/common/insights/tables";
import { syncCopies } from "@jackdaw/common/sync/tables";
import { openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";

const openSample = () => {
  const folder = scratchFolder();
  cpSync(join(__dirname, "../samples/database-5"), folder, { recursive: true });
  return openLibrary({ folder });
};

test("database version 5 gives back every clip, pin and tombstone", async () => {
  const { database } = await openSample();

  expect(await database.read((db) => selectClips(db, undefined))).toMatchObject(
    [
      { text: "Crème brûlée in Łódź", pinnedAt: expect.any(Number) },
      { text: "\t a\r\nb\0 👩‍💻\n", syncState: "synced" },
      { text: "https://example.com/r/88", kind: "link" },
      { text: null, hash: null, deletedAt: expect.any(Number) },
      { text: "Your code is 482 913", sourceDevice: "Phone" },
      { fileName: "Floor plan.pdf", assetRef: expect.any(String) },
      { text: "明日は東京で会議", syncState: "pending" },
    ],
  );
});

test("its index still finds clips, and still lets them go", async () => {
  const { library, previews } = await openSample();
  expect(await previews({ search: "東京" })).toEqual(["明日は東京で会議"]);
  expect(await previews({ search: "482913" })).toEqual([
    "Your code is 482 913",
  ]);

  const [dessert] = (await library.list({ search: "lodz" })).clips;
  await library.editText(dessert.id, "lemon tart");
  expect(await previews({ search: "lodz" })).toEqual([]);
  expect(await previews({ search: "tart" })).toEqual(["lemon tart"]);
});

test("it keeps the typing counts, the summary, and what sync and the keyboard have done", async () => {
  const { database } = await openSample();
  const rowsOf = (table) => database.read((db) => db.select().from(table));

  expect(await rowsOf(typingStats)).toMatchObject([
    { day: "2027-01-13", words: 60, activeSeconds: 120 },
  ]);
  expect(await rowsOf(weeklySummaries)).toMatchObject([
    { text: "Desserts and a code." },
  ]);
  expect(await rowsOf(inboxReceipts)).toMatchObject([{ id: "event-1" }]);
  expect(await rowsOf(syncCopies)).toHaveLength(6);
});
