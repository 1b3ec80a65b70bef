import { hasStemAmong, upsertAll } from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import type { PurgeRecord } from "@jackdaw/common/history";
import { timesOf, tombstoneFrom } from "../merge/change";
import { syncFiles, syncPurged } from "../tables";

/** On a device that syncs, a tombstone stays until it has been sent. Any device notes it, as a copy of its data may sync. */
const choose: PurgeRecord["choose"] = async (db, due) => {
  const isSyncing = (await db.$count(syncFiles)) > 0;
  const purged = due
    .filter(({ syncState }) => !isSyncing || syncState === "synced")
    .map((clip) => ({
      clipId: clip.id,
      deletedAt: clip.updatedAt,
      times: timesOf(clip),
    }));
  await upsertAll(db, syncPurged, syncPurged.clipId, purged);
  return purged.map(({ clipId }) => clipId);
};

const UNKNOWN = {
  pinnedAt: null,
  pinUpdatedAt: 0,
  nameUpdatedAt: 0,
  removals: [],
};

/** The purged tombstones of these families. */
export const findPurged = async (db: Queries, families: string[]) => {
  const rows = await db
    .select()
    .from(syncPurged)
    .where(hasStemAmong(syncPurged.clipId, families));
  return rows.map(({ clipId, deletedAt, times }) =>
    tombstoneFrom(
      times ?? {
        ...UNKNOWN,
        id: clipId,
        createdAt: deletedAt,
        updatedAt: deletedAt,
      },
    ),
  );
};

export const purgeRecord: PurgeRecord = { choose, find: findPurged };
