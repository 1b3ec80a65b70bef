import type { Network } from "@jackdaw/common/system/ports";
import type { System } from "./system";

export const createNetwork = (system: System): Network => ({
  isOnline: () => !system.getState().isAirplaneMode,
  onChange: (listener) =>
    system.subscribe((now, before) => {
      if (now.isAirplaneMode !== before.isAirplaneMode) listener();
    }),
});
