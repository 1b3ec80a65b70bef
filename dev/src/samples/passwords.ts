import { createDice, type Dice } from "./dice";

export const LOWER = "abcdefghijklmnopqrstuvwxyz";
export const UPPER = LOWER.toUpperCase();
export const DIGITS = "0123456789";
export const ALPHANUMERIC = LOWER + UPPER + DIGITS;
const UNMISTAKABLE = ALPHANUMERIC.replace(/[01lIO]/g, "");

export const ALL_SYMBOLS = "!\"#$%&'()*+,-./:;<=>?@[\\]^_`{|}~";

export const draw = (dice: Dice, alphabet: string, length: number) =>
  Array.from({ length }, () =>
    alphabet.charAt(dice.between(0, alphabet.length - 1)),
  ).join("");

/** Draws until every class of character that the alphabet has is present. */
const drawMixed = (dice: Dice, alphabet: string, length: number): string => {
  const password = draw(dice, alphabet, length);
  return [/[a-z]/, /[A-Z]/, /\d/, /[\W_]/].every(
    (group) => group.test(password) === group.test(alphabet),
  )
    ? password
    : drawMixed(dice, alphabet, length);
};

/** Three groups of two syllables, with one digit at a group's edge and one capital. */
const apple = (dice: Dice) => {
  const spell = (pattern: string) =>
    pattern.replace(/[cvd]/g, (slot) =>
      draw(dice, { c: "bcdfghjkmnpqrstvwxz", v: "aeiouy" }[slot] ?? DIGITS, 1),
    );
  const groups = ["cvccvc", "cvccvc"];
  groups.splice(dice.between(0, 2), 0, dice.pick(["cvccvd", "dcvccv"]));
  const capital = dice.between(1, 17);
  let letters = 0;
  return spell(groups.join("-")).replace(/[a-z]/g, (letter) =>
    ++letters === capital ? letter.toUpperCase() : letter,
  );
};

/** Five runs of three letters, one in capitals, between digits and symbols. */
const smart = (dice: Dice) => {
  const capitals = dice.between(0, 4);
  const joints = drawMixed(dice, `${DIGITS}!@.-_*`, 4);
  return [0, 1, 2, 3, 4]
    .map(
      (run) =>
        draw(dice, run === capitals ? UPPER : LOWER, 3) + joints.charAt(run),
    )
    .join("");
};

/** Imitations of the default styles of well-known generators. */
const STYLES = {
  KeePassXC: (dice) => drawMixed(dice, UNMISTAKABLE, 32),
  Bitwarden: (dice) => drawMixed(dice, ALPHANUMERIC, 14),
  "Bitwarden with symbols": (dice) =>
    drawMixed(dice, `${ALPHANUMERIC}!@#$%^&*`, 14),
  "1Password": (dice) => drawMixed(dice, `${UNMISTAKABLE}!@.-_*`, 20),
  "1Password smart": smart,
  Apple: apple,
  Chrome: (dice) => drawMixed(dice, UNMISTAKABLE, 15),
  "Chrome with symbols": (dice) => drawMixed(dice, `${UNMISTAKABLE}-_.:!`, 15),
  "Google's app passwords": (dice) =>
    draw(dice, LOWER, 16).replace(/.{4}\B/g, "$& "),
  "pwgen -s 12": (dice) => drawMixed(dice, ALPHANUMERIC, 12),
} satisfies Record<string, (dice: Dice) => string>;

export const samplePasswords = (count: number, seed = 1) => {
  const dice = createDice(seed);
  return Object.entries(STYLES).map(([style, generate]) => ({
    style,
    passwords: Array.from({ length: count }, () => generate(dice)),
  }));
};

const BASES = {
  "a-z": LOWER,
  "A-Z": UPPER,
  "0-9": DIGITS,
  "a-z 0-9": LOWER + DIGITS,
  "A-Z 0-9": UPPER + DIGITS,
  "a-z A-Z": LOWER + UPPER,
  "a-z A-Z 0-9": ALPHANUMERIC,
};
const SEPARATOR_SETS = ["!@.-_*", "-_.:!"];
const SYMBOL_SETS = [
  "",
  "!@#$%^&*",
  ...SEPARATOR_SETS,
  "!#$%&()*+-=?@^_",
  ALL_SYMBOLS,
];

/** Passwords of one length, for each choice of a generator's switches that gives symbols or both cases. */
export const sampleMixes = (count: number, length: number, seed = 1) => {
  const dice = createDice(seed);
  return Object.entries(BASES).flatMap(([name, base]) => {
    const hasBothCases = base.includes(LOWER + UPPER);
    return SYMBOL_SETS.filter((symbols) => symbols || hasBothCases).map(
      (symbols) => ({
        style: `${name} ${symbols}`.trim(),
        /** One case, and symbols that are mostly separators: many draws are just like order numbers. */
        isLikeIds: !hasBothCases && SEPARATOR_SETS.includes(symbols),
        passwords: Array.from({ length: count }, () =>
          drawMixed(dice, base + symbols, length),
        ),
      }),
    );
  });
};
