import type { Language, Outcome, TypedWord } from "../language/language";
import type { FieldEditor } from "../text/fieldEditor";
import { hasLetterOrDigit } from "../text/marks";
import type { Counter } from "./counter";
import type { Draft } from "./draft";
import type { Lessons } from "./lessons";
import type { Paste } from "./pasting";
import type { RecentWord, RecentWords } from "./recentWords";
import type { Rules } from "./rules";

/** What follows a swiped or picked word. The keyboard spaces it, until the user taps a space. */
export interface Joint {
  typed: string;
  /** As it stands in the field. */
  shown: string;
  /** A picked word brings the next space at once, and a swiped one only when it is needed. */
  isEager: boolean;
}

export interface Swipe {
  kind: "swipe";
  word: TypedWord;
  alternatives: string[];
  /** The marks before it. Its `shown` runs on to the cursor. */
  lead: Joint;
}

/** The latest edit, where it changes what the next key does. */
type LastEdit =
  | { kind: "correction"; word: RecentWord }
  | Swipe
  | { kind: "space" }
  | { kind: "paste"; paste?: Paste }
  | null;

/** What the typing rules work with during one session. */
export interface TypingState {
  editor: FieldEditor;
  draft: Draft;
  recent: RecentWords;
  lessons: Lessons;
  language: Language;
  counter: Pick<Counter, "key" | "word" | "correction">;
  rules: () => Rules;
  last: LastEdit;
  joint: Joint | null;
}

export const followsHyphen = ({ context }: TypedWord) =>
  context.endsWith("-") && hasLetterOrDigit(context.slice(-2));

/** Whether the user made the word at the cursor, and has not yet moved on from it. */
export const isUnfinished = ({ last, draft }: TypingState) =>
  last?.kind === "swipe" || draft.isOwn();

/** Counts and learns the unfinished word. */
export const finishWord = (typing: TypingState, outcome?: Outcome) => {
  const { draft, lessons, last } = typing;
  if (isUnfinished(typing)) {
    const isSwiped = last?.kind === "swipe";
    const word = isSwiped ? last.word : draft.word();
    if (!word || !followsHyphen(word))
      typing.counter.word(isSwiped ? "swiped" : "tapped");
    if (word) {
      const isInsisted = lessons.wasInsisted(word.text);
      lessons.learn(word, outcome ?? { kept: word.text, isInsisted });
    }
    draft.clear();
  }
  typing.last = null;
};

/** Before the cursor jumps, or text comes that the user did not type. What stands there then stays. */
export const moveOn = (typing: TypingState) => {
  typing.draft.dropPrefix();
  finishWord(typing);
  typing.draft.clear();
  typing.recent.clear();
  typing.joint = null;
};
