import { clips } from "@jackdaw/common/history/tables";
import { eq } from "drizzle-orm";
import type { Cycle } from "../context";
import type { CloudFile } from "../store/fileNames";
import { planAssets } from "./assetPlan";
import { forgetFiles, recordFile } from "./ledger";
import { removeStrays } from "./repair";

/** No transfer starts later than this into a round, so none rests on an old look at the store. */
const ROUND_MS = 10_000;

const upload = async ({ store, database, assets }: Cycle, assetRef: string) => {
  const bytes = await assets.read(assetRef);
  if (!bytes) return;

  const { name } = await store.write("asset", bytes, assetRef);
  await database.write((db) => recordFile(db, name, bytes.length));
};

const download = async ({ store, library, assets }: Cycle, file: CloudFile) => {
  const bytes = await store.read(file, (content) => content);
  if (!bytes) return;

  await library.change(async (_, db) => {
    await recordFile(db, file.name, bytes.length);
    // Its clip may have been erased while it was on its way.
    if ((await db.$count(clips, eq(clips.assetRef, file.checksum))) > 0)
      await assets.write(file.checksum, bytes);
  });
};

const remove = async ({ store, database }: Cycle, { name }: CloudFile) => {
  await store.delete(name);
  await database.write((db) => forgetFiles(db, [name]));
};

/** One round of moving images and files. True when it had any to move, so another should follow. */
export const moveAssets = async (cycle: Cycle) => {
  const { store, clock } = cycle;
  const { uploads, downloads, unwanted, erased, unfinished, strays } =
    await planAssets(cycle);
  unwanted.forEach(store.skipped.pardon);
  await removeStrays(cycle, strays);

  const transfers = [
    ...[...erased, ...unfinished].map((file) => () => remove(cycle, file)),
    ...downloads.map((file) => () => download(cycle, file)),
    // Smallest first, so that one that does not fit holds up no other.
    ...uploads
      .sort((a, b) => a.byteSize - b.byteSize)
      .map((clip) => () => upload(cycle, clip.assetRef)),
  ];
  const endsAt = clock.now() + ROUND_MS;
  for (const transfer of transfers) {
    await transfer();
    if (clock.now() > endsAt) break;
  }
  return transfers.length > 0;
};
