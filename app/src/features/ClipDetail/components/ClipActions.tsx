import {
  actionLooks,
  actionsFor,
} from "@jackdaw/app/src/common/clips/appearance";
import { useClipActions } from "@jackdaw/app/src/common/clips/useClipActions";
import { PillButton } from "@jackdaw/app/src/common/components/PillButton";
import { useIsLow } from "@jackdaw/app/src/common/hooks/screenSize";
import { useIsPro } from "@jackdaw/app/src/common/hooks/useIsPro";
import { isLocked } from "@jackdaw/common/clips/tier";
import { t } from "@jackdaw/common/translations/translate";
import { View } from "react-native";
import type { WholeClip } from "../services/useClip";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";
import { ActionTile } from "./ActionTile";

export const ClipActions = ({ clip }: { clip: WholeClip }) => {
  const styles = useStylesClipDetail();
  const isPro = useIsPro();
  const isLow = useIsLow();
  const actions = useClipActions();
  const looks = actionLooks(clip.pinnedAt !== null);

  return (
    <View style={styles.tiles}>
      {actionsFor(isPro, clip).map((name) => (
        <ActionTile
          key={name}
          {...looks[name]}
          run={() => actions[name](clip)}
        />
      ))}
      {!isLocked(isPro, clip) && (
        <PillButton
          icon="content-copy"
          style={isLow ? styles.copyBeside : styles.copyBelow}
          onPress={() => actions.copy(clip)}
        >
          {t("app.clip.copy")}
        </PillButton>
      )}
    </View>
  );
};
