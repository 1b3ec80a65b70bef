import { createRerun } from "@jackdaw/common/system/tasks";
import {
  modifierMask,
  type Shortcut,
} from "@jackdaw/desktop/src/contracts/shortcut";
import { ask, type XConnection } from "./connection";
import { activeLayout } from "./keys";

const MODIFIER_BITS = { Shift: 1, Ctrl: 4, Alt: 8, Meta: 64 };
const CAPS_LOCK = 2;
const NUM_LOCK = 16;
/** X counts these as modifiers, so a shortcut is grabbed once for each. */
const LOCK_STATES = [0, CAPS_LOCK, NUM_LOCK, CAPS_LOCK | NUM_LOCK];

const FREEZE = 0;
const LET_RUN = 1;
const NOW = 0;

// The parts of XKB's map and state that say where a letter lies.
const KEYSYMS = 0b10;
const GROUP = 0b10000;

const onLayoutChange = async (x: XConnection, listener: () => void) => {
  const xkb = await x.extension("xkb");
  const { NewKeyboardNotify, MapNotify, StateNotify } = xkb.EventType;
  xkb.SelectEvents(
    xkb.UseCoreKbd,
    NewKeyboardNotify | MapNotify | StateNotify,
    0,
    NewKeyboardNotify,
    KEYSYMS,
    KEYSYMS,
    { stateNotify: [GROUP, GROUP] },
  );
  x.onEvent(({ name }) => {
    if (name === "XkbEvent" || name === "XkbStateNotify") listener();
  });
};

/**
 * Grabs one key combination, and so never sees another key. From its press until `onPress` is done,
 * the server holds back what is typed, then delivers it to whichever window has focus.
 * False when another app has the combination.
 */
export const grabShortcut = async (
  x: XConnection,
  shortcut: Shortcut,
  onPress: () => Promise<void>,
) => {
  const { client, root } = x;
  const modifiers = modifierMask(shortcut, MODIFIER_BITS);
  const masks = LOCK_STATES.map((locks) => modifiers | locks);
  const grab = { keycode: 0, isOurs: false };

  const followLayout = createRerun(async () => {
    const keycode = (await activeLayout(x)).keycodeOf(shortcut.key);
    if (keycode === grab.keycode) return;

    for (const mask of masks) client.UngrabKey(root, grab.keycode, mask);
    grab.keycode = keycode;
    const results = await Promise.allSettled(
      masks.map((mask) =>
        ask((reply) =>
          client.GrabKey(root, false, mask, keycode, LET_RUN, FREEZE, reply),
        ),
      ),
    );
    grab.isOurs = results.every(({ status }) => status === "fulfilled");
  });

  x.onEvent((event) => {
    if (event.name === "KeyPress")
      void onPress().finally(() => client.UngrabKeyboard(NOW));
  });
  await onLayoutChange(x, () => void followLayout.run());
  await followLayout.run();
  return grab.isOurs;
};
