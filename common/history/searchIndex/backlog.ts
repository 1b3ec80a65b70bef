import type { Queries } from "@jackdaw/common/database/connection";
import { and, eq, inArray, sql } from "drizzle-orm";
import { isLive } from "../rows";
import { clips, searchEntries, searchQueue } from "../tables";

const BATCH_CLIPS = 500;
const BATCH_BYTES = 256 * 1024;
/** Taking one entry out, leaving no trace, costs about as much as putting this many in. */
const REMOVAL_COST = 200;
/** Fewer removals than this are never worth a fresh start. */
const MASS_DELETION = 20;

const work = sql<number>`
  ifnull(octet_length(${clips.text}), 0) +
  ifnull(octet_length(${searchEntries.words}), 0) * ${REMOVAL_COST}`;

export const hasBacklog = async (db: Queries) =>
  (await db.$count(searchQueue)) > 0;

/** The oldest queued ranks, as many as make one short turn on the database. */
export const nextBatch = async (db: Queries) => {
  const queued = await db
    .select({ position: searchQueue.position, rank: searchQueue.rank, work })
    .from(searchQueue)
    .leftJoin(clips, eq(clips.rank, searchQueue.rank))
    .leftJoin(searchEntries, eq(searchEntries.rank, searchQueue.rank))
    .orderBy(searchQueue.position)
    .limit(BATCH_CLIPS);

  let total = 0;
  const last = queued.findIndex((row) => (total += row.work) >= BATCH_BYTES);
  return last < 0 ? queued : queued.slice(0, last + 1);
};

/** After a mass deletion it is quicker to index the survivors afresh. */
export const restartIfMostlyStale = async (db: Queries) => {
  const queuedRanks = db.select({ rank: searchQueue.rank }).from(searchQueue);
  const isQueued = inArray(searchEntries.rank, queuedRanks);
  const hasNoClip = sql`NOT EXISTS (
    SELECT 1 FROM ${clips} WHERE ${clips.rank} = ${searchEntries.rank} AND ${isLive})`;
  const stale = await db.$count(searchEntries, and(isQueued, hasNoClip));
  if (stale < MASS_DELETION) return;
  if (stale * REMOVAL_COST < (await db.$count(searchEntries))) return;

  await db.run(
    sql`INSERT INTO search_grams (search_grams) VALUES ('delete-all')`,
  );
  await db.delete(searchEntries);
  await db.delete(searchQueue);
  await db.run(
    sql`INSERT INTO ${searchQueue} (rank) SELECT rank FROM ${clips} WHERE ${isLive}`,
  );
};
