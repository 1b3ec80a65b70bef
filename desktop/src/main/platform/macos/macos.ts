import { homedir } from "node:os";
import { systemClock } from "@jackdaw/common/system/clock";
import { launchAgent } from "../loginFile";
import { createPickerWindow } from "../pickerWindow";
import type { Platform } from "../platform";
import { askProgram, runProgram } from "../runProgram";
import type { WebView } from "../webView";
import { activateApp, frontmostApp } from "./apps";
import { openClipboard } from "./clipboard";
import { createHotKeys } from "./hotKey";
import { becomeAccessory, preventAppNap } from "./ownApp";
import { pasteboard } from "./pasteboard";
import { frontmostTarget, isKeyHeld } from "./pasteTarget";
import { showTray } from "./statusItem";

/** The hot key arrives through the window's event loop. */
const HIDDEN_TURN_MS = 20;

const CHOOSE_FOLDER = `on run {question}
  activate
  return POSIX path of (choose folder with prompt question)
end run`;

export const open = async (
  openWebView: () => Promise<WebView>,
): Promise<Platform> => {
  preventAppNap();
  const window = createPickerWindow(await openWebView(), HIDDEN_TURN_MS);

  return {
    system: "macos",
    // The event loop puts the app in the Dock on its first turn.
    window: {
      ...window,
      load: (html) => window.load(html).finally(becomeAccessory),
    },
    clipboard: openClipboard(systemClock, pasteboard, frontmostApp),
    focusPicker: () => activateApp(process.pid),
    focusedWindow: frontmostTarget,
    isKeyHeld,
    hasGlobalShortcuts: true,
    registerShortcut: createHotKeys(),
    loginItem: (command) => launchAgent(homedir(), command),
    openLink: (url) => runProgram("open", [url]),
    chooseFolder: (title) =>
      askProgram("osascript", ["-e", CHOOSE_FOLDER, title]),
    showTray,
  };
};
