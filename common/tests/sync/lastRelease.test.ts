// A device on release 1.0 shares the folder.
import { parseFileName } from "@jackdaw/common/sync/store/fileNames";
import { createManualClock } from "@jackdaw/dev/src/fakes/manualClock";
import {
  createCloud,
  DAY_MS,
  openDevice,
  syncAll,
  whileApart,
} from "./support/devices";
import { openLastRelease } from "./support/lastRelease";

/** A pinned one has a star. */
const shown = (clips) =>
  clips.map(({ text, pinnedAt }) => text + (pinnedAt ? "*" : "")).sort();

/** Both have "milk", which the phone first saved as `first`. */
const open = async (first = "milk") => {
  const cloud = createCloud();
  const phone = await openDevice(cloud);
  const { library, clock } = phone;
  const old = openLastRelease(cloud, clock);
  const [id] = await phone.saveAll(first);
  await library.editText(id, "milk");

  /** The phone's time stands still but for this. */
  const later = () => phone.wait(1_000);
  const meet = async () => {
    await phone.network.set(true);
    for (let round = 0; round < 2; round += 1) {
      await phone.sync.runOnce();
      await old.sync();
    }
    await later();
    expect(shown(old.live())).toEqual(shown(await phone.live()));
    return shown(old.live());
  };
  await meet();

  const onPhone = {
    edit: () => library.editText(id, "eggs"),
    pin: () => library.pin(id),
    delete: () => phone.erase(id),
    clear: () => library.clear({ keepPins: true }),
  };
  return { cloud, phone, old, id, onPhone, later, meet };
};

describe.each([
  ["milk", "online"],
  ["mlik", "offline"],
])("of a clip first saved as %s, with the phone %s", (first, state) => {
  const isPhoneOnline = state === "online";

  test.each([
    ["edit", "edit", ["eggs", "tea"]],
    ["edit", "copy", ["eggs", "milk"]],
    ["edit", "pin", ["eggs*"]],
    ["edit", "delete", ["eggs"]],
    ["edit", "clear", ["eggs"]],
    ["pin", "edit", ["tea*"]],
    ["pin", "clear", ["milk*"]],
    ["delete", "edit", ["tea"]],
    ["delete", "pin", []],
    ["clear", "edit", ["tea"]],
  ])(
    "the phone's %s and its %s leave %j, whichever is later",
    async (newDeed, oldDeed, left) => {
      for (const isPhoneFirst of [true, false]) {
        const { phone, old, onPhone, later, meet } = await open(first);
        await phone.network.set(isPhoneOnline);
        const deeds = [onPhone[newDeed], () => old[oldDeed]("milk", "tea")];
        for (const deed of isPhoneFirst ? deeds : deeds.reverse()) {
          await deed();
          await later();
        }
        await (isPhoneOnline ? phone.sync.runOnce() : old.sync());
        expect(await meet()).toEqual(left);
      }
    },
  );

  test.each([
    ["edit", ["tea*"]],
    ["delete", []],
  ])("its %s takes a text and a pin that it has seen", async (deed, left) => {
    const { cloud, old, onPhone, meet } = await open(first);
    await onPhone.pin();
    await meet();
    old[deed]("milk", "tea");
    expect(await meet()).toEqual(left);
    expect(cloud.holds("milk")).toBe(false);
  });
});

test("its delete of the old text leaves its own edit of it", async () => {
  const { old, onPhone, later, phone, meet } = await open();
  await onPhone.pin();
  await phone.sync.runOnce();
  await phone.network.set(false);
  await later();
  old.edit("milk", "tea");
  await old.sync();
  await later();
  old.delete("milk");
  expect(await meet()).toEqual(["tea*"]);
});

test("a name outlasts its edit, in a file that it never takes for abandoned", async () => {
  const { cloud, phone, old, id, meet } = await open();
  await phone.library.setName(id, "Shopping");
  await meet();
  old.edit("milk", "tea");

  expect(await meet()).toEqual(["tea"]);
  expect(await phone.library.get(id)).toMatchObject({ name: "Shopping" });
  for (const name of cloud.names("changes"))
    expect(parseFileName(name).writtenAt).toBeGreaterThan(
      phone.clock.now() + 36_500 * DAY_MS,
    );
});

test("what it stamped by a clock 30 years ahead arrives, and new clips still go on top", async () => {
  const { cloud, phone } = await open();
  const old = openLastRelease(cloud, createManualClock(Date.UTC(2057, 0)));
  await old.sync();
  old.edit("milk", "tea");
  old.copy("tea");
  await old.sync();
  await syncAll(phone);
  await phone.saveAll("newer");
  expect(await phone.previews()).toEqual(["newer", "tea"]);
});

describe("once it is upgraded, with a clip that the phone edited and named", () => {
  /** Does one thing before the upgrade and one after it, both before it next syncs. */
  const outcome = async (before, after) => {
    const { cloud, phone, old, id, meet } = await open("mlik");
    await phone.library.setName(id, "Shopping");
    await meet();
    before?.(old);

    const gate = { isOpen: false };
    const placeFor = ({ isOnline }, kind) =>
      cloud.placeFor({ isOnline: () => gate.isOpen && isOnline() }, kind);
    const tablet = await openDevice(
      { placeFor },
      { folder: await old.store(), clock: phone.clock },
    );
    await whileApart([tablet, phone], async () => {
      const [clip] = await tablet.live();
      await after?.(tablet.library, clip.id);
      gate.isOpen = true;
    });

    expect(await tablet.live()).toEqual(await phone.live());
    for (const clip of await tablet.live())
      expect(clip).toMatchObject({ id, name: "Shopping" });
    return shown(await tablet.live());
  };

  test.each([
    ["nothing", undefined, ["milk"]],
    ["edit", (old) => old.edit("milk", "tea"), ["tea"]],
    ["pin", (old) => old.pin("milk"), ["milk*"]],
    ["delete", (old) => old.delete("milk"), []],
  ])("it sends what it had left unsent: %s", async (_, before, left) => {
    expect(await outcome(before)).toEqual(left);
  });

  test.each([
    ["edit", (library, id) => library.editText(id, "tea"), ["tea"]],
    ["pin", (library, id) => library.pin(id), ["milk*"]],
    ["delete", (library, id) => library.erase(id), []],
    ["Clear", (library) => library.clear({ keepPins: true }), []],
  ])("its first %s reaches that clip", async (_, after, left) => {
    expect(await outcome(undefined, after)).toEqual(left);
  });
});
