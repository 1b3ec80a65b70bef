import { connectToWayland } from "./connection";
import { memoryFile } from "./descriptors";

export const VIRTUAL_KEYBOARDS = "zwp_virtual_keyboard_manager_v1";
const MANAGER = { createKeyboard: 0 };
const KEYBOARD = { keymap: 0, key: 1, modifiers: 2 };
const XKB_FORMAT = 1;

/** The keyboard brings its own layout, so the user's does not matter. */
const US_KEYMAP = Buffer.from(`xkb_keymap {
  xkb_keycodes { include "evdev" };
  xkb_types { include "complete" };
  xkb_compat { include "complete" };
  xkb_symbols { include "pc+us" };
};\0`);

/** The layout goes with the keyboard, and a busy app may not have looked the key up yet. */
const LINGER_MS = 1_000;

/** A modifier's bit in that layout, and a key's evdev code. */
const CHORDS = {
  "Ctrl+V": { modifier: 0b100, key: 47 },
  "Shift+Insert": { modifier: 0b1, key: 110 },
};

/** False if the compositor refuses. It does that by hanging up, so this has a connection of its own. */
export const pressChord = async (
  socketPath: string,
  chord: keyof typeof CHORDS,
) => {
  const { modifier, key } = CHORDS[chord];
  const { seat, bind, newObject, send, sync, close } =
    await connectToWayland(socketPath);

  const press = async () => {
    const manager = bind(VIRTUAL_KEYBOARDS, 1);
    if (manager === null) return false;
    const keyboard = newObject();
    send(manager, MANAGER.createKeyboard, [seat, keyboard]);
    if (!(await sync())) return false;

    const time = Math.round(performance.now());
    const keymap = memoryFile(US_KEYMAP);
    send(keyboard, KEYBOARD.keymap, [XKB_FORMAT, US_KEYMAP.length], keymap);
    send(keyboard, KEYBOARD.modifiers, [modifier, 0, 0, 0]);
    send(keyboard, KEYBOARD.key, [time, key, 1]);
    send(keyboard, KEYBOARD.key, [time, key, 0]);
    send(keyboard, KEYBOARD.modifiers, [0, 0, 0, 0]);
    return sync();
  };
  return press().finally(() => setTimeout(close, LINGER_MS));
};
