import type { PasteTarget } from "../platform";

import type { XConnection } from "./connection";
import { offerOf } from "./formats";
import { keycodesOf, pressTogether } from "./keys";
import { createSelectionOwner } from "./selectionOwner";
import { activate, focusedAppWindow, type AppWindow } from "./appWindows";

const TERMINAL =
  /term(?:\b|inal|inator|inology|ite)|rxvt|[ck]onsole\b|alacritty|kitty|ghostty|til(?:ix|da)|[gk]uake|ptyxis|sakura|\b(?:st|kgx)\b/i;

export const isTerminal = (classes: string) => TERMINAL.test(classes);

/** Returns a way to take hold of the window that has focus. */
export const createPasteTargets = async (x: XConnection) => {
  const primary = await createSelectionOwner(x, "PRIMARY");

  const targetOf = ({ id, classes }: AppWindow): PasteTarget => ({
    focus: () => activate(x, id),
    pressPaste: async (content) => {
      // Terminals pass Ctrl+V to their program. Their Shift+Insert pastes either selection.
      const chord = isTerminal(classes) ? ["Shift", "Insert"] : ["Ctrl", "V"];
      if (isTerminal(classes)) await primary.offer(await offerOf(content));
      const keycodes = await keycodesOf(x, chord);
      if (keycodes) await pressTogether(x, keycodes);
      return keycodes !== null;
    },
  });

  return async () => {
    const window = await focusedAppWindow(x);
    return window && targetOf(window);
  };
};
