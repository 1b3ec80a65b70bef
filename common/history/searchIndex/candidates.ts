import { selectEach } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import type { Lookup, Search } from "@jackdaw/common/search/search";
import { sql, type SQL } from "drizzle-orm";
import type { ClipFilter } from "../filter";
import { clips } from "../tables";
import type { Backlog } from "./backlog";
import { entryAt, holdsTerms, readCandidates } from "./entryRows";
import { expressionOf } from "./expressions";
import { rankOf } from "./tokens";

export type Candidates = ReturnType<typeof candidatesIn>;

/** The ways to read the entries of clips that pass a filter. */
export const candidatesIn = (
  db: Queries,
  filter: ClipFilter,
  unindexed: Backlog,
) => {
  const hits = (lookup: Lookup, except: Set<number>, limit: number) => {
    const { table, expression } = expressionOf(lookup, filter);
    const rank = rankOf(sql`hit.rowid`);
    return sql`${sql.raw(table)}(${expression}) AS hit ${entryAt(rank, filter)}
      WHERE ${rank} NOT IN (${selectEach([...except])})
      ORDER BY hit.rowid LIMIT ${limit}`;
  };

  return {
    where: (isWanted: SQL) =>
      readCandidates(
        db,
        sql`(SELECT rank FROM ${clips} WHERE ${isWanted}) AS chosen ${entryAt(sql`chosen.rank`, filter)}`,
      ),

    unindexed,

    /** In the order of results. */
    indexed: (...which: Parameters<typeof hits>) =>
      readCandidates(db, hits(...which)),

    /** The ranks of the same, and only the texts that do not hold the terms letter for letter. */
    indexedToCount: async (
      search: Search,
      ...which: Parameters<typeof hits>
    ) => {
      const [[ranks, doubtful] = ["[]", "[]"]] = await db.values<
        [string, string]
      >(sql`
        SELECT json_group_array(rank), json_group_array(text) FILTER (WHERE text IS NOT NULL) FROM (
          SELECT entry.rank, iif(${holdsTerms(search)}, NULL, entry.text) AS text FROM ${hits(...which)})`);
      return {
        ranks: JSON.parse(ranks) as number[],
        doubtful: JSON.parse(doubtful) as string[],
      };
    },
  };
};
