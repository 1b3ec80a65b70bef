import {
  DAY_MS,
  HOUR_MS,
  openPair,
  syncAll,
  waitAll,
  whileApart,
} from "./support/devices";

test("with one clock a day fast, later changes still win and no time reads as future", async () => {
  const { phone, tablet } = await openPair();
  await tablet.wait(DAY_MS);
  const [id] = await tablet.saveAll("room 12");
  await syncAll(tablet, phone);

  await phone.library.editText(id, "room 14");
  await phone.saveAll("newest");
  await syncAll(phone, tablet);

  expect(await tablet.previews()).toEqual(["newest", "room 14"]);
  for (const { copiedAt } of (await phone.library.list()).clips)
    expect(copiedAt).toBeLessThanOrEqual(phone.clock.now());
});

test.each([30, -27])(
  "a clock that is %i years out says so, and stops nothing then or later",
  async (years) => {
    const { phone, tablet, ids } = await openPair("doomed");
    const { now } = phone.clock;
    phone.clock.now = () => now() + years * 365 * DAY_MS;
    await phone.saveAll("during");
    await tablet.saveAll("theirs");
    await syncAll(phone, tablet);
    expect((await phone.previews()).sort()).toEqual([
      "doomed",
      "during",
      "theirs",
    ]);
    expect(phone.status().isClockWrong).toBe(true);

    await phone.library.remove(ids);
    phone.clock.now = now;
    await waitAll(HOUR_MS, phone, tablet);
    await phone.saveAll("after");
    await syncAll(phone, tablet);
    expect((await tablet.previews()).sort()).toEqual([
      "after",
      "during",
      "theirs",
    ]);
    expect((await tablet.live()).at(-1).createdAt).toBe(now());
    expect(phone.status().isClockWrong).toBe(false);
  },
);

describe("a device that returns after 45 days", () => {
  test("brings no deleted clip back and loses no unsent one", async () => {
    const { cloud, phone, tablet, ids } = await openPair("doomed", "kept");
    await tablet.network.set(false);
    await tablet.library.pin(ids[0]);
    await tablet.saveAll("unsent");
    await phone.erase(ids[0]);
    await syncAll(phone);
    await waitAll(45 * DAY_MS, phone, tablet);
    expect(await phone.rows()).toMatchObject([{ text: "kept" }]);

    await tablet.network.set(true);
    await syncAll(phone, tablet);
    expect(await phone.previews()).toEqual(["unsent", "kept"]);
    expect(await tablet.previews()).toEqual(["unsent", "kept"]);
    expect(cloud.holds("doomed")).toBe(false);
  });

  test("brings none back even if the cloud has lost the tombstone", async () => {
    const { cloud, phone, tablet, ids } = await openPair("doomed");
    await tablet.network.set(false);
    await tablet.library.pin(ids[0]);
    await phone.erase(ids[0]);
    await syncAll(phone);
    await waitAll(44 * DAY_MS, phone, tablet);
    cloud.names("changes").forEach((name) => cloud.files.delete(name));
    await syncAll(phone);

    await tablet.network.set(true);
    await syncAll(phone, tablet);
    expect(await phone.previews()).toEqual([]);
    await waitAll(DAY_MS, phone, tablet);
    await syncAll(phone, tablet);
    expect(await tablet.previews()).toEqual([]);
  });

  test("still sends a delete that it made before leaving, then purges it", async () => {
    const { phone, tablet, ids } = await openPair("doomed");
    await whileApart([tablet, phone], async () => {
      await tablet.erase(ids[0]);
      await waitAll(45 * DAY_MS, phone, tablet);
    });
    await waitAll(HOUR_MS, phone, tablet);

    expect(await phone.rows()).toEqual([]);
    expect(await tablet.rows()).toEqual([]);
  });
});
