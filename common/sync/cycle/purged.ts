import {
  hasStemAmong,
  isAmong,
  upsertAll,
} from "@jackdaw/common/database/bulk";
import type { Queries } from "@jackdaw/common/database/connection";
import type { ChooseTombstones } from "@jackdaw/common/history";
import { timesOf, tombstoneFrom } from "../merge/change";
import { syncCopies, syncFiles, syncPurged } from "../tables";
import { clipsWithCopy } from "./knownFiles";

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
    .map((clip) => ({
      clipId: clip.id,
      deletedAt: clip.updatedAt,
      times: timesOf(clip),
    }));

  if ((await db.$count(syncFiles)) > 0)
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
