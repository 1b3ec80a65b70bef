-- REPAIR AND VACUUM

CREATE TABLE `salvages` (
	`name` text PRIMARY KEY NOT NULL,
	`clip_count` integer NOT NULL,
	`is_told` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
-- Any history may still hold traces of what was erased before vacuums were counted.
INSERT INTO counters (name, value) SELECT 'erasuresSinceVacuum', EXISTS (SELECT 1 FROM clips);
--> statement-breakpoint

-- NAMES

ALTER TABLE `clips` ADD `name` text;
--> statement-breakpoint
ALTER TABLE `clips` ADD `name_updated_at` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
CREATE TRIGGER named_clip_added AFTER INSERT ON clips WHEN new.name_updated_at > 0 BEGIN
  UPDATE counters SET value = max(value, new.name_updated_at) WHERE name = 'latestStamp';
END;
--> statement-breakpoint
CREATE TRIGGER clip_named AFTER UPDATE OF name, name_updated_at ON clips
WHEN (old.name, old.name_updated_at) IS NOT (new.name, new.name_updated_at)
BEGIN
  UPDATE counters SET value = max(value, new.name_updated_at) WHERE name = 'latestStamp';
  INSERT INTO search_queue (rank) VALUES (new.rank);
END;
--> statement-breakpoint
-- An old name leaves the disk and the cloud as old text does.
CREATE TRIGGER clip_name_erased AFTER UPDATE OF name ON clips
WHEN old.name IS NOT NULL AND old.name IS NOT new.name BEGIN
  UPDATE counters SET value = value + 1 WHERE name = 'erasures';
  UPDATE sync_copies SET is_erased = true WHERE clip_id = old.id;
END;
--> statement-breakpoint

-- SYNC

ALTER TABLE `clips` ADD `text_id` text;
--> statement-breakpoint
ALTER TABLE `clips` ADD `removals` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
CREATE INDEX `clips_hidden` ON `clips` (`expires_at`) WHERE deleted_at IS NOT NULL AND hash IS NOT NULL;
--> statement-breakpoint
DROP INDEX `clips_unsent`;
--> statement-breakpoint
CREATE INDEX `clips_unsent` ON `clips` (max(created_at, updated_at, pin_updated_at, name_updated_at)) WHERE sync_state <> 'synced';
--> statement-breakpoint
CREATE TABLE `sync_unfinished` (
	`name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `sync_purged` ADD `times` text;
--> statement-breakpoint
ALTER TABLE `sync_strays` ADD `days` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
-- Release 1.0 dropped the names and removals in later releases' change files, whose times have 15
-- digits, and took aliases for ids. Such files are forgotten, as `forgetFiles` does it, and read again.
DELETE FROM sync_files WHERE name GLOB 'jackdaw-changes-????????????-???????????????-*'
  OR id IN (SELECT file_id FROM sync_copies WHERE clip_id GLOB '-*');
--> statement-breakpoint
UPDATE clips SET sync_state = 'pending' WHERE id IN (
  SELECT clip_id FROM sync_copies WHERE is_current AND file_id NOT IN (SELECT id FROM sync_files)
);
--> statement-breakpoint
DELETE FROM sync_copies WHERE file_id NOT IN (SELECT id FROM sync_files);
--> statement-breakpoint

-- CLIP FINDS

-- The rules of Clip Finds have changed. A clip keeps its old finds until the background scan comes to it.
UPDATE clips SET is_scanned_for_finds = false WHERE is_scanned_for_finds;
--> statement-breakpoint

-- RANKED SEARCH

CREATE TABLE `search_retired` (
	`rank` integer PRIMARY KEY NOT NULL,
	`tags` text NOT NULL,
	`text` text NOT NULL,
	`priority` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_unindexed` (
	`rank` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `search_entries` ADD `priority` integer DEFAULT 1 NOT NULL;
--> statement-breakpoint
CREATE INDEX `clips_by_device` ON `clips` (`source_device`) WHERE deleted_at IS NULL;
--> statement-breakpoint
CREATE INDEX `clips_by_time` ON `clips` (`copied_at`) WHERE deleted_at IS NULL;
--> statement-breakpoint
-- The old entries hold each clip's folded words, and are searched until they have been made anew.
ALTER TABLE search_entries RENAME COLUMN words TO text;
--> statement-breakpoint
ALTER TABLE search_entries RENAME COLUMN kind TO tags;
--> statement-breakpoint
INSERT INTO search_unindexed SELECT rank FROM search_entries;
--> statement-breakpoint
-- Words with their positions. Text is folded and split before it is indexed.
CREATE VIRTUAL TABLE search_words USING fts5(
  tokens, content = '', columnsize = 0, tokenize = 'ascii', prefix = '1 2 3'
);
--> statement-breakpoint
-- Trigrams, for the insides of words and for numbers in any grouping.
CREATE VIRTUAL TABLE search_letters USING fts5(
  tokens, content = '', columnsize = 0, tokenize = 'trigram case_sensitive 1'
);
--> statement-breakpoint
INSERT INTO search_words (search_words, rank) VALUES ('secure-delete', 1);
--> statement-breakpoint
INSERT INTO search_letters (search_letters, rank) VALUES ('secure-delete', 1);
--> statement-breakpoint
CREATE TABLE search_vocabulary (word text PRIMARY KEY NOT NULL) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX search_vocabulary_past_first_letter ON search_vocabulary (substr(word, 2));
--> statement-breakpoint
-- A code is now found in its clip's text, whatever gaps that has.
DROP TRIGGER find_added;
--> statement-breakpoint
CREATE TRIGGER clip_retagged AFTER UPDATE OF pinned_at, source_device ON clips
WHEN (old.pinned_at IS NULL, old.source_device) IS NOT (new.pinned_at IS NULL, new.source_device)
BEGIN
  INSERT INTO search_queue (rank) VALUES (new.rank);
END;
--> statement-breakpoint

-- THE KEYBOARD'S ARCHIVE

CREATE TABLE `search_files` (
	`first_rank` integer PRIMARY KEY NOT NULL,
	`changes` integer NOT NULL,
	`hash` text,
	`files` text NOT NULL
);
--> statement-breakpoint
CREATE TRIGGER search_file_gained_clip AFTER INSERT ON clips WHEN new.deleted_at IS NULL BEGIN
  UPDATE search_files SET changes = changes + 1
  WHERE first_rank = (SELECT max(first_rank) FROM search_files WHERE first_rank <= new.rank);
END;
--> statement-breakpoint
CREATE TRIGGER search_file_lost_clip AFTER DELETE ON clips WHEN old.deleted_at IS NULL BEGIN
  UPDATE search_files SET changes = changes + 1
  WHERE first_rank = (SELECT max(first_rank) FROM search_files WHERE first_rank <= old.rank);
END;
--> statement-breakpoint
CREATE TRIGGER search_file_clip_changed AFTER UPDATE OF rank, hash, file_name, name, pinned_at, deleted_at ON clips
WHEN (old.rank, old.hash, old.file_name, old.name, old.pinned_at IS NULL, old.deleted_at IS NULL)
  IS NOT (new.rank, new.hash, new.file_name, new.name, new.pinned_at IS NULL, new.deleted_at IS NULL)
BEGIN
  UPDATE search_files SET changes = changes + 1 WHERE first_rank IN (
    (SELECT max(first_rank) FROM search_files WHERE first_rank <= old.rank),
    (SELECT max(first_rank) FROM search_files WHERE first_rank <= new.rank)
  );
END;
--> statement-breakpoint
-- Clips are scanned from new to old, so a search file is rewritten once, when its last clip has its finds.
CREATE TRIGGER search_file_scanned AFTER UPDATE OF is_scanned_for_finds ON clips WHEN new.is_scanned_for_finds BEGIN
  UPDATE search_files SET changes = changes + 1
  WHERE first_rank = (SELECT max(first_rank) FROM search_files WHERE first_rank <= new.rank)
    AND first_rank > ifnull((SELECT max(rank) FROM clips WHERE NOT is_scanned_for_finds AND rank < new.rank), -1);
END;
