import type { AppPorts } from "@jackdaw/app/src/common/ports";
import { createSignal } from "@jackdaw/common/system/signal";
import { nodeCrypto } from "@jackdaw/desktop/src/main/storage/nodeCrypto";
import { createManualClock } from "./manualClock";
import { memoryDatabaseFolder } from "./memoryDatabase";
import { createMemoryFolder, memoryFaultLog } from "./memoryFolder";

/** Just the ports that the app uses while it has no screen. */
export const createSleepingPhone = (ports: Partial<AppPorts>) => {
  const onChange = createSignal().subscribe;
  const stored = createMemoryFolder<string>();
  return {
    deviceName: "Phone",
    clock: createManualClock(),
    crypto: nodeCrypto,
    lifecycle: { isActive: () => false, onChange },
    network: { isOnline: () => true, onChange },
    billing: { onChange },
    databaseFolder: memoryDatabaseFolder,
    faults: memoryFaultLog(),
    preferences: { getItem: stored.read, setItem: stored.write },
    assets: createMemoryFolder(),
    handoff: createMemoryFolder<string>(),
    archive: createMemoryFolder<string>(),
    cloudPlaces: [],
    ...ports,
  } as AppPorts;
};
