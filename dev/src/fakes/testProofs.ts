import publisher from "@jackdaw/common/publisher.json";
import type { PurchaseTrust } from "@jackdaw/common/purchases/billing";
import { p256 } from "@noble/curves/nist.js";
import { base64, base64urlnopad, hex } from "@scure/base";
import { PKCS1_SHA1 } from "micro-rsa-dsa-dh/rsa.js";
import testKeys from "./testKeys.json";

// Proofs in each store's own format, signed with keys that no release trusts.

const { appId, productId } = publisher;
const { apple, google } = testKeys;

export const testTrust: PurchaseTrust = {
  appId,
  productId,
  appleRootSha256: apple.rootSha256,
  playKey: google.publicKey,
};

const bytesOf = (text: string) => new TextEncoder().encode(text);

export const signAppleProof = (
  purchasedAt: number,
  fields: object = {},
  x5c = [apple.signer, apple.intermediate, apple.root],
) => {
  const transaction = {
    bundleId: appId,
    productId,
    environment: "Production",
    originalTransactionId: String(purchasedAt),
    purchaseDate: purchasedAt,
    signedDate: purchasedAt,
    ...fields,
  };
  const signed = [{ alg: "ES256", x5c }, transaction]
    .map((part) => base64urlnopad.encode(bytesOf(JSON.stringify(part))))
    .join(".");
  const signature = p256.sign(bytesOf(signed), hex.decode(apple.signerSecret));
  const jws = `${signed}.${base64urlnopad.encode(signature)}`;
  return { store: "apple", jws } as const;
};

export const signGoogleProof = (purchasedAt: number, fields: object = {}) => {
  const json = JSON.stringify({
    packageName: appId,
    productId,
    purchaseState: 0,
    purchaseToken: String(purchasedAt),
    purchaseTime: purchasedAt,
    ...fields,
  });
  const key = { n: BigInt(google.modulus), d: BigInt(google.secretExponent) };
  const signature = base64.encode(PKCS1_SHA1.sign(key, bytesOf(json)));
  return { store: "google", json, signature } as const;
};
