import { shiftWord, type Shift } from "../text/casing";
import { assess, correctableWord, reconsider } from "./correction";
import { expandShortcut, shortcutAt } from "./shortcuts";
import { leadAt, writeWord } from "./spacing";
import { swapSwipe } from "./swipes";
import { finishWord, moveOn, type TypingState } from "./typingState";

const SLOTS = 3;

export interface Suggestion {
  word: string;
  /** A `correction` is what Space will put in. `typed` refuses it. */
  role: "typed" | "correction" | "other";
}

const other = (word: string): Suggestion => ({ word, role: "other" });

/** From left to right. */
export const suggestionsFor = (
  typing: TypingState,
  nextShift: () => Shift,
): Suggestion[] => {
  if (typing.last?.kind === "swipe")
    return typing.last.alternatives.slice(0, SLOTS).map(other);
  const shortcut = shortcutAt(typing);
  if (shortcut)
    return [
      { word: shortcut.text, role: "typed" },
      { word: shortcut.phrase, role: "correction" },
    ];
  const word = typing.draft.word();
  if (!word) return [];

  const suggested = typing.language.suggest(word);
  const { words, correction } = suggested;
  if (word.text === "") {
    const shift = nextShift();
    return [...new Set(words.map((next) => shiftWord(next, shift)))].map(other);
  }

  const coming =
    correction && correctableWord(typing)
      ? assess(typing, word, suggested, " ").kept
      : word.text;
  const isCorrected = coming !== word.text;
  const leading: Suggestion[] = [];
  if (isCorrected || (word.text.length > 1 && !words.includes(word.text)))
    leading.push({ word: word.text, role: "typed" });
  if (isCorrected) leading.push({ word: coming, role: "correction" });

  const rest = words.filter(
    (each) => !leading.some(({ word }) => word === each),
  );
  return [...leading, ...rest.map(other)].slice(0, SLOTS);
};

export const pickSuggestion = (
  typing: TypingState,
  { word, role }: Suggestion,
) => {
  const { last, editor, draft } = typing;
  if (last?.kind === "swipe") {
    swapSwipe(typing, last, word);
    return;
  }

  if (role !== "other" && shortcutAt(typing)) {
    if (role === "correction") expandShortcut(typing, " ");
    else editor.insert(" ");
    moveOn(typing);
    return;
  }

  const typed = draft.word();
  if (!typed) return;
  const { text, quote, rest } = typed;
  const lead = text ? { typed: "", shown: text + quote } : leadAt(typing);
  if (!text) typing.counter.word("tapped");
  finishWord(typing, { kept: word, isInsisted: role === "typed" });

  if (rest) editor.skip(rest);
  writeWord(typing, { ...lead, isEager: true }, word + quote);
  reconsider(typing);
};
