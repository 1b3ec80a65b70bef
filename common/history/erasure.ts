import {
  and,
  eq,
  gt,
  isNotNull,
  isNull,
  lte,
  min,
  notExists,
  or,
  sql,
} from "drizzle-orm";
import { assetRefOf } from "../clips/assets";
import { erasedAt } from "../clips/changes";
import { nextStamp } from "../clips/stamp";
import type { Queries } from "../database/database";
import { syncCopies, syncFiles, syncPurged } from "../sync/tables";
import type { Folder } from "../system/folder";
import { selectClips, writeClips } from "./rows";
import { clips, counters } from "./tables";

// The plus keeps SQLite on the small index of expiry times, and off the index of hashes.
const hash = sql`+${clips.hash}`;

/** Turns the deleted clips whose Undo has lapsed into tombstones. Returns how many. */
export const eraseLapsed = async (db: Queries, now: number) => {
  const lapsed = await selectClips(
    db,
    and(lte(clips.expiresAt, now), isNotNull(hash)),
  );
  const tombstones = lapsed.map((clip) => ({
    ...clip,
    ...erasedAt(nextStamp(clip.deletedAt ?? now, clip.updatedAt)),
  }));
  await writeClips(db, tombstones, now);
  return tombstones.length;
};

/** A tombstone outlives its time while it is unsent and the cloud still holds the clip. */
export const purgeTombstones = async (db: Queries, now: number) => {
  const cloudCopies = db
    .select()
    .from(syncCopies)
    .where(eq(syncCopies.clipId, clips.id));
  const isDue = and(
    lte(clips.expiresAt, now),
    isNull(hash),
    or(eq(clips.syncState, "synced"), notExists(cloudCopies)),
  );

  await db.run(sql`
    INSERT OR REPLACE INTO ${syncPurged} SELECT ${clips.id}, ${clips.updatedAt} FROM ${clips}
    WHERE ${isDue} AND EXISTS (SELECT 1 FROM ${syncFiles})`);
  await db.delete(clips).where(isDue);
};

export const nextExpiry = async (db: Queries, now: number) => {
  const [row] = await db
    .select({ at: min(clips.expiresAt) })
    .from(clips)
    .where(gt(clips.expiresAt, now));
  return row?.at ?? Infinity;
};

/** Removes what this many erasures left on disk: their assets, and their pages in SQLite's log. */
export const scrub = async (db: Queries, assets: Folder, erasures: number) => {
  const rows = await db
    .select({ assetRef: clips.assetRef })
    .from(clips)
    .where(isNotNull(clips.assetRef));
  const inUse = new Set(rows.map(({ assetRef }) => assetRef));
  for (const name of await assets.list()) {
    if (!inUse.has(assetRefOf(name))) await assets.remove(name);
  }

  await db.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  await db
    .update(counters)
    .set({ value: sql`value - ${erasures}` })
    .where(eq(counters.name, "erasures"));
};
