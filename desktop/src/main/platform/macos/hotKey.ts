import { modifierMask } from "@jackdaw/desktop/src/contracts/shortcut";
import koffi from "koffi";
import { callback, type Handle } from "../ffi";
import type { Platform } from "../platform";
import { carbon, COMMAND, keyCodeOf } from "./keyCodes";

koffi.struct("EventHotKeyID", { signature: "uint32", id: "uint32" });

const applicationTarget = carbon<() => Handle>(
  "void *GetApplicationEventTarget()",
);
const installHandler = carbon<
  (
    target: Handle,
    handler: Handle,
    count: 1,
    kinds: Uint32Array,
    data: null,
    out: null,
  ) => number
>("int InstallEventHandler(void *, void *, ulong, void *, void *, void *)");
const register = carbon<
  (
    code: number,
    modifiers: number,
    id: { signature: number; id: number },
    target: Handle,
    options: number,
    out: [Handle],
  ) => number
>(
  "int RegisterEventHotKey(uint32, uint32, EventHotKeyID, void *, uint32, _Out_ void **)",
);
const unregister = carbon<(hotKey: Handle) => number>(
  "int UnregisterEventHotKey(void *)",
);

const MODIFIER_BITS = { Meta: COMMAND, Shift: 0x200, Alt: 0x800, Ctrl: 0x1000 };
const HOT_KEY_PRESSED = 5;
const EXCLUSIVE = 1;
const NO_ERROR = 0;

const fourCharCode = (text: string) => Buffer.from(text).readUInt32BE();

/** The system tells only of the registered keys, so this needs no permission. */
export const createHotKeys = (): Platform["registerShortcut"] => {
  let onPress: (() => Promise<void>) | undefined;
  const handler = callback("int", ["void *", "void *", "void *"], () => {
    setImmediate(() => void onPress?.());
    return NO_ERROR;
  });
  installHandler(
    applicationTarget(),
    handler,
    1,
    Uint32Array.of(fourCharCode("keyb"), HOT_KEY_PRESSED),
    null,
    null,
  );

  return (shortcut, listener) => {
    const code = keyCodeOf(shortcut.key);
    const id = { signature: fourCharCode("Jdaw"), id: 1 };
    const hotKey: [Handle] = [null];
    const isOurs =
      code !== undefined &&
      register(
        code,
        modifierMask(shortcut, MODIFIER_BITS),
        id,
        applicationTarget(),
        EXCLUSIVE,
        hotKey,
      ) === NO_ERROR;
    if (!isOurs) return Promise.resolve(null);

    onPress = listener;
    return Promise.resolve(() => unregister(hotKey[0]));
  };
};
