import { assetOf } from "@jackdaw/common/clips/assets";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { useAppNavigation } from "../routes";
import { useServices } from "../services/context";
import { useCopy } from "./useCopy";

/** What the list and the detail both do to a clip. Each action reports its own outcome. */
export const useClipActions = () => {
  const { library, clipActions, ports } = useServices();
  const copy = useCopy();
  const navigation = useAppNavigation();
  const offerPro = () => navigation.navigate("Upgrade", { limit: "pins" });

  const writeToClipboard = async (clip: ClipSummary) => {
    const asset = assetOf(clip);
    if (asset) return ports.clipboard.writeAsset(asset);

    const text = (await library.get(clip.id))?.text;
    if (!text) throw new Error("The clip is gone");
    return ports.clipboard.writeText(text);
  };

  return {
    copy: (clip: ClipSummary) => copy(() => writeToClipboard(clip)),
    togglePin: (clip: ClipSummary) =>
      void clipActions.togglePin(clip, offerPro),
    remove: (clip: ClipSummary) => void clipActions.remove([clip]),
  };
};
