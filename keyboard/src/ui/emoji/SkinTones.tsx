import { radius } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Emoji } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import { skinTonesOf } from "@jackdaw/keyboard/src/engine/emoji/skinTones";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useModel } from "../context";
import { GUTTER, layout, themed } from "../theme";
import { usePressOrHold } from "../touch/usePressOrHold";
import { EmojiButton } from "./EmojiButton";

const useStyles = themed((colors) => ({
  veil: { backgroundColor: colors.keyboard, opacity: 0.85 },
  tones: {
    flexDirection: "row",
    paddingHorizontal: GUTTER,
    borderRadius: radius.tile,
    backgroundColor: colors.key,
    boxShadow: "0 2px 10px rgba(2, 6, 23, 0.35)",
  },
}));

const Choice = ({ held }: { held: Emoji }) => {
  const { hold } = useModel().emoji;
  const styles = useStyles();
  const dismiss = usePressOrHold(held, () => hold(null));

  return (
    <View style={[StyleSheet.absoluteFill, layout.centered]}>
      <Pressable
        {...dismiss}
        role="button"
        aria-label={t("keyboard.emoji.closeSkinTones")}
        style={[StyleSheet.absoluteFill, styles.veil]}
      />
      <View
        role="group"
        aria-label={t("keyboard.emoji.skinTones")}
        style={styles.tones}
      >
        {skinTonesOf(held).map((emoji) => (
          <EmojiButton key={emoji.text} emoji={emoji} isTone />
        ))}
      </View>
    </View>
  );
};

/** Covers its parent with the skin tones of the emoji that was held. */
export const SkinTones = () => {
  const held = useStore(useModel().emoji, (state) => state.held);
  return held && <Choice held={held} />;
};
