import { createSignal } from "@jackdaw/common/system/signal";
import { t } from "@jackdaw/common/translations/translate";

const WIDTH = 840;
const HEIGHT = 520;

export type WebView = Awaited<ReturnType<typeof openWebView>>;

/** A frameless window on the system's own web view. It starts hidden. */
export const openWebView = async () => {
  const { EventLoop, WebViewBuilder, WindowBuilder } =
    await import("webview-napi");
  const received = createSignal<string>();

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

  return {
    /** Turns the window's event loop once. False when the system asks the window to close. */
    turn: () => loop.runIteration(),
    hasFocus: () => window.isFocused(),
    load: (html: string) => webview.loadHtml(html),
    show: () => {
      window.setVisible(true);
      window.requestFocus();
      webview.focus();
    },
    hide: () => window.setVisible(false),
    send: (message: string) => webview.send(message),
    onMessage: received.subscribe,
  };
};
