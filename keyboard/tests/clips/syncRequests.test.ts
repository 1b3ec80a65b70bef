import { HOLD_MS } from "@jackdaw/common/clips/limits";
import { progressOf } from "@jackdaw/common/sync/status";
import {
  clipIn,
  openPhone,
  previewsIn,
  settled,
} from "@jackdaw/common/tests/support/handoff";

const MINUTE_MS = 60_000;

/** The app last ran with sync in this phase, and sleeps now. */
const start = async (phase, { hasSynced = true } = {}) => {
  const phone = await openPhone();
  const runApp = async (phase) => {
    const lastSyncedAt = hasSynced ? phone.clock.now() : null;
    const syncProgress = () => progressOf({ phase, lastSyncedAt });
    (await phone.startApp({ syncProgress })).stop();
  };
  await phone.saveAll("blue door", "green tea");
  await runApp(phase);
  const keyboard = phone.startKeyboard();

  const requestsAfter = async (action) => {
    keyboard.host.requestSync.mockClear();
    await action();
    await settled();
    return keyboard.host.requestSync.mock.calls.length;
  };
  return { ...phone, ...keyboard, runApp, requestsAfter };
};

test.each([
  [1, "ready", {}],
  [1, "offline", {}],
  [0, "off", {}],
  [0, "localOnly", {}],
  [0, "ready", { hasFullAccess: false }],
  [0, "ready", { isDeviceLocked: true }],
])(
  "opening asks for %i round with sync %s and %j",
  async (count, phase, session) => {
    const { open, requestsAfter } = await start(phase);
    expect(await requestsAfter(() => open(session))).toBe(count);
  },
);

test("clips that stay on show ask again once a minute", async () => {
  const { open, clock, requestsAfter } = await start("ready");
  const tray = await open();

  expect(await requestsAfter(tray.refresh)).toBe(0);
  clock.advance(MINUTE_MS);
  expect(await requestsAfter(tray.refresh)).toBe(1);
});

test("each change asks, also with sync off, and a delete asks again once it is final", async () => {
  const { open, hide, clock, saveWith, requestsAfter } = await start("off");
  const tray = await open();
  const steps = [
    () => saveWith(tray, "lemon tart"),
    () => tray.togglePin(clipIn(tray, "lemon tart")),
    () => tray.remove([clipIn(tray, "blue door")]),
    tray.undo,
    () => tray.remove([clipIn(tray, "blue door")]),
    () => clock.advance(HOLD_MS),
    () => tray.remove([clipIn(tray, "green tea")]),
    hide,
  ];

  for (const step of steps) expect(await requestsAfter(step)).not.toBe(0);
});

test("a refused request is logged, and costs no clip", async () => {
  const { open, host, faults, saveWith } = await start("ready");
  host.requestSync.mockRejectedValue(new Error("Not permitted"));
  const tray = await open();
  await saveWith(tray, "lemon tart");

  expect(previewsIn(tray)).toContain("lemon tart");
  expect(faults.getState()).toMatchObject([{ code: "keyboard.sync" }]);
});

test.each([
  ["ready", 4, null],
  ["ready", 12, "Synced 12 min ago"],
  ["offline", 180, "Synced 3 hours ago"],
  ["off", 180, null],
  ["localOnly", 180, null],
])(
  "with sync %s, after %i minutes the note is %j",
  async (phase, minutes, note) => {
    const { open, clock } = await start(phase);
    clock.advance(minutes * MINUTE_MS);
    expect((await open()).getState().syncNote).toBe(note);
  },
);

test("sync that has never worked says so", async () => {
  const { open } = await start("offline", { hasSynced: false });
  expect((await open()).getState().syncNote).toBe("Not synced yet");
});

test("the note goes once a sync has ended, and not when it merely starts", async () => {
  const { open, clock, runApp } = await start("ready");
  clock.advance(12 * MINUTE_MS);
  const tray = await open();
  const noteAfter = async (phase) => {
    await runApp(phase);
    await tray.refresh();
    return tray.getState().syncNote;
  };

  expect(await noteAfter("starting")).toBe("Synced 12 min ago");
  expect(await noteAfter("ready")).toBeNull();
});
