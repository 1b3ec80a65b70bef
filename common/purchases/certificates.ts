import { p256, p384 } from "@noble/curves/nist.js";
import { sha256, sha384 } from "@noble/hashes/sha2.js";
import { AsnConvert } from "@peculiar/asn1-schema";
import {
  BasicConstraints,
  Certificate,
  id_ce_basicConstraints,
} from "@peculiar/asn1-x509";
import { base64 } from "@scure/base";

/** ECDSA with SHA-256 and with SHA-384, all that Apple's chain uses. */
const HASHES = new Map([
  ["1.2.840.10045.4.3.2", sha256],
  ["1.2.840.10045.4.3.3", sha384],
] as [string, (data: Uint8Array) => Uint8Array][]);

export const parseCertificate = (base64Der: string) =>
  AsnConvert.parse(base64.decode(base64Der), Certificate);

export const publicKeyOf = ({ tbsCertificate }: Certificate) =>
  new Uint8Array(tbsCertificate.subjectPublicKeyInfo.subjectPublicKey);

export const extensionOf = ({ tbsCertificate }: Certificate, id: string) =>
  tbsCertificate.extensions?.find(({ extnID }) => extnID === id);

export const isValidAt = ({ tbsCertificate }: Certificate, time: Date) => {
  const { notBefore, notAfter } = tbsCertificate.validity;
  return notBefore.getTime() <= time && time <= notAfter.getTime();
};

const isAuthority = (certificate: Certificate) => {
  const constraints = extensionOf(certificate, id_ce_basicConstraints);
  if (!constraints) return false;
  return AsnConvert.parse(constraints.extnValue, BasicConstraints).cA;
};

export const isIssuedBy = (certificate: Certificate, issuer: Certificate) => {
  const { tbsCertificateRaw, signatureAlgorithm, signatureValue } = certificate;
  const hash = HASHES.get(signatureAlgorithm.algorithm);
  const key = publicKeyOf(issuer);
  const curve = [p256, p384].find(({ utils }) => utils.isValidPublicKey(key));
  if (!tbsCertificateRaw || !hash || !curve || !isAuthority(issuer))
    return false;

  const digest = hash(new Uint8Array(tbsCertificateRaw));
  return curve.verify(new Uint8Array(signatureValue), digest, key, {
    format: "der",
    prehash: false,
    lowS: false,
  });
};
