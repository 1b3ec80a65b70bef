import { fileOf } from "@jackdaw/common/tests/support/library";
import { createMemoryFolder } from "@jackdaw/dev/src/fakes/memoryFolder";
import {
  cloudAt,
  DAY_MS,
  HOUR_MS,
  openDevice,
  openPair,
  syncAll,
} from "./support/devices";

test("a wiped store pauses sync: nothing is erased, and nothing is uploaded until the user agrees", async () => {
  const { cloud, phone } = await openPair("blue door");
  await phone.library.saveFile(fileOf("plan.pdf", "application/pdf"));
  await syncAll(phone);
  await cloud.wipe();
  await phone.saveAll("green gate");
  await phone.relaunch();
  await phone.wait(40 * DAY_MS);
  await syncAll(phone);
  expect(phone.status().phase).toBe("wiped");
  expect(cloud.files.size).toBe(0);

  await phone.sync.acceptStore();
  const laptop = await openDevice(cloud);
  await syncAll(phone, laptop);
  expect(await laptop.previews()).toEqual([
    "green gate",
    "plan.pdf",
    "blue door",
  ]);
  expect(laptop.assets.files).toEqual(phone.assets.files);
});

test("another account's store is neither read nor written until the user agrees", async () => {
  const { cloud, phone } = await openPair("mine");
  const other = await openPair("theirs");
  await cloud.wipe();
  other.cloud.files.forEach((bytes, name) => cloud.files.set(name, bytes));

  await phone.sync.choosePlace("icloud");
  await syncAll(phone);
  expect(phone.status().phase).toBe("foreign");
  expect(await phone.previews()).toEqual(["mine"]);
  expect(cloud.files).toEqual(other.cloud.files);

  await phone.sync.acceptStore();
  await syncAll(phone);
  expect((await phone.previews()).sort()).toEqual(["mine", "theirs"]);
  expect(cloud.holds("mine")).toBe(true);

  await cloud.wipe();
  await syncAll(phone);
  expect(phone.status().phase).toBe("wiped");
});

test("choosing a folder moves the whole history there, and spares the user's own files", async () => {
  const { cloud } = await openPair("blue door");
  const folder = { ...createMemoryFolder(), label: "Dropbox" };
  const ownFiles = ["taxes.json", "jackdaw-notes.json"];
  for (const name of ownFiles) await folder.write(name, new Uint8Array(1));
  const read = jest.spyOn(folder, "read");
  const otherPlaces = [cloudAt(folder).placeFor(null, "folder")];
  const phone = await openDevice(cloud, { otherPlaces });
  await syncAll(phone);

  await phone.sync.choosePlace("folder");
  await syncAll(phone);
  await phone.relaunch();
  await phone.wait(40 * DAY_MS);
  const laptop = await openDevice(cloudAt(folder));
  await syncAll(phone, laptop);

  expect(await laptop.previews()).toEqual(["blue door"]);
  expect(phone.status()).toMatchObject({
    place: "folder",
    label: "Dropbox",
    skippedFiles: 0,
  });
  for (const name of ownFiles) {
    expect(folder.files.has(name)).toBe(true);
    expect(read).not.toHaveBeenCalledWith(name);
  }
});

test.each([
  ["foreign", ["theirs"]],
  ["wiped", null],
])(
  "back from a folder, another account's cloud is %s and gets nothing unasked",
  async (phase, theirs) => {
    const { cloud } = await openPair("mine");
    const otherPlaces = [
      cloudAt(createMemoryFolder()).placeFor(null, "folder"),
    ];
    const phone = await openDevice(cloud, { otherPlaces });
    for (const place of ["icloud", "folder", "icloud", "folder"]) {
      await phone.sync.choosePlace(place);
      await syncAll(phone);
      expect(phone.status()).toMatchObject({ place, phase: "ready" });
    }

    await cloud.wipe();
    if (theirs)
      (await openPair(...theirs)).cloud.files.forEach((bytes, name) =>
        cloud.files.set(name, bytes),
      );
    await phone.sync.choosePlace("icloud");
    await syncAll(phone);
    expect(phone.status().phase).toBe(phase);
    expect(cloud.holds("mine")).toBe(false);
  },
);

test("a cloud that the user's other device has filled again is not taken for another account's", async () => {
  const { cloud, phone, tablet } = await openPair("blue door");
  await cloud.wipe();
  await tablet.sync.acceptStore();
  await phone.saveAll("green gate");
  await syncAll(tablet, phone);
  expect(phone.status().phase).toBe("wiped");

  await phone.sync.acceptStore();
  await syncAll(phone, tablet);
  expect(await tablet.previews()).toEqual(["green gate", "blue door"]);
});

test("a file that has yet to arrive is not called broken, and the device not synced", async () => {
  const { cloud } = await openPair("blue door");
  const read = jest.spyOn(cloud.folder, "read").mockResolvedValue(null);
  const laptop = await openDevice(cloud);
  await syncAll(laptop);
  expect(laptop.status()).toMatchObject({
    lateFiles: 1,
    skippedFiles: 0,
    lastSyncedAt: null,
  });

  read.mockRestore();
  await laptop.wait(5_000);
  await syncAll(laptop);
  expect(laptop.status()).toMatchObject({
    lateFiles: 0,
    lastSyncedAt: laptop.clock.now(),
  });
});

test("a missing file deletes nothing, and its clips are sent again if it stays away", async () => {
  const { cloud, tablet } = await openPair("blue door");
  cloud.files.delete(...cloud.names("changes"));
  await syncAll(tablet);
  expect(await tablet.previews()).toEqual(["blue door"]);
  expect(cloud.holds("blue door")).toBe(false);

  await tablet.wait(HOUR_MS);
  await syncAll(tablet);
  expect(cloud.holds("blue door")).toBe(true);
});

test("a half-written file counts as late for an hour, holds up no other, and is taken in once whole", async () => {
  const { cloud, phone, tablet } = await openPair();
  for (const text of ["first", "second"]) {
    await phone.saveAll(text);
    await syncAll(phone);
  }
  const [name] = cloud.names("changes");
  const whole = cloud.files.get(name);

  cloud.files.set(name, whole.slice(0, 40));
  await syncAll(tablet);
  expect(await tablet.previews()).toEqual(["second"]);
  expect(tablet.status()).toMatchObject({
    phase: "ready",
    lateFiles: 1,
    skippedFiles: 0,
  });

  await tablet.wait(HOUR_MS);
  await syncAll(tablet);
  expect(tablet.status()).toMatchObject({ lateFiles: 0, skippedFiles: 1 });

  cloud.files.set(name, whole);
  await tablet.wait(HOUR_MS);
  await syncAll(tablet);
  expect(await tablet.previews()).toEqual(["second", "first"]);
  expect(tablet.status().skippedFiles).toBe(0);
});

test.each([" (1)", " 2", " (Ann's conflicted copy 2027-01-06)"])(
  "a copy marked '%s' adds no clip, and is removed",
  async (mark) => {
    const { cloud, phone, tablet } = await openPair("blue door");
    const [name] = cloud.names("changes");
    cloud.files.set(name.replace(".", `${mark}.`), cloud.files.get(name));
    await syncAll(tablet, phone);

    expect(await tablet.previews()).toEqual(["blue door"]);
    expect(cloud.names("changes")).toEqual([name]);
  },
);
