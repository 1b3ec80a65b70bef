import { isAmong } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/database";
import { clips } from "@jackdaw/common/history/tables";
import { and, eq, inArray } from "drizzle-orm";
import { syncCopies, syncFiles } from "../tables";

// The ledger is what this device knows of the cloud. Its one rule: a clip is either waiting to be
// sent, or has a current copy in a known file.

export const isCurrentCopy = eq(syncCopies.isCurrent, true);

export const knownNames = async (db: Queries) => {
  const files = await db.select({ name: syncFiles.name }).from(syncFiles);
  return new Set(files.map(({ name }) => name));
};

/** Returns the file's id in the ledger. */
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

export const clipsCurrentIn = (db: Queries, names: string[]) =>
  db
    .select({ id: syncCopies.clipId })
    .from(syncCopies)
    .where(and(isCopyIn(db, names), isCurrentCopy));

/** A clip whose current copy was in one of these files will be sent again. */
export const forgetFiles = async (db: Queries, names: string[]) => {
  await db
    .update(clips)
    .set({ syncState: "pending" })
    .where(inArray(clips.id, clipsCurrentIn(db, names)));
  await db.delete(syncCopies).where(isCopyIn(db, names));
  await db.delete(syncFiles).where(isAmong(syncFiles.name, names));
};
