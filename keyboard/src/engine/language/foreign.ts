// Whether a sentence is in another language. Each word adds to the odds of that. All are in nats.
import { findWord, readContext, type Vocabulary } from "./context";
import type { Dictionary } from "./dictionary/format";
import { costOfLetters } from "./dictionary/letterModel";
import { FOREIGN_WORDS } from "./foreignWords";
import { keysOf } from "./keys";
import type { TypedWord } from "./language";
import { hasCapital, isWord } from "./spelling";

const ENGLISH = -4;
const FOREIGN = 8;
/** The odds stay between these, so that they can follow a change of language. */
const SURELY_ENGLISH = -8;
const SURELY_FOREIGN = 16;

/** The most that one word proves. An unknown one may be a typo or a name, and is never enough. */
const PROOF = { english: 6, common: 9, unknown: 3.9, name: 1 };

/** The costs of a word in some other language: one of the commonest, and any other. */
const COMMON = { word: 4, letter: 0.25 };
const OTHER = { word: 3, letter: 0.6, letterModelWeight: 0.4 };

export const isEnglish = (odds: number) => odds <= ENGLISH;

export const isForeign = (odds: number) => odds >= FOREIGN;

export const withEvidence = (odds: number, foreignness: number) =>
  Math.max(SURELY_ENGLISH, Math.min(odds + foreignness, SURELY_FOREIGN));

const asForeign = ({ letterCosts }: Dictionary, keys: string) =>
  FOREIGN_WORDS.has(keys)
    ? { cost: COMMON.word + COMMON.letter * keys.length, proof: PROOF.common }
    : {
        cost:
          OTHER.word +
          OTHER.letter * keys.length +
          OTHER.letterModelWeight * costOfLetters(letterCosts, keys),
        proof: PROOF.unknown,
      };

/** `readingCost` is that of the likeliest English word that the text could be a mistake for. */
export const foreignnessOf = (
  { dictionary, lexicons }: Vocabulary,
  { text, context: textBefore }: Omit<TypedWord, "touches">,
  readingCost: number,
) => {
  if (!isWord(text)) return PROOF.unknown;
  const context = readContext(dictionary, textBefore);
  const asEnglish = Math.min(
    readingCost,
    ...lexicons.map((lexicon) =>
      context.costOf(lexicon, findWord(lexicon, text)),
    ),
  );
  const { cost, proof } = asForeign(dictionary, keysOf(text));
  const isName = hasCapital(text) && !context.startsSentence;
  return Math.max(
    -PROOF.english,
    Math.min(asEnglish - cost, isName ? PROOF.name : proof),
  );
};
