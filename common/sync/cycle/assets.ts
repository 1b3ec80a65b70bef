import type { Queries } from "@jackdaw/common/database/database";
import { clips } from "@jackdaw/common/history/tables";
import { eq, isNotNull, sql } from "drizzle-orm";
import type { Cycle } from "../context";
import { parseFileName, type CloudFile } from "../store/fileNames";
import { forgetFiles, knownNames, recordFile } from "./ledger";
import { removeStrays } from "./repair";

/** No transfer starts later than this into a round, so none rests on an old look at the store. */
const ROUND_MS = 10_000;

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

/** Compares the assets that clips refer to with those on this device and those in the cloud. */
const plan = async ({ store, database, assets }: Cycle) => {
  const assetClips = await database.read(readAssetClips);
  const known = await database.read(knownNames);
  const onDevice = new Set(await assets.list());
  const inUse = new Set(assetClips.map(({ assetRef }) => assetRef));
  const listed = store.list("asset");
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
    strays: listed.filter(
      (file) => !isKnown(file) && (store.isOwn(file) || isUnused(file)),
    ),
  };
};

/** One round of moving images and files. True when it had any to move, so another should follow. */
export const moveAssets = async (cycle: Cycle) => {
  const { store, clock } = cycle;
  const { uploads, downloads, unwanted, erased, strays } = await plan(cycle);
  unwanted.forEach(store.skipped.pardon);
  const torn = store.list().filter(store.skipped.isTorn);
  await removeStrays(cycle, [...new Set([...strays, ...torn])]);

  const transfers = [
    ...erased.map((file) => () => remove(cycle, file)),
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
