import {
  textProblem,
  type IncomingFile,
  type TextProblem,
} from "../clips/content";
import type { ClipboardDescription, ClipboardReader } from "./clipboard";
import { isProtected } from "./markers";
import { looksSecret } from "./secretShape";

type FileOutcome = "saved" | "needsPro" | "fileTooLarge";

export type CaptureOutcome =
  | FileOutcome
  | TextProblem
  /** Automatic capture only: this clipboard was dealt with before. */
  | "unchanged"
  /** Marked as secret, and so never read. */
  | "protected"
  /** Shaped like a secret. `saveAnyway` overrules it. */
  | "likelySecret"
  | "refused"
  | "changedWhileReading"
  | "failed";

export interface CaptureResult {
  outcome: CaptureOutcome;
  /** The text that was read, and the clipboard it came from. It may be pasted, saved or not. */
  copy?: { text: string; changeCount: number };
}

export interface CaptureContext {
  clipboard: ClipboardReader;
  /** The change count of the clipboard that Jackdaw last saved, or wrote itself. */
  lastCapture: {
    get: () => number | null;
    set: (changeCount: number) => Promise<void>;
  };
  saveText: (text: string) => Promise<unknown>;
  saveFile: (file: IncomingFile) => Promise<FileOutcome>;
}

type Content = Pick<ClipboardReader, "readText" | "readFiles">;

export type Capture = ReturnType<typeof createCapture>;

/** The one way from a clipboard into the history, for app, keyboard and desktop. */
export const createCapture = ({
  clipboard,
  lastCapture,
  saveText,
  saveFile,
}: CaptureContext) => {
  // New content may carry a marker that the check before the read did not see.
  const hasChangedSince = async (changeCount: number) =>
    (await clipboard.describe()).changeCount !== changeCount;

  const store = async (copy: {
    text: string;
    changeCount: number;
  }): Promise<CaptureResult> => {
    try {
      await saveText(copy.text);
      await lastCapture.set(copy.changeCount);
      return { outcome: "saved", copy };
    } catch {
      return { outcome: "failed", copy };
    }
  };

  const takeText = async (
    content: Content,
    changeCount: number,
  ): Promise<CaptureResult> => {
    const text = await content.readText();
    if (await hasChangedSince(changeCount))
      return { outcome: "changedWhileReading" };
    if (text === null) return { outcome: "refused" };

    const copy = { text, changeCount };
    const obstacle =
      textProblem(text) ?? (looksSecret(text) ? "likelySecret" : null);
    return obstacle ? { outcome: obstacle, copy } : store(copy);
  };

  const takeFiles = async (
    content: Content,
    changeCount: number,
  ): Promise<CaptureResult> => {
    const files = await content.readFiles();
    if (await hasChangedSince(changeCount))
      return { outcome: "changedWhileReading" };
    if (files.length === 0) return { outcome: "refused" };

    const outcomes: FileOutcome[] = [];
    for (const file of files) outcomes.push(await saveFile(file));
    if (outcomes.includes("saved")) await lastCapture.set(changeCount);
    return {
      outcome: outcomes.find((outcome) => outcome !== "saved") ?? "saved",
    };
  };

  const take = async (
    content: Content,
    isWanted: (description: ClipboardDescription) => boolean,
  ): Promise<CaptureResult> => {
    try {
      const description = await clipboard.describe();
      if (!isWanted(description)) return { outcome: "unchanged" };
      if (isProtected(description)) return { outcome: "protected" };
      // Spreadsheets offer their cells as a picture too, so text comes first.
      if (description.hasText)
        return await takeText(content, description.changeCount);
      if (description.hasFiles)
        return await takeFiles(content, description.changeCount);
      return { outcome: "empty" };
    } catch {
      return { outcome: "failed" };
    }
  };

  return {
    /** A save that the user asked for. A system paste control hands its content in. */
    save: (content: Content = clipboard) => take(content, () => true),
    /** A save that nobody asked for. An unchanged clipboard is not read. */
    saveIfChanged: () =>
      take(clipboard, ({ changeCount }) => changeCount !== lastCapture.get()),
    saveAnyway: store,
    /** Call after writing to the clipboard, so that our own copy is not captured again. */
    ignoreCurrent: async () =>
      lastCapture.set((await clipboard.describe()).changeCount),
  };
};
