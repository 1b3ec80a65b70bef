import type { IncomingFile } from "../clips/content";
import type { ClipboardDescription, ClipboardReader } from "./clipboard";
import {
  hasChangedSince,
  readCopy,
  type Copy,
  type ReadProblem,
} from "./reading";
import {
  createTextCapture,
  objectionTo,
  type TextCaptureContext,
  type TextOutcome,
} from "./textCapture";

type FileOutcome = "saved" | "needsPro" | "fileTooLarge";

export type CaptureOutcome =
  | TextOutcome
  | FileOutcome
  | ReadProblem
  /** Keyboard only: auto-capture has dealt with this clipboard before. */
  | "unchanged"
  /** Share sheet only: the other app sent nothing that can be a clip. */
  | "emptyShare"
  /** Keyboard only: nothing is saved from a password or incognito field. */
  | "privateField";

export interface CaptureResult {
  outcome: CaptureOutcome;
  /** Present if text was read. It may be pasted, saved or not. */
  copy?: Copy;
  /** With `needsPro`: saves the same files, once the user has Pro. */
  finish?: () => Promise<CaptureResult[]>;
}

export interface CaptureContext extends TextCaptureContext {
  clipboard: ClipboardReader;
  saveFile: (file: IncomingFile) => Promise<FileOutcome>;
}

type Content = Pick<ClipboardReader, "readText" | "readFiles">;

export type Capture = ReturnType<typeof createCapture>;

/** The way from a clipboard into the history. The keyboard takes the same steps for text alone. */
export const createCapture = (context: CaptureContext) => {
  const { clipboard, faults, lastCapture, saveFile } = context;
  const texts = createTextCapture(context, objectionTo);

  const saveFiles = async (
    files: IncomingFile[],
    changeCount: number,
  ): Promise<CaptureResult> => {
    const outcomes: FileOutcome[] = [];
    for (const file of files) outcomes.push(await saveFile(file));
    if (outcomes.includes("saved")) await lastCapture.set(changeCount);

    const outcome = outcomes.find((other) => other !== "saved") ?? "saved";
    const finish = async () => [await saveFiles(files, changeCount)];
    return outcome === "needsPro" ? { outcome, finish } : { outcome };
  };

  const takeFiles = async (
    content: Content,
    description: ClipboardDescription,
  ): Promise<CaptureResult> => {
    const files = await content.readFiles();
    if (await hasChangedSince(clipboard, description))
      return { outcome: "changedWhileReading" };
    if (files.length === 0) return { outcome: "refused" };
    return saveFiles(files, description.changeCount);
  };

  const read = async (content: Content): Promise<CaptureResult> => {
    const description = await clipboard.describe();
    const copy = await readCopy({ ...clipboard, ...content }, description);
    if (copy === "needsApp") return takeFiles(content, description);
    if (typeof copy === "string") return { outcome: copy };
    return { outcome: await texts.save(copy), copy };
  };

  return {
    /** A system paste control hands its content in. */
    save: async (content: Content = clipboard): Promise<CaptureResult> =>
      (await faults.watch("clipboard.read", read(content))) ?? {
        outcome: "failed",
      },
    saveAnyway: async (copy: Copy): Promise<CaptureResult> => ({
      outcome: await texts.saveAnyway(copy),
      copy,
    }),
    /** Call after writing to the clipboard, so that our own copy is not captured again. */
    ignoreCurrent: async () =>
      lastCapture.set((await clipboard.describe()).changeCount),
  };
};
