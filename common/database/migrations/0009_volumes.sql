CREATE TABLE `volumes` (
	`first_rank` integer PRIMARY KEY NOT NULL,
	`changes` integer NOT NULL,
	`hash` text,
	`files` text NOT NULL
);
--> statement-breakpoint
CREATE TRIGGER volume_gained_clip AFTER INSERT ON clips WHEN new.deleted_at IS NULL BEGIN
  UPDATE volumes SET changes = changes + 1
  WHERE first_rank = (SELECT max(first_rank) FROM volumes WHERE first_rank <= new.rank);
END;
--> statement-breakpoint
CREATE TRIGGER volume_lost_clip AFTER DELETE ON clips WHEN old.deleted_at IS NULL BEGIN
  UPDATE volumes SET changes = changes + 1
  WHERE first_rank = (SELECT max(first_rank) FROM volumes WHERE first_rank <= old.rank);
END;
--> statement-breakpoint
CREATE TRIGGER volume_clip_changed AFTER UPDATE OF rank, hash, file_name, name, pinned_at, deleted_at ON clips
WHEN (old.rank, old.hash, old.file_name, old.name, old.pinned_at IS NULL, old.deleted_at IS NULL)
  IS NOT (new.rank, new.hash, new.file_name, new.name, new.pinned_at IS NULL, new.deleted_at IS NULL)
BEGIN
  UPDATE volumes SET changes = changes + 1 WHERE first_rank IN (
    (SELECT max(first_rank) FROM volumes WHERE first_rank <= old.rank),
    (SELECT max(first_rank) FROM volumes WHERE first_rank <= new.rank)
  );
END;
--> statement-breakpoint
-- Clips are scanned from new to old, so a volume is rewritten once, when its last clip has its finds.
CREATE TRIGGER volume_scanned AFTER UPDATE OF is_scanned_for_finds ON clips WHEN new.is_scanned_for_finds BEGIN
  UPDATE volumes SET changes = changes + 1
  WHERE first_rank = (SELECT max(first_rank) FROM volumes WHERE first_rank <= new.rank)
    AND first_rank > ifnull((SELECT max(rank) FROM clips WHERE NOT is_scanned_for_finds AND rank < new.rank), -1);
END;
