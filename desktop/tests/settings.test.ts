import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { claimInstance } from "../src/main/instance";
import { shortcutSchema } from "../src/contracts/shortcut";
import { openHeadless } from "./support/headless";

const shortcutOf = (label) => ({
  modifiers: label.split("+").slice(0, -1),
  key: label.split("+").at(-1),
});

test.each([
  ["Ctrl+Alt+V", true],
  ["Shift+Meta+1", true],
  ["Alt+Space", true],
  ["Ctrl+F12", true],
  ["Ctrl+V", false],
  ["Shift+Space", false],
  ["F5", false],
  ["Ctrl+Alt+AltLeft", false],
])("%s may be the shortcut: %s", (label, isAllowed) => {
  expect(shortcutSchema.safeParse(shortcutOf(label)).success).toBe(isAllowed);
});

test("a new shortcut replaces the old one for good, unless another app has it", async () => {
  const first = await openHeadless({ takenShortcuts: ["Ctrl+Alt+T"] });
  expect(await first.ask.setShortcut(shortcutOf("Ctrl+Alt+V"))).toBe(true);
  expect(await first.ask.setShortcut(shortcutOf("Ctrl+Alt+J"))).toBe(true);
  expect(await first.ask.setShortcut(shortcutOf("Ctrl+Alt+T"))).toBe(false);
  await first.platform.press("Ctrl+Alt+V");
  expect(first.platform.isShown).toBe(false);
  await first.stop();

  const { platform } = await openHeadless({ folder: first.folder });
  await platform.press("Ctrl+Alt+J");
  expect(platform.isShown).toBe(true);
});

test("a request that does not fit its schema reaches no handler", async () => {
  const log = jest.spyOn(console, "error").mockImplementation();
  const picture = jest.fn();
  const { ask } = await openHeadless({ picture });

  await expect(
    ask.picture({ assetRef: "../clips.db", size: "tile" }),
  ).rejects.toBeDefined();
  expect(picture).not.toHaveBeenCalled();
  log.mockRestore();
});

test("an unreadable database is set aside and reported", async () => {
  const folder = scratchFolder();
  writeFileSync(
    join(folder, "clips.db"),
    "not a database, whatever its name says",
  );
  const { ask } = await openHeadless({ folder });
  expect((await ask.status()).salvagedClips).toBe(0);

  await ask.dismissSalvageNotice();
  expect((await ask.status()).salvagedClips).toBe(null);
});

test("a folder has one instance, which hears of a second start", async () => {
  const folder = scratchFolder();
  const first = claimInstance(folder);
  const heard = new Promise(first.onStartedAgain);
  expect(claimInstance(folder)).toBeNull();
  await heard;

  first.release();
  const next = claimInstance(folder);
  expect(next).not.toBeNull();
  next.release();
});
