// `07700 900461` and `+44 (0)7700 900 461` are one number, with no digit corrected.

const PHONE_NUMBER = /\+?\(?\d[\d ().-]{7,22}\d/g;
/** The digits that a number has at its end, however it is dialled. */
export const LINE_DIGITS = 8;

const read = (written: string) => {
  const digits = written.replace(/\(0\)|\D/g, "");
  return {
    hasCountry: /^(?:\+|00)/.test(written),
    digits: digits.replace(/^0+/, ""),
  };
};

type PhoneNumber = ReturnType<typeof read>;

/** Null unless the query is one phone number and nothing else. */
export const phoneNumberOf = (query: string) => {
  const [written] = query.match(PHONE_NUMBER) ?? [];
  const number = written === query ? read(query) : null;
  return number && number.digits.length >= LINE_DIGITS ? number : null;
};

const addsCountry = (long: PhoneNumber, short: PhoneNumber) =>
  long.hasCountry &&
  long.digits.endsWith(short.digits) &&
  long.digits.length - short.digits.length <= (short.hasCountry ? 0 : 3);

/** The same number as a text writes it, with its country code or without. */
export const findPhoneNumber = (text: string, number: PhoneNumber) =>
  text.match(PHONE_NUMBER)?.find((written) => {
    const other = read(written);
    return addsCountry(number, other) || addsCountry(other, number);
  });
