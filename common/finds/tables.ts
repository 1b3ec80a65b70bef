import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { findTypes } from "./find";

/** Triggers remove a clip's finds when its content changes, and index the ones that are added. */
export const clipFinds = sqliteTable(
  "clip_finds",
  {
    id: integer("id").primaryKey(),
    clipId: text("clip_id").notNull(),
    type: text("type", { enum: findTypes }).notNull(),
    value: text("value").notNull(),
    start: integer("start").notNull(),
    end: integer("end").notNull(),
  },
  (table) => [index("clip_finds_by_clip").on(table.clipId)],
);
