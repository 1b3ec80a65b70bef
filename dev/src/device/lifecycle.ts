import type { Lifecycle } from "@jackdaw/app/src/common/ports/system";
import { createSignal } from "@jackdaw/common/system/signal";
import type { Sleep } from "./sleep";

const WINDOW_EVENTS = ["focus", "blur"];

export const createLifecycle = (sleep: Sleep) => {
  const changed = createSignal();
  let isAway = false;

  const lifecycle: Lifecycle = {
    isActive: () =>
      !isAway && !sleep.getState().isAsleep && document.hasFocus(),
    onChange: (listener) => {
      const notify = () => listener();
      const unsubscribe = changed.subscribe(notify);
      WINDOW_EVENTS.forEach((type) => addEventListener(type, notify));
      return () => {
        unsubscribe();
        WINDOW_EVENTS.forEach((type) => removeEventListener(type, notify));
      };
    },
  };

  /** The page shows at once what a phone shows on coming back from Settings or another app. */
  const leaveAndReturn = () => {
    if (sleep.getState().isAsleep) return;
    for (isAway of [true, false]) changed.emit();
  };

  return { ...lifecycle, leaveAndReturn };
};
