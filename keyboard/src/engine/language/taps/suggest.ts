import { type Context, readContext, type Vocabulary } from "../context";
import { byCost } from "../cost";
import { ROOT } from "../dictionary/lexicon";
import { NO_SUGGESTIONS, type Suggestions, type TypedWord } from "../language";
import type { Aim } from "../learning/touchModel";
import { styleLike } from "../spelling";
import { shouldReplace } from "./autoCorrection";
import { completionsOfBest } from "./completions";
import { type Reading, readingsOf } from "../readings";
import { searchTaps } from "./search";
import { splitsOf } from "./splits";
import { pressesOf, tapsOf } from "./taps";

const SUGGESTION_COUNT = 3;
/** Readings that are spelled out. Some turn out alike, or lose their place over an apostrophe. */
const READING_COUNT = 5;
/** Nats for an apostrophe that was not typed, and for a typed one that the word lacks. */
const MISSING_APOSTROPHE = 0.3;
const EXTRA_APOSTROPHE = 7;
/** Nats that a completion gives away to a word which the taps already spell to its end. */
const UNFINISHED = 1;
/** Nats behind the best reading, beyond which an empty slot is better. */
const MAX_LAG = 9;

const hasApostrophe = (text: string) => /['’]/.test(text);

/** The search sees letter keys only. */
const withApostropheCost = (typed: string, reading: Reading): Reading => {
  if (hasApostrophe(typed) === hasApostrophe(reading.text)) return reading;
  const added = hasApostrophe(typed) ? EXTRA_APOSTROPHE : MISSING_APOSTROPHE;
  return {
    ...reading,
    misfit: reading.misfit + added,
    cost: reading.cost + added,
  };
};

const worthShowing = (readings: Reading[]) => {
  const bestCost = Math.min(...readings.map(({ cost }) => cost));
  return readings.filter(({ cost }) => cost < bestCost + MAX_LAG).sort(byCost);
};

const firstDistinct = (words: string[]) =>
  [...new Set(words)].slice(0, SUGGESTION_COUNT);

const nextWords = ({ dictionary }: Vocabulary, context: Context) => {
  const anyWord = { lexicon: dictionary, node: ROOT, misfit: 0 };
  const matches = completionsOfBest(dictionary, context, [anyWord]);
  return readingsOf(matches, context, SUGGESTION_COUNT).map(({ text }) => text);
};

export const suggest = (
  vocabulary: Vocabulary,
  aim: Aim,
  typed: TypedWord,
  mayCorrect: boolean,
): Suggestions => {
  const { dictionary, lexicons } = vocabulary;
  const context = readContext(dictionary, typed.context);
  if (!typed.text)
    return { ...NO_SUGGESTIONS, words: nextWords(vocabulary, context) };

  const taps = tapsOf(pressesOf(typed), aim);
  const { words, prefixes } = searchTaps(lexicons, taps);
  const finished = [
    ...readingsOf(words, context, READING_COUNT),
    ...splitsOf(dictionary, context, taps),
  ]
    .map((reading) => withApostropheCost(typed.text, reading))
    .sort(byCost);
  const unfinished = readingsOf(
    completionsOfBest(dictionary, context, prefixes),
    context,
    READING_COUNT,
  )
    .map((reading) => ({ ...reading, cost: reading.cost + UNFINISHED }))
    .map((reading) => withApostropheCost(typed.text, reading));

  const styled = ({ text }: Reading) => styleLike(typed.text, text);
  const offers = worthShowing([...finished, ...unfinished]).map(styled);
  const [best] = finished;
  const correction =
    mayCorrect &&
    best &&
    styled(best) !== typed.text &&
    shouldReplace(vocabulary, context, typed, best)
      ? styled(best)
      : typed.text;
  const cost = best?.cost ?? Infinity;
  return correction === typed.text
    ? { words: firstDistinct(offers), correction: null, cost }
    : { words: firstDistinct([correction, ...offers]), correction, cost };
};
