import type { CloseSearch } from "@jackdaw/common/search/close";
import {
  bestClose,
  closeResult,
  compareExact,
  exactResult,
  MOST_CLOSE_MATCHES,
  type Placed,
  type Result,
} from "@jackdaw/common/search/results";
import {
  exactLookups,
  isPhrase,
  type Grade,
  type Lookup,
  type Search,
} from "@jackdaw/common/search/search";
import { vocabularyOf } from "@jackdaw/common/search/words";

/** Keeps the best results of a scan from new to old, and knows what an older clip needs to join them. */
export interface Ranking<Item> {
  /** Takes a clip with its `searchable` text. */
  enter: (item: Item, text: string) => void;
  /** An older clip, of this priority or a worse one, can win only by one of these. */
  lookups: (priority: number) => Lookup[];
  best: () => Result<Item>[];
}

/** The sieve tells only a phrase from scattered terms. */
const covers = (loose: Grade, strict: Grade) =>
  loose.fit >= strict.fit &&
  (isPhrase(strict.spread) || !isPhrase(loose.spread)) &&
  (strict.isLiteral ?? !loose.isLiteral);

export const exactRanking = <Item extends Placed>(
  search: Search,
  limit: number,
): Ranking<Item> => {
  const graded = exactLookups(search);
  const results: Result<Item>[] = [];

  return {
    enter: (item, text) => {
      const result = exactResult(search, item, text);
      if (!result) return;
      const at = results.findLastIndex((it) => compareExact(it, result) <= 0);
      results.splice(at + 1, 0, result);
      results.splice(limit);
    },
    lookups: (priority) => {
      const last = results[limit - 1];
      const open = last
        ? graded.slice(0, last.grade + Number(priority < last.item.priority))
        : graded;
      return open.filter(
        (grade, at) => !open.slice(at + 1).some((it) => covers(it, grade)),
      );
    },
    best: () => [...results],
  };
};

export const closeRanking = <Item extends Placed>(
  search: Search,
  close: CloseSearch,
): Ranking<Item> => {
  /** The best that lack each word, or none. How many there are counts too. */
  const groups = new Map<string | undefined, Result<Item>[]>();

  /** A lookup for just what was typed would find only the exact matches again. */
  const goesFurther = ({ terms, spellings = [] }: Lookup) =>
    spellings.some(({ length }) => length > 0) ||
    search.terms.some((term) => !terms.includes(term));

  const listWithout = (omitted: string | undefined) =>
    close.lookups.find(([first]) =>
      first?.terms.every(({ text }) => text !== omitted),
    );

  /** The highest cost at which a clip from this list of lookups can still win. */
  const ceilingOf = (list: Lookup[], priority: number) => {
    const [, group] =
      [...groups].find(([it]) => listWithout(it) === list) ?? [];
    const last = group?.[MOST_CLOSE_MATCHES - 1];
    if (!last) return Infinity;

    // One word earns a better grade only at a lower cost.
    const hasBestGrade =
      last.grade === 0 || vocabularyOf(last.query)[0] === last.query;
    return last.cost - Number(hasBestGrade && last.item.priority <= priority);
  };

  return {
    enter: (item, text) => {
      const result = closeResult(close, item, text);
      if (!result) return;
      const { omitted } = result;
      groups.set(omitted, bestClose([...(groups.get(omitted) ?? []), result]));
    },
    lookups: (priority) =>
      close.lookups
        .flatMap((list) => {
          const ceiling = ceilingOf(list, priority);
          return list.findLast(({ cost }) => cost <= ceiling) ?? [];
        })
        .filter(goesFurther),
    best: () => bestClose([...groups.values()].flat()),
  };
};
