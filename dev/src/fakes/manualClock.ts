import type { Clock } from "@jackdaw/common/system/clock";

/** A clock that moves only when told to. */
export const createManualClock = (start = Date.UTC(2027, 0, 6, 12)) => {
  let now = start;
  const timers = new Set<{ dueAt: number; task: () => void }>();
  const firstDueBy = (time: number) =>
    [...timers]
      .filter(({ dueAt }) => dueAt <= time)
      .sort((a, b) => a.dueAt - b.dueAt)[0];

  const clock: Clock = {
    now: () => now,
    after: (delayMs, task) => {
      const timer = { dueAt: now + delayMs, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  const advance = (ms: number) => {
    const end = now + ms;
    for (let timer = firstDueBy(end); timer; timer = firstDueBy(end)) {
      timers.delete(timer);
      now = Math.max(now, timer.dueAt);
      timer.task();
    }
    now = end;
  };

  return { ...clock, advance };
};
