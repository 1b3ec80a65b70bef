import { and, desc, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { SQLiteUpdateSetSource } from "drizzle-orm/sqlite-core";
import { nextStamp } from "../clips/changes";
import type { StoredClip } from "../clips/clip";
import type { Transaction } from "../database/connection";
import type { LibraryContext, LibraryEvents } from "./context";
import {
  isLive,
  isPinned,
  readCounters,
  selectClips,
  writeClips,
} from "./rows";
import { clips } from "./tables";

export type ClipWriter = ReturnType<typeof createClipWriter>;

/** The steps that changes are made of, inside one transaction. */
export const createClipWriter = (
  db: Transaction,
  { clock }: LibraryContext,
  events: LibraryEvents,
) => {
  const writeAll = async (changed: StoredClip[]) => {
    await writeClips(db, changed, clock.now());
    if (changed.length > 0) db.afterCommit(events.clips.emit);
  };
  const find = async (...conditions: SQL[]): Promise<StoredClip | undefined> =>
    (await selectClips(db, and(...conditions)))[0];

  return {
    stamp: async () =>
      nextStamp(clock.now(), await readCounters(db, "latestStamp")),
    findLive: (id: string) => find(eq(clips.id, id), isLive),
    findUnerased: (id: string) => find(eq(clips.id, id), isNotNull(clips.hash)),
    withHash: (hash: string) => find(eq(clips.hash, hash)),
    countPins: () => db.$count(clips, isPinned),
    /** In the order that they are shown. */
    pins: () =>
      db
        .select({ id: clips.id, pinnedAt: sql<number>`${clips.pinnedAt}` })
        .from(clips)
        .where(isPinned)
        .orderBy(desc(clips.pinnedAt), desc(clips.rank)),
    writeAll,
    write: (clip: StoredClip) => writeAll([clip]),
    /** Sets columns of any number of clips, without reading them. */
    update: async (
      values: SQLiteUpdateSetSource<typeof clips>,
      condition: SQL | undefined,
    ) => {
      await db.update(clips).set(values).where(condition);
      db.afterCommit(events.clips.emit);
    },
  };
};
