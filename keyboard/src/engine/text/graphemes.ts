import { splitGraphemes } from "unicode-segmenter/grapheme";

/** The first character as a person sees it: a whole emoji, or a letter with its marks. */
export const firstGrapheme = (text: string) => {
  const [first = ""] = splitGraphemes(text);
  return first;
};

export const lastGrapheme = (text: string) =>
  [...splitGraphemes(text)].pop() ?? "";
