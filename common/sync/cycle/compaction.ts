import { sql, type SQL } from "drizzle-orm";
import type { Cycle } from "../context";
import { familyOf, toChange } from "../merge/change";
import { isMarkedCopy } from "../store/fileNames";
import { syncCopies, syncFiles } from "../tables";
import { applyBatches } from "./applyBatches";
import { clipsCurrentIn, forgetFiles } from "./knownFiles";
import { firstBatch } from "./outbox";
import { findPurged } from "./purged";

/** Files are joined only with others of their size class, so a clip is rewritten just twice. */
const SIZE_CLASSES = [
  { from: 0, to: 6 * 1024 },
  { from: 6 * 1024, to: 48 * 1024 },
];
const FILES_PER_CLASS = 32;

const holds = (condition: SQL) =>
  sql`EXISTS (SELECT 1 FROM ${syncCopies} WHERE file_id = ${syncFiles}.id AND ${condition})`.mapWith(
    Boolean,
  );

const usageColumns = {
  name: syncFiles.name,
  byteSize: syncFiles.byteSize,
  isNeeded: holds(sql`is_current = true`),
  holdsErased: holds(sql`is_current = false AND is_erased = true`),
};

/** The change files to replace. They belong to no device, since their writer may never return. */
const findDue = async ({ files, database }: Cycle) => {
  const rows = await database.read((db) =>
    db.select(usageColumns).from(syncFiles),
  );
  const usage = new Map(rows.map((row) => [row.name, row]));
  const known = files.list("changes").flatMap((file) => {
    const row = usage.get(file.name);
    return row ? { ...file, ...row } : [];
  });

  const crowded = SIZE_CLASSES.map(({ from, to }) =>
    known.filter(({ byteSize }) => byteSize >= from && byteSize < to),
  ).find(({ length }) => length >= FILES_PER_CLASS);
  return known.filter(
    (file) =>
      file.holdsErased ||
      !file.isNeeded ||
      isMarkedCopy(file) ||
      crowded?.includes(file),
  );
};

/** From the database, so that a file is replaced without a download, and even if it is damaged. */
const findCurrent = ({ database, library }: Cycle, names: string[]) =>
  database.read(async (db) => {
    const ids = [...new Set(await clipsCurrentIn(db, names))];
    if (ids.length === 0) return [];

    const purged = await findPurged(
      db,
      ids.map((id) => familyOf({ id })),
    );
    const rows = (await library.syncing.find(db, ids)).map(toChange);
    const byId = new Map(
      [...purged, ...rows].map((change) => [change.id, change]),
    );
    return ids.flatMap((id) => byId.get(id) ?? []);
  });

/**
 * Replaces a few change files with one that holds only their current clips. This is how deleted
 * text leaves the cloud and the number of files stays small. False when none is due.
 */
export const compactSome = async (cycle: Cycle) => {
  const { store } = cycle;
  const due = firstBatch(await findDue(cycle));
  if (due.length === 0) return false;

  const names = due.map(({ name }) => name);
  const changes = await findCurrent(cycle, names);
  if (changes.length > 0)
    await applyBatches(cycle, [await store.push(changes, due)]);

  for (const name of names) await store.delete(name);
  await forgetFiles(cycle, names);
  return true;
};
