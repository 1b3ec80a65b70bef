import { t } from "@jackdaw/common/translations/translate";
import { displayName } from "@jackdaw/desktop/src/main/environment";
import type { Platform } from "../platform";
import { openWebviewWindow } from "../webviewWindow";
import { activate } from "../x11/appWindows";
import { openClipboard } from "../x11/clipboard";
import { connectToX } from "../x11/connection";
import { isKeyHeld } from "../x11/keys";
import { createPasteTargets } from "../x11/pasteTarget";
import { grabShortcut } from "../x11/shortcut";
import { showTray } from "./appIndicator";
import { chooseFolder } from "./folderChooser";
import { makeFloating, setProgramName } from "./gtkWindow";

/** Copies and the shortcut arrive on our own connection to X, so only the tray waits for a turn. */
const HIDDEN_TURN_MS = 100;

export const open = async (): Promise<Platform> => {
  const x = await connectToX(displayName).catch((cause: unknown) => {
    throw new Error(t("desktop.start.noDisplay"), { cause });
  });

  // Under Wayland too the picker is an X window, since only then can it take the focus.
  process.env.GDK_BACKEND = "x11";
  // A list needs no GPU layers, and they cost 50 MB.
  process.env.WEBKIT_DISABLE_COMPOSITING_MODE = "1";
  setProgramName(t("desktop.name"));

  const window = await openWebviewWindow(HIDDEN_TURN_MS);
  const windowId = makeFloating(t("desktop.name"));

  return {
    clipboard: await openClipboard(x),
    window,
    focusPicker: () => activate(x, windowId),
    focusedWindow: await createPasteTargets(x),
    isKeyHeld: () => isKeyHeld(x),
    registerShortcut: (shortcut, onPress) => grabShortcut(x, shortcut, onPress),
    chooseFolder: (title) => window.awakeDuring(chooseFolder(title)),
    showTray,
  };
};
