import { ask, type XConnection } from "./connection";

const NAMED_KEYSYMS: Record<string, number> = {
  Space: 0x20,
  Escape: 0xff1b,
  Insert: 0xff63,
  Shift: 0xffe1,
  Ctrl: 0xffe3,
  Alt: 0xffe9,
};
const BEFORE_F1 = 0xffbd;

/** Key codes up to the Super keys. Media and laptop keys lie beyond, and some never report a release. */
const MAIN_KEY_BYTES = 17;

const keysymOf = (key: string) => {
  if (key.length === 1) return key.toLowerCase().charCodeAt(0);
  return NAMED_KEYSYMS[key] ?? BEFORE_F1 + Number(key.slice(1));
};

/** Where these keys lie on the current layout, or null if it lacks one. */
export const keycodesOf = async (x: XConnection, keys: readonly string[]) => {
  const { min_keycode: first, max_keycode: last } = x.display;
  const layout = await ask<number[][]>((reply) =>
    x.client.GetKeyboardMapping(first, last - first + 1, reply),
  );
  const rows = keys.map((key) =>
    layout.findIndex((keysyms) => keysyms.includes(keysymOf(key))),
  );
  return rows.includes(-1) ? null : rows.map((row) => first + row);
};

/** Holds the keys down in order, then lets them go. */
export const pressTogether = async (x: XConnection, keycodes: number[]) => {
  const test = await x.extension("xtest");
  for (const keycode of keycodes)
    test.FakeInput(test.KeyPress, keycode, 0, x.root, 0, 0);
  for (const keycode of keycodes.toReversed())
    test.FakeInput(test.KeyRelease, keycode, 0, x.root, 0, 0);
  await x.client.sync();
};

export const isKeyHeld = async (x: XConnection) => {
  const held = await ask<Buffer>((reply) => x.client.QueryKeymap(reply));
  return held.subarray(0, MAIN_KEY_BYTES).some((keys) => keys !== 0);
};
