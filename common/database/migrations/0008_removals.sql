CREATE TABLE `sync_unfinished` (
	`name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX `clips_unsent`;--> statement-breakpoint
ALTER TABLE `clips` ADD `text_id` text;--> statement-breakpoint
ALTER TABLE `clips` ADD `removals` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `clips_hidden` ON `clips` (`expires_at`) WHERE deleted_at IS NOT NULL AND hash IS NOT NULL;--> statement-breakpoint
CREATE INDEX `clips_unsent` ON `clips` (max(created_at, updated_at, pin_updated_at, name_updated_at)) WHERE sync_state <> 'synced';--> statement-breakpoint
ALTER TABLE `sync_purged` ADD `times` text;