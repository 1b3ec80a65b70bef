import type { Property } from "x11";
import { ask, type XConnection } from "./connection";

const ANY_TYPE = 0;
const ALL_WORDS = 0x1fffffff;
const REPLACE = 0;
const PROPERTY_STATES = { written: 0, deleted: 1 };

/** A property of a window: the slot through which X clients hand each other data. */
export interface Slot {
  window: number;
  property: number;
}

export const readSlot = (x: XConnection, { window, property }: Slot) =>
  ask<Property>((reply) =>
    x.client.GetProperty(0, window, property, ANY_TYPE, 0, ALL_WORDS, reply),
  );

export const writeSlot = (
  x: XConnection,
  { window, property }: Slot,
  type: number,
  data: Buffer | number[],
) => {
  const bits = Array.isArray(data) ? 32 : 8;
  x.client.ChangeProperty(REPLACE, window, property, type, bits, data);
};

/** Resolves to the event, or to null if it does not come in time. */
export const onceSlotIs = (
  x: XConnection,
  { window, property }: Slot,
  state: keyof typeof PROPERTY_STATES,
) =>
  x.nextEvent(
    (event) =>
      event.name === "PropertyNotify" &&
      event.wid === window &&
      event.atom === property &&
      event.state === PROPERTY_STATES[state] &&
      event,
  );
