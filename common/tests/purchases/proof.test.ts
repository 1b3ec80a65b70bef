import { createPublicKey, verify, X509Certificate } from "node:crypto";
import { publisherTrust } from "@jackdaw/common/purchases/billing";
import { verifyProof } from "@jackdaw/common/purchases/proof";
import impostors from "@jackdaw/dev/src/fakes/impostors.json";
import testKeys from "@jackdaw/dev/src/fakes/testKeys.json";
import {
  signAppleProof,
  signGoogleProof,
  testTrust,
} from "@jackdaw/dev/src/fakes/testProofs";
import { p256 } from "@noble/curves/nist.js";
import fc from "fast-check";

const BOUGHT = Date.UTC(2027, 0, 6);
const { root, intermediate, signer } = testKeys.apple;
const apple = signAppleProof(BOUGHT);
const google = signGoogleProof(BOUGHT);
const [head, body, signature] = apple.jws.split(".");

test.each([apple, google])(
  "a proof from $store gives its purchase",
  (proof) => {
    expect(verifyProof(proof, testTrust)).toEqual({
      id: `${proof.store}:${BOUGHT}`,
      purchasedAt: BOUGHT,
    });
  },
);

test("OpenSSL agrees that these are ES256 and SHA1withRSA signatures", () => {
  const { publicKey } = new X509Certificate(Buffer.from(signer, "base64"));
  const playKey = createPublicKey({
    key: Buffer.from(testTrust.playKey, "base64"),
    format: "der",
    type: "spki",
  });

  expect([
    verify(
      "sha256",
      `${head}.${body}`,
      { key: publicKey, dsaEncoding: "ieee-p1363" },
      Buffer.from(signature, "base64url"),
    ),
    verify(
      "sha1",
      google.json,
      playKey,
      Buffer.from(google.signature, "base64"),
    ),
  ]).toEqual([true, true]);
});

test("Apple does not normalise its signatures, so either half of the curve passes", () => {
  const { r, s } = p256.Signature.fromBytes(
    Buffer.from(signature, "base64url"),
  );
  const high = new p256.Signature(r, p256.Point.Fn.neg(s)).toBytes();
  const jws = `${head}.${body}.${Buffer.from(high).toString("base64url")}`;

  expect(verifyProof({ store: "apple", jws }, testTrust)).not.toBeNull();
});

test.each([apple, google])(
  "a $store test proof needs the test root",
  (proof) => {
    expect(verifyProof(proof, publisherTrust)).toBeNull();
  },
);

test.each([
  { bundleId: "app.magpie" },
  { productId: "app.jackdaw.stickers" },
  { environment: "Sandbox" },
  { environment: "Xcode" },
  { revocationDate: BOUGHT + 1 },
  { signedDate: Date.UTC(1999, 0) },
  { signedDate: Date.UTC(2101, 0) },
])("a transaction that Apple signed with %j is refused", (fields) => {
  expect(verifyProof(signAppleProof(BOUGHT, fields), testTrust)).toBeNull();
});

test.each([
  { packageName: "app.magpie" },
  { productId: "app.jackdaw.stickers" },
  { purchaseState: 4 },
])("a purchase that Google signed with %j is refused", (fields) => {
  expect(verifyProof(signGoogleProof(BOUGHT, fields), testTrust)).toBeNull();
});

const { foreignSigner, foreignAuthority } = impostors;

test.each([
  ["brings its own root", [foreignSigner, foreignAuthority, foreignAuthority]],
  [
    "ends in our root without coming from it",
    [foreignSigner, foreignAuthority, root],
  ],
  ["has a signer from elsewhere", [foreignSigner, intermediate, root]],
  ["has an unmarked signer", [impostors.unmarkedSigner, intermediate, root]],
  ["has an unmarked middle", [signer, impostors.unmarkedIntermediate, root]],
  [
    "has a middle that may not issue",
    [signer, impostors.powerlessIntermediate, root],
  ],
  ["is short", [signer, intermediate]],
  ["holds no certificates", ["AAAA", "", "not base64"]],
])("a chain that %s is refused", (_, chain) => {
  expect(verifyProof(signAppleProof(BOUGHT, {}, chain), testTrust)).toBeNull();
});

test.each([
  ["jws", apple],
  ["json", google],
  ["signature", google],
])("changing any one character of the %s spoils a proof", (part, proof) => {
  const text = proof[part];
  fc.assert(
    fc.property(fc.nat(text.length - 1), (at) => {
      const other = text[at] === "1" ? "2" : "1";
      const altered = text.slice(0, at) + other + text.slice(at + 1);
      expect(verifyProof({ ...proof, [part]: altered }, testTrust)).toBeNull();
    }),
    { numRuns: 40 },
  );
});
