import { snapshotFile } from "@jackdaw/common/handoff/snapshot";
import { openKeyboard } from "../support/keyboard";

const NEEDS_ACCESS = /^(clipboard|haptic|pasteAsset|handoff|archive)/;

/** Notes every call on the host, however deep, as `handoff.read settings.json`. */
const recorded = (target, calls: string[], path = "") =>
  new Proxy(target, {
    get: (_, name: string) => {
      const member = target[name];
      if (typeof member === "object")
        return recorded(member, calls, `${path}${name}.`);
      if (typeof member !== "function") return member;
      return (...args) => {
        const [first] = args;
        calls.push(
          `${path}${name}${typeof first === "string" ? ` ${first}` : ""}`,
        );
        return member(...args);
      };
    },
  });

/** Types in every way, and then tries every route to the clipboard. */
const useEverything = async ({ settings = {}, ...options }) => {
  const calls: string[] = [];
  const keyboard = await openKeyboard({
    ...options,
    settings: { ...settings, autoCaptureOnOpen: true },
    alter: (host) => recorded(host, calls),
  });
  const { type, swipe, drag, at, panels, clips, settle } = keyboard;
  keyboard.copy("a copied line");
  await keyboard.reopen();

  type("hello teh ");
  swipe("world");
  drag(at(" "), at(" ", -40));
  keyboard.emoji.pick({ text: "🦆" });
  const typed = keyboard.text();

  panels.show("clips");
  await clips.saveClipboard();
  await clips.saveAnyway();
  await clips.pasteCopied();
  await settle(5_000);
  const shown = keyboard.tray()?.clips.map(({ text }) => text);
  const { status } = keyboard.state().access;
  keyboard.hide();
  await settle(60_000);

  const guarded = new Set(calls.filter((call) => NEEDS_ACCESS.test(call)));
  return { typed, shown, status, guarded: [...guarded] };
};

const TYPED = "hello the wo🦆rld";

test.each(["ios", "android"])(
  "control: with the gate open on %s, the recorder sees clipboard, haptics and writes",
  async (platform) => {
    expect(await useEverything({ platform })).toEqual({
      typed: TYPED,
      shown: ["a copied line"],
      status: "open",
      guarded: expect.arrayContaining([
        "clipboard.describe",
        "clipboard.readText",
        "haptic light",
        "handoff.read snapshot.json",
        "handoff.write typing-counts.json",
      ]),
    });
  },
);

test.each([
  ["noFullAccess", { hasFullAccess: false }],
  ["locked", { isDeviceLocked: true }],
  ["locked", { isDeviceLocked: true, platform: "android" }],
  [
    "switchedOff",
    { platform: "android", settings: { androidFullAccess: false } },
  ],
])(
  "%s (%j): it types the same, and only reads its settings",
  async (status, options) => {
    expect(await useEverything(options)).toEqual({
      typed: TYPED,
      shown: undefined,
      status,
      guarded: ["handoff.read settings.json"],
    });
  },
);

test("when access is withdrawn, nothing lingers even for a moment", async () => {
  const { copy, clips, reading, tray, show, state } = await openKeyboard();
  copy("a copied line");
  await clips.saveClipboard();
  reading.open(tray().clips[0]);
  const saving = clips.saveClipboard();

  show({ hasFullAccess: false });
  const closed = {
    access: { status: "noFullAccess" },
    reading: null,
  };
  expect(state()).toMatchObject(closed);
  await saving;
  expect(state()).toMatchObject(closed);
});

describe("keys still type", () => {
  const fail = () => Promise.reject(new Error("Broken"));
  const hang = () => new Promise(() => undefined);
  const everyLoad = (call) => {
    const folder = { list: call, read: call, write: call, remove: call };
    return {
      handoff: folder,
      learning: folder,
      loadDictionary: call,
      clipboard: { describe: call, readText: call },
    };
  };

  test.each([
    ["before anything has loaded", everyLoad(hang)],
    ["when all storage fails", everyLoad(fail)],
    [
      "with a damaged dictionary",
      { loadDictionary: async () => new ArrayBuffer(99) },
    ],
  ])("%s", async (_, faults) => {
    const { type, text, settle } = await openKeyboard({
      alter: (host) => ({ ...host, ...faults }),
    });
    type("hello there.");
    await settle(60_000);
    expect(text()).toBe("hello there.");
  });

  test.each(['{"version":1,"content":{"cl', "\0\0\0", '{"version":2}'])(
    "with the snapshot %j",
    async (json) => {
      const { host, reopen, type, text, tray } = await openKeyboard();
      await host.handoff.write(snapshotFile.name, json);
      await reopen();
      type("hello");
      expect([text(), tray().status]).toEqual(["hello", "unreadable"]);
    },
  );
});
