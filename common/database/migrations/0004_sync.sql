CREATE TABLE `sync_copies` (
	`id` integer PRIMARY KEY NOT NULL,
	`clip_id` text NOT NULL,
	`file_id` integer NOT NULL,
	`is_current` integer NOT NULL,
	`is_erased` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sync_copies_by_clip` ON `sync_copies` (`clip_id`);--> statement-breakpoint
CREATE INDEX `sync_copies_by_file` ON `sync_copies` (`file_id`,`is_current`,`is_erased`);--> statement-breakpoint
CREATE TABLE `sync_files` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`byte_size` integer NOT NULL,
	`missing_since` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_files_name_unique` ON `sync_files` (`name`);--> statement-breakpoint
CREATE TABLE `sync_purged` (
	`clip_id` text PRIMARY KEY NOT NULL,
	`deleted_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_strays` (
	`name` text PRIMARY KEY NOT NULL,
	`since` integer NOT NULL
);

--> statement-breakpoint
-- Notes which cloud files still hold a clip's old content, so that sync rewrites them.
CREATE TRIGGER clip_copies_erased AFTER UPDATE OF hash ON clips
WHEN old.hash IS NOT NULL AND old.hash IS NOT new.hash BEGIN
  UPDATE sync_copies SET is_erased = true WHERE clip_id = old.id;
END;
