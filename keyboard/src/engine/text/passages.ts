import { highlight } from "@jackdaw/common/search/excerpt";

/** Up to 2,000 characters, ending where a line does, or else a word, or else anywhere. */
const PASSAGE = /[^]{1,2000}$|[^]{1000,2000}\n|[^]{1000,2000} |[^]{1,2000}/gu;

/** A text in parts that a list can draw one at a time, however long it is. */
export const passagesOf = (text: string) =>
  (text.match(PASSAGE) ?? []).map((passage) => passage.replace(/\r?\n$/, ""));

// In characters.
/** A chip shows so few that at most this many may come before its match. */
const LEAD = 10;
/** An excerpt's first match, and a chip's worth after it, lie within this many. */
const REACH = 80;

/** The part of an excerpt that fits a chip, in runs that match and runs that do not. */
export const glimpseOfMatch = (excerpt: string, words: readonly string[]) => {
  const parts = highlight(Array.from(excerpt).slice(0, REACH).join(""), words);
  const [first, ...rest] = parts;
  if (!first || first.isMatch || rest.length === 0) return parts;
  if (first.text.length <= LEAD) return parts;

  const lead = Array.from(first.text).slice(-LEAD).join("");
  return [{ ...first, text: `…${lead.replace(/^\S*\s/, "")}` }, ...rest];
};
