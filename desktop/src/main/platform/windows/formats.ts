import { readFile } from "node:fs/promises";
import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { library, type Handle } from "../ffi";
import type { Outgoing } from "../platform";
import type { HeldClipboard } from "./clipboardAccess";
import { dibOfFile, pngOfBitmap } from "./pictures";

const queryFile = library("shell32.dll")<
  (list: Handle, index: number, path: Buffer | null, room: number) => number
>("uint DragQueryFileW(void *, uint, void *, uint)");

/** These mark a secret only when their value is zero. */
const SWITCHES = ["CanIncludeInClipboardHistory", "CanUploadToCloudClipboard"];
const COUNT_THEM = 0xffffffff;
/** DROPFILES: the paths start after its 20 bytes, and are UTF-16. */
const FILE_LIST_HEADER = Buffer.from(Uint32Array.of(20, 0, 0, 0, 1).buffer);

/** The formats on offer, less the switches that allow keeping. One that cannot be read counts as a marker. */
export const listFormats = ({ formats, read }: HeldClipboard) =>
  formats().filter((name) => !(SWITCHES.includes(name) && read(name, 1)?.[0]));

/** A text that is cut is still over the limit. */
export const readText = ({ read }: HeldClipboard) =>
  read("CF_UNICODETEXT", 2 * (MAX_TEXT_BYTES + 1))
    ?.toString("utf16le")
    .split("\0", 1)[0] ?? null;

export const readPaths = ({ handleOf }: HeldClipboard) => {
  const list = handleOf("CF_HDROP");
  const length = queryFile(list, COUNT_THEM, null, 0);
  return Array.from({ length }, (_, index) => {
    const room = queryFile(list, index, null, 0) + 1;
    const path = Buffer.alloc(room * 2);
    return path.toString("utf16le", 0, 2 * queryFile(list, index, path, room));
  });
};

/** Windows makes CF_BITMAP out of any other bitmap, but only a PNG keeps its transparency. */
export const readPng = ({ read, handleOf }: HeldClipboard) =>
  read("PNG", MAX_FILE_BYTES + 1) ?? pngOfBitmap(handleOf("CF_BITMAP"));

const wide = (text: string) => Buffer.from(`${text}\0`, "utf16le");

export const formatsOf = async (
  content: Outgoing,
): Promise<Record<string, Buffer>> => {
  if (content.kind === "text") return { CF_UNICODETEXT: wide(content.text) };

  const { kind, path } = content;
  return kind === "file"
    ? { CF_HDROP: Buffer.concat([FILE_LIST_HEADER, wide(`${path}\0`)]) }
    : { PNG: await readFile(path), CF_DIB: await dibOfFile(path) };
};
