import type { KeyboardModel } from "@jackdaw/keyboard/src/state/createKeyboard";
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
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

  const feed = (event: GestureResponderEvent, to: Surface["down"]) => {
    for (const touch of event.nativeEvent.changedTouches)
      to(Number(touch.identifier), {
        x: touch.pageX - origin.x,
        y: touch.pageY - origin.y,
        time: touch.timestamp,
      });
  };

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: (event) => {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      origin = { x: pageX - locationX, y: pageY - locationY };
      feed(event, surface.down);
    },
    onResponderMove: (event) => feed(event, surface.move),
    onResponderEnd: (event) => {
      liftedAt = event.timeStamp;
      feed(event, surface.up);
    },
    onResponderRelease: surface.cancel,
    onResponderTerminate: surface.cancel,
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
