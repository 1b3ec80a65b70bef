import {
  inboxPrefix,
  readInbox,
  type InboxFile,
} from "@jackdaw/common/handoff/inbox";
import {
  snapshotIdFile,
  snapshotFile,
  type Snapshot,
} from "@jackdaw/common/handoff/snapshot";
import type { TextFolder } from "@jackdaw/common/system/ports";
import { overlay } from "./overlay";

const NO_SNAPSHOT: Snapshot = {
  isPro: false,
  deviceName: "",
  latestStamp: 0,
  takenThrough: 0,
  clips: [],
  hasOlder: false,
};

export interface FolderContents {
  names: string[];
  recent: InboxFile[];
  published: Snapshot;
  /** The published snapshot with the recent events applied. */
  current: Snapshot;
  /** The snapshot is damaged or from a later release, and an empty one stands in for it. */
  isUnreadable: boolean;
}

export const eventsIn = (files: readonly InboxFile[]) =>
  files.flatMap(({ events }) => events);

export const namesWith = (prefix: string, { names }: FolderContents) =>
  names.filter((name) => name.startsWith(prefix));

/** Null unless captures are all that is new. Other changes can bring back a clip that was left out. */
const withNewCaptures = (last: FolderContents, recent: InboxFile[]) => {
  const events = eventsIn(recent.filter((file) => !last.recent.includes(file)));
  const isGrowth =
    last.recent.every((file) => recent.includes(file)) &&
    events.every(({ type }) => type === "capture");
  if (!isGrowth) return null;
  return events.length > 0 ? overlay(last.current, events) : last.current;
};

const readSnapshot = async (folder: TextFolder) => {
  const json = await folder.read(snapshotFile.name);
  const snapshot = snapshotFile.decode(json);
  const isUnreadable = snapshot === null && json !== null;
  return { published: snapshot ?? NO_SNAPSHOT, isUnreadable };
};

/** Returns a function that reads the hand-off folder, but for what has not changed since. */
export const createFolderReader = (folder: TextFolder) => {
  let last: (FolderContents & { snapshotId: string | null }) | undefined;

  return async (): Promise<FolderContents> => {
    // The reverse of the order in which the app writes, so that no event can slip between.
    const { files: recent, names } = await readInbox(
      folder,
      inboxPrefix.recent,
      last?.recent,
    );
    const snapshotId = await snapshotIdFile.read(folder);
    const { published, isUnreadable } =
      last?.snapshotId === snapshotId ? last : await readSnapshot(folder);

    const current =
      (last?.published === published ? withNewCaptures(last, recent) : null) ??
      overlay(published, eventsIn(recent));
    last = { names, recent, published, current, isUnreadable, snapshotId };
    return last;
  };
};
