import { erasedAt } from "@jackdaw/common/clips/changes";
import type { Removal, StoredClip } from "@jackdaw/common/clips/clip";

/** One whole version of a clip, as it travels between devices. */
export type Change = Omit<StoredClip, "syncState">;

/** A delete that can still be undone is nobody else's business, so that clip travels as a live one. */
export const toChange = ({ syncState, ...clip }: StoredClip): Change =>
  clip.hash === null ? clip : { ...clip, deletedAt: null };

/** All that a tombstone holds. */
export type Times = Pick<
  Change,
  | "id"
  | "createdAt"
  | "updatedAt"
  | "pinnedAt"
  | "pinUpdatedAt"
  | "nameUpdatedAt"
  | "removals"
>;

export const timesOf = (clip: Times): Times => ({
  id: clip.id,
  createdAt: clip.createdAt,
  updatedAt: clip.updatedAt,
  pinnedAt: clip.pinnedAt,
  pinUpdatedAt: clip.pinUpdatedAt,
  nameUpdatedAt: clip.nameUpdatedAt,
  removals: clip.removals,
});

export const tombstoneFrom = (times: Times) =>
  toChange({ ...timesOf(times), ...erasedAt(times.updatedAt) });

/** A clip and the ones that its conflicts have split off share the start of their ids. */
export const familyOf = ({ id }: Pick<Change, "id">) => id.replace(/_.*/, "");

export const compareText = (a: string, b: string) =>
  Number(a > b) - Number(a < b);

// Each of these orders settles equal stamps alike on every device.
type Order = (a: Change, b: Change) => number;

export const latestBy = (order: Order, versions: readonly Change[]) =>
  versions.reduce((a, b) => (order(a, b) >= 0 ? a : b));

const labelsOf = ({ fileName, mimeType, sourceDevice }: Change) =>
  JSON.stringify([fileName, mimeType, sourceDevice]);

export const byCopy: Order = (a, b) =>
  a.createdAt - b.createdAt || compareText(labelsOf(a), labelsOf(b));

export const byTextId: Order = (a, b) =>
  parseInt(a.textId) - parseInt(b.textId) || compareText(a.textId, b.textId);

/** Of equal stamps a tombstone sorts first, so it loses. */
export const byContent: Order = (a, b) =>
  a.updatedAt - b.updatedAt ||
  compareText(a.hash ?? "", b.hash ?? "") ||
  byCopy(a, b) ||
  byTextId(a, b);

export const byPin: Order = (a, b) =>
  a.pinUpdatedAt - b.pinUpdatedAt || (a.pinnedAt ?? -1) - (b.pinnedAt ?? -1);

export const byName: Order = (a, b) =>
  a.nameUpdatedAt - b.nameUpdatedAt || compareText(a.name ?? "", b.name ?? "");

const keyOf = ({ textId, by }: Removal) => `${textId} ${by}`;

/** The latest of each text and cause, in one order. */
export const joinRemovals = (removals: readonly Removal[]) => {
  const joined = new Map<string, Removal>();
  for (const removal of removals) {
    const other = joined.get(keyOf(removal)) ?? removal;
    joined.set(keyOf(removal), {
      ...removal,
      before: Math.max(removal.before, other.before),
      updatedAt: Math.max(removal.updatedAt, other.updatedAt),
    });
  }
  return [...joined.values()].sort((a, b) => compareText(keyOf(a), keyOf(b)));
};

const removalsKey = ({ removals }: Change) =>
  joinRemovals(removals)
    .map(
      (removal) => `${keyOf(removal)} ${removal.before} ${removal.updatedAt}`,
    )
    .join();

export const isSameVersion = (a: Change, b: Change) =>
  a === b ||
  ([byContent, byPin, byName].every((order) => order(a, b) === 0) &&
    removalsKey(a) === removalsKey(b));
