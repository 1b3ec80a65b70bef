import type { Queries } from "@jackdaw/common/database/database";
import { clips } from "@jackdaw/common/history/tables";
import { isNotNull, sql } from "drizzle-orm";
import type { Cycle } from "../context";
import { parseFileName, type CloudFile } from "../store/fileNames";
import { knownNames } from "./ledger";

/** Newest first. */
const readAssetClips = async (db: Queries) => {
  const rows = await db
    .select({
      rank: clips.rank,
      assetRef: sql<string>`${clips.assetRef}`,
      byteSize: clips.byteSize,
      deletedAt: clips.deletedAt,
      syncState: clips.syncState,
    })
    .from(clips)
    .where(isNotNull(clips.assetRef));
  return rows.sort((a, b) => b.rank - a.rank);
};

const checksumsOf = (files: readonly CloudFile[]) =>
  new Set(files.map(({ checksum }) => checksum));

/** Compares the assets that clips refer to with those on this device and those in the cloud. */
export const planAssets = async ({ store, database, assets }: Cycle) => {
  const assetClips = await database.read(readAssetClips);
  const known = await database.read(knownNames);
  const onDevice = new Set(await assets.list());
  const inUse = new Set(assetClips.map(({ assetRef }) => assetRef));
  const listed = store.list("asset");
  const changeFiles = store.list("changes");
  const isKnown = ({ name }: CloudFile) => known.has(name);
  const isUnused = ({ checksum }: CloudFile) => !inUse.has(checksum);

  // A change is sent only behind an asset that we know to be whole. Once it is out, the asset is
  // uploaded again only if the cloud has lost it for good.
  const whole = checksumsOf(listed.filter(isKnown));
  const expected = checksumsOf([
    ...listed,
    ...[...known].flatMap((name) => parseFileName(name) ?? []),
  ]);
  const sources = new Map(
    listed.filter(store.skipped.mayTry).map((file) => [file.checksum, file]),
  );
  const live = assetClips.filter(({ deletedAt }) => deletedAt === null);

  return {
    uploads: live.filter(
      ({ assetRef, syncState }) =>
        onDevice.has(assetRef) &&
        !(syncState === "synced" ? expected : whole).has(assetRef),
    ),
    downloads: live
      .filter(({ assetRef }) => !onDevice.has(assetRef))
      .flatMap(({ assetRef }) => sources.get(assetRef) ?? []),
    unwanted: listed.filter(
      (file) => onDevice.has(file.checksum) || isUnused(file),
    ),
    erased: listed.filter((file) => isKnown(file) && isUnused(file)),
    unfinished: [...listed, ...changeFiles.filter(store.skipped.isTorn)].filter(
      (file) => store.isOwn(file) && !isKnown(file),
    ),
    // A change file that is still unread may refer to any asset.
    strays: changeFiles.every(isKnown)
      ? listed.filter((file) => !isKnown(file) && isUnused(file))
      : [],
  };
};
