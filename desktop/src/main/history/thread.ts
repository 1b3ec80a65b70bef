// The writer's thread. SQLite blocks whichever thread calls it, and here that delays no copy or key.
import { parentPort, workerData } from "node:worker_threads";
import type { HistorySetup } from "./services";
import { serveWriter } from "./writer";

if (parentPort) await serveWriter(parentPort, workerData as HistorySetup);
