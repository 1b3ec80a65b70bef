import type { DatabaseFolder } from "@jackdaw/common/database/driver";
import { wrap } from "comlink";
import type { SqliteWorker } from "./sqliteWorker";

/** SQLite's wasm build in a worker, on the browser's private file system. One tab at a time may use it. */
export const wasmSqliteFolder = (name: string) => {
  const worker = wrap<SqliteWorker>(
    new Worker("/sqliteWorker.js", { type: "module", name }),
  );
  const folder: DatabaseFolder = {
    open: async (fileName) => {
      const connection = await worker.open(fileName);
      return {
        query: (sql, params) => connection.query(sql, params),
        close: () => connection.close(),
      };
    },
    list: () => worker.list(),
    readPart: (...part) => worker.readPart(...part),
    rename: (from, to) => worker.rename(from, to),
    remove: (fileName) => worker.remove(fileName),
  };
  return { ...folder, erase: () => worker.erase() };
};
