import { connectBetterSqlite } from "@jackdaw/desktop/src/main/storage/betterSqlite";

class NativeDatabase {
  async initAsync() {
    this.driver = await connectBetterSqlite(":memory:");
  }
  async prepareAsync(statement, sql) {
    statement.sql = sql;
  }
  closeAsync() {
    return this.driver.close();
  }
}

class NativeStatement {
  async runAsync({ driver }, values, blobs) {
    const [firstRowValues = [], ...rest] = await driver.query(
      this.sql,
      Object.values({ ...values, ...blobs }),
    );
    this.rest = rest;
    return { firstRowValues };
  }
  getAllAsync = async () => this.rest;
  getColumnNamesAsync = async () => [];
  finalizeAsync = async () => undefined;
}

/** The native half of expo-sqlite, on a real database in memory. */
export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: "/databases",
  ensureDatabasePathExistsAsync: async () => {
    const { Directory } = jest.requireActual("expo-file-system");
    new Directory("file:///databases").create({
      idempotent: true,
      intermediates: true,
    });
  },
};
