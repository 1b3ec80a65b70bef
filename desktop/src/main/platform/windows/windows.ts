import { systemClock } from "@jackdaw/common/system/clock";
import { t } from "@jackdaw/common/translations/translate";
import envPaths from "env-paths";
import { askProgram } from "../askProgram";
import type { Handle } from "../ffi";
import type { Platform } from "../platform";
import { openPolledClipboard } from "../polledClipboard";
import { openWebviewWindow } from "../webviewWindow";
import { listFormats } from "./formats";
import { createHotKeys } from "./hotKey";
import { showTray } from "./notifyIcon";
import { adoptWindow } from "./ownWindow";
import { foregroundTarget, isKeyHeld } from "./pasteTarget";
import { programOf } from "./programs";
import { activate, foregroundWindow, user32 } from "./user32";

const changeCount = user32<() => number>("uint32 GetClipboardSequenceNumber()");
const clipboardOwner = user32<() => Handle>("void *GetClipboardOwner()");

/** The hot key arrives through the window's event loop. */
const HIDDEN_TURN_MS = 20;

const folderDialog = (title: string) => `
  [Console]::OutputEncoding = New-Object Text.UTF8Encoding
  Add-Type -AssemblyName System.Windows.Forms
  $dialog = New-Object Windows.Forms.FolderBrowserDialog
  $dialog.Description = '${title.replaceAll("'", "''")}'
  if ($dialog.ShowDialog() -eq 'OK') { $dialog.SelectedPath }`;

export const open = async (): Promise<Platform> => {
  // WebView2 would otherwise write beside node.exe, where it may not.
  process.env.WEBVIEW2_USER_DATA_FOLDER = envPaths("jackdaw", {
    suffix: "",
  }).cache;
  const content = await import("@crosscopy/clipboard");
  const window = await openWebviewWindow(HIDDEN_TURN_MS);
  const own = adoptWindow(t("desktop.name"));

  return {
    window,
    clipboard: openPolledClipboard(systemClock, {
      content,
      changeCount,
      types: () => listFormats(content),
      sourceApp: () =>
        [foregroundWindow(), clipboardOwner()].map(programOf).join(" "),
    }),
    focusPicker: () => activate(own.handle),
    focusedWindow: foregroundTarget,
    isKeyHeld,
    registerShortcut: createHotKeys(own),
    chooseFolder: (title) =>
      askProgram("powershell.exe", [
        "-NoProfile",
        "-Sta",
        "-Command",
        folderDialog(title),
      ]),
    showTray: (iconPath, menu) => showTray(own, iconPath, menu),
  };
};
