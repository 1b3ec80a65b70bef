import { erasedAt, mergedAway, withName, withPin } from "../clips/changes";
import type { Clip } from "../clips/clip";
import {
  compareText,
  isSameVersion,
  merge,
  toChange,
  type Change,
} from "./merge";

/** Gives back `local` itself when the change holds nothing new. */
const receive = (local: Clip | undefined, change: Change): Clip => {
  if (!local) return { ...change, syncState: "synced" };

  const merged = merge(toChange(local), change);
  const isInCloud = isSameVersion(merged, change);
  const isNewlySent = isInCloud && local.syncState !== "synced";
  if (isSameVersion(merged, local) && !isNewlySent) return local;

  // A blend of both sides is in no file yet.
  const clip: Clip = { ...merged, syncState: isInCloud ? "synced" : "pending" };

  // A delete that is still within Undo stands against anything older.
  const { deletedAt } = local;
  if (deletedAt === null || deletedAt <= clip.updatedAt) return clip;
  return {
    ...clip,
    ...(clip.hash === null ? erasedAt(deletedAt) : { deletedAt }),
  };
};

const inheritPin = (heir: Clip, twin: Change) =>
  heir.pinnedAt === null && twin.deletedAt === null
    ? withPin(
        heir,
        twin.pinnedAt,
        Math.max(heir.pinUpdatedAt + 1, twin.pinUpdatedAt),
      )
    : heir;

/** Two clips with the same content become one, alike on every device. */
const mergeTwins = (a: Clip, b: Clip): [kept: Clip, dropped: Clip] => {
  const isNewer = (a.updatedAt - b.updatedAt || compareText(a.id, b.id)) > 0;
  const [newer, older] = isNewer ? [a, b] : [b, a];
  const heir = withName(
    inheritPin(newer, older),
    newer.name ?? (older.deletedAt === null ? older.name : null),
    Math.max(newer.nameUpdatedAt + 1, older.nameUpdatedAt),
  );
  return [
    older.createdAt > heir.createdAt
      ? { ...heir, createdAt: older.createdAt, syncState: "pending" }
      : heir,
    mergedAway(older),
  ];
};

/** One device may merge a clip into its twin while another pins it. This finds the pinned version. */
const pinnedAfterTombstone = (a: Change, b: Change) => {
  const [tombstone, live] = a.hash === null ? [a, b] : [b, a];
  return tombstone.hash === null && live.pinUpdatedAt > tombstone.pinUpdatedAt
    ? live
    : undefined;
};

/**
 * Merges changes into the local clips that share an id or a hash with one of them. A clip that is
 * left as it was comes back as the same object.
 */
export const reconcile = (
  local: ReadonlyMap<string, Clip>,
  changes: readonly Change[],
) => {
  const byId = new Map(local);
  for (const change of changes)
    byId.set(change.id, receive(byId.get(change.id), change));

  const byHash = new Map<string | null, Clip>();
  for (const clip of [...byId.values()]) {
    if (clip.hash === null) continue;
    const twin = byHash.get(clip.hash);
    const merged: [Clip, ...Clip[]] = twin ? mergeTwins(clip, twin) : [clip];
    byHash.set(clip.hash, merged[0]);
    for (const result of merged) byId.set(result.id, result);
  }

  for (const change of changes) {
    const dropped = pinnedAfterTombstone(
      local.get(change.id) ?? change,
      change,
    );
    const heir = dropped && byHash.get(dropped.hash);
    if (heir) byId.set(heir.id, inheritPin(heir, dropped));
  }
  return byId;
};
