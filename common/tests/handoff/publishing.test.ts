import { snapshotFile } from "@jackdaw/common/handoff/snapshot";
import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { addHistory } from "@jackdaw/dev/src/samples/history";
import {
  clipIn,
  intercepted,
  longText,
  openPhone,
  settled,
  previewsIn,
} from "../support/handoff";
import { fileOf, numbered } from "../support/library";

const passSecond = ({ clock }) => {
  clock.advance(1_000);
  return settled();
};

test("the snapshot holds the pins and the newest 500, and follows the tier", async () => {
  const phone = await openPhone({ isPro: false });
  await addHistory(phone, numbered(600));
  await phone.startApp();
  const keyboard = phone.startKeyboard();
  expect(previewsIn(await keyboard.open())).toEqual(numbered(25));

  phone.setPro(true);
  await settled();
  expect(previewsIn(await keyboard.open())).toEqual(numbered(500));

  const [oldest] = (await phone.library.list({ search: "600" })).clips;
  await phone.library.pin(oldest.id);
  await settled();
  const { clips, hasOlder } = (await keyboard.open()).getState();
  expect([clips.length, clips[0].text, hasOlder]).toEqual([
    501,
    "clip 600",
    true,
  ]);
});

test("a deleted or cleared clip leaves the folder at once", async () => {
  const { library, saveAll, startApp, allOnDisk } = await openPhone();
  await startApp();
  const ids = await saveAll(
    "marmalade",
    longText("chutney"),
    longText("pickle"),
  );
  await library.saveFile(fileOf("pickle.png", "image/png"));
  await settled();
  expect(allOnDisk()).toMatch(/end of chutney/);
  expect(allOnDisk()).toMatch(/data:,pickle/);

  await Promise.all(ids.slice(0, 2).map(library.remove));
  await settled();
  expect(allOnDisk()).not.toMatch(/marmalade|chutney/);

  await library.clear({ keepPins: false });
  await settled();
  expect(allOnDisk()).not.toMatch(/pickle/);
});

test("a snapshot that cannot be written holds up no setting, and is tried again", async () => {
  const phone = await openPhone();
  await phone.saveAll("tea");
  let isFull = true;
  const folder = intercepted(phone.folder, (call, name) => {
    if (isFull && call === "write" && name === snapshotFile.name)
      throw new Error("The disk is full");
  });
  await phone.startApp({ folder });
  phone.settings.setState({ swipe: false });
  await settled();
  expect((await settingsFile.read(folder)).swipe).toBe(false);

  isFull = false;
  await passSecond(phone);
  expect(previewsIn(await phone.startKeyboard().open())).toEqual(["tea"]);
});

test("the app hears from the keyboard while in front, and on coming back", async () => {
  const phone = await openPhone();
  const saveTypingCounts = jest.fn();
  const app = await phone.startApp({ saveTypingCounts });
  expect(app.keyboard.getState().seenAt).toBeNull();

  const seenAt = phone.clock.now();
  const keyboard = phone.startKeyboard();
  const tray = await keyboard.open();
  const days = [
    {
      day: "2027-01-06",
      words: 60,
      activeSeconds: 120,
      swipeWords: 5,
      corrections: 2,
      intervalBuckets: Array(12).fill(1),
    },
  ];
  await keyboard.gate.shareTypingCounts(days);
  await phone.saveWith(tray, "tea");
  await passSecond(phone);
  await passSecond(phone);
  expect(await phone.previews()).toEqual(["tea"]);
  expect(app.keyboard.getState()).toEqual({ seenAt, faults: [] });
  expect(saveTypingCounts.mock.calls).toEqual([[days]]);

  phone.activity.setState({ isActive: false });
  await settled();
  await phone.saveWith(tray, "jam");
  await passSecond(phone);
  expect(await phone.previews()).toEqual(["tea"]);

  phone.activity.setState({ isActive: true });
  await settled();
  expect(await phone.previews()).toEqual(["jam", "tea"]);
});

test("a pin from the keyboard survives an edit that reached the app first", async () => {
  const phone = await openPhone();
  const [id] = await phone.saveAll("room 12", "tea");
  await phone.inApp();
  const tray = await phone.startKeyboard().open();
  await tray.togglePin(clipIn(tray, "room"));
  await phone.library.editText(id, "room 14");

  await phone.inApp();
  expect(await phone.previews()).toEqual(["room 14", "tea"]);
});

test("a capture goes on top even after the clock was set back", async () => {
  const phone = await openPhone();
  await phone.inApp(() => phone.saveAll("tea"));
  phone.clock.advance(-86_400_000);
  await phone.saveWith(await phone.startKeyboard().open(), "jam");

  await phone.inApp();
  expect(await phone.previews()).toEqual(["jam", "tea"]);
});
