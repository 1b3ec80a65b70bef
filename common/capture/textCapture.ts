import { textProblem, type TextProblem } from "../clips/content";
import type { Faults } from "../system/faultLog";
import { windowsOf, type Slices } from "../system/slices";
import type { Copy } from "./reading";
import { looksSecret } from "./secretShape";

export interface TextCaptureContext<Text = string> {
  /** Notes the clipboard that Jackdaw last saved, or wrote itself. */
  lastCapture: { set: (changeCount: number) => Promise<void> };
  saveText: (text: Text) => Promise<unknown>;
  faults: Faults;
}

type Objection =
  | TextProblem
  /** Shaped like a secret. `saveAnyway` overrules it. */
  | "likelySecret";

export type TextOutcome = "saved" | Objection | "failed";

export const objectionTo = (text: string): Objection | null =>
  textProblem(text) ?? (looksSecret(text) ? "likelySecret" : null);

/** For the keyboard, which never holds a long text whole. It tests the size before it reads. */
export const objectionToSlices = async (
  slices: Slices,
): Promise<Objection | null> => {
  let isEmpty = true;
  for await (const window of windowsOf(slices)) {
    const objection = objectionTo(window);
    if (objection === "likelySecret") return objection;
    isEmpty &&= objection === "empty";
  }
  return isEmpty ? "empty" : null;
};

/** The rules between a text that has been read and the history. */
export const createTextCapture = <Text>(
  { lastCapture, saveText, faults }: TextCaptureContext<Text>,
  test: (text: Text) => Objection | null | Promise<Objection | null>,
) => {
  const store = async ({ text, changeCount }: Copy<Text>) => {
    const saving = saveText(text).then(() => true);
    if (!(await faults.watch("clip.save", saving))) return "failed";
    // The clip is safe. Without this note, it is at worst moved to the top once more.
    await faults.watch("clipboard.note", lastCapture.set(changeCount));
    return "saved";
  };

  return {
    save: async (copy: Copy<Text>): Promise<TextOutcome> =>
      (await test(copy.text)) ?? store(copy),
    saveAnyway: async (copy: Copy<Text>): Promise<TextOutcome> => {
      const objection = await test(copy.text);
      return objection && objection !== "likelySecret"
        ? objection
        : store(copy);
    },
  };
};
