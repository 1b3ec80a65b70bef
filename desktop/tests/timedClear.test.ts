import {
  createCloud,
  openDevice,
} from "@jackdaw/common/tests/sync/support/devices";
import { createTimedClear } from "../src/main/history/timedClear";

const SECOND = 1000;

const open = async () => {
  const cloud = createCloud();
  const device = await openDevice(cloud);
  return { cloud, ...device, ...createTimedClear(device) };
};

test("a token waits out its minute before it syncs", async () => {
  const { cloud, sync, wait, saveSuspect } = await open();
  await saveSuspect("marzipan");

  await wait(60 * SECOND);
  await sync.runOnce();
  expect(cloud.holds("marzipan")).toBe(false);

  await wait(5 * SECOND);
  await sync.runOnce();
  expect(cloud.holds("marzipan")).toBe(true);
});

test("a cleared token is erased and never reaches the cloud, even if it was copied twice", async () => {
  const { cloud, sync, wait, rows, saveSuspect, eraseCleared } = await open();
  await saveSuspect("marzipan");
  await wait(50 * SECOND);
  await saveSuspect("marzipan");
  await wait(60 * SECOND);
  await eraseCleared("marzipan");

  await wait(60 * SECOND);
  await sync.runOnce();
  expect(await rows()).toMatchObject([{ text: null, hash: null }]);
  expect(cloud.holds("marzipan")).toBe(false);
});

test.each([
  ["the minute has passed", ({ wait }) => wait(70 * SECOND)],
  ["it was pinned", ({ library }, id) => library.pin(id)],
  ["it was named", ({ library }, id) => library.setName(id, "Sweet")],
  ["it was edited", ({ library }, id) => library.editText(id, "nougat")],
  [
    "it was in the history before",
    ({ wait, saveSuspect }) =>
      wait(70 * SECOND).then(() => saveSuspect("marzipan")),
  ],
])("a clear leaves the clip when %s", async (_, meanwhile) => {
  const device = await open();
  const { id } = await device.saveSuspect("marzipan");
  await meanwhile(device, id);
  await device.eraseCleared("marzipan");
  expect(await device.previews()).toHaveLength(1);
});
