import type { DatabaseFolder } from "@jackdaw/common/database/driver";
import { connectBetterSqlite } from "@jackdaw/desktop/src/main/storage/betterSqlite";

const noFiles = () => Promise.reject(new Error("This database has no files"));

/** Real SQLite with no disk under it. Each opening gives a new, empty database. */
export const memoryDatabaseFolder: DatabaseFolder = {
  open: () => connectBetterSqlite(":memory:"),
  list: () => Promise.resolve([]),
  readPart: noFiles,
  rename: noFiles,
  remove: noFiles,
};
