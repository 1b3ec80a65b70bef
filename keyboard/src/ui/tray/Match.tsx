import { titleOf } from "@jackdaw/common/clips/preview";
import type { SharedClip } from "@jackdaw/common/handoff/snapshot";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { highlight } from "@jackdaw/common/search/highlight";
import type { Tray } from "@jackdaw/keyboard/src/engine/clips/tray";
import { memo, useMemo } from "react";
import { Text } from "react-native";
import { useStore } from "zustand";
import { themed } from "../theme";

/** In points: a Latin letter of a tile or chip, with some to spare for bold ones and for wrapping. */
const LETTER_WIDTH = 8;
/** Of the room. The text after a match fills the label, which cuts it. */
const OVERRUN = 0.75;

const useStyles = themed((colors) => ({
  match: { fontWeight: "700", color: colors.onTint },
}));

/** What to show of a clip in so many points: its first words, or during a search the part that matches. */
export const useLine = (tray: Tray, clip: SharedClip, points: number) => {
  const match = useStore(tray, ({ found }) => found?.matches.get(clip.hash));
  const { query = "", grade, text = "" } = match ?? {};
  const line = useMemo(() => {
    const room = Math.floor(points / LETTER_WIDTH);
    const shown = text.replace(/^\s*https?:\/\//i, "");
    return text && excerpt(shown, { query, grade }, room, OVERRUN);
  }, [text, query, grade, points]);
  return { line: line || titleOf(clip), query };
};

/** A line with its matches in bold. It goes inside a `Label`. */
export const Marked = memo((props: { line: string; query: string }) => {
  const styles = useStyles();
  return highlight(props.line, props.query).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} allowFontScaling={false} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
});
