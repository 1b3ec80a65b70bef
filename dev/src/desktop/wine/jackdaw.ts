// Jackdaw's main thread under Wine, which runs neither WebView2 nor better-sqlite3.
// The page and the core stay with the program that starts this one.
import { resolve } from "node:path";
import { systemClock } from "@jackdaw/common/system/clock";
import { createSignal } from "@jackdaw/common/system/signal";
import { t } from "@jackdaw/common/translations/translate";
import { startDesktop } from "@jackdaw/desktop/src/main/desktop";
import { connectHistory } from "@jackdaw/desktop/src/main/history/history";
import type { Port } from "@jackdaw/desktop/src/main/history/threadCalls";
import { prepareDataFolder } from "@jackdaw/desktop/src/main/paths";
import type { Handle } from "@jackdaw/desktop/src/main/platform/ffi";
import type { WebView } from "@jackdaw/desktop/src/main/platform/webView";
import { createMessageWindow } from "@jackdaw/desktop/src/main/platform/windows/messageWindow";
import { user32 } from "@jackdaw/desktop/src/main/platform/windows/user32";
import { open } from "@jackdaw/desktop/src/main/platform/windows/windows";
import { channelsToStarter } from "./channels";

const showWindow = user32<(window: Handle, isShown: number) => number>(
  "int ShowWindow(void *, int)",
);

const emptyWindowFor = (page: Port): WebView => {
  const { handle } = createMessageWindow(t("desktop.name"));
  const received = createSignal<string>();
  page.on("message", (message) => received.emit(String(message)));

  return {
    turn: () => true,
    // As tao answers of a window that hosts WebView2.
    hasFocus: () => false,
    load: () => undefined,
    show: () => showWindow(handle, 1),
    hide: () => showWindow(handle, 0),
    send: (message) => page.postMessage(message),
    onMessage: received.subscribe,
  };
};

const run = async () => {
  const channel = channelsToStarter();
  const view = {
    ...emptyWindowFor(channel("page")),
    load: channel("load").postMessage,
  };
  const platform = await open(() => Promise.resolve(view));
  const { picker } = await startDesktop({
    platform,
    paths: prepareDataFolder(resolve("data")),
    history: await connectHistory(channel("core")),
    command: [process.execPath, "C:\\My apps\\"],
    clock: systemClock,
    pageHtml: "",
    picture: () => Promise.resolve(null),
    quit: () => process.exit(),
  });
  platform.showTray("tray.png", [
    { label: t("desktop.showClips"), run: () => void picker.open() },
  ]);
};

void run();
