import { File } from "expo-file-system";
import {
  defaultDatabaseDirectory,
  openDatabaseAsync,
  type SQLiteStatement,
} from "expo-sqlite";
import {
  asideNames,
  type DatabaseFile,
  type SqlDriver,
} from "@jackdaw/common/database/driver";

const NAME = "clips.db";

const open = async (): Promise<SqlDriver> => {
  // On closing, expo-sqlite would also finalize the statements that FTS5 keeps for itself.
  const connection = await openDatabaseAsync(NAME, {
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

export const expoSqliteFile: DatabaseFile = {
  open,
  setAside: async () => {
    const fileNamed = (name: string) =>
      new File(`file://${String(defaultDatabaseDirectory)}`, name);
    for (const [from, to] of asideNames(NAME, Date.now())) {
      if (fileNamed(from).exists) await fileNamed(from).move(fileNamed(to));
    }
  },
};
