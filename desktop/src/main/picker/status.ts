import type { Status } from "@jackdaw/desktop/src/contracts/messages";
import type { DesktopParts } from "../desktop";

export const statusOf = ({
  history,
  settings,
  shortcut,
  watcher,
}: DesktopParts): Status => ({
  ...history.state.getState(),
  ...settings.getState(),
  isShortcutTaken: shortcut.isTaken.getState(),
  skipped: watcher.skipped.getState()?.outcome ?? null,
});

/** Returns the functions that stop following. */
export const followStatus = (
  parts: DesktopParts,
  listener: (status: Status) => void,
) =>
  [
    parts.history.state,
    parts.settings,
    parts.shortcut.isTaken,
    parts.watcher.skipped,
  ].map((store) => store.subscribe(() => listener(statusOf(parts))));
