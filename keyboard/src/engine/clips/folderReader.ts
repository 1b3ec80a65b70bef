import {
  inboxPrefix,
  readInbox,
  type InboxFile,
} from "@jackdaw/common/handoff/inbox";
import { snapshotFile, type Snapshot } from "@jackdaw/common/handoff/snapshot";
import type { TextFolder } from "@jackdaw/common/system/folder";
import { replay } from "./replay";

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

const areSame = (a: InboxFile[], b: InboxFile[]) =>
  a.length === b.length && a.every((file) => b.includes(file));

/** Returns a function that reads the hand-off folder, and parses only what has changed. */
export const createFolderReader = (folder: TextFolder) => {
  let last: (FolderContents & { json: string | null }) | undefined;

  const parse = (json: string | null) => {
    const snapshot = snapshotFile.decode(json);
    const isUnreadable = snapshot === null && json !== null;
    return { published: snapshot ?? NO_SNAPSHOT, isUnreadable };
  };

  return async (): Promise<FolderContents> => {
    // The app publishes before it removes, so in this order no event can slip between the two.
    const { files: recent, names } = await readInbox(
      folder,
      inboxPrefix.recent,
      last?.recent,
    );
    const json = await folder.read(snapshotFile.name);

    const { published, isUnreadable } =
      last?.json === json ? last : parse(json);
    const current =
      last?.published === published && areSame(last.recent, recent)
        ? last.current
        : replay(published, eventsIn(recent));
    last = { names, recent, published, current, isUnreadable, json };
    return last;
  };
};
