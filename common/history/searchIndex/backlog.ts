// The clips that await indexing, as searches see them. What one search reads of them serves the
// next, until anything is written.
import { selectEach } from "@jackdaw/common/database/bulk";
import type { Queries, Reading } from "@jackdaw/common/database/connection";
import { vocabularyOfAll } from "@jackdaw/common/search/results";
import type { Search } from "@jackdaw/common/search/search";
import { sql } from "drizzle-orm";
import type { ClipFilter } from "../filter";
import { searchQueue, searchUnindexed } from "../tables";
import { entryAt, readCandidates } from "./entryRows";
import {
  isSifted,
  isWiderThan,
  narrowSieve,
  siftSome,
  startSieve,
  type Sieve,
} from "./sieve";

/** This many unindexed clips are judged one by one, and so are found just as indexed ones are. */
const MOST_AT_HAND = 200;
/** One for each of the latest keys. */
const MOST_SIEVES = 12;

export type Backlog = Awaited<ReturnType<typeof readBacklog>>;

const readBacklog = async (db: Queries, filter: ClipFilter) => {
  /** Some entries are older than their clips. */
  const isBehind = (await db.$count(searchQueue)) > 0;
  const atHand = await readCandidates(
    db,
    sql`${searchUnindexed} AS waiting ${entryAt(sql`waiting.rank`, filter)}
      ORDER BY waiting.rank DESC LIMIT ${MOST_AT_HAND}`,
  );
  let words: string[] | undefined;
  const wordsAtHand = () => (words ??= [...new Set(vocabularyOfAll(atHand))]);

  let sieves: Sieve[] = [];
  const sieveFor = (search: Search) => {
    const wider = sieves.filter((sieve) => isWiderThan(search, sieve));
    const same = wider.find((sieve) => sieve.search.query === search.query);
    if (same) return same;

    const sieve = wider[0]
      ? narrowSieve(wider[0], search)
      : startSieve(search, atHand[MOST_AT_HAND - 1]?.rank ?? null);
    sieves = [sieve, ...sieves].slice(0, MOST_SIEVES);
    return sieve;
  };

  /** Takes at most one step toward this many older matches. True once none is left to take. */
  const siftToward = async (search: Search, limit: number) => {
    const sieve = sieveFor(search);
    if (!isSifted(sieve, limit)) await siftSome(db, filter, sieve, limit);
    return isSifted(sieve, limit);
  };

  /** The ranks of the clips beyond those at hand that hold the terms letter for letter. */
  const olderMatches = async (search: Search, limit: number) => {
    while (!(await siftToward(search, limit)));
    return sieveFor(search).matching.slice(0, limit);
  };

  const candidatesFor = async (search: Search, limit: number) => {
    const ranks = await olderMatches(search, limit);
    if (ranks.length === 0) return atHand;

    const source = sql`(${selectEach(ranks)}) AS chosen ${entryAt(sql`chosen.value`, filter)}`;
    return atHand.concat(await readCandidates(db, source));
  };

  return {
    isBehind,
    atHand,
    wordsAtHand,
    siftToward,
    olderMatches,
    candidatesFor,
  };
};

/** Gives the backlog of the clips that pass a filter. */
export const createBacklogReader = () => {
  let last: { revision: object; key: string; backlog: Backlog } | undefined;

  return async (db: Reading, filter: ClipFilter) => {
    const { revision } = db;
    const key = JSON.stringify(filter);
    if (last?.revision !== revision || last.key !== key)
      last = { revision, key, backlog: await readBacklog(db, filter) };
    return last.backlog;
  };
};
