// Secrets that carry a checksum, which tells them from other numbers and words.
import { validateMnemonic } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";
import cardTypesOf from "credit-card-type";
import passesLuhn from "fast-luhn";

/** An IBAN is written in fours too, so it is passed over whole. */
const IBAN_OR_CARD =
  /\b(?:[A-Z]{2}\d\d(?: [A-Z\d]{4}){3,8}|(?<![-+./=#]|\d{3} )(\d{15,16}|\d{4}([ \xa0-])(?:\d{6}\2\d{4,5}|\d{4}\2\d{4}\2\d{4}(?:\2\d{3}$)?))\b(?![-.]\w| \d{4}))/g;

const isCardNumber = (number: string) => {
  const digits = number.replace(/\D/g, "");
  return (
    passesLuhn(digits) &&
    cardTypesOf(digits).some(({ lengths }) => lengths.includes(digits.length))
  );
};

export const holdsCardNumber = (text: string) =>
  [...text.matchAll(IBAN_OR_CARD)].some(
    // Three more digits end a long number, or are the security code of a usual one.
    ([, number]) => number && [number, number.slice(0, 19)].some(isCardNumber),
  );

const WALLET_WORDS = new Set(wordlist);
const PHRASE_LENGTHS = [12, 15, 18, 21, 24];
/** The words of a label such as "seed phrase" are on the list too. */
const LABEL_LENGTHS = [0, 1, 2, 3];

/** A wallet's BIP-39 phrase in English, however it is numbered or laid out. */
export const holdsRecoveryPhrase = (text: string) =>
  (text.toLowerCase().match(/[a-z]+/g) ?? [])
    .map((word) => (WALLET_WORDS.has(word) ? word : "\n"))
    .join(" ")
    .split("\n")
    .map((run) => run.trim().split(" "))
    .some((run) =>
      LABEL_LENGTHS.some((start) =>
        PHRASE_LENGTHS.some(
          (length) =>
            start + length <= run.length &&
            validateMnemonic(
              run.slice(start, start + length).join(" "),
              wordlist,
            ),
        ),
      ),
    );
