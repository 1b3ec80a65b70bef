import { nativeFolder } from "@jackdaw/app/src/infrastructure/nativeFolder";
import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import { startEntry } from "./support/entry";
import { installKeyboardSystem } from "./support/keyboardSystem";

/** The first run compiles React Native. */
jest.setTimeout(120_000);

const SETTINGS = { ...defaultSettings, androidFullAccess: true };

const startKeyboard = async (platform, facts) => {
  const system = installKeyboardSystem(platform, facts);
  await settingsFile.write(nativeFolder(system.native, "handoff"), SETTINGS);
  system.native.writeFile.mockClear();
  const screen = await startEntry("@jackdaw/app/src/keyboard");
  const { act, find } = screen;

  const frame = await find(
    (props) => props["aria-label"] === "Jackdaw keyboard",
  );
  await act(async () =>
    frame.props.onLayout({ nativeEvent: { layout: { width: 390 } } }),
  );

  const tap = async (name) => {
    const key = await find((props) => props["aria-label"] === name);
    const { props: surface } = await find((props) => props.onResponderStart);
    const { left, top, width, height } = key.props.style;
    const [x, y] = [left + width / 2, top + height / 2];
    const touch = {
      identifier: 0,
      pageX: x,
      pageY: y,
      locationX: x,
      locationY: y,
      timestamp: 0,
    };
    const event = { nativeEvent: { ...touch, changedTouches: [touch] } };
    await act(async () => {
      surface.onResponderStart(event);
      surface.onResponderEnd(event);
    });
  };
  const type = async (...names) => {
    for (const name of names) await tap(name);
  };

  return { ...system, ...screen, type };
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

    test("saves the clipboard and pastes it unchanged", async () => {
      const { clipboard, field, find, press, act, until } =
        await startKeyboard(platform);
      const text = "gate 50%00 off\0\r\n👩‍💻 ";
      Object.assign(clipboard, { text, changeCount: 1 });

      await press("Clips");
      await press("Save clipboard");
      const tile = await find(
        (props) => props.onLongPress && props["aria-label"]?.startsWith("gate"),
      );
      await act(async () => tile.props.onPress({ nativeEvent: {} }));

      expect(await until(() => field.text)).toBe(text);
    });
  },
);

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
