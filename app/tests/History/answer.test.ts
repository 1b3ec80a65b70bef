import { answerOf } from "@jackdaw/app/src/features/History/services/answer";

const pin = { pinnedAt: 1 };
const recent = { pinnedAt: null };

const answer = (query, counts, ...pages) =>
  answerOf({ pages: pages.map((clips) => ({ clips, query, counts })) });
const cards = ({ items }) =>
  items.map(({ heading, closesCard }) => [heading, closesCard]);

test("pins and the rest have a card each, wherever a page ends", () => {
  expect(
    cards(
      answer({}, { visible: 4, hidden: 0 }, [pin], [pin, recent], [recent]),
    ),
  ).toEqual([
    ["Pinned", false],
    [null, true],
    ["Recent", false],
    [null, true],
  ]);
});

test.each([{ search: "tea" }, { kind: "link" }, { pinnedOnly: true }])(
  "the results of %j share one card under their count",
  (query) => {
    expect(
      cards(answer(query, { visible: 2, hidden: 0 }, [pin, recent])),
    ).toEqual([
      ["2 clips", false],
      [null, true],
    ]);
  },
);

test.each([
  [{}, 0, null],
  [{ search: "  " }, 1, "1 older clip saved – unlock all"],
  [{}, 99_975, "99,975 older clips saved – unlock all"],
  [{ search: "tea" }, 999, "999 more in older clips – unlock all"],
  [{ search: "tea" }, 1_000, "999+ more in older clips – unlock all"],
])("%j with %i hidden clips says %j", (query, hidden, message) => {
  expect(answer(query, { visible: 0, hidden }, []).lockedMessage).toBe(message);
});
