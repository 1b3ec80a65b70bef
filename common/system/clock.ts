export interface Clock {
  /** Milliseconds since 1970, by this device's own clock. */
  now: () => number;
  /** Runs the task once after the delay. Returns a function that cancels it. */
  after: (delayMs: number, task: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after: (delayMs, task) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};
