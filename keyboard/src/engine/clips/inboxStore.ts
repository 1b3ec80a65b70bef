import type { ClipStore } from "@jackdaw/common/actions/clipActions";
import type { Outcome } from "@jackdaw/common/clips/changes";
import { mayPin, mayPinAgain, visibleClips } from "@jackdaw/common/clips/tier";
import type { PinEvent } from "@jackdaw/common/handoff/events";
import type { Faults } from "@jackdaw/common/system/faultLog";
import type { FolderContents } from "./folderReader";
import type { InboxWriter } from "./inboxWriter";

const clipWith = (hash: string, { current }: FolderContents) =>
  current.clips.find((clip) => clip.hash === hash);

const pinsIn = ({ current }: FolderContents) =>
  current.clips.filter(({ pinnedAt }) => pinnedAt !== null);

/** Pins and deletes as events in the inbox. Here a clip's hash serves as its id. */
export const createInboxStore = (
  inbox: InboxWriter,
  faults: Faults,
): ClipStore => {
  const { read, about, hold, heldFiles, withdraw } = inbox;
  /** An unpinned clip may leave the snapshot, and Undo then knows it only by this. */
  const unpins = new Map<string, PinEvent>();

  const change: InboxWriter["change"] = (work) => {
    const changing = inbox.change(work);
    void faults.watch("inbox.write", changing);
    return changing;
  };

  const addPin = async (
    pin: Omit<PinEvent, "type" | "id" | "at">,
    contents: FolderContents,
  ) => {
    const event: PinEvent = {
      ...pin,
      type: "pin",
      ...about(pin.hash, contents),
    };
    await inbox.add(event);
    if (!pin.isPinned) unpins.set(pin.hash, event);
  };

  const unpin = async (hash: string, contents: FolderContents) => {
    const clip = pinsIn(contents).find((pin) => pin.hash === hash);
    if (clip)
      await addPin({ hash, clipId: clip.id, isPinned: false }, contents);
    return clip !== undefined;
  };

  const hasRoomFor = (lost: { at: number }, contents: FolderContents) =>
    mayPinAgain(contents.current.isPro, pinsIn(contents), lost.at);

  const restore = (hash: string) =>
    change(async (contents): Promise<Outcome> => {
      const held = heldFiles(contents).find(({ event }) => event.hash === hash);
      if (!held) return clipWith(hash, contents) ? "done" : "gone";

      await withdraw(held.name);
      if (hasRoomFor(held.event, contents)) return "done";
      return (await unpin(hash, await read())) ? "pinLimit" : "done";
    });

  return {
    pin: (hash) =>
      change(async (contents) => {
        const clip = clipWith(hash, contents);
        if (clip?.pinnedAt !== null) return clip ? "done" : "gone";
        if (!mayPin(contents.current.isPro, pinsIn(contents).length))
          return "pinLimit";

        await addPin({ hash, clipId: clip.id, isPinned: true }, contents);
        return "done";
      }),

    unpin: (hash) =>
      change(async (contents) => {
        await unpin(hash, contents);
        const { isPro, clips } = (await read()).current;
        const shown = visibleClips(isPro, clips);
        return { isNowHidden: shown.every((clip) => clip.hash !== hash) };
      }),

    restorePin: ({ id: hash, pinnedAt }) =>
      change(async (contents) => {
        const unpinned = unpins.get(hash);
        if (!unpinned) return "done";
        if (!hasRoomFor(unpinned, contents)) return "pinLimit";

        await addPin({ ...unpinned, isPinned: true, pinnedAt }, contents);
        return "done";
      }),

    remove: (hashes) =>
      change(async (contents) => {
        for (const { id: clipId, hash } of contents.current.clips)
          if (hashes.includes(hash))
            await hold({ type: "delete", ...about(hash, contents), clipId });
      }),

    restore: async (hashes) => {
      const outcomes = await Promise.all(hashes.map(restore));
      return outcomes.find((outcome) => outcome !== "done") ?? "done";
    },

    prolongUndo: () =>
      change(async (contents) => {
        for (const { name, event } of heldFiles(contents)) {
          await hold(event);
          await withdraw(name);
        }
      }),
  };
};
