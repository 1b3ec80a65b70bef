import { POLL_MS, SETTLE_MS } from "@jackdaw/common/sync/schedule";
import { pause } from "@jackdaw/common/system/tasks";
import { numbered } from "@jackdaw/common/tests/support/library";
import { SLOW_CALL_MS } from "@jackdaw/dev/src/fakes/fakeCloud";
import { addHistory } from "@jackdaw/dev/src/samples/history";
import { numbered } from "../support/library";
import { openDevice, openPair, syncAll } from "./support/devices";

const states = async (device) =>
  (await device.rows()).map(({ syncState }) => syncState);

test("a change is sent by itself, and a device in use finds it within one poll", async () => {
  const { phone, tablet } = await openPair();
  tablet.sync.setInUse(true);
  await phone.saveAll("blue door");
  await phone.wait(SETTLE_MS);
  await tablet.wait(POLL_MS);

  expect(await tablet.previews()).toEqual(["blue door"]);
  expect(tablet.status()).toMatchObject({
    phase: "ready",
    lastSyncedAt: tablet.clock.now(),
  });
});

test("an idle cycle lists once, and reads, writes and signals nothing", async () => {
  const { cloud, phone, tablet } = await openPair("one", "two");
  phone.notes.own = "proof";
  await syncAll(phone, tablet);
  const [list, ...others] = ["list", "read", "write", "remove"].map((call) =>
    jest.spyOn(cloud.folder, call),
  );
  const onChange = jest.fn();
  phone.library.onChange(onChange);

  await phone.sync.runOnce();
  expect(list).toHaveBeenCalledTimes(1);
  for (const spy of [...others, onChange]) expect(spy).not.toHaveBeenCalled();
});

test("sending a clip tells of its sync state, and of no change to the clips", async () => {
  const { phone, tablet } = await openPair();
  const ids = await phone.saveAll("blue door");
  const [onChange, onSyncState, onArrival] = [jest.fn(), jest.fn(), jest.fn()];
  phone.library.onChange(onChange);
  phone.library.onSyncState(onSyncState);
  tablet.library.onChange(onArrival);

  await syncAll(phone, tablet);
  expect(onChange).not.toHaveBeenCalled();
  expect(onSyncState.mock.calls).toEqual([[ids]]);
  expect(onArrival).toHaveBeenCalledTimes(1);
});

test("offline, a clip stays pending, and reconnecting sends it at once", async () => {
  const { phone } = await openPair();
  await phone.network.set(false);
  await phone.saveAll("blue door");
  await phone.wait(SETTLE_MS);
  expect(await states(phone)).toEqual(["pending"]);
  expect(phone.status().phase).toBe("offline");

  await phone.network.set(true);
  expect(await states(phone)).toEqual(["synced"]);
});

test("on a slow store a clip stays pending, and an edit made during its upload is not lost", async () => {
  const { cloud, phone, tablet } = await openPair();
  cloud.controls.setState({ state: "slow" });
  const [id] = await phone.saveAll("room 12");
  await phone.wait(SETTLE_MS);
  cloud.clock.advance(SLOW_CALL_MS);
  await phone.wait(SLOW_CALL_MS);
  expect(await states(phone)).toEqual(["pending"]);

  await phone.library.editText(id, "room 14");
  cloud.controls.setState({ state: "working" });
  cloud.clock.advance(SLOW_CALL_MS);
  await syncAll(phone, tablet);
  expect(await tablet.previews()).toEqual(["room 14"]);
  expect(cloud.holds("room 12")).toBe(false);
});

test.each([
  ["unreachable", "unreachable"],
  ["refusing", "refused"],
  ["full", "full"],
])(
  "a store that is %s fails the clip, and is retried from 5 seconds to 10 minutes",
  async (state, phase) => {
    const { cloud, phone } = await openPair();
    cloud.controls.setState({ state });
    await phone.saveAll("blue door");
    await phone.wait(SETTLE_MS);
    expect(await states(phone)).toEqual(["failed"]);
    expect(phone.status().phase).toBe(phase);

    const attempted = jest.fn();
    phone.sync.status.subscribe(attempted);
    for (const seconds of [5, 10, 20, 40, 80, 160, 320, 600, 600]) {
      await phone.saveAll("blue door");
      await phone.wait(seconds * 1_000 - 1);
      expect(attempted).not.toHaveBeenCalled();
      await phone.wait(1);
      expect(attempted).toHaveBeenCalled();
      attempted.mockClear();
    }

    await phone.network.set(false);
    cloud.controls.setState({ state: "working" });
    await phone.network.set(true);
    expect(await states(phone)).toEqual(["synced"]);
    expect(phone.status().phase).toBe("ready");
  },
);

