import type { InboxEvent } from "@jackdaw/common/handoff/events";
import {
  inboxPrefix,
  readInbox,
  type InboxFile,
} from "@jackdaw/common/handoff/inbox";
import {
  chunkFile,
  snapshotFile,
  type SharedClip,
  type Snapshot,
} from "@jackdaw/common/handoff/snapshot";
import type { Folders } from "./guardedHost";
import { overlay, trayClips } from "./overlay";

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
  /** The snapshot is damaged or from a later release, so some or all of its clips are missing. */
  isUnreadable: boolean;
}

export const eventsIn = (files: readonly InboxFile[]) =>
  files.flatMap(({ events }) => events);

export const deletedHashesIn = (events: readonly InboxEvent[]) =>
  events.filter(({ type }) => type === "delete").map(({ hash }) => hash);

export const namesWith = (prefix: string, { names }: FolderContents) =>
  names.filter((name) => name.startsWith(prefix));

/** Null unless captures are all that is new. */
const withNewCaptures = (last: FolderContents, recent: InboxFile[]) => {
  const events = eventsIn(recent.filter((file) => !last.recent.includes(file)));
  const isGrowth =
    last.recent.every((file) => recent.includes(file)) &&
    events.every(({ type }) => type === "capture");
  if (!isGrowth) return null;
  return events.length > 0 ? overlay(last.current, events) : last.current;
};

/** A file of the archive. One that is damaged is removed, so that the app writes it anew. */
export const readOrDiscard = async <Content>(
  { archive }: Folders,
  file: { name: string; decode: (json: string | null) => Content | null },
) => {
  const json = await archive.read(file.name);
  const content = file.decode(json);
  if (json !== null && content === null) await archive.remove(file.name);
  return content;
};

/** Returns a function that reads the snapshot, but for the chunks that it has read before. */
const createSnapshotReader = (folders: Folders) => {
  let last = { json: null as string | null, published: NO_SNAPSHOT };
  let known = new Map<string, SharedClip[] | null>();

  const readChunk = async (hash: string) =>
    [
      hash,
      known.get(hash) ?? (await readOrDiscard(folders, chunkFile(hash))),
    ] as const;

  const assemble = async (json: string | null) => {
    const stored = snapshotFile.decode(json);
    if (!stored) return { published: NO_SNAPSHOT, isUnreadable: json !== null };

    const { chunks, clips, ...facts } = stored;
    known = new Map(await Promise.all(chunks.map(readChunk)));
    const lists = [...known.values()];
    return {
      published: { ...facts, clips: clips ?? lists.flatMap((it) => it ?? []) },
      isUnreadable: lists.includes(null),
    };
  };

  const read = async () => {
    const json = await folders.handoff.read(snapshotFile.name);
    if (json === last.json) return { ...last, isUnreadable: false };

    const { published, isUnreadable } = await assemble(json);
    if (!isUnreadable) last = { json, published };
    return { json, published, isUnreadable };
  };

  // A chunk that goes before it is read belongs to a snapshot that the app has just replaced.
  return async () => {
    let [earlier, latest] = [last.json, await read()];
    while (latest.isUnreadable && latest.json !== earlier)
      [earlier, latest] = [latest.json, await read()];
    return latest;
  };
};

/** Returns a function that reads the hand-off folder, but for what has not changed since. */
export const createFolderReader = (folders: Folders) => {
  const readSnapshot = createSnapshotReader(folders);
  let last: FolderContents | undefined;

  return async (): Promise<FolderContents> => {
    // The reverse of the order in which the app writes, so that no event can slip between.
    const { files: recent, names } = await readInbox(
      folders.handoff,
      inboxPrefix.recent,
      last?.recent,
    );
    const { published, isUnreadable } = await readSnapshot();

    const current =
      (last?.published === published ? withNewCaptures(last, recent) : null) ??
      overlay(published, eventsIn(recent));
    last = { names, recent, published, current, isUnreadable };
    return last;
  };
};

/** The clips past the tray's end that the app may not have archived, and each clip whose state the archive may not show. */
export const readBeyondTray = async (
  { handoff }: Folders,
  { published, recent, current }: FolderContents,
) => {
  const { files } = await readInbox(handoff, inboxPrefix.older);
  const events = eventsIn([...files, ...recent]);
  const all = files.length > 0 ? overlay(published, events) : current;
  const inTray = new Set(trayClips(current).map(({ hash }) => hash));
  return {
    clips: all.clips.filter(({ hash }) => !inTray.has(hash)),
    knownHashes: [
      ...all.clips.map(({ hash }) => hash),
      ...deletedHashesIn(events),
    ],
  };
};
