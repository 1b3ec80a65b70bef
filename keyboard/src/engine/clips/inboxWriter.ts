import { nextStamp } from "@jackdaw/common/clips/changes";
import { textKind } from "@jackdaw/common/clips/content";
import { HOLD_MS } from "@jackdaw/common/clips/limits";
import { previewOf } from "@jackdaw/common/clips/preview";
import {
  LAST_STAMP,
  type CaptureEvent,
  type InboxEvent,
} from "@jackdaw/common/handoff/events";
import { inboxPrefix, isHeld } from "@jackdaw/common/handoff/inbox";
import { INLINE_TEXT_BYTES } from "@jackdaw/common/handoff/snapshot";
import { windowsOf, type Slices } from "@jackdaw/common/system/slices";
import type { Queue } from "@jackdaw/common/system/tasks";
import type { HeldText } from "@jackdaw/keyboard/src/contracts/host";
import { addBatch, compactIfDue, newBatchFile } from "./compaction";
import {
  createFolderReader,
  namesWith,
  type FolderContents,
} from "./folderReader";
import type { InboxHost } from "./guardedHost";

export type InboxWriter = ReturnType<typeof createInboxWriter>;

/** All of a short text. Of a long one, enough for its kind and preview until the app has taken it. */
const beginningOf = async (slices: Slices) => {
  for await (const window of windowsOf(slices))
    if (window.trim()) return window;
  return "";
};

/** Writes what the user does to the inbox. A call rejects, and shows nothing, if its write fails. */
export const createInboxWriter = (
  host: InboxHost,
  inTurn: Queue,
  show: (contents: FolderContents) => void,
) => {
  const { handoff, clock, crypto, faults } = host;
  const read = createFolderReader(host);
  /** The deletes that Undo can still take back, by the name of their file. */
  const undoable = new Map<string, { event: InboxEvent; cancel: () => void }>();

  const endUndo = (name: string) => {
    undoable.get(name)?.cancel();
    undoable.delete(name);
  };

  const compact = (contents: FolderContents) => {
    const files = contents.recent.filter(({ name }) => !undoable.has(name));
    return compactIfDue(host, files, contents);
  };

  /** A compaction that fails loses nothing, and the next one does its work. */
  const compactSoon = (prepare?: () => void) => {
    const compacting = inTurn(async () => {
      prepare?.();
      await compact(await read());
    });
    void faults.watch("inbox.compact", compacting);
  };

  const change = <const Result>(
    work: (contents: FolderContents) => Promise<Result>,
  ) =>
    inTurn(async () => {
      const result = await work(await read());
      show(await read());
      compactSoon();
      return result;
    });

  const about = (hash: string, { current }: FolderContents) => ({
    id: crypto.newId(),
    at: Math.min(nextStamp(clock.now(), current.latestStamp), LAST_STAMP),
    hash,
  });

  const add = (event: InboxEvent, heldAt?: number) =>
    addBatch(host, inboxPrefix.recent, { events: [event], heldAt });

  const addLong = async (
    stub: CaptureEvent,
    text: Slices,
    contents: FolderContents,
  ) => {
    const prefix = inboxPrefix.long(stub.hash);
    const batch = { events: [{ ...stub, text: "" }] };
    await newBatchFile(host, prefix).writeWithText(handoff, batch, text);
    await add(stub);
    for (const name of namesWith(prefix, contents)) await handoff.remove(name);
  };

  const saveText = ({ hash, byteSize, slices }: HeldText) =>
    change(async (contents) => {
      const text = await beginningOf(slices());
      const kind = textKind(text);
      // Settling a delete drops its clip's text, so it has to come before the text returns.
      for (const [name, { event }] of undoable)
        if (event.hash === hash) endUndo(name);
      await compact(contents);

      const event: CaptureEvent = {
        type: "capture",
        ...about(hash, contents),
        kind,
        byteSize,
        preview: previewOf({ kind, text, fileName: null }),
        // Last, since a long text is written in slices at the end of its file.
        text: byteSize > INLINE_TEXT_BYTES ? null : text,
      };
      if (event.text === null) await addLong(event, slices(), contents);
      else await add(event);
    });

  /** Adds a delete that becomes final unless it is withdrawn in time. */
  const hold = async (event: InboxEvent) => {
    const name = await add(event, clock.now());
    const cancel = clock.after(HOLD_MS, () => compactSoon(() => endUndo(name)));
    undoable.set(name, { event, cancel });
  };

  const heldFiles = ({ recent }: FolderContents) =>
    recent
      .filter((file) => undoable.has(file.name) && isHeld(file, clock.now()))
      .flatMap(({ name, events }) => events.map((event) => ({ name, event })));

  const withdraw = async (name: string) => {
    await handoff.remove(name);
    endUndo(name);
    host.requestSync();
  };

  return {
    saveText,
    change,
    // These are for the work of a change.
    read,
    about,
    add,
    hold,
    heldFiles,
    withdraw,

    refresh: () => inTurn(async () => show(await read())),
    /** Makes every delete final, and finishes any compaction that a kill cut short. */
    settle: () => compactSoon(() => [...undoable.keys()].forEach(endUndo)),
  };
};
