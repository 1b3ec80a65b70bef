import { addDays } from "date-fns/addDays";
import { millisecondsInHour } from "date-fns/constants";
import { inArray, notBetween, sql, sum, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import {
  clipKinds,
  isTextKind,
  type Clip,
  type StoredClip,
} from "../clips/clip";
import { HOLD_MS, TOMBSTONE_DAYS } from "../clips/limits";
import { previewOf } from "../clips/preview";
import { selectRows, upsertAll } from "../database/bulk";
import type { Queries } from "../database/connection";
import { clips, counters } from "./tables";

/** Room for clips that share one millisecond. Ranks stay safe integers until the year 2248. */
const RANKS_PER_MS = 1024;
export const LAST_RANKED_TIME = Number.MAX_SAFE_INTEGER / RANKS_PER_MS - 1;

// Spelled as in the partial indexes, which SQLite uses only for the same words.
export const isLive = sql`${clips.deletedAt} IS NULL`;
export const isPinned = sql`${isLive} AND ${clips.pinnedAt} IS NOT NULL`;
export const isUnpinned = sql`${isLive} AND ${clips.pinnedAt} IS NULL`;
/** Deleted, and within its Undo time. */
export const isRestorable = sql`${clips.deletedAt} IS NOT NULL AND ${clips.hash} IS NOT NULL`;
// The plus keeps SQLite reading in rank order, where the index of kinds would need a sort.
export const isText = inArray(
  sql`+${clips.kind}`,
  clipKinds.filter(isTextKind),
);

// The plus keeps SQLite off the index of hashes, where another one is far smaller.
export const isUnerased = sql`+${clips.hash} IS NOT NULL`;

/** The expiry of a clip whose Undo is the keyboard's. The app may be suspended while that is used. */
export const UP_TO_KEYBOARD = Number.MAX_SAFE_INTEGER;

/** A short wait that ends more than an hour from now began before the clock was set back. */
export const isOver = (until: SQLiteColumn, now: number) =>
  notBetween(until, now + 1, now + millisecondsInHour);

const sharedColumns = {
  id: clips.id,
  kind: clips.kind,
  fileName: clips.fileName,
  mimeType: clips.mimeType,
  byteSize: clips.byteSize,
  assetRef: clips.assetRef,
  hash: clips.hash,
  sourceDevice: clips.sourceDevice,
  createdAt: clips.createdAt,
  updatedAt: clips.updatedAt,
  deletedAt: clips.deletedAt,
  pinnedAt: clips.pinnedAt,
  pinUpdatedAt: clips.pinUpdatedAt,
  name: clips.name,
  nameUpdatedAt: clips.nameUpdatedAt,
  syncState: clips.syncState,
};

export const summaryColumns = {
  ...sharedColumns,
  preview: clips.preview,
  copiedAt: clips.copiedAt,
};

/** Rows for a list, given what follows `WHERE`. */
export const selectSummaries = (db: Queries, clauses: SQL) =>
  selectRows(
    db,
    { ...summaryColumns, rank: clips.rank },
    sql`${clips} WHERE ${clauses}`,
  );

export const textId = sql<string>`ifnull(${clips.textId}, CAST(${clips.updatedAt} AS TEXT))`;

export const selectClips = (db: Queries, condition: SQL | undefined) =>
  db
    .select({
      ...sharedColumns,
      text: clips.text,
      textId,
      removals: clips.removals,
    })
    .from(clips)
    .where(condition);

/** Gives each clip the rank it has, or the next free one in its millisecond. */
const createRanker = async (db: Queries, incoming: readonly Clip[]) => {
  const times = JSON.stringify([
    ...new Set(incoming.map((clip) => clip.createdAt)),
  ]);
  const neighbours = await db.values<[string, number, number]>(sql`
    SELECT ${clips.id}, ${clips.createdAt}, ${clips.rank} FROM json_each(${times}) CROSS JOIN ${clips}
    WHERE ${clips.rank} >= value * ${RANKS_PER_MS} AND ${clips.rank} < (value + 1) * ${RANKS_PER_MS}`);
  const kept = new Map(
    neighbours.map(([id, createdAt, rank]) => [`${id}@${createdAt}`, rank]),
  );
  const taken = new Set(kept.values());

  return ({ id, createdAt }: Clip) => {
    const keptRank = kept.get(`${id}@${createdAt}`);
    if (keptRank !== undefined) return keptRank;

    let rank = createdAt * RANKS_PER_MS;
    while (taken.has(rank)) rank += 1;
    if (rank >= (createdAt + 1) * RANKS_PER_MS)
      throw new RangeError("Too many clips in one millisecond");
    taken.add(rank);
    return rank;
  };
};

const expiryOf = ({ deletedAt, hash }: Clip, now: number) => {
  if (deletedAt === null) return null;
  return hash === null
    ? tombstoneExpiry(Math.min(deletedAt, now))
    : now + HOLD_MS;
};

export const tombstoneExpiry = (deletedAt: number) =>
  addDays(deletedAt, TOMBSTONE_DAYS).getTime();

export type LocalTimes = Pick<
  typeof clips.$inferSelect,
  "copiedAt" | "expiresAt" | "heldUntil"
>;

/** Inserts or replaces whole clips by id, in order, and works out the columns that they lack. */
export const writeClips = async (
  db: Queries,
  incoming: readonly (StoredClip & Partial<LocalTimes>)[],
  now: number,
) => {
  if (incoming.length === 0) return;

  const rankOf = await createRanker(db, incoming);
  const rows = incoming.map((clip) => ({
    copiedAt: Math.min(clip.createdAt, now),
    expiresAt: expiryOf(clip, now),
    ...clip,
    rank: rankOf(clip),
    preview: previewOf(clip),
  }));

  await upsertAll(db, clips, clips.id, rows, {
    copiedAt: sql`iif(created_at = excluded.created_at, copied_at, excluded.copied_at)`,
    expiresAt: sql`iif(deleted_at = excluded.deleted_at AND excluded.hash IS NOT NULL, expires_at, excluded.expires_at)`,
  });
};

export type CounterName = typeof counters.$inferSelect.name;

/** The sum of these counters. */
export const readCounters = async (db: Queries, ...names: CounterName[]) => {
  const [row] = await db
    .select({ total: sum(counters.value) })
    .from(counters)
    .where(inArray(counters.name, names));
  return Number(row?.total);
};

export const ranksOf = (rows: { rank: number }[]) =>
  rows.map(({ rank }) => rank);

export const byRank = <Row extends { rank: number }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.rank, row]));
