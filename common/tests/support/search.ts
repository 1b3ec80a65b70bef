import { searchable } from "@jackdaw/common/search/fold";
import { highlight } from "@jackdaw/common/search/highlight";
import { findAmong, priorityOf } from "@jackdaw/common/search/results";
import { searchFor } from "@jackdaw/common/search/search";
import fc from "fast-check";

export const marked = (line, query) =>
  highlight(line, query)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");

/** Searches texts or clips, newest first, with no index. A close match has a tilde before it. */
export const find = (query, newestFirst) => {
  const candidates = newestFirst.map((given, age) => {
    const { text = given, pinnedAt = null } = given;
    const byteSize = Buffer.byteLength(text);
    const priority = priorityOf({ kind: "text", byteSize, pinnedAt });
    return { written: text, text: searchable(text), priority, rank: -age };
  });
  return findAmong(searchFor(query), candidates).map(
    ({ item, isClose }) => (isClose ? "~" : "") + item.written,
  );
};

const AWKWARD = [
  ..."abAB 12éÉßs\"'*?[]%_-()^:\\\0\n\t東京가각😀ﬁİΣς\u0301\u200d\uffff\u3000",
  "\ud83d",
];

export const anyCharacter = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 9 },
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
);

const WORDS =
  "cat cats catalog scatter sitter siter the of wi-fi wifi wi don't dont 12 345 12-345 12345 東京 c++";
const word = fc.constantFrom(...WORDS.split(" "));

/** Few words, so that texts and queries meet at every grade. */
export const someWords = (maxLength) =>
  fc
    .array(word, { minLength: 1, maxLength, size: "max" })
    .map((words) => words.join(" "));
