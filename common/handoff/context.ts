import type { StoredAsset } from "../clips/assets";
import type { History, LibraryContext } from "../history";
import type { TypingStat } from "../insights/typingStat";
import type { Settings } from "../settings/settings";
import type { TextFolder } from "../system/ports";
import type { Subscribe } from "../system/signal";
import type { ReadonlyStore } from "../system/storedValue";
import type { SyncProgress } from "./statusFiles";

export interface HandoffContext
  extends History, Omit<LibraryContext, "databaseFolder"> {
  /** Shared with the keyboard. */
  folder: TextFolder;
  /** Its subfolder for the clips themselves. The keyboard never lists it, so it can grow with the history. */
  archive: TextFolder;
  settings: ReadonlyStore<Settings>;
  onTierChange: Subscribe;
  lifecycle: { isActive: () => boolean; onChange: Subscribe };
  /** Null until sync has tried its first cycle. */
  syncProgress: () => SyncProgress | null;
  /** A small picture of an image, as a `data:` address. */
  thumbnail: (asset: StoredAsset) => Promise<string>;
  /** Receives running totals, and so the same day many times. */
  saveTypingCounts: (days: TypingStat[]) => Promise<unknown>;
}
