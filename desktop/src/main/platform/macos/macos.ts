import { systemClock } from "@jackdaw/common/system/clock";
import { askProgram } from "../askProgram";
import type { Platform } from "../platform";
import { openPolledClipboard } from "../polledClipboard";
import { openWebviewWindow } from "../webviewWindow";
import { activateApp, frontmostBundleId, leaveDock } from "./apps";
import { createHotKeys } from "./hotKey";
import { classNamed, method } from "./objc";
import { frontmostTarget, isKeyHeld } from "./pasteTarget";
import { showTray } from "./statusItem";

const pasteboard = method(
  "void *",
  "generalPasteboard",
)(classNamed("NSPasteboard"));
const changeCountOf = method("long", "changeCount");

/** The hot key arrives through the window's event loop. */
const HIDDEN_TURN_MS = 20;

const CHOOSE_FOLDER = `on run {question}
  activate
  return POSIX path of (choose folder with prompt question)
end run`;

export const open = async (): Promise<Platform> => {
  const content = await import("@crosscopy/clipboard");

  const window = await openWebviewWindow(HIDDEN_TURN_MS);

  return {
    // The event loop puts the app in the Dock on its first turn.
    window: { ...window, load: (html) => window.load(html).finally(leaveDock) },
    clipboard: openPolledClipboard(systemClock, {
      content,
      changeCount: () => changeCountOf(pasteboard),
      types: () => Promise.resolve(content.availableFormats()),
      sourceApp: frontmostBundleId,
    }),
    focusPicker: () => activateApp(process.pid),
    focusedWindow: frontmostTarget,
    isKeyHeld,
    registerShortcut: createHotKeys(),
    chooseFolder: (title) =>
      askProgram("osascript", ["-e", CHOOSE_FOLDER, title]),
    showTray,
  };
};
