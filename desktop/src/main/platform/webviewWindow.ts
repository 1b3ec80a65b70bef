import { systemClock } from "@jackdaw/common/system/clock";
import { createSignal } from "@jackdaw/common/system/signal";
import { t } from "@jackdaw/common/translations/translate";
import { createPump } from "./pump";

const WIDTH = 600;
const HEIGHT = 520;

/** The window's event loop turns only when Node's asks it to. This is how often, while it shows. */
const SHOWN_TURN_MS = 2;
/** A global shortcut, such as a change of keyboard layout, takes the focus for a moment. */
const FOCUS_GRACE_MS = 200;
/** How long a window that has just been shown may wait for the focus. */
const FIRST_FOCUS_MS = 5_000;

/** A frameless window on the system's own web view. It starts hidden. */
export const openWebviewWindow = async (hiddenTurnMs: number) => {
  const { EventLoop, WebViewBuilder, WindowBuilder } =
    await import("webview-napi");
  const received = createSignal<string>();
  const dismissed = createSignal();

  const loop = new EventLoop();
  const window = new WindowBuilder()
    .withTitle(t("desktop.name"))
    .withInnerSize(WIDTH, HEIGHT)
    .withResizable(false)
    .withDecorated(false)
    .withAlwaysOnTop(true)
    .withVisible(false)
    .build(loop);
  const webview = new WebViewBuilder()
    .withWidth(WIDTH)
    .withHeight(HEIGHT)
    .withIncognito(true)
    .withDevtools(false)
    .withIpcHandler((_error, message) => received.emit(message))
    .buildOnWindow(window, "picker");
  window.setVisible(false);

  let isShown = false;
  let isAwaited = false;
  let dismissAt = 0;

  const turn = () => {
    const isWanted = loop.runIteration();
    if (!isShown) return;

    const now = performance.now();
    if (window.isFocused()) dismissAt = now + FOCUS_GRACE_MS;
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
    window.setVisible(shouldShow);
    pump.hurry();
  };

  return {
    awakeDuring,
    load: (html: string) =>
      awakeDuring(
        new Promise<void>((resolve) => {
          const unsubscribe = received.subscribe(() => {
            unsubscribe();
            resolve();
          });
          webview.loadHtml(html);
        }),
      ),
    show: () => {
      setShown(true);
      window.requestFocus();
      webview.focus();
    },
    hide: () => setShown(false),
    send: (message: string) => {
      webview.send(message);
      pump.hurry();
    },
    onMessage: received.subscribe,
    onDismiss: dismissed.subscribe,
  };
};
