import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";

const BUSY_TURN_MS = 1;
/** Long enough for the page to answer a message and redraw. */
const BUSY_FOR_MS = 300;

/** Turns another event loop from Node's: quickly just after `hurry`, and else at the resting pace. */
export const createPump = (
  clock: Clock,
  turn: () => void,
  restingTurnMs: () => number,
) => {
  let busyTurnsLeft = 0;

  const alarm = createAlarm(clock, () => {
    busyTurnsLeft -= 1;
    schedule();
    turn();
  });
  const schedule = () =>
    alarm.ringAfter(busyTurnsLeft > 0 ? BUSY_TURN_MS : restingTurnMs());

  const hurry = () => {
    const wasResting = busyTurnsLeft <= 0;
    busyTurnsLeft = BUSY_FOR_MS / BUSY_TURN_MS;
    if (wasResting) schedule();
  };

  hurry();
  return { hurry };
};
