import { billing } from "@jackdaw/app/native/modules/billing";
import { productId } from "@jackdaw/common/publisher.json";
import type { Billing, Ownership } from "@jackdaw/common/purchases/billing";
import type { Faults } from "@jackdaw/common/system/faultLog";
import { Platform } from "react-native";

const getEntitlement = async (faults: Faults): Promise<Ownership> => {
  const current = await billing.currentPurchase(productId);
  if (!current) return { status: "none" };
  if (current.isPending) return { status: "pending" };

  const { purchasedAt, proof, unacknowledgedToken } = current;
  // Google refunds what stays unacknowledged for three days. Each check tries again until it works.
  if (unacknowledgedToken)
    await faults.watch(
      "purchases.acknowledge",
      billing.acknowledge(unacknowledgedToken),
    );
  return { status: "owned", purchase: { productId, purchasedAt, proof } };
};

export const nativeBilling = (faults: Faults): Billing => ({
  getProduct: async () => ({
    id: productId,
    price: await billing.getPrice(productId),
  }),
  buy: async () => {
    const ending = await billing.checkOut(productId);
    if (ending === "finished") return getEntitlement(faults);
    return { status: ending === "pending" ? "pending" : "none" };
  },
  restore: async () => {
    if (
      Platform.OS === "ios" &&
      (await billing.signInAndSync()) === "cancelled"
    )
      return null;
    return getEntitlement(faults);
  },
  getEntitlement: () => getEntitlement(faults),
  onChange: (listener) => {
    const subscription = billing.addListener("onStoreChange", () => listener());
    return () => subscription.remove();
  },
});
