import type { ClipAction } from "@jackdaw/app/src/common/clips/useClipActions";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { space } from "@jackdaw/common/theme/metrics";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Text } from "react-native-paper";
import Animated from "react-native-reanimated";
import { useSwipe, type Direction } from "../services/useSwipe";

const Backdrop = ({
  action,
  direction,
}: {
  action: ClipAction;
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

interface SwipeRowProps {
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  actions: Record<Direction, ClipAction>;
  /** The content wraps its press handlers in this, so that a swipe is never taken for a tap. */
  children: (unlessDragged: (press: () => void) => () => void) => ReactNode;
}

/** Dragging the row aside uncovers an action, and letting go there runs it. */
export const SwipeRow = ({
  style,
  contentStyle,
  actions,
  children,
}: SwipeRowProps) => {
  const { gesture, slide, direction, unlessDragged } = useSwipe((swiped) =>
    actions[swiped].run(),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View role="listitem" collapsable={false} style={style}>
        {direction && (
          <Backdrop action={actions[direction]} direction={direction} />
        )}
        <Animated.View style={[contentStyle, slide]}>
          {children(unlessDragged)}
        </Animated.View>
      </View>
    </GestureDetector>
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
