import type { Clock } from "@jackdaw/common/system/clock";
import type {
  FieldTraits,
  TextContext,
  TextField,
} from "@jackdaw/keyboard/src/contracts/field";
import { firstGrapheme, lastGrapheme } from "./graphemes";
import { BLANK, isBlank, type Surroundings } from "./surroundings";
import { createTextTracker } from "./textTracker";
import { hasLetterOrDigit, lastToken } from "./words";

const withoutEnd = (text: string, end: string) =>
  text.slice(0, text.length - end.length);

const isWordEdge = (before: string, after: string) =>
  hasLetterOrDigit(lastGrapheme(before)) !==
  hasLetterOrDigit(firstGrapheme(after));

export type FieldEditor = ReturnType<typeof createFieldEditor>;

/** Edits the field together with our own copy of the text around its cursor. */
export const createFieldEditor = (
  field: TextField,
  clock: Clock,
  initial: TextContext,
) => {
  const { read, hear, know, guess, forgetPast, isUnsettled, confirmed } =
    createTextTracker(clock, initial);

  const surelyEndsWith = (text: string) => {
    const { before, selected, certain } = read();
    return (
      text === "" ||
      (selected === "" && text.length <= certain && before.endsWith(text))
    );
  };

  /** Does nothing, and returns false, unless `expected` is surely what stands before the cursor. */
  const replace = (expected: string, inserted: string) => {
    if (!surelyEndsWith(expected)) return false;
    const { before, certain } = read();
    know({
      before: withoutEnd(before, expected) + inserted,
      certain: certain - expected.length + inserted.length,
    });
    field.replace(expected, inserted);
    return true;
  };

  /** Takes an insertion back, and returns the text and selection that it replaced. */
  const revert = (
    earlier: Surroundings,
    inserted: string,
    replaced: string,
  ) => {
    const { before, selected, certain } = earlier;
    know({
      ...earlier,
      before: before + selected,
      selected: "",
      certain: certain + selected.length,
    });
    field.replace(inserted, replaced + selected);
  };

  const backspace = () => {
    const { before, selected, isAnchored } = read();
    const last = selected ? "" : lastGrapheme(before);
    if (last && !isUnsettled() && replace(last, "")) return;

    const staysInSight = last + selected !== "" || isBlank(read());
    guess({
      before: withoutEnd(before, last),
      isAnchored: isAnchored && staysInSight,
    });
    field.deleteBackward();
  };

  /** The text may go on past what was reported, so the cursor moves even at what seems its end. */
  const stepBlindly = (direction: -1 | 1) => {
    const { selected, after, isAnchored } = read();
    const isUnknown = direction < 0 ? !isAnchored : after === null;
    guess(isUnknown ? { before: "", after: null, isAnchored: false } : {});
    field.moveCursor(direction);
    return isUnknown || selected ? "letter" : null;
  };

  /** Moves over one character. Tells what the cursor came to, or null at the end of the text. */
  const step = (direction: -1 | 1) => {
    const { before, selected } = read();
    const after = read().after ?? "";
    const isBack = direction < 0;
    const crossed = isBack ? lastGrapheme(before) : firstGrapheme(after);
    if (selected || !crossed) return stepBlindly(direction);

    const moved = isBack
      ? { before: withoutEnd(before, crossed), after: crossed + after }
      : { before: before + crossed, after: after.slice(crossed.length) };
    guess(moved);
    field.moveCursor(direction * crossed.length);
    return isWordEdge(moved.before, moved.after) ? "wordEdge" : "letter";
  };

  /** A sent message leaves its field empty, and the next may begin before the app has said so. */
  const submit = (action: FieldTraits["returnKey"]) => {
    if (action === "send") know(BLANK);
    else forgetPast();
    field.submit();
  };

  return {
    read,
    hear,
    surelyEndsWith,
    confirmed,
    replace,
    revert,
    backspace,
    step,
    insert: (text: string) => void replace("", text),
    submit,
    isEmpty: () => read().isAnchored && isBlank(read()),
    /** The token that ends at the cursor, or null when its start cannot be seen. */
    token: () => {
      const { before, isAnchored } = read();
      return isAnchored || /\s/.test(before) ? lastToken(before) : null;
    },
  };
};
