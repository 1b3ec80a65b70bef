import {
  KEY_HEIGHT,
  KEY_WIDTH,
  keyCentre,
  keysOf,
  nearestKey,
} from "@jackdaw/keyboard/src/engine/language/keys";
import type {
  Point,
  TypedWord,
} from "@jackdaw/keyboard/src/engine/language/language";
import { createDice } from "./dice";

const POINTS_PER_LETTER = 12;
const FRAME_MS = 16;

/** A made-up typist, who misses each key's centre by up to `sloppiness` key sizes. */
export const createFinger = (sloppiness = 0, seed = 1) => {
  const { fraction } = createDice(seed);
  const miss = () => sloppiness * (fraction() - fraction());

  const touchesFor = (word: string) =>
    Array.from(keysOf(word), keyCentre)
      .filter((centre) => centre !== null)
      .map(({ x, y }): Point => ({
        x: x + miss() * KEY_WIDTH,
        y: y + miss() * KEY_HEIGHT,
        time: 0,
      }));

  return {
    tap: (word: string, context = ""): TypedWord => {
      const touches = touchesFor(word);
      return { text: touches.map(nearestKey).join(""), touches, context };
    },

    /** Glides from key to key, slowing at each. */
    swipe: (word: string) =>
      touchesFor(word).flatMap((to, letter, touches) => {
        const from = touches[letter - 1];
        if (!from) return [to];
        return Array.from({ length: POINTS_PER_LETTER }, (_, step): Point => {
          const part =
            (1 - Math.cos((Math.PI * (step + 1)) / POINTS_PER_LETTER)) / 2;
          return {
            x: from.x + part * (to.x - from.x),
            y: from.y + part * (to.y - from.y),
            time: (letter * POINTS_PER_LETTER + step) * FRAME_MS,
          };
        });
      }),
  };
};
