/**
 * The time to put on a change: the device's clock, or just after the latest stamp it has seen.
 * A change made after seeing another therefore wins, however wrong either clock is.
 */
export const nextStamp = (now: number, latestSeen: number) =>
  Math.max(now, latestSeen + 1);
