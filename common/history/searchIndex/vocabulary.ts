// The words of all indexed clips, among which close matches look for what was meant.
import { selectEach } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import { pastFirstLetter } from "@jackdaw/common/search/spellings";
import { sql } from "drizzle-orm";

const each = (words: string[]) => selectEach([...new Set(words)]);

export const addWords = (db: Queries, words: string[]) =>
  db.run(sql`INSERT OR IGNORE INTO search_vocabulary ${each(words)}`);

export const dropUnusedWords = (db: Queries, words: string[]) =>
  db.run(sql`
    DELETE FROM search_vocabulary WHERE word IN (${each(words)})
    AND NOT EXISTS (SELECT 1 FROM search_words('"' || word || '"'))`);

export const clearWords = (db: Queries) =>
  db.run(sql`DELETE FROM search_vocabulary`);

/** Every word that can be a spelling of one of these. They come as one text, which is quicker than rows. */
export const wordsLike = async (db: Queries, typed: string[]) => {
  const [row] = await db.values<[string | null]>(sql`
    SELECT group_concat(word, ' ') FROM (
      SELECT word FROM (${each(typed.map((word) => word.charAt(0)))}) CROSS JOIN search_vocabulary
      WHERE word >= value AND word < char(unicode(value) + 1)
      UNION ALL
      SELECT word FROM search_vocabulary WHERE substr(word, 2) IN (${each(typed.flatMap(pastFirstLetter))}))`);
  return row?.[0]?.split(" ") ?? [];
};
