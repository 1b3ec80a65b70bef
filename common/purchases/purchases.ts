import type { Faults } from "../system/faultLog";
import type { Billing, Ownership } from "./billing";
import type { Entitlement } from "./entitlement";

export type PurchaseOutcome = Ownership["status"] | "cancelled" | "failed";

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
    if (check === latestCheck)
      await entitlement.record(ownership, billing.store);
  };
  const refreshQuietly = () => faults.watch("purchases.store", refresh());

  const accept = async (ownership: Ownership | null) => {
    if (!ownership) return "cancelled";
    latestCheck += 1;
    await entitlement.record(ownership, billing.store);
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
        .then((answer) => accept(answer.status === "none" ? null : answer))
        .catch(failed),
    restore: () => billing.restore().then(accept).catch(failed),
    /** For each launch and return to the front: a refund made meanwhile may never be announced. */
    refresh: refreshQuietly,
    stop: billing.onChange(() => void refreshQuietly()),
  };
};
