import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { MAX_FILE_BYTES } from "@jackdaw/common/clips/limits";
import { fileOf, numbered } from "@jackdaw/common/tests/support/library";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { copiedFiles } from "../src/main/platform/copiedFiles";
import { openHeadless } from "./support/headless";

const PASSWORD = "vT7#qL2!xZ9$mK4p";

test("each copy is read at once, and stored in order", async () => {
  const { platform, copy, previews } = await openHeadless({ isPro: true });
  const texts = numbered(30);
  for (const text of texts) {
    platform.clipboard.change({ text });
    await new Promise(setImmediate);
  }
  expect(platform.clipboard.reads).toBe(texts.length);

  await copy("the last");
  expect(await previews()).toEqual(["the last", ...texts.toReversed()]);
});

test.each([
  ["a marked copy", { types: ["x-kde-passwordManagerHint"] }],
  ["a copy from a password manager's window", { source: { app: "KeePassXC" } }],
])("%s is never read, and cannot be saved anyway", async (_, description) => {
  const { platform, ask, copy, previews } = await openHeadless();
  await copy({ text: "correct horse", ...description });
  await ask.saveSkipped();

  expect((await ask.status()).skipped).toBe("protected");
  expect(platform.clipboard.reads).toBe(0);
  expect(await previews()).toEqual([]);
});

test("a likely secret can be saved anyway, but only while it is on the clipboard", async () => {
  const { ask, copy, previews } = await openHeadless();
  await copy(PASSWORD);
  await copy("blue door");
  await ask.saveSkipped();
  expect(await previews()).toEqual(["blue door"]);

  await copy(PASSWORD);
  expect((await ask.status()).skipped).toBe("likelySecret");
  await ask.saveSkipped();
  await copy();
  expect(await previews()).toEqual([PASSWORD, "blue door"]);
});

test.each([
  ["no formats", {}, []],
  ["an empty text", { text: "" }, []],
  ["a NUL", { text: "\0" }, []],
  ["some app's own format", { types: ["application/x-shapes"] }, ["marzipan"]],
  [
    "a marked copy",
    { text: "", types: ["x-kde-passwordManagerHint"] },
    ["marzipan"],
  ],
])("a token that is replaced by %s", async (_, replacement, left) => {
  const { copy, previews } = await openHeadless();
  await copy("marzipan");
  await copy(replacement);
  expect(await previews()).toEqual(left);
});

test("nothing is read while capture is paused, also after a restart", async () => {
  const first = await openHeadless();
  await first.ask.setPaused(true);
  await first.stop();

  const { platform, ask, copy, previews } = await openHeadless({
    folder: first.folder,
  });
  await copy("off the record");
  await ask.setPaused(false);
  await copy("on the record");
  expect(platform.clipboard.reads).toBe(1);
  expect(await previews()).toEqual(["on the record"]);
});

test.each([
  ["needsPro", false, 10],
  ["fileTooLarge", true, MAX_FILE_BYTES + 1],
])(
  "a file that is refused as %s is never read",
  async (outcome, isPro, byteSize) => {
    const { ask, copy } = await openHeadless({ isPro });
    const file = {
      ...fileOf("scan.png", "image/png"),
      byteSize,
      read: jest.fn(),
    };
    await copy({ files: [file] });

    expect((await ask.status()).skipped).toBe(outcome);
    expect(file.read).not.toHaveBeenCalled();
  },
);

test("a search finds a copy that was made just before it", async () => {
  const { ask, copy } = await openHeadless();
  await copy("the blue door");
  const { rows } = await ask.list({ search: "blue", limit: 9 });
  expect(rows).toMatchObject([{ preview: "the blue door" }]);
});

test.each([
  ["folder", "."],
  ["refused", "missing.txt"],
])(
  "files are saved beside one that is left out as %s",
  async (outcome, name) => {
    const { ask, copy, previews } = await openHeadless({ isPro: true });
    const folder = scratchFolder();
    writeFileSync(join(folder, "lease.pdf"), "%PDF");
    await copy({
      files: await copiedFiles([join(folder, name), join(folder, "lease.pdf")]),
    });
    await ask.catchUp();

    expect(await previews()).toEqual(["lease.pdf"]);
    expect((await ask.status()).skipped).toBe(outcome);
  },
);
