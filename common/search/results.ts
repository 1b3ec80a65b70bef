// The order of results.
import { isTextKind, type Clip } from "../clips/clip";
import type { Match } from "../clips/query";
import {
  closeSearchFor,
  FEW_MATCHES,
  type CloseSearch,
  type Reading,
} from "./close";
import { GRADED_LENGTH, searchFor, type Search } from "./search";
import { vocabularyOf } from "./words";

export const MOST_CLOSE_MATCHES = 10;

/** In bytes: up to a few sentences, and up to a page. Anything longer is a document. */
const LENGTHS = [400, 4_000];

/** Among clips that match equally well, a lower shelf comes first: short ones, and of those the pins. */
export const shelfOf = ({
  kind,
  byteSize,
  pinnedAt,
}: Pick<Clip, "kind" | "byteSize" | "pinnedAt">) =>
  2 * LENGTHS.filter((most) => isTextKind(kind) && byteSize > most).length +
  Number(pinnedAt === null);

export interface Placed {
  shelf: number;
  /** Greater for a newer clip. */
  rank: number;
}

export interface Candidate extends Placed {
  /** The clip's `searchable` text. */
  text: string;
}

export interface Result<Item> extends Match, Reading {
  item: Item;
}

export const exactResult = <Item>(
  { query, judge }: Search,
  item: Item,
  text: string,
): Result<Item> | null => {
  const found = judge(text);
  return found && { item, query, grade: found.grade, cost: 0, isClose: false };
};

export const closeResult = <Item>(
  { read }: CloseSearch,
  item: Item,
  text: string,
): Result<Item> | null => {
  const reading = read(text);
  const result = reading && exactResult(searchFor(reading.query), item, text);
  return result && { ...result, ...reading, isClose: true };
};

type Graded = Pick<Result<Placed>, "grade" | "item">;

export const compareExact = (a: Graded, b: Graded) =>
  a.grade - b.grade || a.item.shelf - b.item.shelf || b.item.rank - a.item.rank;

/** The best few. The fewer clips a query finds without some word, the likelier that was the wrong one. */
export const bestClose = <Item extends Placed>(results: Result<Item>[]) => {
  const groupOf = ({ cost, omitted }: Reading) => `${cost} ${omitted ?? ""}`;
  const sizes = new Map<string, number>();
  for (const group of results.map(groupOf))
    sizes.set(group, Math.min((sizes.get(group) ?? 0) + 1, MOST_CLOSE_MATCHES));
  const crowdOf = (result: Reading) => sizes.get(groupOf(result)) ?? 0;

  return [...results]
    .sort(
      (a, b) =>
        a.cost - b.cost || crowdOf(a) - crowdOf(b) || compareExact(a, b),
    )
    .slice(0, MOST_CLOSE_MATCHES);
};

export const vocabularyOfAll = (candidates: readonly Candidate[]) =>
  candidates.flatMap(({ text }) => vocabularyOf(text.slice(0, GRADED_LENGTH)));

/** A whole search of clips that are at hand. An index must give just what this gives. */
export const findAmong = <Item extends Candidate>(
  search: Search,
  candidates: readonly Item[],
) => {
  const exact = candidates
    .flatMap((item) => exactResult(search, item, item.text) ?? [])
    .sort(compareExact);
  if (exact.length >= FEW_MATCHES) return exact;

  const vocabulary = new Set(vocabularyOfAll(candidates));
  const close = closeSearchFor(search, vocabulary, exact.length > 0);
  const others = candidates
    .filter((item) => !exact.some((result) => result.item === item))
    .flatMap((item) => closeResult(close, item, item.text) ?? []);
  return [...exact, ...bestClose(others)];
};
