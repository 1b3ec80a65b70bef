import type { Handle } from "../ffi";
import { waitUntil } from "../waitUntil";
import { blockOf, readBlock } from "./kernel32";
import { user32 } from "./user32";

const open = user32<(window: Handle) => number>("int OpenClipboard(void *)");
const close = user32<() => number>("int CloseClipboard()");
const empty = user32<() => number>("int EmptyClipboard()");
const formatAfter = user32<(format: number) => number>(
  "uint EnumClipboardFormats(uint)",
);
const readName = user32<(format: number, name: Buffer, room: number) => number>(
  "int GetClipboardFormatNameW(uint, void *, int)",
);
const register = user32<(name: string) => number>(
  "uint RegisterClipboardFormatW(str16)",
);
const getData = user32<(format: number) => Handle>(
  "void *GetClipboardData(uint)",
);
const setData = user32<(format: number, data: Handle) => Handle>(
  "void *SetClipboardData(uint, void *)",
);

const STANDARD_FORMATS = Object.entries({
  CF_BITMAP: 2,
  CF_DIB: 8,
  CF_UNICODETEXT: 13,
  CF_HDROP: 15,
  CF_DIBV5: 17,
});
const NAME_CHARACTERS = 256;

const formatNamed = (name: string) =>
  STANDARD_FORMATS.find(([known]) => known === name)?.[1] ?? register(name);

const nameOf = (format: number) => {
  const standard = STANDARD_FORMATS.find(([, known]) => known === format);
  if (standard) return standard[0];
  const name = Buffer.alloc(NAME_CHARACTERS * 2);
  const length = readName(format, name, NAME_CHARACTERS);
  return name.toString("utf16le", 0, length * 2);
};

const heldClipboard = {
  formats: () => {
    const names: string[] = [];
    for (let format = formatAfter(0); format; format = formatAfter(format))
      names.push(nameOf(format));
    return names;
  },
  handleOf: (format: string) => getData(formatNamed(format)),
  read: (format: string, limit: number) =>
    readBlock(getData(formatNamed(format)), limit),
  replace: (formats: Record<string, Buffer>) => {
    empty();
    for (const [name, bytes] of Object.entries(formats))
      if (!setData(formatNamed(name), blockOf(bytes)))
        throw new Error("The clipboard refused the data");
  },
};

export type HeldClipboard = typeof heldClipboard;

/** One program at a time can hold the clipboard, so this waits up to a second for its turn. */
export const holdClipboard = async <Result>(
  window: Handle,
  work: (clipboard: HeldClipboard) => Result,
) => {
  if (!(await waitUntil(() => open(window) !== 0)))
    throw new Error("Another program holds the clipboard");
  try {
    return work(heldClipboard);
  } finally {
    close();
  }
};
