import { actionLooks } from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { useAppNavigation } from "@jackdaw/app/src/common/routes";
import { useServices } from "@jackdaw/app/src/common/services/context";
import { useToasts } from "@jackdaw/app/src/common/services/toasts";
import { assetOf } from "@jackdaw/common/clips/assets";
import { isLocked } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import type { WholeClip } from "../services/useClip";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";
import { ActionTile } from "./ActionTile";

/** In UTF-16 units. A text field lays out all that it holds at every key. */
const LONGEST_EDIT = 100_000;

export const ClipActions = ({ clip }: { clip: WholeClip }) => {
  const styles = useStylesClipDetail();
  const { sharing } = useServices().ports;
  const { show, attempt } = useToasts();
  const navigation = useAppNavigation();
  const { copy, togglePin, remove } = useClipActions();
  const looks = actionLooks(clip.pinnedAt !== null);
  const isUsable = !isLocked(useIsPro(), clip);
  const asset = assetOf(clip);
  const text = clip.text ?? "";

  const edit = () => {
    if (text.length > LONGEST_EDIT)
      show(t("clipDetail.tooLongToEdit", { limit: LONGEST_EDIT }));
    else navigation.navigate("EditClip", { id: clip.id, text });
  };
  const share = () =>
    attempt(
      () => (asset ? sharing.shareAsset(asset) : sharing.shareText(text)),
      t("clipDetail.shareFailed"),
    );

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile {...looks.togglePin} run={() => togglePin(clip)} />
        {!asset && (
          <ActionTile
            label={t("clipDetail.edit")}
            icon="pencil-outline"
            run={edit}
          />
        )}
        {isUsable && (
          <ActionTile
            label={t("clipDetail.share")}
            icon="share-variant-outline"
            run={share}
          />
        )}
        <ActionTile {...looks.remove} run={() => remove(clip)} />
      </View>
      {isUsable && (
        <PillButton icon="content-copy" onPress={() => copy(clip)}>
          {t("app.clip.copy")}
        </PillButton>
      )}
    </>
  );
};
