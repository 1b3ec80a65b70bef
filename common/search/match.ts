import { fold } from "./fold";

/** The distinct folded words of a query, or of a text. Punctuation is part of a word. */
export const wordsOf = (text: string): string[] => [
  ...new Set(fold(text).match(/\S+/g)),
];

/** The matching rule of every search in Jackdaw: each word occurs somewhere, in any order. */
export const hasEveryWord = (foldedText: string, words: readonly string[]) =>
  words.every((word) => foldedText.includes(word));
