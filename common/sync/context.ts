import type { Turns } from "../database/connection";
import type { History, LibraryContext } from "../history";
import type { Network, Preferences } from "../system/ports";
import type { CloudPlace } from "./cloudPlace";
import type { CloudFiles } from "./store/cloudFiles";
import type { CloudStore } from "./store/cloudStore";
import type { SkipList } from "./store/skipList";

/** Each device may leave one short text in the store for the others, such as its proof of purchase. */
export interface DeviceNotes {
  /** Asked at every cycle. Null leaves the store as it is. */
  own: () => string | null;
  /** Hears all the other devices' notes, once after launch and whenever they change. They are untrusted. */
  receive: (others: string[]) => Promise<void>;
}

export interface SyncPorts extends Pick<
  LibraryContext,
  "assets" | "clock" | "crypto" | "faults"
> {
  network: Network;
  preferences: Preferences;
  /** The first is the default. */
  cloudPlaces: CloudPlace[];
}

export interface SyncContext extends SyncPorts, History {
  deviceNotes: DeviceNotes;
}

export interface ConnectionContext extends Omit<SyncContext, "database"> {
  database: Turns;
  /** Fires when sync is stopped, switched off or started afresh. */
  signal: AbortSignal;
}

/** What each step of a cycle works with. */
export interface Cycle extends ConnectionContext {
  store: CloudStore;
  files: CloudFiles;
  skipped: SkipList;
}
