import { and, desc, eq, lt, sql, type SQL } from "drizzle-orm";
import { clipKinds } from "../clips/clip";
import {
  MOST_COUNTED,
  type ClipCounts,
  type ClipPage,
  type ClipQuery,
  type Cursor,
  type PageRequest,
} from "../clips/query";
import { FREE_CLIPS } from "../clips/tier";
import type { Queries } from "../database/connection";
import { wordsOf } from "../search/match";
import {
  isPinned,
  isText,
  isUnpinned,
  readCounters,
  summaryColumns,
} from "./rows";
import {
  clipHasEvery,
  indexedMatches,
  matchRank,
} from "./searchIndex/conditions";
import { showingMatches } from "./searchIndex/previews";
import { clips } from "./tables";

const PAGE_SIZE = 50;
const START: Cursor = {
  pinnedAt: Number.MAX_SAFE_INTEGER,
  rank: Number.MAX_SAFE_INTEGER,
};

const isFreeRecent = sql`${clips.rank} IN (
  SELECT rank FROM ${clips}
  WHERE ${isUnpinned} AND ${isText}
  ORDER BY rank DESC LIMIT ${FREE_CLIPS})`;

/** The clips that one query finds for one tier, a page at a time. */
export const createListing = (
  db: Queries,
  isPro: boolean,
  { search = "", kind, pinnedOnly }: ClipQuery,
) => {
  const words = wordsOf(search);
  const isSearch = words.length > 0;
  const fits = and(
    kind && eq(clips.kind, kind),
    isSearch ? clipHasEvery(words) : undefined,
  );

  const select = (...conditions: (SQL | undefined)[]) =>
    db
      .select({ ...summaryColumns, rank: clips.rank })
      .from(clips)
      .where(and(...conditions));

  const pinsAfter = ({ pinnedAt, rank }: Cursor, limit: number) =>
    select(
      isPinned,
      fits,
      sql`(${clips.pinnedAt}, ${clips.rank}) < (${pinnedAt}, ${rank})`,
    )
      .orderBy(desc(clips.pinnedAt), desc(clips.rank))
      .limit(limit);

  // Drivers bind numbers as floats, and FTS5 seeks only to an integer.
  const isIndexedBelow = (rank: number, limit: number) => sql`${clips.rank} IN (
    SELECT ${matchRank} FROM ${indexedMatches(words, kind)}
    CROSS JOIN ${clips} ON ${clips.rank} = ${matchRank}
    WHERE ${matchRank} < CAST(${rank} AS INTEGER) AND ${isUnpinned}
    ORDER BY ${matchRank} DESC LIMIT ${limit})`;

  const unpinnedBelow = (rank: number, limit: number) => {
    const condition =
      isPro && isSearch
        ? isIndexedBelow(rank, limit)
        : and(isPro ? isUnpinned : isFreeRecent, fits, lt(clips.rank, rank));
    return select(condition).orderBy(desc(clips.rank)).limit(limit);
  };

  const page = async ({
    after,
    limit = PAGE_SIZE,
  }: PageRequest): Promise<ClipPage> => {
    const cursor = after ?? START;
    const isPastPins = cursor.pinnedAt === null;
    const pins = isPastPins ? [] : await pinsAfter(cursor, limit);
    const { rank } = isPastPins ? cursor : START;
    const room = pinnedOnly ? 0 : limit - pins.length;
    const rows = [...pins, ...(await unpinnedBelow(rank, room))];

    const last = rows[limit - 1];
    return {
      clips: isSearch ? await showingMatches(db, rows, words) : rows,
      next: last ? { pinnedAt: last.pinnedAt, rank: last.rank } : null,
    };
  };

  const countLive = async (limit: number) => {
    if (!isSearch) return readCounters(db, ...(kind ? [kind] : clipKinds));
    return db.$count(
      sql`(SELECT 1 FROM ${indexedMatches(words, kind)} LIMIT ${limit})`,
    );
  };

  const count = async (): Promise<ClipCounts> => {
    if (isPro && !pinnedOnly)
      return { visible: await countLive(MOST_COUNTED + 1), hidden: 0 };

    const pins = await db.$count(clips, and(isPinned, fits));
    if (pinnedOnly) return { visible: pins, hidden: 0 };

    const visible = pins + (await db.$count(clips, and(isFreeRecent, fits)));
    return {
      visible,
      hidden: (await countLive(visible + MOST_COUNTED + 1)) - visible,
    };
  };

  return { page, count };
};

export const isHiddenWithoutPro = async (db: Queries, id: string) =>
  (await db.$count(
    clips,
    and(eq(clips.id, id), isUnpinned, sql`NOT ${isFreeRecent}`),
  )) > 0;
