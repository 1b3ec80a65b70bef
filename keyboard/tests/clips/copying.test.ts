import {
  clipIn,
  intercepted,
  openPhone,
  trayOf,
} from "@jackdaw/common/tests/support/handoff";
import { fileOf } from "@jackdaw/common/tests/support/library";

const PASSWORD = "vT7#qL2!xZ9$mK4p";

const start = async (settings) => {
  const phone = await openPhone(settings);
  await phone.inApp();
  return { ...phone, ...phone.startKeyboard(), insert: jest.fn() };
};

describe("Paste copied text", () => {
  test("reads only when tapped, then pastes and saves", async () => {
    const { clipboard, open, insert } = await start();
    clipboard.copy(" green\ttea\n");
    const shelf = await open();
    expect(shelf.getState().offersPaste).toBe(true);
    expect(clipboard.readText).not.toHaveBeenCalled();

    expect(await shelf.pasteCopied(insert)).toBe("saved");
    expect(insert.mock.calls).toEqual([[" green\ttea\n"]]);
    expect(trayOf(shelf)).toEqual(["green tea"]);
    expect(shelf.getState().offersPaste).toBe(false);
  });

  test("is not offered for a marked secret, which is never read", async () => {
    const { clipboard, open } = await start({ autoCaptureOnOpen: true });
    clipboard.copy("hunter", { types: ["org.nspasteboard.ConcealedType"] });
    const shelf = await open();

    expect(await shelf.saveClipboard()).toBe("protected");
    expect(await shelf.saveAnyway()).toBe("protected");
    expect(shelf.getState()).toMatchObject({
      offersPaste: false,
      offersSaveAnyway: false,
    });
    expect(clipboard.readText).not.toHaveBeenCalled();
  });

  test("pastes an unmarked password without saving it", async () => {
    const { clipboard, open, insert, allOnDisk } = await start();
    clipboard.copy(PASSWORD);

    expect(await (await open()).pasteCopied(insert)).toBe("likelySecret");
    expect(insert).toHaveBeenCalledWith(PASSWORD);
    expect(allOnDisk()).not.toContain(PASSWORD);
  });
});

test.each(["isPassword", "isIncognito"])(
  "%s: no route saves, not even from the next field",
  async (trait) => {
    const { clipboard, open, insert, allOnDisk } = await start({
      autoCaptureOnOpen: true,
    });
    clipboard.copy("open sesame");
    const shelf = await open({ traits: { [trait]: true } });

    expect(await shelf.saveClipboard()).toBe("privateField");
    expect(await shelf.pasteCopied(insert)).toBeNull();
    expect(await shelf.saveAnyway()).toBe("privateField");
    await open();

    expect(insert).toHaveBeenCalledWith("open sesame");
    expect(allOnDisk()).not.toContain("sesame");
  },
);

test("an image is left to the app", async () => {
  const { clipboard, open } = await start();
  clipboard.copy(null, { files: [fileOf("cat.png", "image/png")] });
  expect(await (await open()).saveClipboard()).toBe("needsApp");
});

describe("auto-capture", () => {
  const startAutomatic = () => start({ autoCaptureOnOpen: true });

  test.each([
    ["saved", "green tea", {}, ["green tea"]],
    ["secret", PASSWORD, {}, []],
    ["refused", "green tea", { isRefused: true }, []],
    ["blank", " \n", {}, []],
  ])("reads a %s clipboard only once", async (_, text, circumstances, tray) => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy(text, circumstances);
    await open();

    expect(trayOf(await open())).toEqual(tray);
    expect(clipboard.readText).toHaveBeenCalledTimes(1);
  });

  test("offers Save anyway while the skipped text is on the clipboard", async () => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy(PASSWORD);
    await open();
    const shelf = await open();
    expect(shelf.getState().offersSaveAnyway).toBe(true);

    expect(await shelf.saveAnyway()).toBe("saved");
    expect(trayOf(shelf)).toEqual([PASSWORD]);
    expect(shelf.getState().offersSaveAnyway).toBe(false);
  });

  test("Save anyway does not pardon a newer secret", async () => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy(PASSWORD);
    const shelf = await open();
    clipboard.copy("hupvEw-fodne1-qabjyg");

    expect(await shelf.saveAnyway()).toBe("likelySecret");
    expect(trayOf(shelf)).toEqual([]);
  });

  test("leaves the app's own clipboard write alone", async () => {
    const { clipboard, open, inApp, saveAll } = await startAutomatic();
    await inApp(async ({ capture }) => {
      await saveAll("old", "new");
      clipboard.copy("old");
      await capture.ignoreCurrent();
    });

    const shelf = await open();
    expect(trayOf(shelf)).toEqual(["new", "old"]);
    expect(shelf.getState().offersPaste).toBe(false);
  });

  test("does not bring a deleted clip back, though a new copy does, unpinned", async () => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy("green tea");
    const shelf = await open();
    await shelf.setPinned(clipIn(shelf, "green"), true);
    await shelf.remove(clipIn(shelf, "green"));
    expect(trayOf(await open())).toEqual([]);

    clipboard.copy("green tea");
    expect((await open()).getState().clips).toMatchObject([{ pinnedAt: null }]);
  });

  test("misses no copy when the count restarts at a reboot", async () => {
    const { clipboard, open } = await startAutomatic();
    ["one", "two"].forEach((text) => clipboard.copy(text));
    await open();

    clipboard.reboot();
    await open();
    ["three", "four"].forEach((text) => clipboard.copy(text));
    expect(trayOf(await open())).toEqual(["four", "two"]);
  });

  test("tries again after a write that failed", async () => {
    const { clipboard, folder, open, startKeyboard } = await startAutomatic();
    const handoff = intercepted(folder, (call) => {
      if (call === "write") throw new Error("The disk is full");
    });
    clipboard.copy("green tea");
    const shelf = await startKeyboard({ handoff }).open();
    expect(await shelf.saveClipboard()).toBe("failed");
    expect(trayOf(shelf)).toEqual([]);

    expect(trayOf(await open())).toEqual(["green tea"]);
  });
});
