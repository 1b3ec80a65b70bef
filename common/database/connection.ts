import { DrizzleQueryError } from "drizzle-orm/errors";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { createQueue } from "../system/tasks";
import type { SqlDriver, SqlValue } from "./driver";

export type Queries = SqliteRemoteDatabase;

export interface Reading extends Queries {
  /** Another object after each write, so what was read under one still holds. */
  revision: object;
}

export interface Transaction extends Queries {
  /** A task runs once, however often it is given, and not at all after a rollback. */
  afterCommit: (task: () => void) => void;
}

/** Work takes turns on the one connection, so a turn must never wait for another turn. */
export interface Turns {
  /** A turn outside any transaction. */
  read: <Result>(work: (db: Reading) => Promise<Result>) => Promise<Result>;
  /** A turn that commits whole or not at all. */
  write: <Result>(
    work: (db: Transaction) => Promise<Result>,
  ) => Promise<Result>;
}

export interface Connection extends Turns {
  close: () => Promise<void>;
}

export class DamageError extends Error {}

// The three drivers agree on SQLite's messages, but not on how they give its codes.
const DAMAGE =
  /not a database|image is malformed|malformed database|corrupt|vtable constructor failed|file format/i;

/** Drops drizzle's own error, which quotes the query's values and so a clip's text. */
export const explain = (error: unknown): never => {
  const plain =
    error instanceof DrizzleQueryError ? new Error(String(error.cause)) : error;
  // SQLite does not notice a text whose end is lost, but it no longer parses as JSON.
  const isDamage = plain instanceof SyntaxError || DAMAGE.test(String(plain));
  throw isDamage ? new DamageError("The database is corrupt") : plain;
};

export const takeTurnsOn = (driver: SqlDriver): Connection => {
  const inTurn = createQueue();
  let tasks = new Set<() => void>();
  const db = Object.assign(
    drizzle(async (sql, params: SqlValue[]) => ({
      rows: await driver.query(sql, params),
    })),
    { revision: {}, afterCommit: (task: () => void) => void tasks.add(task) },
  );

  const commit: Turns["write"] = async (work) => {
    await driver.query("BEGIN IMMEDIATE", []);
    try {
      const result = await work(db);
      await driver.query("COMMIT", []);
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and that second error would hide the first.
      await driver.query("ROLLBACK", []).catch(() => undefined);
      throw error;
    }
  };

  return {
    read: (work) => inTurn(() => work(db)).catch(explain),
    write: (work) =>
      inTurn(async () => {
        tasks = new Set();
        db.revision = {};
        const result = await commit(work).catch(explain);
        tasks.forEach((task) => task());
        return result;
      }),
    close: () => inTurn(driver.close),
  };
};
