import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { createQueue } from "../system/queue";
import type { DatabaseFile, SqlDriver, SqlValue } from "./driver";
import { migrate } from "./migrate";
import { inTransaction } from "./transaction";

export type Queries = SqliteRemoteDatabase;

type Turn = <Result>(work: (db: Queries) => Promise<Result>) => Promise<Result>;

/** Work takes turns on the one connection, so a turn must never wait for another turn. */
export interface Database {
  /** A turn outside any transaction. */
  read: Turn;
  /** A turn that commits whole or not at all. */
  write: Turn;
  close: () => Promise<void>;
  /** An unreadable database was set aside at this launch, and the user must be told. */
  wasSetAside: boolean;
}

const PRAGMAS = [
  "journal_mode = WAL",
  // A save that was acknowledged also survives a power cut.
  "synchronous = FULL",
  // Deleted text is overwritten, not just unlinked.
  "secure_delete = ON",
  // Temporary files would hold clip text outside the database.
  "temp_store = MEMORY",
];

const isUnreadable = (error: unknown) =>
  /not a database|malformed/i.test(String(error));

const connect = async (file: DatabaseFile) => {
  const driver = await file.open();
  try {
    for (const pragma of PRAGMAS) await driver.query(`PRAGMA ${pragma}`, []);
    await migrate(driver);
    await driver.query("SELECT id FROM clips ORDER BY rank DESC LIMIT 1", []);
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
};

const takingTurns = (driver: SqlDriver, wasSetAside: boolean): Database => {
  const inTurn = createQueue();
  const db = drizzle(async (sql, params: SqlValue[]) => ({
    rows: await driver.query(sql, params),
  }));
  return {
    read: (work) => inTurn(() => work(db)),
    write: (work) => inTurn(() => inTransaction(driver, () => work(db))),
    close: () => inTurn(driver.close),
    wasSetAside,
  };
};

export const openDatabase = async (file: DatabaseFile): Promise<Database> => {
  try {
    return takingTurns(await connect(file), false);
  } catch (error) {
    if (!isUnreadable(error)) throw error;
    await file.setAside();
    return takingTurns(await connect(file), true);
  }
};
