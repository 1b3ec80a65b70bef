import { createStore } from "zustand/vanilla";
import type { DatabaseFolder } from "../database/driver";
import type { Clock } from "../system/clock";
import type { Faults } from "../system/faultLog";
import type { Crypto, Folder } from "../system/ports";
import { createSignal } from "../system/signal";

export interface LibraryContext {
  databaseFolder: DatabaseFolder;
  /** The bytes of images and files. A file that no clip refers to is removed. */
  assets: Folder;
  clock: Clock;
  crypto: Crypto;
  faults: Faults;
  /** Shown as the source of the clips that this device saves. */
  deviceName: string;
  isPro: () => boolean;
}

export type LibraryEvents = ReturnType<typeof createLibraryEvents>;

/** Each fires after the commit, and only if that changed what it names. */
export const createLibraryEvents = () => ({
  /** Which clips there are, their contents, their order or their pins. */
  clips: createSignal(),
  /** The ids of clips that have reached the cloud, or wait for it again. */
  syncState: createSignal<string[]>(),
  /** The asset whose bytes have come after its clip. */
  asset: createSignal<string>(),
  salvaged: createStore<number | null>(() => null),
});
