import { eq, isNotNull, sql } from "drizzle-orm";
import { assetRefOf } from "../clips/assets";
import { clipKinds } from "../clips/clip";
import { MEBIBYTE } from "../clips/limits";
import type { Queries } from "../database/connection";
import { removeDamaged } from "../database/damagedFiles";
import { pragma } from "../database/database";
import type { LibraryContext } from "./context";
import { readCounters, type CounterName } from "./rows";
import { clips, counters } from "./tables";

/** A database of this size is written anew in about a frame. */
const SMALL_BYTES = 2 * MEBIBYTE;

const addTo = (db: Queries, name: CounterName, amount: number) =>
  db
    .update(counters)
    .set({ value: sql`value + ${amount}` })
    .where(eq(counters.name, name));

const emptyLog = (db: Queries) => pragma(db, "wal_checkpoint(TRUNCATE)");

/** Removes what this many erasures left on disk: assets, set-aside databases and SQLite's log. */
export const scrub = async (
  db: Queries,
  { assets, databaseFolder }: LibraryContext,
  erasures: number,
) => {
  const rows = await db
    .select({ assetRef: clips.assetRef })
    .from(clips)
    .where(isNotNull(clips.assetRef));
  const inUse = new Set(rows.map(({ assetRef }) => assetRef));
  for (const name of await assets.list()) {
    if (!inUse.has(assetRefOf(name))) await assets.remove(name);
  }

  await removeDamaged(databaseFolder);
  await emptyLog(db);
  await addTo(db, "erasuresSinceVacuum", erasures);
  await addTo(db, "erasures", -erasures);
};

/** True of a small history, and of one that has just lost most of its clips. */
export const isVacuumQuick = async (db: Queries) => {
  const bytes =
    (await pragma(db, "page_count")) * (await pragma(db, "page_size"));
  const erased = await readCounters(db, "erasuresSinceVacuum");
  return (
    bytes <= SMALL_BYTES || erased > (await readCounters(db, ...clipKinds))
  );
};

/**
 * `secure_delete` overwrites a row where it stands, but not the copies that SQLite left in the gaps
 * of other pages as it moved the row about. Only writing the file anew drops those, and shrinks it.
 */
export const vacuumIfDue = async (db: Queries) => {
  const erasures = await readCounters(db, "erasuresSinceVacuum");
  if (erasures === 0) return;

  await db.run(sql`VACUUM`);
  await emptyLog(db);
  await addTo(db, "erasuresSinceVacuum", -erasures);
};
