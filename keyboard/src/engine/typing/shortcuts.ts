import { capitalize } from "../language/spelling";
import { withoutEnd } from "../text/surroundings";
import { firstRun, isCode, lastRun } from "../text/words";
import { moveOn, type TypingState } from "./typingState";

/** A capital carries over, unless the phrase begins with an address or a name such as `iPad`. */
const casedAs = (typed: string, phrase: string) => {
  const start = firstRun(phrase);
  return /^\p{Lu}/u.test(typed) && !isCode(start) && !/\p{Lu}/u.test(start)
    ? capitalize(phrase)
    : phrase;
};

/** The shortcut of a text replacement, if one has just been typed. It need not be a word: `@@`, `;home`. */
export const shortcutAt = (typing: TypingState) => {
  const { editor, draft, language, lessons, rules } = typing;
  const token = editor.token();
  if (!rules().expands || !draft.isBegun() || token === null) return null;

  for (const text of [lastRun(editor.read().before), token]) {
    const phrase = language.phraseFor(text);
    if (phrase && editor.surelyEndsWith(text) && !lessons.wasInsisted(text))
      return { text, phrase: casedAs(text, phrase) };
  }
  return null;
};

/** Backspace takes it back as it does a correction. Returns whether there was a shortcut. */
export const expandShortcut = (typing: TypingState, ending: string) => {
  const shortcut = shortcutAt(typing);
  if (!shortcut) return false;

  const { editor } = typing;
  const { text, phrase } = shortcut;
  const typed = {
    text,
    touches: [],
    context: withoutEnd(editor.read().before, text),
  };
  const start = editor.written() - text.length;
  typing.counter.word("tapped");
  // Neither the shortcut nor its phrase is a word to learn.
  typing.draft.clear();
  moveOn(typing);
  editor.replace(text, phrase + ending);
  typing.last = {
    kind: "correction",
    word: { typed, kept: phrase, start, odds: 0 },
  };
  return true;
};
