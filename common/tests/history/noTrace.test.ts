import {
  cpSync,
  mkdirSync,
  readFileSync,
  statSync,
  utimesSync,
  writeFileSync,
} from "node:fs";
import files from "node:fs/promises";
import { join } from "node:path";
import { inspect } from "node:util";
import { createShareCapture } from "@jackdaw/common/capture/share";
import { HOLD_MS } from "@jackdaw/common/clips/limits";
import { scanSlice } from "@jackdaw/common/finds/finds";
import { createWeeklySummary } from "@jackdaw/common/insights/weeklySummary";
import { betterSqliteFolder } from "@jackdaw/desktop/src/main/storage/betterSqlite";
import { nodeFolder } from "@jackdaw/desktop/src/main/storage/nodeFolder";
import { addHistory } from "@jackdaw/dev/src/samples/history";
import { createCopyListener } from "@jackdaw/keyboard/src/engine/clips/everyCopy";
import { clipIn, longText, openPhone, settled } from "../support/handoff";
import { fileOf } from "../support/library";
import { filesWithMarker, MARKER, scratchFolder } from "../support/scratch";
import {
  cloudAt,
  createCloud,
  DAY_MS,
  openDevice,
  syncAll,
  withSync,
} from "../sync/support/devices";

/** Leaves behind the draft of each file that the work writes, as a kill at that step would. */
const withKills = async (work) => {
  const { rename } = files;
  const spy = jest.spyOn(files, "rename").mockImplementation((draft, path) => {
    const left = join(path, `../.${crypto.randomUUID()}.tmp`);
    cpSync(draft, left);
    utimesSync(left, 0, 0);
    return rename(draft, path);
  });
  await work().finally(() => spy.mockRestore());
};

const addConflictCopies = (folder) => {
  for (const name of filesWithMarker(folder).filter(
    (name) => name[0] !== ".",
  )) {
    const bytes = readFileSync(join(folder, name));
    for (const copy of [
      name.replace(".", " (conflicted copy 2027-01-08)."),
      name.replace(".", ".sync-conflict-20270108-101500-ABCDEFG."),
      `${name}.conflict1`,
      `Copy of ${name}`,
    ])
      writeFileSync(join(folder, copy), bytes);
    writeFileSync(join(folder, `${name}~`), bytes.subarray(0, -1));
  }
};

/** The database in this folder refuses every query that carries the word "refused". */
const refusing = (folder) => ({
  ...folder,
  open: async (name) => {
    const driver = await folder.open(name);
    const query = (sql, params) =>
      driver.query(
        /refused/.test(params.join()) ? "SELECT full()" : sql,
        params,
      );
    return { ...driver, query };
  },
});

/** Works out all that follows from the clips: their index, their finds and the week's summary. */
const deriveAll = async (phone) => {
  await phone.library.indexAll();
  while (await scanSlice(phone.database));
  const summarizer = {
    isAvailable: async () => true,
    summarize: async (texts) => texts.join(),
  };
  const clock = { now: () => phone.clock.now() + 7 * DAY_MS };
  return createWeeklySummary({ ...phone, clock, summarizer })();
};

