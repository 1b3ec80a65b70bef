import { UNDO_MS } from "@jackdaw/common/clips/limits";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import {
  clipIn,
  createInsert,
  intercepted,
  longText,
  openPhone,
  settled,
  previewsIn,
} from "@jackdaw/common/tests/support/handoff";

const openRecorded = async (platform = "ios", settings = {}) => {
  const phone = await openPhone({ autoCaptureOnOpen: true, ...settings });
  await phone.inApp(() => phone.saveAll("blue door", longText("letter")));
  phone.clipboard.copy("green tea");

  const calls = [];
  const record = (call, name = "") => calls.push(`${call} ${name}`.trim());
  const keyboard = phone.startKeyboard({
    platform,
    handoff: intercepted(phone.folder, record),
    archive: intercepted(phone.archive, record),
    clipboard: intercepted(phone.clipboard, record),
    haptic: () => record("haptic"),
  });
  const use = async (session) => {
    const tray = await keyboard.open(session);
    keyboard.gate.haptic("light");
    await keyboard.gate.shareTypingCounts([]);
    return tray;
  };
  return { ...phone, ...keyboard, calls, use };
};

test("an open gate reaches the clipboard, haptics and the folder", async () => {
  const { calls, use } = await openRecorded();

  expect(previewsIn(await use())).toContain("green tea");
  expect(calls).toEqual(
    expect.arrayContaining([
      "readText",
      "haptic",
      "read snapshot.json",
      "write heartbeat.json",
      "write typing-counts.json",
    ]),
  );
});

test.each([
  ["noFullAccess", "ios", { hasFullAccess: false }],
  ["locked", "ios", { isDeviceLocked: true }],
  ["switchedOff", "android", {}],
])("%s: only the settings are read", async (status, platform, session) => {
  const { calls, use, gate, hide } = await openRecorded(platform, {
    swipe: false,
  });
  await use(session);

  expect(gate.getState().access).toEqual({ status });
  expect(gate.getState().settings.swipe).toBe(false);
  await hide();
  await gate.shareTypingCounts([]);
  expect(calls).toEqual(["read settings.json"]);
});

test("Android's switch opens the gate, but not if it cannot be read", async () => {
  const { use, gate, folder } = await openRecorded("android", {
    androidFullAccess: true,
  });
  expect(await use()).toBeDefined();

  await folder.write("settings.json", "{");
  await use();
  expect(gate.getState()).toEqual({
    settings: defaultSettings,
    access: { status: "switchedOff" },
  });
});

test("withdrawn access empties the tray at once, and cuts it off from the host", async () => {
  const { calls, use, show, clock, faults } = await openRecorded();
  const tray = await use();
  const letter = clipIn(tray, "letter");
  await tray.remove([clipIn(tray, "blue door")]);
  tray.search("tea");
  await settled();
  calls.length = 0;

  show({ hasFullAccess: false });
  expect(tray.getState()).toMatchObject({
    clips: [],
    found: null,
  });

  const insert = createInsert();
  expect(await tray.saveClipboard()).toBe("failed");
  expect(await tray.pasteCopied(insert)).toBe("failed");
  expect(await tray.paste(letter, insert)).toBe("failed");
  await tray.togglePin(letter);
  expect(tray.toasts.getState()).toMatchObject({
    news: { message: expect.stringContaining("did not work") },
    undo: null,
  });
  await tray.refresh();
  clock.advance(2 * UNDO_MS);
  await settled();

  expect(insert.texts).toEqual([]);
  expect(faults.getState()).toEqual([]);
  expect(previewsIn(tray)).toEqual([]);
  expect(calls).toEqual(["read settings.json"]);
});

test("a slow answer for an earlier session does not open the gate", async () => {
  const { calls, show, use, gate } = await openRecorded();
  show();
  await use({ isDeviceLocked: true });

  expect(gate.getState().access.status).toBe("locked");
  expect(new Set(calls)).toEqual(new Set(["read settings.json"]));
});

test("access granted later shows the clips", async () => {
  const { use } = await openRecorded();
  await use({ hasFullAccess: false });
  expect(previewsIn(await use())).toContain("blue door");
});

test("haptics follow their setting", async () => {
  const { calls, use } = await openRecorded("ios", { haptics: false });
  await use();
  expect(calls).not.toContain("haptic");
});
