import { library, type Handle } from "../ffi";
import { waitUntil } from "../waitUntil";

export const user32 = library("user32.dll");

export const messageNamed = user32<(name: string) => number>(
  "uint RegisterWindowMessageW(str16)",
);
export const foregroundWindow = user32<() => Handle>(
  "void *GetForegroundWindow()",
);
const setForeground = user32<(window: Handle) => number>(
  "int SetForegroundWindow(void *)",
);

/** Gives a window the keyboard. False if it is gone, or Windows refuses. */
export const activate = async (window: Handle) =>
  setForeground(window) !== 0 && waitUntil(() => foregroundWindow() === window);
