import {
  extendedTo,
  partsOf,
  textOfPicks,
  toggled,
} from "@jackdaw/keyboard/src/engine/offers/parts";
import fc from "fast-check";

const pick = (text, unit, ...indexes) => {
  const parts = partsOf(text, unit);
  return textOfPicks(
    indexes.map((index) => parts[index]).reduce(toggled, []),
    unit,
  );
};

test.each([
  ["Your code is 482913. Keep it", [3], "482913"],
  [
    "Meet at 14 Alder Row, Portland, at 7",
    [5, 2, 4, 3],
    "14 Alder Row, Portland",
  ],
  ["one two three", [2, 0], "one three"],
  ["one two three", [0, 1, 0], "two"],
  ["a\u00a0b\r\n  c", [0, 1, 2], "a\u00a0b\r\n  c"],
  ["(see PKG-42).", [1], "PKG-42"],
  ["call (212) 555-0147.", [1, 2], "(212) 555-0147"],
  ['she said "blue door"', [2], "blue"],
  ["well... fine :)", [0, 2], "well... :)"],
  ["明日は東京で会議", [3, 4], "東京"],
  ["go 👩‍💻 go", [1], "👩‍💻"],
])("of %j, the words %j give %j", (text, indexes, expected) => {
  expect(pick(text, "words", ...indexes)).toBe(expected);
});

test.each([
  [[0, 1], "Ann Lee,  \r\n\t14 Alder Row"],
  [[0, 2], "Ann Lee,\nPortland."],
  [[1, 2], "14 Alder Row\n\nPortland."],
])("the lines %j give %j", (indexes, expected) => {
  const text = "Ann Lee,  \r\n\t14 Alder Row\n\nPortland.\n";
  expect(pick(text, "lines", ...indexes)).toBe(expected);
});

test("holding a word picks as far as the nearest pick", () => {
  const parts = partsOf("a b c d e f g", "words");
  const picks = extendedTo([parts[0], parts[6]], parts[4], parts);
  expect(textOfPicks(picks, "words")).toBe("a e f g");
});

test("parts and their gaps are the whole text, and none is too long to draw", () => {
  const unit = fc.constantFrom(..."ab ,\n\r\t東😀\u2028", "x".repeat(700));
  fc.assert(
    fc.property(
      fc.string({ unit }),
      fc.constantFrom("words", "lines"),
      (text, by) => {
        const parts = partsOf(text, by);
        const joined = parts.map((part) => part.gap + part.text).join("");
        expect(joined).toBe(text.trimEnd());
        for (const part of parts) {
          expect(part.gap.trim()).toBe("");
          expect([...part.text].length).toBeLessThanOrEqual(1_000);
        }
      },
    ),
  );
});
