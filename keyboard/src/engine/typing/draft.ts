import type { Point, TypedWord } from "../language/language";
import type { FieldEditor } from "../text/fieldEditor";
import { hasLetterOrDigit, isOpen } from "../text/marks";
import { withoutEnd } from "../text/surroundings";
import { firstRun, isCode, isPlainWord, restOfWord } from "../text/words";

export interface WordAtCursor extends TypedWord {
  /** The single quote that closes after it. */
  quote: string;
  /** The part of it that follows the cursor. */
  rest: string;
}

export type Draft = ReturnType<typeof createDraft>;

/** Tracks which of the characters before the cursor were typed just now, and where they were touched. */
export const createDraft = (editor: FieldEditor) => {
  /** One for each UTF-16 unit. */
  let touches: (Point | null)[] = [];

  const clear = () => {
    touches = [];
  };

  /** Whether the user typed all of the token at the cursor. Only then is it corrected, learned or counted. */
  const isOwn = () => {
    const token = editor.token() ?? "";
    return hasLetterOrDigit(token) && token.length <= touches.length;
  };

  /** The word at the cursor: empty between words, and null where there is none to work on. */
  const word = (): WordAtCursor | null => {
    const token = editor.token();
    if (token === null || !editor.surelyEndsWith(token)) return null;
    const context = withoutEnd(editor.read().before, token);
    // What is typed in front of another word is a word of its own.
    const after = token && !isOwn() ? (editor.read().after ?? "") : "";
    if (token && (!isPlainWord(token) || isCode(token + firstRun(after))))
      return null;

    const rest = restOfWord(after);
    const [mark = ""] = /['’]$/.exec(token + rest) ?? [];
    const quote =
      mark && isOpen(mark, context + withoutEnd(token, mark)) ? mark : "";
    return {
      text: withoutEnd(token + rest, quote),
      touches: Array.from(
        { length: token.length },
        (_, index) => touches[touches.length - token.length + index] ?? null,
      ),
      context,
      quote,
      rest,
    };
  };

  return {
    clear,
    isOwn,
    isBegun: () => touches.length > 0,
    word,
    add: (text: string, touch: Point | null) => {
      touches.push(...Array<Point | null>(text.length).fill(touch));
    },
    remove: (units: number) => {
      touches.length = Math.max(0, touches.length - units);
    },
    /** Letters that are left in front of a word have become a part of it. */
    dropPrefix: () => {
      if (restOfWord(editor.read().after ?? "")) clear();
    },
    /** What was typed since the last word was finished, its ending included. */
    typed: () => {
      const { before, certain } = editor.read();
      return before.slice(before.length - Math.min(touches.length, certain));
    },
  };
};
