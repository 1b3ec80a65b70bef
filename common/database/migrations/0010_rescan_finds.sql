-- The rules of Clip Finds have changed. A clip keeps its old finds until the background scan comes to it.
UPDATE clips SET is_scanned_for_finds = false WHERE is_scanned_for_finds;
