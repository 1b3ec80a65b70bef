import type { Point } from "../language/language";
import { shiftWord, type Shift } from "../text/casing";
import { lastToken } from "../text/words";
import { correctableWord, correctWord } from "./correction";
import { finishWord, type Desk } from "./desk";

const SLOTS = 3;

export interface Suggestion {
  word: string;
  /** A `correction` is what Space will put in. `typed` refuses it. */
  role: "typed" | "correction" | "other";
}

const other = (word: string): Suggestion => ({ word, role: "other" });

/** From left to right. */
export const suggestionsFor = (desk: Desk, shift: Shift): Suggestion[] => {
  if (desk.last?.kind === "swipe")
    return desk.last.alternatives.slice(0, SLOTS).map(other);
  const word = desk.draft.word();
  if (!word) return [];

  const { words, correction } = desk.language.suggest(word);
  if (word.text === "")
    return [...new Set(words.map((next) => shiftWord(next, shift)))].map(other);

  const coming = correctableWord(desk) && correction;
  const leading: Suggestion[] = [];
  if (coming || (word.text.length > 1 && !words.includes(word.text)))
    leading.push({ word: word.text, role: "typed" });
  if (coming) leading.push({ word: coming, role: "correction" });

  const rest = words.filter(
    (each) => !leading.some(({ word }) => word === each),
  );
  return [...leading, ...rest.map(other)].slice(0, SLOTS);
};

export const pickSuggestion = (desk: Desk, { word, role }: Suggestion) => {
  const { last, shadow, draft } = desk;
  if (last?.kind === "swipe") {
    const alternatives = last.alternatives.map((each) =>
      each === word ? last.word : each,
    );
    if (shadow.replace(last.word, word))
      desk.last = { kind: "swipe", word, alternatives };
    return;
  }

  const typed = draft.word();
  if (!typed) return;
  if (typed.text === "") desk.counter.word("tapped");
  finishWord(desk, { kept: word, isInsisted: role === "typed" });

  const isFollowed = /^[ .,!?;:]/.test(shadow.read().after ?? "");
  shadow.replace(typed.text, isFollowed ? word : `${word} `);
  if (!isFollowed) desk.last = { kind: "automaticSpace" };
};

/** Returns whether the path made a word. */
export const typeSwipe = (desk: Desk, path: Point[], shift: Shift) => {
  const { before } = desk.shadow.read();
  const gap = /[^-/@#]$/.test(lastToken(before)) ? " " : "";
  const [word, ...alternatives] = new Set(
    desk.language
      .decodeSwipe(path, before + gap)
      .map((each) => shiftWord(each, shift)),
  );
  if (!word) return false;

  correctWord(desk, "");
  finishWord(desk);
  desk.shadow.insert(gap + word);
  desk.last = { kind: "swipe", word, alternatives };
  return true;
};
