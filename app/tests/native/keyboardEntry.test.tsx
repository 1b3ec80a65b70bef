import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { startKeyboard } from "./support/keyboardEntry";

/** The first run compiles React Native. */
jest.setTimeout(120_000);

/** The longest text that has crossed the bridge either way, the dictionary aside. */
const longestOver = async ({ readDictionary, ...calls }) => {
  const values = Object.values(calls).flatMap(({ mock }) => [
    ...mock.calls.flat(),
    ...mock.results.map(({ value }) => value),
  ]);
  return (await Promise.all(values))
    .filter((value) => typeof value === "string")
    .reduce((longest, { length }) => Math.max(longest, length), 0);
};

describe.each(["ios", "android"])(
  "the keyboard's release entry on %s",
  (platform) => {
    test("starts, tells its host so, and types", async () => {
      const { name, native, field, type } = await startKeyboard(platform);

      await type(..."hellp", "Backspace", "o", "Space");

      expect(name).toBe("keyboard");
      expect(native.reportReady).toHaveBeenCalled();
      expect(native.setHeight).toHaveBeenCalledWith(276);
      expect(field.text).toBe("hello ");
    });

    test("expands the user's text replacements", async () => {
      const { field, type, act } = await startKeyboard(platform, {
        prepare: ({ native }) =>
          native.textReplacements.mockResolvedValue([
            { shortcut: "omw", phrase: "On my way!" },
          ]),
      });
      await act(() => new Promise(setImmediate));

      await type(..."omw", "Space");

      expect(field.text).toBe("On my way! ");
    });

    test("names its keys as the screen reader's touch typing needs", async () => {
      const { props } = await (await startKeyboard(platform)).named("q");
      expect(props.role ?? props.accessibilityRole).toBe(
        platform === "ios" ? "keyboardkey" : "button",
      );
    });

    test.each([1, 20_000])(
      "saves %i lines from the clipboard and pastes them unchanged",
      async (lines) => {
        const { native, clipboard, field, find, press, act, until } =
          await startKeyboard(platform);
        const text = "gate 50%00 off\0\r\n👩‍💻 ".repeat(lines);
        Object.assign(clipboard, { text, changeCount: 1 });

        await press("Clips");
        await press("Save clipboard");
        const tile = await find(
          (props) =>
            props.onLongPress && props["aria-label"]?.startsWith("gate"),
        );
        await act(async () => tile.props.onPress({ nativeEvent: {} }));

        await until(() => field.text.length >= text.length);
        expect(field.text === text).toBe(true);
        expect(native.releaseHeldText).toHaveBeenCalled();
        expect(await longestOver(native)).toBeLessThan(50_000);
      },
    );

    test("refuses a copy over the limit before any of it crosses the bridge", async () => {
      const { native, clipboard, press, findText } =
        await startKeyboard(platform);
      Object.assign(clipboard, { text: "a".repeat(6_000_000), changeCount: 1 });

      await press("Clips");
      await press("Save clipboard");
      await findText("Not saved: text can be up to 5 MB");

      expect(native.readHeldSlice).not.toHaveBeenCalled();
    });
  },
);

test.each([0, 4])("an iPad can hide keyboard type %i", async (keyboardType) => {
  const { native, type } = await startKeyboard("ios", {
    isTablet: true,
    keyboardType,
  });

  await type("Hide keyboard");

  expect(native.hideKeyboard).toHaveBeenCalledTimes(1);
});

test("without Full Access it types, and touches neither the clipboard nor the clips", async () => {
  const { native, field, type, press, findText } = await startKeyboard("ios", {
    hasFullAccess: false,
  });

  await type(..."hello");
  await press("Clips");
  await findText("Turn on Full Access to see your clips");

  const inHandoff = (call) =>
    call.mock.calls.filter(([folder]) => folder === "handoff");
  expect(field.text).toBe("hello");
  expect(inHandoff(native.readFile)).toEqual([["handoff", settingsFile.name]]);
  expect(inHandoff(native.writeFile)).toEqual([]);
  expect(native.describeClipboard).not.toHaveBeenCalled();
  expect(native.haptic).not.toHaveBeenCalled();
});
