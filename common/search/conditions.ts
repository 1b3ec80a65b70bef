import { sql } from "drizzle-orm";
import type { ClipKind } from "../clips/clip";
import { clips } from "../history/tables";
import { gramQuery } from "./grams";
import { searchEntries } from "./tables";

const entryHasEvery = (words: readonly string[]) =>
  sql`NOT EXISTS (SELECT 1 FROM json_each(${JSON.stringify(words)}) WHERE instr(${searchEntries.words}, value) = 0)`;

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
