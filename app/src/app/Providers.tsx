import { t } from "@jackdaw/common/translations/translate";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { keepClipsFresh } from "../common/clips/freshness";
import { ServicesContext } from "../common/services/context";
import {
  createToasts,
  ToastsContext,
  type Toasts,
} from "../common/services/toasts";
import type { Services } from "./createServices";

/**
 * All data is on the device, so nothing waits for a network or goes stale by itself. An answer that
 * no screen shows is dropped, so that a deleted clip never comes back from the cache.
 */
const createQueryClient = (toasts: Toasts) =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: {
        networkMode: "always",
        onError: () => toasts.show(t("app.failed")),
      },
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

    void Promise.allSettled([
      purchases.refresh().then(insights.weeklySummary),
      // iOS ends a Live Activity after 8 hours.
      flags.getState().hasLiveActivity
        ? ports.widgets.setLiveActivity?.(true)
        : undefined,
    ]);
  };
  update();
  return ports.lifecycle.onChange(update);
};

interface ProvidersProps {
  services: Services;
  children: ReactNode;
}

export const Providers = ({ services, children }: ProvidersProps) => {
  const [toasts] = useState(() => createToasts(services.ports.clock));
  const [queryClient] = useState(() => createQueryClient(toasts));

  useEffect(
    () =>
      keepClipsFresh(queryClient, {
        ...services.library,
        onTierChange: services.onTierChange,
      }),
    [queryClient, services],
  );
  useEffect(() => followLifecycle(services), [services]);
  useEffect(() => toasts.dismiss, [toasts]);

  return (
    <ServicesContext value={services}>
      <ToastsContext value={toasts}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ToastsContext>
    </ServicesContext>
  );
};
