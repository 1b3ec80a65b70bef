// The parts of a query that reads entries, which it calls `entry`.
import type { Queries } from "@jackdaw/common/database/connection";
import type { Candidate } from "@jackdaw/common/search/results";
import type { Search } from "@jackdaw/common/search/search";
import { sql, type SQL } from "drizzle-orm";
import { passes, type ClipFilter } from "../filter";
import { clips, searchEntries } from "../tables";

/** Joins the entry at this rank, if its clip passes the filter. */
export const entryAt = (rank: SQL, filter: ClipFilter) => {
  const condition = passes(filter);
  return sql`
    ${condition && sql`CROSS JOIN ${clips} ON ${clips.rank} = ${rank} AND ${condition}`}
    CROSS JOIN ${searchEntries} AS entry ON entry.rank = ${rank}`;
};

// GLOB scans a long entry faster than instr does. In brackets, its wildcards are plain text.
export const holdsTerms = ({ terms }: Search) => {
  const [longest, ...others] = terms
    .map(({ text }) => `*${text.replace(/[*?[]/g, "[$&]")}*`)
    .sort((a, b) => b.length - a.length);
  // The longest rules out most entries, and spares them the subquery.
  return sql`(entry.text GLOB ${longest} AND NOT EXISTS (
    SELECT 1 FROM json_each(${JSON.stringify(others)}) WHERE entry.text NOT GLOB value))`;
};

export const readCandidates = async (db: Queries, source: SQL) => {
  const rows = await db.values<[number, number, string]>(
    sql`SELECT entry.rank, entry.priority, entry.text FROM ${source}`,
  );
  return rows.map(([rank, priority, text]): Candidate => ({
    rank,
    priority,
    text,
  }));
};
