// A close match is a clip that matches another reading of the query: with a typo mended, another
// ending, or one word left out.
import { findPhoneNumber, LINE_DIGITS, phoneNumberOf } from "./phoneNumbers";
import { GRADED_LENGTH, type Lookup, type Search } from "./search";
import { COSTS, spellingsOf, type Spelling } from "./spellings";
import {
  BEGINNING,
  bestOccurrence,
  INSIDE,
  termOf,
  WHOLE,
  type Term,
} from "./term";
import { FOLDED_LETTERS, hasDigit, isWordEdge, vocabularyOf } from "./words";

/** Close matches are offered when fewer clips than this match exactly. */
export const FEW_MATCHES = 10;

const MOST_TERMS = 12;
/** The slips of one reading may add up to this. */
const MOST_COST = 3 * COSTS.typo;
/** What it costs to leave a word out, and the most that the others may cost then. One word of two says little. */
const OMISSION = {
  ofTwo: { cost: MOST_COST + 1, mostOfRest: COSTS.beginning },
  ofMore: { cost: 2 * COSTS.typo, mostOfRest: COSTS.typo },
};
/** What is left of a query must have this many characters. */
const SHORTEST_REST = 4;

export interface Reading {
  /** The query that the clip matches exactly. */
  query: string;
  cost: number;
  omitted?: string;
}

interface CloseLookup extends Lookup {
  /** The least that a reading costs which only this lookup finds. */
  cost: number;
}

export interface CloseSearch {
  /** The cheapest reading that a `searchable` text matches. */
  read: (text: string) => Reading | null;
  /**
   * Where an index finds such texts: first with every term, then without each in turn. Each list
   * runs from the best matches to the lookup that holds them all.
   */
  lookups: CloseLookup[][];
}

/** A typo in `exmaple.com` is a typo in one of its words. `e-mail` stays in one piece. */
const closeTermsOf = ({ terms }: Search) =>
  terms.flatMap((term) => {
    const words = vocabularyOf(term.text);
    const comesApart =
      !hasDigit(term.text) &&
      words.length > 0 &&
      words.every((word) => word.length > 2);
    return comesApart ? words.map(termOf) : term;
  });

const isSpelled = ({ text }: Term) => vocabularyOf(text)[0] === text;

/** The words of a query for which `closeSearchFor` looks through a vocabulary. */
export const wordsToRespell = (search: Search) =>
  closeTermsOf(search)
    .slice(0, MOST_TERMS)
    .filter(isSpelled)
    .map(({ text }) => text);

const choiceOf = (term: Term, spellings: Spelling[]) => {
  const words = spellings.map(({ word }) => word);
  // Longest first, or `don` would hide `don't`.
  const pattern = new RegExp(
    `(?:${words.sort().reverse().join("|")})(?![${FOLDED_LETTERS}])`,
    "g",
  );

  const cheapestIn = (text: string): Spelling | undefined => {
    const fit = bestOccurrence(text, term)?.fit ?? INSIDE;
    if (fit < INSIDE)
      return { word: term.text, cost: fit === WHOLE ? 0 : COSTS.beginning };
    if (spellings.length === 0) return undefined;

    const found = Array.from(text.matchAll(pattern))
      .filter(({ index }) => isWordEdge(text, index))
      .map(([word]) => word);
    return spellings.find(({ word }) => found.includes(word));
  };
  return { term, spellings, cheapestIn };
};

type Choice = ReturnType<typeof choiceOf>;

const lookupsOf = (choices: Choice[], mostCost: number, baseCost = 0) => {
  const costs = choices.flatMap(({ spellings }) =>
    spellings.map((it) => it.cost),
  );
  return [...new Set([0, COSTS.beginning, ...costs])]
    .filter((cost) => cost <= mostCost)
    .sort((a, b) => a - b)
    .map((cost): CloseLookup => ({
      cost: baseCost + cost,
      spread: "anywhere",
      fit: cost === 0 ? WHOLE : BEGINNING,
      terms: choices.map(({ term }) => term),
      spellings: choices.map(({ spellings }) =>
        spellings.filter((it) => it.cost <= cost).map(({ word }) => word),
      ),
    }));
};

const respelledSearch = (
  terms: Term[],
  vocabulary: ReadonlySet<string>,
  hasExactMatch: boolean,
): CloseSearch => {
  const isAlone = terms.length === 1;
  const choices = terms.map((term) =>
    choiceOf(
      term,
      isSpelled(term) ? spellingsOf(term.text, vocabulary, isAlone) : [],
    ),
  );
  const without = (choice: Choice) => choices.filter((it) => it !== choice);

  const isPair = terms.length === 2;
  const omission = OMISSION[isPair ? "ofTwo" : "ofMore"];
  // Without its number, a query would find the nearly right ones.
  const omissible = choices.filter(
    (choice) =>
      !(isPair && hasExactMatch) &&
      !hasDigit(choice.term.text) &&
      without(choice).reduce((sum, { term }) => sum + term.text.length, 0) >=
        SHORTEST_REST,
  );

  const read = (text: string): Reading | null => {
    const opening = text.slice(0, GRADED_LENGTH);
    const words: string[] = [];
    let cost = 0;
    let omitted: string | undefined;
    for (const choice of choices) {
      const found = choice.cheapestIn(opening);
      if (found) {
        words.push(found.word);
        cost += found.cost;
      } else if (omitted || !omissible.includes(choice)) return null;
      else omitted = choice.term.text;
    }

    if (cost > (omitted ? omission.mostOfRest : MOST_COST)) return null;
    if (omitted) cost += omission.cost;
    return { query: words.join(" "), cost, omitted };
  };

  return {
    read,
    lookups: [
      lookupsOf(choices, MOST_COST),
      ...omissible.map((choice) =>
        lookupsOf(without(choice), omission.mostOfRest, omission.cost),
      ),
    ],
  };
};

const phoneSearch = ({ sequence }: Search): CloseSearch | null => {
  const number = phoneNumberOf(sequence.map(({ typed }) => typed).join(" "));
  if (!number) return null;

  const terms = [termOf(number.digits.slice(-LINE_DIGITS))];
  return {
    read: (text) => {
      const query = findPhoneNumber(text, number);
      return query ? { query, cost: 0 } : null;
    },
    lookups: [[{ cost: 0, spread: "anywhere", fit: INSIDE, terms }]],
  };
};

/** The vocabulary is the `vocabularyOf` of the clips that may be shown, and of no others. */
export const closeSearchFor = (
  search: Search,
  vocabulary: ReadonlySet<string>,
  hasExactMatch: boolean,
): CloseSearch => {
  const terms = closeTermsOf(search);
  if (terms.length > MOST_TERMS) return { read: () => null, lookups: [] };
  return (
    phoneSearch(search) ?? respelledSearch(terms, vocabulary, hasExactMatch)
  );
};
