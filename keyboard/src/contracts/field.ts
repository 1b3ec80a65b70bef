import type { Subscribe } from "@jackdaw/common/system/signal";

/** What the app says about the field that has focus. */
export interface FieldTraits {
  kind: "text" | "url" | "email" | "number" | "phone";
  isPassword: boolean;
  /** The app asks that nothing be learned, as in a private browser tab. */
  isIncognito: boolean;
  /** Only iOS says so. On Android such a field is one for a number. */
  isOneTimeCode?: boolean;
  allowsCorrection: boolean;
  capitalization: "none" | "words" | "sentences" | "characters";
  returnKey: "newline" | "send" | "search" | "go" | "next" | "done";
}

/** Nothing is learned, counted or saved in such a field. */
export const isPrivateField = ({ isPassword, isIncognito }: FieldTraits) =>
  isPassword || isIncognito;

/**
 * The text around the cursor, as far as the system tells. It can be missing (null), cut short at a
 * sentence or after a few hundred characters, or older than our latest edit.
 */
export interface TextContext {
  before: string | null;
  /** Empty with no selection. iOS silently leaves out the middle of a long one. */
  selected: string;
  after: string | null;
  hasText: boolean;
}

/** Another app's text field. Calls take effect in order, and none answers. */
export interface TextField {
  /** As one edit: removes `expected` from before the cursor, then inserts over any selection. */
  replace: (expected: string, inserted: string) => void;
  /** The system's own Backspace, for a selection or when the text before the cursor is unknown. */
  deleteBackward: () => void;
  /** By UTF-16 units. Negative is backwards. */
  moveCursor: (offset: number) => void;
  /** Performs the return key's action, when that is not a new line. */
  submit: () => void;
  /** Asks for a report, which comes through `onContext`. */
  requestContext: () => void;
  /** After the app or the user changed the text or the selection, and sometimes after our own edits. */
  onContext: Subscribe<TextContext>;
}
