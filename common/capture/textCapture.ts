import { textProblem, type TextProblem } from "../clips/content";
import type { Faults } from "../system/faultLog";
import type { Copy } from "./reading";
import { looksSecret } from "./secretShape";

/** The change count of the clipboard that Jackdaw last saved, or wrote itself. */
export interface LastCapture {
  get: () => number | null | Promise<number | null>;
  set: (changeCount: number) => Promise<void>;
}

export interface TextCaptureContext {
  lastCapture: Pick<LastCapture, "set">;
  saveText: (text: string) => Promise<unknown>;
  faults: Faults;
}

export type TextOutcome =
  | "saved"
  | TextProblem
  /** Shaped like a secret. `saveAnyway` overrules it. */
  | "likelySecret"
  | "failed";

/** The rules between a text that has been read and the history. */
export const createTextCapture = ({
  lastCapture,
  saveText,
  faults,
}: TextCaptureContext) => {
  const store = async ({ text, changeCount }: Copy) => {
    const saving = saveText(text).then(() => true);
    if (!(await faults.watch("clip.save", saving))) return "failed";
    // The clip is safe. Without this note, it is at worst moved to the top once more.
    await faults.watch("clipboard.note", lastCapture.set(changeCount));
    return "saved";
  };

  return {
    save: async (copy: Copy): Promise<TextOutcome> =>
      textProblem(copy.text) ??
      (looksSecret(copy.text) ? "likelySecret" : store(copy)),
    saveAnyway: async (copy: Copy): Promise<TextOutcome> =>
      textProblem(copy.text) ?? store(copy),
  };
};
