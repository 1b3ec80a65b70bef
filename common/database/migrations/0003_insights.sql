CREATE TABLE `summary_sources` (
	`hash` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `typing_stats` (
	`day` text PRIMARY KEY NOT NULL,
	`words` integer NOT NULL,
	`active_seconds` integer NOT NULL,
	`swipe_words` integer NOT NULL,
	`interval_buckets` text NOT NULL,
	`corrections` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weekly_summaries` (
	`week_start` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`generated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TRIGGER summary_source_replaced AFTER UPDATE OF hash ON clips
WHEN old.hash IS NOT new.hash AND old.hash IN summary_sources
BEGIN
  DELETE FROM weekly_summaries;
  DELETE FROM summary_sources;
END;
--> statement-breakpoint
CREATE TRIGGER summary_source_dropped AFTER DELETE ON clips WHEN old.hash IN summary_sources BEGIN
  DELETE FROM weekly_summaries;
  DELETE FROM summary_sources;
END;
