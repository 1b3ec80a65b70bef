import { passagesOf } from "@jackdaw/app/src/features/ClipDetail/services/passages";
import fc from "fast-check";

const run = fc
  .tuple(
    fc.constantFrom("ab", "word ", "line\r\n", "🚲", "\n", "東"),
    fc.integer({ min: 1, max: 1_500 }),
  )
  .map(([unit, times]) => unit.repeat(times));

test("passages are short, hold whole characters and add up to the text", () => {
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      const text = runs.join("");
      const passages = passagesOf(text);
      expect(passages.join("")).toBe(text);
      expect(
        passages.filter(
          (passage) => passage.length > 2_002 || /\p{Cs}/u.test(passage),
        ),
      ).toEqual([]);
    }),
  );
});

test("a passage ends between words", () => {
  for (const passage of passagesOf("jackdaws ".repeat(1_000)))
    expect(passage).toMatch(/^(jackdaws )+$/);
});
