import { parse } from "node:path";
import type { Handle } from "../ffi";
import { kernel32 } from "./kernel32";
import { user32 } from "./user32";

const openProcess = kernel32<
  (access: number, inherit: 0, id: number) => Handle
>("void *OpenProcess(uint32, int, uint32)");
const close = kernel32<(handle: Handle) => number>("int CloseHandle(void *)");
const readPath = kernel32<
  (process: Handle, flags: 0, path: Buffer, length: [number]) => number
>("int QueryFullProcessImageNameW(void *, uint32, void *, _Inout_ uint32 *)");
const readProcessId = user32<(window: Handle, id: [number]) => number>(
  "uint32 GetWindowThreadProcessId(void *, _Out_ uint32 *)",
);

const QUERY_LIMITED_INFORMATION = 0x1000;
const PATH_CHARACTERS = 1024;

export const processIdOf = (window: Handle) => {
  const id: [number] = [0];
  readProcessId(window, id);
  return id[0];
};

/** The name of the program behind a window, if Windows tells. */
export const programOf = (window: Handle) => {
  const process = openProcess(
    QUERY_LIMITED_INFORMATION,
    0,
    processIdOf(window),
  );
  if (!process) return undefined;

  const path = Buffer.alloc(PATH_CHARACTERS * 2);
  const length: [number] = [PATH_CHARACTERS];
  const isRead = readPath(process, 0, path, length) !== 0;
  close(process);
  return isRead
    ? parse(path.toString("utf16le", 0, length[0] * 2)).name
    : undefined;
};
