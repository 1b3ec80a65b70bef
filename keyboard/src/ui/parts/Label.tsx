import type { Palette } from "@jackdaw/common/theme/palette";
import { StyleSheet, Text, type TextProps } from "react-native";
import { usePalette } from "../theme";

const variants = StyleSheet.create({
  caption: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 15, lineHeight: 20 },
  note: { fontSize: 14, lineHeight: 18 },
  name: { fontSize: 14, lineHeight: 18, fontWeight: "600" },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  word: { fontSize: 16, lineHeight: 22 },
  title: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  key: { fontSize: 23, lineHeight: 28 },
  large: { fontSize: 28, lineHeight: 36 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Palette;
}

/** All text goes through here: in an iOS extension, text that scales is drawn at size zero. */
export const Label = ({
  variant = "body",
  color = "text",
  style,
  ...rest
}: Props) => {
  const colors = usePalette();
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[variants[variant], { color: colors[color] }, style]}
    />
  );
};
