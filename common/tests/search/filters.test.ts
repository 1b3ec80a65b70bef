import { created } from "@jackdaw/common/clips/changes";
import { textContent } from "@jackdaw/common/clips/content";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { numbered, openLibrary } from "../support/library";

const at = (time) => new Date(time).getTime();
const CLIPS = {
  "tea a": ["2027-03-10T11:30", "Phone"],
  "tea b": ["2027-03-10T00:00", "Desktop"],
  "tea.com/c": ["2027-03-09T23:59", "Desktop"],
  "tea d": ["2027-03-04T00:00", "Phone"],
  "tea e": ["2027-03-03T23:59", "Phone"],
  "tea f": ["2027-02-09T00:00", "Tablet"],
  "tea g": ["2026-12-31T23:59", "Phone"],
};

const open = async () => {
  const device = await openLibrary({
    clock: createManualClock(at("2027-03-10T12:00")),
  });
  const { library, database, crypto } = device;
  for (const [text, [time, source]] of Object.entries(CLIPS)) {
    const clip = created(
      text.at(-1),
      await textContent(text, crypto),
      source,
      at(time),
    );
    await database.write((db) => library.editorIn(db).addMissing([clip]));
  }
  await library.indexAll();
  const listed = async (query) =>
    (await library.list(query)).clips.map(({ id }) => id).join("");
  return { ...device, listed };
};

test.each([
  [{ when: "today" }, "ab"],
  [{ when: "last7Days" }, "abcd"],
  [{ when: "last30Days" }, "abcdef"],
  [{ when: at("2026-12-01T00:00") }, "g"],
  [{ device: "Desktop" }, "bc"],
  [{ device: "Phone", when: "last7Days" }, "ad"],
  [{ device: "Desktop", when: "last7Days", kind: "link" }, "c"],
  [{ device: "Tablet", when: "today" }, ""],
])(
  "%j narrows an empty, an exact and a mistyped query alike",
  async (filter, expected) => {
    const { library, listed } = await open();
    for (const search of ["", "tea", "ea", "teas"]) {
      expect(await listed({ ...filter, search })).toBe(expected);
      expect(await library.idsOf({ ...filter, search })).toEqual([...expected]);
    }
    for (const search of ["", "tea"])
      expect((await library.count({ ...filter, search })).visible).toBe(
        expected.length,
      );
  },
);

test("the choices are the devices and months that have clips", async () => {
  const { library } = await open();
  await library.remove(["f"]);
  expect(await library.devices()).toEqual(["Desktop", "Phone"]);
  expect(await library.months()).toEqual(
    ["2027-03-01T00:00", "2026-12-01T00:00"].map(at),
  );
});

test.each([
  ["lastHour", true, "bcdefg"],
  ["today", true, "bcdefg"],
  ["today", false, "cdefg"],
  ["olderThan30Days", true, "bacdef"],
])("clearing %s, keeping pins: %s, leaves %s", async (when, keepPins, left) => {
  const { library, listed } = await open();
  await library.pin("b");
  await library.clear({ when, keepPins });
  expect([await listed({}), await listed({ search: "tea" })]).toEqual([
    left,
    left,
  ]);
});

test("all results are those that the tier shows, without the close ones", async () => {
  const { library, saveAll } = await openLibrary({ isPro: false });
  const ids = await saveAll("hidden tart", ...numbered(25), "tort", "tart");
  expect(await library.idsOf({ search: "tart" })).toEqual(ids.slice(-1));
  expect(await library.idsOf({})).toEqual(ids.slice(-25).reverse());
});
