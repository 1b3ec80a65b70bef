// The clipboard formats of X11 and Wayland, which go by the same names.
import { readFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import { decodeUnlabelled } from "../copiedFiles";
import type { Outgoing } from "../platform";

/** The same content in several formats, by the formats' names. */
export type Formats = Record<string, Buffer>;

export const FILE_LIST = "text/uri-list";
const UTF_8 = ["UTF8_STRING", "text/plain;charset=utf-8", "text/plain"];

// Each list has the best format first.
const TEXTS = [
  /^UTF8_STRING$/,
  /^text\/plain; ?charset="?utf-?8/i,
  /^COMPOUND_TEXT$/,
  /^TEXT$/,
  /^text\/plain$/,
  /^STRING$/,
  /^text\/plain;/,
];
const IMAGES = ["png", "jpeg", "gif", "webp", "bmp"].map(
  (kind) => new RegExp(`^image/${kind}$`),
);

const FILE_MANAGER_FORMAT =
  /^x-special\/\w+-copied-files$|^application\/x-kde4-urilist$/;

/** The one format to read out of those on offer. */
export const chooseFormat = (offered: readonly string[]) => {
  const firstOf = (wanted: RegExp[]) =>
    wanted.flatMap((format) => offered.filter((name) => format.test(name)))[0];
  const text = firstOf(TEXTS);
  const files = offered.find((name) => name === FILE_LIST);

  // A file manager also offers the paths as text, and a browser also offers a link as a list.
  if (files && firstOf([FILE_MANAGER_FORMAT]))
    return { name: files, isText: false };

  const name = text ?? firstOf(IMAGES) ?? files;
  return name ? { name, isText: name === text } : null;
};

export const decodeText = (format: string, bytes: Buffer) => {
  const charset = /charset="?(?!utf-?8)(\w[\w-]*)/i.exec(format)?.[1];
  return charset
    ? new TextDecoder(charset).decode(bytes)
    : decodeUnlabelled(bytes);
};

const unescapeBytes = (path: string) =>
  Buffer.from(
    path.replace(/%([\da-f]{2})/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
    "latin1",
  );

/** The paths of the local files in a list of URIs. They stay bytes, which need not be UTF-8. */
export const decodeFileList = (list: Buffer) =>
  Array.from(
    list
      .toString("latin1")
      .matchAll(/^file:(?:\/\/(?:localhost)?)?(\/(?!\/).*)/gm),
    ([, path = ""]) => unescapeBytes(path),
  );

export const formatsOf = async (content: Outgoing): Promise<Formats> => {
  if (content.kind === "picture")
    return { "image/png": await readFile(content.path) };

  if (content.kind === "text") {
    const bytes = Buffer.from(content.text);
    const isAscii = bytes.length === content.text.length;
    const names = isAscii ? [...UTF_8, "STRING"] : UTF_8;
    return Object.fromEntries(names.map((name) => [name, bytes]));
  }

  const uri = pathToFileURL(content.path).href;
  return {
    [FILE_LIST]: Buffer.from(`${uri}\r\n`),
    "x-special/gnome-copied-files": Buffer.from(`copy\n${uri}`),
  };
};
