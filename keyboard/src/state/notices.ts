import { READING_MS, UNDO_MS } from "@jackdaw/common/clips/limits";
import { createAlarm } from "@jackdaw/common/system/alarm";
import type { Clock } from "@jackdaw/common/system/clock";
import type { View } from "./view";

/** Takes each notice down when its time is up. */
export const expireNotices = (view: View, clock: Clock) => {
  const alarm = createAlarm(clock, () => view.setState({ notice: null }));
  const unsubscribe = view.subscribe(({ notice }, previous) => {
    if (notice === previous.notice) return;
    alarm.cancel();
    if (notice) alarm.ringWithin(notice.action ? UNDO_MS : READING_MS);
  });

  return () => {
    unsubscribe();
    alarm.stop();
  };
};
