import { createCapture } from "@jackdaw/common/capture/capture";
import type { IncomingFile } from "@jackdaw/common/clips/content";
import { readIfAllowed } from "@jackdaw/common/clips/tier";
import type { CopyOutcome } from "@jackdaw/desktop/src/contracts/messages";
import type { RemoteHistory } from "../history/history";
import { FOLDER_TYPE } from "../platform/copiedFiles";
import type { Offer } from "../platform/platform";
import type { Saver } from "./saver";
import { couldBePassword, namesOf } from "./sources";

/** What became of one offer. */
export interface Taken {
  outcome: CopyOutcome;
  /** Present if text was read. */
  text?: string;
  /** A clear would give it away as a password. */
  isSuspect?: boolean;
}

/** Takes an offer through the capture rules. `repeatedText` has been through them already. */
export const takeOffer = async (
  { faults, isPro }: RemoteHistory,
  saver: Saver,
  offer: Offer,
  repeatedText?: string,
): Promise<Taken> => {
  const { app } = offer.source;
  const findings: Partial<Taken> = {};

  const saveText = async (text: string) => {
    const isSuspect = couldBePassword(text, offer);
    findings.isSuspect = isSuspect;
    if (text !== repeatedText) await saver.saveText({ text, app, isSuspect });
  };

  // The bytes are read while they are still on offer, and only if they can be kept.
  const saveFile = async ({ read, ...file }: IncomingFile) => {
    const bytes = await readIfAllowed(isPro(), { ...file, read }).catch(
      () => null,
    );
    if (typeof bytes === "string") return bytes;

    if (bytes) await saver.saveFile(file, bytes, app);
    else
      findings.outcome = file.mimeType === FOLDER_TYPE ? "folder" : "refused";
    return "saved";
  };

  const { outcome, copy } = await createCapture({
    clipboard: {
      describe: () =>
        Promise.resolve({
          ...offer,
          sourceApp: namesOf(offer.source).join(" "),
          // An offer changes only once: when the next replaces it.
          changeCount: Number(offer.isReplaced()),
        }),
      readText: async () => (offer.isReplaced() ? null : offer.readText()),
      readFiles: async () => (offer.isReplaced() ? [] : offer.readFiles()),
    },
    // Only changes are reported, so there is no unchanged clipboard to tell apart.
    lastCapture: { set: () => Promise.resolve() },
    saveText,
    saveFile,
    faults,
  }).save();
  return { outcome, text: copy?.text, ...findings };
};
