import { OWN_COPY } from "@jackdaw/common/capture/markers";
import {
  clipIn,
  intercepted,
  openPhone,
  previewsIn,
} from "@jackdaw/common/tests/support/handoff";
import { createCopyListener } from "@jackdaw/keyboard/src/engine/clips/everyCopy";

const PASSWORD = "vT7#qL2!xZ9$mK4p";

const start = async (settings = { saveEveryCopy: true }) => {
  const phone = await openPhone({ androidFullAccess: true, ...settings });
  await phone.inApp();
  const clipboardCalls = [];
  const keyboard = phone.startKeyboard({
    platform: "android",
    clipboard: intercepted(phone.clipboard, (call) =>
      clipboardCalls.push(call),
    ),
  });
  const listener = createCopyListener(keyboard.host);

  const hear = (facts) =>
    listener({ traits: {}, isDeviceLocked: false, ...facts });
  const copy = (text, { types, ...facts } = {}) => {
    phone.clipboard.copy(text, { types });
    return hear(facts);
  };
  const history = () => phone.inApp().then(() => phone.previews());
  return { ...phone, ...keyboard, clipboardCalls, hear, copy, history };
};

test("three copies in a row are three clips, though the keyboard never opened", async () => {
  const { copy, history, host } = await start();
  for (const text of ["one", "two", "three"]) await copy(text);

  expect(host.requestSync).toHaveBeenCalled();
  expect(await history()).toEqual(["three", "two", "one"]);
});

test.each([
  ["by default", {}, {}],
  [
    "without Full Access",
    { saveEveryCopy: true, androidFullAccess: false },
    {},
  ],
  ["on a locked device", { saveEveryCopy: true }, { isDeviceLocked: true }],
])("%s the clipboard is not touched", async (_, settings, facts) => {
  const { copy, clipboardCalls } = await start(settings);
  await copy("green tea", facts);
  expect(clipboardCalls).toEqual([]);
});

test.each([
  ["marked as secret", { types: ["android.content.extra.IS_SENSITIVE"] }],
  ["made by the app, and not yet noted", { types: [OWN_COPY] }],
  ["made in a password field", { traits: { isPassword: true } }],
  ["made in a private tab", { traits: { isIncognito: true } }],
])("a copy %s is not read", async (_, circumstances) => {
  const { copy, clipboardCalls } = await start();
  await copy("green tea", circumstances);

  expect(clipboardCalls).toContain("describe");
  expect(clipboardCalls).not.toContain("readText");
});

test.each(["saveEveryCopy", "autoCaptureOnOpen"])(
  "with %s, a private copy heard while hidden is not captured later",
  async (setting) => {
    const { copy, hear, open } = await start({ [setting]: true });
    await copy("green tea", { traits: { isIncognito: true } });
    await hear();
    expect(previewsIn(await open())).toEqual([]);
  },
);

test("a likely password is left out, and the next opening offers to save it", async () => {
  const { copy, open, allOnDisk } = await start();
  await copy(PASSWORD);
  expect(allOnDisk()).not.toContain(PASSWORD);

  const tray = await open();
  await tray.saveAnyway();
  expect(previewsIn(tray)).toEqual([PASSWORD]);
});

test("a copy that Android announces again brings no deleted clip back", async () => {
  const { copy, hear, open, hide, history } = await start();
  await Promise.all([copy("green tea"), hear()]);
  const tray = await open();
  await tray.remove([clipIn(tray, "green tea")]);
  await hide();
  await hear();

  expect(await history()).toEqual([]);
});

test("a copy shows at once in an open tray, and leaves its Undo standing", async () => {
  const { copy, open } = await start();
  await copy("blue door");
  const tray = await open();
  await tray.remove([clipIn(tray, "blue door")]);

  await copy("green tea");
  expect(previewsIn(tray)).toEqual(["green tea"]);
  await tray.undo();
  expect(previewsIn(tray)).toEqual(["green tea", "blue door"]);
});
