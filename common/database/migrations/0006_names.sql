ALTER TABLE `clips` ADD `name` text;--> statement-breakpoint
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
