import { netEvents, type InboxEvent } from "@jackdaw/common/handoff/events";
import {
  batchFormat,
  inboxPrefix,
  type Batch,
  type InboxFile,
} from "@jackdaw/common/handoff/inbox";
import type { Snapshot } from "@jackdaw/common/handoff/snapshot";
import { eventsIn, type FolderContents } from "./folderReader";
import type { InboxHost } from "./guardedHost";
import { overlay, trayClips } from "./overlay";

/** Each recent file costs a read whenever the keyboard opens. */
const MOST_RECENT_FILES = 16;
/** Events are set aside this many at a time, so that the older files stay few. */
const EVENTS_PER_OLDER_FILE = 250;

export const newBatchFile = ({ crypto }: InboxHost, prefix: string) =>
  batchFormat.named(`${prefix}${crypto.newId()}.json`);

/** Returns the name of the new file. */
export const addBatch = async (
  host: InboxHost,
  prefix: string,
  batch: Batch,
) => {
  const file = newBatchFile(host, prefix);
  await file.write(host.handoff, batch);
  host.requestSync();
  return file.name;
};

/** Takes a deleted clip's text out of the files that a compaction does not rewrite. */
const dropText = async (host: InboxHost, hash: string) => {
  const { handoff } = host;
  for (const name of await handoff.list()) {
    if (name.startsWith(inboxPrefix.long(hash))) await handoff.remove(name);
    if (!name.startsWith(inboxPrefix.older)) continue;

    const json = await handoff.read(name);
    const batch = json?.includes(hash) ? batchFormat.decode(json) : null;
    if (!batch) continue;

    const events = batch.events.filter((event) => event.hash !== hash);
    await addBatch(host, inboxPrefix.older, { ...batch, events });
    await handoff.remove(name);
  }
};

/** An event is older once it bears on no clip that the tray would show, with or without it. */
const splitByAge = (events: InboxEvent[], published: Snapshot) => {
  const inReach = new Set(
    [...published.clips, ...trayClips(overlay(published, events))].map(
      ({ hash }) => hash,
    ),
  );
  const older = events.filter(({ hash }) => !inReach.has(hash));
  return older.length < EVENTS_PER_OLDER_FILE
    ? { older: [], recent: events }
    : { older, recent: events.filter(({ hash }) => inReach.has(hash)) };
};

/**
 * Merges these recent files if they are many, or if one holds a delete that has become final.
 * Each event is in its new file before its old one goes, so a kill leaves at worst a duplicate.
 */
export const compactIfDue = async (
  host: InboxHost,
  files: InboxFile[],
  { published }: FolderContents,
) => {
  const deletes = files.filter(({ heldAt }) => heldAt !== undefined);
  const others = files.filter(({ heldAt }) => heldAt === undefined);
  if (deletes.length === 0 && others.length <= MOST_RECENT_FILES) return;

  for (const { hash } of eventsIn(deletes)) await dropText(host, hash);
  const { older, recent } = splitByAge(netEvents(eventsIn(files)), published);
  if (older.length > 0)
    await addBatch(host, inboxPrefix.older, { events: older });
  const isDamaged = files.some((file) => file.isDamaged);
  await addBatch(host, inboxPrefix.recent, { events: recent, isDamaged });
  // The deletes go last: while one remains, the next opening compacts again.
  for (const { name } of [...others, ...deletes])
    await host.handoff.remove(name);
};
