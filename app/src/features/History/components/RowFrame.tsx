import { actionLooks } from "@jackdaw/app/src/common/clips/appearance";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import type { PressEvent } from "@jackdaw/keyboard/src/ui/touch/useLanding";
import { memo } from "react";
import { Pressable, Text, View, type PressableProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import type { HistoryItem } from "../services/answer";
import { SWIPES, type RowAction } from "../services/useRowGestures";
import type { Direction } from "../services/useSwipe";
import { useStylesClipRow } from "../styles/useStylesClipRow";
import { DetailsButton, RowContent } from "./RowContent";
import { SwipeBackdrop } from "./SwipeBackdrop";

export interface RowLook extends Omit<HistoryItem, "clip"> {
  isOpen: boolean;
  /** Undefined unless rows are being selected. */
  isSelected: boolean | undefined;
  /** Null unless this row's clip is being swiped. */
  direction: Direction | null;
  swipeOffset: SharedValue<number>;
  onTogglePins: () => void;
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
    pinsButton,
    isOpen,
    isSelected,
    direction,
    swipeOffset,
    isLocked,
    isPinned,
    onLand,
    onPress,
    onTogglePins,
  }: RowFrameProps) => {
    const styles = useStylesClipRow();
    const { mutedText, primary } = usePalette();
    const looks = actionLooks(isPinned);
    const slide = useAnimatedStyle(() => ({
      transform: [{ translateX: direction ? swipeOffset.get() : 0 }],
    }));

    const copying: PressableProps = {
      role: "button",
      accessibilityHint: t(
        isLocked ? "history.unlockHint" : "history.copyHint",
      ),
      accessibilityActions: Object.values(SWIPES).map((name) => ({
        name,
        label: looks[name].label,
      })),
      onAccessibilityAction: (event) =>
        onPress(event.nativeEvent.actionName as RowAction, event),
      onPress: (event) => onPress("copy", event),
      onLongPress: (event) => onPress("showMenu", event),
    };
    const selecting: PressableProps = {
      role: "checkbox",
      "aria-checked": isSelected,
      onPress: (event) => onPress("select", event),
    };

    return (
      <View
        role="listitem"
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
          onStartShouldSetResponderCapture={onLand}
          style={[styles.row, isOpen && styles.open, slide]}
        >
          <Pressable
            {...(isSelected === undefined ? copying : selecting)}
            style={({ pressed }) => [styles.body, pressed && styles.pressed]}
          >
            {isSelected !== undefined && (
              <Glyph
                name={isSelected ? "check-circle" : "circle-outline"}
                color={isSelected ? primary : mutedText}
              />
            )}
            <RowContent />
          </Pressable>
          <DetailsButton
            onPress={(event) => onPress("open", event)}
            style={({ pressed }) => [styles.chevron, pressed && styles.pressed]}
          >
            <Glyph name="chevron-right" color={mutedText} />
          </DetailsButton>
        </Animated.View>
        {pinsButton && (
          <Pressable
            role="button"
            onPress={onTogglePins}
            style={({ pressed }) => [
              styles.pinsButton,
              pressed && styles.pressed,
            ]}
          >
            <Text style={styles.pinsLabel}>{t(`history.${pinsButton}`)}</Text>
          </Pressable>
        )}
      </View>
    );
  },
);
