import fc from "fast-check";
import { createFinger } from "@jackdaw/dev/src/samples/fingers";
import { openLanguage, touchOn } from "../support/language";

let language;
beforeAll(async () => {
  language = await openLanguage();
});

test.each([
  "we",
  "hello",
  "keyboard",
  "don't",
  "London",
  "committee",
  "jackdaw",
  "internationalization",
])("a swipe spells %s", (word) => {
  expect(language.swipe(word)[0]).toBe(word);
});

test("a sloppy sentence comes out right", () => {
  const sentence =
    "please call me when you get back from the station tomorrow ";
  const finger = createFinger(0.5);
  const swiped = sentence
    .trim()
    .split(" ")
    .reduce(
      (text, word) =>
        `${text}${language.decodeSwipe(finger.swipe(word), text)[0]} `,
      "",
    );
  expect(swiped).toBe(sentence);
});

test("context chooses between words with one path, and the other stays on offer", () => {
  expect(language.swipe("to", "I want ").slice(0, 2)).toEqual(["to", "too"]);
  expect(language.swipe("to", "it is far ").slice(0, 2)).toEqual(["too", "to"]);
});

test("a skipped letter and a detour are forgiven", () => {
  expect(language.swipe("goverment")[0]).toBe("government");
  expect(language.swipe("absolugtely")[0]).toBe("absolutely");
});

test("a path that goes nowhere gives no word", () => {
  expect(language.decodeSwipe([], "")).toEqual([]);
  expect(language.decodeSwipe([touchOn("a"), touchOn("a")], "")).toEqual([]);
});

test("any path gives at most four different words", () => {
  const coordinate = fc.oneof(
    { weight: 30, arbitrary: fc.nat(100).map((part) => part / 100) },
    fc.double(),
  );
  const point = fc.record({ x: coordinate, y: coordinate, time: fc.double() });
  fc.assert(
    fc.property(fc.array(point, { maxLength: 40 }), (path) => {
      const words = language.decodeSwipe(path, "");
      expect(words).toEqual([...new Set(words)].slice(0, 4));
    }),
    { numRuns: 50 },
  );
});
