import type { Point } from "../language/language";
import { accentMenuFor } from "../layout/accents";
import { keyAt, toLetterGrid, type PlacedKey } from "../layout/board";
import { isLetterKey, type CharacterKey } from "../layout/key";
import { chooseAccent, SLIDE_STEP, slideCursor, swipeWord } from "./drags";
import { FLICK_START, isPull, spellsWord } from "./flick";
import type { Gesture, GestureContext, Look } from "./gesture";
import { repeatWhileHeld } from "./repeat";

const LONG_PRESS_MS = 400;

// Points of travel.
const STILL = 12;
const SLIDE_START = 16;
/** A thumb drifts this far without meaning to leave its key, and further in a burst of typing. */
const DRIFT = 24;
const HURRIED_DRIFT = 48;

const pressed = (key: PlacedKey, isFlicked = false): Look => ({
  kind: "press",
  key,
  isFlicked,
});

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
  let pull: "flick" | "word" | null = null;
  const tap = () => intents.tap(key, toLetterGrid(board, start));
  const swipe =
    isLetterKey(key) && intents.maySwipe()
      ? swipeWord(context, path, tap)
      : null;

  return {
    look: () => pressed(key, pull === "flick"),
    stopTimer: clock.after(LONG_PRESS_MS, () => {
      const isStill = path.every((point) => travel(start, point) < STILL);
      const menu = isStill && accentMenuFor(board, key);
      if (menu)
        become(chooseAccent(context, menu, key.frame.x + key.frame.width / 2));
    }),
    move: (to) => {
      path.push(to);
      pull = null;
      if (key.flick && isPull(board, start, path)) {
        if (swipe && spellsWord(board, key, to)) pull = "word";
        else if (to.y - start.y >= FLICK_START) pull = "flick";
        return;
      }

      const reached = keyAt(board, to);
      if (reached === key || travel(start, to) < drift) return;
      if (swipe) become(swipe);
      else if (reached.action === "character")
        become(pressCharacter(context, reached, to, 0));
    },
    lift: () => {
      if (pull === "word") swipe?.lift?.();
      else if (pull && key.flick) intents.type(key.flick);
      else tap();
    },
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
    // Until the cursor's first step, this is still a tap.
    if (Math.abs(across) < SLIDE_START + SLIDE_STEP) return;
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
  { board, intents }: GestureContext,
  key: PlacedKey,
  start: Point,
): Gesture => {
  let hasLeft = false;
  return {
    look: () => pressed(key),
    move: (to) => {
      hasLeft = travel(start, to) >= HURRIED_DRIFT && keyAt(board, to) !== key;
    },
    lift: () => {
      if (!hasLeft) intents.tap(key, null);
    },
  };
};

/** Held alone, Shift locks. Held while another finger types, it lasts until it is let go. */
const pressShift = (
  context: GestureContext,
  key: PlacedKey,
  start: Point,
): Gesture => {
  const { clock, intents, become } = context;
  const tap = pressFunction(context, key, start);
  if (intents.isShiftLocked()) return tap;

  const hold = () => {
    intents.lockShift();
    return intents.releaseShift;
  };
  return {
    ...tap,
    hold,
    stopTimer: clock.after(LONG_PRESS_MS, () => {
      intents.lockShift();
      become({ look: tap.look, hold });
    }),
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
    case "shift":
      return pressShift(context, key, start);
    default:
      return pressFunction(context, key, start);
  }
};
