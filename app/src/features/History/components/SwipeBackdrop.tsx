import type { ActionLook } from "@jackdaw/app/src/common/clips/appearance";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { Direction } from "../services/useSwipe";

/** The action that a dragged row uncovers. */
export const SwipeBackdrop = ({
  action,
  direction,
}: {
  action: ActionLook;
  direction: Direction;
}) => {
  const palette = usePalette();
  const [backgroundColor, color] = action.isDestructive
    ? [palette.danger, palette.onDanger]
    : [palette.primary, palette.onPrimary];
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        styles[direction],
        { backgroundColor },
      ]}
    >
      <Glyph name={action.icon} color={color} />
      <Text variant="titleSmall" style={{ color }}>
        {action.label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    alignItems: "center",
    gap: space(1),
    paddingHorizontal: space(4),
  },
  right: { flexDirection: "row" },
  left: { flexDirection: "row-reverse" },
});
