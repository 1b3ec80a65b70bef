import { isTerminal } from "../appKinds";
import type { Handle } from "../ffi";
import { formatsOf } from "../linux/formats";
import { x11IdOf } from "../linux/gtkWindow";
import type { PasteTarget } from "../platform";
import { activate, focusedAppWindow, type AppWindow } from "./appWindows";
import { openClipboard } from "./clipboard";
import { connectToX } from "./connection";
import { isKeyHeld, pressChord } from "./keys";
import { createSelectionOwner } from "./selectionOwner";
import { registerShortcut } from "./shortcut";

/** The parts of the platform that an X display provides. */
export const openX11 = async (
  displayName: string,
  options: { isXWayland: boolean },
) => {
  const x = await connectToX(displayName);
  const primary = await createSelectionOwner(x, "PRIMARY");
  const shiftInsert = () => pressChord(x, "Shift", "Insert");

  const targetOf = ({ id, app, instance }: AppWindow): PasteTarget => ({
    app,
    focus: () => activate(x, id),
    pressPaste: async (content) => {
      if (!isTerminal(`${app} ${instance}`))
        return (await pressChord(x, "Ctrl", "V")) || shiftInsert();

      // Terminals pass Ctrl+V to their program. Their Shift+Insert pastes either selection.
      await primary.offer(await formatsOf(content));
      return shiftInsert();
    },
  });

  return {
    gdkBackend: "x11",
    clipboard: await openClipboard(x, options),
    focusOwnWindow: (window: Handle) => activate(x, x11IdOf(window)),
    focusedWindow: async () => {
      const window = await focusedAppWindow(x);
      return window && targetOf(window);
    },
    isKeyHeld: () => isKeyHeld(x),
    registerShortcut,
  };
};
