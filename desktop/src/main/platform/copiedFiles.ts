import { isUtf8 } from "node:buffer";
import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import mime from "mime";

export const FOLDER_TYPE = "inode/directory";

/** Text that names no encoding is UTF-8 if it can be, and else from before that: Latin-1. */
export const decodeUnlabelled = (bytes: Buffer) =>
  bytes.toString(isUtf8(bytes) ? "utf8" : "latin1");

const describeFile = async (path: string | Buffer): Promise<IncomingFile> => {
  const fileName = basename(decodeUnlabelled(Buffer.from(path)));
  const details = await stat(path).catch(() => null);
  return {
    fileName,
    mimeType: details?.isDirectory()
      ? FOLDER_TYPE
      : (mime.getType(fileName) ?? "application/octet-stream"),
    byteSize: details?.size ?? 0,
    // Reading a pipe or a device might never end.
    read: () =>
      details?.isFile()
        ? readFile(path)
        : Promise.reject(new Error("It is not a plain file")),
  };
};

/** What a file manager copied. On Linux a path is bytes, in any encoding. */
export const copiedFiles = (paths: readonly (string | Buffer)[]) =>
  Promise.all(paths.map(describeFile));

/** Encoding a picture can take seconds, so it is asked for only to be kept. */
export const copiedPicture = (
  mimeType: string,
  read: () => Promise<Buffer | null>,
): IncomingFile => ({
  fileName: null,
  mimeType,
  byteSize: 0,
  read: async () => {
    const bytes = await read();
    if (!bytes?.length) throw new Error("The picture is gone");
    return bytes;
  },
});
