import type { Language, Outcome, TypedWord } from "../language/language";
import { plainForm } from "../language/spelling";
import type { FieldEditor } from "../text/fieldEditor";
import type { Counter } from "./counter";
import type { Draft } from "./draft";
import type { Paste } from "./pasting";
import type { Rules } from "./rules";

/** The latest edit, where it changes what the next key does. */
export type LastEdit =
  | { kind: "correction"; word: TypedWord; corrected: string; ending: string }
  | { kind: "swipe"; word: string; alternatives: string[] }
  /** The space that follows a picked suggestion. */
  | { kind: "automaticSpace" }
  | { kind: "space" }
  | { kind: "paste"; paste?: Paste }
  | null;

/** What the typing rules work with during one session. */
export interface TypingState {
  editor: FieldEditor;
  draft: Draft;
  language: Language;
  counter: Pick<Counter, "key" | "word" | "correction">;
  rules: () => Rules;
  last: LastEdit;
  /** Words whose correction was refused. Typing one again insists on it again. */
  insisted: Set<string>;
}

export const wasInsisted = ({ insisted }: TypingState, { text }: TypedWord) =>
  insisted.has(plainForm(text));

export const learn = (
  typing: TypingState,
  word: TypedWord,
  outcome: Outcome,
) => {
  if (outcome.isInsisted) typing.insisted.add(plainForm(word.text));
  if (typing.rules().learns) typing.language.learn(word, outcome);
};

/** Counts and learns the word at the cursor, if the user made it, as the cursor moves on. */
export const finishWord = (typing: TypingState, outcome?: Outcome) => {
  const { draft, last } = typing;
  const isSwiped = last?.kind === "swipe";
  if (isSwiped || draft.isOwn()) {
    const word = draft.word();
    typing.counter.word(isSwiped ? "swiped" : "tapped");
    if (word)
      learn(
        typing,
        word,
        outcome ?? { kept: word.text, isInsisted: wasInsisted(typing, word) },
      );
  }
  draft.clear();
  typing.last = null;
};
