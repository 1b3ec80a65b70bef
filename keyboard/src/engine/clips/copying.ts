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
import type { Queue } from "@jackdaw/common/system/tasks";
import type { HeldText } from "@jackdaw/keyboard/src/contracts/host";
import type { GuardedHost } from "./guardedHost";

export interface Offers {
  /** The clipboard holds text that Jackdaw has neither saved nor written. */
  hasUnsavedCopy: boolean;
  /** The same, until the user types on. */
  offersPaste: boolean;
  /** There is a copy to offer or to explain, and the user has not typed on since it appeared. */
  hasNewCopy: boolean;
  /** Why the copy on the clipboard was turned down, for as long as it is there. */
  notSaved: CaptureOutcome | null;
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

/** Why an automatic save can fail in a way that the user would want to hear of. */
const MISHAPS: CaptureOutcome[] = ["textTooLarge", "refused", "failed"];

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
  let isAutomatic = false;
  let mishap: { changeCount: number; outcome: CaptureOutcome } | undefined;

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

  /** Remembered, because each new read of the same clipboard would raise the paste prompt again. */
  const noteSkip = (
    { changeCount }: ClipboardDescription,
    skipped: LastCaptureNote["skipped"],
  ) => lastCaptureFile.write(handoff, { changeCount, skipped });

  /** Whether this copy was new, and is now noted. Auto-capture passes over a noted one. */
  const noteIfNew = async (description: ClipboardDescription) => {
    if (!isReadable(description) || (await noteOn(description))) return false;
    await noteSkip(description, "unsaved");
    return true;
  };

  const reasonNotSaved = (
    description: ClipboardDescription,
    note: LastCaptureNote | null,
  ) => {
    if (!canSave || (note && !note.skipped)) return null;
    if (isProtected(description)) return isAutomatic ? "protected" : null;
    if (note?.skipped === "likelySecret") return note.skipped;
    return mishap?.changeCount === description.changeCount
      ? mishap.outcome
      : null;
  };

  const updateOffers = async () => {
    const description = await clipboard.describe();
    if (seenCount !== undefined && seenCount !== description.changeCount) {
      isDismissed = false;
      // What is copied in a private field must not be captured from the next field either.
      if (!canSave) await noteIfNew(description);
    }
    seenCount = description.changeCount;

    const note = await noteOn(description);
    const hasUnsavedCopy =
      isReadable(description) && (!note || note.skipped !== undefined);
    const notSaved = reasonNotSaved(description, note);
    show({
      hasUnsavedCopy,
      offersPaste: hasUnsavedCopy && !isDismissed,
      hasNewCopy: (hasUnsavedCopy || notSaved !== null) && !isDismissed,
      notSaved,
    });
  };
  const watchClipboard = () => faults.watch("clipboard.watch", updateOffers());

  const handleHeld = async (
    description: ClipboardDescription,
    handle: CopyHandler,
  ) => {
    const copy = await readCopy(clipboard, description);
    if (typeof copy === "string") return copy;
    return copy.text.byteSize > MAX_TEXT_BYTES ? "textTooLarge" : handle(copy);
  };

  const read = async (handle: CopyHandler, isAsked: boolean) => {
    const description = await clipboard.describe();
    // Before the read, so that a copy large enough to end the process does so only once.
    const isNew = await faults.watch("clipboard.note", noteIfNew(description));
    if (!isNew && !isAsked) return "unchanged";

    const remember = async (outcome: CaptureOutcome) => {
      if (!isAsked && MISHAPS.includes(outcome))
        mishap = { changeCount: description.changeCount, outcome };
      if (outcome === "likelySecret") await noteSkip(description, outcome);
      if (outcome === "failed" && isNew)
        await handoff.remove(lastCaptureFile.name);
      await updateOffers();
    };

    let outcome: CaptureOutcome = "failed";
    try {
      outcome = await handleHeld(description, handle);
      return outcome;
    } finally {
      clipboard.releaseText();
      await faults.watch("clipboard.note", remember(outcome));
    }
  };

  const take = async (handle: CopyHandler, { isAsked = true } = {}) => {
    const reading = inTurn(() => read(handle, isAsked));
    return (await faults.watch("clipboard.read", reading)) ?? "failed";
  };

  const save = async (handle: CopyHandler): Promise<CaptureOutcome> =>
    canSave ? take(handle) : "privateField";

  const begin = async (autoCaptures: boolean) => {
    isAutomatic ||= autoCaptures;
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
    /** For a copy that is known to have been made in this field. */
    captureNew: () =>
      faults.watch<unknown>(
        "clipboard.watch",
        canSave
          ? begin(true)
          : inTurn(() => clipboard.describe().then(noteIfNew)),
      ),
    /** A last look from a private field, which the next field's auto-capture waits for. */
    end: () => {
      if (canSave) return;
      const lastLook = watchClipboard();
      void inTurn(() => lastLook);
    },
    updateOffers: watchClipboard,
    /** Stops offering this copy. The next one is offered again. */
    dismissPaste: () => {
      if (!isDismissed) show({ offersPaste: false, hasNewCopy: false });
      isDismissed = true;
    },
    saveClipboard: () => save(texts.save),
    saveAnyway,
    pasteCopied,
    pasteAsset,
  };
};
