import type { Point } from "../language/language";
import { shiftWord, type Shift } from "../text/casing";
import { lastToken } from "../text/words";
import { correctableWord, correctWord } from "./correction";
import { finishWord, type TypingState } from "./typingState";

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
  shift: Shift,
): Suggestion[] => {
  if (typing.last?.kind === "swipe")
    return typing.last.alternatives.slice(0, SLOTS).map(other);
  const word = typing.draft.word();
  if (!word) return [];

  const { words, correction } = typing.language.suggest(word);
  if (word.text === "")
    return [...new Set(words.map((next) => shiftWord(next, shift)))].map(other);

  const coming = correctableWord(typing) && correction;
  const leading: Suggestion[] = [];
  if (coming || (word.text.length > 1 && !words.includes(word.text)))
    leading.push({ word: word.text, role: "typed" });
  if (coming) leading.push({ word: coming, role: "correction" });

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
    const alternatives = last.alternatives.map((each) =>
      each === word ? last.word : each,
    );
    if (editor.replace(last.word, word))
      typing.last = { kind: "swipe", word, alternatives };
    return;
  }

  const typed = draft.word();
  if (!typed) return;
  if (typed.text === "") typing.counter.word("tapped");
  finishWord(typing, { kept: word, isInsisted: role === "typed" });

  const isFollowed = /^[ .,!?;:]/.test(editor.read().after ?? "");
  editor.replace(typed.text, isFollowed ? word : `${word} `);
  if (!isFollowed) typing.last = { kind: "automaticSpace" };
};

/** Returns whether the path made a word. */
export const typeSwipe = (typing: TypingState, path: Point[], shift: Shift) => {
  const { before } = typing.editor.read();
  const gap = /[^-/@#]$/.test(lastToken(before)) ? " " : "";
  const [word, ...alternatives] = new Set(
    typing.language
      .decodeSwipe(path, before + gap)
      .map((each) => shiftWord(each, shift)),
  );
  if (!word) return false;

  correctWord(typing, "");
  finishWord(typing);
  typing.editor.insert(gap + word);
  typing.last = { kind: "swipe", word, alternatives };
  return true;
};
