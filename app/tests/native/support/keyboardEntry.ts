import { nativeFolder } from "@jackdaw/app/src/infrastructure/nativeFolder";
import { settingsFile } from "@jackdaw/common/handoff/statusFiles";
import { defaultSettings } from "@jackdaw/common/settings/settings";
import { createTouchScreen } from "@jackdaw/dev/src/fakes/touchScreen";
import { BAR_HEIGHT } from "@jackdaw/keyboard/src/engine/layout/heights";
import { startEntry } from "./entry";
import { installFabric } from "./fabric";
import { installKeyboardSystem } from "./keyboardSystem";

const WIDTH = 390;
const STRIP_HANDLERS = { onStartShouldSetResponder: () => true };

const handlersIn = (props) =>
  Object.fromEntries(
    Object.entries(props).filter(([name]) => name.startsWith("on")),
  );

/** The keyboard's release entry on a native host, under fingers that reach it as a phone's do. */
export const startKeyboard = async (
  platform,
  { settings, prepare, ...facts } = {},
) => {
  const system = installKeyboardSystem(platform, facts);
  const { mount, tags, dispatch } = installFabric();
  await settingsFile.write(nativeFolder(system.native, "handoff"), {
    ...defaultSettings,
    androidFullAccess: true,
    ...settings,
  });
  system.native.writeFile.mockClear();
  prepare?.(system);
  const screen = await startEntry("@jackdaw/app/src/keyboard");
  const { act, find } = screen;
  const named = (name) => find((props) => props["aria-label"] === name);

  const { props: frame } = await named("Jackdaw keyboard");
  await act(async () =>
    frame.onLayout({ nativeEvent: { layout: { width: WIDTH } } }),
  );

  let keys = await named("Backspace");
  while (!keys.props.onStartShouldSetResponder) keys = keys.parent;
  await act(async () => mount([STRIP_HANDLERS, handlersIn(keys.props)]));
  const views = [0, BAR_HEIGHT].map((y, index) => ({
    tag: tags()[index],
    x: 0,
    y,
    width: WIDTH,
    height: Infinity,
  }));
  const fingers = createTouchScreen({
    platform,
    views,
    now: () => 0,
    dispatch,
  });

  const centreOf = async (name) => {
    const { left, top, width, height } = (await named(name)).props.style;
    return { x: left + width / 2, y: BAR_HEIGHT + top + height / 2 };
  };
  const type = async (...names) => {
    for (const name of names) {
      const centre = await centreOf(name);
      await act(async () => {
        fingers.down([name, centre]);
        fingers.up(name);
      });
    }
  };

  return { ...system, ...screen, named, fingers, centreOf, type };
};
