import { erasedAt } from "@jackdaw/common/clips/changes";
import type { Clip } from "@jackdaw/common/clips/clip";
import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/database";
import { selectClips, writeClips } from "@jackdaw/common/history/rows";
import { clips } from "@jackdaw/common/history/tables";
import { and, eq, or } from "drizzle-orm";
import { isSameVersion, type Change } from "../merge";
import { reconcile } from "../reconcile";
import type { Batch } from "../store/cloudStore";
import { byAge, parseFileName } from "../store/fileNames";
import { syncCopies, syncFiles, syncPurged } from "../tables";
import { isCurrentCopy, recordFile } from "./ledger";

type ClipsById = ReadonlyMap<string, Clip>;
type Known = Awaited<ReturnType<typeof readKnown>>;

/** The clips that these changes touch, and the files that hold their current copies. */
const readKnown = async (db: Queries, changes: readonly Change[]) => {
  const ids = changes.map(({ id }) => id);
  const hashes = changes.flatMap(({ hash }) => hash ?? []);
  const rows = await selectClips(
    db,
    or(isAmong(clips.id, ids), isAmong(clips.hash, hashes)),
  );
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
  db: Queries,
  rows: readonly Clip[],
  merged: ClipsById,
  now: number,
) => {
  const changed = new Map(merged);
  const confirmed: string[] = [];
  const rehashed: string[] = [];
  for (const row of rows) {
    const clip = merged.get(row.id) ?? row;
    if (clip.hash !== row.hash) rehashed.push(row.id);
    if (!isSameVersion(clip, row)) continue;
    changed.delete(row.id);
    if (clip !== row) confirmed.push(row.id);
  }

  const update = (ids: string[], fields: Partial<Clip>) =>
    db.update(clips).set(fields).where(isAmong(clips.id, ids));
  await update(confirmed, { syncState: "synced" });
  // Hashes are unique, and one clip may take the hash that another gives up.
  await update(rehashed, { hash: null });
  await writeClips(db, [...changed.values()], now);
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
export const takeIn = async (db: Queries, batch: Batch, now: number) => {
  const known = await readKnown(db, batch.changes);
  const merged = reconcile(known.local, batch.changes);
  await writeMerged(db, known.rows, merged, now);
  await recordCopies(db, batch, known, merged);
};
