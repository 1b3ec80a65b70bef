import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { clipKinds, syncStates } from "../clips/clip";

export const clips = sqliteTable(
  "clips",
  {
    /** `createdAt` with a tie-break. It is also the search index's row id, so neither needs a sort. */
    rank: integer("rank").primaryKey(),
    id: text("id").notNull().unique(),
    kind: text("kind", { enum: clipKinds }).notNull(),
    fileName: text("file_name"),
    mimeType: text("mime_type"),
    byteSize: integer("byte_size").notNull(),
    assetRef: text("asset_ref"),
    hash: text("hash").unique(),
    sourceDevice: text("source_device").notNull(),
    createdAt: integer("created_at").notNull(),
    updatedAt: integer("updated_at").notNull(),
    deletedAt: integer("deleted_at"),
    pinnedAt: integer("pinned_at"),
    pinUpdatedAt: integer("pin_updated_at").notNull(),
    syncState: text("sync_state", { enum: syncStates }).notNull(),

    // These three are by this device's own clock, and never sync.
    copiedAt: integer("copied_at").notNull(),
    /** When Undo lapses for a deleted clip, or a tombstone may be purged. */
    expiresAt: integer("expires_at"),
    /** Sync leaves the clip alone until then. */
    heldUntil: integer("held_until"),

    isScannedForFinds: integer("is_scanned_for_finds", { mode: "boolean" })
      .notNull()
      .default(false),
    preview: text("preview").notNull(),
    /** JSON, because iOS's driver cuts plain text at a NUL. Last, so that lists never load it. */
    text: text("text", { mode: "json" }).$type<string>(),
  },
  (table) => [
    index("clips_live")
      .on(table.rank)
      .where(sql`deleted_at IS NULL`),
    index("clips_by_kind")
      .on(table.kind)
      .where(sql`deleted_at IS NULL`),
    index("clips_pinned")
      .on(table.pinnedAt)
      .where(sql`deleted_at IS NULL AND pinned_at IS NOT NULL`),
    index("clips_by_asset")
      .on(table.assetRef)
      .where(sql`asset_ref IS NOT NULL`),
    index("clips_expiring")
      .on(table.expiresAt)
      .where(sql`expires_at IS NOT NULL`),
    index("clips_unsent")
      .on(table.rank)
      .where(sql`sync_state <> 'synced'`),
    index("clips_unscanned")
      .on(table.rank)
      .where(sql`NOT is_scanned_for_finds`),
  ],
);

/** Running figures that would take a scan to work out. Triggers keep them. */
export const counters = sqliteTable("counters", {
  /** A kind counts its live clips. `erasures` counts dropped content that may linger on disk. */
  name: text("name", {
    enum: [...clipKinds, "latestStamp", "erasures"],
  }).primaryKey(),
  value: integer("value").notNull(),
});
