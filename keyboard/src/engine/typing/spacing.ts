// Whoever taps every word taps the spaces too. Around a swiped or picked one, the keyboard puts them.
import { gapBetween, hasLetterOrDigit, LETTERS, spaced } from "../text/marks";
import { withoutEnd } from "../text/surroundings";
import type { Joint, TypingState } from "./typingState";

// These stand in for what has yet to come. After an apostrophe, a letter goes on with the word.
const ANY_WORD = "word";
const ANY_LETTER = "s";

const UP_TO_MARKS = new RegExp(`^.*[\\s\\d${LETTERS}]`, "s");

const textBefore = ({ editor }: TypingState, { shown }: Joint) =>
  withoutEnd(editor.read().before, shown);

/** The joint, while only marks have been typed in it. */
const openJoint = ({ joint, editor }: TypingState) =>
  joint && !hasLetterOrDigit(joint.typed) && editor.surelyEndsWith(joint.shown)
    ? joint
    : null;

/** The marks that stand between the last word and one that is swiped or picked now. */
export const leadAt = (typing: TypingState): Joint => {
  const marks = typing.draft.typed().replace(UP_TO_MARKS, "");
  return openJoint(typing) ?? { typed: marks, shown: marks, isEager: false };
};

const contextOf = (typing: TypingState, lead: Joint, coming: string) => {
  const before = textBefore(typing, lead);
  return withoutEnd(before + spaced(before, lead.typed + coming), coming);
};

/** The text that would stand before a word that is swiped or picked now. */
export const contextOfWord = (typing: TypingState) =>
  contextOf(typing, leadAt(typing), ANY_WORD);

export const contextOfLetter = (typing: TypingState) => {
  const joint = openJoint(typing);
  return joint
    ? contextOf(typing, joint, ANY_LETTER)
    : typing.editor.read().before;
};

const spaceAfter = (
  { editor }: TypingState,
  text: string,
  isEager: boolean,
) => {
  const [restOfLine] = (editor.read().after ?? "").split("\n", 1);
  return gapBetween(text, restOfLine || (isEager ? ANY_LETTER : ""));
};

/** Writes a whole word with the marks that lead up to it, and begins a joint. Returns what it wrote. */
export const writeWord = (typing: TypingState, lead: Joint, word: string) => {
  const before = textBefore(typing, lead);
  const text = spaced(before, lead.typed + word);
  const space = spaceAfter(typing, before + text, lead.isEager);
  if (!typing.editor.replace(lead.shown, text + space)) return null;

  typing.draft.clear();
  typing.joint = { typed: "", shown: space, isEager: lead.isEager };
  return text + space;
};

/** Adds a key's text to the joint, and spaces that anew. Returns whether there was one. */
export const extendJoint = (typing: TypingState, key: string) => {
  const { joint, editor } = typing;
  typing.joint = null;
  if (!joint) return false;

  const before = textBefore(typing, joint);
  const typed = joint.typed + key;
  const text = spaced(before, typed);
  // An eager space moves behind the marks that take none before them.
  const isEager = joint.isEager && text === typed;
  const shown = hasLetterOrDigit(typed)
    ? text
    : text + spaceAfter(typing, before + text, isEager);
  if (!editor.replace(joint.shown, shown)) return false;

  if (key.trim()) typing.joint = { ...joint, typed, shown };
  return true;
};

/** Backspace over a space of the keyboard's own leaves the spacing to the user. */
export const shortenJoint = (typing: TypingState, units: number) => {
  const { joint } = typing;
  typing.joint = null;
  if (!joint?.typed || joint.typed !== joint.shown) return;
  const typed = joint.typed.slice(0, -units);
  typing.joint = { ...joint, typed, shown: typed };
};
