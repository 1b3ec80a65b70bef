import type { Point } from "../language/language";
import { shiftWord, type Shift } from "../text/casing";
import { withoutEnd } from "../text/surroundings";
import { startsWithCapital } from "../text/words";
import { endWord, reconsider } from "./correction";
import { contextOfWord, leadAt, writeWord } from "./spacing";
import type { Swipe, TypingState } from "./typingState";

const writeSwipe = (typing: TypingState, swipe: Swipe) => {
  const shown = writeWord(typing, swipe.lead, swipe.word.text);
  if (shown === null) return;
  typing.last = { ...swipe, lead: { ...swipe.lead, shown } };
  reconsider(typing);
};

/** `I` and `a` cannot be swiped. Only the swipe after `Sam.i` shows that to be no address. */
const partLoneLetter = ({ editor, draft, rules }: TypingState) => {
  const { before } = editor.read();
  const letter = /(?:\w[,;!?]|(?:\w\w|\d)\.)([ia])$/.exec(before)?.[1];
  if (!letter || draft.typed().length < 2) return;
  const context = `${withoutEnd(before, letter)} `;
  const isCapital = startsWithCapital(rules().capitalization, context);
  editor.replace(letter, ` ${isCapital ? letter.toUpperCase() : letter}`);
};

/** Returns whether the path made a word. */
export const typeSwipe = (typing: TypingState, path: Point[], shift: Shift) => {
  const context = contextOfWord(typing);
  const isDomain = /\w@$/.test(context);
  const [text, ...alternatives] = new Set(
    typing.language
      .decodeSwipe(path, context)
      .map((each) => shiftWord(isDomain ? each.toLowerCase() : each, shift)),
  );
  if (!text) return false;

  partLoneLetter(typing);
  const lead = { ...leadAt(typing), isEager: false };
  endWord(typing, "");
  writeSwipe(typing, {
    kind: "swipe",
    word: { text, context, touches: [] },
    alternatives,
    lead,
  });
  return true;
};

/** The swiped word and one of its alternatives change places. */
export const swapSwipe = (typing: TypingState, swipe: Swipe, text: string) =>
  writeSwipe(typing, {
    ...swipe,
    word: { ...swipe.word, text },
    alternatives: swipe.alternatives.map((each) =>
      each === text ? swipe.word.text : each,
    ),
  });

/** Removes the word, if the last edit swiped it. Returns whether it did. */
export const removeSwipe = (typing: TypingState) => {
  const { last, editor } = typing;
  if (last?.kind !== "swipe") return false;
  const shown = withoutEnd(last.lead.shown.trimEnd(), last.word.text);
  if (!editor.replace(last.lead.shown, shown)) return false;
  typing.joint = shown ? { ...last.lead, shown } : null;
  return true;
};
