import type { Clock } from "../system/clock";
import { troubleOf, type CloudTrouble } from "./cloudPlace";
import type { Cycle } from "./context";
import { moveAssets } from "./cycle/assets";
import { isRetryDue, noteFailure, type Setback } from "./failures";

/** Images and files move beside the cycles, with a backoff of their own, so text never waits for them. */
export const createTransfers = (clock: Clock, onNews: () => void) => {
  let running: Promise<void> | null = null;
  let hasNews = false;
  let setback: (Setback & { trouble: CloudTrouble }) | undefined;

  /** True when it leaves news for another cycle to send or report. */
  const run = async (cycle: Cycle) => {
    try {
      const isNews = (await moveAssets(cycle)) || setback !== undefined;
      setback = undefined;
      cycle.faults.resolve("sync.transfer");
      return isNews;
    } catch (error) {
      const failures = (setback?.failures ?? 0) + 1;
      setback = { trouble: troubleOf(error), failures, at: clock.now() };
      await noteFailure(cycle, "sync.transfer");
      return true;
    }
  };

  const start = (cycle: Cycle) => {
    running = run(cycle).then((isNews) => {
      running = null;
      hasNews = isNews;
      if (isNews) onNews();
    });
  };

  /** Waits for the run under way, and answers true once if the last one left news. */
  const finish = async () => {
    await running;
    const answer = hasNews;
    hasNews = false;
    return answer;
  };

  return {
    start,
    finish,
    mayStart: () => !running && isRetryDue(setback, clock.now()),
    endBackoff: () => {
      if (setback) setback.at = 0;
    },
    trouble: () => setback?.trouble,
  };
};
