import type { KeyboardModel } from "@jackdaw/keyboard/src/state/createKeyboard";
import {
  Platform,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewProps,
} from "react-native";

/** A browser's click follows its touch or mouse button within this time. */
const CLICK_AFTER_TOUCH_MS = 400;

type Surface = KeyboardModel["surface"];

export type Responder = ReturnType<typeof createResponder>;

/** Feeds every finger on one view to the touch surface. */
export const createResponder = (surface: Surface) => {
  // Once a finger leaves the view, Android gives its location in whatever view it is over.
  let origin = { x: 0, y: 0 };
  let liftedAt = -Infinity;

  const measure = ({ target, touches, changedTouches }: NativeTouchEvent) => {
    // Android takes the location of any finger but a gesture's first from a stale origin.
    if (Platform.OS === "android" && touches.length > 1) return;
    const own = changedTouches.find((touch) => touch.target === target);
    if (own)
      origin = { x: own.pageX - own.locationX, y: own.pageY - own.locationY };
  };

  const feed = (event: GestureResponderEvent, to: Surface["down"]) => {
    for (const touch of event.nativeEvent.changedTouches)
      to(Number(touch.identifier), {
        x: touch.pageX - origin.x,
        y: touch.pageY - origin.y,
        time: touch.timestamp,
      });
  };

  const land = (event: GestureResponderEvent) => {
    measure(event.nativeEvent);
    // While a key is held, the keys also hear of a finger that lands on the strip.
    feed(event, (finger, at) => {
      if (at.y >= 0) surface.down(finger, at);
    });
  };
  const move = (event: GestureResponderEvent) => feed(event, surface.move);
  const lift = (event: GestureResponderEvent) => {
    liftedAt = event.timeStamp;
    feed(event, surface.up);
  };

  /** A phone's responder is released by the first finger that lifts, and hears no more of the rest. */
  const onPhones: ViewProps = {
    onTouchStart: land,
    onTouchMove: move,
    onTouchEnd: lift,
    onTouchCancel: surface.cancel,
  };
  /** A browser's keeps them all, and hears the mouse too. */
  const inBrowsers: ViewProps = {
    onResponderStart: land,
    onResponderMove: move,
    onResponderEnd: lift,
    onResponderRelease: surface.cancel,
    onResponderTerminate: surface.cancel,
  };
  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    ...(Platform.OS === "web" ? inBrowsers : onPhones),
  };

  return {
    handlers,
    /** A click that only echoes a touch must not type its key again. */
    unlessTouched: (activate: () => void) => (click: { timeStamp: number }) => {
      const isEcho = click.timeStamp - liftedAt <= CLICK_AFTER_TOUCH_MS;
      liftedAt = -Infinity;
      if (!isEcho) activate();
    },
  };
};
