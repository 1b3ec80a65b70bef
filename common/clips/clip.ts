export const clipKinds = ["text", "link", "image", "file"] as const;
export type ClipKind = (typeof clipKinds)[number];

export const syncStates = ["pending", "synced", "failed"] as const;
type SyncState = (typeof syncStates)[number];

export interface ClipContent {
  kind: ClipKind;
  text: string | null;
  fileName: string | null;
  mimeType: string | null;
  byteSize: number;
  /** The name of an image's or file's bytes in the asset folder. */
  assetRef: string | null;
  /** SHA-256 of the text or the bytes. Null only in a tombstone. */
  hash: string | null;
}

/** Times are stamps (see `nextStamp`), so they can lie ahead of this device's clock. */
export interface Clip extends ClipContent {
  id: string;
  sourceDevice: string;
  /** When it was last copied. */
  createdAt: number;
  /** When it was saved, edited or deleted for good. Copying it again is no edit. */
  updatedAt: number;
  deletedAt: number | null;
  /** Its place among the pins, highest first: when it was pinned, unless it has been moved. */
  pinnedAt: number | null;
  /** When it was last pinned, moved or unpinned, or 0. Pins merge apart from content. */
  pinUpdatedAt: number;
  /** What the user calls it, on one line. */
  name: string | null;
  /** When its name was last given or taken away, or 0. Names merge apart too. */
  nameUpdatedAt: number;
  syncState: SyncState;
}

export const removalCauses = [
  "edit",
  "delete",
  "clear",
  "merge",
  "unknown",
] as const;

/** Notes that a clip lost one of its texts. It holds nothing of that text. */
export interface Removal {
  textId: string;
  /** A copy of the text made from this time on is not meant. */
  before: number;
  /** Just after the version that lost it. Release 1.0 is told of it under this stamp. */
  updatedAt: number;
  /** A `clear` keeps pins. A `merge` gave the text another id. Release 1.0 leaves it `unknown`. */
  by: (typeof removalCauses)[number];
}

/** With what sync needs to tell a text that was removed from one that was never seen. */
export interface StoredClip extends Clip {
  textId: string;
  removals: Removal[];
}

/** What a list needs of a clip: never the whole text. */
export interface ClipSummary extends Omit<Clip, "text"> {
  preview: string;
  /** The time to show: `createdAt`, or when this device first saw it if that is earlier. */
  copiedAt: number;
}

export const isTextKind = (kind: ClipKind) =>
  kind === "text" || kind === "link";
