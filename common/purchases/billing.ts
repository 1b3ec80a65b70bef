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

export interface Product {
  id: string;
  /** As the store formats it, in the user's currency. */
  price: string;
}

/** The store's clear answer. A pending purchase awaits approval or payment. */
export type Ownership =
  | { status: "owned"; purchase: Purchase }
  | { status: "pending" }
  | { status: "none" };

/** The app store's own billing. Every call rejects when the store is unreachable or refuses. */
export interface Billing {
  getProduct: () => Promise<Product>;
  /** Answers "none" when the user cancels. */
  buy: () => Promise<Ownership>;
  /** May ask the user to sign in to the store, so only Restore calls it. Null when they cancel. */
  restore: () => Promise<Ownership | null>;
  getEntitlement: () => Promise<Ownership>;
  /** The store has news, such as an approved purchase or a refund. */
  onChange: Subscribe;
}

/** What a proof is checked against, from the publisher's configuration. Null trusts nothing. */
export interface PurchaseTrust {
  appId: string;
  productId: string;
  /** Apple's root certificate, as base64 DER. */
  appleRoot: string | null;
  /** The app's licensing key from the Play Console, as base64 SubjectPublicKeyInfo. */
  playKey: string | null;
}
