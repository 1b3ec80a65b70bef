import { bindShortcut } from "./globalShortcut";
import type { History } from "./history/history";
import { connectPage } from "./picker/page";
import { createPicker } from "./picker/picker";
import { keepDrawn } from "./picker/redraws";
import { createRequests, type RequestPorts } from "./picker/requests";
import { followStatus } from "./picker/status";
import { loadSettings } from "./settings";
import { filePreferences } from "./storage/nodeFolder";
import { watchClipboard } from "./watcher";

interface DesktopPorts extends RequestPorts {
  history: History;
  pageHtml: string;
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
  const page = connectPage(
    platform.window,
    createRequests(ports, parts),
    history.faults,
  );
  const releases = [
    watcher.stop,
    shortcut.release,
    ...keepDrawn(parts, page),
    ...followStatus(parts, page.statusChanged),
  ];
  await platform.window.load(ports.pageHtml);

  const stop = () => {
    for (const release of releases) release();
    return history.core.close();
  };
  return { ...parts, stop };
};
