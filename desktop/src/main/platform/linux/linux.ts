import { t } from "@jackdaw/common/translations/translate";
import {
  configFolder,
  displayName,
  waylandSocket,
} from "@jackdaw/desktop/src/main/environment";
import { autostartEntry } from "../loginFile";
import { createPickerWindow } from "../pickerWindow";
import type { PasteTarget, Platform } from "../platform";
import { runProgram } from "../runProgram";
import { openWayland } from "../wayland/wayland";
import type { WebView } from "../webView";
import { openX11 } from "../x11/display";
import { showTray } from "./appIndicator";
import { chooseFolder } from "./folderChooser";
import { makeFloating, setProgramName } from "./gtkWindow";

/** Copies and the shortcut arrive on connections of our own, so only the tray waits for a turn. */
const HIDDEN_TURN_MS = 100;

/** A window that the compositor keeps from us. It gets the focus back when the picker hides. */
const OUT_OF_REACH: PasteTarget = { focus: () => true };

/** GNOME lets no Wayland app watch the clipboard, but passes every copy on to XWayland. */
const openDisplay = async () =>
  (waylandSocket === null ? null : await openWayland(waylandSocket)) ??
  openX11(displayName, { isXWayland: waylandSocket !== null });

export const open = async (
  openWebView: () => Promise<WebView>,
): Promise<Platform> => {
  const { gdkBackend, focusOwnWindow, ...display } = await openDisplay().catch(
    (cause: unknown) => {
      throw new Error(t("desktop.start.noDisplay"), { cause });
    },
  );

  process.env.GDK_BACKEND = gdkBackend;
  // A list needs no GPU layers, and they cost 50 MB.
  process.env.WEBKIT_DISABLE_COMPOSITING_MODE = "1";
  setProgramName(t("desktop.name"));

  const window = createPickerWindow(await openWebView(), HIDDEN_TURN_MS);
  const gtkWindow = makeFloating(t("desktop.name"));

  return {
    ...display,
    system: "linux",
    window,
    focusPicker: () => focusOwnWindow(gtkWindow),
    focusedWindow: async () =>
      (await display.focusedWindow()) ??
      (waylandSocket === null ? null : OUT_OF_REACH),
    hasGlobalShortcuts: waylandSocket === null,
    loginItem: (command) => autostartEntry(configFolder, command),
    openLink: (url) => runProgram("xdg-open", [url]),
    chooseFolder: (title) => window.awakeDuring(chooseFolder(title)),
    showTray,
  };
};
