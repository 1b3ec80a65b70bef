import { FIRST_DATE, LAST_DATE } from "../system/clock";
import type { Clip, ClipContent, Removal, StoredClip } from "./clip";
import { formatTextId, parseTextId } from "./textId";

// Every way a clip changes, as pure functions. `at` is the change's stamp.

/** How a pin or an Undo went. `gone`: its clip is no longer there. */
export type Outcome = "done" | "pinLimit" | "gone";

type Text = Pick<StoredClip, "textId" | "createdAt" | "updatedAt">;

/** With more, an id could outgrow what release 1.0 accepts. */
const TAG_LENGTH = 5;

/** When its content was last typed or copied. */
export const savedAt = ({ textId, createdAt }: Text) =>
  Math.max(parseInt(textId), createdAt);

/** When it was last copied or changed. */
export const touchedAt = (clip: Pick<Clip, "createdAt" | "updatedAt">) =>
  Math.max(clip.createdAt, clip.updatedAt);

/** Unless a time is given, it is meant only for the copies of that text that have been seen. */
export const removalOf = (
  text: Text,
  by: Removal["by"],
  before = savedAt(text) + 1,
): Removal => ({
  textId: text.textId,
  before,
  updatedAt: text.updatedAt + 1,
  by,
});

export const created = (
  id: string,
  content: ClipContent,
  sourceDevice: string,
  at: number,
): StoredClip => ({
  ...content,
  id,
  sourceDevice,
  createdAt: at,
  updatedAt: at,
  deletedAt: null,
  pinnedAt: null,
  pinUpdatedAt: 0,
  name: null,
  nameUpdatedAt: 0,
  textId: String(at),
  removals: [],
  syncState: "pending",
});

/** So that a Clear on release 1.0 shows whether it came after seeing the pin. */
const onNewBranch = (clip: StoredClip): StoredClip => {
  const pins = [clip, ...clip.removals].map(
    ({ textId }) => parseTextId(textId).pins,
  );
  return {
    ...clip,
    textId: formatTextId({
      ...parseTextId(clip.textId),
      pins: Math.max(...pins) + 1,
    }),
    removals: [...clip.removals, removalOf(clip, "merge")],
  };
};

export const withPin = (
  clip: StoredClip,
  pinnedAt: number | null,
  at: number,
): StoredClip =>
  clip.pinnedAt === pinnedAt
    ? clip
    : {
        ...(clip.pinnedAt === null ? onNewBranch(clip) : clip),
        pinnedAt,
        pinUpdatedAt: at,
        syncState: "pending",
      };

export const withName = (
  clip: StoredClip,
  name: string | null,
  at: number,
): StoredClip =>
  clip.name === name
    ? clip
    : { ...clip, name, nameUpdatedAt: at, syncState: "pending" };

/** A live clip keeps its pin and name. One that was just deleted comes back without them. */
export const copiedAgain = (
  clip: StoredClip,
  sourceDevice: string,
  at: number,
): StoredClip => ({
  ...(clip.deletedAt === null
    ? clip
    : withName(withPin(clip, null, at), null, at)),
  sourceDevice,
  createdAt: at,
  deletedAt: null,
  syncState: "pending",
});

/** The same bytes under a new name take that name and its type. A paste, which has none, keeps the old. */
export const withFileName = (
  clip: StoredClip,
  content: ClipContent,
): StoredClip =>
  content.fileName === null
    ? clip
    : { ...clip, ...content, updatedAt: clip.updatedAt + 1 };

/** Two devices can edit one clip under the same stamp, so the text's id also takes from a random one. */
export const edited = (
  clip: StoredClip,
  content: ClipContent,
  at: number,
  randomId: string,
): StoredClip => ({
  ...clip,
  ...content,
  updatedAt: at,
  textId: formatTextId({
    stamp: at,
    tag: randomId.slice(-TAG_LENGTH),
    pins: 0,
  }),
  removals: [...clip.removals, removalOf(clip, "edit")],
  syncState: "pending",
});

/** Laid over a clip, this leaves a tombstone: only its id and its times. */
export const erasedAt = (at: number) =>
  ({
    kind: "text",
    text: null,
    fileName: null,
    mimeType: null,
    byteSize: 0,
    assetRef: null,
    hash: null,
    name: null,
    textId: String(at),
    sourceDevice: "",
    updatedAt: at,
    deletedAt: at,
    syncState: "pending",
  }) satisfies Partial<StoredClip>;

const tombstoneOf = (
  clip: StoredClip,
  removal: Removal,
  at = 0,
): StoredClip => ({
  ...clip,
  ...erasedAt(Math.max(at, clip.updatedAt + 1)),
  removals: [...clip.removals, removal],
});

export const deleted = (clip: StoredClip, at: number) =>
  tombstoneOf(clip, removalOf(clip, "delete", at), at);

/** The tombstone of a clip that gave way to its twin. It yields to any edit that has yet to arrive. */
export const mergedAway = (clip: StoredClip) =>
  clip.deletedAt === null
    ? tombstoneOf(clip, removalOf(clip, "merge"))
    : deleted(clip, clip.deletedAt);

/** Takes over from a clip with the same content: the later copy time, and a pin or name that it lacks. */
export const withTwin = (clip: StoredClip, twin: StoredClip): StoredClip =>
  twin.deletedAt === null
    ? {
        ...clip,
        createdAt: Math.max(clip.createdAt, twin.createdAt),
        ...(twin.pinnedAt !== null && {
          pinnedAt: clip.pinnedAt ?? twin.pinnedAt,
          pinUpdatedAt: Math.max(clip.pinUpdatedAt + 1, twin.pinUpdatedAt),
        }),
        ...(twin.name !== null && {
          name: clip.name ?? twin.name,
          nameUpdatedAt: Math.max(clip.nameUpdatedAt + 1, twin.nameUpdatedAt),
        }),
      }
    : clip;

/**
 * The time to put on a change: the device's clock, or just after the latest stamp it has seen.
 * A change made after seeing another therefore wins, however wrong either clock is. A clock that is
 * decades ahead is left out, since every later stamp on every device would have to follow it.
 */
export const nextStamp = (now: number, latestSeen: number) =>
  Math.max(now < LAST_DATE ? now : FIRST_DATE, latestSeen + 1);
