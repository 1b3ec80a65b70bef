import { answerOf } from "@jackdaw/app/src/features/History/services/answer";
import { readPage } from "@jackdaw/app/src/features/History/services/page";
import { describeHidden } from "@jackdaw/common/clips/query";
import { openLibrary } from "@jackdaw/common/tests/support/library";
import { QueryClient } from "@tanstack/react-query";

const cards = (...pages) =>
  answerOf({ pages })
    .items.map(({ clip, opensCard, closesCard, pinsButton }) =>
      [
        opensCard && "[",
        clip.preview,
        pinsButton && ` ${pinsButton}`,
        closesCard ? "]" : ", ",
      ]
        .filter(Boolean)
        .join(""),
    )
    .join("");

const openHistory = async (pins, others) => {
  const { library, saveAll } = await openLibrary();
  for (const id of await saveAll(...pins)) await library.pin(id);
  await saveAll(...others);
  return (query, showsAllPins = false) =>
    readPage(
      library,
      new QueryClient(),
      { query, isPro: true, showsAllPins },
      null,
    );
};

test("pins and the rest have a card each, and a clip on two pages shows once", async () => {
  const page = await (await openHistory(["p", "q", "r"], ["a", "b"]))({});
  expect(cards(page, { clips: page.clips.slice(-1) })).toBe("[r, q, p][b, a]");
});

test("of more than three pins, three show until all are asked for", async () => {
  const read = await openHistory(["p", "q", "r", "s"], ["a"]);
  expect(cards(await read({}))).toBe("[s, r, q showAll][a]");
  expect(cards(await read({}, true))).toBe("[s, r, q, p showFewer][a]");
  expect(cards(await read({ pinnedOnly: true }))).toBe("[s, r, q, p]");
});

test("results share one card, and close matches have another", async () => {
  const read = await openHistory(["old tart"], ["new tart", "tort"]);
  expect(cards(await read({ kind: "text" }))).toBe(
    "[old tart, tort, new tart]",
  );
  expect(cards(await read({ search: "tart" }))).toBe(
    "[old tart, new tart][tort]",
  );
});

test.each([
  [0, false, null],
  [1, false, "1 older clip saved – unlock all"],
  [99_975, false, "99,975 older clips saved – unlock all"],
  [999, true, "999 more in older clips – unlock all"],
  [1_000, true, "999+ more in older clips – unlock all"],
])("%i hidden clips, narrowed: %s, say %j", (hidden, isNarrowed, message) => {
  expect(describeHidden(hidden, isNarrowed)).toBe(message);
});
