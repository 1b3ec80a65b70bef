import { pause } from "@jackdaw/common/system/tasks";
import {
  createInsert,
  longText,
  openPhone,
  previewsIn,
  searchIn,
} from "@jackdaw/common/tests/support/handoff";
import { numbered } from "@jackdaw/common/tests/support/library";
import { sampleTexts } from "@jackdaw/dev/src/samples/clips";
import { addHistory } from "@jackdaw/dev/src/samples/history";
import fc from "fast-check";

/** A phone on which these texts are older than all that the tray holds. */
const start = async (texts, options) => {
  const phone = await openPhone(options);
  await addHistory(phone, [...numbered(500), ...texts]);
  await phone.inApp();
  const keyboard = phone.startKeyboard();
  return { ...phone, ...keyboard, tray: await keyboard.open() };
};

const textsFound = async (tray, query) =>
  (await searchIn(tray, query)).clips.map(({ text }) => text);

const onceSearched = async (tray) => {
  do await pause();
  while (!tray.getState().found.isComplete);
  return tray.getState().found;
};

test("the whole history is searched with the app's matching and order", async () => {
  const texts = sampleTexts(1_200).filter(({ length }) => length < 900);
  const { tray, library, inApp } = await start(texts);
  const { clips } = await library.list({}, { limit: 2_000 });
  await inApp(async () => {
    for (const at of [3, 700, 1_500]) await library.pin(clips[at].id);
    await library.setName(clips[1_400].id, "Lemon report");
  });
  await tray.refresh();
  await library.indexAll();

  const snippet = fc
    .tuple(
      fc.constantFrom(...texts),
      fc.nat(40),
      fc.integer({ min: 1, max: 16 }),
    )
    .map(([text, from, length]) =>
      text.slice(from % text.length).slice(0, length),
    );
  const word = fc
    .tuple(fc.constantFrom(...texts), fc.nat())
    .map(([text, at]) => text.split(" ")[at % text.split(" ").length]);
  const typo = word.map((it) => it.replace(/(..)(.)(.)/, "$1$3$2"));
  const query = fc
    .array(fc.oneof(snippet, word, typo), { minLength: 1, maxLength: 3 })
    .map((parts) => parts.join(" "))
    .filter((text) => /\w/.test(text));

  await fc.assert(
    fc.asyncProperty(query, async (search) => {
      const { matches } = await searchIn(tray, search);
      const listed = await library.list({ search }, { limit: 24 });
      expect(
        [...matches.values()].map(({ clip, isClose }) => [clip.hash, isClose]),
      ).toEqual(listed.clips.map(({ hash, match }) => [hash, match.isClose]));
    }),
    { numRuns: 40, examples: [["lemon report"], ["th"], ["e"], ["the zqxv"]] },
  );
});

test("an old long text is found by its start, and pasted whole", async () => {
  const text = longText("\0 heron");
  const { tray } = await start([text]);
  const { clips, matches } = await searchIn(tray, "heron");
  expect(matches.get(clips[0].hash).text).toContain("heron");

  const insert = createInsert();
  await tray.paste(clips[0], insert);
  expect(insert.texts).toEqual([text]);
});

test("scrolling to the end of the results finds more", async () => {
  const { tray } = await start(numbered(30).map((text) => `old ${text}`));
  expect(await textsFound(tray, "old")).toHaveLength(24);
  tray.findMore();
  expect((await onceSearched(tray)).clips).toHaveLength(30);
});

test("an old clip is pinned, deleted and restored with the app closed, and then erased by it", async () => {
  const phone = await start(["heron pond", longText("heron")]);
  const { tray, open, inApp, allOnDisk, library } = phone;
  const [short, long] = (await searchIn(tray, "heron")).clips;
  await tray.togglePin(short);
  await tray.remove([long]);
  expect((await onceSearched(tray)).clips).toHaveLength(1);
  await tray.undo();
  expect((await onceSearched(tray)).clips).toHaveLength(2);

  await tray.remove([long]);
  const reopened = await open();
  expect(previewsIn(reopened)[0]).toBe("heron pond");
  expect(await textsFound(reopened, "heron")).toEqual(["heron pond"]);

  await inApp();
  expect(allOnDisk()).not.toMatch(/heron and|end of heron/);
  expect((await library.get(short.id)).pinnedAt).not.toBeNull();
  await inApp(() => library.remove([short.id]));
  expect(allOnDisk()).not.toContain("heron");
});

test("clips that captures have pushed out of the tray are found once, though the app has not run", async () => {
  const { tray, open, saveWith, inboxNames, folder } = await start([]);
  await saveWith(tray, "heron");
  // As a compaction does, hundreds of captures later.
  const [name] = inboxNames();
  await folder.write(name.replace("recent", "older"), await folder.read(name));
  await folder.remove(name);

  const reopened = await open();
  await saveWith(reopened, "tea");
  expect(await textsFound(reopened, "heron")).toEqual(["heron"]);
  expect(await textsFound(reopened, "clip 500")).toEqual(["clip 500"]);
});

test("older clips reach the folder only with Pro, and leave it with a refund", async () => {
  const phone = await start(["heron"], { isPro: false });
  for (const isPro of [false, true, false]) {
    await phone.inApp(() => phone.setPro(isPro));
    expect(phone.allOnDisk().includes("heron")).toBe(isPro);
    expect(await textsFound(await phone.open(), "heron")).toHaveLength(
      Number(isPro),
    );
  }
});

test("a search ends even if the archive cannot be read", async () => {
  const { startKeyboard, archive } = await start(["heron"]);
  const read = (name) =>
    name === "catalog.json" ? Promise.reject(new Error()) : archive.read(name);
  const tray = await startKeyboard({ archive: { ...archive, read } }).open();
  expect(await searchIn(tray, "clip 500")).toMatchObject({
    clips: [{ text: "clip 500" }],
    isPartial: true,
  });
});

test("damaged files are owned up to, and the app writes them anew", async () => {
  const { archive, open, inApp } = await start(["heron"]);
  for (const name of archive.files.keys())
    if (name !== "catalog.json") archive.files.set(name, "{");
  const tray = await open();
  expect(tray.getState().status).toBe("unreadable");
  expect((await searchIn(tray, "heron")).isPartial).toBe(true);

  for (let visit = 0; visit < 2; visit++) {
    await inApp();
    await tray.refresh();
    await searchIn(tray, "heron");
  }
  expect(tray.getState()).toMatchObject({
    status: "ready",
    found: { clips: [{ text: "heron" }], isPartial: false },
  });
});
