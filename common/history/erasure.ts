import { millisecondsInHour } from "date-fns/constants";
import { and, gt, lt, lte, min, not } from "drizzle-orm";
import { deleted } from "../clips/changes";
import type { StoredClip } from "../clips/clip";
import { isAmong } from "../database/bulk";
import type { Queries } from "../database/connection";
import {
  isRestorable,
  isOver,
  isUnerased,
  selectClips,
  UP_TO_KEYBOARD,
  writeClips,
} from "./rows";
import { clips } from "./tables";

/** A Clear history can leave more than a phone has memory for. */
const TOMBSTONES_AT_ONCE = 1_000;

/** What sync remembers of purged tombstones. Each call joins the caller's transaction. */
export interface PurgeRecord {
  /** Of the tombstones whose time is up, the ids of those that may go. */
  choose: (db: Queries, due: StoredClip[]) => Promise<string[]>;
  find: (db: Queries, ids: string[]) => Promise<{ id: string }[]>;
}

/** Turns the deleted clips whose Undo has lapsed into tombstones. Returns how many. */
export const eraseLapsed = async (db: Queries, now: number) => {
  const lapsed = await selectClips(
    db,
    and(
      isRestorable,
      isOver(clips.expiresAt, now),
      lt(clips.expiresAt, UP_TO_KEYBOARD),
    ),
  );
  const tombstones = lapsed.map((clip) => deleted(clip, clip.deletedAt ?? now));
  await writeClips(db, tombstones, now);
  return tombstones.length;
};

/** One that may not go yet is offered again in an hour. */
export const purgeTombstones = async (
  db: Queries,
  now: number,
  { choose }: PurgeRecord,
) => {
  const isDue = and(lte(clips.expiresAt, now), not(isUnerased));
  for (;;) {
    const due = await selectClips(db, isDue).limit(TOMBSTONES_AT_ONCE);
    if (due.length === 0) return;

    await db.delete(clips).where(isAmong(clips.id, await choose(db, due)));
    const ids = due.map(({ id }) => id);
    await db
      .update(clips)
      .set({ expiresAt: now + millisecondsInHour })
      .where(isAmong(clips.id, ids));
  }
};

export const nextExpiry = async (db: Queries, now: number) => {
  const [row] = await db
    .select({ at: min(clips.expiresAt) })
    .from(clips)
    .where(gt(clips.expiresAt, now));
  return row?.at ?? Infinity;
};
