import { existsSync, readFileSync, rmSync } from "node:fs";
import { basename, dirname, join } from "node:path";
import { fileOf } from "@jackdaw/common/tests/support/library";
import { createTarget } from "@jackdaw/dev/src/fakes/fakePlatform";
import { openHeadless } from "./support/headless";

const openWith = async (content, options = {}) => {
  const desktop = await openHeadless(options);
  await desktop.copy(content);
  await desktop.platform.press();
  const [{ id }] = await desktop.rows();
  return { ...desktop, id, target: desktop.platform.focused };
};

test("a clip goes unchanged into the window that had focus, and keeps its place", async () => {
  const text = "\t a\r\nb\0  \n";
  const { platform, ask, copy, previews, id, target } = await openWith(text);
  await copy("a newer clip");
  platform.focused = createTarget();
  await platform.press();

  expect(await ask.paste(id)).toBe("pasted");
  expect(target.pasted).toEqual([{ kind: "text", text }]);
  expect(platform.focused.pasted).toEqual([]);
  expect(platform.isShown).toBe(false);
  expect(await previews()).toEqual(["a newer clip", "a b"]);
});

test.each([
  ["noWindow", { isOpen: false }],
  ["notPermitted", { permitsPaste: false }],
])(
  "on %s the clip is copied, and the picker stays to say why",
  async (obstacle, change) => {
    const { platform, ask, id, target } = await openWith("blue door");
    Object.assign(target, change);

    expect(await ask.paste(id)).toBe(obstacle);
    expect(platform.clipboard.content).toEqual({
      kind: "text",
      text: "blue door",
    });
    expect(target.pasted).toEqual([]);
    expect(platform.isShown).toBe(true);
  },
);

test("the other window gets the focus only once Return is up", async () => {
  const { platform, ask, id, target } = await openWith("blue door");
  platform.heldKeys = ["Shift", "Return"];
  target.focus = async () => platform.heldKeys.length === 0;
  expect(await ask.paste(id)).toBe("pasted");
});

test("a file is pasted under a safe name, and that copy is erased with its clip", async () => {
  const file = fileOf(
    "../../lease.pdf",
    "application/pdf",
    Buffer.from("%PDF"),
  );
  const { paths, ask, stop, id, target } = await openWith(
    { files: [file] },
    { isPro: true },
  );
  await ask.paste(id);

  const [{ path }] = target.pasted;
  expect(dirname(dirname(path))).toBe(paths.pasted);
  expect(basename(path)).toMatch(/lease\.pdf$/);
  expect(readFileSync(path, "utf8")).toBe("%PDF");

  await ask.clear({ keepPins: false });
  await stop();
  expect(existsSync(path)).toBe(false);
});

test("a file whose bytes have not arrived leaves the clipboard alone", async () => {
  const copied = { files: [fileOf("lease.pdf", "application/pdf")] };
  const { paths, platform, ask, id } = await openWith(copied, { isPro: true });
  const [{ assetRef }] = (await ask.list({ search: "", limit: 1 })).rows;
  rmSync(join(paths.assets, assetRef));

  expect(await ask.paste(id)).toBe("notHereYet");
  expect(platform.clipboard.content).toBe(copied);
});

test("without Pro a pinned image stays listed, but cannot be pasted", async () => {
  const pro = await openWith(
    { files: [fileOf("scan.png", "image/png")] },
    { isPro: true },
  );
  await pro.ask.pin(pro.id);
  await pro.stop();

  const { ask, previews } = await openHeadless({ folder: pro.folder });
  expect(await previews()).toEqual(["scan.png"]);
  expect(await ask.paste(pro.id)).toBe("needsPro");
});
