import type { CaptureOutcome } from "@jackdaw/common/capture/capture";
import type { ClipboardDescription } from "@jackdaw/common/capture/clipboard";
import { isProtected } from "@jackdaw/common/capture/markers";
import { readCopy, type Copy } from "@jackdaw/common/capture/reading";
import { createTextCapture } from "@jackdaw/common/capture/textCapture";
import type { StoredAsset } from "@jackdaw/common/clips/assets";
import {
  lastCaptureFile,
  sharedLastCapture,
  type LastCaptureNote,
} from "@jackdaw/common/handoff/lastCapture";
import type { GuardedHost } from "./guardedHost";

export interface Offers {
  /** The clipboard holds text that Jackdaw has neither saved nor written. */
  offersPaste: boolean;
  /** The text on the clipboard was taken for a secret. */
  offersSaveAnyway: boolean;
}

type CopyHandler = (copy: Copy) => Promise<CaptureOutcome>;

interface CopyingContext {
  host: GuardedHost;
  canSave: boolean;
  saveText: (text: string) => Promise<unknown>;
  show: (offers: Partial<Offers>) => void;
}

/** Remembered, because each new read of the same clipboard would raise the paste prompt again. */
const SKIPS: Partial<Record<CaptureOutcome, LastCaptureNote["skipped"]>> = {
  likelySecret: "likelySecret",
  // What was pasted into a private field must not be captured from the next field either.
  privateField: "likelySecret",
  refused: "unsaved",
  empty: "unsaved",
  textTooLarge: "unsaved",
};

/** The keyboard's routes from the clipboard. None of them rejects. */
export const createCopying = ({
  host,
  canSave,
  saveText,
  show,
}: CopyingContext) => {
  const { handoff, clipboard, faults } = host;
  const lastCapture = sharedLastCapture(handoff);
  const texts = createTextCapture({ lastCapture, saveText, faults });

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
    const isReadable = description.hasText && !isProtected(description);
    const isUnsaved = !note || note.skipped !== undefined;
    if (seenCount !== undefined && seenCount !== description.changeCount)
      isDismissed = false;
    seenCount = description.changeCount;
    show({
      offersPaste: isReadable && isUnsaved && !isDismissed,
      offersSaveAnyway:
        isReadable && canSave && note?.skipped === "likelySecret",
    });
  };

  const noteSkip = async (
    { changeCount }: ClipboardDescription,
    outcome: CaptureOutcome,
  ) => {
    const skipped = SKIPS[outcome];
    const isNews =
      skipped === "likelySecret" || !(await noteOn({ changeCount }));
    if (skipped && isNews)
      await lastCaptureFile.write(handoff, { changeCount, skipped });
  };

  const read = async (handle: CopyHandler) => {
    const description = await clipboard.describe();
    const copy = await readCopy(clipboard, description);
    const outcome = typeof copy === "string" ? copy : await handle(copy);
    const noting = noteSkip(description, outcome).then(updateOffers);
    await faults.watch("clipboard.note", noting);
    return outcome;
  };

  const take = async (handle: CopyHandler) =>
    (await faults.watch("clipboard.read", read(handle))) ?? "failed";

  const save = async (handle: CopyHandler): Promise<CaptureOutcome> =>
    canSave ? take(handle) : "privateField";

  const begin = async (autoCaptures: boolean) => {
    await forgetIfRestarted();
    if (autoCaptures && !(await noteOn(await clipboard.describe())))
      await save(texts.save);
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
  const pasteCopied = async (insert: (text: string) => void) => {
    const outcome = await take(async (copy) => {
      insert(copy.text);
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
