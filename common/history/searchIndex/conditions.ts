import type { ClipKind } from "@jackdaw/common/clips/clip";
import { piecesOf } from "@jackdaw/common/search/pieces";
import { sql } from "drizzle-orm";
import { clips, searchEntries } from "../tables";
import { gramQuery } from "./grams";

/** In UTF-16 units. Even when all of it is escaped, it stays within SQLite's limit on patterns. */
const LONGEST_PATTERN = 10_000;

// GLOB scans a long entry faster than instr does. In brackets, its wildcards are plain text.
const patternsOf = (word: string) =>
  Array.from(
    piecesOf(word, LONGEST_PATTERN),
    (piece) => `*${piece.replace(/[*?[]/g, "[$&]")}*`,
  );

const entryHasEvery = (words: readonly string[]) => sql`NOT EXISTS (
  SELECT 1 FROM json_each(${JSON.stringify(words.flatMap(patternsOf))})
  WHERE ${searchEntries.words} NOT GLOB value)`;

/** Checks one clip. For the few clips that are pinned or free, that beats the index. */
export const clipHasEvery = (words: readonly string[]) =>
  sql`EXISTS (SELECT 1 FROM ${searchEntries} WHERE ${searchEntries.rank} = ${clips.rank} AND ${entryHasEvery(words)})`;

/** A FROM clause: the index proposes clips in the order of their rank, and their entries decide. */
export const indexedMatches = (
  words: readonly string[],
  kind: ClipKind | undefined,
) => sql`
  search_grams(${gramQuery(words, kind)})
  CROSS JOIN ${searchEntries} ON ${searchEntries.rank} = ${matchRank} AND ${entryHasEvery(words)}`;

export const matchRank = sql`search_grams.rowid`;
