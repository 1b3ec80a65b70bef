import { readFile } from "node:fs/promises";
import { fileURLToPath, pathToFileURL } from "node:url";
import type { Outgoing } from "../platform";
import type { Offer } from "./selectionOwner";

export const FILE_LIST = "text/uri-list";
const LATIN_1 = "STRING";

// Each list has the best format first.
const UTF_8 = ["UTF8_STRING", "text/plain;charset=utf-8", "text/plain"];
const IMAGES = ["png", "jpeg", "gif", "webp", "bmp"].map(
  (kind) => `image/${kind}`,
);

const FILE_MANAGER_FORMAT =
  /^x-special\/\w+-copied-files$|^application\/x-kde4-urilist$/;

/** The one format to read out of those on offer. */
export const chooseFormat = (offered: readonly string[]) => {
  const firstOf = (wanted: string[]) =>
    wanted.find((name) => offered.includes(name));
  const text = firstOf([...UTF_8, LATIN_1]);
  const image = firstOf(IMAGES);
  const files = firstOf([FILE_LIST]);

  // A file manager also offers the paths as text, and a browser also offers a link as a list.
  if (files && offered.some((name) => FILE_MANAGER_FORMAT.test(name)))
    return { name: files, isText: false };

  const name = text ?? image ?? files;
  return name ? { name, isText: name === text } : null;
};

export const decodeText = (format: string, bytes: Buffer) =>
  bytes.toString(format === LATIN_1 ? "latin1" : "utf8");

/** The paths of the local files in a list of URIs. */
export const decodeFileList = (bytes: Buffer) =>
  (bytes.toString().match(/^file:\/\/(?:localhost)?\/.*/gm) ?? []).map((uri) =>
    fileURLToPath(uri),
  );

export const offerOf = async (content: Outgoing): Promise<Offer> => {
  if (content.kind === "picture")
    return { "image/png": await readFile(content.path) };

  if (content.kind === "text") {
    const bytes = Buffer.from(content.text);
    const isAscii = bytes.length === content.text.length;
    const names = isAscii ? [...UTF_8, LATIN_1] : UTF_8;
    return Object.fromEntries(names.map((name) => [name, bytes]));
  }

  const uri = pathToFileURL(content.path).href;
  return {
    [FILE_LIST]: Buffer.from(`${uri}\r\n`),
    "x-special/gnome-copied-files": Buffer.from(`copy\n${uri}`),
  };
};
