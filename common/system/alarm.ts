import type { Clock } from "./clock";

/** One timer that many callers can ask for. */
export const createAlarm = (clock: Clock, task: () => void) => {
  let timer: { dueAt: number; cancel: () => void } | null = null;
  let isStopped = false;

  const cancel = () => {
    timer?.cancel();
    timer = null;
  };

  const ring = () => {
    timer = null;
    task();
  };

  /** Replaces any earlier request. */
  const ringAfter = (delayMs: number) => {
    if (isStopped) return;
    cancel();
    timer = {
      dueAt: clock.now() + delayMs,
      cancel: clock.after(delayMs, ring),
    };
  };

  /** A request that is due sooner stands. */
  const ringWithin = (delayMs: number) => {
    if (!timer || timer.dueAt > clock.now() + delayMs) ringAfter(delayMs);
  };

  const stop = () => {
    isStopped = true;
    cancel();
  };

  return { ringAfter, ringWithin, cancel, stop };
};
