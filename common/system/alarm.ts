import type { Clock } from "./clock";

/** One timer that many callers can ask for. The earliest request stands. */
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

  const ringWithin = (delayMs: number) => {
    const dueAt = clock.now() + delayMs;
    if (isStopped || (timer && timer.dueAt <= dueAt)) return;

    cancel();
    timer = { dueAt, cancel: clock.after(delayMs, ring) };
  };

  const stop = () => {
    isStopped = true;
    cancel();
  };

  return { ringWithin, cancel, stop };
};
