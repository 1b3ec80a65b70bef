// What the two FTS5 tables are given for an entry. To forget it they must be given the same again,
// so any change here needs a migration that has every entry indexed anew.
import { GRADED_LENGTH } from "@jackdaw/common/search/search";
import {
  compoundsIn,
  vocabularyOf,
  withoutGaps,
  wordsIn,
} from "@jackdaw/common/search/words";
import { piecesOf } from "@jackdaw/common/system/slices";
import { pause } from "@jackdaw/common/system/tasks";
import { sql, type SQL } from "drizzle-orm";
import type { SearchEntry } from "../tables";
import { HUGE_TAG, markTags } from "./tags";

/** As much text as a phone works through in about one frame. */
const PIECE_LENGTH = 65_536;

/** In characters. A longer text repeats its pairs of letters so often that listing them is shorter. */
const LONGEST_SPACED_WHOLE = 500;

/** Megabytes would keep the database busy for seconds, so only their distinct trigrams go in. */
const LONGEST_INDEXED_WHOLE = 262_144;

// A row id rises with the priority and falls with the rank, so FTS5 gives clips of one grade in the
// order of results, and nothing is sorted. It is too large for a JavaScript number.
export const rowIdOf = (priority: SQL, rank: SQL) =>
  sql`((${priority}) + 1 << 53) - (${rank})`;
export const rankOf = (rowId: SQL) => sql`(-${rowId} & (1 << 53) - 1)`;

/** In " a b c ", the trigram " a " stands for `a`, and "a b" for `ab`. */
export const spaced = (text: string) => ` ${Array.from(text).join(" ")} `;

/** Marked, so that a word's beginning does not find it. */
export const compoundToken = (compound: string) => `\uf8ff${compound}`;

/** Works through a text a piece at a time, so that a long one holds no touch up. */
export const mapPieces = async <Part>(
  text: string,
  map: (piece: string) => Part,
) => {
  const parts: Part[] = [];
  for (const piece of piecesOf(text, PIECE_LENGTH)) {
    if (parts.length > 0) await pause();
    parts.push(map(piece));
  }
  return parts;
};

const spacedPairs = async (text: string) => {
  if (text.length <= LONGEST_SPACED_WHOLE) return spaced(text);

  const followers = new Map<string, Set<string>>();
  let last = new Set<string>();
  await mapPieces(text, (piece) => {
    for (const letter of piece) {
      last.add(letter);
      last = followers.get(letter) ?? new Set();
      if (last.size === 0) followers.set(letter, last);
    }
  });
  return [...followers]
    .flatMap(([letter, next]) =>
      [...next].map((other) => spaced(letter + other)),
    )
    .join("");
};

const distinctTrigrams = async (text: string) => {
  const trigrams = new Set<string>();
  let [first, second] = ["", ""];
  await mapPieces(text, (piece) => {
    for (const third of piece) {
      trigrams.add(first + second + third);
      first = second;
      second = third;
    }
  });
  return [...trigrams].join("\n");
};

const letterTokens = async (text: string) => {
  const all = (await mapPieces(text, withoutGaps)).join("");
  const letters =
    all.length > LONGEST_INDEXED_WHOLE
      ? HUGE_TAG + (await distinctTrigrams(all))
      : all;
  return `${letters}\n${await spacedPairs(letters)}`;
};

export const tokensOf = async ({ text, tags }: SearchEntry) => {
  const marks = new Set((await mapPieces(text, markTags)).flat());
  const allTags = spaced(tags + [...marks].join(""));
  const opening = text.slice(0, GRADED_LENGTH);
  const compounds = [...new Set(compoundsIn(opening))].map(compoundToken);

  return {
    words: wordsIn(opening).concat(compounds).join(" ") + allTags,
    letters: (await letterTokens(text)) + allTags,
    vocabulary: vocabularyOf(opening),
  };
};
