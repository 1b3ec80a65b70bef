import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import { nearestKey } from "../language/keys";
import type { Point } from "../language/language";
import { isAllCapitals } from "../language/spelling";
import { lastGrapheme } from "../text/graphemes";
import { EMOJI, endsWord, hasLetterOrDigit } from "../text/marks";
import { isCode } from "../text/words";
import {
  correctableWord,
  endWord,
  spareCode,
  undoCorrection,
} from "./correction";
import { extendJoint, shortenJoint } from "./spacing";
import { removeSwipe } from "./swipes";
import { finishWord, moveOn, type TypingState } from "./typingState";

const takesPeriod = (ending: string) =>
  hasLetterOrDigit(ending) || /[)\]"”'’%]/.test(ending) || EMOJI.test(ending);

/** Turns a second space into the end of a sentence. Returns whether it did. */
const addPeriod = ({ last, rules, editor }: TypingState) => {
  const isOwnSpace = last?.kind === "space" || last?.kind === "correction";
  if (!isOwnSpace || !rules().addsPeriod) return false;
  const ending = lastGrapheme(editor.read().before.slice(0, -1));
  return takesPeriod(ending) && editor.replace(" ", ". ");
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

/** The marks after a word that is tapped among swipes are spaced too, but for those of an address. */
const endJointWord = (typing: TypingState, mark: string) => {
  typing.joint = null;
  const word = typing.editor.token() ?? "";
  const mayBeAddress = isCode(word) || (/[.:-]/.test(mark) && word !== "i");
  if (mayBeAddress || !mark.trim()) return;
  endWord(typing, "");
  typing.joint = { typed: "", shown: "", isEager: false };
};

/** `touch` is given only for a tap on a letter or the space bar. */
export const typeText = (
  typing: TypingState,
  hit: string,
  touch: Point | null,
) => {
  const text = meantText(typing, hit, touch);
  if (text === " " && addPeriod(typing)) {
    typing.last = null;
    return;
  }

  if (typing.last?.kind === "swipe") finishWord(typing);
  typing.last = null;
  const isEnding = endsWord(text);
  if (isEnding && hasLetterOrDigit(typing.joint?.typed ?? ""))
    endJointWord(typing, text);

  if (!extendJoint(typing, text)) {
    if (isEnding) endWord(typing, text);
    else typing.editor.insert(text);
  }
  typing.draft.add(text, touch);
  if (!isEnding) spareCode(typing);
  if (text === " ") typing.last ??= { kind: "space" };
};

const eraseCharacter = (typing: TypingState) => {
  const { editor } = typing;
  const written = editor.written();
  editor.backspace();
  const erased = written - editor.written();
  typing.draft.remove(erased);
  shortenJoint(typing, erased);
};

export const backspace = (typing: TypingState) => {
  if (!undoCorrection(typing) && !removeSwipe(typing)) eraseCharacter(typing);
  typing.recent.dropErased();
  typing.last = null;
};

/** The last word is corrected as the strip promised, and then the app takes over. */
export const submit = (
  typing: TypingState,
  action: FieldTraits["returnKey"],
) => {
  typing.counter.key();
  typing.draft.dropPrefix();
  endWord(typing, "");
  moveOn(typing);
  typing.editor.submit(action);
};
