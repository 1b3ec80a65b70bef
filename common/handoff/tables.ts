import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The inbox events that have been applied. Each is recorded in the transaction that applies it. */
export const inboxReceipts = sqliteTable(
  "inbox_receipts",
  { id: text("id").primaryKey(), at: integer("at").notNull() },
  (table) => [index("inbox_receipts_by_stamp").on(table.at)],
);
