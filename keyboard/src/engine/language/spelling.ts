import { MAX_WORD_LENGTH } from "./keys";

const LATIN_WORD = /^[a-zß-öø-ž]+(['’][a-zß-öø-ž]*)*$/i;

/** Latin letters and apostrophes. Text with a digit or any other sign is no business of a dictionary. */
export const isWord = (text: string) =>
  text.length <= MAX_WORD_LENGTH && LATIN_WORD.test(text);

/** Equal for spellings that differ only in case or in the style of their apostrophes. */
export const plainForm = (word: string) =>
  word.toLowerCase().replaceAll("’", "'");

export const capitalize = (word: string) =>
  word.charAt(0).toUpperCase() + word.slice(1);

export const hasCapital = (word: string) => word !== word.toLowerCase();

export const isAllCapitals = (word: string) =>
  /\p{Lu}.*\p{Lu}/u.test(word) && word === word.toUpperCase();

/** Gives a word the capitals and apostrophes that the user typed. It keeps capitals of its own. */
export const styleLike = (typed: string, word: string) => {
  const styled = typed.includes("’") ? word.replaceAll("'", "’") : word;
  if (isAllCapitals(typed)) return styled.toUpperCase();
  const startsLikeIPhone = hasCapital(styled.charAt(1));
  return hasCapital(typed.charAt(0)) && !startsLikeIPhone
    ? capitalize(styled)
    : styled;
};
