import type { IosField } from "@jackdaw/app/native/modules/keyboard/reports";
import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";

/** By `UIKeyboardType`. */
const KINDS: Record<number, FieldTraits["kind"]> = {
  3: "url",
  4: "number", // numberPad
  5: "phone",
  7: "email",
  8: "number", // decimalPad
  11: "number", // asciiCapableNumberPad
};

/** By `UIReturnKeyType`. */
const RETURN_KEYS: Record<number, FieldTraits["returnKey"]> = {
  1: "go",
  2: "search", // google
  3: "go", // join
  4: "next",
  5: "go", // route
  6: "search",
  7: "send",
  8: "search", // yahoo
  9: "done",
  10: "go", // emergencyCall
  11: "next", // continue
};

/** By `UITextAutocapitalizationType`. */
const CAPITALIZATIONS = ["none", "words", "sentences", "characters"] as const;

/** `UITextAutocorrectionType.no` */
const NO_AUTOCORRECTION = 1;

/** By `UIKeyboardAppearance`. The default follows the system. */
const IS_DARK: Record<number, boolean> = { 1: true, 2: false };

export const iosTraits = (field: IosField): FieldTraits => ({
  kind: KINDS[field.keyboardType] ?? "text",
  // iOS keeps secure fields to itself, but hands us one whose "show password" switch is on.
  isPassword: field.isSecureTextEntry || field.contentType === "password",
  isIncognito:
    field.contentType === "oneTimeCode" ||
    field.contentType === "creditCardNumber",
  isOneTimeCode: field.contentType === "oneTimeCode",
  allowsCorrection: field.autocorrectionType !== NO_AUTOCORRECTION,
  capitalization: CAPITALIZATIONS[field.autocapitalizationType] ?? "none",
  returnKey: RETURN_KEYS[field.returnKeyType] ?? "newline",
});

/** Undefined when the field leaves the choice to the system. */
export const asksForDark = (field: IosField) =>
  IS_DARK[field.keyboardAppearance];
