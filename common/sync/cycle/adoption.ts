import { deleted } from "@jackdaw/common/clips/changes";
import type { StoredClip } from "@jackdaw/common/clips/clip";
import type { Queries } from "@jackdaw/common/database/connection";
import type { Cycle } from "../context";
import { ALIAS_START, unaliased } from "../merge/aliases";
import { toChange } from "../merge/change";
import { reconcile } from "../merge/reconcile";
import { readKnown } from "./applyBatches";

const withUndoLapsed = (clip: StoredClip) =>
  clip.hash === null || clip.deletedAt === null
    ? clip
    : deleted(clip, clip.deletedAt);

/** Merges what this device stored under aliases, while it ran release 1.0, into the clips that they stand for. */
export const adoptAliased = async ({ database, library }: Cycle) => {
  const { syncing } = library;
  const findAliased = (db: Queries) =>
    syncing.findStartingWith(db, ALIAS_START);
  if ((await database.read(findAliased)).length === 0) return;

  await database.write(async (db) => {
    const aliased = await findAliased(db);
    await syncing.drop(
      db,
      aliased.map(({ id }) => id),
    );
    const changes = aliased.map(withUndoLapsed).map(toChange).map(unaliased);
    const { clips, rows } = await readKnown(db, library, changes);
    const merged = [...reconcile(clips, changes).values()].map(
      (clip): StoredClip => ({ ...clip, syncState: "pending" }),
    );
    await syncing.storeMerged(db, merged, rows);
  });
};
