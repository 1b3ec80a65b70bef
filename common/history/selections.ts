import { and, desc, eq, lt, sql, type SQL } from "drizzle-orm";
import { clipKinds } from "../clips/clip";
import { isAmong } from "../database/bulk";
import type { Queries } from "../database/connection";
import {
  isLive,
  isPinned,
  isText,
  isUnpinned,
  readCounters,
  summaryColumns,
  UP_TO_KEYBOARD,
} from "./rows";
import { clips } from "./tables";

// What the keyboard's snapshot and the weekly summary read, each within a turn of its own.

const { deletedAt, syncState, ...liveColumns } = summaryColumns;
const liveHash = sql<string>`${clips.hash}`;

const isUpToKeyboard = eq(clips.expiresAt, UP_TO_KEYBOARD);

/** The clips that the keyboard has deleted and may yet restore. */
export const hiddenForKeyboard = (db: Queries) =>
  db
    .select({ id: clips.id, hash: liveHash, at: deletedAt })
    .from(clips)
    .where(isUpToKeyboard);

interface NewestRequest {
  /** How many clips besides the pins. */
  limit: number;
  withAssets: boolean;
  /** A longer text is given as null. */
  maxTextBytes: number;
}

/** Reads only indexes and the rows that it returns, so its cost does not grow with the history. */
export const pinsAndNewest = async (
  db: Queries,
  { limit, withAssets, maxTextBytes }: NewestRequest,
) => {
  const text: SQL<string | null> =
    sql`iif(${clips.byteSize} <= ${maxTextBytes}, ${clips.text}, NULL)`.mapWith(
      clips.text,
    );
  const select = (condition: SQL | undefined) =>
    db
      .select({ ...liveColumns, hash: liveHash, text })
      .from(clips)
      .where(condition);

  const pins = await select(isPinned).orderBy(
    desc(clips.pinnedAt),
    desc(clips.rank),
  );
  const newest = await select(and(isUnpinned, withAssets ? undefined : isText))
    .orderBy(desc(clips.rank))
    .limit(limit);

  return {
    // The keyboard hides what it has deleted, and needs it for Undo.
    clips: [...pins, ...newest, ...(await select(isUpToKeyboard))],
    latestStamp: await readCounters(db, "latestStamp"),
    hasOlder:
      (await readCounters(db, ...clipKinds)) > pins.length + newest.length,
  };
};

/** The previews of the newest text clips that were copied before a time. */
export const textsBefore = (db: Queries, time: number, limit: number) =>
  db
    .select({
      hash: liveHash,
      preview: clips.preview,
      copiedAt: clips.copiedAt,
    })
    .from(clips)
    .where(and(isLive, eq(clips.kind, "text"), lt(clips.copiedAt, time)))
    .orderBy(desc(clips.rank))
    .limit(limit);

export const areAllLive = async (db: Queries, texts: { hash: string }[]) => {
  const hashes = texts.map(({ hash }) => hash);
  const live = await db.$count(clips, and(isAmong(clips.hash, hashes), isLive));
  return live === hashes.length;
};