test("a paused sync tries again at once when the user looks", async () => {
  const { cloud, phone } = await openPair();
  cloud.controls.setState({ state: "unreachable" });
  await syncAll(phone);
  cloud.controls.setState({ state: "working" });

  await phone.sync.retry();
  expect(phone.status().phase).toBe("ready");
});

test("a backlog is sent and fetched newest first, and a new clip passes it both ways", async () => {
  const { cloud, phone, tablet } = await openPair();
  await phone.saveAll(...numbered(30).map((text) => text.padEnd(100_000)));
  const { read, write } = cloud.folder;
  const textIn = (bytes) =>
    /"text":"(.*?) *"/.exec(Buffer.from(bytes).toString())[1];
  const [sent, fetched] = [[], []];
  let heardBeforeTheEnd;

  cloud.folder.write = async (name, bytes) => {
    await write(name, bytes);
    if (sent.push(textIn(bytes)) === 30)
      heardBeforeTheEnd = await phone.previews();
    if (sent.length > 1) return;
    await phone.saveAll("new".padEnd(100_000));
    await tablet.saveAll("theirs");
    await tablet.sync.runOnce();
  };
  await phone.sync.runOnce();
  expect(sent.slice(0, 4)).toEqual(["clip 30", "theirs", "new", "clip 29"]);
  expect(heardBeforeTheEnd).toContain("theirs");

  cloud.folder.read = (name) => {
    fetched.push(textIn(cloud.files.get(name)));
    return read(name);
  };
  await syncAll(await openDevice(cloud));
  expect(fetched.slice(0, 3)).toEqual(["new", "clip 30", "clip 29"]);
});

test("signed out, the device is local-only until the user signs in", async () => {
  const { cloud, phone } = await openPair();
  cloud.controls.setState({ state: "signedOut" });
  await phone.saveAll("blue door");
  await syncAll(phone);
  expect(phone.status().phase).toBe("localOnly");
  expect(await states(phone)).toEqual(["pending"]);

  await phone.sync.choosePlace("icloud");
  await phone.wait(0);
  expect(await states(phone)).toEqual(["synced"]);
});

test("switched off, even in the middle of a call, sync leaves the store alone across launches", async () => {
  const { cloud, phone } = await openPair();
  cloud.controls.setState({ state: "slow" });
  await phone.saveAll("blue door");
  await phone.wait(SETTLE_MS);

  await phone.sync.setOn(false);
  cloud.controls.setState({ state: "working" });
  cloud.clock.advance(SLOW_CALL_MS);
  await phone.relaunch();
  await syncAll(phone);
  expect(phone.status().phase).toBe("off");
  expect(cloud.holds("blue door")).toBe(false);

  await phone.sync.setOn(true);
  await phone.wait(0);
  expect(cloud.holds("blue door")).toBe(true);
});

test("a held clip waits out its hold, and others pass it", async () => {
  const { phone, tablet } = await openPair();
  const heldUntil = phone.clock.now() + 60_000;
  await phone.library.saveText("hunter2", { heldUntil });
  await phone.saveAll("blue door");
  await syncAll(phone, tablet);
  expect(await tablet.previews()).toEqual(["blue door"]);

  await phone.wait(60_000);
  await syncAll(phone, tablet);
  expect(await tablet.previews()).toEqual(["blue door", "hunter2"]);
});

test("each device hears the others' newest notes, and only when they change", async () => {
  const { cloud, phone, tablet } = await openPair();
  for (const note of ["bought", "refunded"]) {
    phone.notes.own = note;
    await syncAll(phone, tablet);
  }

  expect(tablet.notes.heard).toEqual([[], ["bought"], ["refunded"]]);
  expect(phone.notes.heard).toEqual([[]]);
  expect(cloud.names("note")).toHaveLength(1);
});

test("a long upload gives way to a search, but a new clip does not wait", async () => {
  const { cloud, phone } = await openPair();
  await phone.saveAll("blue door");
  phone.library.expectUser();
  await phone.sync.runOnce();
  expect(cloud.holds("blue door")).toBe(true);

  await phone.wait(1_000);
  await addHistory(phone, numbered(1_000));
  phone.library.expectUser();
  const uploading = phone.sync.runOnce();
  await pause().then(pause).then(pause);
  expect(cloud.holds("clip 1000")).toBe(false);
  const [first] = (await phone.library.list({ search: "clip 2" })).clips;
  expect(first.syncState).toBe("pending");

  await phone.wait(1_000);
  await uploading;
  expect(cloud.holds("clip 1000")).toBe(true);
});
