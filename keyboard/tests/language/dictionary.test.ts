import fc from "fast-check";
import { createDice } from "@jackdaw/dev/src/samples/dice";
import { buildLexicon } from "@jackdaw/keyboard/src/engine/language/dictionary/buildLexicon";
import {
  dictionaryParts,
  openDictionary,
} from "@jackdaw/keyboard/src/engine/language/dictionary/format";
import {
  spell,
  WordKind,
  wordsWithKeys,
} from "@jackdaw/keyboard/src/engine/language/dictionary/lexicon";
import { keysOf } from "@jackdaw/keyboard/src/engine/language/keys";
import {
  dictionaryFile,
  lastWord,
  openLanguage,
  touchOn,
} from "../support/language";

const withHeader = (index: number, value: number) => {
  const file = dictionaryFile.slice(0);
  new Uint32Array(file, 0, index + 1)[index] = value;
  return file;
};

test("the shipped file offers over 100,000 words, with context", () => {
  const { symbols, followers } = openDictionary(dictionaryFile);
  const { lowerCase } = WordKind;
  expect(
    symbols.filter((symbol) => symbol === lowerCase).length,
  ).toBeGreaterThan(100_000);
  expect(followers.length).toBeGreaterThan(500_000);
});

test("writing an opened file gives the same bytes", () => {
  const parts = dictionaryParts(openDictionary(dictionaryFile)).map((part) =>
    Buffer.from(part.buffer, part.byteOffset, part.byteLength),
  );
  expect(Buffer.concat(parts).equals(Buffer.from(dictionaryFile))).toBe(true);
});

test("a lexicon finds each of its words by its keys, and spells it as given", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.stringMatching(/^[abA][abBé']{0,4}$/)),
      (words) => {
        const { lexicon } = buildLexicon(
          words.map((spelling, cost) => ({ spelling, cost })),
        );
        for (const keys of words.map(keysOf))
          expect(
            wordsWithKeys(lexicon, keys).map((word) => spell(lexicon, word)),
          ).toEqual(words.filter((word) => keysOf(word) === keys));
      },
    ),
  );
});

test.each([
  ["missing", () => Promise.reject(new Error("No such file"))],
  ["empty", async () => new ArrayBuffer(0)],
  ["cut short", async () => dictionaryFile.slice(0, -1)],
  ["of another kind", async () => withHeader(0, 7)],
  ["of a later version", async () => withHeader(1, 2)],
  ["with a wrong length", async () => withHeader(2, 2 ** 32 - 1)],
])("a file that is %s is done without", async (_, loadDictionary) => {
  const language = await openLanguage({ loadDictionary });
  expect(language.suggest(lastWord("teh"))).toMatchObject({
    words: [],
    correction: null,
  });
  expect(language.swipe("the")).toEqual([]);
  expect(language.isAimedAtSpace(lastWord("teh"), touchOn("n", 0, 0.6))).toBe(
    true,
  );
});

test("damage inside any section neither throws nor hangs", async () => {
  const file = dictionaryFile.slice(0);
  const sections = openDictionary(file);
  const intact = openDictionary(dictionaryFile);
  const language = await openLanguage({ loadDictionary: async () => file });

  // A small range of values makes cycles in the trie, and a large one points outside it.
  const range = fc.constantFrom(
    [0, 0],
    [-1, -1],
    [1, 1],
    [0, 40],
    [0, 3000],
    [-(2 ** 31), 2 ** 31],
  );
  const damage = fc.tuple(
    fc.constantFrom(...Object.keys(sections)),
    range,
    fc.nat(1000),
  );
  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 4 }), (damages) => {
      for (const [name, [low, high], seed] of damages) {
        const { between } = createDice(seed);
        sections[name].set(
          Array.from({ length: 3000 }, () => between(low, high)),
        );
      }
      for (const line of ["", "of the ", "I dont", "a mispeling"])
        expect(language.offers(line).length).toBeLessThanOrEqual(3);
      expect(language.swipe("hello", "say ").length).toBeLessThanOrEqual(4);
      for (const [name] of damages) sections[name].set(intact[name]);
    }),
    { numRuns: 60 },
  );
});
