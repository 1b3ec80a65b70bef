// What a release stored must open whole in every later one. Never change these samples.
import { cpSync, existsSync } from "node:fs";
import { join } from "node:path";
import migrations from "@jackdaw/common/database/migrations/statements.json";
import { inboxReceipts, searchFiles } from "@jackdaw/common/handoff/tables";
import { selectClips } from "@jackdaw/common/history/rows";
import { typingStats, weeklySummaries } from "@jackdaw/common/insights/tables";
import { syncCopies, syncPurged } from "@jackdaw/common/sync/tables";
import { openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";

const sampleOf = (version) => join(__dirname, `../samples/database-${version}`);

const openSample = (version) => {
  const folder = scratchFolder();
  cpSync(sampleOf(version), folder, { recursive: true });
  return openLibrary({ folder });
};

test("today's version has a sample", () => {
  expect(existsSync(sampleOf(migrations.length))).toBe(true);
});

describe.each([
  { version: 5, cloudCopies: 6 },
  { version: 6, cloudCopies: 7 },
])("database version $version", ({ version, cloudCopies }) => {
  test("it gives back every clip, pin and tombstone", async () => {
    const { database } = await openSample(version);

    expect(
      await database.read((db) => selectClips(db, undefined)),
    ).toMatchObject([
      { text: "Crème brûlée in Łódź", pinnedAt: expect.any(Number) },
      { text: "\t a\r\nb\0 👩‍💻\n", syncState: "synced" },
      { text: "https://example.com/r/88", kind: "link" },
      { text: null, hash: null, deletedAt: expect.any(Number) },
      { text: "Your code is 482 913", sourceDevice: "Phone" },
      { fileName: "Floor plan.pdf", assetRef: expect.any(String) },
      { text: "明日は東京で会議", syncState: "pending" },
    ]);
  });

  test("its index still finds clips, and still lets them go", async () => {
    const { library, previews } = await openSample(version);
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
    const { database } = await openSample(version);
    const rowsOf = (table) => database.read((db) => db.select().from(table));

    expect(await rowsOf(typingStats)).toMatchObject([
      { day: "2027-01-13", words: 60, activeSeconds: 120 },
    ]);
    expect(await rowsOf(weeklySummaries)).toMatchObject([
      { text: "Desserts and a code." },
    ]);
    expect(await rowsOf(inboxReceipts)).toMatchObject([{ id: "event-1" }]);
    expect(
      (await rowsOf(syncCopies)).filter(({ isCurrent }) => isCurrent),
    ).toHaveLength(cloudCopies);
  });
});

test("version 6 also keeps names, the order of pins, removals and search files", async () => {
  const { database, library, previews } = await openSample(6);
  const rowsOf = (table) => database.read((db) => db.select().from(table));
  const clips = await database.read((db) => selectClips(db, undefined));

  expect((await library.list({ pinnedOnly: true })).clips).toMatchObject([
    { preview: "Crème brûlée in Łódź", name: null },
    { kind: "link", name: "Receipt" },
  ]);
  expect(await previews({ search: "reciept" })).toEqual(["example.com/r/88"]);
  expect(clips.flatMap(({ removals }) => removals)).toMatchObject([
    { by: "edit" },
    { by: "delete" },
  ]);
  expect(await rowsOf(syncPurged)).toMatchObject([
    { times: { removals: [{ by: "delete" }] } },
  ]);
  expect(await rowsOf(searchFiles)).toMatchObject([
    { hash: expect.any(String) },
  ]);
});
