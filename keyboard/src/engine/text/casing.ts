import type { KeyboardHost } from "@jackdaw/keyboard/src/contracts/host";
import { capitalize } from "../language/spelling";

export type Shift = "off" | "once" | "locked";

export const caseStyles = ["capitalized", "lowercase", "uppercase"] as const;
export type CaseStyle = (typeof caseStyles)[number];

/** In UTF-16 units. Well under the context that iOS is reported to hand over. */
const SAFE_IOS_SELECTION = 200;
/** A sentence or a line ends and the text goes on, as it does not in `$4.50` or `wow!!`. */
const INNER_ENDING =
  /[\n\r\u2028\u2029]|[.!?…][^\w\s]*\s+\S|[!?]\W*\w|[。！？]+[^。！？」』\s]|[a-z]\.[A-Z]/;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;

export const recase = (text: string, style: CaseStyle) => {
  if (style === "uppercase") return text.toUpperCase();
  const lower = text.toLowerCase();
  return style === "lowercase" ? lower : lower.replace(WORD, capitalize);
};

/** iOS drops the middle sentences of a long selection, and retyping that would lose them. */
export const isWholeSelection = (
  platform: KeyboardHost["platform"],
  selected: string,
) =>
  platform === "android" ||
  (selected.length <= SAFE_IOS_SELECTION && !INNER_ENDING.test(selected));

export const mayRecase = (
  platform: KeyboardHost["platform"],
  selected: string,
) =>
  selected.toLowerCase() !== selected.toUpperCase() &&
  isWholeSelection(platform, selected);

export const shiftWord = (word: string, shift: Shift) => {
  if (shift === "off") return word;
  return shift === "locked" ? word.toUpperCase() : capitalize(word);
};

/** A key's text under shift. `ß` and `.com` have no one-character capital, and stay. */
export const shiftKey = (text: string, shift: Shift) => {
  const capital = text.toUpperCase();
  return shift !== "off" && capital.length === 1 ? capital : text;
};
