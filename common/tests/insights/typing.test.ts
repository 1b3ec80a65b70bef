import { createInsights } from "@jackdaw/common/insights/insights";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { openLibrary } from "../support/library";

const WEDNESDAY = new Date(2027, 0, 6, 12).getTime();

const stat = (day, words, activeSeconds, more = {}) => ({
  day: `2027-01-${day}`,
  words,
  activeSeconds,
  swipeWords: 0,
  intervalBuckets: Array(12).fill(0),
  corrections: 0,
  ...more,
});

const openInsights = async (now = WEDNESDAY) => {
  const { context } = await openLibrary({ clock: createManualClock(now) });
  const showInsights = jest.fn();
  return {
    ...createInsights({ ...context, widgets: { showInsights } }),
    showInsights,
  };
};

test("60 words in 2 active minutes are 30 a minute, in the app and the widget", async () => {
  const insights = await openInsights();
  await insights.saveTypingCounts([stat("06", 60, 120, { swipeWords: 15 })]);

  const today = { day: "2027-01-06", words: 60, wordsPerMinute: 30 };
  expect((await insights.report()).today).toEqual({
    ...today,
    swipeShare: 0.25,
  });
  expect(insights.showInsights).toHaveBeenLastCalledWith(today);
});

test("a day that is handed over again is not counted twice", async () => {
  const insights = await openInsights();
  await insights.saveTypingCounts([stat("06", 10, 20)]);
  await insights.saveTypingCounts([stat("06", 25, 50)]);
  expect((await insights.report()).week.words).toBe(25);
});

test("an idle day has no speed, and the week's is total words over total time", async () => {
  const insights = await openInsights();
  await insights.saveTypingCounts([stat("04", 100, 60), stat("05", 100, 540)]);

  expect(await insights.report()).toMatchObject({
    today: { words: 0, wordsPerMinute: null, swipeShare: null },
    week: { words: 200, wordsPerMinute: 20 },
  });
});

test.each([
  [new Date(2027, 0, 4, 0, 0), [2, 0, 0, 0, 0, 0, 3]],
  [new Date(2027, 0, 10, 23, 59), [2, 0, 0, 0, 0, 0, 3]],
  [new Date(2027, 0, 3, 23, 59), [0, 0, 0, 0, 0, 0, 1]],
])("the week runs from the local Monday to Sunday (%#)", async (now, words) => {
  const insights = await openInsights(now.getTime());
  await insights.saveTypingCounts([
    stat("03", 1, 9),
    stat("04", 2, 9),
    stat("10", 3, 9),
  ]);
  expect((await insights.report()).days.map((day) => day.words)).toEqual(words);
});

test("the rhythm adds up the week's gaps, bucket by bucket", async () => {
  const insights = await openInsights();
  const intervalBuckets = [1, 0, 7, 0, 0, 0, 0, 0, 0, 0, 0, 2];
  await insights.saveTypingCounts(
    ["03", "04", "06"].map((day) => stat(day, 5, 9, { intervalBuckets })),
  );

  const { rhythm } = await insights.report();
  expect(rhythm).toHaveLength(12);
  expect(rhythm.filter(({ count }) => count > 0)).toEqual([
    { fromMs: 0, toMs: 50, count: 2 },
    { fromMs: 100, toMs: 150, count: 14 },
    { fromMs: 2000, toMs: 5000, count: 4 },
  ]);
});
