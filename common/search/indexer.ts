import { and, eq, inArray, lte, sql } from "drizzle-orm";
import { isAmong, upsertAll } from "../database/bulk";
import type { Database, Queries } from "../database/database";
import { clipFinds } from "../finds/tables";
import { isLive } from "../history/rows";
import { clips } from "../history/tables";
import { createQueue } from "../system/queue";
import { gramText, pause, wordList, type SearchEntry } from "./entry";
import { searchEntries, searchQueue } from "./tables";

const BATCH_CLIPS = 500;
const BATCH_BYTES = 256 * 1024;
/** Taking one entry out, leaving no trace, costs about as much as putting this many in. */
const REMOVAL_COST = 200;
const MASS_DELETION = 20;

/** The oldest queued ranks, up to one batch. */
const takeBatch = async (db: Queries) => {
  const queued = await db
    .select({
      position: searchQueue.position,
      rank: searchQueue.rank,
      bytes: sql<number>`ifnull(octet_length(${clips.text}), 0) + ifnull(octet_length(${searchEntries.words}), 0) * ${REMOVAL_COST}`,
    })
    .from(searchQueue)
    .leftJoin(clips, eq(clips.rank, searchQueue.rank))
    .leftJoin(searchEntries, eq(searchEntries.rank, searchQueue.rank))
    .orderBy(searchQueue.position)
    .limit(BATCH_CLIPS);

  let total = 0;
  const last = queued.findIndex(({ bytes }) => (total += bytes) >= BATCH_BYTES);
  return last < 0 ? queued : queued.slice(0, last + 1);
};

const readSources = (db: Queries, ranks: number[]) =>
  db
    .select({
      rank: clips.rank,
      kind: clips.kind,
      text: clips.text,
      fileName: clips.fileName,
      finds: sql<
        string | null
      >`(SELECT group_concat(value, ' ') FROM ${clipFinds} WHERE clip_id = ${clips}.id)`,
    })
    .from(clips)
    .where(and(isAmong(clips.rank, ranks), isLive));

const except = (entries: SearchEntry[], others: SearchEntry[]) => {
  const byRank = new Map(others.map((other) => [other.rank, other]));
  return entries.filter(
    ({ rank, kind, words }) =>
      byRank.get(rank)?.words !== words || byRank.get(rank)?.kind !== kind,
  );
};

const gramRows = async (entries: SearchEntry[]) =>
  JSON.stringify(
    await Promise.all(
      entries.map(async (entry) => [entry.rank, await gramText(entry)]),
    ),
  );

/** After a mass deletion it is quicker to index the survivors afresh. */
const restartIfMostlyStale = async (db: Queries) => {
  const queuedRanks = db.select({ rank: searchQueue.rank }).from(searchQueue);
  const hasNoClip = sql`NOT EXISTS (SELECT 1 FROM ${clips} WHERE ${clips.rank} = ${searchEntries.rank} AND ${isLive})`;
  const stale = await db.$count(
    searchEntries,
    and(inArray(searchEntries.rank, queuedRanks), hasNoClip),
  );
  if (
    stale < MASS_DELETION ||
    stale * REMOVAL_COST < (await db.$count(searchEntries))
  )
    return;

  await db.run(
    sql`INSERT INTO search_grams (search_grams) VALUES ('delete-all')`,
  );
  await db.delete(searchEntries);
  await db.delete(searchQueue);
  await db.run(
    sql`INSERT INTO ${searchQueue} (rank) SELECT rank FROM ${clips} WHERE ${isLive}`,
  );
};

export type SearchIndex = ReturnType<typeof createSearchIndex>;

/** Keeps the index in step with the clips, apart from the saves, so that no save waits for it. */
export const createSearchIndex = (database: Database) => {
  const inTurn = createQueue();

  const indexBatch = async (ranks: number[], lastPosition: number) => {
    const indexed = await database.read((db) =>
      db.select().from(searchEntries).where(isAmong(searchEntries.rank, ranks)),
    );
    const sources = await database.read((db) => readSources(db, ranks));
    const wanted = await Promise.all(
      sources.map(async ({ rank, kind, ...texts }) => ({
        rank,
        kind,
        words: await wordList(Object.values(texts).join(" ")),
      })),
    );
    const [stale, fresh] = [except(indexed, wanted), except(wanted, indexed)];
    const [staleGrams, freshGrams] = [
      await gramRows(stale),
      await gramRows(fresh),
    ];

    await database.write(async (db) => {
      await db.run(sql`
        INSERT INTO search_grams (search_grams, rowid, grams)
        SELECT 'delete', value ->> 0, value ->> 1 FROM json_each(${staleGrams})`);
      await db.delete(searchEntries).where(
        isAmong(
          searchEntries.rank,
          stale.map(({ rank }) => rank),
        ),
      );
      await db.run(sql`
        INSERT INTO search_grams (rowid, grams)
        SELECT value ->> 0, value ->> 1 FROM json_each(${freshGrams})`);
      await upsertAll(db, searchEntries, searchEntries.rank, fresh);
      await db
        .delete(searchQueue)
        .where(lte(searchQueue.position, lastPosition));
    });
  };

  /** Resolves once every change made so far is in the index. */
  const catchUp = () =>
    inTurn(async () => {
      await database.write(restartIfMostlyStale);
      for (let round = 0; ; round += 1) {
        const batch = await database.read(takeBatch);
        const last = batch.at(-1);
        if (!last) return;

        if (round > 0) await pause();
        await indexBatch(
          batch.map(({ rank }) => rank),
          last.position,
        );
      }
    });

  return { catchUp };
};
