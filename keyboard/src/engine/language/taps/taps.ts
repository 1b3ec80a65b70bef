import {
  depthInSpaceBar,
  KEYS,
  keysApart,
  keysOf,
  lettersOf,
  type Position,
} from "../keys";
import type { TypedWord } from "../language";
import type { Aim } from "../learning/touchModel";
import {
  extraLetterCost,
  LETTER_FOR_SPACE,
  REPLACEMENT_COSTS,
} from "./mistakes";

interface Press {
  letter: number;
  touch: Position | null;
}

/** One typed letter, and what else it could have been. Costs are relative to taking it as typed. */
export interface Tap extends Press {
  /** If each letter was the one meant. */
  costs: readonly number[];
  /** If no letter was meant. */
  extraCost: number;
  /** If the space bar was meant. */
  spaceCost: number;
}

/** Nats. However a user aims, no other key is likelier than the one touched by more than this. */
const MAX_ADVANTAGE = 3;
/** Key sizes. A touch this close to a centre hit the key that it was aimed at, whatever was learned. */
const BULLSEYE = 0.1;
const LETTERS_ABOVE_SPACE = lettersOf("cvbnm");
/** How deep into the space bar people tap, and the standard deviation of that, in key heights. */
const SPACE_DEPTH = 0.28;
const SPACE_SPREAD = 0.17;
/** The cost of a tap at that depth, on the scale of the touch model's costs for letters. */
const SPACE_BASE = -1;

/** A wrong letter is a slip of the finger or of the mind, whichever explains it better. */
const withSlips = (mistakes: number[], slips: number[], typed: number) => {
  const asTyped = slips[typed] ?? 0;
  return mistakes.map((mistake, letter) => {
    const slip = (slips[letter] ?? Infinity) - asTyped;
    return slip < mistake ? Math.max(slip, -MAX_ADVANTAGE) : mistake;
  });
};

const spaceCostOf = ({ letter, touch }: Press, costAsLetter: number) => {
  if (!LETTERS_ABOVE_SPACE.includes(letter)) return Infinity;
  if (!touch) return LETTER_FOR_SPACE;
  const deviations = (depthInSpaceBar(touch) - SPACE_DEPTH) / SPACE_SPREAD;
  return Math.min(
    LETTER_FOR_SPACE,
    SPACE_BASE + deviations ** 2 / 2 - costAsLetter,
  );
};

/** The letter keys of a word, and where each was touched. Apostrophes are left out. */
export const pressesOf = ({ text, touches }: TypedWord) =>
  text.split("").flatMap((character, index) =>
    lettersOf(keysOf(character)).map((letter): Press => ({
      letter,
      touch: touches[index] ?? null,
    })),
  );

/** From the centre of its key, in key sizes. Infinite with no touch. */
export const missOf = ({ letter, touch }: Press) =>
  touch ? keysApart(touch, KEYS[letter] ?? touch) : Infinity;

export const tapsOf = (presses: readonly Press[], aim: Aim): Tap[] => {
  const letters = presses.map(({ letter }) => letter);

  return presses.map(({ letter, touch }, index) => {
    const mistakes = REPLACEMENT_COSTS[letter] ?? [];
    const isOffCentre = touch && missOf({ letter, touch }) > BULLSEYE;
    const slips = isOffCentre ? aim(touch) : null;
    return {
      letter,
      touch,
      costs: slips ? withSlips(mistakes, slips, letter) : mistakes,
      extraCost: extraLetterCost(letters, index),
      spaceCost: spaceCostOf({ letter, touch }, slips?.[letter] ?? 0),
    };
  });
};
