import {
  deleted,
  mergedAway,
  savedAt,
  withTwin,
} from "@jackdaw/common/clips/changes";
import type { StoredClip } from "@jackdaw/common/clips/clip";
import {
  compareText,
  familyOf,
  isSameVersion,
  toChange,
  type Change,
} from "./change";
import { merge } from "./merge";

/** What this device has of the clips that some changes touch, of their families and of their twins. */
type Local = ReadonlyMap<string, StoredClip>;

const addTo = (groups: Map<string, Change[]>, key: string, change: Change) => {
  const group = groups.get(key);
  if (group) group.push(change);
  else groups.set(key, [change]);
};

const groupBy = (
  changes: Iterable<Change>,
  keyOf: (change: Change) => string,
) => {
  const groups = new Map<string, Change[]>();
  for (const change of changes) addTo(groups, keyOf(change), change);
  return groups;
};

/** `mergeWith` merges the changes into a version of this device's own clip. */
const receive = (
  own: StoredClip,
  mergeWith: (version: Change) => ReturnType<typeof merge>,
): ReturnType<typeof merge> => {
  const [clip, ...splitOff] = mergeWith(toChange(own));
  const { hash, deletedAt } = own;
  if (hash === null || deletedAt === null) return [clip, ...splitOff];

  // A delete that is still within Undo stands against any older copy, and ends when the text is replaced.
  if (clip.hash !== hash) return mergeWith(toChange(deleted(own, deletedAt)));
  return [
    savedAt(clip) < deletedAt ? { ...clip, deletedAt } : clip,
    ...splitOff,
  ];
};

const mergeFamilies = (clips: Local, changes: readonly Change[]) => {
  const families = groupBy([...clips.values(), ...changes], familyOf);
  const arrived = groupBy(changes, ({ id }) => id);

  const mergeClip = (id: string): ReturnType<typeof merge> => {
    const own = clips.get(id);
    const versions = arrived.get(id) ?? [];
    const relatives = (families.get(familyOf({ id })) ?? []).filter(
      (other) => other.id !== id,
    );
    const first = own ?? versions[0];
    // Nothing to merge, as for each clip of a first upload or download.
    if (
      first &&
      relatives.length === 0 &&
      versions.every((other) => isSameVersion(first, other))
    )
      return [first];

    if (!own) return merge(versions, relatives);
    return receive(own, (version) => merge([version, ...versions], relatives));
  };

  const merged = new Map<string, StoredClip>();
  const due = new Set([...clips.keys(), ...arrived.keys()]);
  for (const id of due) {
    const [clip, ...splitOff] = mergeClip(id);
    merged.set(id, { ...clip, syncState: "pending" });

    for (const part of splitOff) {
      if (arrived.get(part.id)?.some((other) => isSameVersion(other, part)))
        continue;
      addTo(arrived, part.id, part);
      due.add(part.id);
    }
    due.delete(id);
  }
  return merged;
};

/** Clips with the same content become one, alike on every device. */
const mergeTwins = (clips: Map<string, StoredClip>) => {
  const byHash = new Map<string, StoredClip>();
  for (const clip of [...clips.values()]) {
    if (clip.hash === null) continue;
    const twin = byHash.get(clip.hash);
    byHash.set(clip.hash, clip);
    if (!twin) continue;

    const isNewer =
      (savedAt(clip) - savedAt(twin) || compareText(clip.id, twin.id)) > 0;
    const [newer, older] = isNewer ? [clip, twin] : [twin, clip];
    const heir = withTwin(newer, older);
    byHash.set(clip.hash, heir);
    clips.set(heir.id, heir).set(older.id, mergedAway(older));
  }
};

/** Merges changes into the local clips. A clip that is left as it was comes back as the same object. */
export const reconcile = (local: Local, changes: readonly Change[]) => {
  const merged = mergeFamilies(local, changes);
  mergeTwins(merged);

  // Any other outcome is a blend of both sides, which is in no file yet.
  for (const change of changes) {
    const clip = merged.get(change.id);
    if (clip && isSameVersion(clip, change)) clip.syncState = "synced";
  }
  for (const own of local.values()) {
    const clip = merged.get(own.id) ?? own;
    const isNewlySent =
      clip.syncState === "synced" && own.syncState !== "synced";
    if (!isNewlySent && isSameVersion(clip, own)) merged.set(own.id, own);
  }
  return merged;
};
