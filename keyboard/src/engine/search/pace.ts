import { Refusal } from "@jackdaw/common/system/faultLog";
import { pause } from "@jackdaw/common/system/tasks";

/** Work between two pauses. With the step that ends it, this stays well under a frame. */
const STRETCH_MS = 5;

export type Pace = ReturnType<typeof createPace>;

/** Lets keys through during a search, and ends that search once it is stopped. */
export const createPace = (beforePause: () => void) => {
  let resumedAt = Date.now();
  let isStopped = false;
  const isDue = () => isStopped || Date.now() - resumedAt >= STRETCH_MS;

  return {
    /** For a tight loop, in which even a needless `await` would cost too much. */
    isDue,
    rest: async () => {
      if (!isStopped && isDue()) {
        beforePause();
        await pause();
        resumedAt = Date.now();
      }
      if (isStopped) throw new Refusal("The query has changed");
    },
    stop: () => {
      isStopped = true;
    },
  };
};
