import type { ClipKind } from "@jackdaw/common/clips/clip";

// FTS5 indexes every run of three characters. Two more forms ride on the same index, so that any
// mix of long words, short words and a kind is answered by one lookup. No word holds whitespace,
// so the forms cannot be mistaken for each other.

/** In " a b c ", the trigram " a " stands for `a`, and "a b" for `ab`. */
export const spaced = (text: string) => ` ${Array.from(text).join(" ")} `;

export const kindGram = (kind: ClipKind) => `\t${kind.slice(0, 2)}`;

/** The index only proposes candidates, so a long query looks up just its first words and letters. */
const MOST_WORDS = 12;
const MOST_LETTERS = 14;

const gramsOf = (word: string) => {
  const letters = Array.from(word).slice(0, MOST_LETTERS);
  if (letters.length === 1) return [spaced(word)];
  if (letters.length === 2) return [spaced(word).trim()];
  return letters
    .slice(2)
    .map((_, start) => letters.slice(start, start + 3).join(""));
};

/** An FTS5 query in which every character is quoted, and so is never syntax. */
export const gramQuery = (
  words: readonly string[],
  kind: ClipKind | undefined,
) =>
  [
    ...new Set(words.slice(0, MOST_WORDS).flatMap(gramsOf)),
    ...(kind ? [kindGram(kind)] : []),
  ]
    .map((gram) => `"${gram.replaceAll('"', '""')}"`)
    .join(" ");
