import type { Clock } from "@jackdaw/common/system/clock";
import type {
  TextContext,
  TextField,
} from "@jackdaw/keyboard/src/contracts/field";
import { firstGrapheme, lastGrapheme } from "./graphemes";
import {
  agrees,
  fromReport,
  isBlank,
  trimmed,
  widened,
  type Surroundings,
} from "./surroundings";
import { hasLetterOrDigit, lastToken } from "./words";

/** The system's report of one of our own edits comes within this time. */
const ECHO_MS = 500;

export type Shadow = ReturnType<typeof createShadow>;

/**
 * Edits the field, and keeps our own copy of the text around its cursor, because the system's
 * reports come late, cut short or not at all.
 */
export const createShadow = (
  field: TextField,
  clock: Clock,
  initial: TextContext,
) => {
  let around = fromReport(initial);
  /** Earlier beliefs that a late report may still describe, oldest first. */
  let past: { around: Surroundings; until: number }[] = [];
  let editedAt = clock.now();
  let isReportBehind = false;

  const isEchoDue = () => clock.now() - editedAt <= ECHO_MS;
  const recentPast = () =>
    past.filter(({ until }) => clock.now() - until <= ECHO_MS);

  const current = () => {
    // The reports never caught up: the app may have refused or undone our edit.
    if (isReportBehind && !isEchoDue()) {
      isReportBehind = false;
      around = { ...around, certain: 0 };
    }
    return around;
  };

  const believe = (change: Partial<Surroundings>) => {
    const previous = current();
    editedAt = clock.now();
    past = [...recentPast(), { around: previous, until: editedAt }];
    around = trimmed({ ...previous, selected: "", ...change });
  };

  const surelyEndsWith = (text: string) => {
    const { before, selected, certain } = current();
    return (
      text === "" ||
      (selected === "" && text.length <= certain && before.endsWith(text))
    );
  };

  /** Does nothing, and returns false, unless `expected` is surely what stands before the cursor. */
  const replace = (expected: string, inserted: string) => {
    if (!surelyEndsWith(expected)) return false;
    const { before, certain } = around;
    believe({
      before: before.slice(0, before.length - expected.length) + inserted,
      certain: certain - expected.length + inserted.length,
    });
    field.replace(expected, inserted);
    return true;
  };

  const backspace = () => {
    const { before, selected, isAnchored } = current();
    const last = selected ? "" : lastGrapheme(before);
    if (last && replace(last, "")) return;

    believe({
      before: before.slice(0, before.length - last.length),
      isAnchored: isAnchored && (isBlank(around) || last + selected !== ""),
      // With a selection, iOS may take the space before it too.
      certain: 0,
    });
    field.deleteBackward();
  };

  /** Moves over one character. Tells what the cursor came to, or null at what seems to be the end. */
  const step = (direction: -1 | 1): "letter" | "wordEdge" | null => {
    const { before, selected, after, isAnchored } = current();
    const isBack = direction < 0;
    const crossed = isBack ? lastGrapheme(before) : firstGrapheme(after ?? "");

    if (selected || !crossed) {
      // The text may go on past what was reported, so move blindly and wait to be told.
      const isUnknown = isBack ? !isAnchored : after === null;
      believe(
        isUnknown
          ? { before: "", after: null, isAnchored: false, certain: 0 }
          : { certain: 0 },
      );
      field.moveCursor(direction);
      return isUnknown || selected ? "letter" : null;
    }

    const left = isBack ? before.slice(0, -crossed.length) : before + crossed;
    const right = isBack
      ? crossed + (after ?? "")
      : (after ?? "").slice(crossed.length);
    believe({ before: left, after: right, certain: 0 });
    field.moveCursor(direction * crossed.length);
    return hasLetterOrDigit(lastGrapheme(left)) ===
      hasLetterOrDigit(firstGrapheme(right))
      ? "letter"
      : "wordEdge";
  };

  /** Takes in a report from the system. If someone else changed the field, says so before believing it. */
  const hear = (report: TextContext, onOutsideChange: () => void) => {
    const isNews = !agrees(current(), report);
    // An unprompted report with no news can be a stale one, after a tap elsewhere in the text.
    const isSuspect = !isNews && !isEchoDue();
    const recent = recentPast();
    const described = recent.findIndex((belief) =>
      agrees(belief.around, report),
    );
    past = described < 0 ? [] : recent.slice(described);
    isReportBehind = isNews && described >= 0;
    if (isReportBehind) return;

    if (!isNews && !isSuspect) {
      around = widened(around, report);
      return;
    }
    onOutsideChange();
    around = { ...fromReport(report), ...(isSuspect && { certain: 0 }) };
  };

  return {
    replace,
    backspace,
    step,
    hear,
    surelyEndsWith,
    insert: (text: string) => void replace("", text),
    submit: () => {
      // The app now does what it likes with the text, and no report of that is an echo.
      past = [];
      field.submit();
    },
    read: current,
    isEmpty: () => around.isAnchored && isBlank(around),
    /** The token that ends at the cursor, or null when its start cannot be seen. */
    token: () =>
      around.isAnchored || /\s/.test(around.before)
        ? lastToken(around.before)
        : null,
  };
};
