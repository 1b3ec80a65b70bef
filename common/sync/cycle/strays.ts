import type { ClipContent } from "@jackdaw/common/clips/clip";
import { isAmong, upsertAll } from "@jackdaw/common/database/bulk";
import { subDays } from "date-fns/subDays";
import type { Cycle } from "../context";
import type { CloudFile } from "../store/fileNames";
import { syncStrays } from "../tables";

/** An asset that no clip has ever referred to may only be ahead of its clip. */
const STRAY_DAYS = 30;

/** Notes that these clips' assets have had a clip, so that they go with it even if never downloaded. */
export const claimAssets = async (
  { files, database }: Cycle,
  clips: readonly Pick<ClipContent, "assetRef">[],
) => {
  const assetRefs = new Set(clips.map(({ assetRef }) => assetRef));
  const rows = files
    .list("asset")
    .filter(({ checksum }) => assetRefs.has(checksum))
    .map(({ name }) => ({ name, since: 0 }));
  if (rows.length > 0)
    await database.write((db) =>
      upsertAll(db, syncStrays, syncStrays.name, rows),
    );
};

/** Of the assets that no clip refers to, those that no clip is expected for. */
export const abandonedAmong = async (
  { files, database, clock }: Cycle,
  strays: readonly CloudFile[],
) => {
  const now = clock.now();
  const noted = await database.read((db) => db.select().from(syncStrays));
  const firstSeen = new Map(noted.map(({ name, since }) => [name, since]));

  const gone = [...firstSeen.keys()].filter((name) => !files.has(name));
  const fresh = strays
    .filter(({ name }) => !firstSeen.has(name))
    .map(({ name }) => ({ name, since: now }));
  if (gone.length + fresh.length > 0)
    await database.write(async (db) => {
      await db.delete(syncStrays).where(isAmong(syncStrays.name, gone));
      await upsertAll(db, syncStrays, syncStrays.name, fresh);
    });

  const giveUpBefore = subDays(now, STRAY_DAYS).getTime();
  return strays.filter(
    ({ name }) => (firstSeen.get(name) ?? now) <= giveUpBefore,
  );
};
