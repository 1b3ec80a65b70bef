import { createDigest } from "@jackdaw/common/search/digest";
import { fold, searchable } from "@jackdaw/common/search/fold";
import { searchFor } from "@jackdaw/common/search/search";
import { piecesOf } from "@jackdaw/common/system/slices";
import fc from "fast-check";
import { anyCharacter, find, someWords } from "../support/search";

const FILLER = "and so it went on for a while ";

test.each([
  ["cat", ["cat sitter", "catalog", "application"]],
  [
    "red door",
    [
      "the red door",
      "reddoor",
      "red doorbell",
      "a door in red",
      "doors, reddish",
      `red ${FILLER} door`,
      `reddish ${FILLER} doors`,
      "bored indoors",
    ],
  ],
  [
    "red door",
    [
      "red door",
      `red door ${FILLER.repeat(20)}`,
      `red door ${FILLER.repeat(200)}`,
    ],
  ],
  ["dont forget", ["dont forget", "don't forget", "forget it, dont"]],
  ["cant", ["I can't", "significant"]],
  ["well", ["well done", "we'll see"]],
  ["a_b", ["a_b", "data_base", "a-b"]],
  ["50%", ["50% off", "150%"]],
  ["1250", ["1250", "$1,250.00", "8812507"]],
  ["06 12 34", ["061234", `06 ${FILLER} 34 12`]],
])("%s puts the best match first, though it is the oldest", (query, best) => {
  expect(find(query, best.toReversed())).toEqual(best);
});

test("among equals, pins come first and then the newest", () => {
  const clips = ["key c", "key b", { text: "key a", pinnedAt: 1 }];
  expect(find("key", [...clips, { text: "monkey", pinnedAt: 2 }])).toEqual([
    "key a",
    "key c",
    "key b",
    "monkey",
  ]);
});

test.each([
  ["resturant", "restaurant booking for Friday"],
  ["elthorp tikcet", "Print the Elthorp ticket"],
  ["elthrop tikcet", "Print the Elthorp ticket"],
  ["elthorp yicket", "Print the Elthorp ticket"],
  ["elthorp train ticket", "Print the Elthorp ticket"],
  ["elthorp train tickets", "Print the Elthorp ticket"],
  ["elthorp train", "Print the Elthorp ticket"],
  ["restur", "restaurant booking for Friday"],
  ["invoices", "Invoice for March"],
  ["cities", "city map"],
  ["booked", "booking"],
  ["dosen't fit", "it doesn't fit"],
  ["exmaple.com", "https://example.com/a"],
  ["ordr 48213", "order 48213"],
  ["07700 900461", "Call +44 7700 900 461"],
  ["+447700900461", "Call 07700 900461"],
  ["0044 7700 900461", "Call +44 (0)7700 900461"],
  ["+1 212 555 0147", "(212) 555-0147"],
])("%s is close to %s", (query, text) => {
  expect(find(query, [text, "something else"])).toEqual([`~${text}`]);
});

test.each([
  ["48214", "order 48213"],
  ["order 48214", "order 48213"],
  ["my order 48214", "my order 48213"],
  ["PKG-0042-7782", "PKG-0042-7781"],
  ["08700 900461", "07700 900461"],
  ["+45 7700 900461", "+44 7700 900461"],
  ["0234567890", "1234567890"],
  ["a_b", "axb"],
  ["50%", "505"],
  ["cat", "music at six"],
  ["tart", "it isn't artful"],
  ["i'm", "time for an image"],
  ["xqzv wkjh", "restaurant booking"],
  ["xqzv the", "the booking"],
])("%s does not find %s", (query, text) => {
  expect(find(query, [text])).toEqual([]);
});

test("close matches follow the exact ones, and only when those are few", () => {
  expect(find("tart", ["tarts", "tort", "tart"])).toEqual([
    "tart",
    "tarts",
    "~tort",
  ]);
  const many = Array.from({ length: 10 }, (_, n) => `tart ${n}`);
  expect(find("tart", ["tort", ...many])).toEqual(many);
});

test("the word that is left out is the one without which fewest clips are found", () => {
  const tickets = Array.from({ length: 5 }, (_, n) => `train ticket ${n}`);
  expect(find("elthorp train ticket", [...tickets, "Elthorp ticket"])[0]).toBe(
    "~Elthorp ticket",
  );
});

test("a text that holds every word of a query, letter for letter, matches exactly", () => {
  const text = fc.string({ unit: anyCharacter, minLength: 1, maxLength: 30 });
  const cuts = fc.array(fc.tuple(fc.nat(8), fc.nat(7)), { maxLength: 3 });
  fc.assert(
    fc.property(text, cuts, (written, parts) => {
      const query = parts
        .map(([at, length]) => written.substr(at, length))
        .join(" ");
      fc.pre(fold(query).trim() !== "");
      expect(find(query, [written])).toEqual([written]);
    }),
    { numRuns: 500 },
  );
});

test("a number is found however either side groups it", () => {
  const gap = fc.constantFrom("", "", "", " ", "-", ".", " - ", "/", "\u00a0");
  const grouped = (digits) =>
    fc
      .tuple(...[...digits].map((digit) => gap.map((it) => it + digit)))
      .map((parts) => parts.join(""));
  fc.assert(
    fc.property(
      grouped("447700900461"),
      grouped("700900461"),
      (written, typed) => {
        expect(find(`7${typed}`, [`Call +${written}`])).toEqual([
          `Call +${written}`,
        ]);
      },
    ),
  );
});

test("a long text in slices earns the grade that it earns whole", () => {
  const part = fc
    .tuple(someWords(3), fc.nat(200))
    .map(([words, times]) => `${words} ${FILLER.repeat(times)}`);
  fc.assert(
    fc.property(
      fc.array(part),
      someWords(3),
      fc.integer({ min: 50, max: 9_000 }),
      (parts, query, length) => {
        const search = searchFor(query);
        const digest = createDigest(search);
        for (const slice of piecesOf(parts.join(""), length)) digest.add(slice);

        const gradeOf = (text) => search.judge(searchable(text))?.grade;
        expect(gradeOf(digest.finish())).toBe(gradeOf(parts.join("")));
      },
    ),
  );
});
