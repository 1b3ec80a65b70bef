import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import mime from "mime";

const describeFile = async (path: string): Promise<IncomingFile[]> => {
  const details = await stat(path).catch(() => null);
  if (!details?.isFile()) return [];
  return [
    {
      fileName: basename(path),
      mimeType: mime.getType(path) ?? "application/octet-stream",
      byteSize: details.size,
      read: () => readFile(path),
    },
  ];
};

/** The plain files among the paths that a file manager copied. */
export const copiedFiles = async (paths: readonly string[]) =>
  (await Promise.all(paths.map(describeFile))).flat();
