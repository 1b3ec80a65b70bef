import { visibleClips } from "@jackdaw/common/clips/tier";
import fc from "fast-check";
import { fileOf, numbered, openLibrary } from "../support/library";

test("25 clips show; a delete reveals the next, and a hidden one saved again goes on top", async () => {
  const { library, saveAll, previews } = await openLibrary({ isPro: false });
  const ids = await saveAll(...numbered(28));
  expect(await library.count()).toEqual({ visible: 25, hidden: 3 });

  await library.remove([ids.at(-1)]);
  expect((await previews()).at(-1)).toBe("clip 3");

  await saveAll("clip 1");
  expect((await previews())[0]).toBe("clip 1");
  expect(await library.count()).toEqual({ visible: 25, hidden: 2 });
});

test("after a refund the pins stay, and new ones wait until fewer than 3 are left", async () => {
  const { library, tier, saveAll, previews } = await openLibrary();
  const [spare, ...pins] = await saveAll(...numbered(5));
  for (const id of pins) await library.pin(id);
  tier.isPro = false;

  expect(await previews({ pinnedOnly: true })).toHaveLength(4);
  await library.unpin(pins[0]);
  expect(await library.pin(spare)).toBe("pinLimit");
  await library.unpin(pins[1]);
  expect(await library.pin(spare)).toBe("done");
});

test("unpinning an old clip says that it is hidden, and Undo gives its place back", async () => {
  const { library, saveAll, previews } = await openLibrary({ isPro: false });
  const [first, second] = await saveAll("first", "second");
  await library.pin(first);
  await library.pin(second);
  await saveAll(...numbered(25));
  const { pinnedAt } = await library.get(first);

  expect(await library.unpin(first)).toMatchObject({ isNowHidden: true });
  await library.restorePin({ id: first, pinnedAt });
  expect(await previews({ pinnedOnly: true })).toEqual(["second", "first"]);
});

test("a search counts its matches among hidden clips", async () => {
  const { library, saveAll } = await openLibrary({ isPro: false });
  await saveAll("old café", "older cafe", ...numbered(24), "new cafe");

  expect(await library.count({ search: "cafe" })).toEqual({
    visible: 1,
    hidden: 2,
  });
});

test("the queries show what the pure rule shows, page by page", async () => {
  const clip = fc.record({
    isImage: fc.boolean(),
    isPinned: fc.nat(6).map((roll) => roll === 0),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(clip, { maxLength: 90, size: "max" }),
      fc.boolean(),
      fc.integer({ min: 1, max: 30 }),
      async (wanted, isPro, limit) => {
        const { library, tier } = await openLibrary();
        for (const [index, { isImage }] of wanted.entries()) {
          await (isImage
            ? library.saveFile(fileOf(`${index}.png`, "image/png"))
            : library.saveText(`${index}`));
        }
        for (const [index, { id }] of (
          await library.list({}, { limit: 100 })
        ).clips.entries()) {
          if (wanted[index].isPinned) await library.pin(id);
        }
        const expected = visibleClips(
          isPro,
          (await library.list({}, { limit: 100 })).clips,
        );

        tier.isPro = isPro;
        const listed = [];
        let after = null;
        do {
          const page = await library.list({}, { after, limit });
          listed.push(...page.clips);
          after = page.next;
        } while (after);

        expect(listed).toEqual(expected);
        expect(await library.count()).toEqual({
          visible: expected.length,
          hidden: wanted.length - expected.length,
        });
      },
    ),
    { numRuns: 15 },
  );
});
