import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import {
  PAST_PINS,
  type ClipQuery,
  type Cursor,
} from "@jackdaw/common/clips/query";
import type { ClipLibrary } from "@jackdaw/common/history";
import { isBlank } from "@jackdaw/common/search/search";
import type { QueryClient } from "@tanstack/react-query";

// In clips.
/** A history this short is drawn whole, as the free tier's is, so buying Pro only adds rows to it. */
const SHORT_HISTORY = 40;
/** A screenful, so that a search answers quickly. */
export const FIRST_PAGE = 20;
/** Large, since every page that was scrolled past is read again after a change. */
const LATER_PAGE = 200;
/** More would push a newly saved clip off a small screen. */
const FEW_PINS = 3;

const limitOf = (isShort: boolean, after: Cursor | null) => {
  if (isShort) return Number.MAX_SAFE_INTEGER;
  return after ? LATER_PAGE : FIRST_PAGE;
};

export const isFiltered = ({ search, ...filters }: ClipQuery) =>
  Object.values(filters).some(Boolean);

interface HistoryView {
  query: ClipQuery;
  isPro: boolean;
  showsAllPins: boolean;
}

/** Kept until the clips change, so that it does not come between each key and its results. */
const countAll = (library: ClipLibrary, client: QueryClient) =>
  client.query({
    queryKey: [CLIPS_KEY, "all"],
    queryFn: () => library.count(),
    gcTime: Infinity,
  });

export type HistoryPage = Awaited<ReturnType<typeof readPage>>;

export const readPage = async (
  library: ClipLibrary,
  client: QueryClient,
  { query, isPro, showsAllPins }: HistoryView,
  after: Cursor | null,
) => {
  const isShort =
    !isPro || (await countAll(library, client)).visible <= SHORT_HISTORY;
  const isNarrowed = !isBlank(query.search) || isFiltered(query);
  const startsWithPins = !isNarrowed && !after;
  const limitsPins = startsWithPins && !showsAllPins;
  // Asked for together, so that no other work comes between them.
  const [{ clips: pins }, { clips, next }] = await Promise.all([
    startsWithPins
      ? library.list({ pinnedOnly: true }, { limit: FEW_PINS + 1 })
      : { clips: [] },
    library.list(query, {
      after: limitsPins ? PAST_PINS : after,
      limit: limitOf(isShort, after),
    }),
  ]);
  const hasManyPins = pins.length > FEW_PINS;

  return {
    clips: limitsPins ? [...pins.slice(0, FEW_PINS), ...clips] : clips,
    next,
    query,
    isNarrowed,
    isShort,
    hasManyPins,
    hidesPins: hasManyPins && limitsPins,
    /** Null with Pro, which hides nothing. */
    freeCounts: isPro ? null : await library.count(query),
  };
};
