import { MAX_FILE_BYTES, MAX_TEXT_BYTES } from "@jackdaw/common/clips/limits";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { fileOf, openLibrary } from "../support/library";

test("any text is stored unchanged", async () => {
  const { library } = await openLibrary();
  const examples = [
    "\t a\r\nb  \n",
    "a\0b",
    "\ufeffשלום",
    "👩‍💻🇫🇷",
    "\ud83d",
    "null",
    "007",
    '"; DROP TABLE clips',
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: "binary", minLength: 1 }),
      async (text) => {
        const { id } = await library.saveText(text);
        expect((await library.get(id)).text).toBe(text);
      },
    ),
    { examples: examples.map((text) => [text]) },
  );
});

test("the same text again moves its one clip to the top, and a trailing space makes another", async () => {
  const { library, saveAll } = await openLibrary();
  const [first, spaced, again] = await saveAll("a", "a ", "a");

  expect(again).toBe(first);
  expect((await library.list()).clips.map(({ id }) => id)).toEqual([
    first,
    spaced,
  ]);
});

test("a pinned clip that is copied again keeps its place among the pins", async () => {
  const { library, saveAll, previews } = await openLibrary();
  for (const id of await saveAll("one", "two")) await library.pin(id);
  await saveAll("three", "one");

  expect(await previews()).toEqual(["two", "one", "three"]);
});

test("a huge text lists as a short preview and reads back whole", async () => {
  const { library, previews } = await openLibrary();
  const { id } = await library.saveText("ab".repeat(1_000_000));

  expect(await previews()).toEqual(["ab".repeat(100)]);
  expect((await library.get(id)).text).toHaveLength(2_000_000);
});

test("a new copy goes on top after the clock was a day fast, and does not read as future", async () => {
  const { library, clock, saveAll } = await openLibrary();
  await saveAll("from tomorrow");
  clock.advance(-86_400_000);
  await saveAll("from today");

  expect((await library.list()).clips[0]).toMatchObject({
    preview: "from today",
    copiedAt: clock.now(),
  });
});

test("a full disk fails the save, keeps the rest, and the next try works", async () => {
  const { library, database, saveAll, previews } = await openLibrary();
  await saveAll("kept");
  await database.read((db) => db.run(sql`PRAGMA max_page_count = 1`));
  await expect(library.saveText("x".repeat(100_000))).rejects.toThrow();
  expect(await previews()).toEqual(["kept"]);

  await database.read((db) => db.run(sql`PRAGMA max_page_count = 10000`));
  await library.saveText("x".repeat(100_000));
  expect(await previews()).toHaveLength(2);
});

describe("editing", () => {
  test("kind, hash and search follow the new text", async () => {
    const { library, saveAll, previews } = await openLibrary();
    const [id] = await saveAll("room 12");
    await previews({ search: "room" });

    expect(await library.editText(id, "https://example.com/14")).toBe("saved");
    expect(await library.get(id)).toMatchObject({ kind: "link" });
    expect(await previews({ search: "room" })).toEqual([]);
    expect(await previews({ search: "14" })).toEqual(["example.com/14"]);
    expect(await saveAll("https://example.com/14")).toEqual([id]);
  });

  test("to a text that exists leaves one clip, pinned if either was", async () => {
    const { library, saveAll } = await openLibrary();
    const [edited, pinned] = await saveAll("room 12", "room 14");
    await library.pin(pinned);
    await library.editText(edited, "room 14");

    expect((await library.list()).clips).toMatchObject([
      { id: edited, pinnedAt: expect.any(Number) },
    ]);
  });

  test.each([
    ["empty", " \n"],
    ["textTooLarge", "é".repeat(MAX_TEXT_BYTES / 2 + 1)],
  ])("is refused as %s", async (problem, text) => {
    const { library, saveAll, previews } = await openLibrary();
    const [id] = await saveAll("room 12");

    expect(await library.editText(id, text)).toBe(problem);
    expect(await previews()).toEqual(["room 12"]);
  });
});

describe("files", () => {
  test("need Pro", async () => {
    const { library } = await openLibrary({ isPro: false });
    expect(await library.saveFile(fileOf("a.pdf", "application/pdf"))).toBe(
      "needsPro",
    );
  });

  test("are taken up to the limit, whatever size they announce", async () => {
    const { library, previews } = await openLibrary();
    const tooLarge = fileOf(
      "over.zip",
      "application/zip",
      new Uint8Array(MAX_FILE_BYTES + 1),
    );

    expect(await library.saveFile(tooLarge)).toBe("fileTooLarge");
    expect(await library.saveFile({ ...tooLarge, byteSize: 0 })).toBe(
      "fileTooLarge",
    );
    expect(
      await library.saveFile(
        fileOf("at.zip", "application/zip", new Uint8Array(MAX_FILE_BYTES)),
      ),
    ).toBe("saved");
    expect(await previews()).toEqual(["at.zip"]);
  });

  test("are no duplicate of the text inside them", async () => {
    const { library, saveAll } = await openLibrary();
    await saveAll("a.txt");
    await library.saveFile(fileOf("a.txt", "text/plain"));

    expect((await library.list()).clips.map(({ kind }) => kind)).toEqual([
      "file",
      "text",
    ]);
  });
});

test("the same bytes under a new name take that name, and a paste of them keeps it", async () => {
  const { library, previews } = await openLibrary();
  const bytes = new Uint8Array([1, 2, 3]);
  for (const name of ["Lease.pdf", "Signed contract.pdf", null])
    await library.saveFile(fileOf(name, "application/pdf", bytes));

  expect(await previews()).toEqual(["Signed contract.pdf"]);
  expect(await previews({ search: "signed" })).toHaveLength(1);
  expect(await previews({ search: "lease" })).toEqual([]);
});

test.each([
  "\u200b",
  "\ufeff \u2060\n",
  "\u200e\u00ad",
  "\u3164",
  "\u2800",
  "\ufffc",
  "\x1b",
])("%j shows nothing, and counts as empty", async (text) => {
  const { library, saveAll } = await openLibrary();
  const [id] = await saveAll("room 12");
  expect(await library.editText(id, text)).toBe("empty");
  expect(await library.editText(id, `${text}a`)).toBe("saved");
});
