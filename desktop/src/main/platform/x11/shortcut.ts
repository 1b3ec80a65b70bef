import { fork } from "node:child_process";
import { built } from "@jackdaw/desktop/src/main/environment";
import type { Platform } from "../platform";

/** What the grabber's process tells this one. It ends at once if another app has the shortcut. */
export type GrabberNews = "grabbed" | "pressed";

/** The grab is left to a process of its own, which frees the keyboard even if this one hangs. */
export const registerShortcut: Platform["registerShortcut"] = (
  shortcut,
  onPress,
) =>
  new Promise((resolve, reject) => {
    // Detached, so that Ctrl+Z in our terminal does not stop it too.
    const grabber = fork(built("grabber.mjs"), [JSON.stringify(shortcut)], {
      detached: true,
    });
    grabber.on("error", reject);
    grabber.on("exit", () => resolve(null));
    grabber.on("message", (news: GrabberNews) => {
      if (news === "grabbed") resolve(() => grabber.kill());
      else void onPress().finally(() => grabber.send("opened"));
    });
  });
