import { createAlarm } from "@jackdaw/common/system/alarm";
import { systemClock } from "@jackdaw/common/system/clock";
import type { Requests } from "../shared/messages";
import { bindShortcut, type GlobalShortcut } from "./globalShortcut";
import type { History } from "./history/history";
import type { Paths } from "./paths";
import { connectPage } from "./picker/page";
import { createPicker, type Picker } from "./picker/picker";
import { createRequests } from "./picker/requests";
import { followStatus } from "./picker/status";
import type { Platform } from "./platform/platform";
import { loadSettings, type Settings } from "./settings";
import { filePreferences } from "./storage/filePreferences";
import { watchClipboard, type Watcher } from "./watcher";

/** How long changes gather before the list is drawn again. */
const REDRAW_MS = { open: 15, hidden: 250 };

export interface DesktopPorts extends Pick<Requests, "thumbnail" | "quit"> {
  paths: Paths;
  platform: Platform;
  history: History;
  pageHtml: string;
}

export interface DesktopParts {
  history: History;
  settings: Settings;
  watcher: Watcher;
  picker: Picker;
  shortcut: GlobalShortcut;
}

/** The one place that joins capture, history, shortcut and picker. */
export const startDesktop = async (ports: DesktopPorts) => {
  const { paths, platform, history } = ports;
  const settings = await loadSettings(filePreferences(paths.preferences));
  const watcher = watchClipboard(
    platform.clipboard,
    history,
    () => settings.getState().isPaused,
  );
  const picker = createPicker(platform);
  const shortcut = await bindShortcut(platform, settings, picker.open);

  const parts = { history, settings, watcher, picker, shortcut };
  const page = connectPage(platform.window, createRequests(ports, parts));
  const redraw = createAlarm(systemClock, page.clipsChanged);
  const releases = [
    redraw.stop,
    watcher.stop,
    shortcut.release,
    picker.onPaneChange(page.paneChanged),
    history.onChange(() =>
      redraw.ringWithin(picker.isOpen() ? REDRAW_MS.open : REDRAW_MS.hidden),
    ),
    ...followStatus(parts, page.statusChanged),
  ];
  await platform.window.load(ports.pageHtml);

  const stop = () => {
    for (const release of releases) release();
    return history.close();
  };
  return { ...parts, stop };
};
