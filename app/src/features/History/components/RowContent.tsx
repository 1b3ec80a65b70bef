import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { createRequiredContext } from "@jackdaw/app/src/common/hooks/createRequiredContext";
import {
  makeStyles,
  usePalette,
} from "@jackdaw/app/src/common/theme/makeStyles";
import { useIsSyncing } from "@jackdaw/app/src/features/Sync";
import { describeAge } from "@jackdaw/common/clips/age";
import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { titleOf } from "@jackdaw/common/clips/preview";
import { highlight } from "@jackdaw/common/search/excerpt";
import { t } from "@jackdaw/common/translations/translate";
import { Text, View } from "react-native";
import { ClipTile } from "./ClipTile";

const SEPARATOR = " · ";
const NO_BREAK_SPACE = "\u00a0";

interface ShownClip {
  clip: ClipSummary;
  isLocked: boolean;
  /** The words that are searched for. */
  words: readonly string[];
  now: number;
}

const [ShownClipContext, useShownClip] =
  createRequiredContext<ShownClip>("ShownClip");
export { ShownClipContext };

/** A row's tile and preview, and where and when the clip was copied. */
export const RowContent = () => {
  const { clip, isLocked, words, now } = useShownClip();
  const styles = useStyles();
  const { mutedText } = usePalette();
  const isPending = useIsSyncing() && clip.syncState !== "synced";
  const facts = [clip.sourceDevice, describeAge(clip.copiedAt, now)];
  // Search results share one card, so there a pin has to say that it is one.
  if (words.length > 0 && clip.pinnedAt !== null)
    facts.unshift(t("clip.pinned"));

  return (
    <>
      <ClipTile clip={clip} isLocked={isLocked} />
      <View style={styles.words}>
        <Text numberOfLines={2} style={styles.preview}>
          {highlight(titleOf(clip), words).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} testID="match" style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        <Text style={styles.facts}>
          {facts.join(SEPARATOR)}
          {isPending && (
            <>
              {SEPARATOR}
              <Glyph name="cloud-upload-outline" color={mutedText} size={14} />
              {NO_BREAK_SPACE}
              {t("history.pending")}
            </>
          )}
        </Text>
      </View>
    </>
  );
};

const useStyles = makeStyles((palette) => ({
  words: { flex: 1 },
  preview: { color: palette.text, fontSize: 16, lineHeight: 22 },
  match: {
    backgroundColor: palette.tint,
    color: palette.onTint,
    fontWeight: "700",
  },
  facts: { color: palette.mutedText, fontSize: 13, lineHeight: 18 },
}));
