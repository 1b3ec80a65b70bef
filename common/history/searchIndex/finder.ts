// The index proposes clips, grade by grade, and common/search judges each. A search stops as soon
// as no clip that is still unread could enter its page.
import type { Queries } from "@jackdaw/common/database/connection";
import {
  closeSearchFor,
  FEW_MATCHES,
  wordsToRespell,
} from "@jackdaw/common/search/close";
import {
  bestClose,
  closeResult,
  compareExact,
  exactResult,
  MOST_CLOSE_MATCHES,
  type Candidate,
  type Placed,
  type Result,
} from "@jackdaw/common/search/results";
import {
  exactLookups,
  type Lookup,
  type Search,
} from "@jackdaw/common/search/search";
import { BEGINNING, INSIDE } from "@jackdaw/common/search/term";
import { ranksOf } from "../rows";
import type { Candidates } from "./candidates";
import { wordsLike } from "./vocabulary";

const FIRST_PLACE: Placed = { priority: -Infinity, rank: 0 };

/** Judges each clip once, however many lookups propose it. */
const createTally = (
  candidates: Candidates,
  judge: (placed: Placed, text: string) => Result<Placed> | null,
  seen = new Set<number>(),
) => {
  const results: Result<Placed>[] = [];
  const add = (proposed: Candidate[]) => {
    for (const { text, ...placed } of proposed) {
      const result = !seen.has(placed.rank) && judge(placed, text);
      if (result) results.push(result);
      seen.add(placed.rank);
    }
  };

  /** Gives the last clip that was read, or nothing once the lookup has no more. */
  const take = async (lookup: Lookup, count: number) => {
    const proposed = await candidates.indexed(lookup, seen, count);
    add(proposed);
    return proposed[count - 1];
  };
  return { results, add, take };
};

const findExact = async (
  candidates: Candidates,
  search: Search,
  limit: number,
) => {
  const { results, add, take } = createTally(candidates, (placed, text) =>
    exactResult(search, placed, text),
  );
  add(await candidates.unindexed.candidatesFor(search, limit));
  const lookups = exactLookups(search);

  /** How many places of the page a clip from here on could still take. */
  const roomAfter = (grade: number, item: Placed) =>
    limit -
    results.filter((result) => compareExact(result, { grade, item }) <= 0)
      .length;

  // Most queries find few clips, and then one wide lookup spares all the narrower ones.
  const isSmall = new Map<Lookup, boolean>();
  const isCovered = async (lookup: Lookup, grade: number) => {
    const wider = lookups
      .slice(grade)
      .filter(
        ({ fit, isLiteral }) =>
          fit === BEGINNING && isLiteral === lookup.isLiteral,
      );
    for (const other of [...wider.slice(-1), ...wider.slice(0, 1)]) {
      if (!isSmall.has(other)) isSmall.set(other, !(await take(other, limit)));
      if (isSmall.get(other)) return true;
    }
    return false;
  };

  for (const [grade, lookup] of lookups.entries()) {
    let room = roomAfter(grade, FIRST_PLACE);
    if (room <= 0) break;
    if (await isCovered(lookup, grade)) continue;

    for (let stride = 1; room > 0; stride *= 4) {
      const last = await take(lookup, room * stride);
      room = last ? roomAfter(grade, last) : 0;
    }
  }
  return results.sort(compareExact).slice(0, limit);
};

const findClose = async (
  db: Queries,
  candidates: Candidates,
  search: Search,
  exact: Result<Placed>[],
) => {
  const indexedWords = await wordsLike(db, wordsToRespell(search));
  const { atHand, wordsAtHand } = candidates.unindexed;
  const vocabulary = new Set(indexedWords.concat(wordsAtHand()));
  const close = closeSearchFor(search, vocabulary, exact.length > 0);
  const { results, add, take } = createTally(
    candidates,
    (placed, text) => closeResult(close, placed, text),
    new Set(exact.map(({ item }) => item.rank)),
  );
  add(atHand);
  const isFullBefore = (cost: number) =>
    results.filter((result) => result.cost < cost).length >= MOST_CLOSE_MATCHES;

  for (const lookups of close.lookups) {
    for (const [step, lookup] of lookups.entries()) {
      if (isFullBefore(lookup.cost)) break;
      const widest = lookups.at(-1) ?? lookup;
      if (step === 0 && !(await take(widest, 2 * MOST_CLOSE_MATCHES))) break;

      if ((await take(lookup, MOST_CLOSE_MATCHES)) && lookup.terms.length > 1)
        await take({ ...lookup, spread: "near" }, MOST_CLOSE_MATCHES);
    }
  }
  return bestClose(results);
};

/** At least the best `limit` results, if there are that many. */
export const findBest = async (
  db: Queries,
  candidates: Candidates,
  search: Search,
  limit: number,
) => {
  const enough = Math.max(limit, FEW_MATCHES);
  const exact = await findExact(candidates, search, enough);
  if (exact.length >= FEW_MATCHES) return exact;
  return [...exact, ...(await findClose(db, candidates, search, exact))];
};

/** How many clips match exactly, up to a limit. */
export const countMatches = async (
  candidates: Candidates,
  search: Search,
  limit: number,
) => {
  const lookup: Lookup = {
    spread: "anywhere",
    fit: INSIDE,
    terms: search.terms,
  };
  const { atHand, olderMatches } = candidates.unindexed;
  const older = await olderMatches(search, limit);
  const seen = new Set(ranksOf(atHand).concat(older));
  let count =
    atHand.filter(({ text }) => search.judge(text)).length + older.length;
  while (count < limit) {
    const { ranks, doubtful } = await candidates.indexedToCount(
      search,
      lookup,
      seen,
      limit,
    );
    count +=
      ranks.length - doubtful.filter((text) => !search.judge(text)).length;
    if (ranks.length < limit) break;
    ranks.forEach((rank) => seen.add(rank));
  }
  return Math.min(count, limit);
};
