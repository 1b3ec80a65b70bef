import type { LibraryContext } from "../history/context";
import type { ClipLibrary } from "../history/library";
import type { TextFolder } from "../system/folder";
import type { Network } from "../system/network";
import type { Preferences } from "../system/preferences";
import type { CloudPlace } from "./cloudPlace";
import type { CloudStore } from "./store/cloudStore";

/** Each device may leave one short text in the store for the others, such as its proof of purchase. */
export interface DeviceNotes {
  /** Asked at every cycle. Null leaves the store as it is. */
  own: () => string | null;
  /** Hears all the other devices' notes, once after launch and whenever they change. They are untrusted. */
  receive: (others: string[]) => Promise<void>;
}

export interface SyncContext extends Pick<
  LibraryContext,
  "database" | "assets" | "clock" | "crypto"
> {
  library: ClipLibrary;
  network: Network;
  preferences: Preferences;
  /** Left out of backups, so that a restored copy never passes for this device. */
  deviceOnly: TextFolder;
  /** The first is the default. */
  cloudPlaces: CloudPlace[];
  notes: DeviceNotes;
}

export interface SessionContext extends SyncContext {
  /** Fires when sync is stopped, switched off or started afresh. */
  signal: AbortSignal;
}

/** What each step of a cycle works with. */
export interface Cycle extends SessionContext {
  store: CloudStore;
}
