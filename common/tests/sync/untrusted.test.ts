import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { parseFileName } from "@jackdaw/common/sync/store/fileNames";
import fc from "fast-check";
import { openPair, plant, syncAll } from "./support/devices";

const text = {
  type: "text",
  id: "x",
  createdAt: 1,
  updatedAt: 1,
  pinnedAt: null,
  pinUpdatedAt: 0,
  sourceDevice: "Stranger",
  text: "hello",
};
const asset = {
  ...text,
  type: "asset",
  assetRef: "a".repeat(64),
  fileName: "plan.pdf",
  mimeType: "application/pdf",
  byteSize: 1,
};

const fileOf = (...changes) => JSON.stringify({ format: 1, changes });

const expectStillWorking = async ({ phone, tablet }) => {
  await phone.saveAll("blue door");
  await syncAll(phone, tablet);
  expect(phone.status().phase).toBe("ready");
  expect(await tablet.previews({ search: "blue door" })).toEqual(["blue door"]);
};

test("a file cannot lie about a clip's kind, size or hash, or flood a list with a name", async () => {
  const { cloud, phone } = await openPair("mine");
  const [mine] = await phone.rows();
  const lies = {
    kind: "image",
    byteSize: 9,
    hash: mine.hash,
    sourceDevice: "x".repeat(9_999),
  };
  await plant(cloud, fileOf({ ...text, ...lies }, { ...asset, id: "y" }));
  await syncAll(phone);

  expect(await phone.rows()).toMatchObject([
    {
      text: "hello",
      kind: "text",
      byteSize: 5,
      sourceDevice: "x".repeat(1_000),
    },
    { text: null, kind: "file" },
    mine,
  ]);
});

test.each([
  ["a newer format", JSON.stringify({ format: 2, changes: [text] })],
  ["a time centuries ahead", fileOf({ ...text, pinUpdatedAt: 9e12 })],
  ["a negative time", fileOf({ ...text, createdAt: -1 })],
  ["a fractional time", fileOf({ ...text, createdAt: 1.5 })],
  ["a text from after its stamp", fileOf({ ...text, textId: "2" })],
  ["a path as an id", fileOf({ ...text, id: "../x" })],
  ["a path as an asset", fileOf({ ...asset, assetRef: "../clips.db" })],
  ["too large a file", fileOf({ ...asset, byteSize: MAX_FILE_BYTES + 1 })],
  [
    "too large a text",
    fileOf({ ...text, text: "é".repeat(MAX_TEXT_BYTES / 2 + 1) }),
  ],
])(
  "a file with %s is skipped, reported and left in place",
  async (_, content) => {
    const pair = await openPair();
    const { name } = await plant(pair.cloud, content);

    await expectStillWorking(pair);
    expect(await pair.phone.rows()).toMatchObject([
      { createdAt: pair.phone.clock.now() },
    ]);
    expect(pair.phone.status().skippedFiles).toBe(1);
    expect(pair.cloud.files.has(name)).toBe(true);
  },
);

test("thousands of clips stamped with one future millisecond cannot block later saves", async () => {
  const pair = await openPair();
  const createdAt = pair.phone.clock.now() + 60_000;
  const crowd = Array.from({ length: 2_100 }, (_, index) => ({
    ...text,
    id: `${index}`,
    text: `${index}`,
    createdAt,
  }));
  await plant(pair.cloud, fileOf(...crowd));
  await pair.phone.sync.runOnce();

  await expectStillWorking(pair);
});

test("no file, however mangled, stops sync or harms another clip", async () => {
  const oddValue = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.string({ unit: "binary" }),
    fc.maxSafeNat(),
    fc.nat(3),
    fc.constantFrom("tombstone", "y", "\0", "\uD83D", undefined),
  );
  const entry = fc
    .tuple(
      fc.constantFrom(text, asset),
      fc.constantFrom(...Object.keys(asset), "name", "textId", "removals"),
      oddValue,
    )
    .map(([sound, field, value]) => ({ ...sound, [field]: value }));
  const file = fc
    .array(entry, { maxLength: 3 })
    .map((entries) => fileOf(...entries));
  const cutShort = fc
    .tuple(file, fc.nat(200))
    .map(([json, end]) => json.slice(0, end));
  const content = fc.oneof(
    file,
    file,
    file,
    cutShort,
    fc.json(),
    fc.uint8Array(),
  );
  const kind = fc.constantFrom(
    "changes",
    "changes",
    "changes",
    "note",
    "asset",
    "store",
  );

  const pair = await openPair("mine");
  const [mine] = await pair.phone.rows();
  await fc.assert(
    fc.asyncProperty(content, kind, async (bytes, fileKind) => {
      await plant(pair.cloud, bytes, fileKind);
      await pair.phone.sync.runOnce();
      expect(pair.phone.status().phase).toBe("ready");
      expect(await pair.phone.rows()).toContainEqual(mine);
    }),
    { numRuns: Number(process.env.RUNS ?? 120) },
  );
  await expectStillWorking(pair);
});

test("a name that could lead out of the folder is never taken for ours", () => {
  const piece = fc.constantFrom("/", "\\", "..", "\0", "\n", " (1)", "");
  fc.assert(
    fc.property(piece, piece, piece, (before, mark, after) => {
      const name = `${before}jackdaw-note-0123456789ab-1-${"a".repeat(64)}${mark}.json${after}`;
      const isPlain = [before, mark, after].every((part) =>
        ["..", " (1)", ""].includes(part),
      );
      expect(parseFileName(name) !== null).toBe(isPlain);
    }),
    { numRuns: 500 },
  );
});
