/** Lets waiting touches, timers and frames through. */
export const pause = () => new Promise((resolve) => setTimeout(resolve));

export type Queue = ReturnType<typeof createQueue>;

/** Runs tasks one at a time, in the order given. A failure reaches only its own caller. */
export const createQueue = () => {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
};

/** A task that never overlaps itself. All who ask for it during a run share one more run. */
export const createRerun = (task: () => Promise<unknown>) => {
  const inTurn = createQueue();
  let next: Promise<void> | null = null;

  return {
    run: () =>
      (next ??= inTurn(async () => {
        next = null;
        await task();
      })),
    isAskedAgain: () => next !== null,
    /** Waits for the runs asked for so far, and asks for none. */
    finished: () => inTurn(() => Promise.resolve()),
  };
};
