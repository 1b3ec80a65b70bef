// Counts how people write tokens. The secret test tells passwords by how badly they fit these counts.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import {
  EDGE,
  LONGEST_CONTEXT,
  pack,
  type Chain,
} from "@jackdaw/common/capture/secrets/chain";
import { isWord } from "@jackdaw/common/capture/secrets/pieces";
import {
  readAsWriting,
  type WritingModel,
} from "@jackdaw/common/capture/secrets/writing";
import { ALL_SYMBOLS, ALPHANUMERIC } from "@jackdaw/dev/src/samples/passwords";
import { sampleTokens } from "@jackdaw/dev/src/samples/tokens";
import { words as wikipedia } from "popular-english-words";
import { readPackageTexts, tokensIn } from "./packageTexts";

const MODEL_PATH = join(
  __dirname,
  "../common/capture/secrets/writingModel.json",
);

/** Only the most telling contexts get a row, since the keyboard has to hold them all. */
const ROWS = { outlines: 170, words: 400 };
/** The share of each chance that a shorter context decides, so that unseen writing stays cheap. */
const DOUBT = 0.15;
const WIKIPEDIA_WORDS = 60_000;

const count = (texts: string[], rows: number): Chain => {
  const totals = new Map<string, number>();
  const sightings = new Map<string, number>();
  const add = (tally: Map<string, number>, key: string) =>
    tally.set(key, (tally.get(key) ?? 0) + 1);
  for (const text of texts)
    for (let at = 1; at < text.length; at += 1)
      for (
        let from = Math.max(at - LONGEST_CONTEXT, 0);
        from <= at;
        from += 1
      ) {
        add(totals, text.slice(from, at));
        add(sightings, text.slice(from, at + 1));
      }

  const alphabet = [...new Set(texts.join(""))].sort();
  const chance = (context: string, character: string): number => {
    const share =
      (sightings.get(context + character) ?? 0) / (totals.get(context) ?? 1);
    return context
      ? (1 - DOUBT) * share + DOUBT * chance(context.slice(1), character)
      : share;
  };
  const rowOf = (context: string) =>
    alphabet
      .map((character) => -2 * Math.log2(chance(context, character)))
      .map((halfBits) => Math.min(Math.round(halfBits), 35).toString(36))
      .join("");

  /** The bits that a context saves, over all its sightings, against the next shorter one. */
  const worthOf = (context: string) =>
    alphabet.reduce(
      (sum, character) =>
        sum +
        (sightings.get(context + character) ?? 0) *
          Math.log2(
            chance(context, character) / chance(context.slice(1), character),
          ),
      context ? 0 : Infinity,
    );

  const kept = [...totals.keys()]
    .map((context) => ({ context, worth: worthOf(context) }))
    .sort((a, b) => b.worth - a.worth)
    .slice(0, rows);
  return {
    alphabet: alphabet.join(""),
    rows: Object.fromEntries(
      kept.map(({ context }) => [context, rowOf(context)]),
    ),
  };
};

/** A word counts as often as Zipf's law gives it, flattened so that rare names still matter. */
const englishWords = wikipedia
  .getAll()
  .slice(0, WIKIPEDIA_WORDS)
  .flatMap((word, rank) =>
    Array<string>(Math.round(Math.sqrt(WIKIPEDIA_WORDS / (rank + 1)))).fill(
      word,
    ),
  );

const countWords = (more: string[]) =>
  count(
    [...englishWords, ...more]
      .filter((word) => /^[a-z]{2,}$/i.test(word))
      .map((word) => EDGE + word.toLowerCase() + EDGE),
    ROWS.words,
  );

const tokens = [
  ...Object.values(readPackageTexts("counted")).flatMap((texts) =>
    tokensIn(texts, 8),
  ),
  ...sampleTokens(5_000).flatMap((sample) => sample.tokens),
];

/** No token says which of its parts are ids, so each count reads them by the count before. */
const recount = (model: WritingModel): WritingModel => {
  const readings = tokens.map((token) => readAsWriting(model, token));
  const words = readings.flatMap(({ pieces }) => pieces.filter(isWord));
  return {
    outlines: count(
      readings.map(({ outline }) => outline),
      ROWS.outlines,
    ),
    words: countWords(words.map(({ text }) => text)),
  };
};

/** At first an id costs 12 bits and any other piece 2, so that only the plainest ids are read as such. */
const alphabet = EDGE + ALPHANUMERIC + ALL_SYMBOLS;
const row = alphabet.replace(/./g, (kind) => (/[hIiM]/.test(kind) ? "o" : "4"));
const firstGuess = {
  outlines: { alphabet, rows: { "": row } },
  words: countWords([]),
};
const { outlines, words } = recount(recount(firstGuess));
const stored = { outlines: pack(outlines), words: pack(words) };
writeFileSync(MODEL_PATH, `${JSON.stringify(stored, null, 2)}\n`);
