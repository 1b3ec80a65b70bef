import { and, eq, isNotNull, isNull, lte, or, sql } from "drizzle-orm";
import type { Clip } from "../clips/clip";
import { isAmong } from "../database/bulk";
import type { Queries, Transaction } from "../database/connection";
import type { LibraryContext, LibraryEvents } from "./context";
import { selectClips, writeClips } from "./rows";
import { clips } from "./tables";

// Spelled as in the partial index, which SQLite uses only for the same words.
const isUnsent = sql`${clips.syncState} <> 'synced'`;

/** What sync does to clips. Each call joins a turn in which sync also keeps its own tables. */
export const createSyncing = (
  { assets, clock }: LibraryContext,
  events: LibraryEvents,
) => ({
  /** The clips and tombstones that have one of these ids or hashes. */
  find: (db: Queries, ids: string[], hashes: string[] = []): Promise<Clip[]> =>
    selectClips(db, or(isAmong(clips.id, ids), isAmong(clips.hash, hashes))),

  /** Oldest first. A clip waits for its Undo, its hold and its asset's upload. */
  readyToSend: (db: Queries, uploadedAssets: string[], limit: number) => {
    const isReady = and(
      isNull(clips.deletedAt),
      or(isNull(clips.heldUntil), lte(clips.heldUntil, clock.now())),
      or(isNull(clips.assetRef), isAmong(clips.assetRef, uploadedAssets)),
    );
    return db
      .select({
        id: clips.id,
        textBytes: sql<number>`ifnull(octet_length(${clips.text}), 0)`,
      })
      .from(clips)
      .where(and(isUnsent, or(isNull(clips.hash), isReady)))
      .orderBy(clips.rank)
      .limit(limit);
  },

  /** Images and files, newest first. */
  withAssets: async (db: Queries) => {
    const rows = await db
      .select({
        createdAt: clips.createdAt,
        assetRef: sql<string>`${clips.assetRef}`,
        byteSize: clips.byteSize,
        deletedAt: clips.deletedAt,
        syncState: clips.syncState,
      })
      .from(clips)
      .where(isNotNull(clips.assetRef));
    return rows.sort((a, b) => b.createdAt - a.createdAt);
  },

  /** Replaces the `stored` versions of clips, and adds those that have none. */
  storeMerged: async (db: Transaction, merged: Clip[], stored: Clip[]) => {
    if (merged.length === 0) return;

    const hashes = new Map(merged.map(({ id, hash }) => [id, hash]));
    const rehashed = stored
      .filter(({ id, hash }) => hashes.has(id) && hashes.get(id) !== hash)
      .map(({ id }) => id);
    // Hashes are unique, and one clip may take the hash that another gives up.
    await db
      .update(clips)
      .set({ hash: null })
      .where(isAmong(clips.id, rehashed));
    await writeClips(db, merged, clock.now());
    db.afterCommit(events.clips.emit);
  },

  storeAsset: async (db: Transaction, assetRef: string, bytes: Uint8Array) => {
    // Its clip may have been erased while it was on its way.
    if ((await db.$count(clips, eq(clips.assetRef, assetRef))) === 0) return;

    await assets.write(assetRef, bytes);
    db.afterCommit(() => events.asset.emit(assetRef));
  },

  mark: async (
    db: Transaction,
    ids: string[],
    syncState: "synced" | "pending",
  ) => {
    if (ids.length === 0) return;

    await db.update(clips).set({ syncState }).where(isAmong(clips.id, ids));
    db.afterCommit(() => events.syncState.emit(ids));
  },

  /** A failed clip shows as a pending one does, so nobody is told. */
  markFailed: async (db: Transaction, which: "all" | "assets") => {
    const isMeant = which === "all" ? undefined : isNotNull(clips.assetRef);
    await db
      .update(clips)
      .set({ syncState: "failed" })
      .where(and(isUnsent, eq(clips.syncState, "pending"), isMeant));
  },
});
