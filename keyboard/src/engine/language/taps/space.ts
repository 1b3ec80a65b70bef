// One space tap in eight lands on the letters above the bar, and some letter taps land on the bar.
import { type Match, readContext, type Vocabulary } from "../context";
import { ALPHABET, depthInSpaceBar, nearestKey } from "../keys";
import type { Point, TypedWord } from "../language";
import type { Aim } from "../learning/touchModel";
import { readingsOf } from "../readings";
import { isWord } from "../spelling";
import { completionsOfBest } from "./completions";
import { searchTaps } from "./search";
import { pressesOf, tapsOf } from "./taps";

/** In key heights above and below the bar's upper edge: the band in which a tap is in doubt. */
const DOUBT_ABOVE = 0.2;
const DOUBT_BELOW = 0.2;
/** Nats by which a letter that was hit must be beaten, and the bar likewise. */
const LETTER_LEAD = 2.5;
const SPACE_LEAD = 0.5;

/** Weighs the word ending here against the likeliest one that would go on with this tap. */
export const isAimedAtSpace = (
  { dictionary, lexicons }: Vocabulary,
  aim: Aim,
  word: TypedWord,
  touch: Point,
) => {
  const depth = depthInSpaceBar(touch);
  const isOnBar = depth >= 0;
  if (depth < -DOUBT_ABOVE || depth > DOUBT_BELOW || !isWord(word.text))
    return isOnBar;

  const context = readContext(dictionary, word.context);
  const bestCost = (matches: Match[]) =>
    readingsOf(matches, context, 1)[0]?.cost ?? Infinity;
  const press = { letter: ALPHABET.indexOf(nearestKey(touch)), touch };
  const taps = tapsOf([...pressesOf(word), press], aim);
  const { words } = searchTaps(lexicons, taps.slice(0, -1));
  const { prefixes } = searchTaps(lexicons, taps);
  const asSpace = bestCost(words) + (taps.at(-1)?.spaceCost ?? Infinity);
  const asLetter = bestCost(completionsOfBest(dictionary, context, prefixes));

  if (asSpace + asLetter === Infinity) return isOnBar;
  return asSpace + (isOnBar ? -SPACE_LEAD : LETTER_LEAD) < asLetter;
};
