import { billing } from "@jackdaw/app/native/modules/billing";
import { productId } from "@jackdaw/common/publisher.json";
import { appleId } from "@jackdaw/common/purchases/appleProof";
import type { Billing, Ownership } from "@jackdaw/common/purchases/billing";
import type { Faults } from "@jackdaw/common/system/faultLog";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { millisecondsInDay } from "date-fns/constants";
import { Platform } from "react-native";

/** StoreKit neither lists an order that awaits approval, nor tells of its decline. It lapses in a day. */
const ORDERED_AT = "orderedAt";

const awaitsApproval = async () =>
  Math.abs(Date.now() - Number(await AsyncStorage.getItem(ORDERED_AT))) <
  millisecondsInDay;

const getEntitlement = async (faults: Faults): Promise<Ownership> => {
  const current = await billing.currentPurchase(productId);
  if ((!current || current.refundedId) && (await awaitsApproval()))
    return { status: "pending" };
  await AsyncStorage.removeItem(ORDERED_AT);

  if (!current) return { status: "none" };
  if (current.refundedId)
    return { status: "refunded", id: appleId(current.refundedId) };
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
  store: Platform.OS === "ios" ? "apple" : "google",
  getProduct: async () => ({
    id: productId,
    price: await billing.getPrice(productId),
  }),
  buy: async () => {
    const ending = await billing.checkOut(productId);
    if (ending === "cancelled") return { status: "none" };
    if (ending === "pending")
      await AsyncStorage.setItem(ORDERED_AT, String(Date.now()));
    return getEntitlement(faults);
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
