import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import { nearestKey } from "../language/keys";
import type { Point } from "../language/language";
import { isAllCapitals } from "../language/spelling";
import { hasLetterOrDigit } from "../text/words";
import {
  correctableWord,
  correctWord,
  spareAddress,
  undoCorrection,
} from "./correction";
import { finishWord, type Desk } from "./desk";

const WORD_ENDING = /^[\s.,!?;:)\]…"”]$/;
/** Takes the place of an automatic space. A quote does not, since it may be an opening one. */
const PUNCTUATION = /^[.,!?;:)\]…]$/;
const TAKES_PERIOD = /[\p{L}\p{N})\]"”'’%] $/u;

const continueWord = (desk: Desk, text: string, touch: Point | null) => {
  const { shadow, draft } = desk;
  spareAddress(desk, text);
  const followsSwipe = desk.last?.kind === "swipe";
  if (followsSwipe) finishWord(desk);
  shadow.insert(followsSwipe && hasLetterOrDigit(text) ? ` ${text}` : text);
  draft.add(text, touch);
  desk.last = null;
};

const endWord = (desk: Desk, ending: string) => {
  if (correctWord(desk, ending)) return;
  finishWord(desk);
  desk.shadow.insert(ending);
  if (ending === " ") desk.last = { kind: "space" };
};

/** What the space before the cursor turns into when `text` is typed after it, if it changes. */
const spaceBecomes = ({ last, rules, shadow }: Desk, text: string) => {
  if (last?.kind === "automaticSpace") {
    if (text === " ") return " ";
    return PUNCTUATION.test(text) ? `${text} ` : null;
  }
  const isSecondSpace =
    text === " " &&
    (last?.kind === "space" ||
      (last?.kind === "correction" && last.ending === " "));
  return isSecondSpace &&
    rules().addsPeriod &&
    TAKES_PERIOD.test(shadow.read().before)
    ? ". "
    : null;
};

/** Along the top edge of the space bar, the word so far tells a space from a letter. */
const meantText = (desk: Desk, hit: string, touch: Point | null) => {
  const word = touch && correctableWord(desk);
  if (!word) return hit;
  if (desk.language.isAimedAtSpace(word, touch)) return " ";
  if (hit !== " ") return hit;
  return isAllCapitals(word.text)
    ? nearestKey(touch).toUpperCase()
    : nearestKey(touch);
};

/** `touch` is given only for a tap on a letter or the space bar. */
export const typeText = (desk: Desk, hit: string, touch: Point | null) => {
  const text = meantText(desk, hit, touch);

  const respaced = spaceBecomes(desk, text);
  if (respaced && desk.shadow.replace(" ", respaced)) {
    if (text === " ") desk.last = { kind: "space" };
    return;
  }
  if (WORD_ENDING.test(text)) endWord(desk, text);
  else continueWord(desk, text, touch);
};

export const backspace = (desk: Desk) => {
  if (undoCorrection(desk)) return;
  const { last, shadow, draft } = desk;
  desk.last = null;
  if (last?.kind === "swipe" && shadow.replace(last.word, "")) return;

  draft.removeLast();
  shadow.backspace();
};

export const enter = (desk: Desk, action: FieldTraits["returnKey"]) => {
  if (action === "newline") {
    typeText(desk, "\n", null);
    return;
  }
  // The last word is corrected as the strip promised, and then the app takes over.
  correctWord(desk, "");
  finishWord(desk);
  desk.shadow.submit(action);
};
