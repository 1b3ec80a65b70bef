export interface Clock {
  /** Milliseconds since 1970, by this device's own clock. */
  now: () => number;
  /** Runs the task once after the delay. Returns a function that cancels it. */
  after: (delayMs: number, task: () => void) => () => void;
}

/** A clock outside these dates is taken to be set wrongly. */
export const FIRST_DATE = Date.UTC(2026, 0);
export const LAST_DATE = Date.UTC(2050, 0);

export const systemClock: Clock = {
  now: () => Date.now(),
  after: (delayMs, task) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
