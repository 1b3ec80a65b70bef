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
  const open = (meant: Pastable) => meant !== "copied" && reading.open(meant);

  return usePressOrHold(
    item,
    paste,
    item !== "copied" && { label: t("tray.details"), act: open },
  );
};
