import type { IncomingFile } from "../clips/content";
import type { CaptureContext, CaptureResult } from "./capture";
import { isProtected } from "./markers";
import type { Copy } from "./reading";
import { createTextCapture, objectionTo } from "./textCapture";

/** A text, or a way to open an image or file. Each file is done with before the next is opened. */
export type SharedItem = string | (() => Promise<IncomingFile>);

/** What another app has sent through the system's share sheet. */
export interface Share {
  items: SharedItem[];
  /** Android only: the package that it came from. */
  sourceApp?: string;
}

/** A share leaves the clipboard alone, so the note of the last copy stays as it is. */
const NO_NOTE = { set: () => Promise.resolve() };

/** The way from the share sheet into the history, by the rules that hold for a copy. */
export const createShareCapture = (
  context: Omit<CaptureContext, "clipboard" | "lastCapture">,
) => {
  const { faults, saveFile } = context;
  const texts = createTextCapture(
    { ...context, lastCapture: NO_NOTE },
    objectionTo,
  );

  const saveItem = async (item: SharedItem): Promise<CaptureResult> => {
    if (typeof item === "string") {
      const copy = { text: item, changeCount: 0 };
      return { outcome: await texts.save(copy), copy };
    }
    const saving = Promise.resolve().then(item).then(saveFile);
    return { outcome: (await faults.watch("share.take", saving)) ?? "failed" };
  };

  /** Gives what there is to tell: that something was saved, and then why something was not. */
  const save = async ({
    items,
    sourceApp,
  }: Share): Promise<CaptureResult[]> => {
    if (isProtected({ types: [], sourceApp }))
      return [{ outcome: "protected" }];

    let saved: CaptureResult | undefined;
    let refused: CaptureResult | undefined;
    for (const item of items) {
      const result = await saveItem(item);
      if (result.outcome === "saved") saved = result;
      else if (result.outcome !== "empty") refused ??= result;
    }
    if (refused?.outcome === "needsPro")
      refused.finish = () =>
        save({ items: items.filter((item) => typeof item !== "string") });

    const told = [saved, refused].filter((result) => result !== undefined);
    return told.length > 0 ? told : [{ outcome: "emptyShare" }];
  };

  return {
    save,
    saveAnyway: async (copy: Copy): Promise<CaptureResult> => ({
      outcome: await texts.saveAnyway(copy),
    }),
  };
};
