import { HOLD_MS } from "@jackdaw/common/clips/limits";
import { excerpt } from "@jackdaw/common/search/excerpt";
import { addHistory } from "@jackdaw/dev/src/samples/history";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { fileOf, numbered, openLibrary } from "../support/library";
import { anyCharacter, find, marked, someWords } from "../support/search";

const shown = async (library, query) =>
  (await library.list(query)).clips.map(({ preview, match }) =>
    marked(excerpt(preview, match), match.query),
  );

test.each([
  ["creme lodz", "[Crème] brûlée in [Łódź]"],
  ["creme lodz", "[Crème] brûlée in [Łódź]".normalize("NFD")],
  ["STRASSE", "[Straße]"],
  ["straße", "[STRAẞE]"],
  ["привет", "[Привет]"],
  ["пирвет", "[Привет]"],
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
  ["7700900123", "Ring +44 [7700 900 123]"],
  ["0123", "Ring +44 7700 90[0 123]"],
  ["3035550188", "([303) 555-0188]"],
  ["(303) 555-0188", "+1[3035550188]"],
  ["GB29NWBK60", "[GB29 NWBK 60]16 1331"],
  ["1z 999 aa1", "[1Z999AA1]0123456784"],
  ["RR 1234 5678 5GB", "[RR] [123 456 785 GB]"],
  ["wifi", "[Wi-Fi] is off"],
  ["e-mail", "by [email]"],
  ["cant", "I [can't]"],
  ["4800", "€[4,800].00"],
  ['"spare key"', "the [spare] [key]"],
  ["npmtest", "[npm test] -w app"],
  ["łódź", "see a.org/[Łódź]", "see a.org/%C5%81%C3%B3d%C5%BA"],
  ["%c5%81", "see a.org/[%C5%81]"],
  ["3-5", "rows [3–5]"],
  ["789", "कमरा [७८९]"],
  ["reciept", "the [receipt]"],
])("%s finds and marks %s, before and after indexing", async (...row) => {
  const [search, expected, text = expected.replace(/[[\]]/g, "")] = row;
  const { library, saveAll } = await openLibrary();
  await saveAll(text, "axb 505 x");

  expect(await shown(library, { search })).toEqual([expected]);
  await library.indexAll();
  expect(await shown(library, { search })).toEqual([expected]);
});

test.each([4094, 20_000, 65_530, 300_000])(
  "a match %i characters deep is found and shown",
  async (depth) => {
    const { library, saveAll } = await openLibrary();
    await saveAll(`${"é".repeat(depth)}/zebra.xml`);
    await library.indexAll();

    expect(await shown(library, { search: "ebra" })).toEqual([
      `…${"é".repeat(38)}/z[ebra].xml`,
    ]);
  },
);

test("a better match wins though a thousand newer clips match worse", async () => {
  const device = await openLibrary();
  const worse = numbered(1_000).map(
    (text) =>
      `booking an application, ${text}, and then, some day or other, a restaurant`,
  );
  await addHistory(device, [...worse, "cat sitter", "restaurant booking"]);

  const firstFor = async (search) => (await device.previews({ search }))[0];
  expect(await firstFor("cat")).toBe("cat sitter");
  expect(await firstFor("restaurant booking")).toBe("restaurant booking");
  expect(await firstFor("resturant booking")).toBe("restaurant booking");
});

test("names and file names are searched", async () => {
  const { library, saveAll, previews } = await openLibrary();
  const [reply] = await saveAll("Hi, thanks for asking");
  await library.saveFile(fileOf("Refund.pdf", "application/pdf"));
  await library.indexAll();
  await library.setName(reply, "Refund");

  expect(await previews({ search: "refund" })).toEqual([
    "Refund.pdf",
    "Hi, thanks for asking",
  ]);
  expect(await previews({ search: "refund thanks" })).toEqual([
    "Hi, thanks for asking",
  ]);
});

test("on the free tier, hidden clips change nothing but the count of exact matches", async () => {
  const answers = async (hidden, search) => {
    const { library, saveAll } = await openLibrary({ isPro: false });
    await saveAll(...hidden, ...numbered(24), "harbour key");
    await library.indexAll();
    return [
      await shown(library, { search }),
      (await library.count({ search })).hidden,
    ];
  };

  expect(await answers(["hrbor key"], "hrbor key")).toEqual([
    ["[harbour] [key]"],
    1,
  ]);
  expect(await answers([], "hrbor key")).toEqual([["[harbour] [key]"], 0]);
  expect(await answers(["quokka"], "quokak")).toEqual([[], 0]);
});

test("a deleted clip's words leave every table, but not those that another clip has", async () => {
  const { library, database, clock, saveAll, previews } = await openLibrary();
  const [id] = await saveAll("quokka's harbour-side", "harbour's");
  await library.indexAll();
  await library.remove([id]);
  await clock.advance(HOLD_MS);
  await library.tidy();

  const left = await database.read(async (db) => {
    await db.run(
      sql`CREATE VIRTUAL TABLE temp.w USING fts5vocab(main, search_words, row)`,
    );
    await db.run(
      sql`CREATE VIRTUAL TABLE temp.l USING fts5vocab(main, search_letters, row)`,
    );
    return db.values(sql`
      SELECT term FROM w UNION SELECT term FROM l UNION SELECT word FROM search_vocabulary
      UNION SELECT text FROM search_entries UNION SELECT text FROM search_retired`);
  });
  expect(left.join()).toContain("harbour");
  expect(left.join()).not.toMatch(/[qkd]/);
  expect(await previews({ search: "habrour's" })).toEqual(["harbour's"]);
});

describe("the index gives what the rules give, page by page, also after edits and deletes", () => {
  const agree = (text, query, numRuns) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(text, { minLength: 5, maxLength: 70, size: "max" }),
        fc.array(query, { minLength: 8 }),
        fc.boolean(),
        async ([edit, ...saved], queries, isIndexed) => {
          const { library, saveAll } = await openLibrary();
          const ids = await saveAll(...saved);
          await library.indexAll();
          await library.remove([ids[0]]);
          await library.editText(ids[1], edit);
          await library.pin(ids[2]);
          await library.saveText(saved[3]);
          if (isIndexed) await library.indexAll();
          const { clips } = await library.list({}, { limit: 100 });
          const live = await Promise.all(
            clips
              .sort((a, b) => b.createdAt - a.createdAt)
              .map(({ id }) => library.get(id)),
          );

          for (const search of queries) {
            const expected = find(search, live);
            const listed = [];
            let after = null;
            do {
              const page = await library.list({ search }, { after, limit: 9 });
              listed.push(...page.clips.filter(({ match }) => match));
              after = page.next;
            } while (after);

            const exact = listed.filter(({ match }) => !match.isClose);
            expect(await library.textsOf(exact.map(({ id }) => id))).toEqual(
              expected.slice(0, exact.length),
            );
            expect(listed).toHaveLength(expected.length);
            if (exact.length > 0)
              expect((await library.count({ search })).visible).toBe(
                exact.length,
              );
          }
        },
      ),
      { numRuns },
    );

  test("for any characters", () =>
    agree(
      fc.string({ unit: anyCharacter, minLength: 1, maxLength: 30 }),
      fc.string({ unit: anyCharacter, maxLength: 3 }),
      6,
    ));

  test("for words that meet at every grade", () =>
    agree(someWords(12), someWords(3), 8));
});
