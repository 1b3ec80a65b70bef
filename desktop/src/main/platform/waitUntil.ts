import { setTimeout as sleep } from "node:timers/promises";

const POLL_MS = 2;
const PATIENCE_MS = 1_000;

/** Waits for something that a window system does without saying so. False if it does not happen. */
export const waitUntil = async (isDone: () => boolean | Promise<boolean>) => {
  const deadline = performance.now() + PATIENCE_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline) return false;
    await sleep(POLL_MS);
  }
  return true;
};
