import {
  escapeText,
  unescapeText,
} from "@jackdaw/app/native/modules/device/escapedText";
import { keyboard, listen } from "@jackdaw/app/native/modules/keyboard";
import type { TextReport } from "@jackdaw/app/native/modules/keyboard/reports";
import type {
  TextContext,
  TextField,
} from "@jackdaw/keyboard/src/contracts/field";

/**
 * UTF-16 units in one edit. Android drops a message between processes that nears 500 KB, and on
 * iOS each copy of a long clip counts against the keyboard's memory.
 */
const PIECE_LENGTH = 32_768;

/** At least one piece, and none that ends inside a surrogate pair. */
const piecesOf = (text: string) => {
  const pieces: string[] = [];
  let start = 0;
  do {
    const last = start + PIECE_LENGTH - 1;
    const end = (text.codePointAt(last) ?? 0) > 0xffff ? last : last + 1;
    pieces.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return pieces;
};

export const toContext = ({
  before,
  selected,
  after,
  hasText,
}: TextReport): TextContext => ({
  before: unescapeText(before),
  selected: unescapeText(selected) ?? "",
  after: unescapeText(after),
  hasText,
});

export const field: TextField = {
  replace: (expected, inserted) =>
    piecesOf(inserted).forEach((piece, index) =>
      keyboard.replaceText(
        escapeText(index === 0 ? expected : ""),
        escapeText(piece),
      ),
    ),
  deleteBackward: () => keyboard.deleteBackward(),
  moveCursor: (offset) => keyboard.moveCursor(offset),
  submit: () => keyboard.submit(),
  onContext: (listener) =>
    listen("onText", (report) => listener(toContext(report))),
};
