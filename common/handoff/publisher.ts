import type { HandoffContext } from "./context";
import {
  assetOf,
  editionFile,
  isAttachment,
  isLongText,
  longTextFile,
  snapshotFile,
  thumbnailFile,
  type SharedClip,
} from "./snapshot";
import { takeSnapshot } from "./takeSnapshot";

type PublisherContext = Pick<
  HandoffContext,
  | "folder"
  | "library"
  | "database"
  | "crypto"
  | "deviceName"
  | "isPro"
  | "thumbnail"
>;

/** Writes the snapshot and the files beside it, and removes those of clips that have left it. */
export const createPublisher = ({
  folder,
  library,
  database,
  crypto,
  deviceName,
  isPro,
  thumbnail,
}: PublisherContext) => {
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
    await editionFile.write(folder, crypto.newId());
  };

  /** Slow, so it follows the snapshot and gives way to the next one. */
  const drawThumbnails = async (mustYield: () => boolean) => {
    while (!mustYield()) {
      const image = undrawn.shift();
      const asset = image && assetOf(image);
      if (!asset) return;

      await thumbnail(asset).then(
        (address) => thumbnailFile(image.hash).write(folder, address),
        // Its bytes may still be on their way from the cloud. The next snapshot tries again.
        () => undefined,
      );
    }
  };

  return { publish, drawThumbnails };
};
