import type { Point } from "../language/language";
import { accentMenuFor } from "../layout/accents";
import { keyAt, toLetterGrid, type PlacedKey } from "../layout/board";
import { isLetterKey, type CharacterKey } from "../layout/key";
import { chooseAccent, slideCursor, swipeWord } from "./drags";
import type { Gesture, GestureContext, Look } from "./gesture";
import { repeatWhileHeld } from "./repeat";

const LONG_PRESS_MS = 400;

// Points of travel.
const STILL = 12;
const SLIDE_START = 16;
const FLICK_START = 18;
/** A thumb drifts this far without meaning to leave its key, and further in a burst of typing. */
const DRIFT = 24;
const HURRIED_DRIFT = 48;

/** A flick stays within this many key widths to the side, and key heights down. */
const FLICK_LANE = { width: 0.4, height: 1.25 };

const pressed = (key: PlacedKey, isFlicked = false): Look => ({
  kind: "press",
  key,
  isFlicked,
});

const isInFlickLane = ({ frame }: PlacedKey, start: Point, to: Point) =>
  Math.abs(to.x - start.x) <= frame.width * FLICK_LANE.width &&
  to.y >= start.y &&
  to.y - start.y <= frame.height * FLICK_LANE.height;

const travel = (from: Point, to: Point) =>
  Math.hypot(to.x - from.x, to.y - from.y);

const pressCharacter = (
  context: GestureContext,
  key: PlacedKey & CharacterKey,
  start: Point,
  drift: number,
): Gesture => {
  const { board, clock, intents, become } = context;
  const path = [start];
  let flicked: string | undefined;
  const tap = () => intents.tap(key, toLetterGrid(board, start));

  return {
    look: () => pressed(key, flicked !== undefined),
    stopTimer: clock.after(LONG_PRESS_MS, () => {
      const isStill = path.every((point) => travel(start, point) < STILL);
      const menu = isStill && accentMenuFor(board, key);
      if (menu)
        become(chooseAccent(context, menu, key.frame.x + key.frame.width / 2));
    }),
    move: (to) => {
      path.push(to);
      const mayFlick = key.flick !== undefined && isInFlickLane(key, start, to);
      flicked =
        mayFlick && to.y - start.y >= FLICK_START ? key.flick : undefined;

      const reached = keyAt(board, to);
      if (mayFlick || reached === key || travel(start, to) < drift) return;
      if (isLetterKey(key) && intents.maySwipe())
        become(swipeWord(context, path, tap));
      else if (reached.action === "character")
        become(pressCharacter(context, reached, to, 0));
    },
    lift: () => (flicked ? intents.type(flicked) : tap()),
  };
};

const pressSpace = (
  context: GestureContext,
  key: PlacedKey,
  start: Point,
): Gesture => ({
  look: () => pressed(key),
  move: (to) => {
    const across = to.x - start.x;
    if (Math.abs(across) <= SLIDE_START) return;
    const slide = slideCursor(
      context,
      start.x + Math.sign(across) * SLIDE_START,
    );
    context.become(slide);
    slide.move?.(to);
  },
  lift: () => context.intents.tap(key, toLetterGrid(context.board, start)),
});

const pressBackspace = (
  { clock, intents }: GestureContext,
  key: PlacedKey,
): Gesture => {
  const erase = () => intents.tap(key, null);
  erase();
  return { look: () => pressed(key), stopTimer: repeatWhileHeld(clock, erase) };
};

/** Sliding well off a function key takes the press back, so that Send can be called off. */
const pressFunction = (
  { board, clock, intents, become }: GestureContext,
  key: PlacedKey,
  start: Point,
): Gesture => {
  let hasLeft = false;
  return {
    look: () => pressed(key),
    stopTimer: clock.after(LONG_PRESS_MS, () => {
      if (key.action !== "shift") return;
      intents.lockShift();
      become({ look: () => pressed(key) });
    }),
    move: (to) => {
      hasLeft = travel(start, to) >= HURRIED_DRIFT && keyAt(board, to) !== key;
    },
    lift: () => {
      if (!hasLeft) intents.tap(key, null);
    },
  };
};

/** The gesture of a finger that has just landed. */
export const press = (
  context: GestureContext,
  start: Point,
  isHurried: boolean,
): Gesture => {
  const key = keyAt(context.board, start);
  switch (key.action) {
    case "character":
      return pressCharacter(
        context,
        key,
        start,
        isHurried ? HURRIED_DRIFT : DRIFT,
      );
    case "space":
      return pressSpace(context, key, start);
    case "backspace":
      return pressBackspace(context, key);
    default:
      return pressFunction(context, key, start);
  }
};
