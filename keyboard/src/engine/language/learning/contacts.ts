import type { LanguageHost } from "../language";
import { capitalize, isAllCapitals, isWord } from "../spelling";
import { type LearnedWord, MAX_WORDS } from "./learnedWords";

/** Reading an address book is too slow to repeat for every field. */
const REFRESH_MS = 10 * 60_000;
const NAME_PART = /\p{L}[\p{L}'’]*\p{L}/gu;

const wordsOf = (names: readonly string[], now: number): LearnedWord[] => {
  const parts = names
    .flatMap((name) => name.normalize().match(NAME_PART) ?? [])
    .filter(isWord)
    .map((part) =>
      isAllCapitals(part) ? capitalize(part.toLowerCase()) : part,
    );
  return [...new Set(parts)]
    .slice(0, MAX_WORDS)
    .map((word) => ({ word, count: 1, lastUsed: now, source: "contacts" }));
};

/** The words of contacts' names. They stay in memory, and so no file outlives the permission. */
export const createContacts = ({
  clock,
  contactNames,
  faults,
}: LanguageHost) => {
  let words: LearnedWord[] = [];

  return {
    words: () => words,
    forget: () => {
      words = [];
    },
    refresh: async () => {
      const readAt = words[0]?.lastUsed ?? -Infinity;
      if (Math.abs(clock.now() - readAt) < REFRESH_MS) return;
      const names = await faults.watch("keyboard.contacts", contactNames());
      words = wordsOf(names ?? [], clock.now());
    },
  };
};
