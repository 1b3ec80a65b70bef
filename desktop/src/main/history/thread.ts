// The core's thread. SQLite blocks whichever thread calls it, and here that delays no copy or key.
import { parentPort, workerData } from "node:worker_threads";
import { onceThereIsRoom } from "../storage/fullDisk";
import { serveCore } from "./coreCalls";
import type { HistorySetup } from "./desktopCore";

const port = parentPort;
if (port)
  await onceThereIsRoom(() => serveCore(port, workerData as HistorySetup));
