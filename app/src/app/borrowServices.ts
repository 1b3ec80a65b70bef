import { createQueue } from "@jackdaw/common/system/tasks";
import type { AppPorts } from "../common/ports";
import { createServices, type Services } from "./createServices";

const createLender = (ports: AppPorts) => {
  // A set must have closed the database before the next one opens it.
  const inTurn = createQueue();
  let running: Services | null = null;
  let borrowers = 0;

  const stopIfIdle = async () => {
    if (borrowers > 0) return;
    const idle = running;
    running = null;
    await idle?.stop();
  };

  return () => {
    borrowers += 1;
    return {
      services: inTurn(async () => (running ??= await createServices(ports))),
      release: () => {
        borrowers -= 1;
        return inTurn(stopIfIdle);
      },
    };
  };
};

const lenders = new WeakMap<AppPorts, ReturnType<typeof createLender>>();

/**
 * The app and its background task share one set of services, which stops when the last borrower
 * lets go. Call `release` once, even if the start failed.
 */
export const borrowServices = (ports: AppPorts) => {
  const lend = lenders.get(ports) ?? createLender(ports);
  lenders.set(ports, lend);
  return lend();
};

/** Runs may overlap, so that a new clip never waits for another run's large file. Never rejects. */
export const runBackgroundSync = async (ports: AppPorts) => {
  const { services, release } = borrowServices(ports);
  const syncing = services.then(({ catchUp }) => catchUp()).finally(release);
  await ports.faults.watch("app.background", syncing);
};
