import type { Faults } from "../system/faultLog";
import type { Billing, Ownership } from "./billing";
import type { Entitlement } from "./entitlement";

/** "none" is a cancelled purchase, or nothing to restore. */
export type PurchaseOutcome = Ownership["status"] | "failed";

/** Keeps the entitlement in step with the device's store. Without a clear answer nothing changes. */
export const createPurchases = (
  billing: Billing,
  entitlement: Entitlement,
  faults: Faults,
) => {
  let latestCheck = 0;

  const refresh = async () => {
    const check = ++latestCheck;
    const ownership = await billing.getEntitlement();
    // A slow answer must not undo a purchase or refund that was heard of meanwhile.
    if (check === latestCheck) await entitlement.record(ownership);
  };
  const refreshQuietly = () => faults.watch("purchases.store", refresh());

  const accept = async (ownership: Ownership) => {
    latestCheck += 1;
    await entitlement.record(ownership);
    return ownership.status;
  };
  const failed = (): PurchaseOutcome => {
    faults.record("purchases.store");
    return "failed";
  };

  return {
    buy: () =>
      billing
        .buy()
        .then((answer) => (answer.status === "none" ? "none" : accept(answer)))
        .catch(failed),
    restore: () => billing.restore().then(accept).catch(failed),
    /** For each launch and return to the front: a refund made meanwhile may never be announced. */
    refresh: refreshQuietly,
    stop: billing.onChange(() => void refreshQuietly()),
  };
};
