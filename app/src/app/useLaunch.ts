import { createQueue } from "@jackdaw/common/system/queue";
import { useEffect, useState } from "react";
import { keepClipsFresh } from "../common/clips/freshness";
import type { AppPorts } from "../common/ports";
import { createToasts } from "../common/services/toasts";
import { createQueryClient } from "./createQueryClient";
import { createServices } from "./createServices";

const start = async (ports: AppPorts) => {
  const services = await createServices(ports);
  const toasts = createToasts(ports.clock);
  const queryClient = createQueryClient(toasts);
  const stopRefreshing = keepClipsFresh(queryClient, [
    services.library.onChange,
    services.onTierChange,
  ]);

  const reportUse = () => {
    const { sync, purchases, insights } = services;
    const isActive = ports.lifecycle.isActive();
    sync.setInUse(isActive);
    if (isActive) void purchases.refresh().then(insights.weeklySummary);
  };
  const stopReporting = ports.lifecycle.onChange(reportUse);
  reportUse();

  const stop = () => {
    stopReporting();
    stopRefreshing();
    toasts.dismiss();
    queryClient.clear();
    return services.stop();
  };
  return { services, toasts, queryClient, stop };
};

type Launch =
  Awaited<ReturnType<typeof start>> | { error: unknown; retry: () => void };

/** Runs the services for as long as the app is mounted. Null while they start. */
export const useLaunch = (ports: AppPorts) => {
  const [launch, setLaunch] = useState<Launch | null>(null);
  const [attempt, setAttempt] = useState(0);
  // The database must be closed before the next start opens it.
  const [inTurn] = useState(createQueue);

  useEffect(() => {
    let isCurrent = true;
    const starting = inTurn(() => start(ports)).catch((error: unknown) => ({
      error,
      retry: () => setAttempt(attempt + 1),
    }));
    void starting.then((result) => {
      if (isCurrent) setLaunch(result);
    });

    return () => {
      isCurrent = false;
      setLaunch(null);
      void inTurn(async () => {
        const result = await starting;
        if ("stop" in result) await result.stop();
      });
    };
  }, [ports, attempt, inTurn]);

  return launch;
};
