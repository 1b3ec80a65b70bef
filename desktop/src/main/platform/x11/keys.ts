import { ask, type XConnection } from "./connection";
import { keysymsOf } from "./xlib";

const NAMED_KEYSYMS: Record<string, number> = {
  Space: 0x20,
  Escape: 0xff1b,
  Insert: 0xff63,
  Shift: 0xffe1,
  Ctrl: 0xffe3,
  Alt: 0xffe9,
};
const BEFORE_F1 = 0xffbd;

/** A US keyboard by key code. Keyboards for other scripts have these letters printed on them too. */
const US_PLACES = "          1234567890    QWERTYUIOP    ASDFGHJKL     ZXCVBNM";

/** Key codes up to the Super keys. Media and laptop keys lie beyond, and some never report a release. */
const MAIN_KEY_BYTES = 17;

const keysymOf = (key: string) => {
  if (key.length === 1) return key.toLowerCase().charCodeAt(0);
  return NAMED_KEYSYMS[key] ?? BEFORE_F1 + Number(key.slice(1));
};

/** The layout that is in use now, out of the several that a keyboard can have. */
export const activeLayout = async (x: XConnection) => {
  const xkb = await x.extension("xkb");
  const { group } = await ask<{ group: number }>((reply) =>
    xkb.GetState(xkb.UseCoreKbd, reply),
  );
  const keysyms = keysymsOf(x.displayName, group);
  const has = (key: string) => keysyms.includes(keysymOf(key));

  return {
    has,
    /** A letter or digit that the layout lacks goes by its place. */
    keycodeOf: (key: string) =>
      has(key) ? keysyms.indexOf(keysymOf(key)) : US_PLACES.indexOf(key),
  };
};

/** Presses a key, and lets it go once the work is done. */
export const holdKey = async (
  x: XConnection,
  keycode: number,
  meanwhile?: () => Promise<unknown>,
) => {
  const test = await x.extension("xtest");
  test.FakeInput(test.KeyPress, keycode, 0, x.root, 0, 0);
  try {
    await meanwhile?.();
  } finally {
    test.FakeInput(test.KeyRelease, keycode, 0, x.root, 0, 0);
    await x.client.sync();
  }
};

/** False if the active layout lacks one of the two keys. */
export const pressChord = async (
  x: XConnection,
  modifier: string,
  key: string,
) => {
  let layout = await activeLayout(x);
  if (!layout.has(modifier)) return false;

  await holdKey(x, layout.keycodeOf(modifier), async () => {
    // Our keys come from a keyboard of their own, whose layout takes over with its first key.
    layout = await activeLayout(x);
    if (layout.has(key)) await holdKey(x, layout.keycodeOf(key));
  });
  return layout.has(key);
};

export const isKeyHeld = async (x: XConnection) => {
  const held = await ask<Buffer>((reply) => x.client.QueryKeymap(reply));
  return held.subarray(0, MAIN_KEY_BYTES).some((keys) => keys !== 0);
};
