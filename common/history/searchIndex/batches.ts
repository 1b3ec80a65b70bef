// Puts entries into the FTS5 tables and takes retired ones out, one short turn at a time.
import { isAmong, rowsUpTo } from "@jackdaw/common/database/bulk";
import type { Queries, Turns } from "@jackdaw/common/database/connection";
import { desc, eq, sql } from "drizzle-orm";
import { ranksOf } from "../rows";
import {
  searchEntries,
  searchRetired,
  searchUnindexed,
  type SearchEntry,
} from "../tables";
import { BATCH_BYTES, BATCH_CLIPS, prepareEntries } from "./entries";
import { rowIdOf, tokensOf } from "./tokens";
import { addWords, clearWords, dropUnusedWords } from "./vocabulary";

/** Taking one entry out, leaving no trace, costs about as much as putting this many in. */
const REMOVAL_COST = 200;
/** Fewer removals than this are never worth a fresh start. */
const MASS_DELETION = 20;

const TABLES = ["words", "letters"] as const;
const tableOf = (name: (typeof TABLES)[number]) => sql.raw(`search_${name}`);

const prepareTokens = async (entries: SearchEntry[]) => {
  // FTS5 writes a new segment whenever a row id is lower than the last.
  const rows = await Promise.all(
    [...entries]
      .sort((a, b) => a.priority - b.priority || b.rank - a.rank)
      .map(async (entry) => ({ ...entry, ...(await tokensOf(entry)) })),
  );

  const give = async (db: Queries, command: "delete" | null) => {
    for (const name of TABLES) {
      const values = rows.map((row) => [row.priority, row.rank, row[name]]);
      await db.run(sql`
        INSERT INTO ${tableOf(name)} (${tableOf(name)}, rowid, tokens)
        SELECT ${command}, ${rowIdOf(sql`value ->> 0`, sql`value ->> 1`)}, value ->> 2
        FROM json_each(${JSON.stringify(values)})`);
    }
  };
  return { give, words: [...new Set(rows.flatMap((row) => row.vocabulary))] };
};

const readUnindexed = (db: Queries) =>
  db
    .select({
      rank: searchUnindexed.rank,
      bytes: sql<number>`octet_length(${searchEntries.text})`,
    })
    .from(searchUnindexed)
    .crossJoin(searchEntries)
    .where(eq(searchEntries.rank, searchUnindexed.rank))
    .orderBy(desc(searchUnindexed.rank))
    .limit(BATCH_CLIPS);

/** Newest first. False if there was nothing to add. */
export const addBatch = async (database: Turns) => {
  const ranks = ranksOf(
    rowsUpTo(BATCH_BYTES, await database.read(readUnindexed)),
  );
  if (ranks.length === 0) return false;

  // An earlier release may have left these entries in another form.
  const { entries, store } = await prepareEntries(database, ranks);
  const { give, words } = await prepareTokens(entries);
  await database.write(async (db) => {
    await store(db);
    await give(db, null);
    await addWords(db, words);
    await db
      .delete(searchUnindexed)
      .where(isAmong(searchUnindexed.rank, ranks));
  });
  return true;
};

const readRetired = (db: Queries) =>
  db
    .select({
      rank: searchRetired.rank,
      bytes: sql<number>`octet_length(${searchRetired.text}) * ${REMOVAL_COST}`,
    })
    .from(searchRetired)
    .limit(MASS_DELETION);

const isMostlyStale = async (db: Queries) =>
  (await db.$count(searchRetired)) * REMOVAL_COST >=
  (await db.$count(searchEntries));

const startAfresh = async (db: Queries) => {
  for (const table of TABLES.map(tableOf))
    await db.run(sql`INSERT INTO ${table} (${table}) VALUES ('delete-all')`);
  await clearWords(db);
  await db.delete(searchRetired);
  await db.run(
    sql`INSERT OR IGNORE INTO ${searchUnindexed} SELECT rank FROM ${searchEntries}`,
  );
};

/** False if there was nothing to remove. After a mass deletion it is quicker to index the survivors afresh. */
export const removeBatch = async (database: Turns) => {
  const waiting = await database.read(readRetired);
  if (waiting.length === 0) return false;
  if (
    waiting.length === MASS_DELETION &&
    (await database.read(isMostlyStale))
  ) {
    await database.write(startAfresh);
    return true;
  }

  const isInBatch = isAmong(
    searchRetired.rank,
    ranksOf(rowsUpTo(BATCH_BYTES, waiting)),
  );
  const { give, words } = await prepareTokens(
    await database.read((db) =>
      db.select().from(searchRetired).where(isInBatch),
    ),
  );
  await database.write(async (db) => {
    await give(db, "delete");
    await dropUnusedWords(db, words);
    await db.delete(searchRetired).where(isInBatch);
  });
  return true;
};
