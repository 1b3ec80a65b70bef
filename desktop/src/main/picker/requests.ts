import { isLocked } from "@jackdaw/common/clips/tier";
import { faultReport } from "@jackdaw/common/settings/faultReport";
import { t } from "@jackdaw/common/translations/translate";
import manifest from "@jackdaw/desktop/package.json";
import type { Requests } from "@jackdaw/desktop/src/contracts/messages";
import { outgoingOf } from "../history/pastedFiles";
import type { Paths } from "../paths";
import type { Platform } from "../platform/platform";
import type { Picker } from "./picker";
import { statusOf, type StatusSources } from "./status";

export interface RequestPorts extends Pick<Requests, "thumbnail" | "quit"> {
  paths: Paths;
  platform: Platform;
}

export const createRequests = (
  { paths, platform, thumbnail, quit }: RequestPorts,
  parts: StatusSources & { picker: Picker },
): Requests => {
  const { history, picker, settings, shortcut, watcher } = parts;
  const { core } = history;

  return {
    status: () => Promise.resolve(statusOf(parts)),
    list: core.list,
    thumbnail,
    paste: async (id) => {
      const clip = await core.get(id);
      if (!clip) return "gone";
      if (isLocked(history.isPro(), clip)) return "needsPro";

      const content = await outgoingOf(paths, clip);
      if (!content) return "notHereYet";
      await watcher.put(content);
      return picker.paste(content);
    },
    pin: core.pin,
    unpin: core.unpin,
    restorePin: core.restorePin,
    remove: core.remove,
    restore: core.restore,
    prolongUndo: core.prolongUndo,
    clear: core.clear,
    dismissSalvageNotice: core.dismissSalvageNotice,
    saveAnyway: watcher.saveAnyway,
    setPaused: (isPaused) => settings.update({ isPaused }),
    setShortcut: shortcut.change,
    setSyncOn: core.setSyncOn,
    chooseSyncFolder: async () => {
      // The picker stays on top of other windows, and would cover the dialog.
      await picker.close();
      const path = await platform.chooseFolder(
        t("desktop.settings.folderDialog"),
      );
      await picker.open("settings");
      if (path !== null) await core.setSyncFolder(path);
    },
    acceptSyncStore: core.acceptSyncStore,
    copyFaultLog: () => {
      const release = { version: manifest.version, system: process.platform };
      const text = faultReport(history.state.getState().faults, release);
      return watcher.put({ kind: "text", text });
    },
    close: picker.close,
    quit,
  };
};
