import { isAmong } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import { and, eq, inArray } from "drizzle-orm";
import type { Cycle } from "../context";
import type { CloudFile } from "../store/fileNames";
import { syncCopies, syncFiles, syncUnfinished } from "../tables";

// What this device knows of the cloud. Its one rule: a clip is either waiting to be sent, or has a
// current copy in a known file.

export const knownNames = async (db: Queries) => {
  const files = await db.select({ name: syncFiles.name }).from(syncFiles);
  return new Set(files.map(({ name }) => name));
};

export const recordUnfinished = async (db: Queries, { name }: CloudFile) => {
  await db.insert(syncUnfinished).values({ name }).onConflictDoNothing();
};

/** Returns the file's id. */
export const recordFile = async (
  db: Queries,
  name: string,
  byteSize: number,
) => {
  await db.delete(syncUnfinished).where(eq(syncUnfinished.name, name));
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

export const clipsCurrentIn = async (db: Queries, names: string[]) => {
  const copies = await db
    .select({ id: syncCopies.clipId })
    .from(syncCopies)
    .where(and(isCopyIn(db, names), eq(syncCopies.isCurrent, true)));
  return copies.map(({ id }) => id);
};

/** A clip whose current copy was in one of these files will be sent again. */
export const forgetFiles = ({ database, library }: Cycle, names: string[]) =>
  database.write(async (db) => {
    await library.syncing.mark(db, await clipsCurrentIn(db, names), "pending");
    await db.delete(syncCopies).where(isCopyIn(db, names));
    await db.delete(syncFiles).where(isAmong(syncFiles.name, names));
  });

export const removeFile = async (cycle: Cycle, { name }: CloudFile) => {
  await cycle.files.remove(name);
  await forgetFiles(cycle, [name]);
};
