import { learn, type Desk } from "./desk";

/** The word at the cursor, if auto-correction may touch it. */
export const correctableWord = ({ draft, rules, insisted }: Desk) => {
  const word = rules().corrects && draft.isOwn() ? draft.word() : null;
  return word && !insisted.has(word.text.toLowerCase()) ? word : null;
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
