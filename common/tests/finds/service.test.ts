import { cpSync } from "node:fs";
import { join } from "node:path";
import { createFinds, scanSlice } from "@jackdaw/common/finds/finds";
import { clipFinds } from "@jackdaw/common/history/tables";
import { createSignal } from "@jackdaw/common/system/signal";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { settled } from "../support/handoff";
import { numbered, openLibrary } from "../support/library";
import { scratchFolder } from "../support/scratch";

const start = async ({ isPro = true, detectFinds, folder } = {}) => {
  const device = await openLibrary({ isPro, folder });
  const tierChanges = createSignal();
  const clock = createManualClock();
  const timers = jest.spyOn(clock, "after");
  const finds = createFinds({
    ...device,
    clock,
    detectFinds,
    onTierChange: tierChanges.subscribe,
  });

  const buy = () => {
    device.tier.isPro = true;
    tierChanges.emit();
  };
  /** Ends only once the service has stopped setting timers. */
  const runUntilIdle = async () => {
    while (timers.mock.calls.length > 0) {
      timers.mockClear();
      clock.advance(60_000);
      await settled();
      await device.library.tidy();
    }
  };
  const stored = async () =>
    (await device.database.read((db) => db.select().from(clipFinds))).map(
      ({ value }) => value,
    );
  return { ...device, finds, scanClock: clock, buy, runUntilIdle, stored };
};

test("clips from before the purchase get finds, which search then covers", async () => {
  const { saveAll, finds, buy, runUntilIdle, stored, previews } = await start({
    isPro: false,
  });
  const [id] = await saveAll("code 482 913", ...numbered(60));
  await runUntilIdle();
  expect([await finds.of(id), await stored()]).toEqual([[], []]);

  buy();
  expect(await finds.of(id)).toMatchObject([{ value: "482913" }]);
  await runUntilIdle();
  expect(await previews({ search: "482913" })).toEqual(["code 482 913"]);
});

test("clips that an earlier release scanned are scanned again", async () => {
  const folder = scratchFolder();
  cpSync(join(__dirname, "../samples/database-5"), folder, { recursive: true });
  const { database, runUntilIdle, stored } = await start({ folder });
  await database.write((db) => db.update(clipFinds).set({ value: "old" }));
  expect(await stored()).toContain("old");

  await runUntilIdle();
  expect((await stored()).sort()).toEqual([
    "482913",
    "https://example.com/r/88",
  ]);
});

test("the scan waits while a search is being typed", async () => {
  const { saveAll, clock, library, scanClock, runUntilIdle, stored } =
    await start();
  await saveAll("PIN 7305");
  for (let key = 0; key < 5; key++) {
    library.expectUser();
    clock.advance(200);
    scanClock.advance(200);
    await settled();
  }
  expect(await stored()).toEqual([]);

  clock.advance(1_000);
  await runUntilIdle();
  expect(await stored()).toEqual(["7305"]);
});

test("finds follow an edit, even one made during the scan", async () => {
  const { saveAll, library, database, runUntilIdle, stored } = await start();
  const [id] = await saveAll("PIN 7305");
  const write = async (work) => {
    await library.editText(id, "PIN 8416");
    return database.write(work);
  };
  await scanSlice({ ...database, write });
  expect(await stored()).toEqual([]);

  await runUntilIdle();
  expect(await stored()).toEqual(["8416"]);
});

test("tomorrow counts from the day of the latest copy", async () => {
  const { saveAll, finds, clock } = await start();
  clock.advance(new Date(2027, 1, 1, 12) - clock.now());
  const [id] = await saveAll("Due tomorrow");
  clock.advance(7 * 86_400_000);
  expect(await finds.of(id)).toMatchObject([{ reading: "Tue 2 Feb 2027" }]);

  await saveAll("Due tomorrow");
  expect(await finds.of(id)).toMatchObject([{ reading: "Tue 9 Feb 2027" }]);
});

test("the system's detectors add what our rules miss, and may fail", async () => {
  const detectFinds = jest
    .fn()
    .mockResolvedValueOnce([
      { type: "link", value: "http://example.com", start: 15, end: 26 },
      { type: "address", value: "Damrak 1, AMS", start: 0, end: 13 },
    ])
    .mockRejectedValue(new Error("Unavailable"));
  const { saveAll, finds } = await start({ detectFinds });
  const [id] = await saveAll("Damrak 1, AMS: example.com");
  const values = async () => (await finds.of(id)).map(({ value }) => value);

  expect(await values()).toEqual(["Damrak 1, AMS", "example.com"]);
  expect(await values()).toEqual(["example.com"]);
});

test("the system's detectors bring back no day that was called off", async () => {
  const detectFinds = async () => [
    { type: "date", value: "Monday", start: 11, end: 17 },
  ];
  const { saveAll, finds } = await start({ detectFinds });
  const [id] = await saveAll("Moved from Monday to Friday");
  expect(await finds.of(id)).toMatchObject([{ value: "Friday" }]);
});
