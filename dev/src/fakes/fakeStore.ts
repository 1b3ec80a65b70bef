import publisher from "@jackdaw/common/publisher.json";
import type {
  Billing,
  Ownership,
  PurchaseProof,
} from "@jackdaw/common/purchases/billing";
import { systemClock, type Clock } from "@jackdaw/common/system/clock";
import { createStore, type StoreApi } from "zustand/vanilla";
import { signAppleProof, signGoogleProof } from "./testProofs";

const SIGNERS = { apple: signAppleProof, google: signGoogleProof };

/** The user's account at the store, which outlives any install. */
interface StoreAccount {
  /** How the store behaves. "pending" concerns buying, and "cancel" also Apple's sign-in. */
  answer: "succeed" | "cancel" | "refuse" | "pending" | "empty" | "offline";
  status: Ownership["status"];
  purchasedAt: number;
}

export const newAccount: StoreAccount = {
  answer: "succeed",
  status: "none",
  purchasedAt: 0,
};

interface Options {
  store?: PurchaseProof["store"];
  account?: StoreApi<StoreAccount>;
  clock?: Clock;
  isOnline?: () => boolean;
}

/** An app store whose proofs are real, and signed with the test keys. */
export const createFakeStore = ({
  store = "apple",
  account = createStore(() => newAccount),
  clock = systemClock,
  isOnline = () => true,
}: Options = {}) => {
  const { productId } = publisher;
  const approve = () =>
    account.setState({ status: "owned", purchasedAt: clock.now() });
  const decline = () => account.setState({ status: "none" });
  const refund = () => account.setState({ status: "refunded" });

  const reach = () => {
    const { answer } = account.getState();
    return isOnline() && answer !== "offline" && answer !== "refuse"
      ? Promise.resolve()
      : Promise.reject(new Error("The store gave no answer"));
  };

  const ownership = (): Ownership => {
    const { answer, status, purchasedAt } = account.getState();
    if (answer === "empty") return { status: "none" };
    if (status === "refunded") return { status, id: `${store}:${purchasedAt}` };
    if (status !== "owned") return { status };
    const proof = SIGNERS[store](purchasedAt);
    return { status, purchase: { productId, purchasedAt, proof } };
  };

  const order = (): Ownership => {
    const { answer, status } = account.getState();
    if (status === "owned" || status === "pending") return ownership();
    if (answer === "cancel") return { status: "none" };

    if (answer === "succeed") approve();
    if (answer === "pending") account.setState({ status: "pending" });
    return ownership();
  };

  const cancelsSignIn = () =>
    store === "apple" && account.getState().answer === "cancel";

  const billing: Billing = {
    store,
    getProduct: () => reach().then(() => ({ id: productId, price: "$9.99" })),
    buy: () => reach().then(order),
    restore: () => reach().then(() => (cancelsSignIn() ? null : ownership())),
    getEntitlement: () => reach().then(ownership),
    onChange: (listener) =>
      account.subscribe((now, before) => {
        if (now.status !== before.status) listener();
      }),
  };

  return { billing, account, approve, decline, refund };
};
