import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { ClipQuery, Cursor } from "@jackdaw/common/history/query";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { answerOf, type HistoryPage } from "./answer";

/** A screenful, so that a search answers quickly. */
const FIRST_PAGE = 30;
/** Large, since every page that was scrolled past is read again after a change. */
const LATER_PAGE = 200;

const limitOf = (isPro: boolean, after: Cursor | null) => {
  // The free tier's list is short, and comes whole.
  if (!isPro) return Number.MAX_SAFE_INTEGER;
  return after ? LATER_PAGE : FIRST_PAGE;
};

/** The last answer stays on screen until the next is whole, and only the newest query is ever answered. */
export const useHistory = (query: ClipQuery) => {
  const { library } = useServices();
  const isPro = useIsPro();

  const {
    data: answer,
    isError,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [CLIPS_KEY, "list", query, isPro],
    queryFn: async ({ pageParam: after }): Promise<HistoryPage> => ({
      ...(await library.list(query, { after, limit: limitOf(isPro, after) })),
      query,
      freeCounts: isPro ? null : await library.count(query),
    }),
    initialPageParam: null as Cursor | null,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    select: answerOf,
  });

  // A page cannot load while the list is being read again, so the wish for one is kept until it can.
  const lastId = answer?.items.at(-1)?.clip.id;
  const [reachedId, setReachedId] = useState<string>();
  const isPageDue =
    reachedId === lastId && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (isPageDue) void fetchNextPage();
  }, [isPageDue, lastId, fetchNextPage]);

  const loadMore = useCallback(() => setReachedId(lastId), [lastId]);
  return { answer, isError, refetch, loadMore };
};
