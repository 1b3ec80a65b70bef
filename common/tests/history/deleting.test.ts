import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { thumbnailName } from "@jackdaw/common/clips/assets";
import { UNDO_MS } from "@jackdaw/common/clips/limits";
import { selectClips } from "@jackdaw/common/history/rows";
import { fileOf, numbered, openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";

const DAY_MS = 86_400_000;

const letPass = async ({ clock, library }, ms) => {
  clock.advance(ms);
  await library.tidy();
};
const allRows = ({ database }) =>
  database.read((db) => selectClips(db, undefined));

test("Undo restores id, pin and place, until it lapses", async () => {
  const device = await openLibrary();
  const { library, saveAll, previews } = device;
  const [one, two] = await saveAll("one", "two", "three");
  await library.pin(one);
  await library.pin(two);
  const before = await library.list();

  await library.remove([one]);
  expect(await previews({ search: "one" })).toEqual([]);
  await letPass(device, UNDO_MS);
  expect(await library.restore({ ids: [one] })).toBe("done");
  expect(await library.list()).toEqual(before);
  expect(await previews({ search: "one" })).toEqual(["one"]);

  await library.remove([one]);
  await letPass(device, 2 * UNDO_MS);
  expect(await library.restore({ ids: [one] })).toBe("gone");
});

test.each([0, 2 * UNDO_MS])(
  "copied again %i ms after its delete, a clip is live and unpinned",
  async (ms) => {
    const device = await openLibrary();
    const [id] = await device.saveAll("blue door");
    await device.library.pin(id);
    await device.library.remove([id]);
    await letPass(device, ms);
    await device.saveAll("blue door");
    await letPass(device, DAY_MS);

    expect((await device.library.list()).clips).toMatchObject([
      { preview: "blue door", pinnedAt: null },
    ]);
  },
);

test("a tombstone keeps only id and times, and is purged after 30 days", async () => {
  const device = await openLibrary();
  const [id] = await device.saveAll("https://example.com");
  await device.library.remove([id]);

  await letPass(device, 29 * DAY_MS);
  expect(await allRows(device)).toMatchObject([
    { id, kind: "text", text: null, hash: null, byteSize: 0, sourceDevice: "" },
  ]);
  await letPass(device, 2 * DAY_MS);
  expect(await allRows(device)).toEqual([]);
});

test.each([
  ["delete", ({ library }, id) => library.remove([id])],
  ["edit", ({ library }, id) => library.editText(id, "something else")],
  ["clear", ({ library }) => library.clear({ keepPins: true })],
])(
  "after %s, no trace is left in the database, its log or its index",
  async (_, drop) => {
    const folder = scratchFolder();
    const device = await openLibrary({ folder });
    const [id] = await device.saveAll(
      `meet Qzxjv ${"at noon ".repeat(2000)} жщю`,
      ...numbered(80),
    );
    const traces = ["Qzxjv", "qzx", "щю", (await device.library.get(id)).hash];
    const tracesOnDisk = () =>
      traces.filter((trace) =>
        readdirSync(folder).some((name) =>
          readFileSync(join(folder, name)).includes(trace),
        ),
      );
    await device.library.tidy();
    expect(tracesOnDisk()).toEqual(traces);

    await drop(device, id);
    await letPass(device, 2 * UNDO_MS);
    expect(tracesOnDisk()).toEqual([]);
  },
);

test("a deleted image takes its bytes and thumbnail along, and no other", async () => {
  const device = await openLibrary();
  await device.library.saveFile(fileOf("kept.png", "image/png"));
  await device.library.saveFile(fileOf("gone.png", "image/png"));
  const [gone, kept] = (await device.library.list()).clips;
  await device.assets.write(thumbnailName(gone.assetRef), new Uint8Array(1));

  await device.library.remove([gone.id]);
  await letPass(device, 2 * UNDO_MS);
  expect(await device.assets.list()).toEqual([kept.assetRef]);
});

test("clearing reaches hidden clips, and keeps pins searchable unless asked", async () => {
  const { library, tier, saveAll, previews } = await openLibrary({
    isPro: false,
  });
  const ids = await saveAll(...numbered(80));
  await library.pin(ids.at(-1));
  await library.tidy();

  await library.clear({ keepPins: true });
  tier.isPro = true;
  expect(await previews({ search: "clip" })).toEqual(["clip 80"]);

  await library.clear({ keepPins: false });
  expect(await library.count()).toEqual({ visible: 0, hidden: 0 });
});
