import type { Frame } from "@jackdaw/keyboard/src/contracts/host";
import type { Point } from "../language/language";
import { BAR_HEIGHT } from "./heights";
import { isLetterKey, widthOf, type Key, type Row } from "./key";

/** A key and its cell. Cells touch: the gaps between keys are only drawn. */
export type PlacedKey = Key & { id: string; frame: Frame };

/** A layout at a size, in points from its top left corner. */
export interface Board {
  width: number;
  height: number;
  keyWidth: number;
  rowHeight: number;
  keys: PlacedKey[];
}

export const placeKeys = (
  rows: readonly Row[],
  width: number,
  height: number,
): Board => {
  const keyWidth = width / Math.max(...rows.map(({ keys }) => widthOf(keys)));
  const rowHeight = height / rows.length;

  const keys = rows.flatMap(({ indent = 0, keys }, row) =>
    keys.map((key, column) => ({
      ...key,
      id: "text" in key || "page" in key ? `${row}:${column}` : key.action,
      frame: {
        x: (indent + widthOf(keys.slice(0, column))) * keyWidth,
        y: row * rowHeight,
        width: key.width * keyWidth,
        height: rowHeight,
      },
    })),
  );
  return { width, height, keyWidth, rowHeight, keys };
};

const distanceTo = ({ x, y, width, height }: Frame, point: Point) =>
  Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );

/** In key sizes. Taps aimed at a letter stray this far onto Shift and Backspace. */
const LETTER_REACH = 0.25;

/** The nearest key, so that no touch is lost in a margin. */
export const keyAt = ({ keys, keyWidth, rowHeight }: Board, point: Point) => {
  const nearestOf = (candidates: PlacedKey[]) =>
    candidates.reduce((nearest, key) =>
      distanceTo(key.frame, point) < distanceTo(nearest.frame, point)
        ? key
        : nearest,
    );
  const hit = nearestOf(keys);
  if (hit.action !== "shift" && hit.action !== "backspace") return hit;

  const letters = keys.filter(
    (key) =>
      isLetterKey(key) &&
      distanceTo(key.frame, point) <=
        LETTER_REACH * Math.min(keyWidth, rowHeight),
  );
  return letters.length > 0 ? nearestOf(letters) : hit;
};

export const clamp = (value: number, min: number, max: number) =>
  Math.max(min, Math.min(value, max));

/** Where a bubble stands over a key. iOS cuts off whatever leaves the keyboard, so none does. */
export const frameAbove = (
  board: Board,
  { frame }: PlacedKey,
  width: number,
  offset = 0,
): Frame => ({
  x: clamp(
    frame.x + (frame.width - width) / 2 + offset,
    0,
    board.width - width,
  ),
  y: frame.y - BAR_HEIGHT,
  width,
  height: BAR_HEIGHT,
});

/** In the language engine's units. Phone and tablet stagger their letters alike. */
export const toLetterGrid = (board: Board, { x, y, time }: Point): Point => ({
  x: x / (board.keyWidth * 10),
  y: y / (board.rowHeight * 3),
  time,
});
