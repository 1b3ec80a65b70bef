-- Text is folded before it is indexed, and matches are confirmed against search_entries, so the
-- index keeps neither the text nor positions.
CREATE VIRTUAL TABLE search_grams USING fts5(
  grams, content = '', detail = none, columnsize = 0, tokenize = 'trigram case_sensitive 1'
);
--> statement-breakpoint
INSERT INTO search_grams (search_grams, rank) VALUES ('secure-delete', 1);
--> statement-breakpoint
INSERT INTO counters (name, value)
VALUES ('text', 0), ('link', 0), ('image', 0), ('file', 0), ('latestStamp', 0), ('erasures', 0);
--> statement-breakpoint
CREATE TRIGGER clip_added AFTER INSERT ON clips BEGIN
  UPDATE counters SET value = max(value, new.created_at, new.updated_at, new.pin_updated_at) WHERE name = 'latestStamp';
  UPDATE counters SET value = value + 1 WHERE name = new.kind AND new.deleted_at IS NULL;
  INSERT INTO search_queue (rank) SELECT new.rank WHERE new.deleted_at IS NULL;
END;
--> statement-breakpoint
CREATE TRIGGER clip_stamped AFTER UPDATE OF created_at, updated_at, deleted_at, pin_updated_at ON clips BEGIN
  UPDATE counters SET value = max(value, new.created_at, new.updated_at, ifnull(new.deleted_at, 0), new.pin_updated_at)
  WHERE name = 'latestStamp';
END;
--> statement-breakpoint
CREATE TRIGGER clip_changed AFTER UPDATE OF rank, kind, file_name, hash, deleted_at ON clips
WHEN (old.rank, old.kind, old.file_name, old.hash, old.deleted_at)
  IS NOT (new.rank, new.kind, new.file_name, new.hash, new.deleted_at)
BEGIN
  UPDATE counters SET value = value - 1 WHERE name = old.kind AND old.deleted_at IS NULL;
  UPDATE counters SET value = value + 1 WHERE name = new.kind AND new.deleted_at IS NULL;
  INSERT INTO search_queue (rank) SELECT old.rank UNION SELECT new.rank;
END;
--> statement-breakpoint
CREATE TRIGGER clip_content_replaced AFTER UPDATE OF hash ON clips WHEN old.hash IS NOT new.hash BEGIN
  UPDATE counters SET value = value + 1 WHERE name = 'erasures';
  DELETE FROM clip_finds WHERE clip_id = old.id;
  UPDATE clips SET is_scanned_for_finds = false WHERE rank = new.rank AND is_scanned_for_finds;
END;
--> statement-breakpoint
CREATE TRIGGER clip_dropped AFTER DELETE ON clips WHEN old.hash IS NOT NULL BEGIN
  UPDATE counters SET value = value + 1 WHERE name = 'erasures';
  UPDATE counters SET value = value - 1 WHERE name = old.kind AND old.deleted_at IS NULL;
  DELETE FROM clip_finds WHERE clip_id = old.id;
  INSERT INTO search_queue (rank) VALUES (old.rank);
END;
--> statement-breakpoint
CREATE TRIGGER find_added AFTER INSERT ON clip_finds BEGIN
  INSERT INTO search_queue (rank) SELECT rank FROM clips
  WHERE id = new.clip_id AND rank IS NOT (SELECT rank FROM search_queue ORDER BY position DESC LIMIT 1);
END;
