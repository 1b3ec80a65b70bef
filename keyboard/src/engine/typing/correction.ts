import {
  finishWord,
  learn,
  wasInsisted,
  type TypingState,
} from "./typingState";

/** The word at the cursor, if auto-correction may touch it. */
export const correctableWord = (typing: TypingState) => {
  const { draft, rules } = typing;
  const word = rules().corrects && draft.isOwn() ? draft.word() : null;
  return word && !wasInsisted(typing, word) ? word : null;
};

/** Corrects the word at the cursor and adds its ending, as one edit. Returns whether it did. */
export const correctWord = (typing: TypingState, ending: string) => {
  const word = correctableWord(typing);
  const corrected = word && typing.language.suggest(word).correction;
  if (!word || !corrected) return false;

  finishWord(typing, { kept: corrected, isInsisted: false });
  typing.editor.replace(word.text, corrected + ending);
  typing.counter.correction();
  typing.last = { kind: "correction", word, corrected, ending };
  return true;
};

/** Puts back what was typed, if the last edit corrected it. Returns that word. */
const revertCorrection = (typing: TypingState) => {
  const { last, editor } = typing;
  if (last?.kind !== "correction") return null;
  const { word, corrected, ending } = last;
  typing.last = null;
  return editor.replace(corrected + ending, word.text + ending) ? word : null;
};

export const undoCorrection = (typing: TypingState) => {
  const word = revertCorrection(typing);
  if (word) learn(typing, word, { kept: word.text, isInsisted: true });
  return word !== null;
};

/** `jdoe.` looks like the end of a sentence until the next character shows it to be an address. */
export const spareAddress = (typing: TypingState, next: string) => {
  const { last } = typing;
  if (
    last?.kind === "correction" &&
    /[.:]/.test(last.ending) &&
    /[\p{L}\p{N}/]/u.test(next)
  )
    revertCorrection(typing);
};
