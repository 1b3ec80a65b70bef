import publisher from "@jackdaw/common/publisher.json";
import { t } from "@jackdaw/common/translations/translate";
import envPaths from "env-paths";
import { createPickerWindow } from "../pickerWindow";
import type { Platform } from "../platform";
import { askProgram, runProgram } from "../runProgram";
import type { WebView } from "../webView";
import { openClipboard } from "./clipboard";
import { createHotKeys } from "./hotKey";
import { createMessageWindow } from "./messageWindow";
import { showTray } from "./notifyIcon";
import { centreOwnWindow } from "./ownWindow";
import { foregroundTarget, isKeyHeld } from "./pasteTarget";
import { closeOwnConsole, runValue } from "./runValue";
import { activate, foregroundWindow } from "./user32";

/** Copies, the hot key and the tray have a window of their own, and wait for no turn. */
const HIDDEN_TURN_MS = 100;

const folderDialog = (title: string) => `
  [Console]::OutputEncoding = New-Object Text.UTF8Encoding
  Add-Type -AssemblyName System.Windows.Forms
  $dialog = New-Object Windows.Forms.FolderBrowserDialog
  $dialog.Description = '${title.replaceAll("'", "''")}'
  if ($dialog.ShowDialog() -eq 'OK') { $dialog.SelectedPath }`;

export const open = async (
  openWebView: () => Promise<WebView>,
): Promise<Platform> => {
  // WebView2 would otherwise write beside node.exe, where it may not.
  process.env.WEBVIEW2_USER_DATA_FOLDER = envPaths("jackdaw", {
    suffix: "",
  }).cache;
  const view = await openWebView().catch((cause: unknown) => {
    throw new Error(t("desktop.start.noWebView2"), { cause });
  });
  const picker = centreOwnWindow(t("desktop.name"));
  // The window's own answer is no while WebView2, its child, has the keyboard.
  const hasFocus = () => foregroundWindow() === picker;
  const messages = createMessageWindow(publisher.appId);
  closeOwnConsole();

  return {
    system: "windows",
    window: createPickerWindow({ ...view, hasFocus }, HIDDEN_TURN_MS),
    clipboard: openClipboard(messages),
    focusPicker: () => activate(picker),
    focusedWindow: foregroundTarget,
    isKeyHeld,
    hasGlobalShortcuts: true,
    registerShortcut: createHotKeys(messages),
    loginItem: runValue,
    openLink: (url) =>
      runProgram("rundll32", ["url.dll,FileProtocolHandler", url]),
    chooseFolder: (title) =>
      askProgram("powershell.exe", [
        "-NoProfile",
        "-Sta",
        "-Command",
        folderDialog(title),
      ]),
    showTray: (iconPath, menu) => showTray(messages, iconPath, menu),
  };
};
