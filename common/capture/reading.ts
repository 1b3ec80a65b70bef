import type { ClipboardDescription, ClipboardReader } from "./clipboard";
import { isProtected } from "./markers";

/** A text that was read, and the clipboard that it came from. */
export interface Copy<Text = string> {
  text: Text;
  changeCount: number;
}

export type ReadProblem =
  /** Marked as secret, and so never read. */
  | "protected"
  | "empty"
  /** An image or file, which the keyboard has no memory for. */
  | "needsApp"
  | "refused"
  | "changedWhileReading";

interface TextReader<Text> extends Pick<ClipboardReader, "describe"> {
  readText: () => Promise<Text | null>;
}

/** New content may carry a marker that the check before the read did not see. */
export const hasChangedSince = async (
  clipboard: Pick<ClipboardReader, "describe">,
  { changeCount }: ClipboardDescription,
) => (await clipboard.describe()).changeCount !== changeCount;

/** Reads the text of the clipboard that was just described, if it may be read. */
export const readCopy = async <Text>(
  clipboard: TextReader<Text>,
  description: ClipboardDescription,
): Promise<Copy<Text> | ReadProblem> => {
  if (isProtected(description)) return "protected";
  // Spreadsheets offer their cells as a picture too, so text comes first.
  if (!description.hasText) return description.hasFiles ? "needsApp" : "empty";

  const text = await clipboard.readText();
  if (text === null) return "refused";
  return (await hasChangedSince(clipboard, description))
    ? "changedWhileReading"
    : { text, changeCount: description.changeCount };
};
