import type { Cycle } from "../context";
import { toChange } from "../merge/change";
import { applyBatches } from "./applyBatches";

/**
 * A change file stays under this, unless one clip is larger. A delete rewrites about this much, and
 * a search may have to wait while this much is sent.
 */
export const BATCH_BYTES = 128 * 1024;

/** The first items that fit in one change file, and at least one. */
export const firstBatch = <Item extends { byteSize: number }>(
  items: readonly Item[],
) => {
  let total = 0;
  return items.filter(
    ({ byteSize }, index) => (total += byteSize) <= BATCH_BYTES || index === 0,
  );
};

/** About what a clip takes in a change file besides its text. */
const ENTRY_BYTES = 200;

/** Sends one file's worth of the latest changes. False when none is waiting. */
export const sendSome = async (
  cycle: Cycle,
  uploadedAssets: ReadonlySet<string>,
  since: number,
) => {
  const { syncing } = cycle.library;
  const limit = Math.ceil(BATCH_BYTES / ENTRY_BYTES);
  const clips = await cycle.database.read(async (db) => {
    const unsentAssets = (await cycle.assets.list()).filter(
      (name) => !uploadedAssets.has(name),
    );
    const waiting = (
      await syncing.readyToSend(db, { unsentAssets, since, limit })
    ).map(({ id, textBytes }) => ({ id, byteSize: textBytes + ENTRY_BYTES }));
    const ids = firstBatch(waiting).map(({ id }) => id);
    return ids.length > 0 ? syncing.find(db, ids) : [];
  });
  if (clips.length === 0) return false;

  await applyBatches(cycle, [await cycle.store.push(clips.map(toChange))]);
  return true;
};
