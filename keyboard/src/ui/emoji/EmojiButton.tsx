import { MIN_TARGET, radius } from "@jackdaw/common/theme/metrics";
import { t } from "@jackdaw/common/translations/translate";
import type { Emoji } from "@jackdaw/keyboard/src/engine/emoji/catalog";
import { spokenNameOf } from "@jackdaw/keyboard/src/engine/emoji/skinTones";
import { memo, useEffect, useState } from "react";
import { Image, Pressable } from "react-native";
import { useModel } from "../context";
import { Label } from "../parts/Label";
import { layout, themed } from "../theme";
import { allowDoubleTap } from "../touch/DoubleTapGuard";
import { usePressOrHold } from "../touch/usePressOrHold";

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

interface Props {
  emoji: Emoji;
  /** It is among the skin tones, which holding would only offer again. */
  isTone?: boolean;
}

export const EmojiButton = memo(({ emoji, isTone = false }: Props) => {
  const { pick, hold } = useModel().emoji;
  const styles = useStyles();
  const offersTones = emoji.skins !== undefined && !isTone;
  const gestures = usePressOrHold(
    emoji,
    pick,
    offersTones && { label: t("keyboard.emoji.skinTones"), act: hold },
  );

  return (
    <Pressable
      {...gestures}
      {...(!isTone && allowDoubleTap)}
      role="button"
      aria-label={spokenNameOf(emoji)}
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
