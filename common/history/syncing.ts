import {
  and,
  between,
  desc,
  eq,
  gte,
  isNotNull,
  isNull,
  not,
  or,
  sql,
} from "drizzle-orm";
import type { StoredClip } from "../clips/clip";
import { hasStemAmong, isAmong } from "../database/bulk";
import type { Queries, Transaction } from "../database/connection";
import type { LibraryContext, LibraryEvents } from "./context";
import { isOver, isUnerased, selectClips, writeClips } from "./rows";
import { clips } from "./tables";

// Spelled as in the partial index, which SQLite uses only for the same words.
const isUnsent = sql`${clips.syncState} <> 'synced'`;
const changedAt = sql`max(${clips.createdAt}, ${clips.updatedAt}, ${clips.pinUpdatedAt}, ${clips.nameUpdatedAt})`;

interface SendRequest {
  /** Those that are on this device, and not yet in the cloud. */
  unsentAssets: string[];
  /** Earlier changes are left out. */
  since: number;
  limit: number;
}

/** What sync does to clips. Each call joins a turn in which sync also keeps its own tables. */
export const createSyncing = (
  { assets, clock }: LibraryContext,
  events: LibraryEvents,
) => ({
  /** The clips and tombstones that have one of these ids. */
  find: (db: Queries, ids: string[]): Promise<StoredClip[]> =>
    selectClips(db, isAmong(clips.id, ids)),

  /** Those in one of these families, or with one of these hashes. */
  findRelated: (
    db: Queries,
    families: string[],
    hashes: string[],
  ): Promise<StoredClip[]> =>
    selectClips(
      db,
      or(hasStemAmong(clips.id, families), isAmong(clips.hash, hashes)),
    ),

  findStartingWith: (db: Queries, start: string): Promise<StoredClip[]> =>
    selectClips(db, between(clips.id, start, `${start}~`)),

  /** Leaves no tombstone. */
  drop: async (db: Transaction, ids: string[]) => {
    await db.delete(clips).where(isAmong(clips.id, ids));
  },

  /** Latest change first. A clip waits for its Undo, its hold and its asset's upload. */
  readyToSend: (db: Queries, { unsentAssets, since, limit }: SendRequest) => {
    const isReady = and(
      isNull(clips.deletedAt),
      or(isNull(clips.heldUntil), isOver(clips.heldUntil, clock.now())),
      or(isNull(clips.assetRef), not(isAmong(clips.assetRef, unsentAssets))),
    );
    return db
      .select({
        id: clips.id,
        textBytes: sql<number>`ifnull(octet_length(${clips.text}), 0)`,
      })
      .from(clips)
      .where(and(isUnsent, gte(changedAt, since), or(not(isUnerased), isReady)))
      .orderBy(desc(changedAt), desc(clips.rank))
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
  storeMerged: async (
    db: Transaction,
    merged: StoredClip[],
    stored: StoredClip[],
  ) => {
    if (merged.length === 0) return;

    const hashes = new Map(merged.map(({ id, hash }) => [id, hash]));
    const rehashed = stored
      .filter(({ id, hash }) => hashes.has(id) && hashes.get(id) !== hash)
      .map(({ id }) => id);
    // Hashes are unique, and one clip may take the hash that another gives up.
    if (rehashed.length > 0)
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
