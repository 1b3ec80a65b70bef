import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { t } from "@jackdaw/common/translations/translate";
import { useModel } from "../context";
import { useLanding, type PressEvent } from "../touch/useLanding";

/** A clip, or the copy that is not saved yet. */
export type Pastable = SharedClip | "copied";

/** Makes a pressable paste, and open a clip on a long press or whatever stands for one. */
export const useClipPress = (item: Pastable, typed?: string) => {
  const { clips, reading } = useModel();
  const landing = useLanding<Pastable>();
  const onMeant =
    (act: (meant: Pastable) => unknown) => (press: PressEvent) => {
      const meant = landing.meantBy(press, item);
      if (meant) act(meant);
    };
  const paste = (meant: Pastable) =>
    meant === "copied" ? clips.pasteCopied() : clips.paste(meant, typed);

  return {
    onStartShouldSetResponderCapture: () => landing.land(item),
    onPress: onMeant(paste),
    ...(item !== "copied" && {
      onLongPress: onMeant(
        (meant) => meant !== "copied" && reading.open(meant),
      ),
      accessibilityActions: [{ name: "details", label: t("tray.details") }],
      onAccessibilityAction: () => reading.open(item),
      onContextMenu: (event: { preventDefault: () => void }) => {
        event.preventDefault();
        reading.open(item);
      },
    }),
  };
};
