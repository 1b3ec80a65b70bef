import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The inbox events that have been applied. Each is recorded in the transaction that applies it. */
export const inboxReceipts = sqliteTable(
  "inbox_receipts",
  { id: text("id").primaryKey(), at: integer("at").notNull() },
  (table) => [index("inbox_receipts_by_stamp").on(table.at)],
);

/** How the history is divided for the keyboard's search. Empty on a desktop, and without Pro. */
export const searchFiles = sqliteTable("search_files", {
  /** It holds the clips from this rank up to the next search file's. */
  firstRank: integer("first_rank").primaryKey(),
  /** To its clips, since it was written. */
  changes: integer("changes").notNull(),
  /** Null while it holds no clip. */
  hash: text("hash"),
  /** All that it needs in the archive. */
  files: text("files", { mode: "json" }).$type<string[]>().notNull(),
});
