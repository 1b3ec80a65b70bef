import { useServices } from "@jackdaw/app/src/common/services/context";
import type { SyncStatus } from "@jackdaw/common/sync/status";
import { useStore } from "zustand";

export const useSyncStatus = <Part>(select: (status: SyncStatus) => Part) =>
  useStore(useServices().sync.status, select);

/** False when clips have nowhere to go, so none counts as pending. */
export const useIsSyncing = () =>
  useSyncStatus(({ phase }) => phase !== "off" && phase !== "localOnly");
