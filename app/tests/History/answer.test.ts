import { answerOf } from "@jackdaw/app/src/features/History/services/answer";

const pin = { id: "p", pinnedAt: 1 };
const recent = { id: "r", pinnedAt: null };

const answer = (query, freeCounts, ...pages) =>
  answerOf({ pages: pages.map((clips) => ({ clips, query, freeCounts })) });
const cards = ({ items }) =>
  items
    .map(
      ({ clip, opensCard, closesCard }) =>
        (opensCard ? "[" : "") + clip.id + (closesCard ? "]" : ""),
    )
    .join("");

test("pins and the rest have a card each, wherever a page ends", () => {
  expect(cards(answer({}, null, [pin], [pin, recent], [recent]))).toBe(
    "[pp][rr]",
  );
});

test.each([{ search: "tea" }, { kind: "link" }, { pinnedOnly: true }])(
  "the results of %j share one card",
  (query) => {
    expect(cards(answer(query, null, [pin, recent]))).toBe("[pr]");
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
