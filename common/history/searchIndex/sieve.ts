// Finds the unindexed clips that hold a search's terms letter for letter. That means reading them
// all, so it goes in steps, and each key goes on from what the keys before it ruled out.
import { selectEach } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import type { Search } from "@jackdaw/common/search/search";
import { sql, type SQL } from "drizzle-orm";
import type { ClipFilter } from "../filter";
import { searchUnindexed } from "../tables";
import { entryAt, holdsTerms } from "./entryRows";

/** As many entries as make one short turn on the database. */
const STEP_ENTRIES = 4_000;

/** Its ranks are newest first. */
export interface Sieve {
  search: Search;
  matching: number[];
  /** Older than those, and matches of a shorter query. */
  possible: number[];
  /** The entries before this rank are unread. Null once none is left. */
  unreadBefore: number | null;
}

export const startSieve = (search: Search, before: number | null): Sieve => ({
  search,
  matching: [],
  possible: [],
  unreadBefore: before,
});

/** Whether each text that holds the terms of `search` also holds this sieve's. */
export const isWiderThan = (search: Search, sieve: Sieve) =>
  sieve.search.terms.every(({ text }) =>
    search.terms.some((term) => term.text.includes(text)),
  );

export const narrowSieve = (wider: Sieve, search: Search): Sieve => ({
  ...startSieve(search, wider.unreadBefore),
  possible: wider.matching.concat(wider.possible),
});

export const isSifted = (sieve: Sieve, limit: number) =>
  sieve.matching.length >= limit ||
  (sieve.possible.length === 0 && sieve.unreadBefore === null);

/** Reads one step further, or until the sieve has this many matches. */
export const siftSome = async (
  db: Queries,
  filter: ClipFilter,
  sieve: Sieve,
  limit: number,
) => {
  const wanted = limit - sieve.matching.length;
  const sift = async (isInStep: SQL, stepEnd: SQL) => {
    const [[json, end] = ["[]", null]] = await db.values<
      [string, number | null]
    >(sql`
      SELECT json_group_array(rank), ${stepEnd} FROM (
        SELECT waiting.rank FROM ${searchUnindexed} AS waiting ${entryAt(sql`waiting.rank`, filter)}
        WHERE ${isInStep} AND ${holdsTerms(sieve.search)}
        ORDER BY waiting.rank DESC LIMIT ${wanted})`);
    const found = (JSON.parse(json) as number[]).sort((a, b) => b - a);
    sieve.matching = sieve.matching.concat(found);
    return found[wanted - 1] ?? end;
  };

  if (sieve.possible.length > 0) {
    const ranks = sieve.possible.slice(0, STEP_ENTRIES);
    const reached = await sift(
      sql`waiting.rank IN (${selectEach(ranks)})`,
      sql`${ranks.at(-1)}`,
    );
    sieve.possible = sieve.possible.filter((rank) => rank < Number(reached));
    return;
  }

  const end = sql`(
    SELECT rank FROM ${searchUnindexed} WHERE rank < ${sieve.unreadBefore}
    ORDER BY rank DESC LIMIT 1 OFFSET ${STEP_ENTRIES - 1})`;
  sieve.unreadBefore = await sift(
    sql`waiting.rank < ${sieve.unreadBefore} AND waiting.rank >= ifnull(${end}, 0)`,
    end,
  );
};
