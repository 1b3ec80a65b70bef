import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Times } from "./merge/change";

/** The cloud files that this device has written, or read whole. */
export const syncFiles = sqliteTable("sync_files", {
  id: integer("id").primaryKey(),
  name: text("name").notNull().unique(),
  byteSize: integer("byte_size").notNull(),
  missingSince: integer("missing_since"),
});

/** Which change files hold a version of which clips. */
export const syncCopies = sqliteTable(
  "sync_copies",
  {
    id: integer("id").primaryKey(),
    clipId: text("clip_id").notNull(),
    fileId: integer("file_id").notNull(),
    /** A copy that the cloud must keep. A clip that has been sent has just one. */
    isCurrent: integer("is_current", { mode: "boolean" }).notNull(),
    /** It holds content that has since been deleted or edited away. A trigger sets this. */
    isErased: integer("is_erased", { mode: "boolean" }).notNull(),
  },
  (table) => [
    index("sync_copies_by_clip").on(table.clipId),
    index("sync_copies_by_file").on(
      table.fileId,
      table.isCurrent,
      table.isErased,
    ),
  ],
);

/** The ids of purged tombstones, so that a device that was away for longer cannot bring one back. */
export const syncPurged = sqliteTable("sync_purged", {
  clipId: text("clip_id").primaryKey(),
  deletedAt: integer("deleted_at").notNull(),
  /** Null in a row of release 1.0. */
  times: text("times", { mode: "json" }).$type<Times>(),
});

/** The files that this device has begun to write, and does not know to be whole. */
export const syncUnfinished = sqliteTable("sync_unfinished", {
  name: text("name").primaryKey(),
});

/** Half-written change files, and cloud assets that wait for their clip or have had one. */
export const syncStrays = sqliteTable("sync_strays", {
  name: text("name").primaryKey(),
  /** On how many days it was seen waiting, and since when the last of them runs. */
  days: integer("days").notNull().default(0),
  since: integer("since").notNull(),
});
