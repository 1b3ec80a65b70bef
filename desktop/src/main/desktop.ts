import type { Clock } from "@jackdaw/common/system/clock";
import { createSaver } from "./capture/saver";
import { watchClipboard } from "./capture/watcher";
import { bindShortcut } from "./globalShortcut";
import { loadLoginSwitch } from "./loginSwitch";
import { connectPage } from "./picker/page";
import { createPicker } from "./picker/picker";
import { keepDrawn } from "./picker/redraws";
import { createRequests, type RequestPorts } from "./picker/requests";
import { followStatus, type StatusSources } from "./picker/status";
import { loadSettings } from "./settings";
import { filePreferences } from "./storage/nodeFolder";

interface DesktopPorts
  extends
    RequestPorts,
    Pick<StatusSources, "platform" | "history" | "command"> {
  clock: Clock;
  pageHtml: string;
}

/** The one place that joins capture, history, shortcut and picker. */
export const startDesktop = async (ports: DesktopPorts) => {
  const { paths, platform, history, command, clock } = ports;
  const { clipboard, system } = platform;
  const settings = await loadSettings(
    filePreferences(paths.preferences),
    system,
  );
  const saver = createSaver(history, paths.unsaved, clock);
  const watcher = watchClipboard({
    clipboard,
    history,
    saver,
    settings,
    clock,
  });
  const login = await loadLoginSwitch(platform.loginItem(command));
  const picker = createPicker(platform);
  const shortcut = await bindShortcut(platform, settings, picker.open);

  const parts = {
    platform,
    command,
    history,
    settings,
    watcher,
    picker,
    shortcut,
    login,
  };
  const page = connectPage(
    platform.window,
    createRequests(ports, parts),
    history.faults,
  );
  const releases = [
    shortcut.release,
    picker.onPaneChange((pane) => {
      if (pane)
        void history.faults.watch("picker.request", history.core.retrySync());
    }),
    ...keepDrawn(parts, page),
    ...followStatus(parts, page.statusChanged),
  ];
  await platform.window.load(ports.pageHtml);

  const stop = async () => {
    for (const release of releases) release();
    await watcher.stop();
    await history.core.close();
  };
  return { ...parts, stop };
};
