import { and, desc, eq, lt, sql, type SQL } from "drizzle-orm";
import { clipKinds } from "../clips/clip";
import {
  MOST_COUNTED,
  type ClipCounts,
  type ClipPage,
  type Cursor,
} from "../clips/query";
import { FREE_CLIPS } from "../clips/tier";
import { inOrderOf, isAmong } from "../database/bulk";
import type { Queries } from "../database/connection";
import { findAmong } from "../search/results";
import type { Search } from "../search/search";
import { passes, type ClipFilter } from "./filter";
import {
  isLive,
  isPinned,
  isText,
  isUnpinned,
  readCounters,
  selectSummaries,
} from "./rows";
import type { Backlog } from "./searchIndex/backlog";
import { candidatesIn } from "./searchIndex/candidates";
import { countMatches, findBest } from "./searchIndex/finder";
import { rowsOf } from "./searchIndex/previews";
import { clips } from "./tables";

const START = {
  pinnedAt: Number.MAX_SAFE_INTEGER,
  rank: Number.MAX_SAFE_INTEGER,
};

const isFreeRecent = sql`${clips.rank} IN (
  SELECT rank FROM ${clips}
  WHERE ${isUnpinned} AND ${isText}
  ORDER BY rank DESC LIMIT ${FREE_CLIPS})`;

const isFree = sql`(${clips.rank} IN (SELECT rank FROM ${clips} WHERE ${isPinned}) OR ${isFreeRecent})`;

/** The clips that one query finds for one tier. */
export interface Listing {
  page: (after: Cursor | null, limit: number) => Promise<ClipPage>;
  /** Of all its clips, in order. Close matches count only where there are no others. */
  ids: () => Promise<string[]>;
  /** Of those that the free tier shows. */
  countFree: () => Promise<number>;
  /** Whatever the tier. It may stop at the limit. */
  countAll: (limit: number) => Promise<number>;
}

/** Pins first, then newest first. */
export const browsing = (
  db: Queries,
  isPro: boolean,
  filter: ClipFilter,
): Listing => {
  const fits = passes(filter);
  const select = async (
    limit: number,
    order: SQL,
    ...conditions: (SQL | undefined)[]
  ) =>
    limit > 0
      ? selectSummaries(
          db,
          sql`${and(...conditions)} ORDER BY ${order} LIMIT ${limit}`,
        )
      : [];

  return {
    page: async (after, limit) => {
      const { pinnedAt, rank } = after && "rank" in after ? after : START;
      const isPastPins = pinnedAt === null;
      const pins = await select(
        isPastPins ? 0 : limit,
        sql`${clips.pinnedAt} DESC, ${clips.rank} DESC`,
        isPinned,
        // Spelled so that SQLite reads the few pins, and not every clip of a device.
        fits && sql`(${fits}) IS TRUE`,
        sql`(${clips.pinnedAt}, ${clips.rank}) < (${pinnedAt}, ${rank})`,
      );
      const others = await select(
        filter.pinnedOnly ? 0 : limit - pins.length,
        desc(clips.rank),
        isPro ? isUnpinned : isFreeRecent,
        fits,
        lt(clips.rank, isPastPins ? rank : START.rank),
      );

      const rows = [...pins, ...others];
      const last = rows[limit - 1];
      return {
        clips: rows,
        next: last ? { pinnedAt: last.pinnedAt, rank: last.rank } : null,
      };
    },
    ids: async () => {
      const rows = await db
        .select({ id: clips.id })
        .from(clips)
        .where(and(fits, isPro ? isLive : isFree))
        .orderBy(desc(clips.pinnedAt), desc(clips.rank));
      return rows.map(({ id }) => id);
    },
    countFree: () => db.$count(clips, and(isFree, fits)),
    countAll: async (limit) => {
      const { kind, ...others } = filter;
      if (!Object.values(others).some(Boolean))
        return readCounters(db, ...(kind ? [kind] : clipKinds));
      return db.$count(
        sql`(SELECT 1 FROM ${clips} WHERE ${and(isLive, fits)} LIMIT ${limit})`,
      );
    },
  };
};

/** Best first. The free tier's few clips are searched by themselves, so no hidden one has a say. */
export const searching = (
  db: Queries,
  isPro: boolean,
  filter: ClipFilter,
  search: Search,
  backlog: Backlog,
): Listing => {
  const candidates = candidatesIn(db, filter, backlog);
  const find = async (limit: number) =>
    isPro
      ? findBest(db, candidates, search, limit)
      : findAmong(search, await candidates.where(isFree));

  return {
    page: async (after, limit) => {
      const start = after && "shown" in after ? after.shown : 0;
      const shown = start + limit;
      const results = await find(shown + 1);
      return {
        clips: await rowsOf(db, results.slice(start, shown)),
        next: results.length > shown ? { shown } : null,
      };
    },
    ids: async () => {
      const results = await find(Number.MAX_SAFE_INTEGER);
      const ranks = results
        .filter(({ isClose }) => isClose === results[0]?.isClose)
        .map(({ item }) => item.rank);
      const rows = await db
        .select({ id: clips.id, rank: clips.rank })
        .from(clips)
        .where(isAmong(clips.rank, ranks));
      return inOrderOf(ranks, "rank", rows).map(({ id }) => id);
    },
    countFree: async () =>
      (await candidates.where(isFree)).filter(({ text }) => search.judge(text))
        .length,
    countAll: (limit) => countMatches(candidates, search, limit),
  };
};

export const countsOf = async (
  { countFree, countAll }: Listing,
  isPro: boolean,
): Promise<ClipCounts> => {
  if (isPro) return { visible: await countAll(MOST_COUNTED + 1), hidden: 0 };

  const visible = await countFree();
  const all = await countAll(visible + MOST_COUNTED + 1);
  return { visible, hidden: Math.max(0, all - visible) };
};

export const isHiddenWithoutPro = async (db: Queries, id: string) =>
  (await db.$count(
    clips,
    and(eq(clips.id, id), isUnpinned, sql`NOT ${isFreeRecent}`),
  )) > 0;
