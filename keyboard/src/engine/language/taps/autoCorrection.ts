// Whether to replace what was typed. A wrong correction annoys more than a missed one, so the
// typed text starts ahead. All constants are in nats unless they say otherwise.
import { findWord, type Context, type Vocabulary } from "../context";
import { costOfLetters } from "../dictionary/letterModel";
import { costAt, isOffered, NO_NODE } from "../dictionary/lexicon";
import { keysOf } from "../keys";
import type { TypedWord } from "../language";
import { isOffensive } from "../offensive";
import type { Reading } from "../readings";
import { hasCapital, isAllCapitals, plainForm } from "../spelling";
import { contractionOf } from "./contractions";
import { SWAPPED } from "./mistakes";
import { missOf, pressesOf } from "./taps";

/** The head start of a word that is in a lexicon. */
const KNOWN_WORD_LEAD = 2;
/** That of one in no spelling list, which may be a common misspelling. */
const UNLISTED_WORD_LEAD = 1;
/** Given back to a reading that only adds an apostrophe or an accent. */
const SAME_KEYS_CREDIT = 1.1;
/** A word that costs less than this is in everyday use, and gives way only to a near miss. */
const EVERYDAY_COST = 13;
const NEAR_MISS = 5;
/** A rarer word also gives way to one ordinary mistake. */
const ONE_MISTAKE = 7;
/** The worst fit that is accepted for each letter. A short text is close to too many words. */
const MISFIT_PER_LETTER = 2.8;
/** A word that is in no lexicon costs these, and this share of the letter model's cost. */
const UNKNOWN_WORD = 4.7;
const UNKNOWN_LETTER = 0.7;
const LETTER_MODEL_WEIGHT = 0.7;
/** The head start of what is likely a name or an abbreviation. */
const NAME_LEAD = 5;
/** The further one of a listed word or a name, if no touch missed a centre by more key sizes than this. */
const CAREFUL_LEAD = 5;
const CAREFUL_MISS = 0.25;
/** A possessive, a contraction or a name's plural that no lexicon holds costs this more than its stem. */
const ENDINGS = [
  { ending: /['’]s$/i, cost: 3 },
  { ending: /(?<=\w{3})['’](?:d|ll|ve)$/i, cost: 5 },
  { ending: /(?<=^[A-Z][a-z]{4,})s$/, cost: 5 },
];

/** These take intent: `naïve`, `goin'`, `getUser`, `PDFs`. */
const DELIBERATE = /[^A-Za-z'’]|['’]$|[a-z][A-Z]|^[A-Z]{2,}s$/;
const NAME = /^[A-Z][a-z]+$/;
const STRETCH = /(.)\1{2,}/g;

const entriesFor = ({ lexicons }: Vocabulary, text: string) =>
  lexicons
    .map((lexicon) => ({ lexicon, word: findWord(lexicon, text) }))
    .filter(({ word }) => word !== NO_NODE);

type Entries = ReturnType<typeof entriesFor>;

const costAsKnown = (entries: Entries, context: Context) =>
  Math.min(
    ...entries.map(
      ({ lexicon, word }) =>
        context.costOf(lexicon, word) -
        (isOffered(lexicon, word) ? KNOWN_WORD_LEAD : UNLISTED_WORD_LEAD),
    ),
  );

const costAsUnknown = ({ dictionary }: Vocabulary, text: string) =>
  UNKNOWN_WORD +
  UNKNOWN_LETTER * text.length +
  LETTER_MODEL_WEIGHT * costOfLetters(dictionary.letterCosts, keysOf(text));

const costWithEnding = (
  vocabulary: Vocabulary,
  context: Context,
  text: string,
) => {
  const form = ENDINGS.find(({ ending }) => ending.test(text));
  if (!form) return Infinity;
  const stem = text.replace(form.ending, "");
  return form.cost + costAsKnown(entriesFor(vocabulary, stem), context);
};

/** A word drawn out for effect: `nooo`, `pleeease`. */
const isStretched = ({ dictionary }: Vocabulary, text: string) => {
  const plain = text.replace(STRETCH, "$1");
  return plain !== text && isOffered(dictionary, findWord(dictionary, plain));
};

const isCareful = (typed: TypedWord) =>
  pressesOf(typed).every((press) => missOf(press) <= CAREFUL_MISS);

/** The head start of the text over this reading. */
const leadOver = (
  typed: TypedWord,
  entries: Entries,
  context: Context,
  reading: Reading,
) => {
  const { text, touches } = typed;
  const isWellAimed = touches.some(Boolean) && reading.misfit >= NEAR_MISS;
  const isListed = entries.some(({ lexicon, word }) =>
    isOffered(lexicon, word),
  );
  const readsAsName = NAME.test(reading.text);
  // Names resemble each other: `rylan` is no mistake for Dylan unless a finger slipped.
  const isName = hasCapital(text)
    ? isAllCapitals(text) || !context.startsSentence
    : isWellAimed && readsAsName && reading.misfit !== SWAPPED;
  const isMeant = isListed || (isName && NAME.test(text) && !readsAsName);
  // Nothing before it tells `dogs` from `dog's`.
  const mayBePlural = isListed && reading.text.endsWith("'s");
  const hasSameKeys = keysOf(reading.text) === keysOf(text);
  return (
    (isName ? NAME_LEAD : 0) +
    (isWellAimed && isMeant && isCareful(typed) ? CAREFUL_LEAD : 0) -
    (hasSameKeys && !mayBePlural ? SAME_KEYS_CREDIT : 0)
  );
};

/** The better known the text, the closer to its taps a correction must be. */
const isCloseEnough = (text: string, entries: Entries, reading: Reading) => {
  const { misfit } = reading;
  if (misfit > MISFIT_PER_LETTER * text.length) return false;
  const isEveryday =
    text.length === 1 ||
    entries.some(
      ({ lexicon, word }) =>
        isOffered(lexicon, word) && costAt(lexicon, word) < EVERYDAY_COST,
    );
  if (!isEveryday) return entries.length === 0 || misfit <= ONE_MISTAKE;
  return (
    misfit < NEAR_MISS && keysOf(reading.text).length === keysOf(text).length
  );
};

/** Whether the likeliest reading should take the place of the text. */
export const shouldReplace = (
  vocabulary: Vocabulary,
  context: Context,
  typed: TypedWord,
  reading: Reading,
) => {
  const { text } = typed;
  if (
    DELIBERATE.test(text) ||
    reading.text === contractionOf(text) ||
    isStretched(vocabulary, text) ||
    isOffensive(vocabulary.dictionary, text)
  )
    return false;

  const asUnknown = costAsUnknown(vocabulary, text);
  const differsInCaseOnly = plainForm(reading.text) === plainForm(text);
  if (differsInCaseOnly) return reading.cost < asUnknown;

  const entries = entriesFor(vocabulary, text);
  const costToBeat =
    Math.min(
      asUnknown,
      costAsKnown(entries, context),
      costWithEnding(vocabulary, context, text),
    ) - leadOver(typed, entries, context, reading);
  return reading.cost < costToBeat && isCloseEnough(text, entries, reading);
};
