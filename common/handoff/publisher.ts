import { max } from "drizzle-orm";
import { assetOf } from "../clips/assets";
import type { Queries } from "../database/connection";
import { isAnyScanned, pinsAndNewest } from "../history";
import { longTextNames, openArchive } from "./archive";
import type { HandoffContext } from "./context";
import { catalogFile } from "./searchFile";
import {
  createSearchFileWriter,
  hasOutdatedSearchFile,
} from "./searchFileWriter";
import {
  chunkFile,
  INLINE_TEXT_BYTES,
  isLeftByVersion1,
  publishedCount,
  snapshotFile,
  thumbnailFile,
  type SharedClip,
  type Snapshot,
} from "./snapshot";
import { inboxReceipts } from "./tables";

/** A long history's first search files are published in parts, so that nobody waits for all of them. */
const SEARCH_FILES_MS = 1_000;

const takeSnapshot = async (
  db: Queries,
  { isPro, deviceName }: Pick<Snapshot, "isPro" | "deviceName">,
): Promise<Snapshot> => {
  const [receipts] = await db
    .select({ latest: max(inboxReceipts.at) })
    .from(inboxReceipts);
  const newest = await pinsAndNewest(db, {
    limit: publishedCount(isPro),
    isPro,
    maxTextBytes: INLINE_TEXT_BYTES,
  });
  return { isPro, deviceName, takenThrough: receipts?.latest ?? 0, ...newest };
};

type PublisherContext = Pick<
  HandoffContext,
  | "folder"
  | "archive"
  | "assets"
  | "library"
  | "database"
  | "clock"
  | "crypto"
  | "deviceName"
  | "isPro"
  | "thumbnail"
  | "faults"
>;

/** Writes the snapshot and the archive, and removes the files of clips that have left them. */
export const createPublisher = (context: PublisherContext) => {
  const { folder, assets, database, clock, deviceName, faults } = context;
  let undrawn: SharedClip[] = [];
  let unscannedIds: string[] = [];

  /** False if some search files are left for the next call. */
  const publish = async () => {
    const isPro = context.isPro();
    const [archive, { clips, ...facts }] = await Promise.all([
      openArchive(context),
      database.read((db) => takeSnapshot(db, { isPro, deviceName })),
    ]);
    const searchFiles = createSearchFileWriter(context, archive);
    const images = isPro ? clips.filter(({ kind }) => kind === "image") : [];
    const thumbnailOf = ({ hash }: SharedClip) => thumbnailFile(hash).name;
    undrawn = images.filter((image) => !archive.has(thumbnailOf(image)));
    unscannedIds = clips
      .filter(({ finds }) => isPro && !finds)
      .map(({ id }) => id);

    const sweep = async (ofSearchFiles: string[]) => {
      const { chunks = [] } = (await snapshotFile.read(folder)) ?? {};
      await archive.removeAllBut([
        catalogFile.name,
        ...chunks.map((hash) => chunkFile(hash).name),
        ...longTextNames(clips),
        ...images.map(thumbnailOf),
        ...ofSearchFiles,
      ]);
    };

    try {
      const chunks = (await archive.putClips(clips)).map(({ hash }) => hash);
      await snapshotFile.update(folder, { ...facts, chunks });
      for (const name of (await folder.list()).filter(isLeftByVersion1))
        await folder.remove(name);

      const until = clock.now() + SEARCH_FILES_MS;
      if (!isPro) await searchFiles.dropAll();
      while (isPro && (await searchFiles.rewriteNext()) && clock.now() < until);

      const { catalog, files, outdatedFiles } = await searchFiles.current();
      await catalogFile.update(context.archive, catalog);
      // Most chunks of an outdated search file will serve it again, in the call that follows at once.
      await sweep([...files, ...outdatedFiles]);
      return catalog.isComplete;
    } catch (error) {
      // A full disk must not keep a deleted text.
      await sweep((await searchFiles.current()).files);
      throw error;
    }
  };

  /** Clip Finds are stored a while after their clips, and nothing announces them. */
  const lacksFinds = () =>
    database.read(
      async (db) =>
        (await hasOutdatedSearchFile(db)) || isAnyScanned(db, unscannedIds),
    );

  /** Slow, so it follows the snapshot and gives way to the next one. */
  const drawThumbnails = async (mustYield: () => boolean) => {
    const arrived = new Set(undrawn.length > 0 ? await assets.list() : []);
    while (!mustYield()) {
      const image = undrawn.shift();
      const asset = image && assetOf(image);
      if (!asset) return;
      // Bytes that are still on their way from the cloud will bring a new snapshot.
      if (!arrived.has(asset.assetRef)) continue;

      const drawing = context.thumbnail(asset);
      const address = await faults.watch("thumbnail.draw", drawing);
      if (address)
        await thumbnailFile(image.hash).write(context.archive, address);
    }
  };

  return { publish, lacksFinds, drawThumbnails };
};
