import { looksSecret } from "@jackdaw/common/capture/secretShape";
import { sampleTexts } from "@jackdaw/dev/src/samples/clips";
import { createDice } from "@jackdaw/dev/src/samples/dice";
import {
  ALPHANUMERIC,
  draw,
  samplePasswords,
} from "@jackdaw/dev/src/samples/passwords";
import fc from "fast-check";

// Tokens are put together here, so that no scanner takes this file for a leak.
const dice = createDice(1);
const random = (length) => draw(dice, ALPHANUMERIC, length);
const encoded = (value) =>
  Buffer.from(JSON.stringify(value)).toString("base64url");
const block = (label) =>
  `-----BEGIN ${label}-----\n${random(64)}\n-----END ${label}-----\n`;

test.each(samplePasswords(400, 7))(
  "stops 95% of passwords in the style of $style",
  ({ passwords }) => {
    expect(
      passwords.filter(looksSecret).length / passwords.length,
    ).toBeGreaterThanOrEqual(0.95);
  },
);

test.each([
  "vT7#qL2!xZ9$mK4p",
  "vT7#qL2!xZ9$mK4p\r\n",
  " hupvEw-fodne1-qabjyg\n",
  "xK9#mQ2v",
  "Summer2027!",
  "Unsaid-Gecko4-Hurling-Atrium",
  "untwist-sandbank-seismic-trophy-lanky-padded",
  "User: ada\nPassword: vT7#qL2!xZ9$mK4p",
  `export SERVICE_API_KEY="${random(32)}"`,
  `otpauth://totp/Example?secret=${random(16).toUpperCase()}`,
])("stops %j", (text) => expect(looksSecret(text)).toBe(true));

test.each([
  ["AWS", `AKIA${random(16).toUpperCase()}`],
  ["GitHub", `ghp_${random(36)}`],
  ["GitLab", `glpat-${random(20)}`],
  ["Google", `AIza${random(35)}`],
  ["npm", `npm_${random(36)}`],
  ["OpenAI", `sk-proj-${random(80)}`],
  ["Slack", `xoxb-${"1".repeat(12)}-${random(24)}`],
  ["Stripe", `sk_live_${random(24)}`],
  [
    "JWT",
    [
      encoded({ alg: "HS256" }),
      encoded({ sub: "ada lovelace" }),
      random(43),
    ].join("."),
  ],
  ["SSH", block("OPENSSH PRIVATE KEY")],
  ["PGP", block("PGP PRIVATE KEY BLOCK")],
])("stops a secret of %s, alone or deep in a text", (_, secret) => {
  expect(looksSecret(secret)).toBe(true);
  expect(
    looksSecret(`${"Some notes. ".repeat(10_000)}Try "${secret}" there.`),
  ).toBe(true);
});

test.each([
  "1Z999AA10123456784",
  "GB29NWBK60161331926819",
  "112-4839201-5573842",
  "Order#A1B2C3D4",
  "K7QXM-2HV9R-BW4TD-P8JYC-6FN3G",
  "01ARZ3NDEKTSV4RRFFQ69G5FAV",
  "cus_NffrFeUfNV2Hib",
  "dQw4w9WgXcQ",
  "0x52908400098527886E0f7030069857D2e4169eE7",
  `sha512-${random(86)}==`,
  `https://example.com/d/${random(32)}?key=AIza${random(35)}`,
  "J.Smith85@example.com",
  "IMG_20270108_x7Yz.JPG",
  "C:\\Users\\Bo\\x7Yz9Qk",
  "~/Dev/k8s/aX9zQ",
  "2027-01-08T10:00:00Z",
  "v2.14.0-rc.1+Build5",
  "=VLOOKUP(A2,Sheet1!$A$1:$C$99,3,0)",
  "3x^2+4Y^2-7z=0",
  "Ca10(PO4)6(OH)2",
  "getUserById2",
  "base64ToUint8Array",
  "IPv4ToIPv6Map",
  "i18nKeyToL10nMap",
  "getHTTP2SSLCtx",
  "ec2VpcIdV2List",
  "3xUSB-C+2xHDMI",
  "iPhone15ProMax256GB",
  "#BlackFriday2027",
  "how-to-bake-the-perfect-lemon-tart",
  "482913",
  "Достопримечательность",
  "明日は東京で会議があります",
  "The password is on the fridge",
  `ghp_${"x".repeat(36)} goes here`,
  block("PUBLIC KEY"),
])("saves %j", (text) => expect(looksSecret(text)).toBe(false));

test("saves every UUID, hash, address and everyday clip", () => {
  const hash = fc.stringMatching(/^[0-9a-f]{40}$/);
  fc.assert(
    fc.property(
      fc.oneof(fc.uuid(), hash, fc.webUrl()),
      (text) => !looksSecret(text) && !looksSecret(text.toUpperCase()),
    ),
  );
  expect(sampleTexts(1_000).filter(looksSecret)).toEqual([]);
});
