CREATE TABLE `search_retired` (
	`rank` integer PRIMARY KEY NOT NULL,
	`tags` text NOT NULL,
	`text` text NOT NULL,
	`shelf` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `search_unindexed` (
	`rank` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `search_entries` ADD `shelf` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX `clips_by_device` ON `clips` (`source_device`) WHERE deleted_at IS NULL;--> statement-breakpoint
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
CREATE INDEX search_vocabulary_by_tail ON search_vocabulary (substr(word, 2));
--> statement-breakpoint
-- A code is now found in its clip's text, whatever gaps that has.
DROP TRIGGER find_added;
--> statement-breakpoint
CREATE TRIGGER clip_retagged AFTER UPDATE OF pinned_at, source_device ON clips
WHEN (old.pinned_at IS NULL, old.source_device) IS NOT (new.pinned_at IS NULL, new.source_device)
BEGIN
  INSERT INTO search_queue (rank) VALUES (new.rank);
END;
