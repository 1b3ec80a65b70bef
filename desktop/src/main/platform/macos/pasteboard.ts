import { readFileSync } from "node:fs";
import { bytesAt, type Handle } from "../ffi";
import type { Outgoing } from "../platform";
import { TYPES, type Pasteboard } from "./clipboard";
import { classNamed, itemsOf, method, nsString, pooled, textOf } from "./objc";

const general = method("void *", "generalPasteboard");
const changeCountOf = method("long", "changeCount");
const typesOf = method("void *", "types");
const itemListOf = method("void *", "pasteboardItems");
const dataFor = method("void *", "dataForType:", "void *");
const stringFor = method("void *", "stringForType:", "void *");
const clear = method("long", "clearContents");
const setData = method("bool", "setData:forType:", "void *", "void *");
const writeObjects = method("bool", "writeObjects:", "void *");

const dataWith = method("void *", "dataWithBytes:length:", "uint8 *", "long");
const startOf = method("void *", "bytes");
const lengthOf = method("long", "length");
const arrayWith = method("void *", "arrayWithObject:", "void *");
const urlWith = method("void *", "URLWithString:", "void *");
const fileUrlWith = method("void *", "fileURLWithPath:", "void *");
const pathOf = method("void *", "path");
const bitmapWith = method("void *", "imageRepWithData:", "void *");
const encode = method(
  "void *",
  "representationUsingType:properties:",
  "long",
  "void *",
);
const emptyDictionary = method("void *", "dictionary");

const PNG_FILE_TYPE = 4;

const board = () => general(classNamed("NSPasteboard"));
const read = (type: string) => dataFor(board(), nsString(type));
const bytesOf = (data: Handle) =>
  data ? bytesAt(startOf(data), lengthOf(data)) : null;

const pngOfTiff = (tiff: Handle) =>
  tiff &&
  encode(
    bitmapWith(classNamed("NSBitmapImageRep"), tiff),
    PNG_FILE_TYPE,
    emptyDictionary(classNamed("NSDictionary")),
  );

/** Finder names a file by its id, which only NSURL can turn into a path. */
const pathIn = (item: Handle) => {
  const url = stringFor(item, nsString(TYPES.file));
  return url ? textOf(pathOf(urlWith(classNamed("NSURL"), url))) : null;
};

const put = (content: Outgoing) => {
  if (content.kind === "file") {
    const url = fileUrlWith(classNamed("NSURL"), nsString(content.path));
    return writeObjects(board(), arrayWith(classNamed("NSArray"), url));
  }

  const [type, bytes] =
    content.kind === "text"
      ? [TYPES.text, Buffer.from(content.text)]
      : [TYPES.png, readFileSync(content.path)];
  const data = dataWith(classNamed("NSData"), bytes, bytes.length);
  return setData(board(), data, nsString(type));
};

export const pasteboard: Pasteboard = {
  changeCount: pooled(() => changeCountOf(board())),
  types: pooled(() =>
    itemsOf(typesOf(board())).flatMap((type) => textOf(type) ?? []),
  ),
  text: pooled(() => bytesOf(read(TYPES.text))?.toString() ?? null),
  paths: pooled(() =>
    itemsOf(itemListOf(board())).flatMap((item) => pathIn(item) ?? []),
  ),
  png: pooled(() => bytesOf(read(TYPES.png) ?? pngOfTiff(read(TYPES.tiff)))),
  write: pooled((content: Outgoing) => {
    clear(board());
    if (!put(content)) throw new Error("The pasteboard refused the data");
  }),
};
