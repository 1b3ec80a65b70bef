import type { Clock } from "@jackdaw/common/system/clock";
import type {
  FieldTraits,
  TextContext,
  TextField,
} from "@jackdaw/keyboard/src/contracts/field";
import { firstGrapheme, lastGrapheme } from "./graphemes";
import { hasLetterOrDigit } from "./marks";
import {
  BLANK,
  isBlank,
  movingBack,
  movingOn,
  replacing,
  type Surroundings,
} from "./surroundings";
import { createTextTracker } from "./textTracker";
import { lastToken } from "./words";

const isWordEdge = ({ before, after }: Surroundings) =>
  hasLetterOrDigit(lastGrapheme(before)) !==
  hasLetterOrDigit(firstGrapheme(after ?? ""));

const erasedByBackspace = ({ before, selected }: Surroundings) =>
  selected ? "" : lastGrapheme(before);

export type FieldEditor = ReturnType<typeof createFieldEditor>;

/** Edits the field together with our own copy of the text around its cursor. */
export const createFieldEditor = (
  field: TextField,
  clock: Clock,
  initial: TextContext,
) => {
  const tracker = createTextTracker(clock, initial);
  const { read, know, guess, awaitsReport, confirmed } = tracker;
  let written = 0;
  /** Steps of a slide that ran ahead of what is known of the text. */
  let waitingSteps: (-1 | 1)[] = [];

  const surelyEndsWith = (text: string) => {
    const { before, selected, certain } = read();
    return (
      text === "" ||
      (selected === "" && text.length <= certain && before.endsWith(text))
    );
  };

  const noteWritten = (units: number) => {
    written += units;
    waitingSteps = [];
  };

  const write = (removed: string, inserted: string) => {
    noteWritten(inserted.length - removed.length);
    know(replacing(removed, inserted));
    field.replace(removed, inserted);
  };

  /** Does nothing, and returns false, unless `expected` is surely what stands before the cursor. */
  const replace = (expected: string, inserted: string) => {
    if (!surelyEndsWith(expected)) return false;
    if (!inserted.startsWith(expected)) write(expected, inserted);
    else if (inserted !== expected) write("", inserted.slice(expected.length));
    return true;
  };

  /** Takes an insertion back, and returns the text and selection that it replaced. */
  const revert = (
    earlier: Surroundings,
    inserted: string,
    replaced: string,
  ) => {
    know(() => replacing("", earlier.selected)(earlier));
    field.replace(inserted, replaced + earlier.selected);
  };

  const backspace = () => {
    const last = erasedByBackspace(read());
    if (last && !awaitsReport() && replace(last, "")) return;

    noteWritten(-last.length);
    guess((around) => replacing(erasedByBackspace(around), "")(around));
    field.deleteBackward();
  };

  /** Moves over one character. Tells what the cursor came to, or null if it may not have moved. */
  const step = (direction: -1 | 1) => {
    const { before, selected, after, isAnchored } = read();
    const isBack = direction < 0;
    const crossed = isBack ? lastGrapheme(before) : firstGrapheme(after ?? "");
    waitingSteps = waitingSteps.filter((waiting) => waiting === direction);
    // A step into the unknown could end inside a character.
    if (!crossed && awaitsReport()) {
      waitingSteps.push(direction);
      return null;
    }

    // What seems the end of the text may be only a line break.
    const units = crossed.length || 1;
    guess(isBack ? movingBack(units) : movingOn(crossed));
    field.moveCursor(direction * units);
    if (crossed) return isWordEdge(read()) ? "wordEdge" : "letter";
    const isUnknown = isBack ? !isAnchored : after === null;
    return isUnknown || selected ? "letter" : null;
  };

  const hear = (report: TextContext, onOutsideChange: () => void) => {
    tracker.hear(report, () => {
      waitingSteps = [];
      onOutsideChange();
    });
    // Not at once, since news of a tap elsewhere comes straight after a stale report.
    if (waitingSteps.length > 0)
      clock.after(0, () => waitingSteps.splice(0).forEach(step));
  };

  /** A sent message leaves its field empty, and the next may begin before the app has said so. */
  const submit = (action: FieldTraits["returnKey"]) => {
    if (action === "send") know(() => BLANK);
    else tracker.forgetPast();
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
    submit,
    insert: (text: string) => void replace("", text),
    /** Moves past text that is known to follow the cursor. */
    skip: (text: string) => {
      know(movingOn(text));
      field.moveCursor(text.length);
    },
    /** UTF-16 units that we have put in, less those taken out. It places text until the cursor jumps. */
    written: () => written,
    isEmpty: () => read().isAnchored && read().after === "" && isBlank(read()),
    /** The token that ends at the cursor, or null when its start cannot be seen. */
    token: () => {
      const { before, isAnchored } = read();
      return isAnchored || /\s/.test(before) ? lastToken(before) : null;
    },
  };
};
