import { createAlarm } from "../system/alarm";
import type { Clock } from "../system/clock";
import { createQueue } from "../system/queue";
import { backoffMs } from "./backoff";

export const POLL_MS = 4_000;
/** Gathers a burst of changes into one cycle. */
export const SETTLE_MS = 300;

/** Decides when cycles run. `cycle` resolves to false when it failed, and never rejects. */
export const createSchedule = (
  clock: Clock,
  cycle: () => Promise<boolean>,
  isInUse: () => boolean,
) => {
  const inTurn = createQueue();
  const alarm = createAlarm(clock, () => void runNow());
  let waiting: Promise<void> | null = null;
  let failures = 0;
  let isBackingOff = false;

  /** All who ask while a cycle is running share the next one. */
  const runNow = () =>
    (waiting ??= inTurn(async () => {
      waiting = null;
      alarm.cancel();
      isBackingOff = false;
      failures = (await cycle()) ? 0 : failures + 1;
      isBackingOff = failures > 0;

      if (isBackingOff) {
        alarm.cancel();
        alarm.ringWithin(backoffMs(failures));
      } else if (isInUse()) alarm.ringWithin(POLL_MS);
    }));

  const runSoon = () => {
    if (!isBackingOff) alarm.ringWithin(SETTLE_MS);
  };

  const stop = () => {
    alarm.stop();
    return inTurn(() => Promise.resolve());
  };

  return { runNow, runSoon, stop };
};
