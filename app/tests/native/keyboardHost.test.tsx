import { DICTIONARY, installKeyboardSystem } from "./support/keyboardSystem";

const PICTURE = { assetRef: "ab12", mimeType: "image/png", fileName: null };

const openHost = (platform) => ({
  ...installKeyboardSystem(platform),
  host: jest.requireActual(
    "@jackdaw/app/src/infrastructure/keyboardHost/nativeHost",
  ).nativeHost,
});

describe.each(["ios", "android"])("on %s", (platform) => {
  test("a session starts on a real change or a new showing, and not on every report", async () => {
    const { host, field, emit, reportField } = openHost(platform);
    const locks = [];
    const stop = host.onSession((session) =>
      locks.push(session && session.isDeviceLocked),
    );
    await new Promise(setImmediate);

    field.text = "typed since";
    reportField();
    reportField({ isDeviceLocked: true });
    emit("onHidden");
    reportField({ isDeviceLocked: true });
    stop();
    emit("onHidden");

    expect(locks).toEqual([false, true, null, true]);
  });

  test("a long paste arrives whole, in pieces that split no character", () => {
    const { host, native, field } = openHost(platform);
    const clip = "a" + "😀".repeat(100_000);
    field.text = "see teh";

    host.field.replace("teh", clip);

    expect(field.text).toBe(`see ${clip}`);
    for (const [, piece] of native.replaceText.mock.calls) {
      expect(piece.length).toBeLessThanOrEqual(32_768);
      expect(piece.isWellFormed()).toBe(true);
    }
  });

  test("the dictionary arrives byte for byte", async () => {
    const { host } = openHost(platform);

    expect(DICTIONARY.equals(new Uint8Array(await host.loadDictionary()))).toBe(
      true,
    );
  });

  test("a picture goes to the clipboard when the field cannot take it", async () => {
    const { host, native } = openHost(platform);

    expect(await host.pasteAsset(PICTURE)).toBe("copied");
    expect(native.copyAsset).toHaveBeenCalledWith("ab12", "image/png", null);
  });
});

test("a picture that an Android field takes leaves the clipboard alone", async () => {
  const { host, native } = openHost("android");
  native.commitAsset.mockResolvedValue(true);

  expect(await host.pasteAsset(PICTURE)).toBe("inserted");
  expect(native.copyAsset).not.toHaveBeenCalled();
});

test("iOS reveals its view only after a session that is still open has been drawn", () => {
  const { host, native, emit, reportField } = openHost("ios");
  jest.useFakeTimers();
  native.requestField.mockReset();
  const steps = [];
  native.reveal.mockImplementation(() => steps.push("reveal"));
  host.onSession((session) => steps.push(session ? "draw" : "clear"));

  reportField();
  emit("onHidden");
  jest.runAllTimers();
  reportField({ isDeviceLocked: true });
  steps.push("task ends");
  jest.runAllTimers();
  jest.useRealTimers();

  expect(steps).toEqual(["draw", "clear", "draw", "task ends", "reveal"]);
});

test("an iOS field that asks for a dark keyboard gets one in light mode", () => {
  const { host, reportField } = openHost("ios");
  const listener = jest.fn();
  host.onSession(listener);

  reportField({ keyboardAppearance: 1 });

  expect(listener).toHaveBeenLastCalledWith(
    expect.objectContaining({ isDark: true }),
  );
});
