import { publisherTrust } from "@jackdaw/common/purchases/billing";
import { openPhone } from "./devices";

const nextState = ({ entitlement }) =>
  new Promise((resolve) => entitlement.subscribe(resolve));

test("a purchase gives Pro, which outlives the launch", async () => {
  const phone = await openPhone();
  expect(phone.isPro()).toBe(false);
  expect(await phone.buy()).toBe("owned");

  expect((await phone.relaunch()).getState()).toMatchObject({
    pro: true,
    productId: "app.jackdaw.pro",
    purchasedAt: phone.clock.now(),
    lastVerified: phone.clock.now(),
  });
});

test("a device's own store needs no trust root", async () => {
  const phone = await openPhone({ trust: publisherTrust });
  await phone.buy();
  expect(phone.isPro()).toBe(true);
  expect(phone.entitlement.deviceNotes.own()).toBeNull();
});

test.each([
  ["cancel", "cancelled"],
  ["refuse", "failed"],
  ["offline", "failed"],
  ["pending", "pending"],
])("a store that answers '%s' gives no Pro", async (answer, outcome) => {
  const phone = await openPhone();
  phone.answer(answer);
  expect(await phone.buy()).toBe(outcome);
  expect(phone.entitlement.getState()).toMatchObject({
    pro: false,
    isPending: answer === "pending",
  });
});

test.each(["offline", "refuse"])(
  "'%s' leaves the last entitlement",
  async (answer) => {
    const phone = await openPhone();
    await phone.buy();
    const verified = phone.entitlement.getState();

    phone.clock.advance(1_000);
    phone.answer(answer);
    phone.refund();
    await phone.refresh();
    expect(await phone.restore()).toBe("failed");
    expect(phone.entitlement.getState()).toEqual(verified);
  },
);

test.each(["none", "pending"])(
  "an order that ends as '%s' takes no Pro away",
  async (status) => {
    const phone = await openPhone();
    await phone.buy();
    phone.billing.buy = async () => ({ status });
    await phone.buy();
    expect(phone.isPro()).toBe(true);
  },
);

test("an approval and a refund arrive by themselves", async () => {
  const phone = await openPhone();
  phone.answer("pending");
  await phone.buy();

  phone.approve();
  expect(await nextState(phone)).toMatchObject({ pro: true, isPending: false });
  phone.refund();
  expect(await nextState(phone)).toMatchObject({
    pro: false,
    purchasedAt: null,
  });
});

test("a declined order is remembered until the next one", async () => {
  const phone = await openPhone();
  phone.answer("pending");
  await phone.buy();
  phone.decline();
  await phone.refresh();
  expect((await phone.relaunch()).getState()).toMatchObject({
    isPending: false,
    isDeclined: true,
  });

  await phone.buy();
  expect(phone.entitlement.getState()).toMatchObject({
    isPending: true,
    isDeclined: false,
  });
});

test("Restore finds a purchase that a new install has not heard of", async () => {
  const { account, buy, stop } = await openPhone();
  await buy();
  stop();

  const reinstalled = await openPhone({ account });
  expect(reinstalled.isPro()).toBe(false);
  expect(await reinstalled.restore()).toBe("owned");
  expect(reinstalled.isPro()).toBe(true);
});

test("a slow answer from before a purchase does not undo it", async () => {
  const phone = await openPhone();
  const answers = [];
  phone.billing.getEntitlement = () =>
    new Promise((resolve) => answers.push(resolve));

  const check = phone.refresh();
  await phone.buy();
  answers.forEach((answer) => answer({ status: "none" }));
  await check;
  await phone.hear();
  expect(phone.isPro()).toBe(true);
});
