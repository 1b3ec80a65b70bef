import * as z from "zod/mini";
import { hasCapital, isWord, plainForm } from "../spelling";

export const learnedWordSchema = z.object({
  word: z.string().check(z.refine(isWord)),
  count: z.int().check(z.gte(1)),
  /** Milliseconds since 1970. */
  lastUsed: z.number(),
  source: z.enum(["typed", "contacts"]),
});

export type LearnedWord = z.infer<typeof learnedWordSchema>;

/** Words kept from each source. */
export const MAX_WORDS = 1500;
/** A word typed once may be a slip that went unnoticed. */
const USES_TO_LEARN = 2;

export const isLearned = ({ count, source }: LearnedWord) =>
  source === "contacts" || count >= USES_TO_LEARN;

const entryFor = (words: readonly LearnedWord[], word: string) => {
  const form = plainForm(word);
  return words.find(
    (other) =>
      other.word.length === word.length && plainForm(other.word) === form,
  );
};

export const withoutUses = (
  words: readonly LearnedWord[],
  word: string,
  uses: number,
) => {
  const entry = entryFor(words, word);
  return words
    .map((each) =>
      each === entry ? { ...each, count: each.count - uses } : each,
    )
    .filter(({ count }) => count > 0);
};

/** Counts a use. When there is no room, the word unused for longest goes, one not yet learned first. */
export const withUse = (
  words: readonly LearnedWord[],
  word: string,
  now: number,
): LearnedWord[] => {
  const earlier = entryFor(words, word);
  const others = words.filter((other) => other !== earlier);
  if (others.length >= MAX_WORDS)
    others.splice(
      Math.max(
        0,
        others.findIndex((other) => !isLearned(other)),
      ),
      1,
    );
  return [
    ...others,
    {
      // One use in lower case shows that a capital was only the start of a sentence.
      word: earlier && hasCapital(word) ? earlier.word : word,
      count: (earlier?.count ?? 0) + 1,
      lastUsed: now,
      source: "typed",
    },
  ];
};
