import { keysOf } from "../language/keys";
import type { Language, Outcome, TypedWord } from "../language/language";
import { plainForm } from "../language/spelling";
import type { Surroundings } from "../text/surroundings";
import { firstRun, lastRun, wordsIn } from "../text/words";
import type { Rules } from "./rules";

interface Lesson extends Outcome {
  /** It counts as a use of one of the user's own words. */
  isCounted: boolean;
}

const keysIn = (text: string) => wordsIn(text).map(({ text }) => keysOf(text));

const timesIn = ({ before, selected, after }: Surroundings, keys: string) =>
  keysIn(before + selected + (after ?? "")).filter((each) => each === keys)
    .length;

export type Lessons = ReturnType<typeof createLessons>;

/** What this session's words have taught. Only a word that stays counts, so each can be withdrawn. */
export const createLessons = (language: Language, rules: () => Rules) => {
  let lessons: Lesson[] = [];

  const latestFor = (word: string) =>
    lessons.findLast(({ kept }) => keysOf(kept) === keysOf(word));

  const withdraw = (word: string) => {
    const lesson = latestFor(word);
    lessons = lessons.filter((other) => other !== lesson);
    if (lesson?.isCounted) language.unlearn(lesson.kept, 1);
  };

  return {
    withdraw,

    learn: (word: TypedWord, outcome: Outcome) => {
      const isCounted = rules().learns && language.learn(word, outcome);
      if (isCounted || outcome.isInsisted)
        lessons.push({ ...outcome, isCounted });
    },

    /** Whether its correction was refused. Typing it again insists on it again. */
    wasInsisted: (word: string) =>
      lessons.some(
        ({ kept, isInsisted }) =>
          isInsisted && plainForm(kept) === plainForm(word),
      ),

    /** Withdraws the words at the cursor that an edit removed or changed. */
    review: (was: Surroundings, now: Surroundings) => {
      if (lessons.length === 0) return;
      const { before, selected, after } = was;
      const touched = lastRun(before) + selected + firstRun(after ?? "");
      for (const keys of [...new Set(keysIn(touched))].filter(latestFor)) {
        const lost = timesIn(was, keys) - timesIn(now, keys);
        for (let time = 0; time < lost; time++) withdraw(keys);
      }
    },

    forget: (word: string) => {
      lessons = lessons.filter(({ kept }) => keysOf(kept) !== keysOf(word));
      language.unlearn(word, Infinity);
    },
  };
};
