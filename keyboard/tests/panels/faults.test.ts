import { readFaults } from "@jackdaw/common/system/faultLog";
import { openKeyboard } from "../support/keyboard";

const fail = () => Promise.reject(new Error("Could not handle quixzorbly"));
const codesIn = async (folder) =>
  (await readFaults(folder)).map(({ code }) => code).sort();

const useBroken = async (broken, session = {}) => {
  const keyboard = await openKeyboard({
    alter: (host) => ({ ...host, ...broken(host) }),
    settings: { learnContacts: true },
    ...session,
  });
  keyboard.type("hello there ");
  keyboard.copy("a copied line");
  await keyboard.clips.saveClipboard();
  keyboard.panels.show("emoji");
  await keyboard.settle(60_000);
  return keyboard;
};

test.each([
  [[], () => ({})],
  [["keyboard.dictionary"], () => ({ loadDictionary: fail })],
  [
    ["keyboard.dictionary"],
    () => ({ loadDictionary: async () => new ArrayBuffer(99) }),
  ],
  [["keyboard.emoji"], () => ({ loadEmoji: async () => "{" })],
  [["keyboard.contacts"], () => ({ contactNames: fail })],
  [
    ["clipboard.read", "clipboard.watch"],
    () => ({ clipboard: { describe: fail } }),
  ],
  [
    ["clip.save", "clipboard.note", "handoff.status"],
    ({ handoff }) => ({ handoff: { ...handoff, write: fail } }),
  ],
  [
    ["clip.save", "inbox.compact", "tray.read"],
    ({ handoff }) => ({ handoff: { ...handoff, list: fail } }),
  ],
])(
  "the keyboard records %j, and nothing of the error",
  async (codes, broken) => {
    const { learning } = (await useBroken(broken)).host;
    expect(await codesIn(learning)).toEqual(codes);
    expect(JSON.stringify([...learning.files])).not.toContain("quixzorbly");
  },
);

test("the log reaches the app only once the gate is open", async () => {
  const { host, reopen } = await useBroken(() => ({ loadEmoji: fail }), {
    hasFullAccess: false,
  });
  expect(await codesIn(host.handoff)).toEqual([]);

  await reopen({ hasFullAccess: true });
  expect(await codesIn(host.handoff)).toEqual(["keyboard.emoji"]);
});

test.each([{ hasFullAccess: false }, { isDeviceLocked: true }])(
  "with %j, a folder that the system withholds is no fault",
  async (session) => {
    const handoff = { list: fail, read: fail, write: fail, remove: fail };
    const { host } = await useBroken(() => ({ handoff }), session);
    expect(await codesIn(host.learning)).toEqual([]);
  },
);
