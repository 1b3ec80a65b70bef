// Chooses the dictionary's words, their spelling and how likely each is. Maps are by lower case.
import type { Entry } from "@jackdaw/keyboard/src/engine/language/dictionary/buildLexicon";
import { keysOf } from "@jackdaw/keyboard/src/engine/language/keys";
import { OFFENSIVE_ROOTS } from "@jackdaw/keyboard/src/engine/language/offensive";
import type { WordSources } from "./sources";
import type { SphinxModel } from "./sphinxModel";
import { chooseUnlisted } from "./unlisted";

const ENDINGS = ["s", "es", "'s", "ed", "er", "ers", "ing", "y"];

const withEndings = (word: string) => {
  const stems = [word, word.replace(/e$/, ""), word + word.slice(-1)];
  return ENDINGS.flatMap((ending) =>
    (/^[eiy]/.test(ending) ? stems : [word]).map((stem) => stem + ending),
  );
};

const offensiveTest = ({ offensive, harmless }: WordSources) => {
  const forms = new Set([...offensive, ...offensive.flatMap(withEndings)]);
  const exceptions = new Set(harmless);
  return (word: string) =>
    !exceptions.has(word) && (forms.has(word) || OFFENSIVE_ROOTS.test(word));
};

/** The part of a word's probability that comes from Wikipedia. The rest comes from conversation. */
const WRITTEN_SHARE = 0.35;
/** Wikipedia may make a word this many times likelier. More than that is its own jargon. */
const MAX_WRITTEN_GAIN = 20;
/** What conversation is taken to give a word that its model lacks, when a gain is capped. */
const UNSPOKEN_PROBABILITY = 2e-7;
const MIN_PROBABILITY = 4e-9;
const MIN_OWN_LIST_PROBABILITY = 4e-6;
/** Of the plain word's probability, where both spellings are listed: `résumé` and `resume`. */
const ACCENTED_SHARE = 0.1;

/** Nats. An unlisted word that seems commoner than this is a common mistake. */
const MIN_UNLISTED_COST = 15;

/** Zipf's law, with the steeper fall that sets in after the first 12,000 words. */
const probabilityAtRank = (rank: number) =>
  0.1 / (rank + 2) / (1 + rank / 12_000);

const isShort = (word: string) => keysOf(word).length <= 2;

const capitalCount = (word: string) => word.match(/\p{Lu}/gu)?.length ?? 0;

/** One spelling for each word: the one with the fewest capitals, as `bill` is never wrong. */
const chooseSpellings = (listed: string[], preferred: string[]) => {
  const byCapitals = listed.toSorted(
    (a, b) => capitalCount(b) - capitalCount(a),
  );
  return new Map(
    [...byCapitals, ...preferred].map((word) => [word.toLowerCase(), word]),
  );
};

export const chooseEntries = (
  sources: WordSources,
  { unigrams }: SphinxModel,
) => {
  const spoken = new Map(
    unigrams.map(({ word, probability }) => [word, probability]),
  );
  const written = new Map(
    sources.wikipedia.map((word, rank) => [word, probabilityAtRank(rank)]),
  );
  const isInUse = (word: string) =>
    spoken.has(word.toLowerCase()) || written.has(word.toLowerCase());
  const ownWords = new Set([...sources.names, ...sources.informal]);
  const isOffensive = offensiveTest(sources);

  const spellings = chooseSpellings(
    [
      ...sources.british.filter(isInUse),
      ...sources.american.filter(
        (word) => !word.endsWith("'s") || isInUse(word),
      ),
    ].filter((word) => !isShort(word)),
    [...sources.short, ...ownWords],
  );

  const measured = (word: string) => {
    const said = spoken.get(word);
    // In Wikipedia, short words are often initials and halves of contractions.
    const gain = isShort(word) ? 1 : MAX_WRITTEN_GAIN;
    const read = Math.min(
      written.get(word) ?? 0,
      gain * (said ?? UNSPOKEN_PROBABILITY),
    );
    return (1 - WRITTEN_SHARE) * (said ?? 0) + WRITTEN_SHARE * read;
  };

  // Neither source of probabilities has accents.
  const probabilityOf = (word: string) => {
    const plain = word.normalize("NFD").replace(/\p{M}/gu, "");
    return (
      measured(plain) *
      (plain !== word && spellings.has(plain) ? ACCENTED_SHARE : 1)
    );
  };

  const entryOf = (word: string): Entry => {
    const spelling = spellings.get(word) ?? word;
    const floor = ownWords.has(spelling)
      ? MIN_OWN_LIST_PROBABILITY
      : MIN_PROBABILITY;
    const cost = -Math.log(Math.max(floor, probabilityOf(word)));
    if (isOffensive(word)) return { spelling, cost, restriction: "offensive" };
    if (spellings.has(word)) return { spelling, cost };
    return {
      spelling,
      cost: Math.max(cost, MIN_UNLISTED_COST),
      restriction: "unlisted",
    };
  };

  const unlisted = chooseUnlisted({
    listed: [...spellings.keys()],
    spoken: [...spoken.keys()],
    wikipedia: sources.wikipedia,
    probabilityOf,
  });
  const words = new Set([
    ...spellings.keys(),
    ...unlisted,
    ...sources.offensive,
  ]);
  return new Map([...words].sort().map((word) => [word, entryOf(word)]));
};
