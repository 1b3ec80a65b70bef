import { KIND_ICONS } from "@jackdaw/app/src/common/clips/appearance";
import { Card } from "@jackdaw/app/src/common/components/Card";
import { EmptyState } from "@jackdaw/app/src/common/components/States";
import { useNow } from "@jackdaw/app/src/common/hooks/useNow";
import { assetOf } from "@jackdaw/common/clips/assets";
import { titleOf } from "@jackdaw/common/clips/preview";
import { t } from "@jackdaw/common/translations/translate";
import { allowDoubleTap } from "@jackdaw/keyboard/src/ui/touch/DoubleTapGuard";
import { Fragment } from "react";
import { Text } from "react-native-paper";
import { factsOf, isLong } from "../services/facts";
import type { WholeClip } from "../services/useClip";
import { useStylesClipDetail } from "../styles/useStylesClipDetail";
import { ClipText } from "./ClipText";
import { ImagePreview } from "./ImagePreview";

/** More than this may reach below a small screen, where a match would be out of sight. */
const fitsAtAGlance = (text: string) =>
  text.length <= 120 && text.split("\n").length <= 3;

const Asset = ({ clip }: { clip: WholeClip }) => {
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

export const ContentCard = ({
  clip,
  search,
}: {
  clip: WholeClip;
  search: string;
}) => {
  const styles = useStylesClipDetail();
  const now = useNow();
  const { text } = clip;
  const scrolls =
    text !== null && (search ? !fitsAtAGlance(text) : isLong(text));
  const fillsScreen = clip.kind === "image" || scrolls;
  return (
    <Card {...allowDoubleTap} padded style={fillsScreen && styles.tallCard}>
      <Fragment key={[clip.hash, search].join()}>
        {text === null ? (
          <Asset clip={clip} />
        ) : (
          <ClipText text={text} search={search} scrolls={scrolls} />
        )}
      </Fragment>
      <Text variant="bodySmall" style={styles.facts}>
        {factsOf(clip, now)}
      </Text>
    </Card>
  );
};
