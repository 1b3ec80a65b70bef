import { actionLooks } from "@jackdaw/app/src/common/clips/appearance";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import type { PressEvent } from "@jackdaw/keyboard/src/ui/touch/useLanding";
import { memo } from "react";
import { Pressable, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { SWIPES, type RowAction } from "../services/useRowGestures";
import type { Direction } from "../services/useSwipe";
import { useStylesClipRow } from "../styles/useStylesClipRow";
import { RowContent } from "./RowContent";
import { SwipeBackdrop } from "./SwipeBackdrop";

export interface RowLook {
  opensCard: boolean;
  closesCard: boolean;
  isSelected: boolean;
  /** Null unless this row's clip is being swiped. */
  direction: Direction | null;
  swipeOffset: SharedValue<number>;
}

interface RowFrameProps extends RowLook {
  isLocked: boolean;
  isPinned: boolean;
  onLand: () => boolean;
  onPress: (action: RowAction, event: PressEvent) => void;
}

/** A row's card, with all that answers to a finger: the tap, the hold, the swipes and the chevron. */
export const RowFrame = memo(
  ({
    opensCard,
    closesCard,
    isSelected,
    direction,
    swipeOffset,
    isLocked,
    isPinned,
    onLand,
    onPress,
  }: RowFrameProps) => {
    const styles = useStylesClipRow();
    const { mutedText } = usePalette();
    const looks = actionLooks(isPinned);
    const slide = useAnimatedStyle(() => ({
      transform: [{ translateX: direction ? swipeOffset.get() : 0 }],
    }));

    return (
      <View
        role="listitem"
        onStartShouldSetResponderCapture={onLand}
        style={[
          styles.item,
          opensCard && styles.first,
          closesCard && styles.last,
        ]}
      >
        {direction && (
          <SwipeBackdrop
            action={looks[SWIPES[direction]]}
            direction={direction}
          />
        )}
        <Animated.View
          style={[styles.row, isSelected && styles.selected, slide]}
        >
          <Pressable
            role="button"
            accessibilityHint={t(
              isLocked ? "history.unlockHint" : "history.copyHint",
            )}
            accessibilityActions={Object.values(SWIPES).map((name) => ({
              name,
              label: looks[name].label,
            }))}
            onAccessibilityAction={(event) =>
              onPress(event.nativeEvent.actionName as RowAction, event)
            }
            onPress={(event) => onPress("copy", event)}
            onLongPress={(event) => onPress("showMenu", event)}
            style={({ pressed }) => [styles.body, pressed && styles.pressed]}
          >
            <RowContent />
          </Pressable>
          <Pressable
            role="button"
            aria-label={t("history.details")}
            onPress={(event) => onPress("open", event)}
            style={({ pressed }) => [styles.chevron, pressed && styles.pressed]}
          >
            <Glyph name="chevron-right" color={mutedText} />
          </Pressable>
        </Animated.View>
      </View>
    );
  },
);
