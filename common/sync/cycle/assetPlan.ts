import type { Cycle } from "../context";
import {
  isMarkedCopy,
  parseFileName,
  type CloudFile,
} from "../store/fileNames";
import { knownNames } from "./knownFiles";

const checksumsOf = (files: readonly CloudFile[]) =>
  new Set(files.map(({ checksum }) => checksum));

/** Compares the assets that clips refer to with those on this device and those in the cloud. */
export const planAssets = async ({
  files,
  skipped,
  database,
  library,
  assets,
}: Cycle) => {
  const assetClips = await database.read(library.syncing.withAssets);
  const known = await database.read(knownNames);
  const onDevice = new Set(await assets.list());
  const inUse = new Set(assetClips.map(({ assetRef }) => assetRef));
  const listed = files.list("asset");
  const changeFiles = files.list("changes");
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
    listed.filter(skipped.mayTry).map((file) => [file.checksum, file]),
  );
  const live = assetClips.filter(({ deletedAt }) => deletedAt === null);
  const torn = changeFiles.filter((file) => skipped.flawOf(file) === "torn");
  // A change file that is still unread may refer to any asset.
  const strays = changeFiles.every(isKnown)
    ? listed.filter((file) => !isKnown(file) && isUnused(file))
    : [];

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
    // Some sync tools keep their copies on one device, where the writer never sees them.
    spareCopies: [...strays, ...torn].filter(isMarkedCopy),
    strays: [...strays, ...torn],
    unfetched: listed.filter((file) => !isKnown(file) && !isUnused(file)),
  };
};
