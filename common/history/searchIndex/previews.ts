import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { PREVIEW_LENGTH } from "@jackdaw/common/clips/preview";
import { isAmong } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { fold } from "@jackdaw/common/search/match";
import { clips } from "../tables";

const readTexts = (db: Queries, ids: string[]) =>
  db
    .select({ id: clips.id, text: clips.text })
    .from(clips)
    .where(isAmong(clips.id, ids));

/** Moves each preview to its clip's first match. A text is read only if its preview falls short. */
export const showingMatches = async (
  db: Queries,
  found: ClipSummary[],
  words: readonly string[],
) => {
  const deepIds = found
    .filter(({ preview }) => {
      const opening = fold(preview.slice(0, PREVIEW_LENGTH / 2));
      return !words.some((word) => opening.includes(word));
    })
    .map(({ id }) => id);
  const deep = deepIds.length > 0 ? await readTexts(db, deepIds) : [];
  const texts = new Map(deep.map(({ id, text }) => [id, text]));

  return found.map((clip) => ({
    ...clip,
    preview: excerpt(texts.get(clip.id) ?? clip.preview, words),
  }));
};
