import {
  findPhoneNumbersInText,
  isSupportedCountry,
  type NumberFound,
} from "libphonenumber-js/min";
import type { Find } from "../clips/find";
import { anyOf, around } from "./patterns";

/** A number with no country code is read as one of the device's own country, or of these two. */
const COUNTRIES = [
  ...new Set([
    ...new Intl.DateTimeFormat().resolvedOptions().locale.split("-"),
    "US",
    "GB",
  ]),
].filter((code) => isSupportedCountry(code));

/** Seven digits or more, and no part of a word, an amount or a time. The library reads only these. */
const DIGITS =
  /(?<![\w$€£¥#=/+]|\w-|\d[.,:])[+(]{0,2}\d(?:[ \xa0()./–-]{0,3}\d){6,40}(?![\w%=]|-\w|[.,:]\d)/g;

const PHONE = anyOf(`
  call dial ring text (?:tele)?phone tel mob(?:ile)? cell fax whatsapp reach contact
  (?:my|our|his|her|their|new)_number
`);
const OTHER = anyOf(`
  order invoice account acct card ref(?:erence)? tracking ticket serial id isbn sku policy
  confirmation code pin iban
`);
/** The nearest word that says what kind of number follows. */
const LABEL = new RegExp(
  String.raw`^.*\b(?:(${PHONE})|${OTHER})\b(?:\W+[a-z]{1,6}){0,2}\W*$`,
  "is",
);
/** In characters. */
const LABEL_REACH = 40;
/** Fewer digits are as often a date or a code. */
const FULL_LENGTH = 9;

const digitsOf = (text: string) => text.replace(/\D/g, "");

/** The library would take `2079460958` for a London number that lacks its leading 0. */
const isDiallable = (written: string, { number }: NumberFound) =>
  written.includes("+") ||
  digitsOf(written).endsWith(digitsOf(number.formatNational()));

const isMeantAsPhone = (text: string, find: Find) => {
  const label = LABEL.exec(around(text, find, LABEL_REACH).before);
  if (find.value.includes("+") || label?.[1]) return true;
  const isGrouped = /[^\d.]|\..*\./.test(find.value);
  return (
    digitsOf(find.value).length >= FULL_LENGTH &&
    !label &&
    (isGrouped || find.value === text.trim())
  );
};

/** Phone numbers, as links and as they are written. */
export const findPhoneNumbers = (text: string): Find[] =>
  [...text.matchAll(DIGITS)]
    .flatMap(({ 0: run, index }) =>
      COUNTRIES.flatMap((country) =>
        findPhoneNumbersInText(run, country),
      ).flatMap((found): Find[] => {
        const value = run.slice(found.startsAt, found.endsAt);
        const start = index + found.startsAt;
        return isDiallable(value, found)
          ? [{ type: "link", value, start, end: start + value.length }]
          : [];
      }),
    )
    .filter((find) => isMeantAsPhone(text, find));
