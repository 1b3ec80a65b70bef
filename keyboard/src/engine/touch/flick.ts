// On a tablet, pulling a key down gives its number or symbol, and so does not begin a swipe.
import type { Point } from "../language/language";
import type { Board } from "../layout/board";
import type { CharacterKey } from "../layout/key";

/** Points of travel. */
export const FLICK_START = 18;
/** How far a pull may stray from its line, in key widths. */
const WOBBLE = 0.4;
/** Points to the side for each point down. */
const MAX_SLANT = 1.2;

/** The everyday words whose swipe is one stroke down. */
const DOWNWARD_WORDS = ["im", "in", "ok", "on", "pm", "tv", "uh", "um"];
/** In key sizes. A pull straight down passes each of their last letters at 0.5. */
const ON_TARGET = 0.45;

/** Whether a path leads straight down or is one slanted stroke, of any length. */
export const isPull = (board: Board, start: Point, path: readonly Point[]) => {
  const end = path.at(-1) ?? start;
  const [across, down] = [end.x - start.x, end.y - start.y];
  const follows = (slant: number) =>
    path.every(
      ({ x, y }) =>
        Math.abs(x - start.x - slant * (y - start.y)) <=
        WOBBLE * board.keyWidth,
    );
  return (
    (down >= 0 && follows(0)) ||
    (Math.abs(across) < MAX_SLANT * down && follows(across / down))
  );
};

/** Whether a pull from this key has stopped right on the last letter of a word. */
export const spellsWord = (board: Board, from: CharacterKey, end: Point) =>
  board.keys.some(
    ({ frame, ...key }) =>
      key.action === "character" &&
      DOWNWARD_WORDS.includes(from.text + key.text) &&
      Math.hypot(
        (end.x - frame.x) / frame.width - 0.5,
        (end.y - frame.y) / frame.height - 0.5,
      ) < ON_TARGET,
  );
