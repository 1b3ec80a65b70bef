// Everyday words that are also a contraction without its apostrophe. Only what follows tells which
// was meant. All figures are in nats, in favour of the contraction.
import { contextAfter, findWord, readContext } from "../context";
import type { Dictionary } from "../dictionary/format";
import type { TypedWord } from "../language";
import { isAllCapitals, styleLike } from "../spelling";

const CONTRACTIONS = new Map(
  "it's let's I'll I'd we're we'll we'd he'll she'll she'd"
    .split(" ")
    .map((word) => [word.replace("'", "").toLowerCase(), word]),
);

/** What the words after it must say by themselves. */
const MIN_EVIDENCE_AFTER = 0.2;
/** What both sides must say together. The word model knows nothing of how sentences begin. */
const LEADS: Record<string, { inside: number; atStart: number }> = {
  its: { inside: 3.7, atStart: 1.5 },
  were: { inside: 1.5, atStart: -0.6 },
};
const USUAL_LEAD = 1.5;

/** These follow no possessive. */
const NEVER_OWNED = new Set(
  `a an the this that my your our his her their i we me you him us them it mine yours no not never
  been so too just really already still always also all going gonna getting got here there now today
  tonight tomorrow again yet though enough about like on in at to of for from with up out outside
  over and but or if when because`.split(/\s+/),
);
const SURELY = 4;
/** These follow what is owned. */
const VERB = /^(is|are|was|were|has|had)$/i;
/** For each nat by which the second word leans to a noun. */
const NOUN_WEIGHT = 2;

export const contractionOf = (text: string) =>
  CONTRACTIONS.get(text.toLowerCase());

const costAfter = (dictionary: Dictionary, word: string, next: string) =>
  contextAfter(dictionary, [findWord(dictionary, word)]).costOf(
    dictionary,
    findWord(dictionary, next),
  );

/** The word model's sources often have `its` for `it's`, so `their` helps to stand for the possessive. */
const againstPossessive = (
  leaning: (word: string, next: string) => number,
  [next = "", further]: readonly string[],
) => {
  const of = (word: string) =>
    (leaning("its", word) + leaning("their", word)) / 2;
  if (NEVER_OWNED.has(next.toLowerCase())) return SURELY;
  if (!further || NEVER_OWNED.has(further.toLowerCase())) return of(next);
  // As in `its great size` and `its length is`
  return VERB.test(further)
    ? 0
    : of(next) + NOUN_WEIGHT * Math.min(0, of(further));
};

/** Which of the two was meant, given the next word or two. Null for any other word. */
export const spellingBefore = (
  dictionary: Dictionary,
  typed: TypedWord,
  following: readonly string[],
) => {
  const plain = typed.text.toLowerCase();
  const contraction = contractionOf(plain);
  if (!contraction || isAllCapitals(typed.text)) return null;

  const context = readContext(dictionary, typed.context);
  const costOf = (word: string) =>
    context.costOf(dictionary, findWord(dictionary, word));
  const leaning = (word: string, next: string) =>
    costAfter(dictionary, word, next) -
    costAfter(dictionary, contraction, next);

  const before = costOf(plain) - costOf(contraction);
  const after =
    plain === "its"
      ? againstPossessive(leaning, following)
      : leaning(plain, following[0] ?? "");
  const lead =
    LEADS[plain]?.[context.startsSentence ? "atStart" : "inside"] ?? USUAL_LEAD;
  return after > MIN_EVIDENCE_AFTER && before + after > lead
    ? styleLike(typed.text, contraction)
    : typed.text;
};
