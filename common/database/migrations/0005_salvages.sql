CREATE TABLE `salvages` (
	`name` text PRIMARY KEY NOT NULL,
	`clip_count` integer NOT NULL,
	`is_told` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
-- Any history may still hold traces of what was erased before vacuums were counted.
INSERT INTO counters (name, value) SELECT 'erasuresSinceVacuum', EXISTS (SELECT 1 FROM clips);
