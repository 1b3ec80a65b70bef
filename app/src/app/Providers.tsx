import type { Faults } from "@jackdaw/common/system/faultLog";
import {
  notifyManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { keepClipsFresh } from "../common/clips/freshness";
import { ServicesContext } from "../common/services/context";
import { announceToasts } from "../common/services/toasts";
import type { Services } from "./createServices";

// By default an answer waits for a timer before it is drawn, which on a phone takes a frame.
notifyManager.setScheduler(queueMicrotask);

/**
 * All data is on the device, so nothing waits for a network or goes stale by itself. An answer that
 * no screen shows is dropped, so that a deleted clip never comes back from the cache.
 */
const createQueryClient = (faults: Faults) =>
  new QueryClient({
    queryCache: new QueryCache({
      onError: (_, { meta }) => {
        if (!meta?.mayFail) faults.record("screen.load");
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: "always" },
    },
  });

/** What is brought up to date whenever the app comes to the front. Returns a function that stops it. */
const followLifecycle = ({
  ports,
  sync,
  purchases,
  insights,
  flags,
}: Services) => {
  const update = () => {
    const isActive = ports.lifecycle.isActive();
    sync.setInUse(isActive);
    if (!isActive) return;

    void purchases.refresh().then(insights.weeklySummary);
    // iOS ends a Live Activity after 8 hours.
    const renewing =
      flags.getState().hasLiveActivity && ports.widgets.setLiveActivity?.(true);
    if (renewing) void ports.faults.watch("liveActivity.renew", renewing);
  };
  update();
  return ports.lifecycle.onChange(update);
};

interface ProvidersProps {
  services: Services;
  children: ReactNode;
}

export const Providers = ({ services, children }: ProvidersProps) => {
  const { toasts } = services;
  const [queryClient] = useState(() =>
    createQueryClient(services.ports.faults),
  );

  useEffect(
    () =>
      keepClipsFresh(queryClient, {
        ...services.library,
        onTierChange: services.onTierChange,
      }),
    [queryClient, services],
  );
  useEffect(() => followLifecycle(services), [services]);
  useEffect(() => announceToasts(toasts), [toasts]);
  useEffect(() => toasts.clear, [toasts]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
};
