import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import {
  asideNames,
  type DatabaseFile,
  type SqlDriver,
} from "@jackdaw/common/database/driver";
import Sqlite, { type Statement } from "better-sqlite3";

/** Turns what a synchronous call throws into a rejection. */
const settle = <Result>(call: () => Result) =>
  new Promise<Result>((resolve) => resolve(call()));

const connect = (path: string): SqlDriver => {
  const connection = new Sqlite(path);
  const statements = new Map<string, Statement>();

  return {
    query: (sql, params) =>
      settle(() => {
        const statement = statements.get(sql) ?? connection.prepare(sql);
        statements.set(sql, statement);
        if (statement.reader) return statement.raw().all(params) as unknown[][];
        statement.run(params);
        return [];
      }),
    close: () => settle(() => void connection.close()),
  };
};

export const betterSqliteFile = (path: string): DatabaseFile => ({
  open: () => settle(() => connect(path)),
  setAside: async () => {
    for (const [from, to] of asideNames(path, Date.now()))
      if (existsSync(from)) await rename(from, to);
  },
});
