import { systemClock } from "@jackdaw/common/system/clock";
import { createSignal } from "@jackdaw/common/system/signal";
import { createPump } from "./pump";
import type { WebView } from "./webView";

/** The window's event loop turns only when Node's asks it to. This is how often, while it shows. */
const SHOWN_TURN_MS = 2;
/** A global shortcut, such as a change of keyboard layout, takes the focus for a moment. */
const FOCUS_GRACE_MS = 200;
/** How long a window that has just been shown may wait for the focus. */
export const FIRST_FOCUS_MS = 5_000;

/** Keeps a web view's event loop turning, and notices when the user leaves it. */
export const createPickerWindow = (view: WebView, hiddenTurnMs: number) => {
  const dismissed = createSignal();
  let isShown = false;
  let isAwaited = false;
  let dismissAt = 0;

  const turn = () => {
    const isWanted = view.turn();
    if (!isShown) return;

    const now = performance.now();
    if (view.hasFocus()) dismissAt = now + FOCUS_GRACE_MS;
    if (!isWanted || now > dismissAt) dismissed.emit();
  };
  const pump = createPump(systemClock, turn, () =>
    isShown || isAwaited ? SHOWN_TURN_MS : hiddenTurnMs,
  );

  /** For work that needs the event loop while the window is hidden, such as a system dialog. */
  const awakeDuring = <Result>(work: Promise<Result>) => {
    isAwaited = true;
    pump.hurry();
    return work.finally(() => (isAwaited = false));
  };

  const setShown = (shouldShow: boolean) => {
    isShown = shouldShow;
    dismissAt = performance.now() + FIRST_FOCUS_MS;
    if (shouldShow) view.show();
    else view.hide();
    pump.hurry();
  };

  return {
    awakeDuring,
    load: (html: string) =>
      awakeDuring(
        new Promise<void>((resolve) => {
          const unsubscribe = view.onMessage(() => {
            unsubscribe();
            resolve();
          });
          view.load(html);
        }),
      ),
    show: () => setShown(true),
    hide: () => setShown(false),
    send: (message: string) => {
      view.send(message);
      pump.hurry();
    },
    onMessage: view.onMessage,
    onDismiss: dismissed.subscribe,
  };
};
