import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { t } from "@jackdaw/common/translations/translate";
import { useModel } from "../context";
import { usePressOrHold } from "../touch/usePressOrHold";

/** A clip, or the copy that is not saved yet. */
export type Pastable = SharedClip | "copied";

/** Makes a pressable paste, and open a clip on a long press or whatever stands for one. */
export const useClipPress = (item: Pastable, typed?: string) => {
  const { clips, reading } = useModel();
  const paste = (meant: Pastable) =>
    meant === "copied" ? clips.pasteCopied() : clips.paste(meant, typed);
  const open = (meant: Pastable) =>
    meant === "copied" ? paste(meant) : reading.open(meant);

  // A copy takes holds too, since it can arrive in the place of a clip that is being held.
  const label = t(item === "copied" ? "tray.paste" : "tray.details");
  return usePressOrHold(item, paste, { label, act: open });
};
