import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { createBackgroundRound } from "../app/backgroundRound";
import type { AppPorts } from "../common/ports";

const TASK = "sync";
/** The shortest that Android allows. Both systems may wait far longer. */
const INTERVAL_MINUTES = 15;

/** Lets clips from other devices reach the keyboard while the app is closed. */
export const registerBackgroundSync = (ports: AppPorts) => {
  const runRound = createBackgroundRound(ports);
  defineTask(TASK, () => runRound().then(() => BackgroundTaskResult.Success));
  return ports.faults.watch(
    "app.background",
    registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  );
};
