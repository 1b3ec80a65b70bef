import { nextStamp } from "@jackdaw/common/clips/changes";
import { textContent } from "@jackdaw/common/clips/content";
import { HOLD_MS } from "@jackdaw/common/clips/limits";
import { previewOf } from "@jackdaw/common/clips/preview";
import { mayPin } from "@jackdaw/common/clips/tier";
import {
  LAST_STAMP,
  type CaptureEvent,
  type InboxEvent,
} from "@jackdaw/common/handoff/events";
import { inboxPrefix, isHeld } from "@jackdaw/common/handoff/inbox";
import {
  INLINE_TEXT_BYTES,
  type SharedClip,
} from "@jackdaw/common/handoff/snapshot";
import type { createQueue } from "@jackdaw/common/system/tasks";
import { addBatch, compactIfDue } from "./compaction";
import {
  createFolderReader,
  namesWith,
  type FolderContents,
} from "./folderReader";
import type { InboxHost } from "./guardedHost";

export type Queue = ReturnType<typeof createQueue>;

/** Writes what the user does to the inbox. A call rejects, and shows nothing, if its write fails. */
export const createInboxWriter = (
  host: InboxHost,
  inTurn: Queue,
  show: (contents: FolderContents) => void,
) => {
  const { handoff, clock, crypto, faults } = host;
  const read = createFolderReader(handoff);
  /** The deletes that Undo can still take back, by their clip's hash. */
  const undoable = new Map<string, { name: string; cancel: () => void }>();

  const endUndo = (hash: string) => {
    undoable.get(hash)?.cancel();
    undoable.delete(hash);
  };

  const compact = (contents: FolderContents) => {
    const spared = [...undoable.values()].map(({ name }) => name);
    const files = contents.recent.filter(({ name }) => !spared.includes(name));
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

  const addLong = async (event: CaptureEvent, contents: FolderContents) => {
    const prefix = inboxPrefix.long(event.hash);
    await addBatch(host, prefix, { events: [event] });
    await add({ ...event, text: null });
    for (const name of namesWith(prefix, contents)) await handoff.remove(name);
  };

  const saveText = (text: string) =>
    change(async (contents) => {
      const content = await textContent(text, crypto);
      const { hash, kind, byteSize } = content;
      // Settling a delete drops its clip's text, so it has to come before the text returns.
      endUndo(hash);
      await compact(contents);

      const event: CaptureEvent = {
        type: "capture",
        ...about(hash, contents),
        kind,
        byteSize,
        preview: previewOf(content),
        text,
      };
      if (byteSize > INLINE_TEXT_BYTES) await addLong(event, contents);
      else await add(event);
    });

  const setPinned = ({ id: clipId, hash }: SharedClip, isPinned: boolean) =>
    change(async (contents) => {
      const { isPro, clips } = contents.current;
      const pins = clips.filter(({ pinnedAt }) => pinnedAt !== null);
      if (pins.some((pin) => pin.hash === hash) === isPinned) return "done";
      if (isPinned && !mayPin(isPro, pins.length)) return "pinLimit";

      await add({ type: "pin", ...about(hash, contents), clipId, isPinned });
      return "done";
    });

  const remove = ({ id: clipId, hash }: SharedClip) =>
    change(async (contents) => {
      if (undoable.has(hash)) return "done";

      const name = await add(
        { type: "delete", ...about(hash, contents), clipId },
        clock.now(),
      );
      const cancel = clock.after(HOLD_MS, () =>
        compactSoon(() => endUndo(hash)),
      );
      undoable.set(hash, { name, cancel });
      return "done";
    });

  const undoRemove = ({ hash }: SharedClip) =>
    change(async ({ recent }) => {
      const file = recent.find(({ name }) => name === undoable.get(hash)?.name);
      if (!file || !isHeld(file, clock.now())) return "failed";

      await handoff.remove(file.name);
      endUndo(hash);
      return "done";
    });

  return {
    saveText,
    setPinned,
    remove,
    undoRemove,
    refresh: () => inTurn(async () => show(await read())),
    /** Makes every delete final, and finishes any compaction that a kill cut short. */
    settle: () => compactSoon(() => [...undoable.keys()].forEach(endUndo)),
  };
};
