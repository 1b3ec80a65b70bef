import { p256 } from "@noble/curves/nist.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { base64, base64urlnopad, hex } from "@scure/base";
import * as z from "zod/mini";
import { parseJson } from "../system/json";
import type { PurchaseTrust, Transaction } from "./billing";
import {
  extensionOf,
  isIssuedBy,
  isValidAt,
  parseCertificate,
  publicKeyOf,
} from "./certificates";

// Apple's root also vouches for every developer. These extensions mark the App Store's own chain.
const RECEIPT_SIGNER = "1.2.840.113635.100.6.11.1";
const APPLE_INTERMEDIATE = "1.2.840.113635.100.6.2.1";

const headerSchema = z.object({
  alg: z.literal("ES256"),
  x5c: z.tuple([z.string(), z.string(), z.string()]),
});

const transactionSchema = ({ appId, productId }: PurchaseTrust) =>
  z.object({
    bundleId: z.literal(appId),
    productId: z.literal(productId),
    // A sandbox purchase is signed by the same chain, and costs nothing.
    environment: z.literal("Production"),
    revocationDate: z.optional(z.never()),
    originalTransactionId: z.string(),
    purchaseDate: z.number(),
    signedDate: z.number(),
  });

const decode = (part: string) =>
  new TextDecoder().decode(base64urlnopad.decode(part));

/** The signer's key, if the chain ends in the root that we trust. */
const trustedKey = (
  chain: [string, string, string],
  rootSha256: string,
  signedAt: Date,
) => {
  if (hex.encode(sha256(base64.decode(chain[2]))) !== rootSha256) return null;

  const [signer, intermediate, root] = chain.map(parseCertificate);
  const isTrusted =
    signer &&
    intermediate &&
    root &&
    extensionOf(signer, RECEIPT_SIGNER) &&
    extensionOf(intermediate, APPLE_INTERMEDIATE) &&
    [signer, intermediate, root].every((link) => isValidAt(link, signedAt)) &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(signer, intermediate);
  return isTrusted ? publicKeyOf(signer) : null;
};

export const appleId = (originalTransactionId: string) =>
  `apple:${originalTransactionId}`;

/** Checks StoreKit's signed transaction. Throws on one that is too broken to read. */
export const verifyAppleProof = (
  jws: string,
  trust: PurchaseTrust,
): Transaction | null => {
  const [head = "", body = "", signature = "", ...extra] = jws.split(".");
  if (extra.length > 0) return null;

  const header = parseJson(headerSchema, decode(head));
  const transaction = parseJson(transactionSchema(trust), decode(body));
  if (!header || !transaction) return null;

  const { signedDate, originalTransactionId, purchaseDate } = transaction;
  const key = trustedKey(
    header.x5c,
    trust.appleRootSha256,
    new Date(signedDate),
  );
  const signed = new TextEncoder().encode(`${head}.${body}`);
  const isSigned =
    key &&
    p256.verify(base64urlnopad.decode(signature), signed, key, { lowS: false });
  return isSigned
    ? { id: appleId(originalTransactionId), purchasedAt: purchaseDate }
    : null;
};
