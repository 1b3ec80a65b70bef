import { searchable } from "./fold";
import type { Search } from "./search";
import { nearnessOf } from "./spread";
import { bestOccurrence } from "./term";

// In characters.
const PASSAGE_LENGTH = 4096;
/** How far to look for a space, so that a passage starts and ends between words. */
const LONGEST_WORD = 64;

const spaceFrom = (text: string, at: number) =>
  at + Math.max(0, text.slice(at, at + LONGEST_WORD).search(/\s/));

/**
 * Takes a text of any length in slices, and keeps only the passages that match best. Those make a
 * short text that matches as the whole does, and can be judged and excerpted in its place.
 */
export const createDigest = (search: Search, goodEnoughGrade = 0) => {
  const { characters: reach } = nearnessOf(search.sequence);
  const overlap = reach + LONGEST_WORD;
  // It keeps the words of two passages from being near each other.
  const between = " ".repeat(reach + 1);
  const criterion = (scoreOf: (text: string) => number | undefined) => ({
    scoreOf,
    best: { score: Infinity, passage: "", place: 0 },
  });
  const criteria = [
    criterion((text) => search.judge(text)?.grade),
    ...search.terms.map((term) =>
      criterion((text) => bestOccurrence(text, term)?.fit),
    ),
  ];
  let unread = "";
  let place = 0;
  let isSettled = false;

  const kept = () => {
    const winners = criteria
      .map(({ best }) => best)
      .sort((a, b) => a.place - b.place);
    return [...new Set(winners.map(({ passage }) => passage))].join(between);
  };

  /** The passage is kept with what follows it, so that a match at its end has its context. */
  const weigh = (end: number) => {
    const text = searchable(unread.slice(0, end));
    const passage = unread.slice(0, spaceFrom(unread, end + overlap));
    place += 1;
    let hasWon = false;
    for (const entry of criteria) {
      const score = entry.best.score > 0 ? entry.scoreOf(text) : undefined;
      if (score === undefined || score >= entry.best.score) continue;
      entry.best = { score, passage, place };
      hasWon = true;
    }
    if (hasWon)
      isSettled =
        (search.judge(searchable(kept()))?.grade ?? Infinity) <=
        goodEnoughGrade;
  };

  return {
    /** Returns true once no further slice can make a difference. */
    add: (slice: string) => {
      if (!isSettled) unread += slice;
      while (!isSettled && unread.length > PASSAGE_LENGTH + 2 * overlap) {
        weigh(spaceFrom(unread, PASSAGE_LENGTH));
        unread = unread.slice(spaceFrom(unread, PASSAGE_LENGTH - overlap));
      }
      return isSettled;
    },
    finish: () => {
      if (!isSettled) weigh(unread.length);
      return kept();
    },
  };
};
