import type { Point, TypedWord } from "../language/language";
import type { FieldEditor } from "../text/fieldEditor";
import { hasLetterOrDigit, isPlainWord } from "../text/words";

export type Draft = ReturnType<typeof createDraft>;

/** Tracks which of the characters before the cursor were typed just now, and where they were touched. */
export const createDraft = (editor: FieldEditor) => {
  /** One for each UTF-16 unit. */
  let touches: (Point | null)[] = [];

  return {
    add: (text: string, touch: Point | null) => {
      touches.push(...Array<Point | null>(text.length).fill(touch));
    },
    removeLast: () => void touches.pop(),
    clear: () => {
      touches = [];
    },

    /** Whether the user typed all of the token at the cursor. Only then is it corrected, learned or counted. */
    isOwn: () => {
      const token = editor.token() ?? "";
      return hasLetterOrDigit(token) && token.length <= touches.length;
    },

    /** The word that ends at the cursor: empty between words, and null where there is none to work on. */
    word: (): TypedWord | null => {
      const text = editor.token();
      const { before, after } = editor.read();
      if (text === null || (text !== "" && !isPlainWord(text))) return null;
      const isInsideWord = hasLetterOrDigit(after?.[0] ?? "");
      if (isInsideWord || !editor.surelyEndsWith(text)) return null;

      return {
        text,
        touches: Array.from(
          { length: text.length },
          (_, index) => touches[touches.length - text.length + index] ?? null,
        ),
        context: before.slice(0, before.length - text.length),
      };
    },
  };
};
