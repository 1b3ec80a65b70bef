import type { AndroidField } from "@jackdaw/app/native/modules/keyboard/reports";
import type { FieldTraits } from "@jackdaw/keyboard/src/contracts/field";

// From android.text.InputType. A variation means something only together with its class.
const CLASS_MASK = 0xf;
const CLASS_AND_VARIATION_MASK = 0xfff;
const CLASS = { text: 1, number: 2, phone: 3, dateTime: 4 };
const TYPE = {
  uri: CLASS.text | 0x10,
  email: CLASS.text | 0x20,
  password: CLASS.text | 0x80,
  visiblePassword: CLASS.text | 0x90,
  filter: CLASS.text | 0xb0,
  webEmail: CLASS.text | 0xd0,
  webPassword: CLASS.text | 0xe0,
  numberPassword: CLASS.number | 0x10,
};
const TEXT_FLAG = {
  characters: 0x1000,
  words: 0x2000,
  sentences: 0x4000,
  noSuggestions: 0x80000,
};

// From android.view.inputmethod.EditorInfo.
const ACTION_MASK = 0xff;
const NO_PERSONALIZED_LEARNING = 0x1000000;
const NO_ENTER_ACTION = 0x40000000;
const ACTIONS: Record<number, FieldTraits["returnKey"]> = {
  2: "go",
  3: "search",
  4: "send",
  5: "next",
  6: "done",
};

const PASSWORD_TYPES = [
  TYPE.password,
  TYPE.visiblePassword,
  TYPE.webPassword,
  TYPE.numberPassword,
];
const KINDS: Record<number, FieldTraits["kind"]> = {
  [TYPE.uri]: "url",
  [TYPE.email]: "email",
  [TYPE.webEmail]: "email",
  [CLASS.number]: "number",
  [CLASS.phone]: "phone",
  [CLASS.dateTime]: "number",
};
const CAPITALIZATIONS = ["characters", "words", "sentences"] as const;

export const androidTraits = ({
  inputType,
  imeOptions,
}: AndroidField): FieldTraits => {
  const inputClass = inputType & CLASS_MASK;
  const type = inputType & CLASS_AND_VARIATION_MASK;
  const isText = inputClass === CLASS.text;
  const isPassword = PASSWORD_TYPES.includes(type);
  const hasTextFlag = (flag: keyof typeof TEXT_FLAG) =>
    isText && (inputType & TEXT_FLAG[flag]) !== 0;
  const action =
    imeOptions & NO_ENTER_ACTION
      ? undefined
      : ACTIONS[imeOptions & ACTION_MASK];

  return {
    kind: KINDS[type] ?? KINDS[inputClass] ?? "text",
    isPassword,
    // A field of no class, such as a terminal, may be asking for a password without saying so.
    isIncognito:
      inputClass === 0 || (imeOptions & NO_PERSONALIZED_LEARNING) !== 0,
    allowsCorrection:
      isText &&
      !isPassword &&
      type !== TYPE.filter &&
      !hasTextFlag("noSuggestions"),
    capitalization: CAPITALIZATIONS.find(hasTextFlag) ?? "none",
    returnKey: action ?? "newline",
  };
};

/** Most copies are made with no field in focus, and so with no class, which is no sign of privacy. */
export const traitsAtCopy = (field: AndroidField) =>
  androidTraits({ ...field, inputType: field.inputType || CLASS.text });
