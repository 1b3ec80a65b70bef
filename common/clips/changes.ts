import type { Clip, ClipContent } from "./clip";

// Every way a clip changes, as pure functions. `at` is the change's stamp.

/** How a pin or an Undo went. `gone`: its clip is no longer there. */
export type Outcome = "done" | "pinLimit" | "gone";

export const created = (
  id: string,
  content: ClipContent,
  sourceDevice: string,
  at: number,
): Clip => ({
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
  syncState: "pending",
});

export const withPin = (
  clip: Clip,
  pinnedAt: number | null,
  at: number,
): Clip =>
  clip.pinnedAt === pinnedAt
    ? clip
    : { ...clip, pinnedAt, pinUpdatedAt: at, syncState: "pending" };

export const withName = (clip: Clip, name: string | null, at: number): Clip =>
  clip.name === name
    ? clip
    : { ...clip, name, nameUpdatedAt: at, syncState: "pending" };

/** A live clip keeps its pin and name. One that was just deleted comes back without them. */
export const copiedAgain = (
  clip: Clip,
  sourceDevice: string,
  at: number,
): Clip => ({
  ...(clip.deletedAt === null
    ? clip
    : withName(withPin(clip, null, at), null, at)),
  sourceDevice,
  createdAt: at,
  updatedAt: Math.max(at, clip.updatedAt + 1),
  deletedAt: null,
  syncState: "pending",
});

/** The same bytes under a new name take that name and its type. A paste, which has none, keeps the old. */
export const withFileName = (clip: Clip, content: ClipContent): Clip =>
  content.fileName === null ? clip : { ...clip, ...content };

export const edited = (clip: Clip, content: ClipContent, at: number): Clip => ({
  ...clip,
  ...content,
  updatedAt: at,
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
    sourceDevice: "",
    updatedAt: at,
    deletedAt: at,
    syncState: "pending",
  }) satisfies Partial<Clip>;

/**
 * The tombstone of a clip that was merged into its twin. It is stamped just after that clip, so it
 * yields to any edit of it that has not arrived yet.
 */
export const mergedAway = (clip: Clip): Clip => ({
  ...clip,
  ...erasedAt(clip.deletedAt ?? clip.updatedAt + 1),
});

/**
 * The time to put on a change: the device's clock, or just after the latest stamp it has seen.
 * A change made after seeing another therefore wins, however wrong either clock is.
 */
export const nextStamp = (now: number, latestSeen: number) =>
  Math.max(now, latestSeen + 1);
