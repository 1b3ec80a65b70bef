import { isAmong } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/database";
import { selectClips } from "@jackdaw/common/history/rows";
import { clips } from "@jackdaw/common/history/tables";
import { and, eq, isNull, lte, or, sql, type SQL } from "drizzle-orm";
import type { SessionContext } from "../context";
import { toChange } from "../merge";
import { BATCH_BYTES, firstBatch } from "./batching";

/** About what a clip takes in a change file besides its text. */
const ENTRY_BYTES = 200;

// Spelled as in the partial index, which SQLite uses only for the same words.
const isUnsent = sql`${clips.syncState} <> 'synced'`;

/** The next file's worth of changes. A clip waits for its Undo, its hold and its asset's upload. */
export const nextToSend = async (
  db: Queries,
  uploadedAssets: string[],
  now: number,
) => {
  const isReady = and(
    isNull(clips.deletedAt),
    or(isNull(clips.heldUntil), lte(clips.heldUntil, now)),
    or(isNull(clips.assetRef), isAmong(clips.assetRef, uploadedAssets)),
  );
  const waiting = await db
    .select({
      rank: clips.rank,
      byteSize: sql<number>`ifnull(octet_length(${clips.text}), 0) + ${ENTRY_BYTES}`,
    })
    .from(clips)
    .where(and(isUnsent, or(isNull(clips.hash), isReady)))
    .orderBy(clips.rank)
    .limit(Math.ceil(BATCH_BYTES / ENTRY_BYTES));

  const ranks = firstBatch(waiting).map(({ rank }) => rank);
  return (await selectClips(db, isAmong(clips.rank, ranks))).map(toChange);
};

/** Marks the pending clips as failed, unless the call was merely cut off by a stop or a lost network. */
export const markFailed = async (
  { database, library, network, signal }: SessionContext,
  condition?: SQL,
) => {
  if (signal.aborted || !network.isOnline()) return;

  const isPending = and(isUnsent, eq(clips.syncState, "pending"), condition);
  try {
    if ((await database.read((db) => db.$count(clips, isPending))) === 0)
      return;
    await library.change((_, db) =>
      db.update(clips).set({ syncState: "failed" }).where(isPending),
    );
  } catch {
    // On a full disk they stay pending, which is retried just the same.
  }
};
