// The two things that only Xlib knows: keyboards with several layouts, and compound text.
import koffi from "koffi";
import type { Property } from "x11";
import { library, type Handle } from "../ffi";

const TextProperty = koffi.struct({
  value: "void *",
  encoding: "ulong",
  format: "int",
  nitems: "ulong",
});

const xlib = library("libX11.so.6");
const openDisplay = xlib<(name: string) => Handle>("void *XOpenDisplay(str)");
const closeDisplay = xlib<(display: Handle) => number>(
  "int XCloseDisplay(void *)",
);
const lookUp = xlib<
  (
    display: Handle,
    keycode: number,
    state: number,
    modifiers: [number],
    keysym: [number],
  ) => number
>("int XkbLookupKeySym(void *, uint8, uint, _Out_ uint *, _Out_ ulong *)");
const toTextList = xlib<
  (
    display: Handle,
    property: unknown,
    list: [Handle],
    count: [number],
  ) => number
>(
  "int Xutf8TextPropertyToTextList(void *, void *, _Out_ void **, _Out_ int *)",
);
const freeList = xlib<(list: Handle) => void>("void XFreeStringList(void *)");

const KEYCODES = 256;
const GROUP_SHIFT = 13;

/** Xlib remembers a keyboard map for as long as its connection lasts, so each use has a new one. */
const withDisplay = <Result>(
  name: string,
  work: (display: Handle) => Result,
) => {
  const display = openDisplay(name);
  if (!display) throw new Error("The display is gone");
  try {
    return work(display);
  } finally {
    closeDisplay(display);
  }
};

/** What each key types in one of the keyboard's layouts, by key code. */
export const keysymsOf = (displayName: string, group: number) =>
  withDisplay(displayName, (display) =>
    Array.from({ length: KEYCODES }, (_, keycode) => {
      const keysym: [number] = [0];
      lookUp(display, keycode, group << GROUP_SHIFT, [0], keysym);
      return keysym[0];
    }),
  );

/** Null if any of it cannot be converted. */
export const compoundTextToUtf8 = (
  displayName: string,
  { type, data }: Property,
) =>
  withDisplay(displayName, (display) => {
    const property = koffi.as(
      { value: data, encoding: type, format: 8, nitems: data.length },
      koffi.pointer(TextProperty),
    );
    const list: [Handle] = [null];
    const count: [number] = [0];
    const unconverted = toTextList(display, property, list, count);
    const texts = list[0]
      ? (koffi.decode(list[0], koffi.array("str", count[0])) as string[])
      : [];
    freeList(list[0]);
    return unconverted === 0 ? Buffer.from(texts.join("\0")) : null;
  });
