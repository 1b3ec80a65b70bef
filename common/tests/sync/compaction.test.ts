import { BATCH_BYTES } from "@jackdaw/common/sync/cycle/outbox";
import { numbered } from "@jackdaw/common/tests/support/library";
import { DAY_MS, openDevice, openPair, syncAll } from "./support/devices";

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

test("the files of a device that is silent for 30 days are taken over, and it can still return", async () => {
  const { cloud, phone, tablet, ids } = await openPair("private", "kept");
  const [phoneFile] = cloud.names("changes");
  await tablet.erase(ids[0]);
  await tablet.wait(29 * DAY_MS);
  await syncAll(tablet);
  expect(cloud.files.has(phoneFile)).toBe(true);

  await tablet.wait(2 * DAY_MS);
  await syncAll(tablet);
  expect(cloud.files.has(phoneFile)).toBe(false);
  expect(cloud.holds("private")).toBe(false);

  await syncAll(phone);
  expect(await phone.previews()).toEqual(["kept"]);
  expect(await seenByNewDevice(cloud)).toEqual(["kept"]);
});

test("a damaged file of our own is replaced from the database", async () => {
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
