import type { Clock } from "@jackdaw/common/system/clock";

const FIRST_REPEAT_MS = 450;
const SLOW_REPEAT_MS = 80;
const FAST_REPEAT_MS = 30;
const SLOW_REPEATS = 12;

/** Repeats an action for as long as its key is held, faster after a while. Returns how to stop. */
export const repeatWhileHeld = (clock: Clock, action: () => void) => {
  let repeats = 0;
  const repeat = () => {
    repeats += 1;
    cancel = clock.after(
      repeats < SLOW_REPEATS ? SLOW_REPEAT_MS : FAST_REPEAT_MS,
      repeat,
    );
    action();
  };
  let cancel = clock.after(FIRST_REPEAT_MS, repeat);
  return () => cancel();
};
