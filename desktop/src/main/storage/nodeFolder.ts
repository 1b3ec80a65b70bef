import { randomUUID } from "node:crypto";
import {
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { basename, join } from "node:path";
import type {
  Folder,
  Preferences,
  TextFolder,
} from "@jackdaw/common/system/ports";

const OWNER_ONLY = 0o600;
const DRAFT = /^\.[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\.tmp$/;
/** A draft that has stood still for this long is not being written, here or on another machine. */
const ABANDONED_MS = 60_000;

const nullIfMissing = (error: unknown) => {
  if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
  throw error;
};

/** A kill in the middle of a write leaves its draft, which may hold clips that are deleted later. */
const removeIfAbandoned = async (draft: string) => {
  const details = await stat(draft).catch(nullIfMissing);
  const abandonedBy = Math.max(
    performance.timeOrigin,
    Date.now() - ABANDONED_MS,
  );
  if (details && details.mtimeMs < abandonedBy)
    await rm(draft, { force: true });
};

/** An existing folder. It is never created here, since a missing one may be a drive that is unplugged. */
export const nodeFolder = (path: string): Folder => {
  const pathOf = (name: string) => join(path, basename(name));

  return {
    list: async () => {
      const names = (await readdir(path, { withFileTypes: true }))
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name);
      for (const name of names)
        if (DRAFT.test(name)) await removeIfAbandoned(pathOf(name));
      return names.filter((name) => !name.startsWith("."));
    },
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

/** One file for each key, so two threads can keep their own keys in the same folder. */
export const filePreferences = (path: string): Preferences => {
  const folder = nodeTextFolder(path);
  return {
    getItem: (key) => folder.read(`${key}.json`),
    setItem: (key, value) => folder.write(`${key}.json`, value),
  };
};
