import type { Queries } from "@jackdaw/common/database/connection";
import { subDays } from "date-fns/subDays";
import { and, eq, exists, type SQL } from "drizzle-orm";
import type { Cycle } from "../context";
import { isMarkedCopy, type CloudFile } from "../store/fileNames";
import { syncCopies, syncFiles } from "../tables";
import { push } from "./exchange";
import { clipsCurrentIn, forgetFiles, isCurrentCopy } from "./knownFiles";
import { firstBatch } from "./outbox";

/** After this long without a new file, an installation's files pass to whichever device sees them. */
export const SILENT_DAYS = 30;
/** Files are joined only with others of their size class, so a clip is rewritten just twice. */
const SIZE_CLASSES = [
  { from: 0, to: 6 * 1024 },
  { from: 6 * 1024, to: 48 * 1024 },
];
const FILES_PER_CLASS = 32;

const readUsage = async (db: Queries) => {
  const holds = (...conditions: SQL[]) =>
    exists(
      db
        .select()
        .from(syncCopies)
        .where(and(eq(syncCopies.fileId, syncFiles.id), ...conditions)),
    ).mapWith(Boolean);

  const rows = await db
    .select({
      name: syncFiles.name,
      byteSize: syncFiles.byteSize,
      isNeeded: holds(isCurrentCopy),
      holdsErased: holds(
        eq(syncCopies.isCurrent, false),
        eq(syncCopies.isErased, true),
      ),
    })
    .from(syncFiles);
  return new Map(rows.map((row) => [row.name, row]));
};

/** The change files that this device should replace: its own, marked copies and those of silent installations. */
const findDue = async ({ store, database, clock }: Cycle) => {
  const silentBefore = subDays(clock.now(), SILENT_DAYS).getTime();
  const activeWriters = new Set(
    store
      .list()
      .filter(({ writtenAt }) => writtenAt > silentBefore)
      .map(({ writer }) => writer),
  );
  const usage = await database.read(readUsage);
  const ours = store.list("changes").flatMap((file) => {
    const known = usage.get(file.name);
    const isOurs =
      store.isOwn(file) ||
      isMarkedCopy(file) ||
      !activeWriters.has(file.writer);
    return known && isOurs ? { ...file, ...known } : [];
  });

  const crowded = SIZE_CLASSES.map(({ from, to }) =>
    ours.filter(({ byteSize }) => byteSize >= from && byteSize < to),
  ).find((files) => files.length >= FILES_PER_CLASS);
  return ours.filter(
    (file) =>
      file.holdsErased ||
      !file.isNeeded ||
      !store.isOwn(file) ||
      crowded?.includes(file),
  );
};

/** Null when the file cannot be read. */
const readCurrentCopies = async (
  { store, database }: Cycle,
  file: CloudFile,
) => {
  const current = await database.read((db) => clipsCurrentIn(db, [file.name]));
  if (current.length === 0) return [];

  const ids = new Set(current);
  const batch = await store.readBatch(file);
  return batch && batch.changes.filter(({ id }) => ids.has(id));
};

/**
 * Replaces a few change files with one that holds only their current copies. This is how deleted
 * text leaves the cloud and the number of files stays small. False when none is due.
 */
export const compactSome = async (cycle: Cycle) => {
  const files = firstBatch(await findDue(cycle));
  if (files.length === 0) return false;

  const kept = await Promise.all(
    files.map((file) => readCurrentCopies(cycle, file)),
  );
  const changes = kept.flatMap((copies) => copies ?? []);
  if (changes.length > 0) await push(cycle, changes);

  // A file that could not be read stays, but is forgotten, so its clips are sent again from here.
  const names = files.map(({ name }) => name);
  for (const name of names.filter((_, index) => kept[index]))
    await cycle.store.delete(name);
  await forgetFiles(cycle, names);
  return true;
};
