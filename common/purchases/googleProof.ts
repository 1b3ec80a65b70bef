import { bytesToNumberBE } from "@noble/curves/utils.js";
import { RSAPublicKey } from "@peculiar/asn1-rsa";
import { AsnConvert } from "@peculiar/asn1-schema";
import { SubjectPublicKeyInfo } from "@peculiar/asn1-x509";
import { base64 } from "@scure/base";
import { PKCS1_SHA1 } from "micro-rsa-dsa-dh/rsa.js";
import * as z from "zod/mini";
import { parseJson } from "../system/json";
import type { PurchaseTrust, Transaction } from "./billing";

/** Play also signs a purchase that still awaits payment, under another state. */
const PAID = 0;

const purchaseSchema = ({ appId, productId }: PurchaseTrust) =>
  z.object({
    packageName: z.literal(appId),
    productId: z.literal(productId),
    purchaseState: z.literal(PAID),
    purchaseToken: z.string(),
    purchaseTime: z.number(),
  });

const parseKey = (playKey: string) => {
  const info = AsnConvert.parse(base64.decode(playKey), SubjectPublicKeyInfo);
  const key = AsnConvert.parse(info.subjectPublicKey, RSAPublicKey);
  return {
    n: bytesToNumberBE(new Uint8Array(key.modulus)),
    e: bytesToNumberBE(new Uint8Array(key.publicExponent)),
  };
};

/** Checks Play's signed purchase. Throws on one that is too broken to read. */
export const verifyGoogleProof = (
  { json, signature }: { json: string; signature: string },
  trust: PurchaseTrust,
): Transaction | null => {
  const purchase = parseJson(purchaseSchema(trust), json);
  if (trust.playKey === null || !purchase) return null;

  const isSigned = PKCS1_SHA1.verify(
    parseKey(trust.playKey),
    new TextEncoder().encode(json),
    base64.decode(signature),
  );
  const { purchaseToken, purchaseTime } = purchase;
  return isSigned
    ? { id: `google:${purchaseToken}`, purchasedAt: purchaseTime }
    : null;
};
