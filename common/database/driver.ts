export type SqlValue = string | number | null;

/** One open SQLite connection. Calls never overlap. */
export interface SqlDriver {
  /** Runs one statement. Each row is an array of its columns' values. */
  query: (sql: string, params: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

/** The folder that holds the database, its log, and any damaged ones that were set aside. */
export interface DatabaseFolder {
  open: (name: string) => Promise<SqlDriver>;
  list: () => Promise<string[]>;
  /** Gives fewer bytes at the end of the file. */
  readPart: (
    name: string,
    start: number,
    length: number,
  ) => Promise<Uint8Array>;
  rename: (from: string, to: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

export const DATABASE_NAME = "clips.db";
