import type { Network } from "@jackdaw/common/system/ports";
import { createSignal } from "@jackdaw/common/system/signal";
import NetInfo from "@react-native-community/netinfo";

/** Listens for as long as the process lives. */
export const createNetInfoNetwork = (): Network => {
  // NetInfo's own check of the connection would call an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const changed = createSignal();
  let isOnline = true;
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === isOnline) return;
    isOnline = isConnected;
    changed.emit();
  });

  return { isOnline: () => isOnline, onChange: changed.subscribe };
};
