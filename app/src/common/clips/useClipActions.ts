import { assetOf } from "@jackdaw/common/clips/assets";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { t } from "@jackdaw/common/translations/translate";
import { useOfferPro } from "../hooks/useOfferPro";
import { useAppNavigation } from "../routes";
import { useServices } from "../services/context";
import { useCopy } from "./useCopy";

/** In UTF-16 units. A text field lays out all that it holds at every key. */
const LONGEST_EDIT = 100_000;

/** What the list and the detail both do to a clip. Each action reports its own outcome. */
export const useClipActions = () => {
  const { library, clipActions, toasts, ports } = useServices();
  const { clipboard, sharing } = ports;
  const copy = useCopy();
  const navigation = useAppNavigation();
  const offerPro = useOfferPro();

  const togglePin = (clip: ClipSummary): void =>
    void clipActions.togglePin(clip, () =>
      offerPro("pins", () => togglePin(clip)),
    );

  const textOf = async ({ id }: ClipSummary) => {
    const [text] = await library.textsOf([id]);
    if (!text) throw new Error("The clip is gone");
    return text;
  };

  const writeToClipboard = async (clip: ClipSummary) => {
    const asset = assetOf(clip);
    return asset
      ? clipboard.writeAsset(asset)
      : clipboard.writeText(await textOf(clip));
  };

  const share = async (clip: ClipSummary) => {
    const asset = assetOf(clip);
    return asset
      ? sharing.shareAsset(asset)
      : sharing.shareText(await textOf(clip));
  };

  const edit = async (clip: ClipSummary) => {
    const text = await textOf(clip);
    if (text.length > LONGEST_EDIT)
      toasts.show(t("clipDetail.tooLongToEdit", { limit: LONGEST_EDIT }));
    else navigation.navigate("EditClip", { id: clip.id, text });
  };

  return {
    copy: (clip: ClipSummary) => copy(() => writeToClipboard(clip)),
    edit: (clip: ClipSummary) => toasts.attempt(() => edit(clip)),
    rename: ({ id, name }: ClipSummary) =>
      navigation.navigate("NameClip", { id, name }),
    share: (clip: ClipSummary) =>
      toasts.attempt(() => share(clip), t("clipDetail.shareFailed")),
    togglePin,
    remove: (clip: ClipSummary) => void clipActions.remove([clip]),
  };
};
