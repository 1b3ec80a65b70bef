import type { TextContext } from "@jackdaw/keyboard/src/contracts/field";

export interface TextState {
  text: string;
  start: number;
  end: number;
}

/** How little, and how late, a system tells its keyboard about a field. */
export interface Reporting {
  describe: (state: TextState) => TextContext;
  reportsInsertions: boolean;
  /** A change is first reported with the text as it was before. */
  startsStale: boolean;
}

/** UTF-16 units to each side of the cursor. */
const REACH = 300;
const SENTENCE_START = /(?<=[.!?] |\n)(?=\S)/;

const nearby = ({ text, start, end }: TextState) => ({
  before: text.slice(Math.max(0, start - REACH), start),
  selected: text.slice(start, end),
  after: text.slice(end, end + REACH),
  hasText: text !== "",
});

const oneSentence = (state: TextState): TextContext => {
  const { before, selected, after, hasText } = nearby(state);
  const [first = "", ...others] = selected.split(SENTENCE_START);
  return {
    before: before ? (before.split(SENTENCE_START).pop() ?? null) : null,
    selected: first + (others.pop() ?? ""),
    after: after ? (after.split(SENTENCE_START)[0] ?? null) : null,
    hasText,
  };
};

export const fieldReporting = {
  ios: { describe: oneSentence, reportsInsertions: false, startsStale: true },
  android: { describe: nearby, reportsInsertions: true, startsStale: false },
} satisfies Record<string, Reporting>;
