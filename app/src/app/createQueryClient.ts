import { t } from "@jackdaw/common/translations/translate";
import { QueryClient } from "@tanstack/react-query";
import type { Toasts } from "../common/services/toasts";

/** All data is on the device, so nothing waits for a network or goes stale by itself. */
export const createQueryClient = (toasts: Toasts) =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: {
        networkMode: "always",
        onError: () => toasts.show(t("app.failed")),
      },
    },
  });
