import { sql } from "drizzle-orm";
import { MEBIBYTE } from "../clips/limits";
import {
  DamageError,
  explain,
  takeTurnsOn,
  type Connection,
  type Queries,
  type Transaction,
  type Turns,
} from "./connection";
import { setAside } from "./damagedFiles";
import { DATABASE_NAME, type DatabaseFolder } from "./driver";
import migrations from "./migrations/statements.json";

export interface Database extends Connection {
  /** For work whose later turns rest on what its earlier ones read. It starts over after damage. */
  inSeveralTurns: <Result>(
    work: (turns: Turns) => Promise<Result>,
  ) => Promise<Result>;
}

/** The database was written by a later release, and is left untouched. */
export class NewerDatabaseError extends Error {}

const PRAGMAS = [
  "journal_mode = WAL",
  // A save that was acknowledged also survives a power cut.
  "synchronous = FULL",
  // Deleted text is overwritten, not just unlinked.
  "secure_delete = ON",
  // Temporary files would hold clip text outside the database.
  "temp_store = MEMORY",
];

/** The log is copied into the database at this size. SQLite's 4 MB would do so after each large commit. */
const LOG_BYTES = 24 * MEBIBYTE;

export const pragma = async (db: Queries, statement: string) => {
  const [row] = await db.values(sql.raw(`PRAGMA ${statement}`));
  return Number(row?.[0]);
};

const configure = async (db: Queries) => {
  for (const setting of PRAGMAS) await pragma(db, setting);
  const logPages = LOG_BYTES / (await pragma(db, "page_size"));
  await pragma(db, `wal_autocheckpoint = ${logPages}`);
};

const migrate = async (db: Queries) => {
  const version = await pragma(db, "user_version");
  if (version > migrations.length)
    throw new NewerDatabaseError(`Database version ${version}`);
  if (version === migrations.length) return;

  for (const statement of migrations.slice(version).flat())
    await db.run(sql.raw(statement));
  await pragma(db, `user_version = ${migrations.length}`);
};

type Salvage = (db: Transaction) => Promise<void>;

const connect = async (folder: DatabaseFolder, salvage: Salvage) => {
  const driver = await folder.open(DATABASE_NAME).catch(explain);
  const connection = takeTurnsOn(driver);
  try {
    await connection.read(configure);
    await connection.write((db) => migrate(db).then(() => salvage(db)));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
};

/**
 * Whenever work meets damage, the file is set aside and the work runs again on a new one.
 * `salvage` runs at every opening, before anything else, so it also follows a kill.
 */
export const openDatabase = async (
  folder: DatabaseFolder,
  salvage: Salvage,
): Promise<Database> => {
  let current: Promise<Connection> | null = null;

  // One that failed to open has closed itself.
  const close = async () =>
    current?.then(
      (opened) => opened.close(),
      () => undefined,
    );

  /** After a failure the next work tries again, by when a full disk may have room. */
  const reconnect = (after?: Promise<void>) =>
    (current = Promise.resolve(after)
      .then(() => connect(folder, salvage))
      .catch((error: unknown) => {
        if (!(error instanceof DamageError)) current = null;
        throw error;
      }));
  const connection = () => current ?? reconnect();

  const turnsOn = (used: Promise<Connection>): Turns => {
    const repairIfDamaged = async (error: unknown): Promise<never> => {
      if (error instanceof DamageError && used === current)
        await reconnect(close().then(() => setAside(folder)));
      throw error;
    };
    return {
      read: (work) =>
        used.then(({ read }) => read(work)).catch(repairIfDamaged),
      write: (work) =>
        used.then(({ write }) => write(work)).catch(repairIfDamaged),
    };
  };

  const inSeveralTurns: Database["inSeveralTurns"] = async (work) => {
    const used = connection();
    try {
      return await work(turnsOn(used));
    } catch (error) {
      if (used === current) throw error;
      return work(turnsOn(connection()));
    }
  };

  await inSeveralTurns(({ read }) => read(() => Promise.resolve()));
  return {
    inSeveralTurns,
    read: (work) => inSeveralTurns(({ read }) => read(work)),
    write: (work) => inSeveralTurns(({ write }) => write(work)),
    close,
  };
};
