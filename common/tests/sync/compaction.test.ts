import { cpSync } from "node:fs";
import { BATCH_BYTES } from "@jackdaw/common/sync/cycle/outbox";
import { fileOf, numbered } from "@jackdaw/common/tests/support/library";
import { scratchFolder } from "@jackdaw/common/tests/support/scratch";
import { createCloud, openDevice, openPair, syncAll } from "./support/devices";

const bytesWritten = (write) =>
  write.mock.calls.reduce((total, [, bytes]) => total + bytes.length, 0);

const seenByNewDevice = async (cloud) => {
  const device = await openDevice(cloud);
  await syncAll(device);
  return device.previews();
};

test.each([
  ["deleted", (device, id) => device.erase(id), ["kept"]],
  [
    "edited away",
    ({ library }, id) => library.editText(id, "new"),
    ["kept", "new"],
  ],
  ["cleared", ({ library }) => library.clear({ keepPins: false }), []],
])("text that is %s leaves every device's files", async (_, drop, left) => {
  const { cloud, phone, tablet, ids } = await openPair("private", "kept");
  await tablet.library.pin(ids[0]);
  await tablet.library.unpin(ids[0]);
  await tablet.saveAll("kept");
  await syncAll(tablet, phone);
  await phone.library.pin(ids[1]);
  await syncAll(phone, tablet);
  expect(cloud.holds("private")).toBe(true);

  await drop(phone, ids[0]);
  await syncAll(phone, tablet);
  expect(cloud.holds("private")).toBe(false);
  expect(await seenByNewDevice(cloud)).toEqual(left);
});

test("deleted text leaves the cloud in one cycle, though its writer is away, and the writer can still return", async () => {
  const { cloud, phone, tablet, ids } = await openPair("private", "kept");
  await tablet.erase(ids[0]);
  await tablet.sync.runOnce();
  expect(cloud.holds("private")).toBe(false);
  expect(await seenByNewDevice(cloud)).toEqual(["kept"]);

  await syncAll(phone);
  expect(await phone.previews()).toEqual(["kept"]);
});

test("a new device never shows cleared clips, even while their files are still there", async () => {
  const { cloud, phone } = await openPair(
    ...numbered(20).map((text) => text.padEnd(100_000)),
  );
  const before = new Map(cloud.files);
  await phone.library.clear({ keepPins: true });
  await syncAll(phone);
  before.forEach((bytes, name) => cloud.files.set(name, bytes));

  const laptop = await openDevice(cloud);
  const sightings = [];
  laptop.library.onChange(() => sightings.push(laptop.previews()));
  await laptop.sync.runOnce();
  expect(sightings).not.toEqual([]);
  expect((await Promise.all(sightings)).flat()).toEqual([]);
  expect(cloud.holds("clip ")).toBe(false);
});

test("a copy of a device's data folder and its original leave each other's files alone", async () => {
  const cloud = createCloud();
  const [folder, copiedFolder] = [scratchFolder(), scratchFolder()];
  const original = await openDevice(cloud, { folder });
  await syncAll(original);
  cpSync(folder, copiedFolder, { recursive: true });
  const copy = await openDevice(cloud, { folder: copiedFolder });
  const remove = jest.spyOn(cloud.folder, "remove");

  await original.library.saveFile(fileOf("plan.pdf", "application/pdf"));
  await copy.library.saveFile(fileOf("cat.png", "image/png"));
  await syncAll(original, copy);
  expect(remove).not.toHaveBeenCalled();
  expect([original.assets.files.size, copy.assets.files.size]).toEqual([2, 2]);
});

test("a damaged file is replaced from the database", async () => {
  const { cloud, phone, ids } = await openPair("private", "kept");
  const [name] = cloud.names("changes");
  cloud.files.set(name, cloud.files.get(name).slice(0, -1));
  await phone.erase(ids[0]);
  await syncAll(phone);

  expect(cloud.holds("private")).toBe(false);
  expect(await seenByNewDevice(cloud)).toEqual(["kept"]);
});

test("clips sent one by one end up in few files, for under 2 KB each", async () => {
  const { cloud, phone } = await openPair();
  const write = jest.spyOn(cloud.folder, "write");
  const texts = numbered(100);
  for (const text of texts) {
    await phone.saveAll(text);
    await phone.sync.runOnce();
  }

  expect(cloud.names("changes").length).toBeLessThan(35);
  expect(bytesWritten(write) / texts.length).toBeLessThan(2_000);
  expect(await seenByNewDevice(cloud)).toEqual(texts.reverse());
});

test("a delete rewrites one file, not the history", async () => {
  const texts = numbered(20).map((text) => text.padEnd(100_000));
  const { cloud, phone, ids } = await openPair(...texts);
  const write = jest.spyOn(cloud.folder, "write");
  await phone.erase(ids[6]);
  await syncAll(phone);

  expect(cloud.holds("clip 7 ")).toBe(false);
  expect(bytesWritten(write)).toBeLessThan(BATCH_BYTES);
});
