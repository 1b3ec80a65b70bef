import { excerpt } from "@jackdaw/common/search/excerpt";
import {
  longText,
  openPhone,
  searchIn,
} from "@jackdaw/common/tests/support/handoff";
import { pause } from "@jackdaw/common/system/tasks";
import { fileOf } from "@jackdaw/common/tests/support/library";
import fc from "fast-check";

const start = async (...texts) => {
  const phone = await openPhone();
  await phone.inApp(() => phone.saveAll(...texts));
  const tray = await phone.startKeyboard().open();

  const find = async (query) => (await searchIn(tray, query)).clips;
  const lines = async (query) =>
    Array.from((await searchIn(tray, query)).matches.values(), (match) =>
      excerpt(match.text, match, 30),
    );
  return { ...phone, tray, find, lines };
};

test.each([
  ["lodz creme", "Crème brûlée in Łódź"],
  ["STRASSE", "Straße"],
  ["東京", "明日は東京で会議"],
  ["a_b", "a_b"],
])("%s finds %s", async (query, text) => {
  const { lines } = await start(text, "axb");
  expect(await lines(query)).toEqual([text]);
});

test("answers first from short texts, then shows the matching part of a long one", async () => {
  const { tray, lines } = await start(
    "zebra crossing",
    `${"Straße ".repeat(3_000)}/zebra.xml`,
  );
  const answers = [];
  tray.subscribe(({ found }) => answers.push(found));

  expect(await lines("ebra")).toEqual([
    "zebra crossing",
    expect.stringMatching(/^….{0,20}\/zebra\.xml$/),
  ]);
  expect(answers[0]).toMatchObject({
    clips: [{ text: "zebra crossing" }],
    isComplete: false,
  });
});

test("searches long texts to their ends, as the query grows and shrinks", async () => {
  const filler = "word ".repeat(400_000);
  const { find } = await start(`${filler}heron`, `${filler}herring`);

  expect(await find("her")).toHaveLength(2);
  expect(await find("hero")).toHaveLength(1);
  expect(await find("herr word")).toHaveLength(1);
  expect(await find("herrx")).toHaveLength(0);
  expect(await find("he")).toHaveLength(2);
});

test("a match deep in a long text ranks as in the app", async () => {
  const filler = "word ".repeat(60_000);
  const { find, library } = await start(`heron ${filler}`, `${filler}heron`);
  const { clips } = await library.list({ search: "heron" });
  expect(await find("heron")).toMatchObject(clips.map(({ id }) => ({ id })));
});

test("results follow the clips, and include file names", async () => {
  const { tray, inApp, library } = await start("lemon tart");
  tray.search("lemon");
  await inApp(() => library.saveFile(fileOf("lemons.pdf", "application/pdf")));
  await tray.refresh();
  while (!tray.getState().found.isComplete) await pause();
  expect(tray.getState().found.clips).toMatchObject([
    { text: "lemon tart" },
    { fileName: "lemons.pdf" },
  ]);

  tray.search(" ");
  expect(tray.getState().found).toBeNull();
});

test("finds what the app finds, key by key", async () => {
  const letter = fc.constantFrom(..."abAé ß東😀%");
  const words = fc
    .string({ unit: letter, maxLength: 8 })
    .filter((text) => text.trim());
  const text = fc.oneof(
    words,
    words.map((end) => `${longText("x")} ${end}`),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(text),
      fc.array(words, { maxLength: 3 }),
      async (texts, queries) => {
        const { find, library } = await start(...texts);
        const idsOf = (clips) => clips.map(({ id }) => id);
        for (const query of queries) {
          let search = "";
          for (const key of query.trim()) {
            search += key;
            const { clips } = await library.list({ search });
            expect(idsOf(await find(search))).toEqual(idsOf(clips));
          }
        }
      },
    ),
    { numRuns: 25 },
  );
});
