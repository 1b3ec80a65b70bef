import { and, eq, gte, lt, sql, type SQL } from "drizzle-orm";
import { clipKinds } from "../clips/clip";
import type { Find } from "../clips/find";
import { isAmong, selectRows } from "../database/bulk";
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
import { clipFinds, clips } from "./tables";

// What the hand-off reads, each within a turn of its own.

/** In characters, for one clip. A document can have more finds than the keyboard could show. */
const FINDS_LENGTH = 2_000;

const { deletedAt, syncState, nameUpdatedAt, ...liveColumns } = summaryColumns;
const liveHash = sql<string>`${clips.hash}`;

const isUpToKeyboard = eq(clips.expiresAt, UP_TO_KEYBOARD);

/** The clips that the keyboard has deleted and may yet restore. */
export const hiddenForKeyboard = (db: Queries) =>
  db
    .select({ id: clips.id, hash: liveHash, at: deletedAt })
    .from(clips)
    .where(isUpToKeyboard);

/** A longer text is given as null, and any other as it is stored. */
const columnsUpTo = (maxTextBytes: number) => ({
  ...liveColumns,
  hash: liveHash,
  text: sql<
    string | null
  >`iif(${clips.byteSize} <= ${maxTextBytes}, ${clips.text}, NULL)`,
  isScanned: clips.isScannedForFinds,
});

interface StoredRow {
  id: string;
  text: string | null;
  isScanned: boolean;
}

/** A clip that has not been scanned gets no list, so that it can be told from one with no finds. */
const withFinds = async <Row extends StoredRow>(db: Queries, rows: Row[]) => {
  const ids = rows.filter(({ isScanned }) => isScanned).map(({ id }) => id);
  const lists = new Map(
    ids.map((id) => [id, Array<Pick<Find, "type" | "value">>()]),
  );
  const { clipId, type, value } = clipFinds;
  const found = await selectRows(
    db,
    { id: clipId, type, value },
    sql`${clipFinds} WHERE ${isAmong(clipId, ids)} ORDER BY ${type} <> 'code', ${clipFinds.start}`,
  );

  for (const { id, ...find } of found) {
    const list = lists.get(id) ?? [];
    const length = [...list, find].reduce(
      (sum, it) => sum + it.value.length,
      0,
    );
    if (length <= FINDS_LENGTH) list.push(find);
  }
  return rows.map(({ isScanned, ...row }) => ({
    ...row,
    text: row.text && (JSON.parse(row.text) as string),
    finds: lists.get(row.id),
  }));
};

export const isAnyScanned = async (db: Queries, ids: string[]) =>
  (await db.$count(
    clips,
    and(isAmong(clips.id, ids), eq(clips.isScannedForFinds, true)),
  )) > 0;

interface NewestRequest {
  /** How many clips besides the pins. */
  limit: number;
  /** Adds images, files and Clip Finds. */
  isPro: boolean;
  maxTextBytes: number;
}

/** Reads only indexes and the rows that it returns, so its cost does not grow with the history. */
export const pinsAndNewest = async (
  db: Queries,
  { limit, isPro, maxTextBytes }: NewestRequest,
) => {
  const select = (clauses: SQL) =>
    selectRows(db, columnsUpTo(maxTextBytes), sql`${clips} WHERE ${clauses}`);

  const pins = await select(
    sql`${isPinned} ORDER BY ${clips.pinnedAt} DESC, ${clips.rank} DESC`,
  );
  const newest = await select(
    sql`${and(isUnpinned, isPro ? undefined : isText)} ORDER BY ${clips.rank} DESC LIMIT ${limit}`,
  );
  // The keyboard hides what it has deleted, and needs it for Undo.
  const rows = [...pins, ...newest, ...(await select(isUpToKeyboard))];

  return {
    clips: await withFinds(
      db,
      rows.map((row) => ({ ...row, isScanned: isPro && row.isScanned })),
    ),
    latestStamp: await readCounters(db, "latestStamp"),
    hasOlder:
      (await readCounters(db, ...clipKinds)) > pins.length + newest.length,
  };
};

/** A stretch of the history. A rank is a clip's place in it, and is greater for a newer one. */
export interface RankSpan {
  from: number;
  before: number;
}

const isInSpan = ({ from, before }: RankSpan) =>
  and(isLive, gte(clips.rank, from), lt(clips.rank, before));

/** The ranks of the span's newest clips, each with about as many bytes as there are to search. */
export const sizesInSpan = (
  db: Queries,
  span: RankSpan,
  limit: number,
  maxTextBytes: number,
) =>
  db.values<[rank: number, bytes: number]>(sql`
    SELECT ${clips.rank}, ifnull(length(${clips.name}), 0) +
      iif(${isText}, min(${clips.byteSize}, ${maxTextBytes}), 1 + length(${clips.preview}))
    FROM ${clips} WHERE ${isInSpan(span)} ORDER BY ${clips.rank} DESC LIMIT ${limit}`);

/** Newest first. Of a longer text, `head` is the start. */
export const clipsInSpan = async (
  db: Queries,
  span: RankSpan,
  maxTextBytes: number,
) => {
  // SQLite would end the text at a NUL.
  const head = sql<string | null>`iif(${clips.byteSize} > ${maxTextBytes},
    substr(replace(${clips.text}, '\\u0000', '\\u0020') ->> '$', 1, ${maxTextBytes}), NULL)`;
  const rows = await selectRows(
    db,
    { ...columnsUpTo(maxTextBytes), head },
    sql`${clips} WHERE ${isInSpan(span)} ORDER BY ${clips.rank} DESC`,
  );
  return withFinds(db, rows);
};
