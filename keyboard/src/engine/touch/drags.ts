import type { Point } from "../language/language";
import { choiceAt, type AccentMenu } from "../layout/accents";
import { toLetterGrid } from "../layout/board";
import type { Gesture, GestureContext } from "./gesture";

/** Points of travel on the space bar for each character. */
export const SLIDE_STEP = 8;

/** How many of a swipe's latest points are drawn. */
const TRAIL_POINTS = 24;

export const slideCursor = (
  { intents }: GestureContext,
  fromX: number,
): Gesture => {
  let anchor = fromX;
  return {
    look: () => ({ kind: "slide" }),
    move: ({ x }) => {
      while (Math.abs(x - anchor) >= SLIDE_STEP) {
        const direction = x < anchor ? -1 : 1;
        anchor += direction * SLIDE_STEP;
        intents.slide(direction);
      }
    },
  };
};

export const swipeWord = (
  { board, intents }: GestureContext,
  path: Point[],
  onNoWord: () => void,
): Gesture => ({
  look: () => ({ kind: "swipe", trail: path.slice(-TRAIL_POINTS) }),
  move: (to) => path.push(to),
  lift: () => {
    if (!intents.swipe(path.map((point) => toLetterGrid(board, point))))
      onNoWord();
  },
});

export const chooseAccent = (
  { intents }: GestureContext,
  menu: AccentMenu,
  fromX: number,
): Gesture => {
  let chosen = choiceAt(menu, fromX);
  return {
    look: () => ({ kind: "accents", menu, chosen }),
    move: ({ x }) => {
      chosen = choiceAt(menu, x);
    },
    lift: () => intents.type(menu.choices[chosen] ?? ""),
  };
};
