import { radius, space } from "@jackdaw/common/theme/metrics";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { makeStyles, usePalette } from "../theme/makeStyles";
import { Glyph, type GlyphName } from "./Glyph";

interface NoticeProps {
  icon: GlyphName;
  message: string;
  onPress: () => void;
}

/** A tinted banner that leads to where its subject is dealt with. */
export const Notice = ({ icon, message, onPress }: NoticeProps) => {
  const styles = useStyles();
  const { onTint } = usePalette();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={message}
      onPress={onPress}
      style={styles.notice}
    >
      <View style={styles.content}>
        <Glyph name={icon} color={onTint} size={20} />
        <Text variant="titleSmall" style={styles.message}>
          {message}
        </Text>
        <Glyph name="chevron-right" color={onTint} />
      </View>
    </TouchableRipple>
  );
};

const useStyles = makeStyles((palette) => ({
  notice: { backgroundColor: palette.tint, borderRadius: radius.card },
  content: {
    alignItems: "center",
    flexDirection: "row",
    gap: space(3),
    minHeight: space(12),
    padding: space(3),
    paddingStart: space(4),
  },
  message: { color: palette.onTint, flex: 1, fontWeight: "500" },
}));
