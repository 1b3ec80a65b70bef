import { closeSearchFor, FEW_MATCHES } from "@jackdaw/common/search/close";
import { searchable } from "@jackdaw/common/search/fold";
import { priorityOf } from "@jackdaw/common/search/results";
import {
  GRADED_LENGTH,
  searchFor,
  type Lookup,
  type Search,
} from "@jackdaw/common/search/search";
import type { Faults } from "@jackdaw/common/system/faultLog";
import type { Pace } from "./pace";
import { closeRanking, exactRanking, type Ranking } from "./rankings";
import { narrows, sift } from "./sieve";
import { entryOf, type Entry, type Source, type Sources } from "./sources";
import { gatherVocabulary } from "./vocabulary";

interface ScanContext {
  sources: Sources;
  pace: Pace;
  faults: Faults;
  /** Called when there may be more to show. */
  onProgress: () => Promise<void>;
}

/** Gives what `findAmong` would, with no more than one search file in memory: exact matches, then close ones. */
export const createScan = (
  { sources, pace, faults, onProgress }: ScanContext,
  search: Search,
  limit: number,
) => {
  const exact = exactRanking<Entry>(search, limit);
  let close: Ranking<Entry> | undefined;
  let isPartial = false;
  const vocabulary = gatherVocabulary(search, sources.spellings);
  const hasFew = () => exact.best().length < FEW_MATCHES;
  /** An exact match is no close one. */
  const taken = new Set<string>();

  /** A source that had no line for one query has none for a narrower one. */
  const propose = (source: Source, lookups: Lookup[]) => {
    if (close) return sift(source, lookups);
    const earlier = sources.missingTerms.get(source.id);
    if (
      earlier?.every((was) => search.terms.some((it) => narrows(it, was.text)))
    )
      return [];

    const proposals = sift(source, lookups);
    const takesAnyMatch = exact.best().length < limit;
    if (takesAnyMatch && proposals.length === 0)
      sources.missingTerms.set(source.id, search.terms);
    return proposals;
  };

  /** False once no older clip can win. */
  const searchSource = async (ranking: Ranking<Entry>, source: Source) => {
    const lookups = ranking.lookups(source.bestPriority);
    await pace.rest();
    for (const { index, text } of propose(source, lookups)) {
      if (pace.isDue()) await pace.rest();
      const entry = source.entryAt(index);
      if (entry && !taken.has(entry.key)) ranking.enter(entry, text);
    }
    await pace.rest();
    if (!close && hasFew()) vocabulary.add(source.vocabulary);
    return lookups.length > 0;
  };

  const searchLongTexts = async (ranking: Ranking<Entry>) => {
    for (const long of await sources.longTexts()) {
      const { clip } = long;
      const searchOne = async () => {
        // It may be newer than the results so far, and so win at equal priority.
        const lookups = ranking.lookups(priorityOf(clip) - 1);
        const wantsWords = vocabulary.isWanted && hasFew();
        const known = wantsWords ? await long.vocabulary(pace) : "";
        if (!close) vocabulary.add(() => known);

        const name = searchable(clip.name);
        const words = lookups.flatMap(({ terms, spellings }) => {
          const forms = terms.map((term, at) => [
            ...(long.lacks(term) && name.search(term.pattern) < 0
              ? []
              : [term.text]),
            ...(spellings?.[at] ?? []).filter((it) =>
              known.includes(` ${it} `),
            ),
          ]);
          return forms.every(({ length }) => length > 0) ? forms.flat() : [];
        });
        if (words.length === 0 || taken.has(entryOf(clip).key)) return;

        const sought = close
          ? searchFor([...new Set(words)].join(" "))
          : search;
        const { text, isDeep } = await long.digestFor(sought, pace);
        const depth = "\n".repeat(isDeep ? GRADED_LENGTH : 1);
        ranking.enter(
          entryOf(clip, text || undefined),
          name + depth + searchable(text),
        );
      };
      await faults.watch("tray.read", searchOne());
      await onProgress();
    }
  };

  const searchAll = async (ranking: Ranking<Entry>) => {
    for (const source of sources.shown)
      if (!(await searchSource(ranking, source()))) break;
    await onProgress();

    for await (const source of sources.older()) {
      if (!source) isPartial = true;
      else if (!(await searchSource(ranking, source))) break;
      await onProgress();
    }
    await searchLongTexts(ranking);
  };

  const run = async () => {
    await searchAll(exact);
    if (!hasFew()) return;

    for (const { item } of exact.best()) taken.add(item.key);
    close = closeRanking(
      search,
      closeSearchFor(search, vocabulary.finish(), taken.size > 0),
    );
    await searchAll(close);
  };

  return {
    /** A search that cannot read on ends with what it has. */
    run: async () => {
      const ending = run().then(() => true);
      if (!(await faults.watch("tray.read", ending))) isPartial = true;
    },
    results: () => [...exact.best(), ...(close?.best() ?? [])],
    /** Some older clips could not be searched. */
    isPartial: () => isPartial,
  };
};
