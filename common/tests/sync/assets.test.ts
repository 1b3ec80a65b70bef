import { CloudError } from "@jackdaw/common/sync/cloudPlace";
import { SETTLE_MS } from "@jackdaw/common/sync/schedule";
import { fileOf } from "@jackdaw/common/tests/support/library";
import {
  DAY_MS,
  HOUR_MS,
  openDevice,
  openPair,
  syncAll,
} from "./support/devices";

const openWithUnsentFile = async () => {
  const pair = await openPair();
  await pair.phone.library.saveFile(fileOf("../plan.pdf", "application/pdf"));
  return pair;
};

/** Lets the test decide how uploads of assets go. Returns a function that ends this. */
const interceptUploads = ({ folder }, upload) => {
  const { write } = folder;
  folder.write = (name, bytes) =>
    name.endsWith(".bin") ? upload(name, bytes) : write(name, bytes);
  return () => (folder.write = write);
};

test("a file arrives under its hash, stored but hidden on a free device, and leaves with its clip", async () => {
  const { cloud, phone, tablet } = await openWithUnsentFile();
  tablet.tier.isPro = false;
  await syncAll(phone, tablet);
  const [{ id, assetRef }] = await tablet.rows();
  expect(await tablet.rows()).toEqual(await phone.rows());
  expect(await tablet.assets.list()).toEqual([assetRef]);
  expect(tablet.assets.files).toEqual(phone.assets.files);
  expect(await tablet.previews()).toEqual([]);

  await tablet.erase(id);
  await syncAll(tablet, phone);
  expect(cloud.holds("plan.pdf")).toBe(false);
});

test("text does not wait for an upload, but the file's own clip does", async () => {
  const { cloud, phone, tablet } = await openWithUnsentFile();
  interceptUploads(cloud, () => new Promise(() => undefined));
  await phone.wait(SETTLE_MS);
  await phone.saveAll("blue door");
  await phone.wait(SETTLE_MS);
  await syncAll(tablet);

  expect(await tablet.previews()).toEqual(["blue door"]);
  expect(await phone.rows()).toMatchObject([
    { kind: "file", syncState: "pending" },
    { kind: "text", syncState: "synced" },
  ]);
});

test("an upload that fills the cloud fails alone, and its remains are replaced later", async () => {
  const { cloud, phone, tablet } = await openWithUnsentFile();
  const freeSpace = interceptUploads(cloud, async (name, bytes) => {
    cloud.files.set(name, bytes.slice(0, 3));
    throw new CloudError("full");
  });
  await phone.saveAll("blue door");
  await syncAll(phone, tablet);
  expect(phone.status().phase).toBe("full");
  expect(await phone.rows()).toMatchObject([
    { syncState: "failed" },
    { syncState: "synced" },
  ]);

  freeSpace();
  await phone.wait(5_000);
  await syncAll(phone, tablet);
  expect(phone.status().phase).toBe("ready");
  expect(tablet.assets.files).toEqual(phone.assets.files);
  expect(cloud.names("asset")).toHaveLength(1);
});

test("deleting a file makes room in a cloud that is too full for its tombstone", async () => {
  const { cloud, phone } = await openWithUnsentFile();
  await syncAll(phone);
  cloud.controls.setState({ state: "full" });
  await phone.erase((await phone.rows())[0].id);
  await syncAll(phone);

  expect(cloud.names("asset")).toEqual([]);
});

test("an asset with the wrong bytes is never stored, and a lost one is uploaded again", async () => {
  const { cloud, phone, tablet } = await openWithUnsentFile();
  await syncAll(phone);
  const [name] = cloud.names("asset");
  cloud.files.set(name, new Uint8Array(8));
  await syncAll(tablet);
  expect(await tablet.assets.list()).toEqual([]);
  expect(tablet.status().lateFiles).toBe(1);

  cloud.files.delete(name);
  await syncAll(phone);
  await phone.wait(HOUR_MS);
  await syncAll(phone, tablet);
  expect(tablet.assets.files).toEqual(phone.assets.files);
});

test("another device's file that reads as torn here outlasts months away, and so does its asset", async () => {
  const { cloud, phone, tablet } = await openWithUnsentFile();
  await syncAll(phone);
  cloud.files.set(cloud.names("changes")[0], new Uint8Array(1));
  const before = new Map(cloud.files);

  for (const days of [0, 45, 45]) {
    await tablet.wait(days * DAY_MS);
    await syncAll(tablet);
  }
  expect(cloud.files).toEqual(before);
});

test("a file leaves the cloud with its clip, even if the deleting device never fetched it", async () => {
  const { cloud, phone } = await openWithUnsentFile();
  await syncAll(phone);
  const { read } = cloud.folder;
  cloud.folder.read = async (name) =>
    name.endsWith(".bin") ? null : read(name);
  const reinstalled = await openDevice(cloud);
  await syncAll(reinstalled);

  await reinstalled.library.clear({ keepPins: true });
  await syncAll(reinstalled);
  expect(cloud.holds("plan.pdf")).toBe(false);
});

test("an asset that is ahead of its clip is kept until it has been seen so on 30 days", async () => {
  const { cloud, phone, tablet } = await openWithUnsentFile();
  await syncAll(phone);
  cloud.files.delete(...cloud.names("changes"));

  for (const days of [0, 60, ...Array(27).fill(1)]) {
    await tablet.wait(days * DAY_MS);
    await tablet.sync.runOnce();
  }
  expect(cloud.names("asset")).toHaveLength(1);

  await tablet.wait(DAY_MS);
  await syncAll(tablet);
  expect(cloud.names("asset")).toEqual([]);
});
