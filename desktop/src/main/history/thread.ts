// The core's thread. SQLite blocks whichever thread calls it, and here that delays no copy or key.
import { parentPort, workerData } from "node:worker_threads";
import { serveCore } from "./coreCalls";
import type { HistorySetup } from "./desktopCore";

if (parentPort) await serveCore(parentPort, workerData as HistorySetup);
