import { createCopyListener } from "@jackdaw/keyboard/src/engine/clips/everyCopy";
import { createStore } from "zustand";
import { latest, watchClipboard } from "../browser/clipboardWatch";
import { holdLock } from "../browser/webLock";
import { createDevice, type Device } from "../device/device";
import { PROSE } from "../keyboard/domField";
import { runErrand } from "./errands";
import { followHardwareKeys } from "./hardwareKeys";
import type { NoticeText } from "./Notice";

/** Tells the current keyboard of each copy, as Android does, for as long as the page lives. */
const announceCopies = ({ system, keyboard }: Device) => {
  const hear = createCopyListener(keyboard);

  latest.subscribe((copy, before) => {
    const { isKeyboardEnabled, isKeyboardCurrent, isLocked } =
      system.getState();
    const isNew = copy.changeCount !== before.changeCount;
    if (isNew && isKeyboardEnabled && isKeyboardCurrent)
      void hear({ traits: PROSE, isDeviceLocked: isLocked });
  });
};

/** Switches the phone on. Until it runs, a notice may say what it waits for. */
export const launch = () => {
  const progress = createStore<{ device?: Device; notice?: NoticeText }>(
    () => ({}),
  );
  const say = (title: string, detail: string) =>
    progress.setState({ notice: { title, detail } });

  const start = async () => {
    await holdLock("tab", () =>
      say(
        "Jackdaw is open in another tab",
        "Only one tab at a time can hold your clips. Close the other one, and this one takes over.",
      ),
    );
    progress.setState({ notice: undefined });
    watchClipboard();
    followHardwareKeys();
    const device = createDevice("Phone", {
      isAppAsleep: new URLSearchParams(location.search).get("app") === "closed",
    });
    await runErrand(device, (count) =>
      say(
        `Adding ${count.toLocaleString("en")} sample clips`,
        "Jackdaw opens once they are saved. The largest sample takes about half a minute.",
      ),
    );
    if (device.ports.platform === "android") announceCopies(device);
    progress.setState({ device });
  };

  start().catch((error: unknown) =>
    say("The page could not start", String(error)),
  );
  return progress;
};
