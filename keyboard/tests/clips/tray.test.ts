import { UNDO_MS } from "@jackdaw/common/clips/limits";
import {
  clipIn,
  longText,
  openPhone,
  pastedFrom,
  settled,
  previewsIn,
} from "@jackdaw/common/tests/support/handoff";
import { fileOf, numbered } from "@jackdaw/common/tests/support/library";

const start = async (texts = [], options = {}) => {
  const phone = await openPhone(options);
  await phone.inApp(() => phone.saveAll(...texts));
  const keyboard = phone.startKeyboard();
  return { ...phone, ...keyboard, tray: await keyboard.open() };
};

test.each([
  ["whitespace", "\t a\r\nb  \n"],
  ["right-to-left text, emoji and a NUL", "שלום 👩‍💻\0🇫🇷"],
  ["2 MB", "ab".repeat(1_000_000)],
])(
  "pastes %s unchanged, before and after the app takes it",
  async (_, text) => {
    const { tray, saveWith, inApp, open, folder } = await start();
    await saveWith(tray, text);
    expect((await pastedFrom(tray)) === text).toBe(true);

    await inApp();
    expect((await pastedFrom(tray)) === text).toBe(true);
    expect((await pastedFrom(await open())) === text).toBe(true);
    expect(folder.files.get("snapshot.json").length).toBeLessThan(1_000);
  },
);

test("the tray puts pins first", async () => {
  const { tray } = await start(["a", "b", "c"]);
  await tray.togglePin(clipIn(tray, "a"));

  expect(previewsIn(tray)).toEqual(["a", "c", "b"]);
});

test("the free tier shows 25 clips and allows 3 pins; a delete reveals the next", async () => {
  const { tray } = await start(numbered(30), { isPro: false });
  const onPinLimit = jest.fn();
  for (const clip of tray.getState().clips.slice(0, 4))
    await tray.togglePin(clip, onPinLimit);
  expect(onPinLimit).toHaveBeenCalledTimes(1);
  expect(previewsIn(tray)).toHaveLength(28);
  expect(tray.getState().hasOlder).toBe(true);

  await tray.remove([clipIn(tray, "clip 20")]);
  expect(previewsIn(tray).at(-1)).toBe("clip 2");
});

test("an image has a thumbnail and goes through the host, until a refund locks it", async () => {
  const { inApp, library, open, host, setPro, allOnDisk } = await start();
  await inApp(() => library.saveFile(fileOf("cat.png", "image/png")));
  const tray = await open();
  const cat = clipIn(tray, "cat");
  await tray.togglePin(cat);
  expect(await tray.thumbnailOf(cat)).toBe("data:,cat.png");
  expect(await tray.paste(cat)).toBe("inserted");
  expect(host.pasteAsset).toHaveBeenCalledWith({
    assetRef: cat.assetRef,
    mimeType: "image/png",
    fileName: "cat.png",
  });

  await inApp(() => setPro(false));
  expect(await (await open()).paste(cat)).toBe("locked");
  expect(allOnDisk()).not.toContain("data:,");
});

describe("delete", () => {
  test("Undo restores id, pin and place, even with the app looking on", async () => {
    const { tray, startApp, clock, previews } = await start(["a", "b", "c"]);
    const app = await startApp();
    await tray.togglePin(clipIn(tray, "a"));
    const before = tray.getState().clips;

    await tray.remove([before[0]]);
    expect(previewsIn(tray)).toEqual(["c", "b"]);
    clock.advance(UNDO_MS - 1);
    await app.refresh();
    expect(await previews()).toEqual(["c", "b"]);

    await tray.undo();
    expect(before).toMatchObject(tray.getState().clips);
    await app.refresh();
    expect(await previews()).toEqual(["a", "c", "b"]);
  });

  test.each(["marmalade", longText("marmalade")])(
    "takes the text out of the inbox once Undo lapses",
    async (text) => {
      const { tray, saveWith, clock, allOnDisk } = await start();
      await saveWith(tray, text, "toast");
      const clip = clipIn(tray, "marmalade");
      await tray.remove([clip]);
      clock.advance(2 * UNDO_MS);
      await settled();

      expect(allOnDisk()).not.toContain("marmalade");
      await tray.undo();
      expect(previewsIn(tray)).toEqual(["toast"]);
    },
  );

  test("leaves an open History at once, and cannot be pinned there", async () => {
    const { tray, startApp, library, previews } = await start(["a", "b"]);
    const app = await startApp();
    const clip = clipIn(tray, "a");
    await tray.remove([clip]);
    await app.refresh();

    expect(await previews()).toEqual(["b"]);
    expect(await previews({ search: "a" })).toEqual([]);
    expect(await library.pin(clip.id)).toBe("gone");
  });

  test("is undone for good, though the app hid the clip and then slept for a day", async () => {
    const { tray, inApp, clock, library, previews } = await start([
      longText("a"),
    ]);
    await tray.remove([clipIn(tray, "a")]);
    await inApp();
    await tray.undo();
    expect(await pastedFrom(tray)).toBe(longText("a"));

    clock.advance(86_400_000);
    await library.tidy();
    await inApp();
    expect(await previews()).toHaveLength(1);
  });

  test("is undone whole, though the app first met the long text as deleted", async () => {
    const { tray, saveWith, inApp } = await start();
    await saveWith(tray, longText("a"));
    await tray.remove([clipIn(tray, "a")]);
    await inApp();
    await tray.undo();
    expect(await pastedFrom(tray)).toBe(longText("a"));
  });

  test("spares an edit that the tray never showed", async () => {
    const phone = await start(["room 12"]);
    const clip = clipIn(phone.tray, "room");
    await phone.library.editText(clip.id, "room 14");
    phone.clock.advance(1_000);
    await phone.tray.remove([clip]);
    await phone.hide();
    await phone.inApp();
    expect(await phone.previews()).toEqual(["room 14"]);
  });

  test("is final as soon as the keyboard hides", async () => {
    const { tray, hide, inApp, previews } = await start(["a", "b"]);
    await tray.remove([clipIn(tray, "a")]);
    await hide();
    await inApp();
    expect(await previews()).toEqual(["b"]);
  });
});

test.each([
  ["deleted", ({ erase }, id) => erase(id), ["b"]],
  ["edited", ({ editText }, id) => editText(id, "c"), ["c", "b"]],
])(
  "undoing an unpin brings back no text that was %s meanwhile",
  async (_, change, expected) => {
    const { tray, inApp, library } = await start(["a", "b"]);
    await tray.togglePin(clipIn(tray, "a"));
    await tray.togglePin(clipIn(tray, "a"));
    await inApp();
    await inApp(() => change(library, clipIn(tray, "a").id));
    await tray.undo();
    expect(previewsIn(tray)).toEqual(expected);
  },
);

test("with the app closed the inbox stays small, forgets what is deleted and loses nothing", async () => {
  const { tray, saveWith, open, inApp, inboxNames, allOnDisk, previews } =
    await start();
  await saveWith(tray, "marmalade", ...numbered(800), "marmalade");
  await tray.remove([clipIn(tray, "marmalade")]);

  const reopened = await open();
  expect(previewsIn(reopened)).toEqual(numbered(800).reverse().slice(0, 500));
  expect(reopened.getState().hasOlder).toBe(true);
  expect(inboxNames()).toHaveLength(2);
  expect(allOnDisk()).not.toContain("marmalade");

  await inApp();
  expect(await previews()).toEqual(numbered(800).reverse());
  expect(inboxNames()).toEqual([]);
});
