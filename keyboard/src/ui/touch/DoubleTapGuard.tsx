import { MIN_TARGET } from "@jackdaw/common/theme/metrics";
import { DOUBLE_TAP_MS } from "@jackdaw/keyboard/src/engine/touch/gesture";
import { useRef, type ReactNode } from "react";
import { Platform, View, type GestureResponderEvent } from "react-native";
import { layout } from "../theme";
import { useBriefState } from "../useBriefState";

// In points.
/** A finger that travels further has dragged. */
const TAP_SLOP = 16;
/** How far from the first tap a second one may land. */
const REACH = MIN_TARGET / 2;

// A browser picks what to click only after a touch has ended, when it plays that touch as a mouse's.
const isWeb = Platform.OS === "web";
const ON_LAND = isWeb ? "onMouseDown" : "onTouchStart";
const ON_LIFT = isWeb ? "onMouseUp" : "onTouchEnd";

const allowed = new WeakSet();

/** Props for what a double tap means something to: Backspace, an emoji, text to select. */
export const allowDoubleTap = {
  [ON_LIFT]: ({ nativeEvent }: GestureResponderEvent) =>
    allowed.add(nativeEvent),
};

/** On a phone the guard fills the page. */
const spotOf = ({ nativeEvent, currentTarget }: GestureResponderEvent) => {
  const { x, y } = isWeb
    ? currentTarget.getBoundingClientRect()
    : { x: 0, y: 0 };
  return { x: nativeEvent.pageX - x, y: nativeEvent.pageY - y };
};

interface Props {
  /** Where the keys begin, while they show. Fast typing must lose none of them. */
  keysTop?: number;
  children: ReactNode;
}

/** Makes a double tap one action: for a moment it covers the tapped spot, whatever is drawn there next. */
export const DoubleTapGuard = ({ keysTop = Infinity, children }: Props) => {
  const landing = useRef({ x: 0, y: 0 });
  const [tap, setTap] = useBriefState<{ x: number; y: number; isKey: boolean }>(
    DOUBLE_TAP_MS,
  );

  const handlers = {
    [ON_LAND]: (event: GestureResponderEvent) => {
      landing.current = spotOf(event);
    },
    [ON_LIFT]: (event: GestureResponderEvent) => {
      const { x, y } = spotOf(event);
      const travel = Math.hypot(x - landing.current.x, y - landing.current.y);
      if (travel <= TAP_SLOP && !allowed.has(event.nativeEvent))
        setTap({ x, y, isKey: y >= keysTop });
    },
  };

  const isAmongKeys = tap !== undefined && tap.y >= keysTop;
  const floor = isAmongKeys ? Infinity : keysTop;
  return (
    <View style={[layout.fill, layout.clipped]} {...handlers}>
      {children}
      {tap && !(tap.isKey && isAmongKeys) && (
        <View
          // Or steady tapping would keep the cover up for good.
          {...allowDoubleTap}
          collapsable={false}
          style={{
            position: "absolute",
            left: tap.x - REACH,
            top: Math.min(tap.y - REACH, floor - 2 * REACH),
            width: 2 * REACH,
            height: 2 * REACH,
          }}
        />
      )}
    </View>
  );
};
