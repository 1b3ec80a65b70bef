import fc from "fast-check";
import { lastWord, openLanguage, touchOn } from "../support/language";

let language;
beforeAll(async () => {
  language = await openLanguage();
});

describe.each([
  [
    "slips",
    { teh: "the", thr: "the", adn: "and", wiht: "with", abotu: "about" },
  ],
  [
    "misspellings",
    {
      recieve: "receive",
      definately: "definitely",
      tommorow: "tomorrow",
      wich: "which",
    },
  ],
  [
    "apostrophes",
    {
      dont: "don't",
      im: "I'm",
      cant: "can't",
      thats: "that's",
      "do'nt": "don't",
      "ca’nt": "can’t",
    },
  ],
  [
    "capitals",
    {
      i: "I",
      monday: "Monday",
      english: "English",
      iphone: "iPhone",
      londin: "London",
      jaxon: "Jaxon",
      isla: "Isla",
      Teh: "The",
      TEH: "THE",
    },
  ],
  ["spaces", { alot: "a lot", ofthe: "of the", thebcat: "the cat" }],
])("%s", (_, corrections) => {
  test.each(Object.entries(corrections))("%s becomes %s", (typed, meant) => {
    expect(language.correct(typed)).toBe(meant);
    expect(language.offers(typed)[0]).toBe(meant);
  });
});

test.each([
  [
    "real words",
    [
      "form",
      "wit",
      "we were",
      "I feel ill",
      "on its",
      "I think its",
      "most peoples",
      "he was flogged",
      "my friends",
      "colour",
      "bill",
    ],
  ],
  [
    "names",
    [
      "ask Thuy",
      "ask Zorbly",
      "ask deepa",
      "with rylan",
      "with teagan",
      "I know trey",
      "ask Priya's",
      "McAvoy",
      "at Donwell",
      "the Churchills",
    ],
  ],
  [
    "slang",
    ["gonna", "lol", "tbh", "bruh", "thank u", "ok", "nooo", "yesss", "goin'"],
  ],
  ["chat spellings", ["heyy", "okk", "fr", "appt", "gotchu", "chillin"]],
  ["abbreviations", ["NHS", "PTO", "PDFs", "vitamin c", "k", "getUser"]],
  ["accents", ["café", "naïve", "mañana", "Łódź", "straße", "très"]],
  [
    "other text",
    ["2nd", "v2", "@teh", "example.com/teh", "привет", "a".repeat(5000)],
  ],
])("%s are left alone", (_, lines) => {
  expect(lines.filter((line) => language.correct(line))).toEqual([]);
});

test("a real word gives way only if a touch was close to the likelier one", () => {
  expect(language.correct("one if")).toBeNull();
  expect(language.correct("one if", { 0: touchOn("i", 0.45) })).toBe("of");
});

test("the touch decides between two corrections", () => {
  expect(language.correct("a bsd", { 1: touchOn("s", -0.45) })).toBe("bad");
  expect(language.correct("to bsd", { 1: touchOn("s", 0.4, -0.45) })).toBe(
    "bed",
  );
});

test.each([
  ["happy b", "birthday"],
  ["San Fr", "Francisco"],
  ["unfortun", "unfortunately"],
  ["unfortim", "unfortunately"],
  ["thank ", "you"],
  ["as soon as poss", "possible"],
  ["I look forward ", "to"],
])("%j goes on to %s", (line, word) => {
  expect(language.offers(line)[0]).toBe(word);
});

test.each(["fuck", "Shit", "bitches", "fuckwit", "wanker"])(
  "%s is not corrected away, corrected to or offered",
  (word) => {
    const swapped = word.replace(/(.)(.)$/, "$2$1");
    const shown = [word, swapped, word.slice(0, -1)].flatMap(language.offers);
    expect(language.correct(word)).toBeNull();
    expect(
      [...shown, ...language.swipe(word)].map((each) => each.toLowerCase()),
    ).not.toContain(word.toLowerCase());
  },
);

test.each([
  ["thank", "n", 0.45, true],
  ["thank", "n", 0, false],
  ["morni", "n", 0.45, false],
  ["morni", "n", 0.55, false],
  ["morni", "n", 1, true],
  ["the", "n", 0.55, true],
  ["привет", "n", 0.55, true],
])(
  "after %s, a tap under %s by %d keys is a space: %s",
  (word, key, down, isSpace) => {
    expect(language.isAimedAtSpace(lastWord(word), touchOn(key, 0, down))).toBe(
      isSpace,
    );
  },
);

test("any input gets at most three different words, and a correction comes first", () => {
  const point = fc.record({
    x: fc.double(),
    y: fc.double(),
    time: fc.double(),
  });
  const word = fc.record({
    text: fc.oneof(
      fc.stringMatching(/^[a-zA-Z']{0,12}$/),
      fc.string({ unit: "binary" }),
    ),
    touches: fc.array(fc.option(point)),
    context: fc.oneof(fc.lorem(), fc.string({ unit: "binary" })),
  });
  fc.assert(
    fc.property(word, (typed) => {
      const { words, correction } = language.suggest(typed);
      expect(words).toEqual([...new Set(words)].slice(0, 3));
      expect([null, words[0]]).toContain(correction);
      expect(correction).not.toBe(typed.text);
    }),
  );
});
