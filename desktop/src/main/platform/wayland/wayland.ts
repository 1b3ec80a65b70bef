import { t } from "@jackdaw/common/translations/translate";
import { isTerminal } from "../appKinds";
import { formatsOf } from "../linux/formats";
import type { Outgoing, PasteTarget } from "../platform";
import { openClipboard } from "./clipboard";
import { connectToWayland } from "./connection";
import { openDataControl } from "./dataControl";
import { followToplevels, type Toplevel } from "./toplevels";
import { pressChord, VIRTUAL_KEYBOARDS } from "./virtualKeyboard";

/** The parts of the platform that a compositor provides. Null if it keeps the clipboard from us. */
export const openWayland = async (socketPath: string) => {
  const wayland = await connectToWayland(socketPath);
  const control = openDataControl(wayland);
  if (!control) {
    wayland.close();
    return null;
  }

  const toplevels = followToplevels(wayland);
  const clipboard = openClipboard(wayland, control, toplevels);
  // The compositor starts by telling what is on the clipboard, which is no new copy.
  await clipboard.catchUp();

  const pasteInto = async ({ app }: Toplevel, content: Outgoing) => {
    if (!isTerminal(app)) return pressChord(socketPath, "Ctrl+V");
    await control.offer("primary", await formatsOf(content));
    return pressChord(socketPath, "Shift+Insert");
  };

  const targetOf = (window: Toplevel): PasteTarget => ({
    app: window.app,
    focus: () => toplevels.activate(window),
    ...(wayland.has(VIRTUAL_KEYBOARDS) && {
      pressPaste: (content) => pasteInto(window, content),
    }),
  });

  return {
    gdkBackend: "wayland",
    clipboard,
    // One that has only just been shown is not listed yet, and gets the focus by itself.
    focusOwnWindow: async () => {
      const own = toplevels.ofApp(t("desktop.name"));
      return own && toplevels.activate(own);
    },
    focusedWindow: async () => {
      await wayland.sync();
      const window = toplevels.focused();
      return window ? targetOf(window) : null;
    },
    // A window repeats only the keys that went down in it, and each keyboard has its own modifiers.
    isKeyHeld: () => false,
    // There is nothing to register: the user binds a key to our command.
    registerShortcut: () => Promise.resolve(() => undefined),
  };
};
