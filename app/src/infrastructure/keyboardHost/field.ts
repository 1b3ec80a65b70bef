import {
  escapeText,
  unescapeText,
} from "@jackdaw/app/native/modules/device/escapedText";
import { keyboard, listen } from "@jackdaw/app/native/modules/keyboard";
import type { TextReport } from "@jackdaw/app/native/modules/keyboard/reports";
import { piecesOf } from "@jackdaw/common/system/slices";
import type {
  TextContext,
  TextField,
} from "@jackdaw/keyboard/src/contracts/field";

/** UTF-16 units in one edit. Android drops a message between processes that nears 500 KB. */
const PIECE_LENGTH = 32_000;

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

const replaceText = (removed: string, inserted: string) =>
  keyboard.replaceText(escapeText(removed), escapeText(inserted));

export const field: TextField = {
  replace: (expected, inserted) => {
    const [first = "", ...rest] = piecesOf(inserted, PIECE_LENGTH);
    replaceText(expected, first);
    for (const piece of rest) replaceText("", piece);
  },
  deleteBackward: () => keyboard.deleteBackward(),
  moveCursor: (offset) => keyboard.moveCursor(offset),
  submit: () => keyboard.submit(),
  // Both hosts report after every edit, even an empty one.
  requestContext: () => replaceText("", ""),
  onContext: (listener) =>
    listen("onText", (report) => listener(toContext(report))),
};
