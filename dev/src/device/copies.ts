import { createCopyListener } from "@jackdaw/keyboard/src/engine/clips/everyCopy";
import { latest } from "../browser/clipboardWatch";
import { PROSE } from "../keyboard/domField";
import type { Device } from "./device";

/** Tells the current keyboard of each copy, as Android does, for as long as the page lives. */
export const announceCopies = ({ system, keyboard }: Device) => {
  const hear = createCopyListener(keyboard);

  latest.subscribe((copy, before) => {
    const { isKeyboardEnabled, isKeyboardCurrent, isLocked } =
      system.getState();
    const isNew = copy.changeCount !== before.changeCount;
    if (isNew && isKeyboardEnabled && isKeyboardCurrent)
      void hear({ traits: PROSE, isDeviceLocked: isLocked });
  });
};
