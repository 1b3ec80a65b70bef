import {
  asOneLine,
  spacedVocabulary,
} from "@jackdaw/common/handoff/searchFile";
import { createDigest } from "@jackdaw/common/search/digest";
import { searchable } from "@jackdaw/common/search/fold";
import {
  GRADED_LENGTH,
  searchFor,
  type Search,
} from "@jackdaw/common/search/search";
import type { Term } from "@jackdaw/common/search/term";
import {
  piecesOf,
  WINDOW_OVERLAP,
  windowsOf,
  type Slices,
} from "@jackdaw/common/system/slices";
import type { Pace } from "./pace";
import { exactRanking } from "./rankings";
import { narrows, sift } from "./sieve";

/** In characters: as much as a phone digests in a few milliseconds. */
const PIECE_LENGTH = 4_096;

const ANY_PLACE = { priority: 0, rank: 0 };

/** How well the windows so far have matched the query, and each of its terms. */
const keepRecords = (search: Search) => {
  const parts = search.terms.map(({ typed }) => searchFor(typed));
  const rankings = (parts.length > 1 ? [search, ...parts] : [search]).map(
    (it) => exactRanking(it, 1),
  );

  const areBeatenBy = (text: string) => {
    const source = { lines: asOneLine(text), vocabulary: () => "" };
    const won = rankings.filter(({ lookups, enter, best }) => {
      const [record] = best();
      if (sift(source, lookups(0)).length > 0) enter(ANY_PLACE, text);
      return best()[0] !== record;
    });
    return won.length > 0;
  };
  const haveEveryTerm = () =>
    rankings.slice(-parts.length).every(({ best }) => best().length > 0);

  return { areBeatenBy, haveEveryTerm };
};

export type LongSearch = ReturnType<typeof createLongSearch>;

/** Searches one long text, a window at a time, and keeps none of it. */
export const createLongSearch = (read: () => Slices) => {
  /** How many windows from the start lack each word. */
  const absences = new Map<string, number>();
  const absenceOf = (term: Term) =>
    Math.max(
      0,
      ...Array.from(absences, ([word, count]) =>
        narrows(term, word) ? count : 0,
      ),
    );
  const noteAbsence = (terms: Term[], count: number) => {
    for (const term of terms)
      absences.set(term.text, Math.max(count, absenceOf(term)));
  };
  let vocabulary: string | undefined;

  /** The passages that match best, as one short text, and whether some lie too deep to be graded. */
  const digestFor = async (search: Search, pace: Pace) => {
    const digest = createDigest(search);
    const records = keepRecords(search);
    const skipped = Math.min(...search.terms.map(absenceOf));
    let unseen = search.terms;
    let [passed, depth, isDeep] = [0, 0, false];

    const isSettledBy = async (window: string) => {
      const text = searchable(window);
      unseen = unseen.filter(({ pattern }) => text.search(pattern) < 0);
      noteAbsence(unseen, passed);
      if (!records.areBeatenBy(text)) return false;

      isDeep = depth > GRADED_LENGTH;
      for (const piece of piecesOf(`${window}\n`, PIECE_LENGTH)) {
        await pace.rest();
        if (digest.add(piece)) return true;
      }
      return false;
    };

    for await (const window of windowsOf(read())) {
      await pace.rest();
      const hasBestGrade = depth > GRADED_LENGTH && records.haveEveryTerm();
      if (hasBestGrade || (passed++ >= skipped && (await isSettledBy(window))))
        return { text: digest.finish(), isDeep };
      depth += window.length - WINDOW_OVERLAP;
    }
    noteAbsence(unseen, Infinity);
    return { text: digest.finish(), isDeep };
  };

  const readVocabulary = async (pace: Pace) => {
    const words = new Set<string>();
    let length = 0;
    for await (const window of windowsOf(read())) {
      await pace.rest();
      for (const word of spacedVocabulary(searchable(window)).split(" "))
        words.add(word);
      if ((length += window.length) > GRADED_LENGTH) break;
    }
    return `${[...words].join(" ")} `;
  };

  return {
    lacks: (term: Term) => absenceOf(term) === Infinity,
    digestFor,
    vocabulary: async (pace: Pace) =>
      (vocabulary ??= await readVocabulary(pace)),
  };
};
