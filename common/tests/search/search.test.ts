import { clipFinds } from "@jackdaw/common/history/tables";
import { highlight } from "@jackdaw/common/search/excerpt";
import { fold, hasEveryWord, wordsOf } from "@jackdaw/common/search/match";
import fc from "fast-check";
import { fileOf, openLibrary } from "../support/library";

const marked = (line, search) =>
  highlight(line, wordsOf(search))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("");

test.each([
  ["creme lodz", "[Crème] brûlée in [Łódź]"],
  ["creme lodz", "[Crème] brûlée in [Łódź]".normalize("NFD")],
  ["STRASSE", "[Straße]"],
  ["straße", "[STRAẞE]"],
  ["привет", "[Привет]"],
  ["οδοσ", "[ΟΔΌΣ]"],
  ["istanbul", "[İstanbul]"],
  ["שלום", "[שָׁלוֹם]"],
  ["abc12", "[ＡＢＣ１２]"],
  ["ガイド", "[ｶﾞｲﾄﾞ]"],
  ["東京", "明日は[東京]で会議"],
  ["서울", "내일 [서울]에서"],
  ["q", "a [q]uiet"],
  ["👍", "fine [👍🏽]"],
  ["❤", "I [❤️] it"],
  ["don't", "[Don’t] go"],
  ["tart lemon", "[lemon] [tart] recipe"],
  ["50%", "[50%] off"],
  ["a_b", "[a_b]"],
  ["<b", "[<b]>"],
  ['"', 'say ["]hi'],
  ["*", "2[*]3"],
  ["NEAR(", "[near(]x)"],
  ["-x", "tar [-x]f"],
])("%s finds and marks %s", async (search, expected) => {
  const { saveAll, previews } = await openLibrary();
  await saveAll(expected.replace(/[[\]]/g, ""), "axb 505 near x");

  expect(
    (await previews({ search })).map((line) => marked(line, search)),
  ).toEqual([expected]);
});

test.each([4094, 20_000, 65_530, 300_000])(
  "a match %i characters deep is found and shown",
  async (depth) => {
    const { saveAll, previews } = await openLibrary();
    await saveAll(`${"é".repeat(depth)}/zebra.xml`);

    expect(await previews({ search: "ebra" })).toEqual([
      `…${"é".repeat(18)}/zebra.xml`,
    ]);
  },
);

test("file names and finds are searched, pins come first, and kind and pinned narrow", async () => {
  const { library, database, saveAll, previews } = await openLibrary();
  const [pinned] = await saveAll(
    "plan code 482 913",
    "https://example.com/plan",
  );
  await library.saveFile(fileOf("Plan.pdf", "application/pdf"));
  await library.pin(pinned);

  expect(await previews({ search: "plan" })).toEqual([
    "plan code 482 913",
    "Plan.pdf",
    "example.com/plan",
  ]);
  expect(await previews({ search: "p", kind: "link" })).toEqual([
    "example.com/plan",
  ]);
  expect(await previews({ kind: "file" })).toEqual(["Plan.pdf"]);
  expect(await previews({ search: "plan", pinnedOnly: true })).toEqual([
    "plan code 482 913",
  ]);

  await database.write((db) =>
    db.insert(clipFinds).values({
      clipId: pinned,
      type: "code",
      value: "482913",
      start: 10,
      end: 17,
    }),
  );
  expect(await previews({ search: "482913" })).toEqual(["plan code 482 913"]);
});

const AWKWARD = [
  ..."abAB éÉßs\"'*?[]%_-()^:\\\0\n\t東京가각😀ﬁİΣς\u0301\u200d\uffff\u3000",
  "\ud83d",
];
const character = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 9 },
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
);

test("indexed search equals a plain filter, also after edits and deletes", async () => {
  const text = fc.string({ unit: character, minLength: 1, maxLength: 30 });
  const texts = fc.array(text, { minLength: 4, maxLength: 12 });
  const slices = fc.array(fc.tuple(fc.nat(), fc.nat(8), fc.nat(7)), {
    minLength: 6,
  });

  await fc.assert(
    fc.asyncProperty(
      texts,
      text,
      slices,
      fc.array(fc.string({ unit: character, maxLength: 3 })),
      async (saved, edit, cuts, others) => {
        const { library, saveAll } = await openLibrary();
        const ids = await saveAll(...saved);
        await library.tidy();
        await library.remove([ids[0]]);
        await library.editText(ids[1], edit);
        await library.pin(ids[2]);
        await library.saveText(saved[3]);
        const live = await Promise.all(
          (await library.list()).clips.map(({ id }) => library.get(id)),
        );

        const parts = cuts.map(([pick, start, length]) =>
          saved[pick % saved.length].slice(start, start + length),
        );
        for (const search of [...parts, ...others]) {
          const expected = live.filter((clip) =>
            hasEveryWord(fold(clip.text), wordsOf(search)),
          );
          expect(
            (await library.list({ search })).clips.map(({ id }) => id),
          ).toEqual(expected.map(({ id }) => id));
          expect((await library.count({ search })).visible).toBe(
            expected.length,
          );
        }
      },
    ),
    { numRuns: 60 },
  );
});
