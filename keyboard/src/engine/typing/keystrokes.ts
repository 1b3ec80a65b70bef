import type { Point } from "../language/language";
import { hasLetterOrDigit } from "../text/words";
import {
  correctableWord,
  correctWord,
  spareAddress,
  undoCorrection,
} from "./correction";
import { finishWord, type Desk } from "./desk";

const WORD_ENDING = /^[\s.,!?;:)\]…]$/;
const PUNCTUATION = /^[.,!?;:)\]…]$/;
const TAKES_PERIOD = /[\p{L}\p{N})\]"”'’%] $/u;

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

const isMissedSpace = (desk: Desk, touch: Point | null) => {
  const word = touch && correctableWord(desk);
  return word ? desk.language.isAimedAtSpace(word, touch) : false;
};

/** `touch` is given for a tapped letter only. */
export const typeText = (desk: Desk, text: string, touch: Point | null) => {
  const { shadow, draft } = desk;

  const respaced = spaceBecomes(desk, text);
  if (respaced && shadow.replace(" ", respaced)) {
    if (text === " ") desk.last = { kind: "space" };
    return;
  }
  if (WORD_ENDING.test(text)) return endWord(desk, text);
  if (isMissedSpace(desk, touch)) return endWord(desk, " ");

  spareAddress(desk, text);
  const followsSwipe = desk.last?.kind === "swipe";
  if (followsSwipe) finishWord(desk);
  shadow.insert(followsSwipe && hasLetterOrDigit(text) ? ` ${text}` : text);
  draft.add(text, touch);
  desk.last = null;
};

export const backspace = (desk: Desk) => {
  if (undoCorrection(desk)) return;
  const { last, shadow, draft } = desk;
  desk.last = null;
  if (last?.kind === "swipe" && shadow.replace(last.word, "")) return;

  draft.removeLast();
  shadow.backspace();
};

/** The last word is corrected as the strip promised, and then the app takes over. */
export const submit = (desk: Desk) => {
  correctWord(desk, "");
  finishWord(desk);
  desk.shadow.submit();
};
