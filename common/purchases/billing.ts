import publisher from "../publisher.json";
import type { Subscribe } from "../system/signal";

/** The store's signed word that Pro was bought, exactly as the store gave it. */
export type PurchaseProof =
  | { store: "apple"; jws: string }
  | { store: "google"; json: string; signature: string };

export interface Purchase {
  productId: string;
  purchasedAt: number;
  proof: PurchaseProof;
}

/** What a verified proof says. Every device's proof of one purchase gives the same id. */
export interface Transaction {
  id: string;
  purchasedAt: number;
}

interface Product {
  id: string;
  /** As the store formats it, in the user's currency. */
  price: string;
}

/** A pending purchase awaits approval or payment. "none" is no clear answer: Play also gives it to owners. */
export type Ownership =
  | { status: "owned"; purchase: Purchase }
  | { status: "pending" }
  | { status: "refunded"; id: Transaction["id"] }
  | { status: "none" };

/** The app store's own billing. Every call rejects when the store is unreachable or refuses. */
export interface Billing {
  store: PurchaseProof["store"];
  getProduct: () => Promise<Product>;
  /** Answers "none" when the user cancels. */
  buy: () => Promise<Ownership>;
  /** May ask the user to sign in to the store, so only Restore calls it. Null when they cancel. */
  restore: () => Promise<Ownership | null>;
  getEntitlement: () => Promise<Ownership>;
  /** The store has news, such as an approved purchase or a refund. */
  onChange: Subscribe;
}

/** What a proof is checked against. */
export interface PurchaseTrust {
  appId: string;
  productId: string;
  /** Of the root certificate's DER, in hex. */
  appleRootSha256: string;
  /** The app's licensing key from the Play Console, as base64 SubjectPublicKeyInfo. Null trusts nothing. */
  playKey: string | null;
}

export const publisherTrust: PurchaseTrust = {
  ...publisher,
  // Apple Root CA - G3, which is the same for every publisher.
  appleRootSha256:
    "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179",
};
