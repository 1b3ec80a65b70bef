CREATE TABLE `clip_finds` (
	`id` integer PRIMARY KEY NOT NULL,
	`clip_id` text NOT NULL,
	`type` text NOT NULL,
	`value` text NOT NULL,
	`start` integer NOT NULL,
	`end` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clip_finds_by_clip` ON `clip_finds` (`clip_id`);--> statement-breakpoint
CREATE TABLE `clips` (
	`rank` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`kind` text NOT NULL,
	`file_name` text,
	`mime_type` text,
	`byte_size` integer NOT NULL,
	`asset_ref` text,
	`hash` text,
	`source_device` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`pinned_at` integer,
	`pin_updated_at` integer NOT NULL,
	`sync_state` text NOT NULL,
	`copied_at` integer NOT NULL,
	`expires_at` integer,
	`held_until` integer,
	`is_scanned_for_finds` integer DEFAULT false NOT NULL,
	`preview` text NOT NULL,
	`text` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clips_id_unique` ON `clips` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `clips_hash_unique` ON `clips` (`hash`);--> statement-breakpoint
CREATE INDEX `clips_live` ON `clips` (`rank`) WHERE deleted_at IS NULL;--> statement-breakpoint
CREATE INDEX `clips_by_kind` ON `clips` (`kind`) WHERE deleted_at IS NULL;--> statement-breakpoint
CREATE INDEX `clips_pinned` ON `clips` (`pinned_at`) WHERE deleted_at IS NULL AND pinned_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `clips_by_asset` ON `clips` (`asset_ref`) WHERE asset_ref IS NOT NULL;--> statement-breakpoint
CREATE INDEX `clips_expiring` ON `clips` (`expires_at`) WHERE expires_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `clips_unsent` ON `clips` (`rank`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE INDEX `clips_unscanned` ON `clips` (`rank`) WHERE NOT is_scanned_for_finds;--> statement-breakpoint
CREATE TABLE `counters` (
	`name` text PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_entries` (
	`rank` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`words` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_queue` (
	`position` integer PRIMARY KEY NOT NULL,
	`rank` integer NOT NULL
);
