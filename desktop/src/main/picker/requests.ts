import { isLocked } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import type { Requests } from "@jackdaw/desktop/src/contracts/messages";
import type { DesktopParts, DesktopPorts } from "../desktop";
import { outgoingOf } from "../history/pastedFiles";
import { statusOf } from "./status";

export const createRequests = (
  { paths, platform, thumbnail, quit }: DesktopPorts,
  parts: DesktopParts,
): Requests => {
  const { history, picker, settings, shortcut, watcher } = parts;
  const { writer } = history;

  return {
    status: () => Promise.resolve(statusOf(parts)),
    list: history.list,
    thumbnail,
    paste: async (id) => {
      const clip = await history.get(id);
      if (!clip) return "gone";
      if (isLocked(history.isPro(), clip)) return "needsPro";

      const content = await outgoingOf(paths, clip);
      if (!content) return "notHereYet";
      await watcher.put(content);
      return picker.paste(content);
    },
    pin: writer.pin,
    unpin: writer.unpin,
    restorePin: ({ id, pinnedAt }) => writer.restorePin(id, pinnedAt),
    remove: writer.remove,
    restore: writer.restore,
    clear: writer.clear,
    saveAnyway: watcher.saveAnyway,
    setPaused: (isPaused) => settings.update({ isPaused }),
    setShortcut: shortcut.change,
    setSyncOn: writer.setSyncOn,
    chooseSyncFolder: async () => {
      // The picker stays on top of other windows, and would cover the dialog.
      await picker.close();
      const path = await platform.chooseFolder(
        t("desktop.settings.folderDialog"),
      );
      await picker.open("settings");
      if (path !== null) await writer.setSyncFolder(path);
    },
    acceptSyncStore: writer.acceptSyncStore,
    close: picker.close,
    quit,
  };
};
