import * as z from "zod/mini";
import { verifyAppleProof } from "./appleProof";
import type { PurchaseProof, PurchaseTrust } from "./billing";
import { verifyGoogleProof } from "./googleProof";

/** A real proof is about 5,000 characters long. */
const part = z.string().check(z.maxLength(20_000));

export const proofSchema = z.discriminatedUnion("store", [
  z.object({ store: z.literal("apple"), jws: part }),
  z.object({ store: z.literal("google"), json: part, signature: part }),
]);

/** The purchase of Pro that a proof stands for, checked offline. Null for anything else. */
export const verifyProof = (proof: PurchaseProof, trust: PurchaseTrust) => {
  try {
    return proof.store === "apple"
      ? verifyAppleProof(proof.jws, trust)
      : verifyGoogleProof(proof, trust);
  } catch {
    return null;
  }
};
