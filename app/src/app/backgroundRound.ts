import { createRerun } from "@jackdaw/common/system/tasks";
import type { AppPorts } from "../common/ports";
import { borrowServices } from "./borrowServices";

/** Returns what runs the app's round without a screen. A burst of requests shares one round. */
export const createBackgroundRound = (ports: AppPorts) => {
  const catchUp = async () => {
    const { services, release } = borrowServices(ports);
    try {
      await (await services).catchUp();
    } finally {
      await release();
    }
  };
  return createRerun(() => ports.faults.watch("app.background", catchUp())).run;
};
