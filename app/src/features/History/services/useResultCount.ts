import { CLIPS_KEY } from "@jackdaw/app/src/common/clips/freshness";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { HistoryAnswer } from "./answer";

/** Counting costs more than the first page does, so it starts only once that page is drawn. */
export const useResultCount = ({ query, items, hasMore }: HistoryAnswer) => {
  const { library } = useServices();
  const { data } = useQuery({
    queryKey: [CLIPS_KEY, "count", query],
    queryFn: () => library.count(query),
    enabled: hasMore,
    placeholderData: keepPreviousData,
  });
  return hasMore && data ? data.visible : items.length;
};
