import { randomUUID } from "node:crypto";
import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import type { Folder, TextFolder } from "@jackdaw/common/system/folder";

const OWNER_ONLY = 0o600;

const nullIfMissing = (error: unknown) => {
  if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
  throw error;
};

/** An existing folder. It is never created here, since a missing one may be a drive that is unplugged. */
export const nodeFolder = (path: string): Folder => {
  const pathOf = (name: string) => join(path, basename(name));

  return {
    list: async () =>
      (await readdir(path, { withFileTypes: true }))
        .filter((entry) => entry.isFile() && !entry.name.startsWith("."))
        .map((entry) => entry.name),
    read: (name) => readFile(pathOf(name)).catch(nullIfMissing),
    write: async (name, content) => {
      const draft = pathOf(`.${randomUUID()}.tmp`);
      try {
        await writeFile(draft, content, { mode: OWNER_ONLY, flush: true });
        await rename(draft, pathOf(name));
      } finally {
        await rm(draft, { force: true });
      }
    },
    remove: (name) => rm(pathOf(name), { force: true }),
  };
};

export const nodeTextFolder = (path: string): TextFolder => {
  const folder = nodeFolder(path);
  return {
    ...folder,
    read: async (name) => {
      const bytes = await folder.read(name);
      return bytes && Buffer.from(bytes).toString();
    },
    write: (name, text) => folder.write(name, Buffer.from(text)),
  };
};
