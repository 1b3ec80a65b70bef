// Keeps each clip's entry in step with it. That is quick, so a search can wait for it.
import {
  isAmong,
  rowsUpTo,
  selectEach,
  upsertAll,
} from "@jackdaw/common/database/bulk";
import type { Queries, Turns } from "@jackdaw/common/database/connection";
import { fold, withDecoded } from "@jackdaw/common/search/fold";
import { priorityOf } from "@jackdaw/common/search/results";
import { pause } from "@jackdaw/common/system/tasks";
import { and, eq, lte, max, sql } from "drizzle-orm";
import { byRank, isLive, ranksOf, summaryColumns } from "../rows";
import {
  clips,
  searchEntries,
  searchQueue,
  searchRetired,
  searchUnindexed,
  type SearchEntry,
} from "../tables";
import { clipTags } from "./tags";
import { mapPieces } from "./tokens";

// As much as makes one short turn on the database.
export const BATCH_CLIPS = 500;
export const BATCH_BYTES = 256 * 1024;

const entriesFor = async (database: Turns, ranks: number[]) => {
  const sources = await database.read((db) =>
    db
      .select({ ...summaryColumns, rank: clips.rank, text: clips.text })
      .from(clips)
      .where(and(isAmong(clips.rank, ranks), isLive)),
  );
  const entries = sources.map(async (clip): Promise<SearchEntry> => {
    const text = withDecoded(clip.name, clip.text ?? clip.fileName);
    return {
      rank: clip.rank,
      priority: priorityOf(clip),
      tags: clipTags(clip).join(""),
      text: (await mapPieces(text, fold)).join(""),
    };
  });
  return Promise.all(entries);
};

const except = (entries: SearchEntry[], others: SearchEntry[]) => {
  const known = byRank(others);
  return entries.filter(({ rank, priority, tags, text }) => {
    const other = known.get(rank);
    return (
      other?.text !== text || other.tags !== tags || other.priority !== priority
    );
  });
};

const replace = async (db: Queries, stale: number[], fresh: SearchEntry[]) => {
  const isStale = isAmong(searchEntries.rank, stale);
  await db.insert(searchRetired).select(
    db
      .select()
      .from(searchEntries)
      .where(and(isStale, sql`rank NOT IN ${searchUnindexed}`)),
  );
  await db.delete(searchEntries).where(isStale);
  await db.delete(searchUnindexed).where(isAmong(searchUnindexed.rank, stale));
  await upsertAll(db, searchEntries, searchEntries.rank, fresh);
  await db.run(
    sql`INSERT INTO ${searchUnindexed} ${selectEach(ranksOf(fresh))}`,
  );
};

/** The entries that these ranks should have, and the write that stores them. */
export const prepareEntries = async (database: Turns, ranks: number[]) => {
  const stored = await database.read((db) =>
    db.select().from(searchEntries).where(isAmong(searchEntries.rank, ranks)),
  );
  const entries = await entriesFor(database, ranks);
  const store = (db: Queries) =>
    replace(db, ranksOf(except(stored, entries)), except(entries, stored));
  return { entries, store };
};

const readQueue = (db: Queries) =>
  db
    .select({
      position: searchQueue.position,
      rank: searchQueue.rank,
      bytes: sql<number>`ifnull(octet_length(${clips.text}), 0)`,
    })
    .from(searchQueue)
    .leftJoin(clips, eq(clips.rank, searchQueue.rank))
    .orderBy(searchQueue.position)
    .limit(BATCH_CLIPS);

/** Stops at what is queued now, since a first sync can add clips as fast as they are dealt with. */
export const workOffQueue = async (database: Turns) => {
  const [queued] = await database.read((db) =>
    db.select({ end: max(searchQueue.position) }).from(searchQueue),
  );
  for (let turn = 0; ; turn += 1) {
    const batch = rowsUpTo(BATCH_BYTES, await database.read(readQueue));
    const last = batch.at(-1);
    if (!last) return;

    if (turn > 0) await pause();
    const { store } = await prepareEntries(database, ranksOf(batch));
    await database.write(async (db) => {
      await store(db);
      await db
        .delete(searchQueue)
        .where(lte(searchQueue.position, last.position));
    });
    if (last.position >= (queued?.end ?? 0)) return;
  }
};
