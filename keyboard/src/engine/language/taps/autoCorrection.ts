// Whether to replace what was typed. A wrong correction annoys more than a missed one, so the
// typed text starts ahead. All constants are in nats unless they say otherwise.
import { type Context, findWord, type Vocabulary } from "../context";
import { costOfLetters } from "../dictionary/letterModel";
import { costAt, isOffered, NO_NODE } from "../dictionary/lexicon";
import { SENTENCE_START } from "../dictionary/ngrams";
import { keysOf } from "../keys";
import { isOffensive } from "../offensive";
import { hasCapital, isAllCapitals, plainForm } from "../spelling";
import type { Reading } from "./readings";

/** The head start of a word that is in a lexicon. */
const KNOWN_WORD_LEAD = 1.5;
/** A word that costs less than this is in everyday use, and gives way only to a near miss. */
const EVERYDAY_COST = 16;
const NEAR_MISS = 4;
/** Added to a word that is in use but in no spelling list, since some are common misspellings. */
const UNLISTED_WORD = 1;
/** A word that is in no lexicon costs this, and this share of the letter model's cost. */
const UNKNOWN_WORD = 7;
const LETTER_MODEL_WEIGHT = 0.7;
/** The head start of a word given a capital on purpose: likely a name or an abbreviation. */
const NAME_LEAD = 3;
/** A possessive that no lexicon holds costs this more than its owner. */
const POSSESSIVE = 3;

/** An accent, a closing apostrophe or a capital after a small letter takes intent. */
const DELIBERATE = /[^A-Za-z'’]|['’]$|[a-z][A-Z]|^[A-Z]{2,}s$/;
const POSSESSIVE_ENDING = /['’]s$/i;

const entriesFor = ({ lexicons }: Vocabulary, text: string) =>
  lexicons
    .map((lexicon) => ({ lexicon, word: findWord(lexicon, text) }))
    .filter(({ word }) => word !== NO_NODE);

const costAsKnown = (
  entries: ReturnType<typeof entriesFor>,
  context: Context,
) =>
  Math.min(
    ...entries.map(
      ({ lexicon, word }) =>
        context.costOf(lexicon, word) +
        (isOffered(lexicon, word) ? -KNOWN_WORD_LEAD : UNLISTED_WORD),
    ),
  );

const costAsUnknown = ({ dictionary }: Vocabulary, text: string) =>
  UNKNOWN_WORD +
  LETTER_MODEL_WEIGHT * costOfLetters(dictionary.letterCosts, keysOf(text));

const costAsPossessive = (
  vocabulary: Vocabulary,
  context: Context,
  text: string,
) =>
  POSSESSIVE_ENDING.test(text)
    ? POSSESSIVE +
      costAsKnown(entriesFor(vocabulary, text.slice(0, -2)), context)
    : Infinity;

const looksLikeName = (text: string, context: Context) =>
  isAllCapitals(text) ||
  (hasCapital(text) && context.words.at(-1) !== SENTENCE_START);

/** The reading that should replace the text, from readings that come cheapest first. */
export const chooseCorrection = (
  vocabulary: Vocabulary,
  context: Context,
  text: string,
  readings: readonly Reading[],
) => {
  if (DELIBERATE.test(text) || isOffensive(vocabulary.dictionary, text))
    return undefined;

  const entries = entriesFor(vocabulary, text);
  const isEveryday = entries.some(
    ({ lexicon, word }) =>
      isOffered(lexicon, word) && costAt(lexicon, word) < EVERYDAY_COST,
  );
  const asUnknown = costAsUnknown(vocabulary, text);
  const costToBeat =
    Math.min(
      asUnknown,
      costAsKnown(entries, context),
      costAsPossessive(vocabulary, context, text),
    ) - (looksLikeName(text, context) ? NAME_LEAD : 0);

  return readings.find((reading) => {
    const isSameWord = plainForm(reading.text) === plainForm(text);
    if (isSameWord) return reading.cost < asUnknown;
    return (
      reading.cost < costToBeat && (!isEveryday || reading.misfit < NEAR_MISS)
    );
  });
};
