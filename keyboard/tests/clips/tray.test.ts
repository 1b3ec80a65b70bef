import { UNDO_MS } from "@jackdaw/common/clips/limits";
import {
  clipIn,
  longText,
  openPhone,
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

const pasted = async (tray) => {
  const insert = jest.fn();
  await tray.paste(tray.getState().clips[0], insert);
  return insert.mock.calls[0][0];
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
    expect((await pasted(tray)) === text).toBe(true);

    await inApp();
    expect((await pasted(tray)) === text).toBe(true);
    expect((await pasted(await open())) === text).toBe(true);
    expect(folder.files.get("snapshot.json").length).toBeLessThan(1_000);
  },
);

test("the tray puts pins first, and the strip the newest", async () => {
  const { tray } = await start(["a", "b", "c"]);
  await tray.setPinned(clipIn(tray, "a"), true);

  expect(previewsIn(tray)).toEqual(["a", "c", "b"]);
  expect(tray.getState().newest.map(({ text }) => text)).toEqual([
    "c",
    "b",
    "a",
  ]);
});

test("the free tier shows 25 clips and allows 3 pins; a delete reveals the next", async () => {
  const { tray } = await start(numbered(30), { isPro: false });
  const pinNewest = () =>
    tray.setPinned(
      tray.getState().clips.find(({ pinnedAt }) => !pinnedAt),
      true,
    );
  for (const result of ["done", "done", "done", "pinLimit"])
    expect(await pinNewest()).toBe(result);
  expect(previewsIn(tray)).toHaveLength(28);
  expect(tray.getState().hasOlder).toBe(true);

  await tray.remove(clipIn(tray, "clip 20"));
  expect(previewsIn(tray).at(-1)).toBe("clip 2");
});

test("an image has a thumbnail and goes through the host, until a refund locks it", async () => {
  const { inApp, library, open, host, setPro, allOnDisk } = await start();
  await inApp(() => library.saveFile(fileOf("cat.png", "image/png")));
  const tray = await open();
  const cat = clipIn(tray, "cat");
  await tray.setPinned(cat, true);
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
    await tray.setPinned(clipIn(tray, "a"), true);
    const before = tray.getState().clips;

    await tray.remove(before[0]);
    expect(previewsIn(tray)).toEqual(["c", "b"]);
    clock.advance(UNDO_MS);
    await app.refresh();

    expect(await tray.undoRemove(before[0])).toBe("done");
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
      await tray.remove(clip);
      clock.advance(2 * UNDO_MS);
      await settled();

      expect(allOnDisk()).not.toContain("marmalade");
      expect(await tray.undoRemove(clip)).toBe("failed");
      expect(previewsIn(tray)).toEqual(["toast"]);
    },
  );

  test("is final as soon as the keyboard hides", async () => {
    const { tray, hide, inApp, previews } = await start(["a", "b"]);
    await tray.remove(clipIn(tray, "a"));
    await hide();
    await inApp();
    expect(await previews()).toEqual(["b"]);
  });
});

test("with the app closed the inbox stays small, forgets what is deleted and loses nothing", async () => {
  const { tray, saveWith, open, inApp, inboxNames, allOnDisk, previews } =
    await start();
  await saveWith(tray, "marmalade", ...numbered(800), "marmalade");
  await tray.remove(clipIn(tray, "marmalade"));

  const reopened = await open();
  expect(previewsIn(reopened)).toEqual(numbered(800).reverse().slice(0, 500));
  expect(reopened.getState().hasOlder).toBe(true);
  expect(inboxNames()).toHaveLength(2);
  expect(allOnDisk()).not.toContain("marmalade");

  await inApp();
  expect(await previews()).toEqual(numbered(800).reverse());
  expect(inboxNames()).toEqual([]);
});
