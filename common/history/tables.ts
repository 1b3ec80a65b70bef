import { sql } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { clipKinds, syncStates, type Removal } from "../clips/clip";
import { findTypes } from "../clips/find";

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
    /** JSON, because iOS's driver cuts plain text at a NUL. */
    text: text("text", { mode: "json" }).$type<string>(),

    // SQLite reads through a long text to reach a later column, unless that is null or 0.
    name: text("name"),
    nameUpdatedAt: integer("name_updated_at").notNull().default(0),
    /** Null in a row of release 1.0, where `updatedAt` stands for it. */
    textId: text("text_id"),
    removals: text("removals", { mode: "json" })
      .$type<Removal[]>()
      .notNull()
      .default([]),
  },
  (table) => [
    index("clips_live")
      .on(table.rank)
      .where(sql`deleted_at IS NULL`),
    index("clips_by_kind")
      .on(table.kind)
      .where(sql`deleted_at IS NULL`),
    index("clips_by_device")
      .on(table.sourceDevice)
      .where(sql`deleted_at IS NULL`),
    index("clips_by_time")
      .on(table.copiedAt)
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
    index("clips_hidden")
      .on(table.expiresAt)
      .where(sql`deleted_at IS NOT NULL AND hash IS NOT NULL`),
    index("clips_unsent")
      .on(sql`max(created_at, updated_at, pin_updated_at, name_updated_at)`)
      .where(sql`sync_state <> 'synced'`),
    index("clips_unscanned")
      .on(table.rank)
      .where(sql`NOT is_scanned_for_finds`),
  ],
);

/** Running figures that would take a scan to work out. Triggers keep them. */
export const counters = sqliteTable("counters", {
  /** A kind counts its live clips. An erasure is dropped content that may linger on disk. */
  name: text("name", {
    enum: [...clipKinds, "latestStamp", "erasures", "erasuresSinceVacuum"],
  }).primaryKey(),
  value: integer("value").notNull(),
});

/** Triggers remove a clip's finds when its content changes. */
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

const entryColumns = () => ({
  rank: integer("rank").primaryKey(),
  tags: text("tags").notNull(),
  /** The clip's `searchable` text. */
  text: text("text").notNull(),
  priority: integer("priority").notNull().default(1),
});

/**
 * One for each live clip. The FTS5 tables `search_words` and `search_letters`, and
 * `search_vocabulary`, are made from these rows.
 */
export const searchEntries = sqliteTable("search_entries", entryColumns());
export type SearchEntry = typeof searchEntries.$inferSelect;

/** The entries that those tables do not hold yet. */
export const searchUnindexed = sqliteTable("search_unindexed", {
  rank: integer("rank").primaryKey(),
});

/** Former entries that they still hold. */
export const searchRetired = sqliteTable("search_retired", entryColumns());

/** Ranks whose entry is out of date. Triggers fill it, so that no writer can forget the index. */
export const searchQueue = sqliteTable("search_queue", {
  position: integer("position").primaryKey(),
  rank: integer("rank").notNull(),
});

/** The set-aside databases whose readable clips have been taken over. */
export const salvages = sqliteTable("salvages", {
  name: text("name").primaryKey(),
  clipCount: integer("clip_count").notNull(),
  /** The user may not be there when damage is met. */
  isTold: integer("is_told", { mode: "boolean" }).notNull().default(false),
});
