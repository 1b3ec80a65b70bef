import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppRegistry } from "react-native";
import { runBackgroundSync } from "../app/borrowServices";
import type { AppPorts } from "../common/ports";

const TASK = "sync";
/** The shortest that Android allows. Both systems may wait far longer. */
const INTERVAL_MINUTES = 15;

/** Lets clips from other devices reach the keyboard while the app is closed. */
export const registerBackgroundSync = (ports: AppPorts) => {
  const runSync = () => runBackgroundSync(ports);
  defineTask(TASK, () => runSync().then(() => BackgroundTaskResult.Success));
  // Android's keyboard starts this one. An app that is in front keeps up by itself.
  AppRegistry.registerHeadlessTask("backgroundSync", () => async () => {
    if (!ports.lifecycle.isActive()) await runSync();
  });
  return ports.faults.watch(
    "app.background",
    registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  );
};
