import { createSignal } from "@jackdaw/common/system/signal";
import { callback, library, type Handle } from "../ffi";
import { processIdOf } from "./programs";
import { user32 } from "./user32";

type Word = number | bigint;
type Message = [window: Handle, message: number, wParam: Word, lParam: Word];

const comctl32 = library("comctl32.dll");
const subclass = comctl32<
  (window: Handle, procedure: Handle, id: 0, data: 0) => number
>("int SetWindowSubclass(void *, void *, uintptr_t, uintptr_t)");
const passOn = comctl32<(...message: Message) => Word>(
  "intptr_t DefSubclassProc(void *, uint, uintptr_t, intptr_t)",
);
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

export type OwnWindow = ReturnType<typeof adoptWindow>;

/** Centres our window of this title, and listens in on its messages. */
export const adoptWindow = (title: string) => {
  let handle: Handle = null;
  do handle = findAfter(null, handle, null, title);
  while (handle && processIdOf(handle) !== process.pid);

  const received = createSignal<{
    message: number;
    wParam: Word;
    lParam: Word;
  }>();
  const procedure = (...[window, message, wParam, lParam]: Message) => {
    received.emit({ message, wParam, lParam });
    return passOn(window, message, wParam, lParam);
  };
  const parameters = [
    "void *",
    "uint",
    "uintptr_t",
    "intptr_t",
    "uintptr_t",
    "uintptr_t",
  ];
  subclass(handle, callback("intptr_t", parameters, procedure), 0, 0);
  centre(handle);

  return { handle, onMessage: received.subscribe };
};
