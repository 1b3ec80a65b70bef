import { isEnglish, isForeign, withEvidence } from "../language/foreign";
import type { Language, TypedWord } from "../language/language";
import type { FieldEditor } from "../text/fieldEditor";
import { LETTERS } from "../text/marks";
import { withoutEnd } from "../text/surroundings";
import { lastSentence, wordsIn } from "../text/words";

/** More than stand in the text that the keyboard remembers. */
const KEPT = 50;
/** Enough to tell a sentence's language. */
const UNTAPPED_WEIGHED = 5;

const WORD = `[${LETTERS}'’]+`;
const NEXT_WORDS = new RegExp(`^ (${WORD}(?: ${WORD})?)[^${LETTERS}]*$`);

export interface RecentWord {
  typed: TypedWord;
  /** As it stands in the field. */
  kept: string;
  /** On the scale of the editor's `written`. */
  start: number;
  /** That its sentence, as far as this word, is in another language. */
  odds: number;
}

const endOf = ({ start, kept }: RecentWord) => start + kept.length;

export type RecentWords = ReturnType<typeof createRecentWords>;

/** The words tapped since the cursor last jumped. What follows one can still change it. */
export const createRecentWords = (editor: FieldEditor, language: Language) => {
  let words: RecentWord[] = [];

  /** Up to the cursor. */
  const textFrom = (place: number) => {
    const { before } = editor.read();
    return before.slice(Math.max(0, before.length - editor.written() + place));
  };

  /** The words that reach into this text, which ends at the cursor. */
  const within = (text: string) =>
    words.filter((word) => endOf(word) > editor.written() - text.length);

  return {
    within,
    add: (word: RecentWord) => {
      words = [...words, word].slice(-KEPT);
    },
    clear: () => {
      words = [];
    },
    /** Lets go of the words that Backspace has reached. */
    dropErased: () => {
      words = words.filter((word) => endOf(word) < editor.written());
    },

    /** Returns whether it could. */
    rewrite: (word: RecentWord, text: string) => {
      const rest = textFrom(endOf(word));
      if (!editor.replace(word.kept + rest, text + rest)) return false;
      for (const later of words.slice(words.indexOf(word) + 1))
        later.start += text.length - word.kept.length;
      word.kept = text;
      return true;
    },

    /** The words that are followed by just one or two more, with only spaces between. */
    withFollowing: () =>
      words.slice(-3).flatMap((word) => {
        const following = NEXT_WORDS.exec(textFrom(endOf(word)))?.[1];
        return following ? { word, following: following.split(" ") } : [];
      }),

    /** The odds of the sentence before the word at the cursor. Words that were not tapped count too. */
    oddsBefore: ({ context }: TypedWord) => {
      const { before } = editor.read();
      const sentence = lastSentence(context);
      const begun = before.slice(context.length);
      const last = within(sentence + begun).at(-1);
      const untapped = last
        ? withoutEnd(textFrom(endOf(last)), begun)
        : sentence;
      return wordsIn(untapped)
        .slice(-UNTAPPED_WEIGHED)
        .map(({ text, start }) =>
          language.foreignness({
            text,
            context: withoutEnd(context, untapped.slice(start)),
          }),
        )
        .reduce(withEvidence, last?.odds ?? 0);
    },

    /** The last word, and those before it that were taken for English for lack of evidence. */
    misjudged: (last: RecentWord) => {
      const sentence = within(
        lastSentence(last.typed.context) + textFrom(last.start),
      );
      const isSettled = ({ odds }: RecentWord) =>
        isEnglish(odds) || isForeign(odds);
      return sentence.slice(sentence.slice(0, -1).findLastIndex(isSettled) + 1);
    },
  };
};
