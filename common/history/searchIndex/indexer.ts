import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import type { Queries, Turns } from "@jackdaw/common/database/connection";
import type { Database } from "@jackdaw/common/database/database";
import { createQueue, pause } from "@jackdaw/common/system/tasks";
import { and, lte, sql } from "drizzle-orm";
import { isLive } from "../rows";
import { clipFinds, clips, searchEntries, searchQueue } from "../tables";
import { hasBacklog, nextBatch, restartIfMostlyStale } from "./backlog";
import { gramText, wordList, type SearchEntry } from "./entry";

// A find adds to an entry only if it is shorter than it was written, as 482913 is than 482 913.
const unwrittenFinds = sql<string | null>`(
  SELECT group_concat(value, ' ') FROM ${clipFinds}
  WHERE clip_id = ${clips}.id AND length(value) < "end" - start)`;

const readSources = (db: Queries, ranks: number[]) =>
  db
    .select({
      rank: clips.rank,
      kind: clips.kind,
      text: clips.text,
      fileName: clips.fileName,
      unwrittenFinds,
    })
    .from(clips)
    .where(and(isAmong(clips.rank, ranks), isLive));

const readEntries = (db: Queries, ranks: number[]) =>
  db.select().from(searchEntries).where(isAmong(searchEntries.rank, ranks));

const ranksOf = (rows: { rank: number }[]) => rows.map(({ rank }) => rank);

const except = (entries: SearchEntry[], others: SearchEntry[]) => {
  const byRank = new Map(others.map((other) => [other.rank, other]));
  return entries.filter(({ rank, kind, words }) => {
    const other = byRank.get(rank);
    return other?.words !== words || other.kind !== kind;
  });
};

const gramRows = async (entries: SearchEntry[]) => {
  const rows = entries.map(async (entry) => [
    entry.rank,
    await gramText(entry),
  ]);
  return sql`json_each(${JSON.stringify(await Promise.all(rows))})`;
};

const indexBatch = async (
  database: Turns,
  ranks: number[],
  lastPosition: number,
) => {
  const indexed = await database.read((db) => readEntries(db, ranks));
  const sources = await database.read((db) => readSources(db, ranks));
  const wanted = await Promise.all(
    sources.map(async ({ rank, kind, ...texts }) => ({
      rank,
      kind,
      words: await wordList(Object.values(texts).join(" ")),
    })),
  );
  const stale = except(indexed, wanted);
  const fresh = except(wanted, indexed);
  const staleGrams = await gramRows(stale);
  const freshGrams = await gramRows(fresh);

  await database.write(async (db) => {
    await db.run(sql`
        INSERT INTO search_grams (search_grams, rowid, grams)
        SELECT 'delete', value ->> 0, value ->> 1 FROM ${staleGrams}`);
    await db
      .delete(searchEntries)
      .where(isAmong(searchEntries.rank, ranksOf(stale)));
    await db.run(sql`
        INSERT INTO search_grams (rowid, grams)
        SELECT value ->> 0, value ->> 1 FROM ${freshGrams}`);
    await upsertAll(db, searchEntries, searchEntries.rank, fresh);
    await db.delete(searchQueue).where(lte(searchQueue.position, lastPosition));
  });
};

const indexBacklog = async (database: Turns) => {
  if (!(await database.read(hasBacklog))) return;

  await database.write(restartIfMostlyStale);
  for (let round = 0; ; round += 1) {
    const batch = await database.read(nextBatch);
    const last = batch.at(-1);
    if (!last) return;

    if (round > 0) await pause();
    await indexBatch(database, ranksOf(batch), last.position);
  }
};

export type SearchIndex = ReturnType<typeof createSearchIndex>;

/** Keeps the index in step with the clips, apart from the saves, so that no save waits for it. */
export const createSearchIndex = (database: Database) => {
  const inTurn = createQueue();

  return {
    /** Resolves once every change made so far is in the index. */
    catchUp: () => inTurn(() => database.inSeveralTurns(indexBacklog)),
  };
};
