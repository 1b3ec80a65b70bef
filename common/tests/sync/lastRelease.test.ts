// A device on release 1.0 shares the folder. Its files hold only the fields that it knows.
import { parseFileName } from "@jackdaw/common/sync/store/fileNames";
import { DAY_MS, openPair, plant, syncAll } from "./support/devices";

const open = async () => {
  const pair = await openPair("milk", "tea");
  const [milk, tea] = (await pair.phone.rows()).map(
    ({
      id,
      createdAt,
      updatedAt,
      pinnedAt,
      pinUpdatedAt,
      sourceDevice,
      text,
    }) => ({
      type: "text",
      id,
      createdAt,
      updatedAt,
      pinnedAt,
      pinUpdatedAt,
      sourceDevice,
      text,
    }),
  );
  const oldSends = async (...changes) => {
    await plant(pair.cloud, JSON.stringify({ format: 1, changes }));
    await syncAll(pair.phone, pair.tablet);
    return pair.tablet.previews();
  };
  return {
    ...pair,
    milk,
    tea,
    oldSends,
    later: pair.phone.clock.now() + 5_000,
  };
};

test("a name outlasts its edit, in a file that it never takes for abandoned", async () => {
  const { cloud, phone, tablet, milk, oldSends, later } = await open();
  await phone.library.setName(milk.id, "Shopping");
  await phone.library.editText(milk.id, "milk, eggs");
  await syncAll(phone);

  expect(await oldSends({ ...milk, text: "eggs", updatedAt: later })).toEqual([
    "tea",
    "eggs",
  ]);
  expect(await tablet.library.get(milk.id)).toMatchObject({ name: "Shopping" });
  for (const name of cloud.names("changes"))
    expect(parseFileName(name).writtenAt).toBeGreaterThan(
      later + 36_500 * DAY_MS,
    );
});

test("its copy of the old text does not undo an edit", async () => {
  const { phone, milk, oldSends, later } = await open();
  await phone.library.editText(milk.id, "milk, eggs");
  await syncAll(phone);
  expect(
    await oldSends({ ...milk, createdAt: later, updatedAt: later }),
  ).toEqual(["milk", "tea", "milk, eggs"]);
});

test("its Clear takes neither a pin nor an edit that it never saw", async () => {
  const { phone, milk, tea, oldSends, later } = await open();
  await phone.library.pin(milk.id);
  await phone.library.editText(tea.id, "green tea");
  const tombstones = [milk, tea].map((clip) => ({
    ...clip,
    type: "tombstone",
    updatedAt: later,
  }));
  expect(await oldSends(...tombstones)).toEqual(["milk", "green tea"]);
});

test("its pin does not bring back a deleted edit", async () => {
  const { cloud, phone, milk, oldSends, later } = await open();
  await phone.library.editText(milk.id, "eggs");
  const { updatedAt } = await phone.library.get(milk.id);
  await phone.erase(milk.id);

  const pinned = {
    ...milk,
    text: "eggs",
    updatedAt,
    pinnedAt: later,
    pinUpdatedAt: later,
  };
  expect(await oldSends(pinned)).toEqual(["tea"]);
  expect(cloud.holds("eggs")).toBe(false);
});

test("what it stamped by a clock 30 years ahead arrives, and new clips still go on top", async () => {
  const { phone, milk, oldSends } = await open();
  const at = Date.UTC(2057, 0);
  await oldSends({ ...milk, createdAt: at, updatedAt: at });
  await phone.saveAll("newer");
  expect(await phone.previews()).toEqual(["newer", "milk", "tea"]);
});
