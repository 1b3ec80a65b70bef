import { isLocked } from "@jackdaw/common/clips/tier";
import { faultReport } from "@jackdaw/common/settings/faultReport";
import { t } from "@jackdaw/common/translations/translate";
import manifest from "@jackdaw/desktop/package.json";
import type { Requests } from "@jackdaw/desktop/src/contracts/messages";
import { quote } from "shell-quote";
import { outgoingOf } from "../history/pastedFiles";
import type { Paths } from "../paths";
import { statusOf, type StatusSources } from "./status";

export interface RequestPorts extends Pick<Requests, "picture" | "quit"> {
  paths: Paths;
}

export const createRequests = (
  { paths, picture, quit }: RequestPorts,
  parts: StatusSources,
): Requests => {
  const { history, picker, platform, settings, shortcut, watcher } = parts;
  const { core } = history;

  return {
    status: () => Promise.resolve(statusOf(parts)),
    list: core.list,
    catchUp: watcher.catchUp,
    detail: core.detail,
    picture,
    paste: async (id) => {
      const clip = await core.get(id);
      if (!clip) return "gone";
      if (isLocked(history.isPro(), clip)) return "needsPro";

      const content = await outgoingOf(paths, clip);
      if (!content) return "notHereYet";
      await watcher.put(content);
      return picker.paste(content);
    },
    openLink: platform.openLink,
    pin: core.pin,
    unpin: core.unpin,
    restorePin: core.restorePin,
    setName: ({ id, name }) => core.setName(id, name),
    remove: (ids) => watcher.dropCopiesOf(ids).then(() => core.remove(ids)),
    restore: core.restore,
    prolongUndo: core.prolongUndo,
    clear: (options) => watcher.dropAll().then(() => core.clear(options)),
    dismissSalvageNotice: core.dismissSalvageNotice,
    saveSkipped: watcher.saveSkipped,
    saveErased: watcher.saveErased,
    setPaused: (isPaused) => settings.update({ isPaused }),
    setExcluded: settings.setExcluded,
    setStartAtLogin: parts.login.set,
    setShortcut: shortcut.change,
    copyCommand: () =>
      watcher.put({ kind: "text", text: quote(parts.command) }),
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
    retrySync: core.retrySync,
    copyFaultLog: () => {
      const release = { version: manifest.version, system: process.platform };
      const text = faultReport(history.state.getState().faults, release);
      return watcher.put({ kind: "text", text });
    },
    close: picker.close,
    quit,
  };
};
