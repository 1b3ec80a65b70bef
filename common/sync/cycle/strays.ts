import type { ClipContent } from "@jackdaw/common/clips/clip";
import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import { millisecondsInDay } from "date-fns/constants";
import type { Cycle } from "../context";
import type { CloudFile } from "../store/fileNames";
import { syncStrays } from "../tables";

/**
 * An asset that no clip has ever referred to may only be ahead of its clip, and a half-written file on
 * its way. Only the days on which this device looks count, since after weeks away its folder is behind too.
 */
const STRAY_DAYS = 30;

const claimed = ({ name }: CloudFile) => ({ name, days: STRAY_DAYS, since: 0 });

/** Notes that these clips' assets have had a clip, so that they go with it even if never downloaded. */
export const claimAssets = async (
  { files, database }: Cycle,
  clips: readonly Pick<ClipContent, "assetRef">[],
) => {
  const assetRefs = new Set(clips.map(({ assetRef }) => assetRef));
  const rows = files
    .list("asset")
    .filter(({ checksum }) => assetRefs.has(checksum))
    .map(claimed);
  if (rows.length > 0)
    await database.write((db) =>
      upsertAll(db, syncStrays, syncStrays.name, rows),
    );
};

/** The strays that are no longer waited for. */
export const abandonedAmong = async (
  { files, database, clock }: Cycle,
  { strays, unfetched }: Record<"strays" | "unfetched", CloudFile[]>,
) => {
  const now = clock.now();
  const noted = await database.read((db) => db.select().from(syncStrays));
  const byName = new Map(noted.map((row) => [row.name, row]));
  const hasWaited = ({ name }: CloudFile) =>
    (byName.get(name)?.days ?? 0) >= STRAY_DAYS;

  const gone = [...byName.keys()].filter((name) => !files.has(name));
  const counted = strays.flatMap(({ name }) => {
    const { days, since } = byName.get(name) ?? { days: 0, since: 0 };
    return Math.abs(now - since) < millisecondsInDay
      ? []
      : { name, days: days + 1, since: now };
  });
  const rows = [
    ...counted,
    ...unfetched.filter((file) => !hasWaited(file)).map(claimed),
  ];
  if (gone.length + rows.length > 0)
    await database.write(async (db) => {
      await db.delete(syncStrays).where(isAmong(syncStrays.name, gone));
      await upsertAll(db, syncStrays, syncStrays.name, rows);
    });

  return strays.filter(hasWaited);
};
