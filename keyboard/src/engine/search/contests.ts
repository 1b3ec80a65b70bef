import type { CloseSearch, Lookup } from "@jackdaw/common/search/close";
import {
  bestClose,
  closeResult,
  compareExact,
  exactResult,
  MOST_CLOSE_MATCHES,
  type Placed,
  type Result,
} from "@jackdaw/common/search/results";
import type { Grade, Search } from "@jackdaw/common/search/search";

/** Keeps the best results of a scan from new to old, and knows what an older clip needs to join them. */
export interface Contest<Item> {
  /** Takes a clip with its `searchable` text. */
  enter: (item: Item, text: string) => void;
  /** An older clip, on this shelf or a higher one, can win only by one of these. */
  lookups: (shelf: number) => Lookup[];
  best: () => Result<Item>[];
}

/** The sieve cannot tell terms that are near each other from those that are not. */
const LOOSENESS = { asTyped: 0, phrase: 1, near: 2, anywhere: 2 };

const covers = (loose: Grade, strict: Grade) =>
  loose.fit >= strict.fit &&
  LOOSENESS[loose.spread] >= LOOSENESS[strict.spread] &&
  (strict.isLiteral ?? !loose.isLiteral);

export const exactContest = <Item extends Placed>(
  search: Search,
  limit: number,
): Contest<Item> => {
  const graded = search.grades.map((grade) => ({
    ...grade,
    terms: search.sequence,
  }));
  const results: Result<Item>[] = [];

  return {
    enter: (item, text) => {
      const result = exactResult(search, item, text);
      if (!result) return;
      const at = results.findLastIndex((it) => compareExact(it, result) <= 0);
      results.splice(at + 1, 0, result);
      results.splice(limit);
    },
    lookups: (shelf) => {
      const last = results[limit - 1];
      const open = last
        ? graded.slice(0, last.grade + Number(shelf < last.item.shelf))
        : graded;
      return open.filter(
        (grade, at) => !open.slice(at + 1).some((it) => covers(it, grade)),
      );
    },
    best: () => [...results],
  };
};

export const closeContest = <Item extends Placed>(
  search: Search,
  close: CloseSearch,
): Contest<Item> => {
  /** The best of each cost, with each word left out. Their numbers count too. */
  const groups = new Map<string, Result<Item>[]>();
  let best: Result<Item>[] | undefined;
  const bestNow = () => (best ??= bestClose([...groups.values()].flat()));

  /** A lookup for just what was typed would find only the exact matches again. */
  const goesFurther = ({ terms, spellings = [] }: Lookup) =>
    spellings.some(({ length }) => length > 0) ||
    search.terms.some((term) => !terms.includes(term));

  /** The list of lookups that leaves out the same word, or none. */
  const listOf = ({ omitted }: Result<Item>) =>
    close.lookups.find(([first]) =>
      first?.terms.every(({ text }) => text !== omitted),
    );

  /** The highest cost at which a clip from this list can still win. */
  const ceilingOf = (list: Lookup[], shelf: number) => {
    let ceiling = bestNow()[MOST_CLOSE_MATCHES - 1]?.cost ?? Infinity;
    for (const group of groups.values()) {
      const last = group[MOST_CLOSE_MATCHES - 1];
      if (!last || listOf(last) !== list) continue;
      // One word earns a better grade only at a lower cost.
      const hasBestGrade = last.grade === 0 || /^\p{L}+$/u.test(last.query);
      if (hasBestGrade && last.item.shelf <= shelf)
        ceiling = Math.min(ceiling, last.cost - 1);
    }
    return ceiling;
  };

  return {
    enter: (item, text) => {
      const result = closeResult(close, item, text);
      if (!result) return;
      const key = `${result.cost} ${result.omitted ?? ""}`;
      const group = [...(groups.get(key) ?? []), result].sort(compareExact);
      groups.set(key, group.slice(0, MOST_CLOSE_MATCHES));
      best = undefined;
    },
    lookups: (shelf) =>
      close.lookups
        .flatMap((list) => {
          const ceiling = ceilingOf(list, shelf);
          return list.findLast(({ cost }) => cost <= ceiling) ?? [];
        })
        .filter(goesFurther),
    best: bestNow,
  };
};
