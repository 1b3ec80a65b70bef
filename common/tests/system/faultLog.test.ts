import { createFaultLog, readFaults } from "@jackdaw/common/system/faultLog";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";
import { settled } from "../support/handoff";

const failing = () => Promise.reject(new Error("Could not save blue door"));

test("a fault is kept as a code, a time and a count, and ends when its step works", async () => {
  const [folder, clock] = [createMemoryFolder(), createManualClock()];
  await createFaultLog(folder, clock).watch("inbox.take", failing());
  await settled();

  const faults = createFaultLog(folder, clock);
  clock.advance(1_000);
  await faults.watch("inbox.take", failing());
  await settled();
  const fault = { code: "inbox.take", at: clock.now(), count: 2 };
  expect(faults.getState()).toEqual([{ ...fault, isOngoing: true }]);

  expect(await faults.watch("inbox.take", Promise.resolve(7))).toBe(7);
  await settled();
  expect(faults.getState()).toEqual([{ ...fault, isOngoing: false }]);
  expect([...folder.files].join()).not.toContain("blue door");
});

test("on a full disk the log still shows", async () => {
  const folder = { ...createMemoryFolder(), write: failing };
  const faults = createFaultLog(folder, createManualClock());
  faults.record("clip.save");
  await settled();
  expect(faults.getState()).toMatchObject([{ code: "clip.save", count: 1 }]);
});

test("two copies of the keyboard keep one log", async () => {
  const [folder, clock] = [createMemoryFolder(), createManualClock()];
  const [one, other] = [0, 1].map(() => createFaultLog(folder, clock));
  for (const [copy, code] of [
    [one, "tray.read"],
    [other, "tray.read"],
    [one, "clip.save"],
  ]) {
    await copy.load();
    clock.advance(1_000);
    copy.record(code);
    await settled();
  }
  expect(await readFaults(folder)).toMatchObject([
    { code: "clip.save", count: 1 },
    { code: "tray.read", count: 2 },
  ]);
});
