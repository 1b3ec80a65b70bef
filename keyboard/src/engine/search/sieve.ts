import { isPhrase, type Lookup } from "@jackdaw/common/search/search";
import {
  escaped,
  INSIDE,
  sourceOf,
  WHOLE,
  type Term,
} from "@jackdaw/common/search/term";
import {
  FOLDED_LETTERS,
  isWordEdge,
  withoutGaps,
} from "@jackdaw/common/search/words";
import type { Source } from "./sources";

// Judging every clip would take seconds on Hermes. As the app's index does, the sieve proposes a
// few, and never misses one that matches.

const WORD_EDGE = `(?:(?<![${FOLDED_LETTERS}])|(?![${FOLDED_LETTERS}]))`;

/** What a line must hold: the pattern, or else one of the words, whole. */
interface Need {
  pattern: RegExp;
  words: readonly string[];
  /** A guess at how few lines have it. */
  rarity: number;
}

/** The edge at the start is tested last. Hermes is five times slower when a pattern begins with it. */
const patternOf = (source: string, fit: number) => {
  const end = fit === WHOLE ? WORD_EDGE : "";
  const start = fit === INSIDE ? "" : `(?<=${WORD_EDGE}${source})`;
  return new RegExp(source + end + start, "g");
};

const needsOf = ({ terms, spellings, spread, fit, isLiteral }: Lookup) => {
  const needs = terms.map(({ text }, at): Need => {
    const words = spellings?.[at] ?? [];
    const rarity = text.length - words.length / 8;
    return { pattern: patternOf(sourceOf(text), fit), words, rarity };
  });
  const add = (source: string, fitting: number, rarity: number) =>
    needs.push({ pattern: patternOf(source, fitting), words: [], rarity });

  const texts = terms.map(({ text }) => text);
  if (isPhrase(spread) && terms.every(({ words }) => words.length > 0))
    add(texts.map(sourceOf).join(`[^${FOLDED_LETTERS}]*?`), fit, Infinity);
  for (const { typed } of isLiteral ? terms : [])
    add(escaped(typed), INSIDE, typed.length + 1);
  return needs.sort((a, b) => b.rarity - a.rarity);
};

const wordAt = (text: string, word: string, from = 0) => {
  let at = text.indexOf(word, from);
  while (
    at >= 0 &&
    !(isWordEdge(text, at) && isWordEdge(text, at + word.length))
  )
    at = text.indexOf(word, at + 1);
  return at;
};

const patternAt = (text: string, pattern: RegExp, from = 0) => {
  pattern.lastIndex = from;
  return pattern.exec(text)?.index ?? -1;
};

const holds = (line: string, { pattern, words }: Need) =>
  patternAt(line, pattern) >= 0 ||
  words.some((word) => wordAt(line, word) >= 0);

interface Proposal {
  /** Of its line, from 0. */
  index: number;
  text: string;
}

const numbered = (lines: string, byStart: Map<number, string>) => {
  let [index, reached] = [0, 0];
  return [...byStart.keys()]
    .sort((a, b) => a - b)
    .map((start): Proposal => {
      for (; reached < start; index++)
        reached = lines.indexOf("\n", reached) + 1;
      return { index, text: byStart.get(start) ?? "" };
    });
};

/** Whether every text that holds the term also holds this word, as when a key has made the word longer. */
export const narrows = ({ text }: Term, word: string) =>
  text.startsWith(word) && word === withoutGaps(word);

const known = new WeakMap<Lookup, Need[]>();

/** Lookups that share their rarest need share the pass for it. */
const passesFor = (lookups: readonly Lookup[]) => {
  const passes = new Map<string, { rarest: Need; rests: Need[][] }>();
  for (const lookup of lookups) {
    const needs = known.get(lookup) ?? needsOf(lookup);
    known.set(lookup, needs);
    const [rarest, ...rest] = needs;
    if (!rarest) continue;

    const key = [rarest.pattern.source, ...rarest.words].join(" ");
    passes.set(key, {
      rarest,
      rests: [rest, ...(passes.get(key)?.rests ?? [])],
    });
  }
  return [...passes.values()];
};

/** The lines that may meet one of the lookups, in order. */
export const sift = (
  { lines, vocabulary }: Pick<Source, "lines" | "vocabulary">,
  lookups: readonly Lookup[],
) => {
  const kept = new Map<number, string>();
  const pass = (rests: Need[][], next: (from: number) => number) => {
    for (let at = next(0); at >= 0;) {
      const start = lines.lastIndexOf("\n", at) + 1;
      const end = lines.indexOf("\n", at);
      const line = lines.slice(start, end < 0 ? undefined : end);
      if (rests.some((rest) => rest.every((need) => holds(line, need))))
        kept.set(start, line);
      at = end < 0 ? -1 : next(end + 1);
    }
  };

  for (const { rarest, rests } of passesFor(lookups)) {
    pass(rests, (from) => patternAt(lines, rarest.pattern, from));
    for (const word of rarest.words)
      if (wordAt(vocabulary(), word) >= 0)
        pass(rests, (from) => wordAt(lines, word, from));
  }
  return numbered(lines, kept);
};
