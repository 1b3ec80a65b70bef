import { open, readdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import type {
  DatabaseFolder,
  SqlDriver,
} from "@jackdaw/common/database/driver";
import Sqlite, { type Statement } from "better-sqlite3";

/** Turns what a synchronous call throws into a rejection. */
const settle = <Result>(call: () => Result) =>
  new Promise<Result>((resolve) => resolve(call()));

/** SQLite keeps the index of its log in a file, unless it is the database's only user. */
const hasRoomForLogIndex = (connection: Sqlite.Database) => {
  try {
    connection.pragma("user_version");
    return true;
  } catch (error) {
    return !(error as NodeJS.ErrnoException).code?.startsWith(
      "SQLITE_IOERR_SHM",
    );
  }
};

const openEvenOnFullDisk = (path: string) => {
  const shared = new Sqlite(path);
  if (hasRoomForLogIndex(shared)) return shared;
  shared.close();
  return new Sqlite(path).exec("PRAGMA locking_mode = EXCLUSIVE");
};

const connect = (path: string): SqlDriver => {
  const connection = openEvenOnFullDisk(path);
  const statements = new Map<string, Statement>();

  return {
    query: (sql, params) =>
      settle(() => {
        const statement = statements.get(sql) ?? connection.prepare(sql);
        statements.set(sql, statement);
        if (statement.reader) return statement.raw().all(params) as unknown[][];
        statement.run(params);
        return [];
      }),
    close: () => settle(() => void connection.close()),
  };
};

export const connectBetterSqlite = (path: string) =>
  settle(() => connect(path));

export const betterSqliteFolder = (path: string): DatabaseFolder => ({
  open: (name) => connectBetterSqlite(join(path, name)),
  list: () => readdir(path),
  readPart: async (name, position, length) => {
    const file = await open(join(path, name));
    const { buffer, bytesRead } = await file
      .read({ buffer: new Uint8Array(length), position })
      .finally(() => file.close());
    return buffer.subarray(0, bytesRead);
  },
  rename: (from, to) => rename(join(path, from), join(path, to)),
  remove: (name) => rm(join(path, name)),
});
