import { isForeign, withEvidence } from "../language/foreign";
import { keysOf } from "../language/keys";
import type { Suggestions } from "../language/language";
import { isCode, lastRun } from "../text/words";
import type { WordAtCursor } from "./draft";
import type { RecentWord } from "./recentWords";
import { expandShortcut } from "./shortcuts";
import { finishWord, followsHyphen, type TypingState } from "./typingState";

/** Fewer letters beside a hyphen or an apostrophe are seldom a whole word: `un-`, `sci-fi`, `'em`. */
const SHORTEST_PART = 3;

/** The word at the cursor, if auto-correction may touch it. */
export const correctableWord = ({ draft, rules, lessons }: TypingState) => {
  const word = rules().corrects && draft.isOwn() ? draft.word() : null;
  return word && !lessons.wasInsisted(word.text) ? word : null;
};

/** Nor does a part of a compound take a capital, an apostrophe or a space. */
const fitsCompound = (part: string, correction: string) =>
  part.length >= SHORTEST_PART &&
  keysOf(correction) !== keysOf(part) &&
  !/[ ']/.test(correction);

/** What a correctable word becomes if it ends so, and the odds that its sentence is not English. */
export const assess = (
  { recent, language }: TypingState,
  word: WordAtCursor,
  { correction, cost }: Suggestions,
  ending: string,
) => {
  const odds = withEvidence(
    recent.oddsBefore(word),
    language.foreignness(word, cost),
  );
  const isPart =
    ending === "-" || followsHyphen(word) || word.context.endsWith("'");
  const isCorrected =
    correction &&
    !isForeign(odds) &&
    (!isPart || fitsCompound(word.text, correction));
  return { kept: isCorrected ? correction : word.text, odds };
};

const takeBack = ({ recent }: TypingState, word: RecentWord) =>
  recent.rewrite(word, word.typed.text);

/** Only the next words tell `its` from `it's`. Returns the earlier word that this corrected. */
export const reconsider = (typing: TypingState) => {
  const { recent, lessons, language } = typing;
  let corrected: RecentWord | null = null;
  for (const { word, following } of recent.withFollowing()) {
    const { typed, kept } = word;
    if (lessons.wasInsisted(typed.text) || keysOf(kept) !== keysOf(typed.text))
      continue;
    const meant = language.spellingBefore(typed, following) ?? kept;
    if (meant !== kept && recent.rewrite(word, meant) && meant !== typed.text)
      corrected = word;
  }
  if (corrected) typing.counter.correction();
  return corrected;
};

/** Ends the word at the cursor with this text. It corrects the word, and those that the word explains. */
export const endWord = (typing: TypingState, ending: string) => {
  if (expandShortcut(typing, ending)) return;
  const { editor, recent, lessons, language } = typing;
  const typed = correctableWord(typing);
  if (!typed) {
    finishWord(typing);
    editor.insert(ending);
    return;
  }

  const { kept, odds } = assess(typing, typed, language.suggest(typed), ending);
  const standing = typed.text + typed.quote;
  const word = { typed, kept, odds, start: editor.written() - standing.length };
  finishWord(typing, { kept, isInsisted: false });
  editor.replace(standing, kept + typed.quote + ending);
  recent.add(word);

  if (isForeign(odds)) {
    for (const each of recent.misjudged(word)) {
      if (each.kept !== each.typed.text) takeBack(typing, each);
      else if (!lessons.wasInsisted(each.kept)) lessons.withdraw(each.kept);
    }
    return;
  }

  const earlier = reconsider(typing);
  if (kept !== typed.text) typing.counter.correction();
  const corrected = kept === typed.text ? earlier : word;
  if (corrected) typing.last = { kind: "correction", word: corrected };
};

/** Puts back what was typed, if the last edit corrected it. Returns whether it did. */
export const undoCorrection = (typing: TypingState) => {
  const { last } = typing;
  if (last?.kind !== "correction" || !takeBack(typing, last.word)) return false;
  const { typed } = last.word;
  typing.lessons.learn(typed, { kept: typed.text, isInsisted: true });
  return true;
};

/** `jdoe.` looks like the end of a sentence until the next character shows it to be an address. */
export const spareCode = (typing: TypingState) => {
  const run = lastRun(typing.editor.read().before);
  if (!isCode(run)) return;
  // In `teh,2nd` the word is no part of the code.
  const code = run.split(/[^\w.:@/=-]/).pop() ?? "";
  for (const word of typing.recent.within(code)) takeBack(typing, word);
};
