import { finishWord, learn, wasInsisted, type Desk } from "./desk";

/** The word at the cursor, if auto-correction may touch it. */
export const correctableWord = (desk: Desk) => {
  const { draft, rules } = desk;
  const word = rules().corrects && draft.isOwn() ? draft.word() : null;
  return word && !wasInsisted(desk, word) ? word : null;
};

/** Corrects the word at the cursor and adds its ending, as one edit. Returns whether it did. */
export const correctWord = (desk: Desk, ending: string) => {
  const word = correctableWord(desk);
  const corrected = word && desk.language.suggest(word).correction;
  if (!word || !corrected) return false;

  finishWord(desk, { kept: corrected, isInsisted: false });
  desk.shadow.replace(word.text, corrected + ending);
  desk.counter.correction();
  desk.last = { kind: "correction", word, corrected, ending };
  return true;
};

/** Puts back what was typed, if the last edit corrected it. Returns that word. */
const revertCorrection = (desk: Desk) => {
  const { last, shadow } = desk;
  if (last?.kind !== "correction") return null;
  const { word, corrected, ending } = last;
  desk.last = null;
  return shadow.replace(corrected + ending, word.text + ending) ? word : null;
};

export const undoCorrection = (desk: Desk) => {
  const word = revertCorrection(desk);
  if (word) learn(desk, word, { kept: word.text, isInsisted: true });
  return word !== null;
};

/** `jdoe.` looks like the end of a sentence until the next character shows it to be an address. */
export const spareAddress = (desk: Desk, next: string) => {
  const { last } = desk;
  if (
    last?.kind === "correction" &&
    /[.:]/.test(last.ending) &&
    /[\p{L}\p{N}/]/u.test(next)
  )
    revertCorrection(desk);
};
