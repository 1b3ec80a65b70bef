import koffi from "koffi";
import type { PasteTarget } from "../platform";
import { programOf } from "./programs";
import { activate, foregroundWindow, user32 } from "./user32";

const KEYBDINPUT = koffi.struct({
  wVk: "uint16",
  wScan: "uint16",
  dwFlags: "uint32",
  time: "uint32",
  dwExtraInfo: "uintptr_t",
});
// `ki` lies in a union whose mouse member is 8 bytes longer.
const INPUT = koffi.struct("INPUT", {
  type: "uint32",
  ki: KEYBDINPUT,
  rest: "uint8[8]",
});

const sendInput = user32<
  (count: number, inputs: object[], size: number) => number
>("uint SendInput(uint, INPUT *, int)");
const keyState = user32<(key: number) => number>("short GetAsyncKeyState(int)");

const KEYBOARD = 1;
const KEY_UP = 2;
const KEYS = { Return: 0x0d, Shift: 0x10, Ctrl: 0x11, V: 0x56 };
/** A digit's key code is its character. */
const PICKING_KEYS = [KEYS.Return, KEYS.Shift, ...Buffer.from("123456789")];

const stroke = (wVk: number, dwFlags = 0) => ({
  type: KEYBOARD,
  ki: { wVk, dwFlags },
});

/** Holds the keys down in order, then lets them go. False if Windows blocks that. */
export const pressTogether = (keys: number[]) => {
  const strokes = [
    ...keys.map((key) => stroke(key)),
    ...keys.toReversed().map((key) => stroke(key, KEY_UP)),
  ];
  return (
    sendInput(strokes.length, strokes, koffi.sizeof(INPUT)) === strokes.length
  );
};

/** The state's sign bit is set while the key is down. */
export const isKeyHeld = () => PICKING_KEYS.some((key) => keyState(key) < 0);

export const foregroundTarget = (): PasteTarget | null => {
  const window = foregroundWindow();
  if (!window) return null;
  return {
    app: programOf(window),
    focus: () => activate(window),
    pressPaste: () => pressTogether([KEYS.Ctrl, KEYS.V]),
  };
};
