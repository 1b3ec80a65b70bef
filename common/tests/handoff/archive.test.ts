import { scanSlice } from "@jackdaw/common/finds/finds";
import { catalogFile, searchFile } from "@jackdaw/common/handoff/searchFile";
import { chunkFile } from "@jackdaw/common/handoff/snapshot";
import { addHistory } from "@jackdaw/dev/src/samples/history";
import fc from "fast-check";
import {
  intercepted,
  longText,
  openPhone,
  previewsIn,
  settled,
} from "../support/handoff";
import { numbered } from "../support/library";

/** As long as a text can be without a file of its own. */
const paragraphs = (count) =>
  numbered(count).map((text) => text.padEnd(1_020, " and so on"));

const archived = async (archive) => {
  const clips = [];
  for (const file of (await catalogFile.read(archive)).searchFiles)
    for (const hash of (await searchFile(file).read(archive)).chunks.match(
      /\w{64}/g,
    ))
      clips.push(...(await chunkFile(hash).read(archive)));
  return clips;
};

test("saving one clip, new or old, rewrites at most 512 KB", async () => {
  const phone = await openPhone();
  const texts = paragraphs(700);
  await addHistory(phone, texts);
  let bytes = 0;
  const count = (call, _, text) => {
    if (call === "write") bytes += Buffer.byteLength(text);
  };
  await phone.startApp({
    folder: intercepted(phone.folder, count),
    archive: intercepted(phone.archive, count),
  });

  for (const text of ["tea", texts[250], texts[650], `${texts[0]}!`]) {
    bytes = 0;
    await phone.saveAll(text);
    await settled();
    expect(bytes).toBeGreaterThan(text.length);
    expect(bytes).toBeLessThan(512_000);
  }
});

test("a save reaches the tray while the user types, and its search file follows in the lull", async () => {
  const phone = await openPhone();
  await phone.startApp();
  phone.library.expectUser();
  await phone.saveAll("tea");
  await settled();
  expect(previewsIn(await phone.startKeyboard().open())).toEqual(["tea"]);
  expect(phone.allOnDisk()).not.toContain("search-");

  phone.clock.advance(1_000);
  await settled();
  expect(await archived(phone.archive)).toMatchObject([{ text: "tea" }]);
});

test("the search files hold just the history, whatever changes while they are written", async () => {
  const actions = {
    copyAgain: ({ saveText }, { text }) => saveText(text),
    save: ({ saveText }, { text }) => saveText(text.toUpperCase()),
    edit: ({ editText }, { id }) => editText(id, `edited ${id}`),
    name: ({ setName }, { id }) => setName(id, "Named"),
    pin: ({ pin }, { id }) => pin(id),
    remove: ({ remove }, { id }) => remove([id]),
    clear: ({ clear }) => clear({ keepPins: true }),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(149));
  const outline = ({ hash, name, pinnedAt }) =>
    `${hash} ${name} ${pinnedAt !== null}`;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4 }), async (chosen) => {
      const phone = await openPhone();
      const { library } = phone;
      await addHistory(phone, paragraphs(150));
      await phone.inApp();
      const clips = await archived(phone.archive);
      const steps = [...chosen];
      const takeStep = async () => {
        const [action, at] = steps.pop() ?? [];
        await actions[action]?.(library, clips[at]);
      };
      const archive = intercepted(
        phone.archive,
        (_, name) => name?.startsWith("search") && takeStep(),
      );
      await phone.startApp({ archive });
      while (steps.length > 0) await takeStep().then(settled);

      const listed = (await library.list({}, { limit: 500 })).clips;
      expect((await archived(archive)).map(outline).sort()).toEqual(
        listed.map(outline).sort(),
      );
      const onDisk = new Set(phone.allOnDisk().match(/[\da-f]{64}/g));
      for (const { hash } of clips)
        expect(onDisk.has(hash)).toBe(listed.some((it) => it.hash === hash));
    }),
    { numRuns: 8 },
  );
});

test("a full disk keeps no deleted text in the archive", async () => {
  const phone = await openPhone();
  await addHistory(phone, [...numbered(500), "heron", longText("heron")]);
  await phone.inApp();
  const { clips } = await phone.library.list({ search: "heron" });
  await phone.library.remove(clips.map(({ id }) => id));

  const refuse = (call) => {
    if (call === "write") throw new Error("The disk is full");
  };
  await phone.startApp({
    folder: intercepted(phone.folder, refuse),
    archive: intercepted(phone.archive, refuse),
  });
  expect(phone.allOnDisk()).not.toContain("heron");
});

test("a clip's name is published, and with Pro its finds follow once it has been scanned", async () => {
  const phone = await openPhone();
  const app = await phone.startApp();
  const [id] = await phone.saveAll("See example.com/r/88 with code 482913");
  await phone.library.setName(id, "Table");
  await app.refresh();
  await scanSlice(phone.database);
  await app.refresh();
  const { open } = phone.startKeyboard();
  expect((await open()).getState().clips).toMatchObject([
    {
      name: "Table",
      finds: [
        { type: "code", value: "482913" },
        { type: "link", value: "example.com/r/88" },
      ],
    },
  ]);

  phone.setPro(false);
  await app.refresh();
  expect((await open()).getState().clips[0].finds).toBeUndefined();
});
