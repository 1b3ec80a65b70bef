import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { t } from "@jackdaw/common/translations/translate";
import { useModel } from "../context";
import { useLanding, type PressEvent } from "../touch/useLanding";

/** Makes a pressable paste a clip, and open it on a long press or whatever stands for one. */
export const useClipPress = (clip: SharedClip) => {
  const { paste, open } = useModel().clips;
  const landing = useLanding<SharedClip>();
  const onMeant =
    (act: (clip: SharedClip) => unknown) => (press: PressEvent) => {
      const meant = landing.meantBy(press, clip);
      if (meant) act(meant);
    };

  return {
    "aria-label": titleOf(clip),
    onStartShouldSetResponderCapture: () => landing.land(clip),
    onPress: onMeant(paste),
    onLongPress: onMeant(open),
    accessibilityActions: [{ name: "details", label: t("tray.details") }],
    onAccessibilityAction: () => open(clip),
    onContextMenu: (event: { preventDefault: () => void }) => {
      event.preventDefault();
      open(clip);
    },
  };
};
