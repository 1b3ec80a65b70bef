import { excerpt } from "@jackdaw/common/search/excerpt";
import { highlight } from "@jackdaw/common/search/highlight";
import fc from "fast-check";
import { anyCharacter, marked } from "../support/search";

const shown = (text, query, room) =>
  marked(excerpt(text, { query }, room), query);

test.each([
  [
    "okapi",
    "MEETING MOVED WEDNESDAY MORNING OKAPI ROOM",
    "…MORNING [OKAPI] ROOM",
  ],
  [
    "tart",
    "example.org/recipes/summer/2027/lemon-tart",
    "…/summer/2027/lemon-[tart]",
  ],
  ["東京", `${"あ".repeat(30)}東京`, `…${"あ".repeat(9)}[東京]`],
  ["café", "example.org/Caf%C3%A9", "example.org/[Café]"],
  [
    "red door",
    `red ${"and so on ".repeat(2_000)}red door`,
    "…on and so on [red] [door]",
  ],
  ["lemon", "lemon tart for six people, with cream", "[lemon] tart for six…"],
])("%s shows in a narrow row", (query, text, expected) => {
  expect(shown(text, query, 23)).toBe(expected);
});

test("words that are far apart all show, and the rarer one when only one fits", () => {
  const text = `${"meeting after meeting, ".repeat(500)}${"and so on ".repeat(900)}okapi room`;
  expect(shown(text, "meeting okapi", 40)).toMatch(
    /^\[meeting\].*….*\[okapi\] room$/,
  );
  expect(shown(text, "meeting okapi", 10)).toContain("[okapi]");
});

test("only what follows the match may overrun the room", () => {
  const text = "Breakfast at Café Lumière, Monday at 5:00";
  expect(excerpt(text, { query: "cafe" }, 30, 0.5)).toBe(text);
  expect(excerpt(text, { query: "monday" }, 30, 0.5)).toMatch(/^….*at 5:00$/);
});

test("an escaped word is marked where it stands", () => {
  expect(marked("/wiki/Caf%C3%A9_Central", "café")).toBe(
    "/wiki/[Caf%C3%A9]_Central",
  );
});

test("highlighting never changes a line", () => {
  const text = fc.string({ unit: anyCharacter });
  fc.assert(
    fc.property(text, text, (line, query) => {
      expect(
        highlight(line, query)
          .map((part) => part.text)
          .join(""),
      ).toBe(line);
    }),
  );
});
