import type { Share } from "@jackdaw/common/capture/share";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import type { StoredAsset } from "@jackdaw/common/clips/assets";

export interface DocumentPicker {
  /** Null when the user cancels. */
  pick: () => Promise<IncomingFile | null>;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareAsset: (asset: StoredAsset) => Promise<void>;
}

export type SaveShare = (share: Share) => Promise<unknown>;

/** Hands over each "Save to Jackdaw" once, also one that launched the app. Returns how to stop. */
export type OnShare = (save: SaveShare) => () => void;

export interface Images {
  /** The image as a `data:` address, scaled down to fit a square. Rejects if it is missing or broken. */
  scaled: (asset: StoredAsset, pixels: number) => Promise<string>;
}
