import type { DatabaseFile } from "@jackdaw/common/database/driver";
import { wrap } from "comlink";
import type { SqliteWorker } from "./sqliteWorker";

/** SQLite's wasm build in a worker, on the browser's private file system. One tab at a time may use it. */
export const wasmSqliteFile = (name: string) => {
  const worker = wrap<SqliteWorker>(
    new Worker("/sqliteWorker.js", { type: "module", name }),
  );
  const file: DatabaseFile = {
    open: async () => {
      const connection = await worker.open();
      return {
        query: (sql, params) => connection.query(sql, params),
        close: () => connection.close(),
      };
    },
    setAside: () => worker.setAside(),
  };
  return { ...file, erase: () => worker.erase() };
};
