import { createSignal } from "@jackdaw/common/system/signal";
import { callback, library, type Handle } from "../ffi";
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
const create = user32<
  (style: 0, kind: string, title: string, ...rest: (0 | null)[]) => Handle
>(
  "void *CreateWindowExW(uint32, str16, str16, uint32, int, int, int, int, void *, void *, void *, void *)",
);
const peek = user32<
  (message: Buffer, window: Handle, from: 0, to: 0, remove: 1) => number
>("int PeekMessageW(void *, void *, uint, uint, uint)");
const dispatch = user32<(message: Buffer) => Word>(
  "intptr_t DispatchMessageW(void *)",
);

const PROCEDURE = [
  "void *",
  "uint",
  "uintptr_t",
  "intptr_t",
  "uintptr_t",
  "uintptr_t",
];
const MSG_BYTES = 48;
/** Node cannot wait on a message queue, so this is how often it looks. */
const PEEK_MS = 10;

export type MessageWindow = ReturnType<typeof createMessageWindow>;

/** An unseen window that hears from the system. It is top-level, since no other gets broadcasts. */
export const createMessageWindow = (title: string) => {
  const handle = create(
    0,
    "STATIC",
    title,
    0,
    0,
    0,
    0,
    0,
    null,
    null,
    null,
    null,
  );
  const received = createSignal<{
    message: number;
    wParam: Word;
    lParam: Word;
  }>();

  const procedure = (...[window, message, wParam, lParam]: Message) => {
    // Heard after the call that delivered it, which may be the web view's turn.
    setImmediate(received.emit, { message, wParam, lParam });
    return passOn(window, message, wParam, lParam);
  };
  subclass(handle, callback("intptr_t", PROCEDURE, procedure), 0, 0);

  const queued = Buffer.alloc(MSG_BYTES);
  setInterval(() => {
    while (peek(queued, handle, 0, 0, 1)) dispatch(queued);
  }, PEEK_MS);

  return { handle, onMessage: received.subscribe };
};