test("a text that came by every route, and was deleted, is in no byte that Jackdaw wrote or printed", async () => {
  const printed = ["log", "warn", "error"].map((level) =>
    jest.spyOn(console, level),
  );
  const root = scratchFolder();
  const made = (name) => {
    mkdirSync(join(root, name));
    return join(root, name);
  };
  const cloud = cloudAt(nodeFolder(made("cloud")));
  const storage = (name) => ({
    databaseFolder: refusing(betterSqliteFolder(made(name))),
    assets: nodeFolder(made(`${name}/assets`)),
  });
  const settings = { androidFullAccess: true, saveEveryCopy: true };
  const phone = await withSync(
    cloud,
    await openPhone(settings, storage("phone")),
  );
  const laptop = await openDevice(cloud, storage("laptop"));
  const { library } = phone;

  const [edited, named] = await phone.saveAll(
    "room 12",
    "blue door",
    `pasted ${MARKER}`,
    `https://example.com/${MARKER}`,
  );
  await library.editText(edited, `edited ${MARKER}`);
  await library.setName(named, `named ${MARKER}`);
  await createShareCapture({ ...phone, ...library }).save({
    items: [
      `shared ${MARKER}`,
      async () => fileOf(`${MARKER}.pdf`, "application/pdf"),
    ],
  });
  await laptop.saveAll(`copied ${MARKER}`);
  await phone.inApp();
  const keyboard = phone.startKeyboard({ platform: "android" });
  phone.clipboard.copy(`heard ${MARKER}`);
  await createCopyListener(keyboard.host)({
    traits: {},
    isDeviceLocked: false,
  });
  const tray = await keyboard.open();
  await phone.saveWith(
    tray,
    `captured ${MARKER}`,
    longText(MARKER),
    `dropped ${MARKER}`,
  );
  await tray.remove([clipIn(tray, "dropped")]);
  await withKills(async () => {
    await library.saveFile(fileOf(`${MARKER}.png`, "image/png"));
    await syncAll(phone, laptop);
  });
  addConflictCopies(join(root, "cloud"));
  const errors = [
    await library.saveText(`refused ${MARKER}`).catch((error) => error),
  ];
  for (const part of ["", "-wal"])
    cpSync(
      join(root, `laptop/clips.db${part}`),
      join(root, `laptop/clips.db.unreadable-1${part}`),
    );
  const app = await phone.startApp();
  const summary = await deriveAll(phone);
  await app.refresh();
  await withKills(() =>
    nodeFolder(join(root, "cloud")).write("draft", Buffer.from(MARKER)),
  );
  await files.rm(join(root, "cloud/draft"));

  expect(String(errors)).toContain("no such function");
  expect(summary.text).toContain(MARKER);
  for (const route of [
    "pasted",
    "edited",
    "named",
    "shared",
    "copied",
    "heard",
    "captured",
  ])
    expect(phone.allOnDisk()).toContain(`${route} ${MARKER}`);
  for (const place of [
    /^phone\/clips/,
    /^laptop\/assets/,
    /unreadable/,
    /conflict1$/,
    /\.tmp$/,
  ])
    expect(filesWithMarker(root)).toContainEqual(expect.stringMatching(place));

  await syncAll(phone, laptop);
  for (const { id } of await phone.live()) await library.remove([id]);
  await phone.wait(HOLD_MS);
  for (let round = 0; round < 2; round += 1) {
    await library.tidy();
    await app.refresh();
    await syncAll(phone, laptop);
    await laptop.library.tidy();
  }
  await settled();

  expect(filesWithMarker(root)).toEqual([]);
  const elsewhere = [
    phone.allOnDisk(),
    keyboard.host.learning.files,
    [phone, laptop, keyboard].map(({ faults }) => faults.getState()),
    errors,
    printed.map((spy) => spy.mock.calls),
  ];
  expect(
    inspect(elsewhere, { depth: null, maxStringLength: null }),
  ).not.toContain(MARKER);
});

test("a conflict copy goes even if only another device than its writer sees it", async () => {
  const cloud = createCloud();
  const [phone, laptop] = [await openDevice(cloud), await openDevice(cloud)];
  const [id] = await phone.saveAll(MARKER);
  await syncAll(phone, laptop);
  const [name] = cloud.names("changes");
  const bytes = cloud.files.get(name);
  await phone.erase(id);
  await syncAll(phone, laptop);

  cloud.files.set(name.replace(".", " (conflicted copy)."), bytes);
  await syncAll(laptop);
  expect([cloud.holds(MARKER), await laptop.previews()]).toEqual([false, []]);
});

test("rows that SQLite has moved about leave no trace either, and the file shrinks", async () => {
  const folder = scratchFolder();
  const cloud = createCloud();
  const device = await openDevice(cloud, { folder });
  const { library } = device;
  const texts = Array.from({ length: 6_000 }, (_, n) =>
    `${n % 3 ? "kept" : MARKER} ${n} `.repeat(1 + (n % 7)),
  );
  await addHistory(device, texts);
  await syncAll(device);
  cloud.files.clear();
  await device.sync.acceptStore();
  await syncAll(device);
  const size = () => statSync(join(folder, "clips.db")).size;
  const fullSize = size();

  const marked = (await device.live()).filter(({ text }) =>
    text.includes(MARKER),
  );
  await device.database.write(async (db) => {
    for (const { id } of marked) await library.editorIn(db).erase(id);
  });
  await library.tidy();
  await library.vacuum();
  expect(filesWithMarker(folder)).toEqual([]);

  await library.clear({ keepPins: false });
  await library.tidy();
  expect(size()).toBeLessThan(fullSize / 2);
});

test("an old name is in no byte of the database", async () => {
  const folder = scratchFolder();
  const { library, saveAll } = await openDevice(createCloud(), { folder });
  const [id] = await saveAll("blue door");
  await library.setName(id, MARKER);
  await library.indexAll();
  expect(filesWithMarker(folder)).not.toEqual([]);

  await library.setName(id, "Home");
  await library.tidy();
  expect(filesWithMarker(folder)).toEqual([]);
});
