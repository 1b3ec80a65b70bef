import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  createBacklog,
  MOST_BYTES,
  RETRY_MS,
} from "../src/main/capture/backlog";

const open = () => {
  const clock = createManualClock();
  const backlog = createBacklog(clock, { record: () => undefined });
  const disk = { room: 0, stored: [] };
  const copy = (content) =>
    backlog.store(content, async () => {
      if (content.length > disk.room) throw new Error("The disk is full");
      disk.stored.push(content);
    });
  const wait = async () => {
    clock.advance(RETRY_MS);
    await new Promise(setImmediate);
  };
  return { ...backlog, disk, copy, wait };
};

test("copies wait for room, and a large one holds up no other", async () => {
  const { disk, copy, wait, waiting } = open();
  for (const text of ["a long one", "two", "six"]) await copy(text);
  await wait();
  disk.room = 3;
  await wait();
  expect(disk.stored).toEqual(["two", "six"]);

  disk.room = Infinity;
  await wait();
  expect(disk.stored).toEqual(["two", "six", "a long one"]);
  expect(waiting.getState()).toEqual([]);
});

test("those that wait go in before a new copy, and before quitting", async () => {
  const { disk, copy, stop } = open();
  await copy("one");
  disk.room = 3;
  await copy("two");
  await copy("three");
  disk.room = 5;
  await stop();
  expect(disk.stored).toEqual(["one", "two", "three"]);
});

test("a password that is cleared while it waits is never stored", async () => {
  const { disk, copy, wait, drop } = open();
  await copy("marzipan");
  expect(await drop((content) => content === "marzipan")).toBe(true);
  disk.room = Infinity;
  await wait();
  expect(disk.stored).toEqual([]);
});

test("more than memory should hold is refused", async () => {
  const { copy, waiting } = open();
  await copy({ length: MOST_BYTES });
  await expect(copy("one")).rejects.toThrow();
  expect(waiting.getState()).toHaveLength(1);
});
