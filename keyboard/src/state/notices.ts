import { UNDO_MS } from "@jackdaw/common/clips/limits";
import type { Clock } from "@jackdaw/common/system/clock";
import type { View } from "./view";

const PLAIN_NOTICE_MS = 4_000;

/** Takes each notice down when its time is up. */
export const expireNotices = (view: View, clock: Clock) => {
  let cancel: (() => void) | undefined;
  const unsubscribe = view.subscribe(({ notice }, previous) => {
    if (notice === previous.notice) return;
    cancel?.();
    if (!notice) return;
    cancel = clock.after(notice.action ? UNDO_MS : PLAIN_NOTICE_MS, () =>
      view.setState({ notice: null }),
    );
  });

  return () => {
    unsubscribe();
    cancel?.();
  };
};
