// A tap meant for the space bar often lands on the letters above it, or is missed altogether.
import {
  type Context,
  contextAfter,
  readContext,
  type Vocabulary,
} from "../context";
import { lowestCost } from "../cost";
import type { Dictionary } from "../dictionary/format";
import { isOffered, spell, wordsWithKeys } from "../dictionary/lexicon";
import { shareOf } from "../dictionary/ngrams";
import {
  ALPHABET,
  isBelowLetters,
  KEY_HEIGHT,
  nearestKey,
  type Position,
} from "../keys";
import type { Point, TypedWord } from "../language";
import type { Aim } from "../learning/touchModel";
import { isWord } from "../spelling";
import { completionsOfBest } from "./completions";
import { type Reading, readingsOf } from "../readings";
import { searchTaps } from "./search";
import { pressesOf, type Tap, tapsOf } from "./taps";

const KEYS_ABOVE_SPACE = "cvbnm";
/** In key heights above and below the bar's upper edge: the band in which a tap is in doubt. */
const DOUBT_ABOVE = 0.25;
const DOUBT_BELOW = 0.15;
/** Nats against a space for a tap on that edge, and for each key height above it. */
const AT_EDGE = -1;
const PER_KEY_HEIGHT = 16;
/** Nats by which the key that was hit must be beaten. */
const HIT_KEY_LEAD = 2;
/** Nats for a space that hit a key above the bar anywhere, and for one that was left out. */
const LETTER_FOR_SPACE = 6;
const MISSING_SPACE = 7;

/** In key heights above the space bar. */
const heightOf = (touch: Position) => (1 - touch.y) / KEY_HEIGHT;

const edgeCost = (touch: Position) =>
  AT_EDGE + PER_KEY_HEIGHT * heightOf(touch);

const costAsSpace = ({ letter, touch }: Tap) =>
  KEYS_ABOVE_SPACE.includes(ALPHABET.charAt(letter))
    ? Math.min(LETTER_FOR_SPACE, touch ? edgeCost(touch) : Infinity)
    : Infinity;

/** Weighs the word ending here against every word that would go on with this tap. */
export const isAimedAtSpace = (
  { dictionary, lexicons }: Vocabulary,
  aim: Aim,
  word: TypedWord,
  touch: Point,
) => {
  const key = nearestKey(touch);
  const height = heightOf(touch);
  const isOnBar = isBelowLetters(touch);
  const isInDoubt =
    height < DOUBT_ABOVE &&
    height > -DOUBT_BELOW &&
    KEYS_ABOVE_SPACE.includes(key);
  if (!isInDoubt || !isWord(word.text)) return isOnBar;

  const context = readContext(dictionary, word.context);
  const press = { letter: ALPHABET.indexOf(key), touch };
  const taps = tapsOf([...pressesOf(word), press], aim);
  const ended = searchTaps(lexicons, taps.slice(0, -1)).words;
  const continued = completionsOfBest(
    dictionary,
    context,
    searchTaps(lexicons, taps).prefixes,
  );
  const forSpace =
    lowestCost(readingsOf(continued, context, 1)) -
    lowestCost(readingsOf(ended, context, 1)) -
    edgeCost(touch);
  const isOverruled = (isOnBar ? -forSpace : forSpace) > HIT_KEY_LEAD;
  return isOnBar !== isOverruled;
};

/** The ways to read the taps as two words that are known to go together. */
export const splitsOf = (
  dictionary: Dictionary,
  context: Context,
  taps: readonly Tap[],
) => {
  const keys = taps.map(({ letter }) => ALPHABET.charAt(letter)).join("");
  const wordsOf = (part: string) =>
    wordsWithKeys(dictionary, part).filter((word) =>
      isOffered(dictionary, word),
    );

  const join = (first: number, rest: string, misfit: number): Reading[] =>
    wordsOf(rest).flatMap((second) => {
      const between = contextAfter(dictionary, [...context.words, first]);
      const isPair = between.histories.some(
        (history) => shareOf(dictionary, history, second) > 0,
      );
      if (!isPair) return [];
      return {
        text: `${spell(dictionary, first)} ${spell(dictionary, second)}`,
        misfit,
        cost:
          misfit +
          context.costOf(dictionary, first) +
          between.costOf(dictionary, second),
      };
    });

  return taps.flatMap((tap, index) =>
    wordsOf(keys.slice(0, index)).flatMap((first) => [
      ...join(first, keys.slice(index), MISSING_SPACE),
      ...join(first, keys.slice(index + 1), costAsSpace(tap)),
    ]),
  );
};
