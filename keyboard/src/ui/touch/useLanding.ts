import { useState } from "react";

export interface PressEvent {
  nativeEvent: object;
}

/** A screen reader or a hardware key presses with no finger. In a browser, such a click counts 0. */
const isByFinger = ({ nativeEvent }: PressEvent) =>
  "changedTouches" in nativeEvent ||
  ("detail" in nativeEvent && nativeEvent.detail !== 0);

const createLanding = <Item>() => {
  let landedOn: Item | null = null;
  return {
    /** For `onStartShouldSetResponderCapture`, which hears a finger first. It claims no touch. */
    land: (item: Item | null) => {
      landedOn = item;
      return false;
    },
    /** For a drag, which a browser ends with a click. That click then means nothing. */
    take: () => {
      const taken = landedOn;
      landedOn = null;
      return taken;
    },
    meantBy: (press: PressEvent, shown: Item) =>
      isByFinger(press) ? landedOn : shown,
  };
};

/** Remembers what a finger landed on, since a list can put another item there before it lifts. */
export const useLanding = <Item>() => useState(createLanding<Item>)[0];
