import type { Frame } from "@jackdaw/keyboard/src/contracts/host";

interface Spot {
  x: number;
  y: number;
}

/** A view that takes touches, placed from the root's corner. */
type View = Frame & { tag: number };

interface Finger extends Spot {
  name: unknown;
  identifier: number;
  view: View;
}

type EventType = `topTouch${"Start" | "Move" | "End"}`;

interface Options {
  platform: "ios" | "android";
  /** The first is the root, and later ones lie on top. */
  views: [View, ...View[]];
  now: () => number;
  dispatch: (tag: number, type: EventType, payload: object) => void;
}

/**
 * Sends the events that React Native's own code makes of fingers: `RCTSurfaceTouchHandler.mm` on
 * iOS, and `JSTouchDispatcher.kt` with `TouchesHelper.kt` on Android.
 */
export const createTouchScreen = ({
  platform,
  views,
  now,
  dispatch,
}: Options) => {
  const isAndroid = platform === "android";
  let fingers: Finger[] = [];
  /** Android: where pointer 0 was last measured, in whichever view lay under it. */
  let measured = { x: 0, y: 0 };

  const within = (spot: Spot, corner: Spot) => ({
    x: spot.x - corner.x,
    y: spot.y - corner.y,
  });
  const viewAt = (spot: Spot) =>
    views.findLast((view) => {
      const { x, y } = within(spot, view);
      return x >= 0 && x < view.width && y >= 0 && y < view.height;
    }) ?? views[0];

  const send = (type: EventType, changed: Finger[]) => {
    const [first] = fingers;
    if (!first) return;
    // Android does not measure when one of several fingers lands or lifts.
    if (type === "topTouchMove" || fingers.length === 1)
      measured = within(first, viewAt(first));

    const touchOf = (finger: Finger) => {
      const corner = isAndroid ? within(first, measured) : finger.view;
      const location = within(finger, corner);
      return {
        identifier: finger.identifier,
        target: finger.view.tag,
        pageX: finger.x,
        pageY: finger.y,
        locationX: location.x,
        locationY: location.y,
        timestamp: now(),
      };
    };
    if (type === "topTouchEnd")
      fingers = fingers.filter((finger) => !changed.includes(finger));

    const changedTouches = changed.map(touchOf);
    const lists = { changedTouches, touches: fingers.map(touchOf) };
    // Android sends one event for each finger, and iOS one for each view.
    const leads = isAndroid
      ? changedTouches
      : [...new Set(changed.map(({ view }) => view.tag))].map((target) => ({
          ...changedTouches[0],
          target,
        }));
    for (const lead of leads)
      dispatch(lead.target, type, { ...lead, ...lists });
  };

  const add = (name: unknown, spot: Spot) => {
    const gap = fingers.findIndex(({ identifier }, at) => identifier !== at);
    const identifier = gap < 0 ? fingers.length : gap;
    // On Android every finger belongs to the view that the gesture began in.
    const view = (isAndroid ? fingers[0]?.view : null) ?? viewAt(spot);
    const finger = { ...spot, name, identifier, view };
    fingers.splice(identifier, 0, finger);
    return finger;
  };
  const named = (name: unknown) =>
    fingers.filter((finger) => finger.name === name);

  return {
    /** iOS reports the fingers that land in one frame together. */
    down: (...landings: [name: unknown, spot: Spot][]) => {
      const frames = isAndroid ? landings.map((one) => [one]) : [landings];
      for (const frame of frames)
        send(
          "topTouchStart",
          frame.map((landing) => add(...landing)),
        );
    },
    move: (name: unknown, spot: Spot) => {
      named(name).forEach((finger) => Object.assign(finger, spot));
      send("topTouchMove", isAndroid ? fingers : named(name));
    },
    up: (name: unknown) => send("topTouchEnd", named(name)),
  };
};
