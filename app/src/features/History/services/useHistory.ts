import { LISTS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useServices } from "@jackdaw/app/src/common/services/context";
import type { ClipQuery, Cursor } from "@jackdaw/common/clips/query";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { answerOf } from "./answer";
import { readPage } from "./page";

/** The last answer stays on screen until the next is whole, and only the newest query is ever answered. */
export const useHistory = (query: ClipQuery, showsAllPins: boolean) => {
  const { library } = useServices();
  const view = { query, showsAllPins, isPro: useIsPro() };
  useEffect(() => library.expectUser(), [library, query]);

  const {
    data: answer,
    isError,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey: [...LISTS_KEY, view],
    queryFn: ({ client, pageParam }) =>
      readPage(library, client, view, pageParam),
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
