import type { ClipPage } from "@jackdaw/common/clips/query";
import type { Subscribe } from "@jackdaw/common/system/signal";
import { createRerun } from "@jackdaw/common/system/tasks";
import type { InfiniteData, QueryClient } from "@tanstack/react-query";

/** Every query whose key starts with this follows the library and the tier. */
export const CLIPS_KEY = "clips";

/** The start of the key of each query that holds pages of rows. */
export const LISTS_KEY = [CLIPS_KEY, "list"];

interface ChangeSources {
  onChange: Subscribe;
  onTierChange: Subscribe;
  onSyncState: Subscribe<string[]>;
}

const showsAny = (client: QueryClient, ids: ReadonlySet<string>) =>
  client
    .getQueriesData<InfiniteData<ClipPage>>({ queryKey: LISTS_KEY })
    .flatMap(([, list]) => list?.pages ?? [])
    .some(({ clips }) => clips.some(({ id }) => ids.has(id)));

/** Returns a function that stops it. */
export const keepClipsFresh = (client: QueryClient, sources: ChangeSources) => {
  const queryKey = [CLIPS_KEY];
  // A read that is under way may have missed the change, so it ends first and is then repeated.
  const endReads = () =>
    client.refetchQueries(
      { queryKey, fetchStatus: "fetching" },
      { cancelRefetch: false },
    );
  const refreshing = createRerun(() => client.invalidateQueries({ queryKey }));
  const refreshIf = (isNeeded: () => boolean) =>
    void endReads().then(() => (isNeeded() ? refreshing.run() : undefined));
  const refresh = () => refreshIf(() => true);

  const stops = [
    sources.onChange(refresh),
    sources.onTierChange(refresh),
    sources.onSyncState((ids) =>
      refreshIf(() => showsAny(client, new Set(ids))),
    ),
  ];
  return () => stops.forEach((stop) => stop());
};
