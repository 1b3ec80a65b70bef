import fc from "fast-check";
import {
  escapeText,
  unescapeText,
} from "@jackdaw/app/native/modules/device/escapedText";
import { androidTraits } from "@jackdaw/app/src/infrastructure/keyboardHost/androidTraits";
import { iosTraits } from "@jackdaw/app/src/infrastructure/keyboardHost/iosTraits";
import { FIELDS } from "@jackdaw/dev/src/fakes/fieldReports";

describe("Android's field types", () => {
  test.each([
    [
      "a chat message",
      0x2c001,
      {
        kind: "text",
        allowsCorrection: true,
        capitalization: "sentences",
        isIncognito: false,
      },
    ],
    ["a name", 0x2061, { capitalization: "words" }],
    ["a web address", 0x11, { kind: "url", isPassword: false }],
    ["an e-mail address", 0x21, { kind: "email" }],
    ["an e-mail address on the web", 0xd1, { kind: "email" }],
    [
      "a signed decimal, whose flags mean capitals in text",
      0x3002,
      { kind: "number", capitalization: "none" },
    ],
    [
      "a PIN, whose variation means an address in text",
      0x12,
      { kind: "number", isPassword: true },
    ],
    [
      "a date, with that variation too",
      0x14,
      { kind: "number", isPassword: false },
    ],
    ["a phone number", 0x3, { kind: "phone" }],
    ["text that wants no suggestions", 0x80001, { allowsCorrection: false }],
    [
      "a terminal",
      0,
      { kind: "text", allowsCorrection: false, isIncognito: true },
    ],
  ])("%s", (_, inputType, traits) => {
    expect(androidTraits({ inputType, imeOptions: 0 })).toMatchObject(traits);
  });

  test("a password is one whatever flags come with it", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(0x81, 0x91, 0xe1, 0x12),
        fc.nat(0xfff),
        fc.integer(),
        (type, flags, imeOptions) => {
          expect(
            androidTraits({ inputType: type | (flags << 12), imeOptions }),
          ).toMatchObject({
            isPassword: true,
            allowsCorrection: false,
          });
        },
      ),
    );
  });

  test.each([
    ["no action", 0, { returnKey: "newline" }],
    ["send", 4, { returnKey: "send" }],
    ["send, but not from the return key", 0x40000004, { returnKey: "newline" }],
    ["go, in a private tab", 0x1000002, { returnKey: "go", isIncognito: true }],
    ["search, with the sign bit set", 0x80000003 | 0, { returnKey: "search" }],
  ])("options: %s", (_, imeOptions, traits) => {
    expect(androidTraits({ inputType: 1, imeOptions })).toMatchObject(traits);
  });
});

test.each([
  [
    {},
    {
      kind: "text",
      isPassword: false,
      allowsCorrection: true,
      returnKey: "newline",
    },
  ],
  [
    { keyboardType: 3, returnKeyType: 1 },
    { kind: "url", returnKey: "go" },
  ],
  [
    { keyboardType: 7, autocorrectionType: 1 },
    { kind: "email", allowsCorrection: false },
  ],
  [
    { autocapitalizationType: 2, returnKeyType: 7 },
    { capitalization: "sentences", returnKey: "send" },
  ],
  [{ contentType: "password" }, { isPassword: true }],
  [{ contentType: "oneTimeCode" }, { isPassword: false, isIncognito: true }],
  [
    { keyboardType: 99, returnKeyType: 99 },
    { kind: "text", returnKey: "newline" },
  ],
])("an iOS field with %j", (raw, traits) => {
  expect(iosTraits({ ...FIELDS.ios, ...raw })).toMatchObject(traits);
});

test("any text crosses to native code with no NUL, and comes back whole", () => {
  const unit = fc.constantFrom("\0", "%", "00", "25", "a", "👩‍💻");
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(escapeText(text)).not.toContain("\0");
      expect(unescapeText(escapeText(text))).toBe(text);
    }),
  );
});
