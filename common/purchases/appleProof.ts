import { p256 } from "@noble/curves/nist.js";
import { base64urlnopad } from "@scure/base";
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

/** The signer's key, if the chain leads to our root. The root that the proof brings is ignored. */
const trustedKey = (chain: string[], appleRoot: string, signedAt: Date) => {
  const [signer, intermediate] = chain.slice(0, 2).map(parseCertificate);
  const root = parseCertificate(appleRoot);
  const isTrusted =
    signer &&
    intermediate &&
    extensionOf(signer, RECEIPT_SIGNER) &&
    extensionOf(intermediate, APPLE_INTERMEDIATE) &&
    [signer, intermediate, root].every((link) => isValidAt(link, signedAt)) &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(signer, intermediate);
  return isTrusted ? publicKeyOf(signer) : null;
};

/** Checks StoreKit's signed transaction. Throws on one that is too broken to read. */
export const verifyAppleProof = (
  jws: string,
  trust: PurchaseTrust,
): Transaction | null => {
  const [head = "", body = "", signature = "", ...extra] = jws.split(".");
  if (trust.appleRoot === null || extra.length > 0) return null;

  const header = parseJson(headerSchema, decode(head));
  const transaction = parseJson(transactionSchema(trust), decode(body));
  if (!header || !transaction) return null;

  const { signedDate, originalTransactionId, purchaseDate } = transaction;
  const key = trustedKey(header.x5c, trust.appleRoot, new Date(signedDate));
  const signed = new TextEncoder().encode(`${head}.${body}`);
  const isSigned =
    key &&
    p256.verify(base64urlnopad.decode(signature), signed, key, { lowS: false });
  return isSigned
    ? { id: `apple:${originalTransactionId}`, purchasedAt: purchaseDate }
    : null;
};
