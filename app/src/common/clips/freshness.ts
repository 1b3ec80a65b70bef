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
      isQueued = false;
      // A first load that is under way may have read from before the change.
      await client.cancelQueries({ queryKey });
      await client.invalidateQueries({ queryKey });
    });
  };

  const stops = sources.map((subscribe) => subscribe(refresh));
  return () => stops.forEach((stop) => stop());
};
