import { passagesOf } from "@jackdaw/common/system/slices";
import fc from "fast-check";

const run = fc
  .tuple(
    fc.constantFrom("ab", "word ", "line\r\n", "🚲", "\n", "東"),
    fc.integer({ min: 1, max: 1_500 }),
  )
  .map(([unit, times]) => unit.repeat(times));

// A passage ends its line, and so drops the break there.
const inOneLine = (text) => text.replace(/[\r\n]/g, "");

test("passages are short, hold whole characters and add up to the text", () => {
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      const text = runs.join("");
      const passages = passagesOf(text);
      expect(inOneLine(passages.join(""))).toBe(inOneLine(text));
      expect(
        passages.filter(
          (passage) => [...passage].length > 2_001 || /\p{Cs}/u.test(passage),
        ),
      ).toEqual([]);
    }),
  );
});

test("a passage ends between words", () => {
  for (const passage of passagesOf("jackdaws ".repeat(1_000)))
    expect(passage).toMatch(/^(jackdaws )+$/);
});

test("passages keep every line, blank ones too", () => {
  const text = "one\n\ntwo\n".repeat(1_000) + "end";
  expect(passagesOf(text).join("\n")).toBe(text);
});
