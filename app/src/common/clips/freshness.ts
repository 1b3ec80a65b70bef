import { createQueue } from "@jackdaw/common/system/queue";
import type { Subscribe } from "@jackdaw/common/system/signal";
import type { QueryClient } from "@tanstack/react-query";

/** Every query whose key starts with this follows the library and the tier. */
export const CLIPS_KEY = "clips";

/** Returns a function that stops it. */
export const keepClipsFresh = (client: QueryClient, sources: Subscribe[]) => {
  const queryKey = [CLIPS_KEY];
  const inTurn = createQueue();
  let isQueued = false;

  const refresh = () => {
    if (isQueued) return;
    isQueued = true;
    void inTurn(async () => {
      // A read that is under way may have missed the change, so it ends first and is then repeated.
      await client.refetchQueries(
        { queryKey, fetchStatus: "fetching" },
        { cancelRefetch: false },
      );
      isQueued = false;
      await client.invalidateQueries({ queryKey });
    });
  };

  const stops = sources.map((subscribe) => subscribe(refresh));
  return () => stops.forEach((stop) => stop());
};
