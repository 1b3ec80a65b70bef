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
import { finishWord, type TypingState } from "./typingState";

const WORD_ENDING = /^[\s.,!?;:)\]…"”]$/;
/** Takes the place of an automatic space. A quote does not, since it may be an opening one. */
const PUNCTUATION = /^[.,!?;:)\]…]$/;
const TAKES_PERIOD = /[\p{L}\p{N})\]"”'’%] $/u;

const continueWord = (
  typing: TypingState,
  text: string,
  touch: Point | null,
) => {
  const { editor, draft } = typing;
  spareAddress(typing, text);
  const followsSwipe = typing.last?.kind === "swipe";
  if (followsSwipe) finishWord(typing);
  editor.insert(followsSwipe && hasLetterOrDigit(text) ? ` ${text}` : text);
  draft.add(text, touch);
  typing.last = null;
};

const endWord = (typing: TypingState, ending: string) => {
  if (correctWord(typing, ending)) return;
  finishWord(typing);
  typing.editor.insert(ending);
  if (ending === " ") typing.last = { kind: "space" };
};

/** What the space before the cursor turns into when `text` is typed after it, if it changes. */
const spaceBecomes = ({ last, rules, editor }: TypingState, text: string) => {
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
    TAKES_PERIOD.test(editor.read().before)
    ? ". "
    : null;
};

/** Along the top edge of the space bar, the word so far tells a space from a letter. */
const meantText = (typing: TypingState, hit: string, touch: Point | null) => {
  const word = touch && correctableWord(typing);
  if (!word) return hit;
  if (typing.language.isAimedAtSpace(word, touch)) return " ";
  if (hit !== " ") return hit;
  return isAllCapitals(word.text)
    ? nearestKey(touch).toUpperCase()
    : nearestKey(touch);
};

/** `touch` is given only for a tap on a letter or the space bar. */
export const typeText = (
  typing: TypingState,
  hit: string,
  touch: Point | null,
) => {
  const text = meantText(typing, hit, touch);

  const respaced = spaceBecomes(typing, text);
  if (respaced && typing.editor.replace(" ", respaced)) {
    if (text === " ") typing.last = { kind: "space" };
    return;
  }
  if (WORD_ENDING.test(text)) endWord(typing, text);
  else continueWord(typing, text, touch);
};

export const backspace = (typing: TypingState) => {
  if (undoCorrection(typing)) return;
  const { last, editor, draft } = typing;
  typing.last = null;
  if (last?.kind === "swipe" && editor.replace(last.word, "")) return;

  draft.removeLast();
  editor.backspace();
};

export const enter = (
  typing: TypingState,
  action: FieldTraits["returnKey"],
) => {
  if (action === "newline") {
    typeText(typing, "\n", null);
    return;
  }
  // The last word is corrected as the strip promised, and then the app takes over.
  correctWord(typing, "");
  finishWord(typing);
  typing.editor.submit(action);
};
