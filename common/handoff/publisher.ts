import { max } from "drizzle-orm";
import { assetOf } from "../clips/assets";
import { FREE_CLIPS } from "../clips/tier";
import type { Queries } from "../database/connection";
import { pinsAndNewest } from "../history";
import type { HandoffContext } from "./context";
import {
  INLINE_TEXT_BYTES,
  isAttachment,
  isLongText,
  longTextFile,
  NEWEST_CLIPS,
  snapshotFile,
  snapshotIdFile,
  thumbnailFile,
  type SharedClip,
  type Snapshot,
} from "./snapshot";
import { inboxReceipts } from "./tables";

/** More than the free tier shows, so that a delete in the keyboard reveals the next clip. */
const FREE_WITH_RESERVE = 4 * FREE_CLIPS;

const takeSnapshot = async (
  db: Queries,
  { isPro, deviceName }: Pick<Snapshot, "isPro" | "deviceName">,
): Promise<Snapshot> => {
  const [receipts] = await db
    .select({ latest: max(inboxReceipts.at) })
    .from(inboxReceipts);
  const newest = await pinsAndNewest(db, {
    limit: isPro ? NEWEST_CLIPS : FREE_WITH_RESERVE,
    withAssets: isPro,
    maxTextBytes: INLINE_TEXT_BYTES,
  });
  return { isPro, deviceName, takenThrough: receipts?.latest ?? 0, ...newest };
};

/** Writes the snapshot and the files beside it, and removes those of clips that have left it. */
export const createPublisher = ({
  folder,
  assets,
  library,
  database,
  crypto,
  deviceName,
  isPro,
  thumbnail,
  faults,
}: Omit<
  HandoffContext,
  | "settings"
  | "onTierChange"
  | "lifecycle"
  | "syncProgress"
  | "saveTypingCounts"
>) => {
  let undrawn: SharedClip[] = [];

  const publish = async () => {
    const snapshot = await database.read((db) =>
      takeSnapshot(db, { isPro: isPro(), deviceName }),
    );
    const unclaimed = new Set((await folder.list()).filter(isAttachment));
    const unwritten = snapshot.clips
      .filter(isLongText)
      .filter(({ hash }) => !unclaimed.delete(longTextFile(hash).name));
    undrawn = snapshot.clips
      .filter(({ kind }) => kind === "image" && snapshot.isPro)
      .filter(({ hash }) => !unclaimed.delete(thumbnailFile(hash).name));

    // Removing comes first, so that a full disk cannot keep a deleted text.
    for (const name of unclaimed) await folder.remove(name);
    for (const { id, hash } of unwritten) {
      const clip = await library.get(id);
      if (clip?.hash === hash && clip.text !== null)
        await longTextFile(hash).write(folder, clip.text);
    }
    await snapshotFile.write(folder, snapshot);
    await snapshotIdFile.write(folder, crypto.newId());
  };

  /** Slow, so it follows the snapshot and gives way to the next one. */
  const drawThumbnails = async (mustYield: () => boolean) => {
    const arrived = new Set(undrawn.length > 0 ? await assets.list() : []);
    while (!mustYield()) {
      const image = undrawn.shift();
      const asset = image && assetOf(image);
      if (!asset) return;
      // Bytes that are still on their way from the cloud will bring a new snapshot.
      if (!arrived.has(asset.assetRef)) continue;

      const address = await faults.watch("thumbnail.draw", thumbnail(asset));
      if (address) await thumbnailFile(image.hash).write(folder, address);
    }
  };

  return { publish, drawThumbnails };
};
