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
import type { Span } from "./term";
import { vocabularyOf } from "./words";

export const MOST_CLOSE_MATCHES = 10;

/** In bytes: up to a few sentences, and up to a page. Anything longer is a document. */
const LENGTHS = [400, 4_000];

/** Orders the clips that match equally well, from 0: short ones first, and of those the pins. */
export const priorityOf = ({
  kind,
  byteSize,
  pinnedAt,
}: Pick<Clip, "kind" | "byteSize" | "pinnedAt">) =>
  2 * LENGTHS.filter((most) => isTextKind(kind) && byteSize > most).length +
  Number(pinnedAt === null);

export interface Placed {
  priority: number;
  /** Greater for a newer clip. */
  rank: number;
}

export interface Candidate extends Placed {
  /** The clip's `searchable` text. */
  text: string;
}

export interface Result<Item> extends Match, Reading {
  item: Item;
  /** Where its searchable text earns the grade. */
  spans: Span[];
}

export const exactResult = <Item>(
  { query, judge }: Search,
  item: Item,
  text: string,
): Result<Item> | null => {
  const found = judge(text);
  return found && { item, query, ...found, cost: 0, isClose: false };
};

/** For each length. The longer a clip, the likelier it holds scattered words by chance. */
const SCATTER_COSTS = [0, 2, 6];

export const closeResult = <Item extends Placed>(
  { read }: CloseSearch,
  item: Item,
  text: string,
): Result<Item> | null => {
  const reading = read(text);
  if (!reading) return null;

  const search = searchFor(reading.query);
  const result = exactResult(search, item, text);
  if (!result) return null;

  const isScattered =
    search.terms.length > 1 &&
    search.grades[result.grade]?.spread === "anywhere";
  const doubt = isScattered
    ? (SCATTER_COSTS[Math.floor(item.priority / 2)] ?? 0)
    : 0;
  return { ...result, ...reading, cost: reading.cost + doubt, isClose: true };
};

type Graded = Pick<Result<Placed>, "grade" | "item">;

export const compareExact = (a: Graded, b: Graded) =>
  a.grade - b.grade ||
  a.item.priority - b.item.priority ||
  b.item.rank - a.item.rank;

/** The best few. The fewer clips a query finds without some word, the likelier that was the wrong one. */
export const bestClose = <Item extends Placed>(results: Result<Item>[]) => {
  const crowds = new Map<string | undefined, number>();
  for (const { omitted } of results) {
    if (omitted) crowds.set(omitted, (crowds.get(omitted) ?? 0) + 1);
  }
  const doubtOf = ({ cost, omitted }: Reading) =>
    cost + Math.log2(Math.min(crowds.get(omitted) ?? 1, MOST_CLOSE_MATCHES));

  return [...results]
    .sort((a, b) => doubtOf(a) - doubtOf(b) || compareExact(a, b))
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
