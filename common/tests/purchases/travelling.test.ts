import { signGoogleProof } from "@jackdaw/dev/src/fakes/testProofs";
import fc from "fast-check";
import { openDesktop, openPhone } from "./devices";

const DAY_MS = 86_400_000;

const paidPhone = async (store = "google") => {
  const phone = await openPhone({ store });
  await phone.buy();
  return phone;
};

const refund = async (phone) => {
  phone.refund();
  await phone.refresh();
};

const altered = (phone, change) => {
  const note = JSON.parse(phone.entitlement.deviceNotes.own());
  return JSON.stringify({
    ...note,
    ledger: [{ ...note.ledger[0], ...change }],
  });
};

test.each(["apple", "google"])(
  "a purchase from %s travels, and so does its refund",
  async (store) => {
    const phone = await paidPhone(store);
    const desktop = await openDesktop();
    await desktop.hear(phone);
    expect(desktop.isPro()).toBe(true);

    await refund(phone);
    await desktop.hear(phone);
    expect(desktop.isPro()).toBe(false);
  },
);

/** Each phone asks its store every day, and they all sync. */
const passDays = async (days, phones, ...desktops) => {
  for (let day = 0; day < days; day += 1) {
    for (const phone of phones) {
      phone.clock.advance(DAY_MS);
      await phone.refresh();
    }
    for (const device of [...phones, ...desktops]) await device.hear(...phones);
  }
};

test("empty answers end Pro only once they have lasted a week", async () => {
  const [phone, desktop] = [await paidPhone(), await openDesktop()];
  for (const [answer, days, isPro] of [
    ["empty", 5, true],
    ["succeed", 1, true],
    ["empty", 7, true],
    ["empty", 1, false],
    ["succeed", 1, true],
  ]) {
    phone.answer(answer);
    await passDays(days, [phone], desktop);
    expect([phone.isPro(), desktop.isPro()]).toEqual([isPro, isPro]);
  }
});

test("a phone with another account at the same store takes nothing from an owner", async () => {
  const phones = [await paidPhone(), await openPhone({ store: "google" })];
  for (let day = 0; day < 10; day += 1) {
    await passDays(1, phones);
    expect(phones[1].isPro()).toBe(true);
  }
});

test.each([
  ["says so first", "succeed", [1, 0]],
  ["says so afterwards", "succeed", [0, 1]],
  ["only stays empty", "empty", [1, 7]],
])(
  "an old proof does not bring refunded Pro back to a new install whose store %s",
  async (_, answer, [before, after]) => {
    const deleted = await paidPhone();
    deleted.stop();
    deleted.refund();
    deleted.answer(answer);

    const phone = await openPhone({
      store: "google",
      account: deleted.account,
    });
    await passDays(before, [phone]);
    await phone.hear(deleted);
    await passDays(after, [phone]);
    const desktop = await openDesktop();
    await desktop.hear(deleted, phone);
    expect([phone.isPro(), desktop.isPro()]).toEqual([false, false]);
  },
);

test("a note that goes missing is no refund", async () => {
  const desktop = await openDesktop();
  await desktop.hear(await paidPhone());
  await desktop.hear();
  expect((await desktop.relaunch()).getState().pro).toBe(true);
});

test("the desktop drops the test purchase of its dev build, and keeps a phone's", async () => {
  const desktop = await openDesktop();
  const { billing } = await paidPhone("apple");
  const runDevThenRelease = async () => {
    await desktop.entitlement.record(await billing.getEntitlement());
    expect(desktop.isPro()).toBe(true);
    await desktop.entitlement.record({ status: "none" });
    return desktop.isPro();
  };
  expect(await runDevThenRelease()).toBe(false);

  await desktop.hear(await paidPhone());
  expect(await runDevThenRelease()).toBe(true);
});

test("a store that never sold Pro cannot take it away", async () => {
  const iPhone = await paidPhone("apple");
  const android = await openPhone({ store: "google" });
  await android.hear(iPhone);
  expect(await android.restore()).toBe("none");

  const desktop = await openDesktop();
  await desktop.hear(iPhone, android);
  expect([android.isPro(), desktop.isPro()]).toEqual([true, true]);
});

test("a device that missed the refund gives Pro back to nobody, whatever its clock", async () => {
  const phone = await paidPhone();
  const asleep = await openPhone({ store: "google", account: phone.account });
  asleep.clock.advance(DAY_MS);
  await asleep.refresh();
  asleep.stop();
  await phone.hear(asleep);
  await refund(phone);

  const desktop = await openDesktop();
  await phone.hear(asleep);
  await desktop.hear(phone, asleep);
  expect([phone.isPro(), desktop.isPro()]).toEqual([false, false]);
});

test("one phone leaving the store account does not end Pro while another holds it", async () => {
  const staying = await paidPhone();
  const leaving = await paidPhone();
  await refund(leaving);
  await staying.hear(leaving);
  expect(staying.isPro()).toBe(true);

  await staying.refresh();
  const desktop = await openDesktop();
  await desktop.hear(staying, leaving);
  expect(desktop.isPro()).toBe(true);
});

test("a bare flag, a forged proof or an unknown format unlocks nothing", async () => {
  const phone = await paidPhone();
  const { json } = signGoogleProof(phone.clock.now());
  const desktop = await openDesktop();

  await desktop.entitlement.deviceNotes.receive([
    "pro",
    JSON.stringify({ version: 1, pro: true }),
    altered(phone, { proof: { ...signGoogleProof(1), json } }),
    altered(phone, { proof: undefined }),
    phone.entitlement.deviceNotes.own().replace('"version":1', '"version":2'),
  ]);
  expect(desktop.isPro()).toBe(false);
});

test("the proof of one purchase cannot revoke another", async () => {
  const phone = await paidPhone();
  const desktop = await openDesktop();
  await desktop.hear(phone);

  const stamp = phone.clock.now() + DAY_MS;
  await desktop.entitlement.deviceNotes.receive([
    altered(phone, { isRefunded: true, stamp, proof: signGoogleProof(1) }),
  ]);
  expect(desktop.isPro()).toBe(true);
});

test("in whatever order notes arrive, the latest one decides", async () => {
  const phone = await openPhone({ store: "google" });
  const history = [];
  for (const step of [phone.buy, () => refund(phone), phone.buy]) {
    phone.clock.advance(DAY_MS);
    await step();
    history.push({
      note: phone.entitlement.deviceNotes.own(),
      isPro: phone.isPro(),
    });
  }

  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(2), { minLength: 1 }), async (order) => {
      const desktop = await openDesktop();
      for (const index of order)
        await desktop.entitlement.deviceNotes.receive([history[index].note]);
      expect(desktop.isPro()).toBe(history[Math.max(...order)].isPro);
    }),
    { numRuns: 30 },
  );
});
