import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { createQueue, createRerun } from "@jackdaw/common/system/tasks";
import type { Listing } from "@jackdaw/desktop/src/contracts/messages";
import { create } from "zustand";
import { main } from "./main";

/** A little more than the window shows. Each further load doubles the list. */
const FIRST_ROWS = 9;
/** Keys that come closer together than this were queued, and one search serves them all. */
const KEY_GAP_MS = 8;

interface Query {
  search: string;
  limit: number;
}

interface List {
  query: Query;
  /** The latest answer, with what was asked and when. */
  listing: (Listing & { query: Query; at: number }) | null;
  hasFailed: boolean;
  highlightedId: string | undefined;
}

export const useList = create<List>(() => ({
  query: { search: "", limit: FIRST_ROWS },
  listing: null,
  hasFailed: false,
  highlightedId: undefined,
}));

/** The rows on show are still those of an earlier search. */
let isSearching = true;
/** Settles once the last copy before this visit is in the history. */
let caughtUp: Promise<unknown> = Promise.resolve();

const highlightedIndex = ({ listing, highlightedId }: List) =>
  listing?.rows.findIndex(({ id }) => id === highlightedId) ?? 0;

const rowNear = (rows: ClipSummary[], index: number) =>
  rows[Math.max(0, Math.min(index, rows.length - 1))];

const newestOf = (rows: ClipSummary[]) =>
  rows.toSorted((a, b) => b.createdAt - a.createdAt)[0];

/** The highlight stays on its clip, or passes to the one that takes its place. */
const rowToHighlight = (rows: ClipSummary[], before: List) => {
  if (isSearching) return before.query.search ? rows[0] : newestOf(rows);
  return (
    rows.find(({ id }) => id === before.highlightedId) ??
    rowNear(rows, highlightedIndex(before))
  );
};

const load = async () => {
  const { query } = useList.getState();
  const isWanted = () => query === useList.getState().query;
  if (query.search)
    await new Promise((resolve) => setTimeout(resolve, KEY_GAP_MS));
  await caughtUp;
  const listing = isWanted() && (await main.list(query));
  if (!listing || !isWanted()) return;

  useList.setState((before) => ({
    listing: {
      ...listing,
      query,
      at: Date.now(),
    },
    hasFailed: false,
    highlightedId: rowToHighlight(listing.rows, before)?.id,
  }));
  isSearching = false;
};

/** Asks once at a time, so that quick typing or a burst of copies builds up no backlog. */
const loading = createRerun(() =>
  load().catch(() => useList.setState({ listing: null, hasFailed: true })),
);

export const refresh = () => void loading.run();

export const setSearch = (search: string) => {
  isSearching = true;
  useList.setState({ query: { search, limit: FIRST_ROWS } });
  refresh();
};

/** The list on show was drawn while hidden, so keys wait until it has the very last copy too. */
export const startVisit = () => {
  caughtUp = main.catchUp().catch(() => undefined);
  setSearch("");
};

export const loadMore = () => {
  const { query, listing } = useList.getState();
  if (listing?.query !== query || !listing.hasMore) return;
  useList.setState({ query: { ...query, limit: query.limit * 2 } });
  refresh();
};

const inTurn = createQueue();

/** A key acts on the list for the search that was typed before it, and never on any other. */
const onceSettled = <Result>(act: (list: List) => Result | Promise<Result>) => {
  const { search } = useList.getState().query;
  return inTurn(async () => {
    if (isSearching) await loading.finished();
    const list = useList.getState();
    return list.query.search === search ? act(list) : undefined;
  });
};

/** The row at this place, or else the highlighted one. */
export const settledRow = (place?: number) =>
  onceSettled((list) => list.listing?.rows[place ?? highlightedIndex(list)]);

export const highlightRow = ({ id }: ClipSummary) =>
  useList.setState({ highlightedId: id });

export const moveHighlight = (steps: number) =>
  onceSettled(async (before) => {
    const loaded = before.listing?.rows.length ?? 0;
    if (highlightedIndex(before) + steps >= loaded) loadMore();
    await loading.finished();
    useList.setState((list) => ({
      highlightedId: rowNear(
        list.listing?.rows ?? [],
        highlightedIndex(list) + steps,
      )?.id,
    }));
  });
