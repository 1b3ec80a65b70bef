import type { ExcerptPart } from "@jackdaw/common/search/excerpt";

/** Up to 2,000 characters, ending where a line does, or else a word, or else anywhere. */
const PASSAGE = /[^]{1,2000}$|[^]{1000,2000}\n|[^]{1000,2000} |[^]{1,2000}/gu;

/** A text in parts that a list can draw one at a time, however long it is. */
export const passagesOf = (text: string) =>
  (text.match(PASSAGE) ?? []).map((passage) => passage.replace(/\r?\n$/, ""));

/** A chip shows so few characters that at most this many may come before its match. */
const LEAD = 10;

export const leadWithMatch = (parts: ExcerptPart[]): ExcerptPart[] => {
  const [first, ...rest] = parts;
  if (!first || first.isMatch || rest.length === 0) return parts;
  if (first.text.length <= LEAD) return parts;

  const lead = Array.from(first.text).slice(-LEAD).join("");
  return [{ ...first, text: `…${lead.replace(/^\S*\s/, "")}` }, ...rest];
};
