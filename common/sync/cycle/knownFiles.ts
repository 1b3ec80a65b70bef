import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import type { ChooseTombstones } from "@jackdaw/common/history";
import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { Cycle } from "../context";
import { syncCopies, syncFiles, syncPurged } from "../tables";

// What this device knows of the cloud. Its one rule: a clip is either waiting to be sent, or has a
// current copy in a known file.

export const isCurrentCopy = eq(syncCopies.isCurrent, true);

export const knownNames = async (db: Queries) => {
  const files = await db.select({ name: syncFiles.name }).from(syncFiles);
  return new Set(files.map(({ name }) => name));
};

/** Returns the file's id. */
export const recordFile = async (
  db: Queries,
  name: string,
  byteSize: number,
) => {
  const [file] = await db
    .insert(syncFiles)
    .values({ name, byteSize })
    .onConflictDoUpdate({ target: syncFiles.name, set: { missingSince: null } })
    .returning({ id: syncFiles.id });
  return Number(file?.id);
};

const isCopyIn = (db: Queries, names: string[]) =>
  inArray(
    syncCopies.fileId,
    db
      .select({ id: syncFiles.id })
      .from(syncFiles)
      .where(isAmong(syncFiles.name, names)),
  );

const clipsWithCopy = async (db: Queries, condition: SQL | undefined) => {
  const copies = await db
    .select({ id: syncCopies.clipId })
    .from(syncCopies)
    .where(condition);
  return copies.map(({ id }) => id);
};

export const clipsCurrentIn = (db: Queries, names: string[]) =>
  clipsWithCopy(db, and(isCopyIn(db, names), isCurrentCopy));

/** A clip whose current copy was in one of these files will be sent again. */
export const forgetFiles = ({ database, library }: Cycle, names: string[]) =>
  database.write(async (db) => {
    await library.syncing.mark(db, await clipsCurrentIn(db, names), "pending");
    await db.delete(syncCopies).where(isCopyIn(db, names));
    await db.delete(syncFiles).where(isAmong(syncFiles.name, names));
  });

/** A tombstone stays while it is unsent and the cloud holds its clip. Those that go are noted. */
export const chooseTombstones: ChooseTombstones = async (db, due) => {
  const unsent = due
    .filter(({ syncState }) => syncState !== "synced")
    .map(({ id }) => id);
  const needed = new Set(
    await clipsWithCopy(db, isAmong(syncCopies.clipId, unsent)),
  );
  const purged = due
    .filter(({ id }) => !needed.has(id))
    .map(({ id, updatedAt }) => ({ clipId: id, deletedAt: updatedAt }));

  if ((await db.$count(syncFiles)) > 0)
    await upsertAll(db, syncPurged, syncPurged.clipId, purged);
  return purged.map(({ clipId }) => clipId);
};
