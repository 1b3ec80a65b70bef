import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { t } from "@jackdaw/common/translations/translate";
import { useModel } from "../context";

export const nameOf = ({ preview, kind }: SharedClip) =>
  preview || t(`clip.kind.${kind}`);

/** Makes a pressable paste a clip, and open it on a long press or whatever stands for one. */
export const useClipPress = (clip: SharedClip) => {
  const { clips } = useModel();
  const open = () => clips.open(clip);

  return {
    "aria-label": nameOf(clip),
    onPress: () => void clips.paste(clip),
    onLongPress: open,
    accessibilityActions: [{ name: "details", label: t("tray.details") }],
    onAccessibilityAction: open,
    onContextMenu: (event: { preventDefault: () => void }) => {
      event.preventDefault();
      open();
    },
  };
};
