import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import { quote } from "shell-quote";
import type { Watcher } from "../capture/watcher";
import type { GlobalShortcut } from "../globalShortcut";
import type { RemoteHistory } from "../history/history";
import type { LoginSwitch } from "../loginSwitch";
import type { Platform } from "../platform/platform";
import type { Settings } from "../settings";
import type { Picker } from "./picker";

/** The parts of the program that the picker shows the state of. */
export interface StatusSources {
  platform: Platform;
  /** What starts this Jackdaw, or opens its picker if it runs. */
  command: string[];
  history: RemoteHistory;
  settings: Settings;
  watcher: Watcher;
  shortcut: GlobalShortcut;
  login: LoginSwitch;
  picker: Picker;
}

export const statusOf = (parts: StatusSources): Status => {
  const { platform, watcher } = parts;
  const target = parts.picker.visit.getState()?.target;

  return {
    ...parts.history.state.getState(),
    ...parts.settings.getState(),
    system: platform.system,
    isShortcutTaken:
      platform.hasGlobalShortcuts && parts.shortcut.isTaken.getState(),
    commandToBind: platform.hasGlobalShortcuts ? null : quote(parts.command),
    startsAtLogin: parts.login.isOn.getState(),
    targetApp: target?.app,
    canOnlyCopy: Boolean(target && !target.pressPaste),
    skipped: watcher.skipped.getState()?.outcome ?? null,
    hasErasedText: watcher.erasedText.getState() !== null,
    waitingCopies: watcher.waiting.getState().length,
  };
};

/** Returns the functions that stop following. */
export const followStatus = (
  parts: StatusSources,
  listener: (status: Status) => void,
) =>
  [
    parts.history.state,
    parts.settings,
    parts.shortcut.isTaken,
    parts.login.isOn,
    parts.picker.visit,
    parts.watcher.skipped,
    parts.watcher.erasedText,
    parts.watcher.waiting,
  ].map((store) => store.subscribe(() => listener(statusOf(parts))));
