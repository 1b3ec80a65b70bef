import { MAX_NAME_LENGTH } from "@jackdaw/common/clips/limits";
import fc from "fast-check";
import { openPair, syncAll, whileApart } from "./support/devices";

const names = async ({ library }) =>
  (await library.list()).clips.map(({ name }) => name);

test("a name is kept on one line, a blank one takes it away, and a long one is refused", async () => {
  const { phone, ids } = await openPair("blue door");
  const { setName } = phone.library;

  expect(await setName(ids[0], " Front\n\0door ")).toBe("done");
  expect(await setName(ids[0], "x".repeat(MAX_NAME_LENGTH + 1))).toBe(
    "nameTooLong",
  );
  expect(await names(phone)).toEqual(["Front door"]);
  expect(await setName(ids[0], " ")).toBe("done");
  expect(await names(phone)).toEqual([null]);
  expect(await setName("none", "Gate")).toBe("gone");
});

test("a name, a pin and an edit made apart all survive", async () => {
  const { phone, tablet, ids } = await openPair("room 12");
  await whileApart([phone, tablet], async () => {
    await phone.library.setName(ids[0], "Office");
    await tablet.wait(1_000);
    await tablet.library.editText(ids[0], "room 14");
    await tablet.library.pin(ids[0]);
  });

  for (const device of [phone, tablet])
    expect(await device.live()).toMatchObject([
      { text: "room 14", name: "Office", pinnedAt: expect.any(Number) },
    ]);
});

test("a name survives when its clip gives way to a twin", async () => {
  const { phone, tablet } = await openPair();
  await whileApart([phone, tablet], async () => {
    await phone.library.setName(...(await phone.saveAll("room 12")), "Office");
    await tablet.wait(1_000);
    await tablet.saveAll("room 12");
  });
  expect(await names(tablet)).toEqual(["Office"]);
});

test.each([
  ["replaced", ({ library }, id) => library.setName(id, "Other")],
  ["taken away", ({ library }, id) => library.setName(id, "")],
  ["deleted with its clip", (device, id) => device.erase(id)],
])("a name that is %s leaves the cloud", async (_, drop) => {
  const { cloud, phone, tablet, ids } = await openPair("room 12");
  await phone.library.setName(ids[0], "Hideout");
  await syncAll(phone, tablet);
  expect(cloud.holds("Hideout")).toBe(true);

  await drop(tablet, ids[0]);
  await syncAll(tablet, phone);
  expect(cloud.holds("Hideout")).toBe(false);
  expect(JSON.stringify(await phone.rows())).not.toContain("Hideout");
});

test("pins keep the order that they are put in, on every device", async () => {
  const { phone, tablet, ids } = await openPair(..."abcde");
  for (const id of ids) await phone.library.pin(id);
  let order = [...ids].reverse();

  const id = fc.constantFrom(...ids);
  for (const [moved, after] of fc.sample(fc.tuple(id, fc.option(id)), 40)) {
    expect(await phone.library.movePin(moved, after)).toBe("done");
    if (moved === after) continue;
    order = order.filter((other) => other !== moved);
    order.splice(order.indexOf(after) + 1, 0, moved);

    await syncAll(phone, tablet);
    expect((await tablet.library.list()).clips.map(({ id }) => id)).toEqual(
      order,
    );
  }
});

test("moving one pin does not bring back another that was unpinned meanwhile", async () => {
  const { phone, tablet, ids } = await openPair(..."abc");
  for (const id of ids) {
    await phone.library.pin(id);
    await phone.wait(1_000);
  }
  await syncAll(phone, tablet);
  await whileApart([phone, tablet], async () => {
    await tablet.library.unpin(ids[1]);
    await phone.library.movePin(ids[0], ids[2]);
  });

  expect(await tablet.previews({ pinnedOnly: true })).toEqual(["c", "a"]);
  expect(await phone.library.movePin(ids[0], ids[1])).toBe("gone");
});
