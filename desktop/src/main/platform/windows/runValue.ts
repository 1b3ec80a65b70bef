import { t } from "@jackdaw/common/translations/translate";
import { library } from "../ffi";
import type { LoginItem } from "../platform";
import { kernel32 } from "./kernel32";

type Place = [root: number, key: string, name: string];

const advapi32 = library("advapi32.dll");
const getValue = advapi32<
  (
    ...args: [...Place, flags: number, type: null, data: Buffer, size: [number]]
  ) => number
>(
  "int RegGetValueW(intptr_t, str16, str16, uint32, void *, void *, _Inout_ uint32 *)",
);
const setValue = advapi32<
  (...args: [...Place, type: number, data: Buffer, size: number]) => number
>("int RegSetKeyValueW(intptr_t, str16, str16, uint32, void *, uint32)");
const deleteValue = advapi32<(...place: Place) => number>(
  "int RegDeleteKeyValueW(intptr_t, str16, str16)",
);
const countConsoleUsers = kernel32<(ids: Uint32Array, room: 1) => number>(
  "uint32 GetConsoleProcessList(void *, uint32)",
);
const freeConsole = kernel32<() => number>("int FreeConsole()");

const HKEY_CURRENT_USER = -0x7fffffff;
const RUN_VALUE: Place = [
  HKEY_CURRENT_USER,
  String.raw`Software\Microsoft\Windows\CurrentVersion\Run`,
  t("desktop.name"),
];
const REG_SZ = 1;
const ONLY_REG_SZ = 2;
const SUCCESS = 0;
const NOT_FOUND = 2;

/** A path holds no quote, but a backslash at its end would escape ours. */
const quote = (argument: string) => `"${argument.replace(/\\+$/, "$&$&")}"`;

/** A value under the registry's Run key. */
export const runValue = (command: string[]): LoginItem => {
  const line = Buffer.from(`${command.map(quote).join(" ")}\0`, "utf16le");

  return {
    isOn: () => {
      const stored = Buffer.alloc(2 * line.length);
      const result = getValue(...RUN_VALUE, ONLY_REG_SZ, null, stored, [
        stored.length,
      ]);
      return result === SUCCESS && line.equals(stored.subarray(0, line.length));
    },
    set: (isOn) => {
      const result = isOn
        ? setValue(...RUN_VALUE, REG_SZ, line, line.length)
        : deleteValue(...RUN_VALUE);
      if (result !== SUCCESS && result !== NOT_FOUND)
        throw new Error(`The registry refused: ${result}`);
    },
  };
};

/** Started at login, Node is given a console window of its own, and closing that would end it. */
export const closeOwnConsole = () => {
  if (countConsoleUsers(new Uint32Array(1), 1) === 1) freeConsole();
};
