export { SyncBanner } from "./components/SyncBanner";
export { SyncSection } from "./components/SyncSection";
export { useIsSyncing } from "./services/useSyncStatus";
