import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { clipKinds } from "../clips/clip";

/** What is indexed for each live clip. `search_grams`, the FTS5 table, is made from these rows. */
export const searchEntries = sqliteTable("search_entries", {
  rank: integer("rank").primaryKey(),
  kind: text("kind", { enum: clipKinds }).notNull(),
  /** The distinct folded words of its text, file name and finds, one on each line. */
  words: text("words").notNull(),
});

/** Ranks whose entry is out of date. Triggers fill it, so that no writer can forget the index. */
export const searchQueue = sqliteTable("search_queue", {
  position: integer("position").primaryKey(),
  rank: integer("rank").notNull(),
});
