import { textKind } from "@jackdaw/common/clips/content";
import {
  clipsForStrip,
  codeFor,
} from "@jackdaw/keyboard/src/engine/offers/fieldFit";

const HOUR = 3_600_000;
const BANK = "Your code is 482913. It expires in 10 minutes.";

/** Newest first, an hour apart. A `*` marks a pin. */
const clipsOf = (marked) =>
  marked
    .map((entry, age) => {
      const text = entry.replace(/^\*/, "");
      const at = -HOUR * (age + 1);
      const pinnedAt = text === entry ? null : age + 1;
      return {
        text,
        kind: textKind(text),
        createdAt: at,
        copiedAt: at,
        pinnedAt,
      };
    })
    .sort((a, b) => b.pinnedAt - a.pinnedAt);

const strip = (marked, field, now = 0) => {
  const filling = { isPro: true, isEmpty: true, ...field };
  return clipsForStrip(clipsOf(marked), filling, now).map(
    (clip) => codeFor(filling, clip) ?? clip.text,
  );
};

const MIXED = [
  "write to bo@example.org",
  "2027-01-08",
  BANK,
  "https://example.org/a",
  ...Array.from({ length: 20 }, (_, count) => `note ${count}`),
  " cy@example.net\n",
  "\u202a+44 7700 900461\u202c",
  "(212) 555-0147",
  "1,250.00",
  "*ann@example.com",
  "*example.com/meet",
];

test.each([
  ["email", ["ann@example.com", " cy@example.net\n"]],
  ["url", ["example.com/meet", "https://example.org/a"]],
  ["phone", ["\u202a+44 7700 900461\u202c", "(212) 555-0147"]],
  ["number", ["2027-01-08", "482913", "1,250.00"]],
  ["text", []],
])("in an empty %s field, %j lead the newest clips", (kind, leading) => {
  expect(strip(MIXED, { kind }).slice(0, leading.length + 1)).toEqual([
    ...leading,
    MIXED[0],
  ]);
  expect(strip(MIXED, { kind, isEmpty: false })[0]).toBe(MIXED[0]);
});

test("a fresh copy comes before the pins, which keep their order", () => {
  const marked = ["a@x.org", "b@x.org", "*c@x.org", "*d@x.org"];
  const order = (now) =>
    strip(marked, { kind: "email" }, now).map(([letter]) => letter);
  expect(order(-HOUR)).toEqual([..."adcb"]);
  expect(order(0)).toEqual([..."dcab"]);
});

test("without Pro, a message is not taken for its code", () => {
  expect(strip(["tea", BANK], { kind: "number", isPro: false })).toEqual([
    "tea",
    BANK,
  ]);
});
