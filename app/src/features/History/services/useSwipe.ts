import type { ClipSummary } from "@jackdaw/common/clips/clip";
import { useMemo, useRef, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useLatestCallback from "use-latest-callback";

export type Direction = "left" | "right";

// In points.
/** Sideways travel that makes a swipe. The same travel up or down makes a scroll. */
const SLOP = 12;
/** From here the action's name is uncovered, and letting go runs it. */
const COMMIT = 88;

/** One gesture for the whole list, so that a swipe stays with its clip when that changes rows. */
export const useSwipe = (
  takeLanded: () => ClipSummary | null,
  onSwipe: (clip: ClipSummary, direction: Direction) => void,
) => {
  const offset = useSharedValue(0);
  const dragged = useRef<ClipSummary>(null);
  const [shown, setShown] = useState<{ id: string; direction: Direction }>();

  const begin = useLatestCallback(() => {
    dragged.current = takeLanded();
  });
  const show = useLatestCallback((direction: Direction | null) => {
    const id = dragged.current?.id;
    setShown(id && direction ? { id, direction } : undefined);
  });
  const end = useLatestCallback((travel: number) => {
    if (dragged.current && Math.abs(travel) >= COMMIT)
      onSwipe(dragged.current, travel > 0 ? "right" : "left");
    dragged.current = null;
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => {
          offset.set(0);
          scheduleOnRN(begin);
        })
        .onUpdate(({ translationX }) => {
          if (Math.sign(translationX) !== Math.sign(offset.get()))
            scheduleOnRN(show, translationX > 0 ? "right" : "left");
          offset.set(translationX);
        })
        .onEnd(({ translationX }, isReleased) => {
          scheduleOnRN(end, isReleased ? translationX : 0);
          offset.set(
            withTiming(0, { duration: 200 }, (isAtRest) => {
              if (isAtRest) scheduleOnRN(show, null);
            }),
          );
        }),
    [offset, begin, show, end],
  );

  return { gesture, offset, shown };
};
