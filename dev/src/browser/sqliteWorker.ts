import type { SqlValue } from "@jackdaw/common/database/driver";
import initSqlite, { type PreparedStatement } from "@sqlite.org/sqlite-wasm";
import { expose, proxy } from "comlink";
import { holdLock } from "./webLock";

const PRAGMAS = [
  // The browser has no shared memory, and without it only a sole owner may keep a log.
  "locking_mode = EXCLUSIVE",
  // In a private window each read and write is a trip to another process, so they are made few:
  // large pages, a log of 128 of them and a cache of 2,048.
  "page_size = 65536",
  "wal_autocheckpoint = 128",
  "cache_size = 2048",
];

// Each device has a worker of its own, named for its pool of files.
const { name } = self;

const start = async () => {
  // After a reload, a busy worker outlives its page for a moment and still has the files open.
  const [sqlite] = await Promise.all([initSqlite(), holdLock(name)]);
  const options = { name, preserveOnInitFailure: true };
  return {
    capi: sqlite.capi,
    pool: await sqlite.installOpfsSAHPoolVfs(options),
  };
};

const started = start();

/** The library's own decoder drops a byte order mark from the start of a text. */
const utf8 = new TextDecoder("utf-8", { ignoreBOM: true });

const open = async () => {
  const { capi, pool } = await started;
  const connection = new pool.OpfsSAHPoolDb("/clips.db");
  try {
    for (const pragma of PRAGMAS) connection.exec(`PRAGMA ${pragma}`);
  } catch (error) {
    connection.close();
    throw error;
  }
  const statements = new Map<string, PreparedStatement>();

  const readRow = (statement: PreparedStatement) =>
    Array.from({ length: statement.columnCount }, (_, column) =>
      capi.sqlite3_column_type(statement, column) === capi.SQLITE_TEXT
        ? utf8.decode(statement.getBlob(column) ?? undefined)
        : statement.get(column),
    );

  const query = (sql: string, params: SqlValue[]) => {
    const statement = statements.get(sql) ?? connection.prepare(sql);
    statements.set(sql, statement);
    try {
      if (params.length > 0) statement.bind(params);
      const rows: unknown[][] = [];
      while (statement.step()) rows.push(readRow(statement));
      return rows;
    } finally {
      statement.reset(true);
    }
  };

  return proxy({ query, close: () => connection.close() });
};

/** The pool cannot rename, so the files move out of it, to the top of the page's file system. */
const setAside = async () => {
  const { pool } = await started;
  const root = await navigator.storage.getDirectory();
  const asideName = `${name}.unreadable-${Date.now()}`;
  const aside = await root.getDirectoryHandle(asideName, { create: true });

  for (const path of pool.getFileNames()) {
    const file = await aside.getFileHandle(path.slice(1), { create: true });
    const bytes = new Blob([pool.exportFile(path).slice()]);
    await bytes.stream().pipeTo(await file.createWritable());
    pool.unlink(path);
  }
};

const erase = async () => (await started).pool.wipeFiles();

const sqliteWorker = { open, setAside, erase };
export type SqliteWorker = typeof sqliteWorker;
expose(sqliteWorker);
