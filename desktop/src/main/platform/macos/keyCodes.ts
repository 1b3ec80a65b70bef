import type { Handle } from "../ffi";
import { framework, method, nsString, release } from "./objc";

export const carbon = framework("Carbon");

const copyLatinLayout = carbon<() => Handle>(
  "void *TISCopyCurrentASCIICapableKeyboardLayoutInputSource()",
);
const propertyOf = carbon<(source: Handle, key: Handle) => Handle>(
  "void *TISGetInputSourceProperty(void *, void *)",
);
const keyboardType = carbon<() => number>("uint8 LMGetKbdType()");
const translate = carbon<
  (
    layout: Handle,
    code: number,
    action: number,
    modifiers: number,
    keyboard: number,
    options: number,
    deadKeys: Uint32Array,
    room: number,
    length: BigUint64Array,
    text: Uint16Array,
  ) => number
>(
  "int UCKeyTranslate(void *, uint16, uint16, uint32, uint32, uint32, void *, ulong, void *, void *)",
);
const bytesOf = method("void *", "bytes");

export const COMMAND = 0x100;
const DISPLAY = 3;
const NO_DEAD_KEYS = 1;
/** Letters lie on the codes below this, wherever the layout puts them. */
const TYPING_KEYS = 0x33;

const SPACE = 0x31;
export const DIGITS = [
  0x1d, 0x12, 0x13, 0x14, 0x15, 0x17, 0x16, 0x1a, 0x1c, 0x19,
];
const FUNCTION_KEYS = [
  0x7a, 0x78, 0x63, 0x76, 0x60, 0x61, 0x62, 0x64, 0x65, 0x6d, 0x67, 0x6f,
];

/** What each key types with Command held, which is what shortcuts go by. */
const lettersByCode = () => {
  const source = copyLatinLayout();
  const layout = bytesOf(
    propertyOf(source, nsString("TISPropertyUnicodeKeyLayoutData")),
  );
  const letters = Array.from({ length: TYPING_KEYS }, (_, code) => {
    const text = new Uint16Array(1);
    translate(
      layout,
      code,
      DISPLAY,
      COMMAND >> 8,
      keyboardType(),
      NO_DEAD_KEYS,
      new Uint32Array(1),
      text.length,
      new BigUint64Array(1),
      text,
    );
    return String.fromCharCode(...text).toUpperCase();
  });
  release(source);
  return letters;
};

/** The virtual key code of a shortcut's key. */
export const keyCodeOf = (key: string) => {
  if (key === "Space") return SPACE;
  if (key.length > 1) return FUNCTION_KEYS[Number(key.slice(1)) - 1];
  if (/\d/.test(key)) return DIGITS[Number(key)];

  const code = lettersByCode().indexOf(key);
  return code < 0 ? undefined : code;
};
