import type { DOMAttributes, SyntheticEvent } from "react";

const prevent = (event: SyntheticEvent) => event.preventDefault();

/** Handlers that make an element take presses as a phone's keyboard window does. */
export const createPhoneTouch = (): DOMAttributes<HTMLElement> => {
  let pressed: Element | null = null;
  const buttonOf = ({ target }: SyntheticEvent) =>
    target instanceof Element ? target.closest("button") : null;

  return {
    // A keyboard never takes the focus from the field that it types in.
    onMouseDown: prevent,
    onContextMenu: prevent,

    // A mouse cannot drag the rows of chips, so its wheel moves them.
    onWheel: ({ nativeEvent, deltaY }) => {
      for (const element of nativeEvent.composedPath())
        if (element instanceof Element && element.role)
          element.scrollBy(deltaY, 0);
    },

    // After a touch, a browser clicks whatever has since been drawn under the finger.
    onPointerDownCapture: (event) => {
      pressed = buttonOf(event);
    },
    onClickCapture: (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && buttonOf(event) !== pressed) event.stopPropagation();
    },
  };
};

/** Handlers that keep the finger which held a menu open from choosing in it as it lifts. */
export const createHoldGuard = (): DOMAttributes<HTMLElement> => {
  let dialog: Element | null = null;
  const dialogIn = ({ currentTarget }: SyntheticEvent) =>
    currentTarget.querySelector("[role=dialog]");

  return {
    onTouchStartCapture: (event) => {
      dialog = dialogIn(event);
    },
    onTouchEndCapture: (event) => {
      if (dialogIn(event) !== dialog && event.cancelable) prevent(event);
    },
  };
};
