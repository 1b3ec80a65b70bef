import {
  findPhoneNumbersInText,
  isSupportedCountry,
  type CountryCode,
  type NumberFound,
} from "libphonenumber-js/min";
import type { Find } from "../clips/find";
import { anyOf, around, spanOf, type Span } from "./patterns";

let countries: CountryCode[] | undefined;

/** A number with no country code is read as one of the device's own country, or of these two. */
const likelyCountries = () => {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return [...new Set([...locale.split("-"), "US", "GB"])].filter((code) =>
    isSupportedCountry(code),
  );
};

/** Seven digits or more, and no part of a word, an amount or a time. The library reads only these. */
const DIGITS =
  /(?<![\w$€£¥#=/+]|\w-|\d[.,:])[+(]{0,2}\d(?:[ \xa0()./–-]{0,3}\d){6,200}(?![\w%=]|-\w|[.,:]\d)/g;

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
/** More digits in a row than two numbers have are a table. */
const LONGEST_RUN = 26;

const digitsOf = (text: string) => text.replace(/\D/g, "");

/** The library would take `2079460958` for a London number that lacks its leading 0. */
const isDiallable = (written: string, { number }: NumberFound) =>
  written.includes("+") ||
  digitsOf(written).endsWith(digitsOf(number.formatNational()));

const isMeantAsPhone = (text: string, span: Span) => {
  const written = text.slice(span.start, span.end);
  const { length } = digitsOf(written);
  if (length > LONGEST_RUN) return false;
  const label = LABEL.exec(around(text, span, LABEL_REACH).before);
  if (written.includes("+") || label?.[1]) return true;
  const isGrouped = /[^\d.]|\..*\./.test(written);
  return (
    length >= FULL_LENGTH && !label && (isGrouped || written === text.trim())
  );
};

const numbersIn = (run: string) => {
  countries ??= likelyCountries();
  for (const country of countries) {
    const numbers = findPhoneNumbersInText(run, country).filter((found) =>
      isDiallable(run.slice(found.startsAt, found.endsAt), found),
    );
    if (numbers.length > 0) return numbers;
  }
  return [];
};

/** Phone numbers, as links and as they are written. */
export const findPhoneNumbers = (text: string): Find[] =>
  [...text.matchAll(DIGITS)]
    .filter((run) => isMeantAsPhone(text, spanOf(run)))
    .flatMap(({ 0: run, index }) =>
      numbersIn(run).map(({ startsAt, endsAt }) => ({
        type: "link",
        value: run.slice(startsAt, endsAt),
        start: index + startsAt,
        end: index + endsAt,
      })),
    );
