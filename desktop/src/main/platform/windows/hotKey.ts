import { modifierMask } from "@jackdaw/desktop/src/contracts/shortcut";
import type { Handle } from "../ffi";
import type { Platform } from "../platform";
import type { MessageWindow } from "./messageWindow";
import { user32 } from "./user32";

const register = user32<
  (window: Handle, id: number, modifiers: number, key: number) => number
>("int RegisterHotKey(void *, int, uint, uint)");
const unregister = user32<(window: Handle, id: number) => number>(
  "int UnregisterHotKey(void *, int)",
);

const WM_HOTKEY = 0x312;
const MODIFIER_BITS = { Alt: 1, Ctrl: 2, Shift: 4, Meta: 8 };
const NO_REPEAT = 0x4000;
const SPACE = 0x20;
const BEFORE_F1 = 0x6f;

const virtualKeyOf = (key: string) => {
  if (key.length === 1) return key.charCodeAt(0);
  return key === "Space" ? SPACE : BEFORE_F1 + Number(key.slice(1));
};

export const createHotKeys = ({
  handle,
  onMessage,
}: MessageWindow): Platform["registerShortcut"] => {
  let lastId = 0;

  return (shortcut, onPress) => {
    const id = ++lastId;
    const modifiers = modifierMask(shortcut, MODIFIER_BITS) | NO_REPEAT;
    if (!register(handle, id, modifiers, virtualKeyOf(shortcut.key)))
      return Promise.resolve(null);

    const unsubscribe = onMessage(({ message, wParam }) => {
      if (message === WM_HOTKEY && wParam === id) void onPress();
    });
    return Promise.resolve(() => {
      unsubscribe();
      unregister(handle, id);
    });
  };
};
