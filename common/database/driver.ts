export type SqlValue = string | number | null;

/** One open SQLite connection. Calls never overlap. */
export interface SqlDriver {
  /** Runs one statement. Each row is an array of its columns' values. */
  query: (sql: string, params: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}

export interface DatabaseFile {
  open: () => Promise<SqlDriver>;
  /** Renames the closed database and its log, so that the next open starts afresh and nothing is lost. */
  setAside: () => Promise<void>;
}

/** The renames that set a database aside. Its log goes first, or a new database could inherit it. */
export const asideNames = (name: string, now: number) =>
  ["-wal", "-shm", ""].map(
    (suffix) => [name + suffix, `${name}.unreadable-${now}${suffix}`] as const,
  );
