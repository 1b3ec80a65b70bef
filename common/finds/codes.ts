import type { Find } from "./find";
import { anyOf, around, spanOf } from "./patterns";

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
  verify authori[sz]e authenticat(?:e|ion) log_?in sign[_-]in
`)}\b`;

const MENTION = new RegExp(`${CODE_WORD}|${PURPOSE}`, "i");
/** `code is: `, or the `@example.com #` with which a message binds its code to a site. */
const INTRODUCTION = new RegExp(
  String.raw`(?:${CODE_WORD}(?: (?:for|to) [^\d.\n]{1,40} is| ?${anyOf("is are was ist lautet est es é è 是 为 為 は")})?[\s:：=#"'“(\[–-]{0,5}|@[\w.-]+ #)$`,
  "i",
);
const EXPLANATION = new RegExp(
  String.raw`^ (?:is|as|ist|est|es) [^\d.\n]{0,50}${CODE_WORD}`,
  "i",
);

// Digits in two groups, or one run with a digit in it, that is no part of an amount, a time,
// a date or a phone number.
const CANDIDATE =
  /(?<![\w$€£¥₹+/]|\d[.,:-]|\d\) |\b\d{3} )(?:\d{3}[ -]\d{3}|\d{4}[ -]\d{4}|(?=[a-z]*\d)[a-z\d]{4,8})(?![\w%/]|[.,:]\d|-\d{1,4}\b| \d{3,4}\b)/gi;

const YEAR = /^(?:19|20)\d\d(?:\D\d{4})?$/;
const OTHER_LABEL = new RegExp(
  String.raw`\b${anyOf(`
    card account acct ending(?:_in|_with)? order ref(?:erence)? invoice ticket room
    port line issue call text to rs inr usd eur
  `)}[\s.:#]{0,3}$|\b${OTHER_KINDS}[ -]?code\b\D{0,6}$|#$`,
  "i",
);
const SENTENCE_END = /[.!?](?:\s|$)|\n\s*\n/;

const isNamed = (text: string, find: Find) => {
  const { before, after } = around(text, find, REACH);
  // A word such as `utf8` is no code, even straight after "code".
  const isWord = /^[a-z]{3,}\d{1,2}$|^\d+[a-z]+$/.test(find.value);
  return !isWord && (INTRODUCTION.test(before) || EXPLANATION.test(after));
};

const isNearMention = (text: string, find: Find) => {
  const { before, after } = around(text, find, REACH);
  const written = text.slice(find.start, find.end);
  if (/\D/.test(find.value) || YEAR.test(written) || OTHER_LABEL.test(before))
    return false;

  // Six digits are so rarely anything else that the next sentence is near enough.
  const context =
    find.value.length === 6
      ? [before, after]
      : [before.split(SENTENCE_END).at(-1), after.split(SENTENCE_END)[0]];
  return MENTION.test(context.join(" "));
};

/** One-time codes: those that the text names as such, or failing that, digits near such a word. */
export const findCodes = (text: string): Find[] => {
  const candidates = [...text.matchAll(CANDIDATE)].map((match): Find => ({
    type: "code",
    value: match[0].replace(/[ -]/, ""),
    ...spanOf(match),
  }));
  const named = candidates.filter((find) => isNamed(text, find));
  return named.length > 0
    ? named
    : candidates.filter((find) => isNearMention(text, find));
};
