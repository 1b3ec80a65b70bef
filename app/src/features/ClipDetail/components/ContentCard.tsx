import { KIND_ICONS } from "@jackdaw/app/src/common/clips/appearance";
import { Card } from "@jackdaw/app/src/common/components/Card";
import { EmptyState } from "@jackdaw/app/src/common/components/States";
import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import { assetOf } from "@jackdaw/common/clips/assets";
import { titleOf } from "@jackdaw/common/clips/preview";
import { t } from "@jackdaw/common/translations/translate";
import { allowDoubleTap } from "@jackdaw/keyboard/src/ui/touch/DoubleTapGuard";
import { Text } from "react-native-paper";
import { factsOf, isLong } from "../services/facts";
import type { WholeClip } from "../services/useClip";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";
import { ImagePreview } from "./ImagePreview";
import { LongText } from "./LongText";

const Content = ({ clip }: { clip: WholeClip }) => {
  const styles = useStylesClipDetail();
  if (clip.text !== null)
    return isLong(clip.text) ? (
      <LongText text={clip.text} />
    ) : (
      <Text selectable style={styles.text}>
        {clip.text}
      </Text>
    );

  const asset = assetOf(clip);
  return asset && clip.kind === "image" ? (
    <ImagePreview asset={asset} />
  ) : (
    <EmptyState
      icon={KIND_ICONS.file}
      title={titleOf(clip)}
      message={t("clipDetail.fileHint")}
    />
  );
};

export const ContentCard = ({ clip }: { clip: WholeClip }) => {
  const styles = useStylesClipDetail();
  const now = useNow();
  const fillsScreen = clip.kind === "image" || isLong(clip.text ?? "");
  return (
    <Card {...allowDoubleTap} padded style={fillsScreen && styles.tallCard}>
      <Content key={clip.hash} clip={clip} />
      <Text variant="bodySmall" style={styles.facts}>
        {factsOf(clip, now)}
      </Text>
    </Card>
  );
};
