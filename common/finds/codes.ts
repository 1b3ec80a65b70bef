import type { Find } from "./find";
import { anyOf, around, sentenceAround, spanOf } from "./patterns";

/** How far from a number, in characters, a word can still speak of it. */
const REACH = 100;

const OTHER_KINDS = anyOf(`
  zip post postal area country dialling dialing bar qr error status exit return
  source sort tax product item colou?r dress char character of
`);
const CODE_WORD = String.raw`(?:\b${anyOf(String.raw`
  (?<!\b${OTHER_KINDS}[_-])codes? passcodes? \w+(?:ungs|heits|gangs|melde|mal)code
  otp pins? 2fa mfa verification (?:one[_-]time|temporary)_password
  (?:security|login|verification)_(?:number|token|key) c[oó]digo codice kode?
`)}\b|код|קוד|رمز|[验校]证码|校验码|动态码|驗證碼|コード|認証番号|인증 ?번호)`;
const PURPOSE = String.raw`\b${anyOf(`
  verify authori[sz]e authenticat(?:e|ion) log_?in sign[_-]in (?:not|don['’]t|never)_share
`)}\b`;

/** With `@example.com #123456`, a message ties its code to one site. */
const SITE_BINDING = String.raw`@[\w.-]{3,60} (?=#)`;

const MENTION = new RegExp(`${CODE_WORD}|${PURPOSE}|${SITE_BINDING}`, "gi");
/** Before a code: `your code is: `. */
const INTRODUCTION = new RegExp(
  String.raw`(?:${CODE_WORD}(?: (?:for|to) [^\d.\n]{1,40} is| ?${anyOf("is are was ist lautet est es é è 是 为 為 は")})?[\s:：=#"'“(\[–-]{0,5}|${SITE_BINDING}#)$`,
  "i",
);
/** After a code: ` is your Acme code`. */
const EXPLANATION = new RegExp(
  String.raw`^ (?:is|as|ist|est|es) [^\d.\n]{0,50}${CODE_WORD}`,
  "i",
);

// Digits in two groups, or one run with a digit in it, that is no part of an amount, a time,
// a date or a phone number.
const CANDIDATE =
  /(?<![\w$€£¥₹+/~]|\d[.,:-]|\d\) |\b\d{3} )(?:\d{3}[ -]\d{3}|\d{4}[ -]\d{4}|(?=[a-z]*\d)[a-z\d]{4,8})(?![\w%/]|[.,:]\d|-\d{1,4}\b| \d{3,4}\b)/gi;

const YEAR = /^(?:19|20)\d\d(?:\D\d{4})?$/;
const OTHER_LABEL = new RegExp(
  String.raw`\b${anyOf(`
    card account acct ending(?:_in|_with)? order ref(?:erence)? invoice ticket room
    port line issue rfc iso call text to rs inr usd eur
  `)}[\s.:#]{0,3}$|\b${OTHER_KINDS}[ -]?code\b\D{0,6}$|(?:#|[a-z]{4}-)$`,
  "i",
);

const isNamed = (text: string, find: Find) => {
  const { before, after } = around(text, find, REACH);
  // A word such as `utf8` is no code, even straight after "code".
  const isWord = /^[a-z]{3,}\d{1,2}$|^\d+[a-z]+$/.test(find.value);
  return !isWord && (INTRODUCTION.test(before) || EXPLANATION.test(after));
};

const gapToMention = ({ before, after }: ReturnType<typeof around>) =>
  Math.min(
    ...[...before.matchAll(MENTION)].map(
      (word) => before.length - spanOf(word).end,
    ),
    ...[...after.matchAll(MENTION)].map(({ index }) => index),
  );

/** How far plain digits are from a word that speaks of a code. Their own sentence is nearest. */
const distanceToMention = (text: string, find: Find) => {
  const near = around(text, find, REACH);
  const isOtherNumber =
    YEAR.test(text.slice(find.start, find.end)) ||
    OTHER_LABEL.test(near.before);
  if (/\D/.test(find.value) || isOtherNumber) return Infinity;

  // Short numbers are everywhere, so for them the word has to be close.
  if (find.value.length < 6)
    return gapToMention(sentenceAround(text, find, REACH / 2));
  return Math.min(
    gapToMention(sentenceAround(text, find, REACH)),
    REACH + gapToMention(near),
  );
};

/** One-time codes: those that the text names as such, or else the digits nearest to such a word. */
export const findCodes = (text: string): Find[] => {
  if (text.search(MENTION) < 0) return [];

  const candidates = [...text.matchAll(CANDIDATE)].map((match): Find => ({
    type: "code",
    value: match[0].replace(/[ -]/, ""),
    ...spanOf(match),
  }));
  const named = candidates.filter((find) => isNamed(text, find));
  if (named.length > 0) return named;

  const distances = candidates.map((find) => distanceToMention(text, find));
  const nearest = Math.min(2 * REACH, ...distances);
  return candidates.filter((_, index) => distances[index] === nearest);
};
