import type { Cycle } from "../context";
import type { CloudFile } from "../store/fileNames";
import { planAssets } from "./assetPlan";
import { recordFile, removeFile } from "./knownFiles";
import { removeUnfinished } from "./repair";
import { abandonedAmong } from "./strays";

/** No transfer starts later than this after the plan, so none rests on an old look at the store. */
const PLAN_LIFE_MS = 10_000;

const upload = async ({ files, database, assets }: Cycle, assetRef: string) => {
  const bytes = await assets.read(assetRef);
  if (!bytes) return;

  const { name } = await files.write("asset", bytes, { checksum: assetRef });
  await database.write((db) => recordFile(db, name, bytes.length));
};

const download = async (
  { files, database, library }: Cycle,
  file: CloudFile,
) => {
  const bytes = await files.read(file, (content) => content);
  if (!bytes) return;

  await database.write(async (db) => {
    await recordFile(db, file.name, bytes.length);
    await library.syncing.storeAsset(db, file.checksum, bytes);
  });
};

/** Moves images and files for a while. True when it had any to move, so another call should follow. */
export const moveAssets = async (cycle: Cycle) => {
  const { skipped, clock } = cycle;
  await removeUnfinished(cycle, ["asset"]);
  const { uploads, downloads, unwanted, erased, spareCopies, ...unknown } =
    await planAssets(cycle);
  unwanted.forEach(skipped.remove);
  const abandoned = await abandonedAmong(cycle, unknown);

  const transfers = [
    ...[...erased, ...spareCopies, ...abandoned].map(
      (file) => () => removeFile(cycle, file),
    ),
    ...downloads.map((file) => () => download(cycle, file)),
    // Smallest first, so that one that does not fit holds up no other.
    ...uploads
      .sort((a, b) => a.byteSize - b.byteSize)
      .map((clip) => () => upload(cycle, clip.assetRef)),
  ];
  const endsAt = clock.now() + PLAN_LIFE_MS;
  for (const transfer of transfers) {
    await transfer();
    if (clock.now() > endsAt) break;
  }
  return transfers.length > 0;
};
