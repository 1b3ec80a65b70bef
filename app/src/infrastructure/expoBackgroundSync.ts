import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { borrowServices } from "../app/borrowServices";
import type { AppPorts } from "../common/ports";

const TASK = "sync";
/** The shortest that Android allows. Both systems may wait far longer. */
const INTERVAL_MINUTES = 15;

/** Lets clips from other devices reach the keyboard while the app is closed. */
export const registerBackgroundSync = (ports: AppPorts) => {
  defineTask(TASK, async () => {
    const { services, release } = borrowServices(ports);
    try {
      await (await services).catchUp();
      return BackgroundTaskResult.Success;
    } catch {
      ports.faults.record("app.background");
      return BackgroundTaskResult.Failed;
    } finally {
      await release();
    }
  });
  return ports.faults.watch(
    "app.background",
    registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  );
};
