import type { StoredClip } from "@jackdaw/common/clips/clip";
import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import type { Queries, Transaction } from "@jackdaw/common/database/connection";
import type { ClipLibrary } from "@jackdaw/common/history";
import { pause } from "@jackdaw/common/system/tasks";
import { and, eq } from "drizzle-orm";
import type { Cycle } from "../context";
import { familyOf, isSameVersion, type Change } from "../merge/change";
import { reconcile } from "../merge/reconcile";
import type { Batch } from "../store/cloudStore";
import { byAge, parseFileName, type CloudFile } from "../store/fileNames";
import { syncCopies, syncFiles } from "../tables";
import { recordFile } from "./knownFiles";
import { findPurged } from "./purged";

const CHANGES_PER_FRAME = 100;

type ClipsById = ReadonlyMap<string, StoredClip>;
type Known = Awaited<ReturnType<typeof readKnown>>;

/** The clips that these changes touch, and their copies in the cloud. */
export const readKnown = async (
  db: Queries,
  { syncing }: ClipLibrary,
  changes: readonly Change[],
) => {
  const families = changes.map(familyOf);
  const hashes = changes.flatMap(({ hash }) => hash ?? []);
  const rows = await syncing.findRelated(db, families, hashes);
  const currentCopies = await db
    .select({
      id: syncCopies.clipId,
      name: syncFiles.name,
    })
    .from(syncCopies)
    .innerJoin(syncFiles, eq(syncFiles.id, syncCopies.fileId))
    .where(
      and(
        isAmong(
          syncCopies.clipId,
          changes.map(({ id }) => id),
        ),
        eq(syncCopies.isCurrent, true),
      ),
    );

  // A purged tombstone returns to meet a change to its family. It is sent again if its clip turns up live.
  const live = new Set(
    changes.flatMap(({ id, hash }) => (hash === null ? [] : id)),
  );
  const purged = (await findPurged(db, families)).map(
    (tombstone): StoredClip => ({
      ...tombstone,
      syncState: live.has(tombstone.id) ? "pending" : "synced",
    }),
  );

  return {
    rows,
    clips: new Map([...purged, ...rows].map((clip) => [clip.id, clip])),
    currentCopies,
  };
};

const writeMerged = async (
  db: Transaction,
  { syncing }: ClipLibrary,
  rows: StoredClip[],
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

const holdsErased = (copy: Change, clip: Change) =>
  (copy.hash !== null && copy.hash !== clip.hash) ||
  (copy.name !== null && copy.name !== clip.name);

const recordCopies = async (
  db: Queries,
  { files }: Cycle,
  batches: readonly Batch[],
  { clips, currentCopies }: Known,
  merged: ClipsById,
) => {
  // Of equal copies every device keeps the newest file's, so two never each drop the other's.
  const keepers = new Map<string, CloudFile | null>(
    currentCopies
      .filter(
        ({ id, name }) => merged.get(id) === clips.get(id) && files.has(name),
      )
      .map(({ id, name }) => [id, parseFileName(name)]),
  );
  const moved = new Set<string>();
  const copies = [];

  for (const { file, byteSize, changes } of [...batches].sort((a, b) =>
    byAge(b.file, a.file),
  )) {
    const fileId = await recordFile(db, file.name, byteSize);
    for (const change of changes) {
      const clip = merged.get(change.id);
      if (!clip) continue;

      const keeper = keepers.get(clip.id);
      const isKept =
        isSameVersion(clip, change) && (!keeper || byAge(file, keeper) > 0);
      if (isKept) {
        keepers.set(clip.id, file);
        moved.add(clip.id);
      }
      const isErased = holdsErased(change, clip);
      // Until a blend has been sent, the cloud must keep its parts.
      const isCurrent = isKept || (clip.syncState !== "synced" && !isErased);
      copies.push({ clipId: clip.id, fileId, isCurrent, isErased });
    }
  }

  const replaced = currentCopies
    .map(({ id }) => id)
    .filter((id) => moved.has(id));
  if (replaced.length > 0)
    await db
      .update(syncCopies)
      .set({ isCurrent: false })
      .where(isAmong(syncCopies.clipId, replaced));
  await upsertAll(db, syncCopies, syncCopies.id, copies);
};

/**
 * Takes in batches that are in the cloud, whether just pulled or just pushed, in one transaction.
 * A clip that has not changed since its push is thereby marked as synced.
 */
export const applyBatches = async (cycle: Cycle, batches: readonly Batch[]) => {
  const changes = batches.flatMap((batch) => batch.changes);
  const giveWay = async () => {
    if (changes.length > CHANGES_PER_FRAME)
      await pause().then(cycle.library.giveWay);
  };

  await giveWay();
  await cycle.database.write(async (db) => {
    const known = await readKnown(db, cycle.library, changes);
    const merged = reconcile(known.clips, changes);
    await writeMerged(db, cycle.library, known.rows, merged);
    await recordCopies(db, cycle, batches, known, merged);
  });
  await giveWay();
};
