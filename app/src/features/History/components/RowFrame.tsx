import type { ClipAction } from "@jackdaw/app/src/common/clips/useClipActions";
import { Glyph } from "@jackdaw/app/src/common/components/Glyph";
import { usePalette } from "@jackdaw/app/src/common/theme/makeStyles";
import { t } from "@jackdaw/common/translations/translate";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSwipe } from "../services/useSwipe";
import { useStylesClipRow } from "../styles/useStylesClipRow";
import { RowContent } from "./RowContent";
import { SwipeBackdrop } from "./SwipeBackdrop";

interface RowFrameProps {
  opensCard: boolean;
  closesCard: boolean;
  isSelected: boolean;
  /** Tells a screen reader's user what a tap does. */
  hint: string;
  togglePin: ClipAction;
  remove: ClipAction;
  onPress: () => void;
  onHold: () => void;
  onOpen: () => void;
}

/** A row's card, with all that answers to a finger: the tap, the hold, the swipes and the chevron. */
export const RowFrame = memo(
  ({
    opensCard,
    closesCard,
    isSelected,
    hint,
    togglePin,
    remove,
    onPress,
    onHold,
    onOpen,
  }: RowFrameProps) => {
    const styles = useStylesClipRow();
    const { mutedText } = usePalette();
    const swipes = { right: togglePin, left: remove };
    const spoken = Object.values(swipes);
    const { gesture, slide, direction, unlessDragged } = useSwipe((swiped) =>
      swipes[swiped].run(),
    );

    return (
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          role="listitem"
          collapsable={false}
          style={[
            styles.item,
            opensCard && styles.first,
            closesCard && styles.last,
          ]}
        >
          {direction && (
            <SwipeBackdrop action={swipes[direction]} direction={direction} />
          )}
          <Animated.View
            style={[styles.row, isSelected && styles.selected, slide]}
          >
            <Pressable
              role="button"
              accessibilityHint={hint}
              accessibilityActions={spoken.map(({ label }) => ({
                name: label,
                label,
              }))}
              onAccessibilityAction={({ nativeEvent }) =>
                spoken
                  .find(({ label }) => label === nativeEvent.actionName)
                  ?.run()
              }
              onPress={unlessDragged(onPress)}
              onLongPress={onHold}
              style={({ pressed }) => [styles.body, pressed && styles.pressed]}
            >
              <RowContent />
            </Pressable>
            <Pressable
              role="button"
              aria-label={t("history.details")}
              onPress={unlessDragged(onOpen)}
              style={({ pressed }) => [
                styles.chevron,
                pressed && styles.pressed,
              ]}
            >
              <Glyph name="chevron-right" color={mutedText} />
            </Pressable>
          </Animated.View>
        </View>
      </GestureDetector>
    );
  },
);
