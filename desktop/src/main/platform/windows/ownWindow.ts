import type { Handle } from "../ffi";
import { processIdOf } from "./programs";
import { user32 } from "./user32";

const findAfter = user32<
  (parent: null, after: Handle, className: null, title: string) => Handle
>("void *FindWindowExW(void *, void *, str16, str16)");
const metric = user32<(index: number) => number>("int GetSystemMetrics(int)");
const readClientRect = user32<(window: Handle, rect: Int32Array) => number>(
  "int GetClientRect(void *, void *)",
);
const place = user32<
  (
    window: Handle,
    after: null,
    x: number,
    y: number,
    width: 0,
    height: 0,
    flags: number,
  ) => number
>("int SetWindowPos(void *, void *, int, int, int, int, uint)");

const SCREEN_WIDTH = 0;
const SCREEN_HEIGHT = 1;
/** SWP_NOSIZE, SWP_NOZORDER and SWP_NOACTIVATE. */
const ONLY_MOVE = 0x15;

const centre = (window: Handle) => {
  const rect = new Int32Array(4);
  readClientRect(window, rect);
  const [, , width = 0, height = 0] = rect;
  place(
    window,
    null,
    (metric(SCREEN_WIDTH) - width) >> 1,
    (metric(SCREEN_HEIGHT) - height) >> 1,
    0,
    0,
    ONLY_MOVE,
  );
};

/** Centres our window of this title, and returns it. */
export const centreOwnWindow = (title: string) => {
  let window: Handle = null;
  do window = findAfter(null, window, null, title);
  while (window && processIdOf(window) !== process.pid);
  centre(window);
  return window;
};
