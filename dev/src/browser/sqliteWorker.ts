import type { SqlValue } from "@jackdaw/common/database/driver";
import initSqlite, { type PreparedStatement } from "@sqlite.org/sqlite-wasm";
import { expose, proxy } from "comlink";
import { holdLock } from "./webLock";

const PRAGMAS = [
  // The browser has no shared memory, and without it only a sole owner may keep a log.
  "locking_mode = EXCLUSIVE",
  // In a private window each read and write is a trip to another process, so they are made few:
  // large pages, and a cache of 2,048 of them.
  "page_size = 65536",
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

const open = async (fileName: string) => {
  const { capi, pool } = await started;
  const connection = new pool.OpfsSAHPoolDb(`/${fileName}`);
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

/** The pool cannot rename, so a file that is set aside moves out of it, to this folder. */
const asideFolder = navigator.storage
  .getDirectory()
  .then((root) => root.getDirectoryHandle(`${name}.aside`, { create: true }));

const listAside = async () => {
  const names: string[] = [];
  for await (const fileName of (await asideFolder).keys()) names.push(fileName);
  return names;
};

const list = async () => [
  ...(await started).pool.getFileNames().map((path) => path.slice(1)),
  ...(await listAside()),
];

const rename = async (from: string, to: string) => {
  const { pool } = await started;
  const file = await (await asideFolder).getFileHandle(to, { create: true });
  const bytes = new Blob([pool.exportFile(`/${from}`).slice()]);
  await bytes.stream().pipeTo(await file.createWritable());
  pool.unlink(`/${from}`);
};

const readPart = async (fileName: string, start: number, length: number) => {
  const handle = await (await asideFolder).getFileHandle(fileName);
  const part = (await handle.getFile()).slice(start, start + length);
  return new Uint8Array(await part.arrayBuffer());
};

const remove = async (fileName: string) =>
  (await asideFolder).removeEntry(fileName);

const erase = async () => {
  await (await started).pool.wipeFiles();
  await Promise.all((await listAside()).map(remove));
};

const sqliteWorker = { open, list, rename, readPart, remove, erase };
export type SqliteWorker = typeof sqliteWorker;
expose(sqliteWorker);
