import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export type Direction = "left" | "right";

// In points.
/** Sideways travel that makes a swipe. The same travel up or down makes a scroll. */
const SLOP = 12;
/** From here the action's name is uncovered, and letting go runs it. */
const COMMIT = 88;

export const useSwipe = (onSwipe: (direction: Direction) => void) => {
  const offset = useSharedValue(0);
  const isDragged = useSharedValue(false);
  const [direction, setDirection] = useState<Direction | null>(null);

  // A drag with a mouse ends in a click, which comes before the next frame.
  const endDrag = () => requestAnimationFrame(() => isDragged.set(false));
  const unlessDragged = (press: () => void) => () => {
    if (!isDragged.get()) press();
  };

  const gesture = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => isDragged.set(true))
    .onUpdate(({ translationX }) => {
      if (Math.sign(translationX) !== Math.sign(offset.get()))
        scheduleOnRN(setDirection, translationX > 0 ? "right" : "left");
      offset.set(translationX);
    })
    .onEnd(({ translationX }, isReleased) => {
      scheduleOnRN(endDrag);
      if (isReleased && Math.abs(translationX) >= COMMIT)
        scheduleOnRN(onSwipe, translationX > 0 ? "right" : "left");
      offset.set(
        withTiming(0, { duration: 200 }, (isAtRest) => {
          if (isAtRest) scheduleOnRN(setDirection, null);
        }),
      );
    });

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  return { gesture, slide, direction, unlessDragged };
};
