import type { ClipQuery, Cursor } from "@jackdaw/common/clips/query";
import type { ClipLibrary } from "@jackdaw/common/history";

// In clips.
/** A history this short is drawn whole, as the free tier's is, so buying Pro only adds rows to it. */
const SHORT_HISTORY = 40;
/** A screenful, so that a search answers quickly. */
const FIRST_PAGE = 30;
/** Large, since every page that was scrolled past is read again after a change. */
const LATER_PAGE = 200;

const limitOf = (isShort: boolean, after: Cursor | null) => {
  if (isShort) return Number.MAX_SAFE_INTEGER;
  return after ? LATER_PAGE : FIRST_PAGE;
};

export type HistoryPage = Awaited<ReturnType<typeof readPage>>;

export const readPage = async (
  library: ClipLibrary,
  isPro: boolean,
  query: ClipQuery,
  after: Cursor | null,
) => {
  const isShort = !isPro || (await library.count()).visible <= SHORT_HISTORY;
  return {
    ...(await library.list(query, { after, limit: limitOf(isShort, after) })),
    query,
    isShort,
    /** Null with Pro, which hides nothing. */
    freeCounts: isPro ? null : await library.count(query),
  };
};
