import { keysOf, lettersOf, type Position } from "../keys";
import type { TypedWord } from "../language";
import type { Aim } from "../learning/touchModel";
import { extraLetterCost, REPLACEMENT_COSTS } from "./mistakes";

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
}

/** Nats. However a user aims, no other key is likelier than the one touched by more than this. */
const MAX_ADVANTAGE = 1.5;

/** A wrong letter is a slip of the finger or of the mind, whichever explains it better. */
const withSlips = (mistakes: number[], slips: number[], typed: number) => {
  const asTyped = slips[typed] ?? 0;
  return mistakes.map((mistake, letter) => {
    const slip = (slips[letter] ?? Infinity) - asTyped;
    return slip < mistake ? Math.max(slip, -MAX_ADVANTAGE) : mistake;
  });
};

/** The letter keys of a word, and where each was touched. Apostrophes are left out. */
export const pressesOf = ({ text, touches }: TypedWord) =>
  text.split("").flatMap((character, index) =>
    lettersOf(keysOf(character)).map((letter): Press => ({
      letter,
      touch: touches[index] ?? null,
    })),
  );

export const tapsOf = (presses: readonly Press[], aim: Aim): Tap[] => {
  const letters = presses.map(({ letter }) => letter);

  return presses.map(({ letter, touch }, index) => {
    const mistakes = REPLACEMENT_COSTS[letter] ?? [];
    return {
      letter,
      touch,
      costs: touch ? withSlips(mistakes, aim(touch), letter) : mistakes,
      extraCost: extraLetterCost(letters, index),
    };
  });
};
