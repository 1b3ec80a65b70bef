import type { ClipStore } from "@jackdaw/common/actions/clipActions";
import type { Outcome } from "@jackdaw/common/clips/changes";
import {
  mayPin,
  mayPinAgain,
  visibleClips,
  type PinsBefore,
} from "@jackdaw/common/clips/tier";
import type { PinEvent } from "@jackdaw/common/handoff/events";
import { isBeyond, type SharedClip } from "@jackdaw/common/handoff/snapshot";
import type { Faults } from "@jackdaw/common/system/faultLog";
import type { FolderContents } from "./folderReader";
import type { InboxWriter } from "./inboxWriter";
import { trayClips } from "./overlay";

const clipIn = (clips: readonly SharedClip[], hash: string) =>
  clips.find((clip) => clip.hash === hash);

const pinsIn = ({ current }: FolderContents) =>
  current.clips.filter(({ pinnedAt }) => pinnedAt !== null);

/** A clip may have been edited or deleted since it was seen, or be too old for the snapshot. */
const asItIsNow = (seen: SharedClip, { current, published }: FolderContents) =>
  clipIn(current.clips, seen.hash) ??
  current.clips.find(({ id }) => id === seen.id) ??
  ([current, published].some((it) => isBeyond(it, seen)) ? seen : undefined);

/** Pins and deletes as events in the inbox. Here a clip's hash serves as its id. */
export const createInboxStore = (
  inbox: InboxWriter,
  faults: Faults,
  /** The results of a search, which can be older than the tray's clips. */
  found: () => readonly SharedClip[],
): ClipStore => {
  const { read, about, hold, heldFiles, withdraw } = inbox;
  /** An unpinned clip may leave the snapshot, and Undo then knows it only by this. */
  const unpinned = new Map<string, SharedClip>();

  const clipWith = (hash: string, { current }: FolderContents) =>
    clipIn(current.clips, hash) ?? clipIn(found(), hash);

  const change: InboxWriter["change"] = (work) => {
    const changing = inbox.change(work);
    void faults.watch("inbox.write", changing);
    return changing;
  };

  const addPin = async (
    clip: SharedClip,
    pin: Pick<PinEvent, "isPinned" | "pinnedAt">,
    contents: FolderContents,
  ) => {
    const isInTray = clipIn(trayClips(contents.current), clip.hash);
    await inbox.add({
      ...pin,
      type: "pin",
      ...about(clip.hash, contents),
      clipId: clip.id,
      clip: isInTray ? undefined : clip,
    });
  };

  const unpin = async (hash: string, contents: FolderContents) => {
    const clip = clipIn(pinsIn(contents), hash);
    if (!clip) return false;
    await addPin(clip, { isPinned: false }, contents);
    unpinned.set(hash, { ...clip, pinnedAt: null });
    return true;
  };

  const hasRoomFor = (before: PinsBefore, contents: FolderContents) =>
    mayPinAgain(contents.current.isPro, pinsIn(contents).length, before);

  const restore = (hash: string, before: PinsBefore) =>
    change(async (contents): Promise<Outcome> => {
      const held = heldFiles(contents).find(({ event }) => event.hash === hash);
      if (!held) return clipWith(hash, contents) ? "done" : "gone";

      await withdraw(held.name);
      if (hasRoomFor(before, contents)) return "done";
      return (await unpin(hash, await read())) ? "pinLimit" : "done";
    });

  return {
    pin: (hash) =>
      change(async (contents) => {
        const clip = clipWith(hash, contents);
        if (clip?.pinnedAt !== null) return clip ? "done" : "gone";
        if (!mayPin(contents.current.isPro, pinsIn(contents).length))
          return "pinLimit";

        await addPin(clip, { isPinned: true }, contents);
        return "done";
      }),

    unpin: (hash) =>
      change(async (contents) => {
        await unpin(hash, contents);
        const { isPro, clips } = (await read()).current;
        const shown = visibleClips(isPro, clips);
        return {
          pinCount: pinsIn(contents).length,
          isNowHidden: shown.every((clip) => clip.hash !== hash),
        };
      }),

    restorePin: ({ id: hash, pinnedAt, ...before }) =>
      change(async (contents) => {
        const seen = unpinned.get(hash);
        const clip = seen && asItIsNow(seen, contents);
        if (clip?.pinnedAt !== null) return clip ? "done" : "gone";
        if (!hasRoomFor(before, contents)) return "pinLimit";

        await addPin(clip, { isPinned: true, pinnedAt }, contents);
        return "done";
      }),

    remove: (hashes) =>
      change(async (contents) => {
        for (const hash of hashes)
          if (clipWith(hash, contents))
            await hold({ type: "delete", ...about(hash, contents) });
        return { pinCount: pinsIn(contents).length };
      }),

    restore: async ({ ids, ...before }) => {
      const outcomes = await Promise.all(ids.map((id) => restore(id, before)));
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
