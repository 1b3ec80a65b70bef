import { MIN_TARGET, radius } from "@jackdaw/common/theme/metrics";
import type { Emoji } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import { memo, useEffect, useState } from "react";
import { Image, Pressable } from "react-native";
import { useModel } from "../context";
import { Label } from "../parts/Label";
import { layout, themed } from "../theme";
import { allowDoubleTap } from "../touch/DoubleTapGuard";

const IMAGE_POINTS = 32;

const useStyles = themed((colors) => ({
  button: {
    minWidth: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: radius.key,
  },
  pressed: { backgroundColor: colors.key },
  image: { width: IMAGE_POINTS, height: IMAGE_POINTS },
}));

const Glyph = ({ text }: { text: string }) => {
  const { emojiImage } = useModel().host;
  const styles = useStyles();
  /** Undefined while the host draws it, and null where it is drawn as text. */
  const [uri, setUri] = useState<string | null | undefined>(
    emojiImage ? undefined : null,
  );
  useEffect(() => {
    emojiImage?.(text, IMAGE_POINTS).then(setUri, () => setUri(null));
  }, [emojiImage, text]);

  if (uri === null) return <Label variant="large">{text}</Label>;
  return uri ? <Image source={{ uri }} style={styles.image} /> : null;
};

export const EmojiButton = memo(({ emoji }: { emoji: Emoji }) => {
  const { pick } = useModel().emoji;
  const styles = useStyles();

  return (
    <Pressable
      {...allowDoubleTap}
      role="button"
      aria-label={emoji.name}
      onPress={() => pick(emoji)}
      style={({ pressed }) => [
        styles.button,
        layout.centered,
        pressed && styles.pressed,
      ]}
    >
      <Glyph text={emoji.text} />
    </Pressable>
  );
});
