import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import type { GlobalShortcut } from "../globalShortcut";
import type { History } from "../history/history";
import type { Settings } from "../settings";
import type { Watcher } from "../watcher";

/** The parts of the program that the picker shows the state of. */
export interface StatusSources {
  history: History;
  settings: Settings;
  watcher: Watcher;
  shortcut: GlobalShortcut;
}

export const statusOf = ({
  history,
  settings,
  shortcut,
  watcher,
}: StatusSources): Status => ({
  ...history.state.getState(),
  ...settings.getState(),
  isShortcutTaken: shortcut.isTaken.getState(),
  skipped: watcher.skipped.getState()?.outcome ?? null,
});

/** Returns the functions that stop following. */
export const followStatus = (
  parts: StatusSources,
  listener: (status: Status) => void,
) =>
  [
    parts.history.state,
    parts.settings,
    parts.shortcut.isTaken,
    parts.watcher.skipped,
  ].map((store) => store.subscribe(() => listener(statusOf(parts))));
