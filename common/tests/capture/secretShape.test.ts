import { looksSecret } from "@jackdaw/common/capture/secretShape";
import { sampleTexts } from "@jackdaw/dev/src/samples/clips";
import { createDice } from "@jackdaw/dev/src/samples/dice";
import {
  ALPHANUMERIC,
  draw,
  sampleMixes,
  samplePasswords,
} from "@jackdaw/dev/src/samples/passwords";
import { sampleTokens } from "@jackdaw/dev/src/samples/tokens";
import { entropyToMnemonic } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";
import fc from "fast-check";

// Tokens are put together here, so that no scanner takes this file for a leak.
const dice = createDice(1);
const random = (length) => draw(dice, ALPHANUMERIC, length);
const encoded = (value) =>
  Buffer.from(JSON.stringify(value)).toString("base64url");
const block = (label) =>
  `-----BEGIN ${label}-----\n${random(64)}\n-----END ${label}-----\n`;

const shareStopped = (texts) => texts.filter(looksSecret).length / texts.length;

test.each(samplePasswords(300, 7))(
  "stops 97% of passwords in the style of $style",
  ({ passwords }) => expect(shareStopped(passwords)).toBeGreaterThan(0.97),
);

test.each([
  [12, 0.98],
  [16, 0.995],
  [32, 0.995],
])("stops passwords of %i characters in any mix", (length, share) => {
  const passwords = sampleMixes(60, length)
    .filter(({ isLikeIds }) => !isLikeIds)
    .flatMap((mix) => mix.passwords);
  expect(shareStopped(passwords)).toBeGreaterThan(share);
});

test.each(sampleTokens(1_000, 7))("saves $kind", ({ tokens }) =>
  expect(shareStopped(tokens)).toBeLessThanOrEqual(0.005),
);

test("stops a recovery phrase in any layout, and only with its checksum", () => {
  const entropy = fc
    .constantFrom(16, 20, 24, 28, 32)
    .chain((size) => fc.uint8Array({ minLength: size, maxLength: size }));
  fc.assert(
    fc.property(entropy, (bytes) => {
      const words = entropyToMnemonic(bytes, wordlist).split(" ");
      return [
        words.join(" "),
        `Seed phrase: ${words.join(", ").toUpperCase()}`,
        words.map((word, at) => `${at + 1}. ${word}`).join("\n"),
      ].every(looksSecret);
    }),
    { numRuns: 20 },
  );
  expect(looksSecret("lemon ".repeat(12))).toBe(false);
});

test.each([
  "vT7#qL2!xZ9$mK4p",
  "vT7#qL2!xZ9$mK4p\r\n",
  " hupvEw-fodne1-qabjyg\n",
  "xK9#mQ2v",
  "sci9^r8xq*mx1hyo",
  "9ykxtgo4_vpsho89",
  "YR6RBT55X02_3C9W",
  "jjabxpwd-btcwafo",
  "CGM_ABFXFCOTXNQU",
  "0^xc89&r$1lnkyuh",
  "9q</u|YCQq+;dit,35B]",
  'k2="Zr7\\u{Qe;w9xP',
  "Eu_pwF.NENc7Lin",
  "qzvt hkwp xmrd lfjn",
  "qzvt-hkwp-xmrd-lfjn",
  "4242 4242 4242 4242",
  "5555-5555-5555-4444",
  "378282246310005",
  "Visa 4242 4242 4242 4242 12/29 123",
  "Summer2027!",
  "Unsaid-Gecko4-Hurling-Atrium",
  "untwist-sandbank-seismic-trophy-lanky-padded",
  "User: ada\nPassword: vT7#qL2!xZ9$mK4p",
  `export SERVICE_API_KEY="${random(32)}"`,
  `otpauth://totp/Example?secret=${random(16).toUpperCase()}`,
])("stops %j", (text) => expect(looksSecret(text)).toBe(true));

test.each([
  ["age", `AGE-SECRET-KEY-1${random(58).toUpperCase()}`],
  ["DigitalOcean", `dop_v1_${"0a".repeat(32)}`],
  ["Hugging Face", `hf_${random(34)}`],
  ["PuTTY", "PuTTY-User-Key-File-3: ssh-ed25519"],
  ["PyPI", `pypi-AgE${random(50)}`],
  ["SendGrid", `SG.${random(22)}.${random(43)}`],
  ["Shopify", `shpat_${"0a".repeat(16)}`],
  ["Telegram", `123456789:AA${random(33)}`],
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
  "DE89 4242 4242 4242 4242 00",
  "4242 4242 4242 4241",
  "9400 4242 4242 4242 4242 42",
  "490154203237518",
  "HUAWEI-2.4G-x7Kp",
  "ZTE_2.4G_kX7pQe",
  "DIGIFIBRA-x7Kp",
  "forms.gle/Xk7Qp9Lm2Zt4Rb8A6",
  "come home very soon",
  "milk eggs rice tofu",
  "dass wird sehr kalt",
  "yyyy-MM-dd'T'HH:mm:ss",
  "What?!?!?!?!",
  "vorbeikommen!",
  "#bundestagswahl2027",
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
