import { space } from "@jackdaw/common/theme/metrics";
import type { ReactNode } from "react";
import { View, type AccessibilityProps } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { makeStyles, usePalette } from "../theme/makeStyles";
import { Glyph, type GlyphName } from "./Glyph";
import { IconTile } from "./IconTile";

export interface RowProps extends Pick<
  AccessibilityProps,
  "role" | "aria-checked" | "aria-expanded"
> {
  title: string;
  description?: string;
  icon?: GlyphName;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** One line of a section. With `onPress`, the whole row is the control, named by its title. */
export const Row = ({
  title,
  description,
  icon,
  trailing,
  isDestructive,
  onPress,
  ...access
}: RowProps) => {
  const styles = useStyles();
  const content = (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.words}>
        <Text variant="bodyLarge" style={isDestructive && styles.destructive}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="bodySmall" style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
  if (!onPress) return content;

  return (
    <TouchableRipple
      role="button"
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.target}
      {...access}
    >
      {content}
    </TouchableRipple>
  );
};

/** A row that leads to another screen. */
export const LinkRow = (props: RowProps) => (
  <Row
    {...props}
    trailing={<Glyph name="chevron-right" color={usePalette().mutedText} />}
  />
);

const useStyles = makeStyles((palette) => ({
  target: { outlineOffset: -2 },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: space(3),
    minHeight: space(14),
    paddingHorizontal: space(4),
    paddingVertical: space(3),
  },
  words: { flex: 1 },
  description: { color: palette.mutedText },
  destructive: { color: palette.danger },
}));
