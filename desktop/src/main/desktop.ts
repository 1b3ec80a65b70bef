import type { Requests } from "../contracts/messages";
import { bindShortcut, type GlobalShortcut } from "./globalShortcut";
import type { History } from "./history/history";
import type { Paths } from "./paths";
import { connectPage } from "./picker/page";
import { createPicker, type Picker } from "./picker/picker";
import { keepDrawn } from "./picker/redraws";
import { createRequests } from "./picker/requests";
import { followStatus } from "./picker/status";
import type { Platform } from "./platform/platform";
import { loadSettings, type Settings } from "./settings";
import { filePreferences } from "./storage/filePreferences";
import { watchClipboard, type Watcher } from "./watcher";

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
  const releases = [
    watcher.stop,
    shortcut.release,
    ...keepDrawn(parts, page),
    ...followStatus(parts, page.statusChanged),
  ];
  await platform.window.load(ports.pageHtml);

  const stop = () => {
    for (const release of releases) release();
    return history.close();
  };
  return { ...parts, stop };
};
