import {
  clipIn,
  createInsert,
  intercepted,
  openPhone,
  previewsIn,
} from "@jackdaw/common/tests/support/handoff";
import { fileOf } from "@jackdaw/common/tests/support/library";

const PASSWORD = "vT7#qL2!xZ9$mK4p";

const start = async (settings) => {
  const phone = await openPhone(settings);
  await phone.inApp();
  return { ...phone, ...phone.startKeyboard(), insert: createInsert() };
};

describe("Paste copied text", () => {
  test("reads only when tapped, then pastes and saves", async () => {
    const { clipboard, open, insert } = await start();
    clipboard.copy(" green\ttea\n");
    const tray = await open();
    expect(tray.getState().offersPaste).toBe(true);
    expect(clipboard.readText).not.toHaveBeenCalled();

    expect(await tray.pasteCopied(insert)).toBe("saved");
    expect(insert.texts).toEqual([" green\ttea\n"]);
    expect(previewsIn(tray)).toEqual(["green tea"]);
    expect(tray.getState().offersPaste).toBe(false);
  });

  test("is not offered for a marked secret, which is never read", async () => {
    const { clipboard, open } = await start({ autoCaptureOnOpen: true });
    clipboard.copy("hunter", { types: ["org.nspasteboard.ConcealedType"] });
    const tray = await open();

    expect(await tray.saveClipboard()).toBe("protected");
    expect(await tray.saveAnyway()).toBe("protected");
    expect(tray.getState()).toMatchObject({
      offersPaste: false,
      notSaved: "protected",
    });
    expect(clipboard.readText).not.toHaveBeenCalled();
  });

  test("pastes an unmarked password without saving it", async () => {
    const { clipboard, open, insert, allOnDisk } = await start();
    clipboard.copy(PASSWORD);

    expect(await (await open()).pasteCopied(insert)).toBe("likelySecret");
    expect(insert.texts).toEqual([PASSWORD]);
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
    const tray = await open({ traits: { [trait]: true } });

    expect(await tray.saveClipboard()).toBe("privateField");
    expect(await tray.pasteCopied(insert)).toBeNull();
    expect(await tray.saveAnyway()).toBe("privateField");
    await open();

    expect(insert.texts).toEqual(["open sesame"]);
    expect(allOnDisk()).not.toContain("sesame");
  },
);

describe.each(["isPassword", "isIncognito"])(
  "after a field that %s",
  (trait) => {
    const traits = { [trait]: true };

    test.each([
      ["at once", () => undefined],
      ["after the keyboard noticed it", ({ tray }) => tray.updateOffers()],
      ["after the keyboard hid", ({ hide }) => hide()],
      ["by way of another private field", ({ open }) => open({ traits })],
    ])("a copy made there is not captured %s", async (_, leave) => {
      const phone = await start({ autoCaptureOnOpen: true });
      const tray = await phone.open({ traits });
      phone.clipboard.copy("open sesame");
      await leave({ ...phone, tray });

      expect((await phone.open()).getState()).toMatchObject({
        clips: [],
        notSaved: null,
      });
      expect(phone.clipboard.readText).not.toHaveBeenCalled();
    });

    test("copies made before and after it are captured", async () => {
      const { clipboard, open, hide } = await start({
        autoCaptureOnOpen: true,
      });
      clipboard.copy("before");
      await open({ traits });
      await open();
      await open({ traits });
      await hide();
      clipboard.copy("after");

      expect(previewsIn(await open())).toEqual(["after", "before"]);
    });

    test("words pasted there are not called protected, and save when asked", async () => {
      const { clipboard, open, insert } = await start();
      clipboard.copy("lemon tart");
      await (await open({ traits })).pasteCopied(insert);
      const tray = await open();

      expect(tray.getState().notSaved).toBeNull();
      expect(await tray.saveClipboard()).toBe("saved");
    });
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
  ])(
    "reads a %s clipboard only once",
    async (_, text, circumstances, shown) => {
      const { clipboard, open } = await startAutomatic();
      clipboard.copy(text, circumstances);
      await open();

      expect(previewsIn(await open())).toEqual(shown);
      expect(clipboard.readText).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    ["protected", "hunter", { types: ["org.nspasteboard.ConcealedType"] }],
    ["likelySecret", PASSWORD, {}],
    ["refused", "green tea", { isRefused: true }],
  ])("tells of a %s copy until the next one", async (reason, ...copy) => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy(...copy);
    const tray = await open();
    expect(tray.getState().notSaved).toBe(reason);

    clipboard.copy("blue door");
    await tray.updateOffers();
    expect(tray.getState().notSaved).toBeNull();
  });

  test("offers Save anyway while the skipped text is on the clipboard", async () => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy(PASSWORD);
    await open();
    const tray = await open();
    expect(tray.getState().notSaved).toBe("likelySecret");

    expect(await tray.saveAnyway()).toBe("saved");
    expect(previewsIn(tray)).toEqual([PASSWORD]);
    expect(tray.getState().notSaved).toBeNull();
  });

  test("Save anyway does not pardon a newer secret", async () => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy(PASSWORD);
    const tray = await open();
    clipboard.copy("hupvEw-fodne1-qabjyg");

    expect(await tray.saveAnyway()).toBe("likelySecret");
    expect(previewsIn(tray)).toEqual([]);
  });

  test("leaves the app's own clipboard write alone", async () => {
    const { clipboard, open, inApp, saveAll } = await startAutomatic();
    await inApp(async ({ capture }) => {
      await saveAll("old", "new");
      clipboard.copy("old");
      await capture.ignoreCurrent();
    });

    const tray = await open();
    expect(previewsIn(tray)).toEqual(["new", "old"]);
    expect(tray.getState().offersPaste).toBe(false);
  });

  test("does not bring a deleted clip back, though a new copy does, unpinned", async () => {
    const { clipboard, open } = await startAutomatic();
    clipboard.copy("green tea");
    const tray = await open();
    await tray.togglePin(clipIn(tray, "green"));
    await tray.remove([clipIn(tray, "green")]);
    expect(previewsIn(await open())).toEqual([]);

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
    expect(previewsIn(await open())).toEqual(["four", "two"]);
  });

  test("tries again after a write that failed", async () => {
    const { clipboard, folder, open, startKeyboard } = await startAutomatic();
    const handoff = intercepted(folder, (call) => {
      if (call === "write") throw new Error("The disk is full");
    });
    clipboard.copy("green tea");
    const tray = await startKeyboard({ handoff }).open();
    expect(await tray.saveClipboard()).toBe("failed");
    expect(previewsIn(tray)).toEqual([]);

    expect(previewsIn(await open())).toEqual(["green tea"]);
  });
});
