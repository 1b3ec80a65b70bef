import { selectEach } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import type { Candidate } from "@jackdaw/common/search/results";
import type { Lookup, Search } from "@jackdaw/common/search/search";
import { sql, type SQL } from "drizzle-orm";
import { passes, type ClipFilter } from "../filter";
import { clips, searchEntries, searchUnindexed } from "../tables";
import { expressionOf } from "./expressions";
import { rankOf } from "./tokens";

/** This many unindexed clips are judged one by one, and so are found just as indexed ones are. */
const MOST_AT_HAND = 200;

// GLOB scans a long entry faster than instr does. In brackets, its wildcards are plain text.
const holdsTerms = ({ terms }: Search) => {
  const patterns = terms.map(
    ({ text }) => `*${text.replace(/[*?[]/g, "[$&]")}*`,
  );
  return sql`NOT EXISTS (
    SELECT 1 FROM json_each(${JSON.stringify(patterns)}) WHERE entry.text NOT GLOB value)`;
};

export type Candidates = ReturnType<typeof candidatesIn>;

/** The ways to read the entries of clips that pass a filter. */
export const candidatesIn = (db: Queries, filter: ClipFilter) => {
  const condition = passes(filter);
  const entryAt = (rank: SQL) => sql`
    ${condition && sql`CROSS JOIN ${clips} ON ${clips.rank} = ${rank} AND ${condition}`}
    CROSS JOIN ${searchEntries} AS entry ON entry.rank = ${rank}`;

  const read = async (source: SQL, text = sql`entry.text`) => {
    const rows = await db.values<[number, number, string]>(
      sql`SELECT entry.rank, entry.priority, ${text} FROM ${source}`,
    );
    return rows.map(([rank, priority, text]): Candidate => ({
      rank,
      priority,
      text,
    }));
  };

  const newestUnindexed = (isWanted: SQL, limit: number) =>
    read(sql`${searchUnindexed} AS waiting ${entryAt(sql`waiting.rank`)}
      WHERE ${isWanted} ORDER BY waiting.rank DESC LIMIT ${limit}`);

  return {
    where: (isWanted: SQL) =>
      read(
        sql`(SELECT rank FROM ${clips} WHERE ${isWanted}) AS chosen ${entryAt(sql`chosen.rank`)}`,
      ),

    /** The newest few, and of any others those that hold the terms letter for letter. */
    unindexed: async (search: Search, limit: number) => {
      const atHand = await newestUnindexed(sql`true`, MOST_AT_HAND);
      const last = atHand[MOST_AT_HAND - 1];
      if (!last) return atHand;

      const isOlderMatch = sql`waiting.rank < ${last.rank} AND ${holdsTerms(search)}`;
      return [...atHand, ...(await newestUnindexed(isOlderMatch, limit))];
    },

    /** In the order of results. A text that is `surelyMatching` is left unread, and given as empty. */
    indexed: (
      lookup: Lookup,
      except: Set<number>,
      limit: number,
      surelyMatching?: Search,
    ) => {
      const { table, expression } = expressionOf(lookup, filter);
      const rank = rankOf(sql`hit.rowid`);
      return read(
        sql`${sql.raw(table)}(${expression}) AS hit ${entryAt(rank)}
          WHERE ${rank} NOT IN (${selectEach([...except])})
          ORDER BY hit.rowid LIMIT ${limit}`,
        surelyMatching &&
          sql`iif(${holdsTerms(surelyMatching)}, '', entry.text)`,
      );
    },
  };
};
