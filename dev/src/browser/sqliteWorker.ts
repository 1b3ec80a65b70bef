import type { SqlValue } from "@jackdaw/common/database/driver";
import initSqlite, {
  type PreparedStatement,
  type SAHPoolUtil,
} from "@sqlite.org/sqlite-wasm";
import { expose, proxy } from "comlink";

const FILE = "/clips.db";

// Each device has a worker of its own, named for its pool of files.
const poolReady = initSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({
    name: self.name,
    preserveOnInitFailure: true,
  }),
);

const run = (statement: PreparedStatement, params: SqlValue[]) => {
  try {
    if (params.length > 0) statement.bind(params);
    const rows: unknown[][] = [];
    while (statement.step()) rows.push(statement.get([]));
    return rows;
  } finally {
    statement.reset(true);
  }
};

const connect = (pool: SAHPoolUtil) => {
  const connection = new pool.OpfsSAHPoolDb(FILE);
  // The browser has no shared memory, and without it only a sole owner may keep a log.
  connection.exec("PRAGMA locking_mode = EXCLUSIVE");
  const statements = new Map<string, PreparedStatement>();

  return {
    query: (sql: string, params: SqlValue[]) => {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      return run(statement, params);
    },
    close: () => connection.close(),
  };
};

const sqliteWorker = {
  open: async () => proxy(connect(await poolReady)),
  /** The pool cannot rename, so the files move out of it, to the top of the page's file system. */
  setAside: async () => {
    const pool = await poolReady;
    const root = await navigator.storage.getDirectory();
    const aside = await root.getDirectoryHandle(
      `${self.name}.unreadable-${Date.now()}`,
      { create: true },
    );
    for (const path of pool.getFileNames()) {
      const file = await aside.getFileHandle(path.slice(1), { create: true });
      const bytes = new Blob([pool.exportFile(path).slice()]);
      await bytes.stream().pipeTo(await file.createWritable());
      pool.unlink(path);
    }
  },
  erase: async () => (await poolReady).wipeFiles(),
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
