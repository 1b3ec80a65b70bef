import { PREVIEW_LENGTH } from "@jackdaw/common/clips/preview";
import type { ListedClip, Match } from "@jackdaw/common/clips/query";
import { isAmong } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { searchable } from "@jackdaw/common/search/fold";
import { merged } from "@jackdaw/common/search/highlight";
import type { Placed, Result } from "@jackdaw/common/search/results";
import { searchFor } from "@jackdaw/common/search/search";
import type { Span } from "@jackdaw/common/search/term";
import { byRank, selectSummaries } from "../rows";
import { clips } from "../tables";

const readTexts = (db: Queries, ranks: number[]) =>
  db
    .select({ rank: clips.rank, text: clips.text })
    .from(clips)
    .where(isAmong(clips.rank, ranks));

/** In characters. Folding moves a match by less than this in most texts. */
const DRIFT = 400;

/** A match that ends later in a preview would have nothing after it. */
const OPENING = PREVIEW_LENGTH - 40;

const earnsGrade = (
  { query, grade }: Match,
  name: string | null,
  text: string,
) =>
  (searchFor(query).judge(searchable(name, text))?.grade ?? Infinity) <= grade;

const around = (text: string, spans: Span[]) =>
  merged(
    spans.map(({ start, end }) => ({
      start: Math.max(0, start - DRIFT),
      end: end + DRIFT,
    })),
  )
    .map(({ start, end }) => text.slice(start, end))
    .join(" ");

/** The rows of these results, each with a preview that shows its match. A text is read only if need be. */
export const rowsOf = async (db: Queries, results: Result<Placed>[]) => {
  const ranks = results.map(({ item }) => item.rank);
  const summaries = byRank(
    await selectSummaries(db, isAmong(clips.rank, ranks)),
  );
  const found = results.flatMap(({ item, spans, query, grade, isClose }) => {
    const clip = summaries.get(item.rank);
    return clip ? { clip, spans, match: { query, grade, isClose } } : [];
  });

  const deep = found
    .filter(
      ({ clip, match }) =>
        !earnsGrade(match, clip.name, clip.preview.slice(0, OPENING)),
    )
    .map(({ clip }) => clip.rank);
  const texts = byRank(deep.length > 0 ? await readTexts(db, deep) : []);
  return found.map(({ clip, spans, match }): ListedClip => {
    const text = texts.get(clip.rank)?.text;
    if (!text) return { ...clip, match };

    const part = around(text, spans);
    const shown = earnsGrade(match, clip.name, part) ? part : text;
    return { ...clip, match, preview: excerpt(shown, match) };
  });
};
