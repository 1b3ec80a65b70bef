import { createAlarm } from "@jackdaw/common/system/alarm";
import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import { isWholeSelection } from "../text/casing";
import { hasLetterOrDigit } from "../text/marks";
import type { Surroundings } from "../text/surroundings";
import { moveOn, type TypingState } from "./typingState";

// In UTF-16 units.
/** iOS takes a text back one character at a time. */
const LONGEST_UNDO = { ios: 4_096, android: 32_768 };
/** About as much of a paste as a report can vouch for. */
const SEEN_END = 200;
/** A report can be this many slices behind. */
const REPORT_LAG = 4;
/** Enough to tell one text from another. */
const TELLING_LETTERS = 16;

/** iOS first reports a paste as it was sent. By now the app has had its say. */
const CHECK_MS = 120;

/** Fields drop or rewrite these, perhaps where no report reaches. */
const UNSTABLE = /[^\P{Cc}\t\n]/u;
/** Apps differ in whether Backspace takes such a mark alone, or with its letter. */
const MARK = /[^\P{M}\ufe0f\u20e3]/u;

/** What is left of a text in any field, however it rewrites spaces, marks and case. */
const lettersOf = (text: string) => text.toLowerCase().replace(/\P{L}/gu, "");

export interface Paste {
  /** Cut off once it is too long to undo. */
  text: string;
  /** What had been typed, and gave way to it. */
  typed: string;
  earlier: Surroundings;
}

/** Pastes into the field, and takes the latest paste back until the next key. */
export const createPasting = (
  typing: TypingState,
  {
    platform,
    field,
    clock,
  }: Pick<KeyboardHost, "platform" | "field" | "clock">,
  traits: FieldTraits,
) => {
  const { editor } = typing;

  const check = createAlarm(clock, () => {
    if (typing.last?.kind === "paste") field.requestContext();
  });

  /** Only a report shows that the cursor has left, as for a field of the same kind on iOS. */
  const isCursorIn = (slices: string[]) => {
    const { before } = editor.read();
    if (editor.isEmpty()) return false;
    if (slices.at(-1)?.endsWith(before)) return true;
    const end = lettersOf(before).slice(-TELLING_LETTERS);
    return lettersOf(slices.join("")).includes(end);
  };

  /**
   * Returns what takes the text, slice by slice, and says false once the cursor has left it.
   * It is never corrected, learned or counted.
   */
  const beginPaste = (over = "") => {
    const typed = editor.surelyEndsWith(over) ? over : "";
    if (typed) typing.draft.clear();
    moveOn(typing);

    const paste: Paste = { text: "", typed, earlier: editor.read() };
    let recent = [paste.earlier.before];
    return (slice: string) => {
      if (paste.text && !isCursorIn(recent)) return false;
      recent = [...recent, slice].slice(-REPORT_LAG);
      editor.replace(paste.text ? "" : typed, slice);
      if (paste.text.length <= LONGEST_UNDO[platform]) paste.text += slice;
      typing.last = { kind: "paste", paste };
      check.ringAfter(CHECK_MS);
      return true;
    };
  };

  /** Whether deleting as much as was pasted is sure to remove that, and nothing else. */
  const comesBackExactly = ({ text, earlier }: Paste) => {
    if (text.length > LONGEST_UNDO[platform]) return false;
    if (platform === "ios" && MARK.test(text)) return false;
    if (!isWholeSelection(platform, earlier.selected)) return false;
    if (earlier.isAnchored && earlier.before === "") return true;

    const mayBeFlattened =
      traits.returnKey !== "newline" && /[\t\n]/.test(text);
    const mayBeCutUnseen = text.slice(0, -1).includes(text.slice(-SEEN_END));
    const isSeenWhole = editor.confirmed().endsWith(text);
    return (
      isSeenWhole || !(UNSTABLE.test(text) || mayBeFlattened || mayBeCutUnseen)
    );
  };

  /** A field may cut a paste short or refuse it, so only its own word counts. */
  const undoable = () => {
    const paste = typing.last?.kind === "paste" && typing.last.paste;
    return paste && editor.confirmed() && comesBackExactly(paste)
      ? paste
      : null;
  };

  const undoPaste = () => {
    const paste = undoable();
    if (!paste) return;
    editor.revert(paste.earlier, paste.text, paste.typed);
    // The strip stays on the clips, since the right one comes next.
    typing.last = paste.typed ? null : { kind: "paste" };
  };

  /** The end of the line that is being typed, as far as a paste could replace it. */
  const typedLine = () => {
    const { before, selected, after, certain, isAnchored } = editor.read();
    const isInsideWord = hasLetterOrDigit(after?.[0] ?? "");
    if (traits.isPassword || typing.last?.kind === "paste") return "";
    if (selected || isInsideWord) return "";

    const unsure = before.slice(0, Math.max(0, before.length - certain));
    const sure = before.slice(unsure.length);
    const startsWhole = unsure ? /\s$/.test(unsure) : isAnchored;
    const words = startsWhole ? sure : sure.replace(/^\S*/, "");
    return words.slice(words.lastIndexOf("\n") + 1);
  };

  return {
    beginPaste,
    canUndoPaste: () => undoable() !== null,
    undoPaste,
    typedLine,
    isFieldEmpty: editor.isEmpty,
  };
};
