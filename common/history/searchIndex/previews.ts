import type { ListedClip } from "@jackdaw/common/clips/query";
import { isAmong } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { searchable } from "@jackdaw/common/search/match";
import type { Placed, Result } from "@jackdaw/common/search/results";
import { searchFor } from "@jackdaw/common/search/search";
import { summaryColumns } from "../rows";
import { clips } from "../tables";
import { ranksOf } from "./entries";

const byRank = <Row extends { rank: number }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.rank, row]));

const readTexts = (db: Queries, ranks: number[]) =>
  db
    .select({ rank: clips.rank, text: clips.text })
    .from(clips)
    .where(isAmong(clips.rank, ranks));

const showsItsMatch = ({ name, preview, match }: Required<ListedClip>) =>
  (searchFor(match.query).judge(searchable(name, preview))?.grade ??
    Infinity) <= match.grade;

/** The rows of these results, each with a preview that shows its match. A text is read only if need be. */
export const rowsOf = async (db: Queries, results: Result<Placed>[]) => {
  const summaries = byRank(
    await db
      .select({ ...summaryColumns, rank: clips.rank })
      .from(clips)
      .where(
        isAmong(
          clips.rank,
          results.map(({ item }) => item.rank),
        ),
      ),
  );
  const rows = results.flatMap(({ item, query, grade, isClose }) => {
    const summary = summaries.get(item.rank);
    return summary ? { ...summary, match: { query, grade, isClose } } : [];
  });

  const deep = ranksOf(rows.filter((row) => !showsItsMatch(row)));
  const texts = byRank(deep.length > 0 ? await readTexts(db, deep) : []);
  return rows.map((row): ListedClip => {
    const text = texts.get(row.rank)?.text;
    return text ? { ...row, preview: excerpt(text, row.match) } : row;
  });
};
