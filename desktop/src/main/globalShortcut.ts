import { createQueue } from "@jackdaw/common/system/tasks";
import { createStore } from "zustand/vanilla";
import { shortcutLabel, type Shortcut } from "../contracts/shortcut";
import type { Platform } from "./platform/platform";
import type { Settings } from "./settings";

export type GlobalShortcut = Awaited<ReturnType<typeof bindShortcut>>;

/** Keeps the shortcut in the settings registered with the system. */
export const bindShortcut = async (
  { registerShortcut, system }: Platform,
  settings: Settings,
  onPress: () => Promise<void>,
) => {
  const inTurn = createQueue();
  const chosen = () => settings.getState().shortcut;
  let release = await registerShortcut(chosen(), onPress);
  const isTaken = createStore(() => release === null);

  /** False when another app has the new shortcut. The old one then stays. */
  const change = (shortcut: Shortcut) =>
    inTurn(async () => {
      if (
        release &&
        shortcutLabel(shortcut, system) === shortcutLabel(chosen(), system)
      )
        return true;

      const releaseNew = await registerShortcut(shortcut, onPress);
      if (!releaseNew) return false;

      await settings.update({ shortcut }).catch((error: unknown) => {
        releaseNew();
        throw error;
      });
      release?.();
      release = releaseNew;
      isTaken.setState(false);
      return true;
    });

  return { isTaken, change, release: () => release?.() };
};
