import { Directory, File, FileMode } from "expo-file-system";
import {
  defaultDatabaseDirectory,
  openDatabaseAsync,
  type SQLiteStatement,
} from "expo-sqlite";
import type {
  DatabaseFolder,
  SqlDriver,
} from "@jackdaw/common/database/driver";

const open = async (name: string): Promise<SqlDriver> => {
  // On closing, expo-sqlite would also finalize the statements that FTS5 keeps for itself.
  const connection = await openDatabaseAsync(name, {
    useNewConnection: true,
    finalizeUnusedStatementsBeforeClosing: false,
  });
  const statements = new Map<string, SQLiteStatement>();

  return {
    query: async (sql, params) => {
      const statement =
        statements.get(sql) ?? (await connection.prepareAsync(sql));
      statements.set(sql, statement);
      const result =
        await statement.executeForRawResultAsync<Record<string, unknown>>(
          params,
        );
      return result.getAllAsync();
    },
    close: async () => {
      // Finalizing repeats a statement's last error, which must not keep the file open.
      await Promise.allSettled(
        [...statements.values()].map((statement) => statement.finalizeAsync()),
      );
      await connection.closeAsync();
    },
  };
};

const directory = () =>
  new Directory(`file://${String(defaultDatabaseDirectory)}`);
const fileNamed = (name: string) => new File(directory(), name);

const readPart = (name: string, start: number, length: number) => {
  const handle = fileNamed(name).open(FileMode.ReadOnly);
  try {
    const available = Math.min(length, (handle.size ?? 0) - start);
    if (available <= 0) return new Uint8Array();
    handle.offset = start;
    return handle.readBytes(available);
  } finally {
    handle.close();
  }
};

export const expoSqliteFolder: DatabaseFolder = {
  open,
  list: () =>
    Promise.resolve(
      directory()
        .list()
        .map(({ name }) => name),
    ),
  readPart: (...part) => Promise.resolve(readPart(...part)),
  rename: (from, to) => fileNamed(from).move(fileNamed(to)),
  remove: (name) => {
    fileNamed(name).delete();
    return Promise.resolve();
  },
};
