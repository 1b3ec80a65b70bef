import { createAlarm } from "../system/alarm";
import type { Clock } from "../system/clock";
import { createRerun } from "../system/tasks";
import { backoffMs } from "./failures";

export const POLL_MS = 4_000;
/** Gathers a burst of changes into one cycle. */
export const SETTLE_MS = 300;

/** Decides when cycles run. `cycle` resolves to false when it failed, and never rejects. */
export const createSchedule = (
  clock: Clock,
  cycle: () => Promise<boolean>,
  isInUse: () => boolean,
) => {
  const alarm = createAlarm(clock, () => void cycles.run());
  let failures = 0;
  let isBackingOff = false;

  const cycles = createRerun(async () => {
    alarm.cancel();
    isBackingOff = false;
    failures = (await cycle()) ? 0 : failures + 1;
    isBackingOff = failures > 0;

    if (isBackingOff) alarm.ringAfter(backoffMs(failures));
    else if (isInUse()) alarm.ringWithin(POLL_MS);
  });

  const runSoon = () => {
    if (!isBackingOff) alarm.ringWithin(SETTLE_MS);
  };

  const stop = () => {
    alarm.stop();
    return cycles.finished();
  };

  return { runNow: cycles.run, runSoon, stop };
};
