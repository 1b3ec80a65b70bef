import { erasedAt } from "@jackdaw/common/clips/changes";
import type { Clip } from "@jackdaw/common/clips/clip";
import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import type { Queries, Transaction } from "@jackdaw/common/database/connection";
import type { ClipLibrary } from "@jackdaw/common/history";
import { and, eq } from "drizzle-orm";
import { isSameVersion, type Change } from "../merge";
import { reconcile } from "../reconcile";
import type { Batch } from "../store/cloudStore";
import { byAge, parseFileName } from "../store/fileNames";
import { syncCopies, syncFiles, syncPurged } from "../tables";
import { isCurrentCopy, recordFile } from "./knownFiles";

type ClipsById = ReadonlyMap<string, Clip>;
type Known = Awaited<ReturnType<typeof readKnown>>;

/** The clips that these changes touch, and the files that hold their current copies. */
const readKnown = async (
  db: Queries,
  { syncing }: ClipLibrary,
  changes: readonly Change[],
) => {
  const ids = changes.map(({ id }) => id);
  const hashes = changes.flatMap(({ hash }) => hash ?? []);
  const rows = await syncing.find(db, ids, hashes);
  const copies = await db
    .select({ id: syncCopies.clipId, name: syncFiles.name })
    .from(syncCopies)
    .innerJoin(syncFiles, eq(syncFiles.id, syncCopies.fileId))
    .where(and(isAmong(syncCopies.clipId, ids), isCurrentCopy));
  const purged = await db
    .select()
    .from(syncPurged)
    .where(isAmong(syncPurged.clipId, ids));

  const local = new Map<string, Clip>(rows.map((row) => [row.id, row]));
  const currentFiles = new Map(
    copies.map(({ id, name }) => [id, parseFileName(name)]),
  );

  // A purged tombstone returns to meet a change to its clip, and is sent again if that was live.
  const deleteStamps = new Map(
    purged.map((row) => [row.clipId, row.deletedAt]),
  );
  for (const change of changes) {
    const deletedAt = deleteStamps.get(change.id);
    if (deletedAt === undefined || local.has(change.id)) continue;
    const syncState = change.hash === null ? "synced" : "pending";
    local.set(change.id, { ...change, ...erasedAt(deletedAt), syncState });
  }
  return { rows, local, currentFiles };
};

const writeMerged = async (
  db: Transaction,
  { syncing }: ClipLibrary,
  rows: Clip[],
  merged: ClipsById,
) => {
  const changed = new Map(merged);
  const confirmed: string[] = [];
  for (const row of rows) {
    const clip = merged.get(row.id) ?? row;
    if (!isSameVersion(clip, row)) continue;
    changed.delete(row.id);
    if (clip !== row) confirmed.push(row.id);
  }

  await syncing.mark(db, confirmed, "synced");
  await syncing.storeMerged(db, [...changed.values()], rows);
};

const recordCopies = async (
  db: Queries,
  { file, byteSize, changes }: Batch,
  { local, currentFiles }: Known,
  merged: ClipsById,
) => {
  // Of equal copies every device keeps the newest file's, so two never each drop their own.
  const hasNewerCopy = (id: string) => {
    const current = currentFiles.get(id);
    return (
      current && merged.get(id) === local.get(id) && byAge(current, file) > 0
    );
  };

  const fileId = await recordFile(db, file.name, byteSize);
  const copies = changes.map((change) => {
    const clip = merged.get(change.id) ?? change;
    return {
      clipId: change.id,
      fileId,
      isCurrent: isSameVersion(clip, change) && !hasNewerCopy(change.id),
      isErased: change.hash !== null && change.hash !== clip.hash,
    };
  });
  const moved = copies
    .filter(({ clipId, isCurrent }) => isCurrent && currentFiles.has(clipId))
    .map(({ clipId }) => clipId);

  await db
    .update(syncCopies)
    .set({ isCurrent: false })
    .where(isAmong(syncCopies.clipId, moved));
  await upsertAll(db, syncCopies, syncCopies.id, copies);
};

/**
 * Takes in a batch that is in the cloud, whether it was just pulled or just pushed. A clip that has
 * not changed since its push is thereby marked as synced.
 */
export const applyBatch = async (
  db: Transaction,
  library: ClipLibrary,
  batch: Batch,
) => {
  const known = await readKnown(db, library, batch.changes);
  const merged = reconcile(known.local, batch.changes);
  await writeMerged(db, library, known.rows, merged);
  await recordCopies(db, batch, known, merged);
};
