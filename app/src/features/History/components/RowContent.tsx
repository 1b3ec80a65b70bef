import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { Marked } from "@jackdaw/app/src/common/components/Marked";
import { createRequiredContext } from "@jackdaw/app/src/common/hooks/createRequiredContext";
import {
  makeStyles,
  usePalette,
} from "@jackdaw/app/src/common/theme/makeStyles";
import { useIsSyncing } from "@jackdaw/app/src/features/Sync";
import { describeAge } from "@jackdaw/common/clips/age";
import { shortTitleOf, titleOf } from "@jackdaw/common/clips/preview";
import type { ListedClip } from "@jackdaw/common/clips/query";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { t } from "@jackdaw/common/translations/translate";
import { Pressable, Text, View, type PressableProps } from "react-native";
import { ClipTile } from "./ClipTile";

const SEPARATOR = " · ";
const NO_BREAK_SPACE = "\u00a0";

/** Or a long link would leave it alone on the first line. */
const joinEllipsis = (line: string) => line.replace(/^…/, "…\u2060");

// In points.
/** What margins, tile and chevron take of a list's width. */
const FRAME_WIDTH = 142;
/** An average letter of a preview, with its share of what the ends of lines waste. */
const LETTER_WIDTH = 10.5;
/** With very large text, a result takes more lines rather than show fewer letters than this. */
const MIN_LETTERS = 28;

/** Of the room. Ordinary words are narrower than it allows for, so the text after a match runs on. */
const OVERRUN = 0.25;

/** How many letters two lines of a row hold. */
export const roomOf = (listWidth: number, fontScale: number) =>
  Math.max(
    MIN_LETTERS,
    Math.floor((2 * (listWidth - FRAME_WIDTH)) / (LETTER_WIDTH * fontScale)),
  );

export interface ShownClip {
  clip: ListedClip;
  isLocked: boolean;
  room: number;
  now: number;
}

const [ShownClipContext, useShownClip] =
  createRequiredContext<ShownClip>("ShownClip");
export { ShownClipContext };

/** A row's tile, name and preview, and where and when the clip was copied. */
export const RowContent = () => {
  const { clip, isLocked, room, now } = useShownClip();
  const { name, match } = clip;
  const styles = useStyles();
  const { mutedText } = usePalette();
  const isPending = useIsSyncing() && clip.syncState !== "synced";
  const facts = [clip.sourceDevice, describeAge(clip.copiedAt, now)];
  // Search results share one card, so there a pin has to say that it is one.
  if (match && clip.pinnedAt !== null) facts.unshift(t("clip.pinned"));

  // Pins stand above the newest clip, and must leave it in sight.
  const lines = name === null && (match ?? clip.pinnedAt === null) ? 2 : 1;
  // A result is cut around its match and never by a count of lines, so that the match always shows.
  const fitted = (text: string) =>
    match
      ? {
          children: (
            <Marked
              text={joinEllipsis(
                excerpt(text, match, (room * lines) / 2, OVERRUN),
              )}
              query={match.query}
            />
          ),
        }
      : { children: text, numberOfLines: lines };

  return (
    <>
      <View role="img" aria-label={t(`clip.kind.${clip.kind}`)}>
        <ClipTile clip={clip} isLocked={isLocked} />
      </View>
      <View style={styles.words}>
        {name !== null && (
          <Text style={[styles.preview, styles.name]} {...fitted(name)} />
        )}
        <Text style={styles.preview} {...fitted(titleOf(clip))} />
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

export const DetailsButton = (props: PressableProps) => {
  const { clip } = useShownClip();
  const name = shortTitleOf(clip);
  return (
    <Pressable
      role="button"
      aria-label={t("history.details", { name })}
      {...props}
    />
  );
};

const useStyles = makeStyles((palette) => ({
  words: { flex: 1 },
  preview: { color: palette.text, fontSize: 16, lineHeight: 22 },
  name: { fontWeight: "600" },
  facts: { color: palette.mutedText, fontSize: 13, lineHeight: 18 },
}));
