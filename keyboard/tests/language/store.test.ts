import { setImmediate } from "node:timers/promises";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";
import sample from "../samples/learning-1/language.json";
import { openLanguage, touchOn } from "../support/language";

const folderWith = (json = JSON.stringify(sample)) => {
  const folder = createMemoryFolder<string>();
  folder.files.set("language.json", json);
  return folder;
};
const knowsZorbly = (language) => language.offers("zorb").includes("zorbly");

test("a file of format 1 opens whole", async () => {
  const language = await openLanguage({
    learning: folderWith(),
    settings: { learningResetAt: sample.resetAt, adaptive: false },
  });
  expect(knowsZorbly(language)).toBe(true);
  expect(language.correct("quorvex")).toBe("Quorvex");

  language.leave("blorptastic");
  await language.reopen({ adaptive: true });
  const [blorptastic, ...others] = sample.words;
  expect(await language.stored()).toEqual({
    ...sample,
    words: [
      ...others,
      { ...blorptastic, count: 2, lastUsed: language.clock.now() },
    ],
  });
  expect(language.correct("live on", { 0: touchOn("o", -0.45) })).toBe("in");
});

test("words outlive a keyboard that is ended without warning", async () => {
  const { insist, clock, learning } = await openLanguage();
  insist("zorbly", 2);
  clock.advance(10_000);
  await setImmediate();
  expect(knowsZorbly(await openLanguage({ learning }))).toBe(true);
});

test("a keyboard picks up what another copy of it learned", async () => {
  const first = await openLanguage();
  const second = await openLanguage({ learning: first.learning });
  first.insist("zorbly", 2);
  await first.close();
  await second.reopen();
  expect(knowsZorbly(second)).toBe(true);
});

test("a reset empties the file at once, and only once", async () => {
  const language = await openLanguage({
    learning: folderWith(),
    settings: { learningResetAt: 5 },
  });
  expect(knowsZorbly(language)).toBe(false);
  expect(await language.stored()).toEqual({
    version: 1,
    resetAt: 5,
    words: [],
    touches: [],
  });

  language.insist("zorbly", 2);
  // Unreadable settings give 0.
  await language.reopen({ learningResetAt: 0 });
  await language.reopen();
  expect(knowsZorbly(language)).toBe(true);
});

test.each([
  "",
  "{",
  '{"version":2}',
  JSON.stringify({ ...sample, touches: [{ keyId: "a" }] }),
])("learning starts afresh from broken file %#", async (json) => {
  const language = await openLanguage({ learning: folderWith(json) });
  language.insist("zorbly", 2);
  await language.close();
  expect((await language.stored()).words).toMatchObject([
    { word: "zorbly", count: 2 },
  ]);
});

test("a file that could not be read is not overwritten", async () => {
  const learning = folderWith();
  jest.spyOn(learning, "read").mockRejectedValueOnce(new Error("Protected"));
  const language = await openLanguage({ learning });
  language.insist("blorp", 2);
  await language.reopen();
  expect(await language.stored()).toEqual(sample);
  expect(knowsZorbly(language)).toBe(true);
});

test("a failed write is made up for", async () => {
  const language = await openLanguage();
  jest
    .spyOn(language.learning, "write")
    .mockRejectedValueOnce(new Error("Disk full"));
  language.insist("zorbly", 2);
  await language.close();
  expect(await language.stored()).toBeNull();
  await language.reopen();
  expect((await language.stored()).words).toHaveLength(1);
});
