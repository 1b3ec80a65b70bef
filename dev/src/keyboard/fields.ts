import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";
import { PROSE } from "./domField";

const VERBATIM: FieldTraits = {
  ...PROSE,
  allowsCorrection: false,
  capitalization: "none",
  returnKey: "next",
};

export const MESSAGE: FieldTraits = { ...PROSE, returnKey: "send" };

/** One field of each kind that changes what the keyboard does. */
export const FIELDS: { label: string; hint: string; traits: FieldTraits }[] = [
  { label: "Notes", hint: "Several lines", traits: PROSE },
  {
    label: "Web address",
    hint: "example.com",
    traits: { ...VERBATIM, kind: "url" },
  },
  {
    label: "E-mail",
    hint: "name@example.com",
    traits: { ...VERBATIM, kind: "email" },
  },
  { label: "Number", hint: "0", traits: { ...VERBATIM, kind: "number" } },
  {
    label: "Telephone",
    hint: "+44 7700 900461",
    traits: { ...VERBATIM, kind: "phone" },
  },
  {
    label: "One-time code",
    hint: "123456",
    traits: {
      ...VERBATIM,
      kind: "number",
      isIncognito: true,
      isOneTimeCode: true,
    },
  },
  {
    label: "Password",
    hint: "Never saved",
    traits: { ...VERBATIM, isPassword: true },
  },
  {
    label: "Private tab",
    hint: "Nothing is learned",
    traits: { ...PROSE, isIncognito: true, returnKey: "done" },
  },
];
