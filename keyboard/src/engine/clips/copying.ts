import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import type { ClipboardDescription } from "@jackdaw/common/capture/clipboard";
import { isProtected } from "@jackdaw/common/capture/markers";
import { readCopy, type Copy } from "@jackdaw/common/capture/reading";
import {
  createTextCapture,
  objectionToSlices,
} from "@jackdaw/common/capture/textCapture";
import type { StoredAsset } from "@jackdaw/common/clips/assets";
import { MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import {
  lastCaptureFile,
  sharedLastCapture,
  type LastCaptureNote,
} from "@jackdaw/common/handoff/lastCapture";
import type { Slices } from "@jackdaw/common/system/slices";
import type { HeldText } from "@jackdaw/keyboard/src/contracts/host";
import type { GuardedHost } from "./guardedHost";
import type { Queue } from "./inboxWriter";

export interface Offers {
  /** The clipboard holds text that Jackdaw has neither saved nor written. */
  offersPaste: boolean;
  /** The text on the clipboard was taken for a secret. */
  offersSaveAnyway: boolean;
}

/** Pastes a text into the field. */
export type Insert = (text: Slices) => Promise<void>;

type CopyHandler = (copy: Copy<HeldText>) => Promise<CaptureOutcome>;

interface CopyingContext {
  host: GuardedHost;
  canSave: boolean;
  /** The host holds one copied text at a time. */
  inTurn: Queue;
  saveText: (text: HeldText) => Promise<unknown>;
  show: (offers: Partial<Offers>) => void;
}

const isReadable = (description: ClipboardDescription) =>
  description.hasText && !isProtected(description);

/** Remembered, because each new read of the same clipboard would raise the paste prompt again. */
const SKIPS: Partial<Record<CaptureOutcome, LastCaptureNote["skipped"]>> = {
  likelySecret: "likelySecret",
  // What was pasted into a private field must not be captured from the next field either.
  privateField: "likelySecret",
};

/** The keyboard's routes from the clipboard. None of them rejects. */
export const createCopying = ({
  host,
  canSave,
  inTurn,
  saveText,
  show,
}: CopyingContext) => {
  const { handoff, clipboard, faults } = host;
  const lastCapture = sharedLastCapture(handoff);
  const texts = createTextCapture(
    { lastCapture, saveText, faults },
    ({ slices }) => objectionToSlices(slices()),
  );

  /** The clipboard as it was last seen, and whether the user has typed on since it appeared. */
  let seenCount: number | undefined;
  let isDismissed = false;

  const noteOn = async ({ changeCount }: Pick<Copy, "changeCount">) => {
    const note = await lastCaptureFile.read(handoff);
    return note?.changeCount === changeCount ? note : null;
  };

  /** After a reboot the count starts again, and would climb back to the noted one. */
  const forgetIfRestarted = async () => {
    const noted = await lastCapture.get();
    if (noted !== null && (await clipboard.describe()).changeCount < noted)
      await handoff.remove(lastCaptureFile.name);
  };

  const updateOffers = async () => {
    const description = await clipboard.describe();
    const note = await noteOn(description);
    const mayRead = isReadable(description);
    const isUnsaved = !note || note.skipped !== undefined;
    if (seenCount !== undefined && seenCount !== description.changeCount)
      isDismissed = false;
    seenCount = description.changeCount;
    show({
      offersPaste: mayRead && isUnsaved && !isDismissed,
      offersSaveAnyway: mayRead && canSave && note?.skipped === "likelySecret",
    });
  };

  const noteSkip = async (
    { changeCount }: ClipboardDescription,
    skipped: LastCaptureNote["skipped"],
  ) => {
    if (skipped) await lastCaptureFile.write(handoff, { changeCount, skipped });
  };

  const handleHeld = async (
    description: ClipboardDescription,
    handle: CopyHandler,
  ) => {
    const copy = await readCopy(clipboard, description);
    if (typeof copy === "string") return copy;
    return copy.text.byteSize > MAX_TEXT_BYTES ? "textTooLarge" : handle(copy);
  };

  /** Whether this copy was new, and is now noted. */
  const noteIfNew = async (description: ClipboardDescription) => {
    if (!isReadable(description) || (await noteOn(description))) return false;
    await noteSkip(description, "unsaved");
    return true;
  };

  const read = async (handle: CopyHandler, isAsked: boolean) => {
    const description = await clipboard.describe();
    // Before the read, so that a copy large enough to end the process does so only once.
    const isNew = await faults.watch("clipboard.note", noteIfNew(description));
    if (!isNew && !isAsked) return "unchanged";

    let outcome: CaptureOutcome = "failed";
    try {
      outcome = await handleHeld(description, handle);
      return outcome;
    } finally {
      clipboard.releaseText();
      const noting =
        isNew && outcome === "failed"
          ? handoff.remove(lastCaptureFile.name)
          : noteSkip(description, SKIPS[outcome]);
      await faults.watch("clipboard.note", noting.then(updateOffers));
    }
  };

  const take = async (handle: CopyHandler, { isAsked = true } = {}) => {
    const reading = inTurn(() => read(handle, isAsked));
    return (await faults.watch("clipboard.read", reading)) ?? "failed";
  };

  const save = async (handle: CopyHandler): Promise<CaptureOutcome> =>
    canSave ? take(handle) : "privateField";

  const begin = async (autoCaptures: boolean) => {
    await forgetIfRestarted();
    if (autoCaptures && canSave) await take(texts.save, { isAsked: false });
    await updateOffers();
  };

  /** Reads again, so that no secret waits in memory. A newer copy is tested as any other. */
  const saveAnyway = () =>
    save(async (copy) =>
      (await noteOn(copy))?.skipped === "likelySecret"
        ? texts.saveAnyway(copy)
        : texts.save(copy),
    );

  /** Null when there is nothing to tell the user. */
  const pasteCopied = async (insert: Insert) => {
    const outcome = await take(async (copy) => {
      await insert(copy.text.slices());
      return canSave ? texts.save(copy) : "privateField";
    });
    return outcome === "privateField" ? null : outcome;
  };

  /** A file that ends up on the clipboard is our own write, and is not captured from there. */
  const pasteAsset = async (asset: StoredAsset) => {
    const route = await host.pasteAsset(asset);
    if (route === "copied")
      await lastCapture.set((await clipboard.describe()).changeCount);
    return route;
  };

  return {
    begin: (autoCaptures: boolean) =>
      faults.watch("clipboard.watch", begin(autoCaptures)),
    updateOffers: () => faults.watch("clipboard.watch", updateOffers()),
    /** Stops offering this copy. The next one is offered again. */
    dismissPaste: () => {
      if (!isDismissed) show({ offersPaste: false });
      isDismissed = true;
    },
    saveClipboard: () => save(texts.save),
    saveAnyway,
    pasteCopied,
    pasteAsset,
  };
};
