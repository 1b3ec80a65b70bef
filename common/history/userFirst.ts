import { createAlarm } from "../system/alarm";
import type { Clock } from "../system/clock";

/** Longer than the gap between two keys. */
const LULL_MS = 1_000;

/** Keeps long background work from coming between a key and its results. */
export const putUserFirst = (clock: Clock) => {
  let lull: Promise<void> | undefined;
  let beginLull: (() => void) | undefined;
  const alarm = createAlarm(clock, () => {
    lull = undefined;
    beginLull?.();
  });

  return {
    /** The user is typing a search or copying, and will probably go on. */
    expectUser: () => {
      lull ??= new Promise((resolve) => (beginLull = resolve));
      alarm.ringAfter(LULL_MS);
    },
    /** Long work awaits this between its steps. */
    giveWay: () => Promise.resolve(lull),
  };
};
