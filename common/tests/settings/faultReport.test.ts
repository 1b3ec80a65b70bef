import {
  describeFault,
  faultReport,
  joinLogs,
  warningsOf,
} from "@jackdaw/common/settings/faultReport";
import { sql } from "drizzle-orm";
import { openPhone, settled } from "../support/handoff";
import { fileOf } from "../support/library";
import { HOUR_MS, openPair, syncAll } from "../sync/support/devices";

const NOON = Date.UTC(2027, 0, 6, 12);
const fault = (code, minutesAgo, count = 1) => ({
  code,
  at: NOON - minutesAgo * 60_000,
  count,
  isOngoing: true,
});
const warnedOf = async ({ faults }) => {
  await settled();
  return warningsOf(faults.getState())[0]?.title;
};

test("the app's and the keyboard's logs read as one, latest first", () => {
  const log = joinLogs(
    [fault("clip.save", 5, 3), fault("later.step", 120)],
    [fault("clip.save", 0)],
  );

  expect(log.map((entry) => describeFault(entry, NOON))).toMatchObject([
    { title: "Saving a clip", detail: "Failed just now · In the keyboard" },
    { title: "Saving a clip", detail: "Failed 3 times, last 5 min ago" },
    { title: "later.step", detail: "Failed 2 hours ago" },
  ]);
  expect(
    faultReport(log, { version: "1.2.3", system: "ios" }).split("\n"),
  ).toEqual([
    "Jackdaw 1.2.3 fault log (ios)",
    "2027-01-06T12:00:00.000Z clip.save ×1 · In the keyboard",
    "2027-01-06T11:55:00.000Z clip.save ×3",
    "2027-01-06T10:00:00.000Z later.step ×1",
  ]);
});

test("a fault that holds up no clip raises no warning", () => {
  expect(warningsOf([fault("thumbnail.draw", 0)])).toEqual([]);
});

test("an image whose bytes have yet to arrive is no fault", async () => {
  const phone = await openPhone();
  await phone.library.saveFile(fileOf("cat.png", "image/png"));
  phone.assets.files.clear();
  await phone.startApp({ thumbnail: () => Promise.reject(new Error("Gone")) });
  expect(phone.faults.getState()).toEqual([]);
});

test("the user is warned for as long as the snapshot cannot be written", async () => {
  const phone = await openPhone();
  const write = jest
    .spyOn(phone.folder, "write")
    .mockRejectedValue(new Error("Disk full"));
  await phone.inApp();
  expect(await warnedOf(phone)).toBe("New clips are not reaching the keyboard");

  write.mockRestore();
  await phone.inApp();
  expect(await warnedOf(phone)).toBeUndefined();
});

describe("a synced clip that the database refuses is warned of", () => {
  const openRefusing = async () => {
    const { phone, tablet } = await openPair();
    await tablet.database.write((db) =>
      db.run(
        sql`CREATE TRIGGER refuse BEFORE INSERT ON clips WHEN new.preview = 'jam' BEGIN SELECT RAISE(ABORT, 'No'); END`,
      ),
    );
    for (const text of ["jam", "tea"]) {
      await phone.saveAll(text);
      await syncAll(phone, tablet);
    }
    expect(await tablet.previews()).toEqual(["tea"]);
    expect(await warnedOf(tablet)).toMatch("other devices are not arriving");
    return tablet;
  };

  test("until it arrives", async () => {
    const tablet = await openRefusing();
    await tablet.database.write((db) => db.run(sql`DROP TRIGGER refuse`));
    await tablet.wait(HOUR_MS);
    await syncAll(tablet);
    expect(await tablet.previews()).toEqual(["tea", "jam"]);
    expect(await warnedOf(tablet)).toBeUndefined();
  });

  test("until sync is switched off", async () => {
    const tablet = await openRefusing();
    await tablet.sync.setOn(false);
    expect(await warnedOf(tablet)).toBeUndefined();
  });
});
