import type { Handle } from "../ffi";
import { gtk } from "./gtk";

type Setter<Value> = (window: Handle, value: Value) => void;

const topLevels = gtk<() => Handle>("void *gtk_window_list_toplevels()");
const itemAt = gtk<(list: Handle, index: number) => Handle>(
  "void *g_list_nth_data(void *, uint)",
);
const lengthOf = gtk<(list: Handle) => number>("uint g_list_length(void *)");
const titleOf = gtk<(window: Handle) => string | null>(
  "str gtk_window_get_title(void *)",
);
const setPosition = gtk<Setter<number>>(
  "void gtk_window_set_position(void *, int)",
);
const skipTaskbar = gtk<Setter<1>>(
  "void gtk_window_set_skip_taskbar_hint(void *, int)",
);
const surfaceOf = gtk<(window: Handle) => Handle>(
  "void *gtk_widget_get_window(void *)",
);
const idOf = gtk<(surface: Handle) => number>(
  "ulong gdk_x11_window_get_xid(void *)",
);

export const setProgramName = gtk<(name: string) => void>(
  "void g_set_prgname(str)",
);

const ALWAYS_CENTRED = 3;

/** Centres our window of this title and keeps it off the taskbar. Returns that window. */
export const makeFloating = (title: string) => {
  const list = topLevels();
  const window = Array.from({ length: lengthOf(list) }, (_, index) =>
    itemAt(list, index),
  ).find((candidate) => titleOf(candidate) === title);
  if (!window) throw new Error(`There is no window named ${title}`);

  setPosition(window, ALWAYS_CENTRED);
  skipTaskbar(window, 1);
  return window;
};

export const x11IdOf = (window: Handle) => idOf(surfaceOf(window));
