import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import fc from "fast-check";
import {
  clipIn,
  longText,
  openPhone,
  pastedFrom,
  previewsIn,
  searchIn,
} from "../support/handoff";
import { numbered } from "../support/library";

/** By their paths in the folder. */
const filesOf = (version) => {
  const sample = join(__dirname, `../samples/handoff-${version}`);
  return readdirSync(sample, { recursive: true })
    .filter((path) => path.endsWith(".json"))
    .map((path) => [path, readFileSync(join(sample, path), "utf8")]);
};
const LATEST = new Map(filesOf(2));

const ONE_LOSS = { code: "inbox.damaged", count: 1, isOngoing: true };

const openSample = async (files) => {
  const phone = await openPhone();
  for (const [path, json] of files) {
    const folder = path.startsWith("archive") ? phone.archive : phone.folder;
    folder.files.set(basename(path), json);
  }
  await phone.saveAll("blue door", "to be deleted");
  phone.clock.advance(3_600_000);
  return phone;
};

describe.each([1, 2])("the stored sample of version %d", (version) => {
  test("in the keyboard", async () => {
    const { gate, open } = (await openSample(filesOf(version))).startKeyboard();
    const tray = await open();

    expect(gate.getState().settings.swipe).toBe(false);
    expect(
      await Promise.all(
        tray
          .getState()
          .clips.slice(-6)
          .map((clip) => pastedFrom(tray, clip)),
      ),
    ).toEqual([
      "blue door",
      longText("recipe"),
      "\t שלום 👩‍💻\0\r\n",
      null,
      longText("letter"),
      "https://example.com/tart",
    ]);
    expect(await tray.thumbnailOf(clipIn(tray, "cat"))).toBe("data:,cat.png");
  });

  test("in the app", async () => {
    const phone = await openSample(filesOf(version));
    const saveTypingCounts = jest.fn();
    const app = await phone.startApp({ saveTypingCounts });
    const { clips } = await phone.library.list();
    const texts = clips.map(
      async ({ id }) => (await phone.library.get(id)).text,
    );

    expect(await Promise.all(texts)).toEqual([
      "blue door",
      longText("recipe"),
      "\t שלום 👩‍💻\0\r\n",
      "an older capture",
    ]);
    expect(saveTypingCounts.mock.calls).toMatchObject([[[{ words: 60 }]]]);
    expect(app.keyboard.getState().seenAt).toBe(Date.UTC(2027, 0, 6, 12, 2));
    expect(await app.lastCapture.get()).toBe(2);
    expect(phone.faults.getState()).toEqual([]);
    expect(phone.allOnDisk()).not.toMatch(/letter|cat\.png|edition/);
  });
});

test("the sample of version 2 also has names, finds, older clips and the last sync", async () => {
  const tray = await (await openSample(LATEST)).startKeyboard().open();
  expect(previewsIn(tray)[0]).toBe("an old pin");
  expect(tray.getState().syncNote).toMatch(/^Synced 1 h/);
  expect(clipIn(tray, "example.com")).toMatchObject({
    name: "Lemon tart",
    finds: [{ type: "link", value: "https://example.com/tart" }],
  });
  const { clips } = await searchIn(tray, "boilre");
  expect(await pastedFrom(tray, clips[0])).toBe(longText("100% boiler"));
});

test.each([
  ["missing", null, "ready"],
  ["half-written", '{"version":1,"content":{"isP', "unreadable"],
  ["later", '{"version":3,"content":{}}', "unreadable"],
])(
  "with a %s snapshot the keyboard still saves and shows its own clips",
  async (_, json, status) => {
    const phone = await openPhone();
    if (json) phone.folder.files.set("snapshot.json", json);
    const tray = await phone.startKeyboard().open();
    await phone.saveWith(tray, "tea");

    expect([tray.getState().status, previewsIn(tray)]).toEqual([
      status,
      ["tea"],
    ]);
  },
);

test("the app reports and clears away a damaged inbox file, and keeps one from a later release", async () => {
  const phone = await openPhone();
  phone.folder.files.set("inbox-recent-a.json", "{");
  phone.folder.files.set("inbox-recent-b.json", '{"version":3}');
  await phone.inApp();

  expect(phone.inboxNames()).toEqual(["inbox-recent-b.json"]);
  expect(phone.faults.getState()).toMatchObject([ONE_LOSS]);
});

test.each([
  ["file", "{"],
  ["event", '{"version":1,"content":{"events":[{"type":"capt"}]}}'],
])(
  "a damaged %s is reported even if the keyboard compacts it away",
  async (_, json) => {
    const phone = await openPhone();
    phone.folder.files.set("inbox-recent-a.json", json);
    await phone.saveWith(await phone.startKeyboard().open(), ...numbered(20));
    expect(phone.inboxNames()).not.toContain("inbox-recent-a.json");
    await phone.inApp();

    expect(await phone.previews()).toHaveLength(20);
    expect(phone.faults.getState()).toMatchObject([ONE_LOSS]);
  },
);

test("no damage to a file stops a new clip from reaching History and the tray", async () => {
  const values = /(?<=:)(?:"[^"]*"|\d+|null|true|false)/g;
  const hostile = fc.oneof(
    fc.json({ maxDepth: 1 }),
    fc.constantFrom(
      '"../x"',
      '""',
      "-1",
      "1e400",
      "8796093022207",
      "9007199254740991",
    ),
  );
  const replaceValue =
    ([pick, value]) =>
    (json) => {
      let left = pick % json.match(values).length;
      return json.replace(values, (old) => (left-- === 0 ? value : old));
    };
  const damage = fc.oneof(
    fc.nat().map((cut) => (json) => json.slice(0, cut % json.length)),
    { weight: 4, arbitrary: fc.tuple(fc.nat(), hostile).map(replaceValue) },
  );
  const damages = fc.array(
    fc.tuple(fc.constantFrom(...LATEST.keys()), damage),
    {
      minLength: 1,
    },
  );

  await fc.assert(
    fc.asyncProperty(damages, async (chosen) => {
      const files = new Map(LATEST);
      for (const [name, harm] of new Map(chosen))
        files.set(name, harm(files.get(name)));
      const phone = await openSample(files);

      const keyboard = phone.startKeyboard();
      await phone.saveWith(await keyboard.open(), "tea");
      await phone.inApp();
      expect(await phone.previews()).toContain("tea");
      expect(previewsIn(await keyboard.open())).toContain("tea");
    }),
    { numRuns: 60 },
  );
});
