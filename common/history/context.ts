import type { Database } from "../database/database";
import type { Clock } from "../system/clock";
import type { Crypto } from "../system/crypto";
import type { Folder } from "../system/folder";

export interface LibraryContext {
  database: Database;
  /** The bytes of images and files. A file that no clip refers to is removed. */
  assets: Folder;
  clock: Clock;
  crypto: Crypto;
  /** Shown as the source of the clips that this device saves. */
  deviceName: string;
  isPro: () => boolean;
}
